import type { BodyOf } from '@aiteam/contract/endpoint';
import type { Message } from '@aiteam/contract/messages';
import {
  titleFromMessage,
  type Task,
  type taskApi,
  type TaskChange,
  type TaskEvent,
} from '@aiteam/contract/tasks';
import { eq, sql } from 'drizzle-orm';
import type { ChannelRow } from '../channels/tables';
import { accessWorkspace } from '../members/policy';
import { lockMessage } from '../messages/policy';
import { messagesById } from '../messages/present';
import { reviseMessage } from '../messages/revise';
import { messages } from '../messages/tables';
import { writesWithoutModel, type Actor } from '../platform/actor';
import { timestamp } from '../platform/clock';
import { transact, type Context } from '../platform/context';
import { forbidden, invalidField, notFound } from '../platform/errors';
import { newId } from '../platform/ids';
import { only } from '../platform/lists';
import { publish } from '../platform/realtime';
import { changesBetween, recordChange, taskAudience, taskDeleting } from './history';
import {
  accessPlace,
  checkAgentMove,
  checkAssignee,
  checkMayComment,
  checkMayWrite,
  lockTask,
  mayDelete,
} from './policy';
import { tasks } from './tables';

const titleOf = (source: Message): string =>
  titleFromMessage(source.text || source.attachments.map(({ fileName }) => fileName).join(', '));

export function createTask(
  ctx: Context,
  actor: Actor,
  workspaceId: string,
  input: BodyOf<typeof taskApi.create>,
): Promise<Task> {
  return transact(ctx, async (ctx) => {
    await accessWorkspace(ctx, actor, workspaceId);
    const source = input.sourceMessageId
      ? (await lockMessage(ctx, actor, input.sourceMessageId)).message
      : null;
    if (source && source.workspaceId !== workspaceId) throw notFound('Message');
    const title = input.title ?? (source && titleOf(source));
    if (!title) throw invalidField('title', 'A task needs a title, or a source message with text');

    const { channelId = source?.channelId ?? null, assigneeId = null } = input;
    const channel = await accessPlace(ctx, actor, workspaceId, channelId);
    const [id, now] = [newId(), timestamp(ctx.clock)];
    const task = only(
      await ctx.db
        .insert(tasks)
        .values({
          ...input,
          id,
          workspaceId,
          channelId,
          title,
          status: input.status ?? 'todo',
          assigneeType: await checkAssignee(ctx, { workspaceId, channelId, assigneeId }),
          position: id,
          createdBy: actor.id,
          createdAt: now,
          updatedAt: now,
        })
        .returning(),
    );
    await checkAgentMove(ctx, actor, null, task);
    if (source) await reviseMessage(ctx, source, { taskIds: [...source.taskIds, id] });
    await recordChange(ctx, { actor, task, before: null, channel }, changesBetween(null, task));
    return task;
  });
}

/** Stores a change to a locked task, with its history and events. The caller checks policy. */
export async function saveTask(
  ctx: Context,
  actor: Actor,
  { task: before, channel }: { task: Task; channel: ChannelRow | null },
  fields: Partial<Task>,
  comments: TaskChange[] = [],
): Promise<{ task: Task; events: TaskEvent[] }> {
  const changesColumn = fields.status !== undefined && fields.status !== before.status;
  const task = only(
    await ctx.db
      .update(tasks)
      .set({
        ...fields,
        position: changesColumn ? newId() : before.position,
        version: before.version + 1,
        commentCount: before.commentCount + comments.length,
        updatedAt: timestamp(ctx.clock),
      })
      .where(eq(tasks.id, before.id))
      .returning(),
  );
  const events = await recordChange(ctx, { actor, task, before, channel }, [
    ...changesBetween(before, task),
    ...comments,
  ]);
  return { task, events };
}

export function updateTask(
  ctx: Context,
  actor: Actor,
  id: string,
  fields: BodyOf<typeof taskApi.update>,
): Promise<Task> {
  return transact(ctx, async (ctx) => {
    const access = await lockTask(ctx, actor, id);
    const before = access.task;
    const wanted = { ...before, ...fields };
    const differs = (field: keyof Task): boolean => wanted[field] !== before[field];
    await checkAgentMove(ctx, actor, before, wanted);
    if (!(Object.keys(fields) as (keyof Task)[]).some(differs)) return before;
    if (differs('title') || differs('description') || differs('dueAt'))
      checkMayWrite(actor, before.channelId);

    let { channel } = access;
    if (differs('channelId')) {
      checkMayWrite(actor, before.channelId);
      channel = await accessPlace(ctx, actor, before.workspaceId, wanted.channelId);
      if (channel?.isPrivate) announceRemoval(ctx, before, access.channel);
    }
    const assigneeType = await checkAssignee(ctx, wanted);
    return (await saveTask(ctx, actor, { task: before, channel }, { ...fields, assigneeType })).task;
  });
}

/** Of two agents that claim at once, the row lock lets one win and tells the other that the task is taken. */
export const claimTask = (ctx: Context, actor: Actor, id: string): Promise<Task> =>
  updateTask(ctx, actor, id, { assigneeId: actor.id, status: 'in_progress' });

export function commentOnTask(ctx: Context, actor: Actor, id: string, text: string): Promise<TaskEvent> {
  return transact(ctx, async (ctx) => {
    const access = await lockTask(ctx, actor, id);
    await checkMayComment(ctx, actor, access.task);
    const comment: TaskChange = {
      kind: 'comment',
      payload: { text, withoutModel: writesWithoutModel(actor) },
    };
    return only((await saveTask(ctx, actor, access, {}, [comment])).events);
  });
}

function announceRemoval(ctx: Context, task: Task, channel: ChannelRow | null): void {
  publish(ctx, taskAudience(task, channel), 'task.removed', [{ id: task.id, workspaceId: task.workspaceId }]);
}

export function deleteTask(ctx: Context, actor: Actor, id: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    const access = await lockTask(ctx, actor, id);
    const { task, channel } = access;
    if (!mayDelete(actor, access)) throw forbidden('Only its creator or an admin may delete a task');
    await taskDeleting.run(ctx, task);
    await ctx.db.delete(tasks).where(eq(tasks.id, id));
    announceRemoval(ctx, task, channel);
    for (const source of (
      await messagesById(ctx, task.sourceMessageId ? [task.sourceMessageId] : [])
    ).values()) {
      await reviseMessage(ctx, source, { taskIds: sql`array_remove(${messages.taskIds}, ${id})` });
    }
  });
}
