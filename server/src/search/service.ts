import type { QueryOf } from '@aiteam/contract/endpoint';
import type { List } from '@aiteam/contract/fields';
import { plainText } from '@aiteam/contract/markdown';
import type { searchApi, SearchResult } from '@aiteam/contract/search';
import { and, eq, lt, sql, type SQL } from 'drizzle-orm';
import { inReadableChannel } from '../channels/policy';
import { accessWorkspace } from '../members/policy';
import { messagesById } from '../messages/present';
import { messages } from '../messages/tables';
import type { Actor } from '../platform/actor';
import type { Context } from '../platform/context';
import { when } from '../platform/database/columns';
import { toPage, wholeList } from '../platform/lists';
import { excerptOf } from './excerpt';
import { toTsquery } from './tokens';

const RECENT = 5000;

/**
 * A common word fills a page within the newest messages, where the index would fetch and sort all its
 * matches. A rare word has few matches, which the index finds at once. `offset 0` keeps the planner to that.
 */
async function newestMatches(
  ctx: Context,
  matches: SQL | undefined,
  cursor: string | undefined,
  count: number,
): Promise<string[]> {
  const older = when(cursor, (id) => lt(messages.id, id)) ?? sql`true`;
  const ids = async (query: SQL): Promise<string[]> =>
    (await ctx.db.execute<{ id: string }>(sql`${query} order by id desc limit ${count}`)).rows.map(
      ({ id }) => id,
    );

  const recent = await ids(sql`select id from (
    select id, channel_id, search_tokens from ${messages} where ${older} order by id desc limit ${RECENT}
  ) as ${messages} where ${matches}`);
  if (recent.length === count) return recent;
  return ids(
    sql`select id from (select id from ${messages} where ${and(matches, older)} offset 0) as matched`,
  );
}

export async function searchMessages(
  ctx: Context,
  actor: Actor,
  workspaceId: string,
  { q, channelId, cursor, limit }: QueryOf<typeof searchApi.messages>,
): Promise<List<SearchResult>> {
  await accessWorkspace(ctx, actor, workspaceId);
  const tsquery = toTsquery(q);
  if (!tsquery) return wholeList([]);

  const matches = and(
    sql`${messages.searchTokens} @@ ${tsquery}::tsquery`,
    when(channelId, (id) => eq(messages.channelId, id)),
    inReadableChannel(actor, workspaceId, messages.channelId),
  );
  const page = toPage(await newestMatches(ctx, matches, cursor, limit + 1), limit, (id) => id);
  const loaded = await messagesById(ctx, page.items);
  const items = page.items
    .flatMap((id) => loaded.get(id) ?? [])
    .map((message) => {
      const content = [plainText(message.text), ...message.attachments.map(({ fileName }) => fileName)].join(
        ' ',
      );
      return { message, ...excerptOf(content, q) };
    });
  return { ...page, items };
}
