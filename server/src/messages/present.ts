import type { Attachment } from '@aiteam/contract/attachments';
import { plainText } from '@aiteam/contract/markdown';
import type { Message } from '@aiteam/contract/messages';
import { shorten } from '@aiteam/contract/text';
import { eq, getTableColumns, type SQL } from 'drizzle-orm';
import { attachmentsById } from '../attachments/present';
import type { Context } from '../platform/context';
import { isAnyOf } from '../platform/database/columns';
import { byId, unique } from '../platform/lists';
import { profiles } from '../users/tables';
import { messages, type MessageRow } from './tables';

const QUOTE_EXCERPT = 200;
/** Enough Markdown to fill an excerpt, so that quoting a long message does not parse it all. */
const QUOTE_SOURCE = 10 * QUOTE_EXCERPT;

const { searchTokens: _searchTokens, ...shownColumns } = getTableColumns(messages);

export type AuthoredRow = Omit<MessageRow, 'searchTokens'> & { authorName: string };

/** Starts a query for messages. It checks no access; add that to `where`. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- Drizzle infers it
export function selectMessages(ctx: Pick<Context, 'db'>, where: SQL | undefined) {
  return ctx.db
    .select({ ...shownColumns, authorName: profiles.displayName })
    .from(messages)
    .innerJoin(profiles, eq(profiles.id, messages.authorId))
    .where(where);
}

function toQuote(quoted: AuthoredRow | undefined, files: Map<string, Attachment>): Message['quote'] {
  if (!quoted || quoted.deleted) return null;
  const text = plainText(quoted.text.slice(0, QUOTE_SOURCE));
  const content = text || quoted.attachmentIds.map((id) => files.get(id)?.fileName).join(', ');
  const { authorId, authorName, parentId } = quoted;
  return { authorId, authorName, parentId, excerpt: shorten(content, QUOTE_EXCERPT) };
}

/** A message looks the same to all who can read its channel, because its quote and files are of that channel. */
export async function presentMessages(ctx: Context, rows: AuthoredRow[]): Promise<Message[]> {
  const quotedIds = rows.flatMap((row) => row.quotedId ?? []);
  const quoted = byId(quotedIds.length > 0 ? await selectMessages(ctx, isAnyOf(messages.id, quotedIds)) : []);
  const files = await attachmentsById(
    ctx,
    [...rows, ...quoted.values()].flatMap((row) => row.attachmentIds),
  );

  return rows.map(({ lastReplyId: _lastReplyId, ...row }) => ({
    ...row,
    quote: row.quotedId ? toQuote(quoted.get(row.quotedId), files) : null,
    mentions: unique(row.mentionLabels.map(({ memberId }) => memberId)),
    attachments: row.attachmentIds.flatMap((id) => files.get(id) ?? []),
  }));
}

/** Loads messages whose ids came from a query that checked access. */
export async function messagesById(ctx: Context, ids: string[]): Promise<Map<string, Message>> {
  return byId(
    ids.length > 0 ? await presentMessages(ctx, await selectMessages(ctx, isAnyOf(messages.id, ids))) : [],
  );
}
