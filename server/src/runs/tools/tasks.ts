import { Day, Id, line, text } from '@aiteam/contract/fields';
import { limits } from '@aiteam/contract/limits';
import { TaskStatus, type Task } from '@aiteam/contract/tasks';
import * as z from 'zod';
import { listTasks } from '../../tasks/queries';
import { claimTask, commentOnTask, createTask, updateTask } from '../../tasks/service';
import { accessTask } from '../../tasks/policy';
import { taskRef } from './refs';
import { tool, type Step, type Tool } from './tool';
import { readTask, taskSummary } from './views';

function noted<Noted extends Pick<Task, 'id' | 'title'>>(step: Step, task: Noted): Noted {
  step.note(taskRef(task));
  return task;
}

export const taskTools: Tool[] = [
  tool({
    name: 'list_tasks',
    description: 'List the tasks that you can see.',
    input: z.object({ status: TaskStatus.nullish(), assigneeId: Id.nullish() }),
    effect: 'read',
    run: async (ctx, { actor, run }, { status, assigneeId }) =>
      (
        await listTasks(ctx, actor, run.workspaceId, {
          status: status ?? undefined,
          assigneeId: assigneeId ?? undefined,
          limit: 30,
        })
      ).items.map(taskSummary),
  }),
  tool({
    name: 'read_task',
    description: 'Read a task, with its source message and comments.',
    input: z.object({ taskId: Id }),
    effect: 'read',
    run: async (ctx, { actor }, { taskId }, step) => noted(step, await readTask(ctx, actor, taskId)),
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
    once: true,
    run: async (ctx, { actor, run }, fields, step) =>
      noted(
        step,
        taskSummary(await createTask(ctx, actor, run.workspaceId, { ...fields, channelId: run.channelId })),
      ),
  }),
  tool({
    name: 'claim_task',
    description: 'Take a task that is yours or unassigned, and move it to in_progress.',
    input: z.object({ taskId: Id }),
    effect: 'write',
    run: async (ctx, { actor }, { taskId }, step) =>
      noted(step, taskSummary(await claimTask(ctx, actor, taskId))),
  }),
  tool({
    name: 'comment_on_task',
    description: "Add a comment to a task's history.",
    input: z.object({ taskId: Id, text: text(limits.taskComment, 1) }),
    effect: 'write',
    once: true,
    async run(ctx, { actor }, { taskId, text }, step) {
      noted(step, (await accessTask(ctx, actor, taskId)).task);
      return { id: (await commentOnTask(ctx, actor, taskId, text)).id };
    },
  }),
  tool({
    name: 'move_task',
    description: 'Move your task to another column. Only a person can move it to done.',
    input: z.object({ taskId: Id, status: TaskStatus }),
    effect: 'write',
    run: async (ctx, { actor }, { taskId, status }, step) =>
      noted(step, taskSummary(await updateTask(ctx, actor, taskId, { status }))),
  }),
];
