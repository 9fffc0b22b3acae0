import { taskApi } from '@aiteam/contract/tasks';

/** The fields of a task that are typed. */
export const TaskText = taskApi.update.body.pick({ title: true, description: true }).required();
