import * as z from 'zod';
import { endpoint } from './endpoint';
import { Count, Day, Id, line, listOf, Nothing, pageQuery, text, Timestamp } from './fields';
import { limits } from './limits';
import { MemberType } from './members';
import { Message } from './messages';
import { cutText } from './text';

export const TaskStatus = z.enum(['todo', 'in_progress', 'in_review', 'done']);
export type TaskStatus = z.infer<typeof TaskStatus>;

export const Task = z
  .object({
    id: Id,
    workspaceId: Id,
    channelId: Id.nullable(),
    title: z.string(),
    description: z.string().nullable(),
    status: TaskStatus,
    assigneeId: Id.nullable(),
    assigneeType: MemberType.nullable(),
    sourceMessageId: Id.nullable(),
    dueAt: Day.nullable(),
    position: Id.describe('Sorts a column: the task that entered it last has the greatest'),
    version: Count.describe('Grows with each change, so that a late answer cannot undo a newer event'),
    commentCount: Count,
    createdBy: Id,
    createdAt: Timestamp,
    updatedAt: Timestamp,
  })
  .meta({ id: 'Task' });
export type Task = z.infer<typeof Task>;

export const TaskDetail = Task.extend({
  sourceMessage: Message.nullable().describe('Null when it was deleted, or the caller cannot see it'),
  can: z.object({ delete: z.boolean(), moveTo: z.array(TaskStatus) }),
});
export type TaskDetail = z.infer<typeof TaskDetail>;

export const TaskChange = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('created'), payload: Nothing }),
  z.object({ kind: z.literal('status'), payload: z.object({ from: TaskStatus, to: TaskStatus }) }),
  z.object({ kind: z.literal('assigned'), payload: z.object({ assigneeId: Id.nullable() }) }),
  z.object({
    kind: z.literal('comment'),
    payload: z.object({ text: z.string(), withoutModel: z.boolean() }),
  }),
]);
export type TaskChange = z.infer<typeof TaskChange>;

export const TaskEvent = z.object({ id: Id, taskId: Id, actorId: Id, createdAt: Timestamp }).and(TaskChange);
export type TaskEvent = z.infer<typeof TaskEvent>;

const TaskFields = z
  .object({
    title: line(limits.taskTitle),
    description: text(limits.taskDescription).nullable(),
    status: TaskStatus,
    channelId: Id.nullable().describe(
      "A task made from a message takes that message's channel when left out",
    ),
    assigneeId: Id.nullable(),
    dueAt: Day.nullable(),
  })
  .partial();

const TaskFilter = z.object({
  channelId: Id.optional(),
  assigneeId: z.union([Id, z.literal('none')]).optional(),
});
export type TaskFilter = z.infer<typeof TaskFilter>;

export const TaskCounts = z.record(TaskStatus, Count);
export type TaskCounts = z.infer<typeof TaskCounts>;

export const titleFromMessage = (messageText: string): string =>
  cutText(messageText.replace(/\s+/g, ' ').trim(), limits.taskTitle).trimEnd();

export const taskApi = {
  list: endpoint({
    method: 'GET',
    path: '/workspaces/{id}/tasks',
    summary: 'The tasks that you can see, in column order',
    query: pageQuery(Id).extend({ ...TaskFilter.shape, status: TaskStatus.optional() }),
    response: listOf(Task),
  }),
  board: endpoint({
    method: 'GET',
    path: '/workspaces/{id}/board',
    summary: 'The count and first page of each column. Page on through the task list',
    query: TaskFilter,
    response: z.record(TaskStatus, listOf(Task).extend({ count: Count })),
  }),
  counts: endpoint({
    method: 'GET',
    path: '/workspaces/{id}/board/counts',
    summary: 'How many tasks each column holds',
    query: TaskFilter,
    response: TaskCounts,
  }),
  create: endpoint({
    method: 'POST',
    path: '/workspaces/{id}/tasks',
    summary: 'Create a task. The title may be left out when it is made from a message',
    body: TaskFields.extend({ sourceMessageId: Id.nullish() }),
    response: Task,
    status: 201,
  }),
  get: endpoint({ method: 'GET', path: '/tasks/{id}', summary: 'One task', response: TaskDetail }),
  update: endpoint({
    method: 'PATCH',
    path: '/tasks/{id}',
    summary: 'Change the fields that you send, and no others',
    body: TaskFields,
    response: Task,
  }),
  delete: endpoint({
    method: 'DELETE',
    path: '/tasks/{id}',
    summary: 'Delete a task, as its creator or an admin',
    response: Nothing,
  }),
  events: endpoint({
    method: 'GET',
    path: '/tasks/{id}/events',
    summary: "A task's history and comments, newest first",
    query: pageQuery(Id),
    response: listOf(TaskEvent),
  }),
  comment: endpoint({
    method: 'POST',
    path: '/tasks/{id}/comments',
    summary: 'Comment on a task',
    body: z.object({ text: text(limits.taskComment, 1) }),
    response: TaskEvent,
    status: 201,
  }),
};
