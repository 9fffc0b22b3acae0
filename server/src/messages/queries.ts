import type { ResponseOf } from '@aiteam/contract/endpoint';
import type { List } from '@aiteam/contract/fields';
import type { Message, messageApi, MessagePage, MessagePageQuery } from '@aiteam/contract/messages';
import { and, asc, desc, eq, gt, isNull, lt, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { accessChannel } from '../channels/policy';
import type { ChannelRow } from '../channels/tables';
import type { Actor } from '../platform/actor';
import type { Context } from '../platform/context';
import { when } from '../platform/database/columns';
import { prepared } from '../platform/database/connection';
import { found } from '../platform/errors';
import { toPage } from '../platform/lists';
import { accessMessage, isShown } from './policy';
import { presentMessages, selectMessages, type AuthoredRow } from './present';
import { messages } from './tables';

const MOST_CHANGES = 500;
const PAST_EVERY_SEQ = 2 ** 31 - 1;

const seqOf = (row: { seq: number }): number => row.seq;

/** A page of the messages in `scope` that lie before `seq`, newest first. */
async function olderThan(
  ctx: Context,
  scope: SQL | undefined,
  seq: number | undefined,
  limit: number,
): Promise<List<AuthoredRow>> {
  const where = and(
    scope,
    when(seq, (before) => lt(messages.seq, before)),
  );
  return toPage(
    await selectMessages(ctx, where)
      .orderBy(desc(messages.seq))
      .limit(limit + 1),
    limit,
    seqOf,
  );
}

const isRootIn = (channelId: string | SQLWrapper): SQL | undefined =>
  and(eq(messages.channelId, channelId), isNull(messages.parentId), isShown);

// Opening a channel and scrolling back are the commonest reads, so this one form of `olderThan` is kept.
const rootsBefore = prepared((db) =>
  selectMessages(
    { db },
    and(isRootIn(sql.placeholder('channelId')), lt(messages.seq, sql.placeholder('seq'))),
  )
    .orderBy(desc(messages.seq))
    .limit(sql.placeholder('limit'))
    .prepare('roots_before'),
);

async function olderRoots(
  ctx: Context,
  channel: ChannelRow,
  seq: number | undefined,
  limit: number,
): Promise<List<AuthoredRow>> {
  const given = { channelId: channel.id, seq: seq ?? PAST_EVERY_SEQ, limit: limit + 1 };
  return toPage(await rootsBefore(ctx.db).execute(given), limit, seqOf);
}

/** A page of the messages in `scope` that lie after `seq`, oldest first. */
async function newerThan(
  ctx: Context,
  scope: SQL | undefined,
  seq: number,
  limit: number,
): Promise<List<AuthoredRow>> {
  const where = and(scope, gt(messages.seq, seq));
  return toPage(
    await selectMessages(ctx, where)
      .orderBy(asc(messages.seq))
      .limit(limit + 1),
    limit,
    seqOf,
  );
}

/** Where a message stands among the roots (a reply stands at its root), or within its own thread. */
async function placeOf(ctx: Context, channel: ChannelRow, id: string, amongRoots: boolean): Promise<number> {
  const [row] = await ctx.db
    .select({ seq: messages.seq, parentId: messages.parentId })
    .from(messages)
    .where(and(eq(messages.id, id), eq(messages.channelId, channel.id)));
  const { seq, parentId } = found(row, 'Message');
  return parentId && amongRoots ? placeOf(ctx, channel, parentId, amongRoots) : seq;
}

async function readPage(
  ctx: Context,
  channel: ChannelRow,
  rootId: string | null,
  query: MessagePageQuery,
): Promise<MessagePage> {
  const { cursor, after, around, limit } = query;
  const scope = rootId ? and(eq(messages.parentId, rootId), not(messages.deleted)) : isRootIn(channel.id);

  async function read(): Promise<[older: List<AuthoredRow>, newer: List<AuthoredRow>]> {
    const nothingFrom = (seq: number | undefined): List<never> => ({
      items: [],
      nextCursor: seq?.toString() ?? null,
    });
    if (around) {
      const seq = await placeOf(ctx, channel, around, !rootId);
      const half = Math.ceil(limit / 2);
      return [await olderThan(ctx, scope, seq + 1, half), await newerThan(ctx, scope, seq, half)];
    }
    if (after !== undefined) return [nothingFrom(after + 1), await newerThan(ctx, scope, after, limit)];
    const older = rootId ? olderThan(ctx, scope, cursor, limit) : olderRoots(ctx, channel, cursor, limit);
    return [await older, nothingFrom(cursor && cursor - 1)];
  }

  const [older, newer] = await read();
  return {
    items: await presentMessages(ctx, [...newer.items.reverse(), ...older.items]),
    nextCursor: older.nextCursor,
    newerCursor: newer.nextCursor,
    // Read before the messages were, so the page can only be ahead of it.
    revision: channel.revision,
  };
}

export async function listMessages(
  ctx: Context,
  actor: Actor,
  channelId: string,
  query: MessagePageQuery,
): Promise<MessagePage> {
  const { channel } = await accessChannel(ctx, actor, channelId);
  return readPage(ctx, channel, null, query);
}

export async function listReplies(
  ctx: Context,
  actor: Actor,
  rootId: string,
  query: MessagePageQuery,
): Promise<MessagePage> {
  const { channel } = await accessMessage(ctx, actor, rootId);
  return readPage(ctx, channel, rootId, query);
}

export async function listChanges(
  ctx: Context,
  actor: Actor,
  channelId: string,
  since: number,
): Promise<ResponseOf<typeof messageApi.changes>> {
  const { revision } = (await accessChannel(ctx, actor, channelId)).channel;
  // A client that is ahead of us saw data that a restore has since taken back.
  if (revision - since > MOST_CHANGES || since > revision) return { items: [], revision, tooMany: true };
  const rows = await selectMessages(
    ctx,
    and(eq(messages.channelId, channelId), gt(messages.revision, since)),
  ).orderBy(messages.revision);
  return {
    items: await presentMessages(ctx, rows),
    revision: rows.at(-1)?.revision ?? revision,
    tooMany: false,
  };
}

export async function listPinned(
  ctx: Context,
  actor: Actor,
  channelId: string,
  { cursor, limit }: Pick<MessagePageQuery, 'cursor' | 'limit'>,
): Promise<List<Message>> {
  await accessChannel(ctx, actor, channelId);
  const page = await olderThan(ctx, and(eq(messages.channelId, channelId), messages.pinned), cursor, limit);
  return { ...page, items: await presentMessages(ctx, page.items) };
}
