import { Day, Id, line, text } from '@aiteam/contract/fields';
import { limits } from '@aiteam/contract/limits';
import { TaskStatus } from '@aiteam/contract/tasks';
import * as z from 'zod';
import { listTasks } from '../../tasks/queries';
import { claimTask, commentOnTask, createTask, updateTask } from '../../tasks/service';
import { tool, type Tool } from './tool';
import { readTask, taskSummary } from './views';

export const taskTools: Tool[] = [
  tool({
    name: 'list_tasks',
    description: 'List the tasks that you can see.',
    input: z.object({ status: TaskStatus.optional(), assigneeId: Id.optional() }),
    effect: 'read',
    run: async (ctx, { actor, run }, filter) =>
      (await listTasks(ctx, actor, run.workspaceId, { ...filter, limit: 30 })).items.map(taskSummary),
  }),
  tool({
    name: 'read_task',
    description: 'Read a task, with its source message and comments.',
    input: z.object({ taskId: Id }),
    effect: 'read',
    run: (ctx, { actor }, { taskId }) => readTask(ctx, actor, taskId),
  }),
  tool({
    name: 'create_task',
    description: 'Create a task in the channel where you were woken.',
    input: z.object({
      title: line(limits.taskTitle),
      description: text(limits.taskDescription).nullish(),
      assigneeId: Id.nullish(),
      dueAt: Day.nullish(),
    }),
    effect: 'write',
    run: (ctx, { actor, run }, fields) =>
      createTask(ctx, actor, run.workspaceId, { ...fields, channelId: run.channelId }).then(taskSummary),
  }),
  tool({
    name: 'claim_task',
    description: 'Take a task that is yours or unassigned, and move it to in_progress.',
    input: z.object({ taskId: Id }),
    effect: 'write',
    run: (ctx, { actor }, { taskId }) => claimTask(ctx, actor, taskId).then(taskSummary),
  }),
  tool({
    name: 'comment_on_task',
    description: "Add a comment to a task's history.",
    input: z.object({ taskId: Id, text: text(limits.taskComment, 1) }),
    effect: 'write',
    run: async (ctx, { actor }, { taskId, text }) => ({
      id: (await commentOnTask(ctx, actor, taskId, text)).id,
    }),
  }),
  tool({
    name: 'move_task',
    description: 'Move your task to another column. Only a person can move it to done.',
    input: z.object({ taskId: Id, status: TaskStatus }),
    effect: 'write',
    run: (ctx, { actor }, { taskId, status }) => updateTask(ctx, actor, taskId, { status }).then(taskSummary),
  }),
];
