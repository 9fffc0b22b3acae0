import type { Message } from '@aiteam/contract/messages';
import type { Task } from '@aiteam/contract/tasks';
import { and, eq, sql } from 'drizzle-orm';
import type { Posted } from '../messages/hooks';
import { messages } from '../messages/tables';
import type { Context } from '../platform/context';
import { isAnyOf } from '../platform/database/columns';
import { only } from '../platform/lists';
import type { ChangedTask } from '../tasks/history';
import { taskEvents } from '../tasks/tables';
import { followersOf } from '../threads/service';
import { announceActivity } from './announce';
import { notify } from './notify';
import { activityItems } from './tables';

function notifyMentioned(
  ctx: Context,
  { id, authorId, workspaceId, channelId }: Message,
  memberIds: string[],
): Promise<void> {
  return notify(ctx, authorId, memberIds, {
    workspaceId,
    channelId,
    kind: 'mention',
    refId: id,
    latestId: id,
  });
}

export async function recordMessages(ctx: Context, posted: Posted[]): Promise<void> {
  for (const { message } of posted) {
    const { id, authorId, workspaceId, channelId, parentId, mentions } = message;
    if (mentions.length > 0) await notifyMentioned(ctx, message, mentions);
    if (!parentId) continue;
    const followers = (await followersOf(ctx, parentId)).filter((follower) => !mentions.includes(follower));
    await notify(ctx, authorId, followers, {
      workspaceId,
      channelId,
      kind: 'thread',
      refId: parentId,
      latestId: id,
    });
  }
}

async function dropMentions(ctx: Context, { id, workspaceId }: Message, userIds: string[]): Promise<void> {
  const where = and(
    eq(activityItems.refId, id),
    eq(activityItems.kind, 'mention'),
    isAnyOf(activityItems.userId, userIds),
  );
  announceActivity(ctx, workspaceId, await ctx.db.delete(activityItems).where(where).returning());
}

export async function recordEdit(
  ctx: Context,
  { message, before }: { message: Message; before: Message },
): Promise<void> {
  await dropMentions(
    ctx,
    message,
    before.mentions.filter((id) => !message.mentions.includes(id)),
  );
  await notifyMentioned(
    ctx,
    message,
    message.mentions.filter((id) => !before.mentions.includes(id)),
  );
}

export async function forgetMessage(ctx: Context, message: Message): Promise<void> {
  await dropMentions(ctx, message, message.mentions);
  if (!message.parentId) return;

  const showsIt = and(
    eq(activityItems.refId, message.parentId),
    eq(activityItems.kind, 'thread'),
    eq(activityItems.latestId, message.id),
  );
  const { latestId } = only(
    await ctx.db
      .select({ latestId: messages.lastReplyId })
      .from(messages)
      .where(eq(messages.id, message.parentId)),
  );
  const changed = latestId
    ? ctx.db
        .update(activityItems)
        .set({ latestId, unreadCount: sql`greatest(${activityItems.unreadCount} - 1, 0)` })
        .where(showsIt)
        .returning()
    : ctx.db.delete(activityItems).where(showsIt).returning();
  announceActivity(ctx, message.workspaceId, await changed);
}

/** A task's updates go to whoever has acted on it or been assigned it. */
export async function recordTask(ctx: Context, { actor, task, before, events }: ChangedTask): Promise<void> {
  const { id, workspaceId, channelId } = task;
  if (before && before.channelId !== channelId)
    await ctx.db.update(activityItems).set({ channelId }).where(eq(activityItems.refId, id));
  const latest = events.at(-1);
  if (!latest) return;

  const actors = await ctx.db
    .selectDistinct({ id: taskEvents.actorId })
    .from(taskEvents)
    .where(eq(taskEvents.taskId, id));
  const involved = [task.assigneeId, before?.assigneeId, ...actors.map((member) => member.id)];
  await notify(ctx, actor.id, involved, {
    workspaceId,
    channelId,
    kind: 'task',
    refId: id,
    latestId: latest.id,
  });
}

export async function forgetTask(ctx: Context, { id, workspaceId }: Task): Promise<void> {
  announceActivity(
    ctx,
    workspaceId,
    await ctx.db.delete(activityItems).where(eq(activityItems.refId, id)).returning(),
  );
}
