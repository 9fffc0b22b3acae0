import type { Message } from '@aiteam/contract/messages';
import type { Task } from '@aiteam/contract/tasks';
import { and, eq, exists, isNull, sql } from 'drizzle-orm';
import { isOpenTo } from '../channels/policy';
import { channels } from '../channels/tables';
import { memberships } from '../members/tables';
import type { Posted } from '../messages/hooks';
import { messages } from '../messages/tables';
import { timestamp } from '../platform/clock';
import type { Context } from '../platform/context';
import { isAnyOf, when } from '../platform/database/columns';
import { newId } from '../platform/ids';
import { only } from '../platform/lists';
import type { ChangedTask } from '../tasks/history';
import { taskEvents } from '../tasks/tables';
import { followersOf } from '../threads/service';
import { announceActivity } from './announce';
import { activityItems, type ActivityRow } from './tables';

type Update = Pick<ActivityRow, 'workspaceId' | 'channelId' | 'kind' | 'refId' | 'latestId'>;

/** Puts an update in the inbox of each person named who can see it, other than the one who caused it. */
async function notify(
  ctx: Context,
  causedBy: string,
  memberIds: (string | null | undefined)[],
  update: Update,
): Promise<void> {
  const others = memberIds.flatMap((id) => (id && id !== causedBy ? [id] : []));
  if (others.length === 0) return;
  const canSee = when(update.channelId, (id) =>
    exists(
      ctx.db
        .select({ id: channels.id })
        .from(channels)
        .where(and(eq(channels.id, id), isOpenTo(memberships.memberId, 'person'))),
    ),
  );
  const readers = await ctx.db
    .select({ userId: memberships.memberId })
    .from(memberships)
    .where(
      and(
        eq(memberships.workspaceId, update.workspaceId),
        isAnyOf(memberships.memberId, others),
        eq(memberships.memberType, 'person'),
        isNull(memberships.leftAt),
        canSee,
      ),
    );
  if (readers.length === 0) return;

  const createdAt = timestamp(ctx.clock);
  await ctx.db
    .insert(activityItems)
    .values(readers.map(({ userId }) => ({ id: newId(), userId, ...update, unreadCount: 1, createdAt })))
    .onConflictDoUpdate({
      target: [activityItems.refId, activityItems.kind, activityItems.userId],
      set: { latestId: update.latestId, createdAt, unreadCount: sql`${activityItems.unreadCount} + 1` },
    });
  announceActivity(ctx, update.workspaceId, readers);
}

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
