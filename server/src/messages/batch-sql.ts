// The two statements that a batch of messages costs besides its lock, however many it holds.
import { sendAhead, type Context } from '../platform/context';
import { unique } from '../platform/lists';
import type { MessageRow } from './tables';

export interface Sender {
  name: string;
  isMember: boolean | null;
  /** Null without a seat. */
  canPost: boolean | null;
  /** The message that this draft already became. */
  sentId: string | null;
}

// Plans are kept, and may be made while the tables are tiny. Subqueries, unlike joins, keep to their
// indexes even then; and only one index of `messages` gives the order that the last one asks for.
const SENDERS = `
  select
    (select display_name from profiles where id = draft."authorId") as name,
    (select left_at is null from memberships where member_id = draft."authorId"
      and workspace_id = (select workspace_id from channels where id = draft."channelId")) as "isMember",
    (select can_post from seats where channel_id = draft."channelId" and member_id = draft."authorId") as "canPost",
    (select case when (author_id, client_id) = (draft."authorId", draft."clientId") then id end from messages
      where channel_id = draft."channelId" and (author_id, client_id) >= (draft."authorId", draft."clientId")
      order by author_id, client_id limit 1) as "sentId"
  from rows from (json_to_recordset($1) as ("channelId" uuid, "authorId" uuid, "clientId" text))
    with ordinality as draft
  order by ordinality`;

type DraftKey = Pick<MessageRow, 'channelId' | 'authorId' | 'clientId'>;

/** One row for each draft, in their order. */
export async function lookUpSenders(ctx: Context, drafts: DraftKey[]): Promise<Sender[]> {
  const values = [JSON.stringify(drafts)];
  return (await ctx.db.$client.query<Sender>({ name: 'senders', text: SENDERS, values })).rows;
}

const INSERT = `
  with inserted as (
    insert into messages (id, workspace_id, channel_id, seq, revision, client_id, author_id, author_type, text,
      search_tokens, notice, without_model, parent_id, quoted_id, mention_labels, attachment_ids, created_at)
    select * from json_to_recordset($1) as draft(id uuid, "workspaceId" uuid, "channelId" uuid, seq int, revision int,
      "clientId" text, "authorId" uuid, "authorType" text, text text, "searchTokens" tsvector, notice jsonb,
      "withoutModel" boolean, "parentId" uuid, "quotedId" uuid, "mentionLabels" jsonb, "attachmentIds" uuid[],
      "createdAt" timestamptz)
    returning channel_id, seq, revision, created_at
  )
  update channels set last_seq = latest.seq, revision = latest.revision, last_message_at = latest.created_at
  from (select distinct on (channel_id) * from inserted order by channel_id, seq desc) as latest
  where channels.id = latest.channel_id and channels.id = any($2)`;

/** Stores new messages and moves their channels' counters past them. */
export function insertMessages(ctx: Context, rows: MessageRow[]): void {
  const values = [JSON.stringify(rows), unique(rows.map((row) => row.channelId))];
  sendAhead(ctx, { name: 'insert_messages', text: INSERT, values });
}
