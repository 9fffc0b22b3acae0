import { taskApi, type Task, type TaskChange, type TaskEvent } from '@aiteam/contract/tasks';
import { audienceOf } from '../channels/announce';
import type { ChannelRow } from '../channels/tables';
import type { Actor } from '../platform/actor';
import type { Context } from '../platform/context';
import { Hook } from '../platform/hooks';
import { newId } from '../platform/ids';
import { markStale, publish, rooms } from '../platform/realtime';
import { taskEvents } from './tables';

export interface ChangedTask {
  actor: Actor;
  task: Task;
  /** Null for a new task. */
  before: Task | null;
  channel: ChannelRow | null;
  /** Empty when only a field without history changed, such as the title. */
  events: TaskEvent[];
}

export const taskChanged = new Hook<ChangedTask>();

/** Runs while the task's row still exists. */
export const taskDeleting = new Hook<Task>();

export const taskAudience = (task: Task, channel: ChannelRow | null): string =>
  channel ? audienceOf(channel) : rooms.workspace(task.workspaceId);

export function changesBetween(before: Task | null, { assigneeId, status }: Task): TaskChange[] {
  const changes: TaskChange[] = before ? [] : [{ kind: 'created', payload: {} }];
  if (assigneeId !== (before?.assigneeId ?? null))
    changes.push({ kind: 'assigned', payload: { assigneeId } });
  if (before && status !== before.status)
    changes.push({ kind: 'status', payload: { from: before.status, to: status } });
  return changes;
}

/** Writes a stored change into the task's history, and tells those who can see the task. */
export async function recordChange(
  ctx: Context,
  changed: Omit<ChangedTask, 'events'>,
  changes: TaskChange[],
): Promise<TaskEvent[]> {
  const { actor, task, channel } = changed;
  const events = changes.map((change) => ({
    id: newId(),
    taskId: task.id,
    actorId: actor.id,
    createdAt: task.updatedAt,
    ...change,
  }));
  const audience = taskAudience(task, channel);
  publish(ctx, audience, 'task.updated', [task]);
  if (events.length > 0) {
    await ctx.db.insert(taskEvents).values(events);
    markStale(ctx, audience, taskApi.events, { id: task.id });
  }
  await taskChanged.run(ctx, { ...changed, events });
  return events;
}
