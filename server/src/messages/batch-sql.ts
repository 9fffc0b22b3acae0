// The two statements that a batch of messages costs besides its lock, however many it holds.
import type { Context } from '../platform/context';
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

// Subqueries, unlike joins, keep to their indexes whatever the tables' sizes were when the plan was made.
const SENDERS = `
  select
    (select display_name from profiles where id = draft."authorId") as name,
    (select left_at is null from memberships
      where workspace_id = draft."workspaceId" and member_id = draft."authorId") as "isMember",
    (select can_post from seats where channel_id = draft."channelId" and member_id = draft."authorId") as "canPost",
    (select id from messages
      where channel_id = draft."channelId" and author_id = draft."authorId" and client_id = draft."clientId") as "sentId"
  from rows from (json_to_recordset($1) as ("workspaceId" uuid, "channelId" uuid, "authorId" uuid, "clientId" text))
    with ordinality as draft
  order by ordinality`;

type DraftKey = Pick<MessageRow, 'channelId' | 'authorId' | 'clientId'> & { workspaceId?: string };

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
export async function insertMessages(ctx: Context, rows: MessageRow[]): Promise<void> {
  const values = [JSON.stringify(rows), unique(rows.map((row) => row.channelId))];
  await ctx.db.$client.query({ name: 'insert_messages', text: INSERT, values });
}
