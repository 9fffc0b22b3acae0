import type { Channel, ReadMark, Unread } from '@aiteam/contract/channels';
import { limits } from '@aiteam/contract/limits';
import { and, desc, eq, lt, ne, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { messages } from '../messages/tables';
import type { Person } from '../platform/actor';
import { timestamp } from '../platform/clock';
import { transact, type Context } from '../platform/context';
import { isAnyOf } from '../platform/database/columns';
import { publish, rooms } from '../platform/realtime';
import { threadReads } from '../threads/tables';
import { accessChannel, isSeatOf } from './policy';
import { channels, seats } from './tables';

const isCountable = sql`not ${messages.deleted} and ${messages.notice} is null`;

const isUnreadInThread = sql`(${messages.parentId} is null or ${messages.seq} > coalesce((
  select ${threadReads.lastReadSeq} from ${threadReads}
  where ${threadReads.rootId} = ${messages.parentId} and ${threadReads.memberId} = ${seats.memberId}
), 0))`;

/**
 * The unread count of a row of `channels` joined to a seat. It is counted when asked for, so that a
 * message costs no write per member, and it stops early, so that a long backlog costs no more than a short one.
 * `coalesce` hides the filter from the planner, which with few authors expects no match and sorts the backlog.
 */
export const unreadCount = sql<number>`case when ${channels.lastSeq} > ${seats.lastReadSeq} and not ${channels.archived} then (
  select count(*)::int from (
    select from ${messages}
    where ${messages.channelId} = ${channels.id} and ${messages.seq} > ${seats.lastReadSeq} and ${isCountable}
      and coalesce(${messages.authorId} <> ${seats.memberId} and ${isUnreadInThread}, false)
    order by ${messages.seq} limit ${sql.raw(String(limits.unreadCount))}
  ) as unread
) else 0 end`;

export const workspaceUnread = (userId: string, workspaceId: SQLWrapper): SQL<number> => sql<number>`(
  select coalesce(sum(${unreadCount}), 0)::int from ${channels} join ${seats} on ${isSeatOf(userId)}
  where ${and(eq(channels.workspaceId, workspaceId), not(seats.muted))}
)`;

type SeatedUnread = Unread & Pick<Channel, 'muted' | 'kind'> & { memberId: string };

function selectUnread(ctx: Context, where: SQL | undefined): Promise<SeatedUnread[]> {
  return ctx.db
    .select({
      memberId: seats.memberId,
      workspaceId: channels.workspaceId,
      channelId: channels.id,
      kind: channels.kind,
      lastSeq: channels.lastSeq,
      lastReadSeq: seats.lastReadSeq,
      muted: seats.muted,
      unreadCount,
    })
    .from(seats)
    .innerJoin(channels, eq(channels.id, seats.channelId))
    .where(where);
}

export const listUnread = (ctx: Context, actor: Person): Promise<SeatedUnread[]> =>
  selectUnread(ctx, eq(seats.memberId, actor.id));

/** Sends each selected seat's count to its member. */
export async function publishUnread(ctx: Context, where: SQL | undefined): Promise<Unread[]> {
  const counts = await selectUnread(ctx, where);
  for (const { memberId, ...count } of counts) publish(ctx, rooms.user(memberId), 'unread', [count]);
  return counts;
}

/** The read position only moves forward, so a slow device cannot undo a faster one. */
export function markRead(ctx: Context, actor: Person, { channelId, seq }: ReadMark): Promise<Unread> {
  return transact(ctx, async (ctx) => {
    const { workspaceId, lastSeq } = (await accessChannel(ctx, actor, channelId)).channel;
    const lastReadSeq = Math.min(seq, lastSeq);
    const isOwnSeat = isSeatOf(actor.id, channelId);
    await ctx.db
      .update(seats)
      .set({ lastReadSeq, lastReadAt: timestamp(ctx.clock) })
      .where(and(isOwnSeat, lt(seats.lastReadSeq, lastReadSeq)));
    const [count] = await publishUnread(ctx, isOwnSeat);
    return count ?? { workspaceId, channelId, lastSeq, lastReadSeq: lastSeq, unreadCount: 0 };
  });
}

/**
 * The seats whose count is surely at its cap: those that have not reached the newest `unreadCount` messages
 * outside threads, and wrote none of them. Leaving them out spares a large channel most of its recounts.
 */
async function isAtCap(ctx: Context, channelId: string): Promise<SQL> {
  const newest = await ctx.db
    .select({ seq: messages.seq, authorId: messages.authorId })
    .from(messages)
    .where(
      and(eq(messages.channelId, channelId), isCountable, sql`coalesce(${messages.parentId} is null, false)`),
    )
    .orderBy(desc(messages.seq))
    .limit(limits.unreadCount);
  const oldest = newest[limits.unreadCount - 1];
  if (!oldest) return sql`false`;
  const authorIds = newest.map(({ authorId }) => authorId);
  return sql`(${seats.lastReadSeq} < ${oldest.seq} and not ${isAnyOf(seats.memberId, authorIds)})`;
}

/** Corrects the counts of those who had not yet read a message that is now deleted. */
export async function recountAfterDelete(
  ctx: Context,
  message: { channelId: string; seq: number; authorId: string },
): Promise<void> {
  const { channelId, seq, authorId } = message;
  await publishUnread(
    ctx,
    and(
      eq(seats.channelId, channelId),
      lt(seats.lastReadSeq, seq),
      ne(seats.memberId, authorId),
      not(await isAtCap(ctx, channelId)),
    ),
  );
}
