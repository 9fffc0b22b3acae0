import type { Message, MessageDraft, Notice } from '@aiteam/contract/messages';
import { linkAttachments } from '../attachments/linking';
import { postRefusal } from '../channels/policy';
import { addSeats } from '../channels/seats';
import type { ChannelRow } from '../channels/tables';
import { writesWithoutModel, type Actor } from '../platform/actor';
import { timestamp } from '../platform/clock';
import { together, transact, type Context } from '../platform/context';
import { AppError, found, notFound } from '../platform/errors';
import { newId } from '../platform/ids';
import { groupBy, only, unique } from '../platform/lists';
import { publish, rooms } from '../platform/realtime';
import { insertMessages, lookUpSenders, type Sender } from './batch-sql';
import { composeContent, type Content } from './compose';
import { messagesPosted, type Posted } from './hooks';
import { lockChannels } from './locks';
import { messagesById, presentMessages, type AuthoredRow } from './present';
import { reviseThread } from './revise';
import type { MessageRow } from './tables';

export interface Posting {
  actor: Actor;
  draft: MessageDraft;
  /** The server's own line, which needs no permission to post. */
  notice?: Notice;
}

interface Accepted {
  actor: Actor;
  channel: ChannelRow;
  row: MessageRow;
  authorName: string;
}

/** Takes the channel's next numbers. `channel` is this transaction's locked copy, so it keeps the count. */
function nextRow(
  ctx: Context,
  channel: ChannelRow,
  { actor, draft, notice }: Posting,
  content: Content,
): MessageRow {
  return {
    id: newId(),
    workspaceId: channel.workspaceId,
    channelId: channel.id,
    seq: ++channel.lastSeq,
    revision: ++channel.revision,
    clientId: draft.clientId,
    authorId: actor.id,
    authorType: actor.type,
    ...content,
    notice: notice ?? null,
    withoutModel: writesWithoutModel(actor),
    replyCount: 0,
    lastReplyId: null,
    lastReplyAt: null,
    reactions: [],
    taskIds: [],
    pinned: false,
    deleted: false,
    createdAt: timestamp(ctx.clock),
    editedAt: null,
  };
}

async function accept(
  ctx: Context,
  channel: ChannelRow,
  posting: Posting,
  sender: Sender,
): Promise<Accepted> {
  const { actor, draft, notice } = posting;
  const seat = sender.canPost === null ? null : { canPost: sender.canPost };
  const refusal = notice ? undefined : postRefusal(actor, channel, seat);
  if (refusal) throw refusal;

  const content = await composeContent(ctx, actor, channel, draft);
  if (!seat && !notice) await addSeats(ctx, channel, [{ memberId: actor.id, memberType: actor.type }]);
  const row = nextRow(ctx, channel, posting, content);
  await linkAttachments(ctx, row.id, row.attachmentIds);
  return { actor, channel, row, authorName: sender.name };
}

async function store(ctx: Context, accepted: Accepted[]): Promise<Message[]> {
  if (accepted.length === 0) return [];
  insertMessages(
    ctx,
    accepted.map(({ row }) => row),
  );
  const stored = await presentMessages(
    ctx,
    accepted.map(({ row: { searchTokens: _searchTokens, ...row }, authorName }): AuthoredRow => ({
      ...row,
      authorName,
    })),
  );

  for (const [channelId, list] of groupBy(stored, (message) => message.channelId)) {
    publish(ctx, rooms.channel(channelId), 'message.new', list);
  }
  for (const { parentId, channelId } of stored)
    if (parentId) await reviseThread(ctx, { id: parentId, channelId }, 1);

  const posted = accepted.flatMap(({ actor, channel }, index): Posted[] => {
    const message = stored[index];
    return message && !message.notice ? [{ actor, channel, message }] : [];
  });
  await messagesPosted.run(ctx, posted);
  return stored;
}

/**
 * Posts a batch in one transaction, and answers each posting in order: its message, the message that an
 * earlier send of the same `clientId` became, or its refusal. A refusal leaves the others untouched.
 */
export function postMessages(ctx: Context, postings: Posting[]): Promise<(Message | AppError)[]> {
  return transact(ctx, async (ctx) => {
    const drafts = postings.map(({ actor, draft: { channelId, clientId } }) => ({
      channelId,
      authorId: actor.id,
      clientId,
    }));
    // One round trip. The database runs them in this order, so the senders are read under the lock.
    const [channels, senders] = await together([
      lockChannels(ctx, unique(drafts.map(({ channelId }) => channelId))),
      lookUpSenders(ctx, drafts),
    ]);

    const accepted = new Map<string, Accepted>();
    async function idFor(posting: Posting, sender: Sender | undefined): Promise<string> {
      const channel = channels.get(posting.draft.channelId);
      if (
        !channel ||
        !sender?.isMember ||
        (channel.isPrivate && sender.canPost === null && !posting.notice)
      ) {
        throw notFound('Channel');
      }
      if (sender.sentId) return sender.sentId;
      const key = channel.id + posting.actor.id + posting.draft.clientId;
      const first = accepted.get(key) ?? (await accept(ctx, channel, posting, sender));
      accepted.set(key, first);
      return first.row.id;
    }

    const outcomes: (string | AppError)[] = [];
    for (const [index, posting] of postings.entries())
      outcomes.push(await idFor(posting, senders[index]).catch(keepRefusal));

    const answers = await messagesById(
      ctx,
      senders.flatMap(({ sentId }) => sentId ?? []),
    );
    for (const message of await store(ctx, [...accepted.values()])) answers.set(message.id, message);
    return outcomes.map((outcome) =>
      outcome instanceof AppError ? outcome : found(answers.get(outcome), 'Message'),
    );
  });
}

function keepRefusal(error: unknown): AppError {
  if (error instanceof AppError) return error;
  throw error;
}

/** Posts one message within the caller's transaction. People's messages go through the send queue instead. */
export async function postMessage(ctx: Context, posting: Posting): Promise<Message> {
  const outcome = only(await postMessages(ctx, [posting]));
  if (outcome instanceof AppError) throw outcome;
  return outcome;
}

export function postNotice(
  ctx: Context,
  actor: Actor,
  channelId: string,
  code: Notice['code'],
  values: Notice['values'] = {},
): Promise<Message> {
  const draft = { channelId, clientId: newId(), text: '', attachmentIds: [], mentionHints: [] };
  return postMessage(ctx, { actor, draft, notice: { code, values } });
}
