import * as z from 'zod';
import { endpoint } from './endpoint';
import { Count, Id, listOf, Nothing, pageQuery, Timestamp } from './fields';
import { Message } from './messages';
import { Task, TaskEvent } from './tasks';

const Row = z.object({
  id: Id,
  workspaceId: Id,
  refId: Id.describe("The message, the thread's root or the task"),
  unread: z.boolean(),
  unreadCount: Count.describe('Updates since the row was last read'),
  createdAt: Timestamp.describe('When its latest update came'),
});

export const ActivityItem = z.discriminatedUnion('kind', [
  Row.extend({ kind: z.literal('mention'), message: Message }),
  Row.extend({ kind: z.literal('thread'), message: Message.describe('The latest reply') }),
  Row.extend({ kind: z.literal('task'), task: Task, event: TaskEvent }),
]);
export type ActivityItem = z.infer<typeof ActivityItem>;

export const activityApi = {
  list: endpoint({
    method: 'GET',
    path: '/workspaces/{id}/activity',
    summary: 'Your mentions, followed threads and tasks, the latest update first',
    query: pageQuery(Id),
    response: listOf(ActivityItem),
  }),
  unread: endpoint({
    method: 'GET',
    path: '/workspaces/{id}/activity/unread',
    summary: 'How many rows are unread',
    response: z.object({ unreadCount: Count }),
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/workspaces/{id}/activity/read',
    summary: 'Mark the rows about these messages, threads or tasks read; every row when left out',
    body: z.object({ refIds: z.array(Id).max(1000).optional() }),
    response: Nothing,
  }),
};
