import type { QueryOf, ResponseOf } from '@aiteam/contract/endpoint';
import { threadApi } from '@aiteam/contract/threads';
import { and, desc, eq, isNotNull, lt } from 'drizzle-orm';
import { accessChannel } from '../channels/policy';
import type { Posted } from '../messages/hooks';
import { accessMessage } from '../messages/policy';
import { presentMessages, selectMessages } from '../messages/present';
import { messages } from '../messages/tables';
import type { Person } from '../platform/actor';
import type { Context } from '../platform/context';
import { isAnyOf, when } from '../platform/database/columns';
import { toPage } from '../platform/lists';
import { markStale, rooms } from '../platform/realtime';
import { threadFollows } from './tables';

async function followedAmong(ctx: Context, actor: Person, rootIds: string[]): Promise<Set<string>> {
  const rows = await ctx.db
    .select({ rootId: threadFollows.rootId })
    .from(threadFollows)
    .where(
      and(
        isAnyOf(threadFollows.rootId, rootIds),
        eq(threadFollows.memberId, actor.id),
        threadFollows.following,
      ),
    );
  return new Set(rows.map(({ rootId }) => rootId));
}

export async function listThreads(
  ctx: Context,
  actor: Person,
  channelId: string,
  { cursor, limit }: QueryOf<typeof threadApi.list>,
): Promise<ResponseOf<typeof threadApi.list>> {
  await accessChannel(ctx, actor, channelId);
  const where = and(
    eq(messages.channelId, channelId),
    isNotNull(messages.lastReplyId),
    when(cursor, (id) => lt(messages.lastReplyId, id)),
  );
  const rows = await selectMessages(ctx, where)
    .orderBy(desc(messages.lastReplyId))
    .limit(limit + 1);
  const page = toPage(rows, limit, (root) => root.lastReplyId ?? root.id);
  const roots = await presentMessages(ctx, page.items);
  const followed = await followedAmong(
    ctx,
    actor,
    roots.map(({ id }) => id),
  );
  return { ...page, items: roots.map((message) => ({ message, following: followed.has(message.id) })) };
}

export async function isFollowing(ctx: Context, actor: Person, rootId: string): Promise<boolean> {
  await accessMessage(ctx, actor, rootId);
  return (await followedAmong(ctx, actor, [rootId])).has(rootId);
}

async function saveFollow(ctx: Context, memberId: string, rootId: string, following: boolean): Promise<void> {
  await ctx.db
    .insert(threadFollows)
    .values({ rootId, memberId, following })
    .onConflictDoUpdate({ target: [threadFollows.rootId, threadFollows.memberId], set: { following } });
  markStale(ctx, rooms.user(memberId), threadApi.following, { id: rootId });
}

export async function followThread(
  ctx: Context,
  actor: Person,
  rootId: string,
  following: boolean,
): Promise<void> {
  const { channel } = await accessMessage(ctx, actor, rootId);
  await saveFollow(ctx, actor.id, rootId, following);
  markStale(ctx, rooms.user(actor.id), threadApi.list, { id: channel.id });
}

/** Replying follows a thread. So does writing its root or being mentioned in it, unless one has unfollowed. */
export async function followOnReply(ctx: Context, posted: Posted[]): Promise<void> {
  for (const { message } of posted) {
    const { parentId: rootId, authorId, mentions, channelId } = message;
    if (!rootId) continue;
    const roots = await ctx.db
      .select({ authorId: messages.authorId })
      .from(messages)
      .where(eq(messages.id, rootId));
    const drawnIn = [...roots.map((root) => root.authorId), ...mentions];
    await ctx.db
      .insert(threadFollows)
      .values(drawnIn.map((memberId) => ({ rootId, memberId, following: true })))
      .onConflictDoNothing();
    markStale(ctx, drawnIn.map(rooms.user), threadApi.following, { id: rootId });
    await saveFollow(ctx, authorId, rootId, true);
    markStale(ctx, rooms.channel(channelId), threadApi.list, { id: channelId });
  }
}

export async function followersOf(ctx: Context, rootId: string): Promise<string[]> {
  const rows = await ctx.db
    .select({ id: threadFollows.memberId })
    .from(threadFollows)
    .where(and(eq(threadFollows.rootId, rootId), threadFollows.following));
  return rows.map(({ id }) => id);
}
