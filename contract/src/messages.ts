import * as z from 'zod';
import { Attachment } from './attachments';
import { endpoint } from './endpoint';
import { Count, Id, listOf, Nothing, pageQuery, QueryNumber, text, Timestamp } from './fields';
import { limits } from './limits';
import { MemberType, type Role } from './members';
import { Emoji } from './emoji';

export const Reaction = z.object({ emoji: z.string(), memberIds: z.array(Id) });
export type Reaction = z.infer<typeof Reaction>;

/** A line that the server writes, which each reader sees in their own language. The author is who caused it. */
export const Notice = z.object({
  code: z.enum([
    'member_added',
    'member_removed',
    'channel_renamed',
    'channel_archived',
    'channel_restored',
    'agent_may_read',
    'agent_may_post',
    'call_started',
  ]),
  values: z.object({ name: z.string().optional() }),
});
export type Notice = z.infer<typeof Notice>;

export const MentionLabel = z.object({ memberId: Id, label: z.string() });
export type MentionLabel = z.infer<typeof MentionLabel>;

export const Message = z
  .object({
    id: Id,
    workspaceId: Id,
    channelId: Id,
    seq: Count.describe("The message's place in its channel"),
    revision: Count.describe("The number of the channel's change that last touched it"),
    clientId: z.string(),
    authorId: Id,
    authorType: MemberType,
    authorName: z.string(),
    text: z.string(),
    notice: Notice.nullable(),
    withoutModel: z.boolean().describe('Written by the built-in responder, as no model is connected'),
    parentId: Id.nullable(),
    replyCount: Count,
    lastReplyAt: Timestamp.nullable(),
    quotedId: Id.nullable(),
    quote: z
      .object({ authorId: Id, authorName: z.string(), excerpt: z.string(), parentId: Id.nullable() })
      .nullable()
      .describe('Null with a `quotedId` when the quoted message was deleted'),
    mentions: z.array(Id),
    mentionLabels: z.array(MentionLabel).describe('Each mention as it is written in the text'),
    attachmentIds: z.array(Id),
    attachments: z.array(Attachment),
    reactions: z.array(Reaction),
    taskIds: z.array(Id).describe('Tasks made from it; a reader may not be able to see them all'),
    pinned: z.boolean(),
    deleted: z.boolean().describe('An empty placeholder, shown only while it has replies'),
    createdAt: Timestamp,
    editedAt: Timestamp.nullable(),
  })
  .meta({ id: 'Message' });
export type Message = z.infer<typeof Message>;

const MentionHints = z
  .array(Id)
  .max(limits.mentionsPerMessage)
  .default([])
  .describe('The members picked in the composer, which tell namesakes apart');

const draftFields = {
  clientId: text(100, 1).describe('Sending the same one again returns the first message'),
  text: text(limits.messageText).default(''),
  parentId: Id.nullish(),
  quotedId: Id.nullish().describe('A message of the same channel'),
  attachmentIds: z.array(Id).max(limits.attachmentsPerMessage).default([]),
  mentionHints: MentionHints,
};
const hasContent = z.refine<{ text: string; attachmentIds: string[] }>(
  (draft) => draft.text.trim() !== '' || draft.attachmentIds.length > 0,
  { path: ['text'], message: 'A message needs text or an attachment' },
);

export const MessageDraft = z.object({ channelId: Id, ...draftFields }).check(hasContent);
export type MessageDraft = z.output<typeof MessageDraft>;

/** What a viewer may do to a message. One packet reaches a whole channel, so both sides work this out. */
export function messageAbilities(
  viewer: { id: string; role: Role },
  message: Pick<Message, 'authorId' | 'authorType' | 'notice' | 'deleted'>,
): { edit: boolean; delete: boolean } {
  const isContent = !message.deleted && !message.notice;
  const isOwn = message.authorId === viewer.id;
  const moderates = viewer.role === 'admin' && message.authorType === 'agent';
  return { edit: isContent && isOwn, delete: isContent && (isOwn || moderates) };
}

export const countsAsUnread = (
  message: Pick<Message, 'authorId' | 'notice' | 'deleted'>,
  readerId: string,
): boolean => message.authorId !== readerId && !message.notice && !message.deleted;

/** Reactions after one member adds or takes back theirs. The app uses it to show a tap before the answer. */
export function withReaction(
  reactions: Reaction[],
  memberId: string,
  { emoji, reacted }: { emoji: string; reacted: boolean },
): Reaction[] {
  const listed = reactions.some((reaction) => reaction.emoji === emoji)
    ? reactions
    : [...reactions, { emoji, memberIds: [] }];
  return listed
    .map((reaction) => {
      if (reaction.emoji !== emoji || reaction.memberIds.includes(memberId) === reacted) return reaction;
      const others = reaction.memberIds.filter((id) => id !== memberId);
      return { emoji, memberIds: reacted ? [...others, memberId] : others };
    })
    .filter(({ memberIds }) => memberIds.length > 0);
}

const MessagePageQuery = pageQuery(QueryNumber.describe('Older than this')).extend({
  after: QueryNumber.optional().describe('Newer than this, from `newerCursor`'),
  around: Id.optional().describe('A page with this message in its middle'),
});
export type MessagePageQuery = z.output<typeof MessagePageQuery>;

export const MessagePage = listOf(Message).extend({
  newerCursor: z.string().nullable().describe('Null when the page reaches the newest message'),
  revision: Count.describe('The page holds every change up to this one'),
});
export type MessagePage = z.infer<typeof MessagePage>;

export const messageApi = {
  list: endpoint({
    method: 'GET',
    path: '/channels/{id}/messages',
    summary: 'Messages, newest first, without thread replies',
    query: MessagePageQuery,
    response: MessagePage,
  }),
  replies: endpoint({
    method: 'GET',
    path: '/messages/{id}/replies',
    summary: "A thread's replies, newest first",
    query: MessagePageQuery,
    response: MessagePage,
  }),
  changes: endpoint({
    method: 'GET',
    path: '/channels/{id}/changes',
    summary: 'Every message, reply or placeholder that changed after a revision, oldest change first',
    query: z.object({ since: QueryNumber }),
    response: z.object({
      items: z.array(Message),
      revision: Count,
      tooMany: z.boolean().describe('True, with no items, when loading the channel afresh is cheaper'),
    }),
  }),
  send: endpoint({
    method: 'POST',
    path: '/channels/{id}/messages',
    summary: 'Send a message. Sending to an open channel joins it',
    body: z.object(draftFields).check(hasContent),
    response: Message,
    status: 201,
  }),
  get: endpoint({ method: 'GET', path: '/messages/{id}', summary: 'One message', response: Message }),
  edit: endpoint({
    method: 'PATCH',
    path: '/messages/{id}',
    summary: 'Edit your message',
    body: z.object({ text: text(limits.messageText), mentionHints: MentionHints }),
    response: Message,
  }),
  delete: endpoint({
    method: 'DELETE',
    path: '/messages/{id}',
    summary: "Delete your message or, as an admin, an agent's",
    response: Nothing,
  }),
  react: endpoint({
    method: 'PUT',
    path: '/messages/{id}/reaction',
    summary: 'Add or take back a reaction',
    body: z.object({ emoji: Emoji, reacted: z.boolean() }),
    response: Message,
  }),
  pin: endpoint({
    method: 'PUT',
    path: '/messages/{id}/pin',
    summary: 'Pin or unpin a message',
    body: z.object({ pinned: z.boolean() }),
    response: Message,
  }),
  pinned: endpoint({
    method: 'GET',
    path: '/channels/{id}/pins',
    summary: "A channel's pinned messages, newest first",
    query: pageQuery(QueryNumber),
    response: listOf(Message),
  }),
};
