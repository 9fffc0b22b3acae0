import * as z from 'zod';
import { endpoint } from './endpoint';
import { Count, Id, line, listOf, Nothing, Timestamp } from './fields';
import { limits } from './limits';

export const Channel = z
  .object({
    id: Id,
    workspaceId: Id,
    name: z.string().describe("For a DM, the other member's name"),
    topic: z.string(),
    kind: z.enum(['channel', 'dm']),
    isPrivate: z.boolean(),
    isDefault: z.boolean().describe('True for the channel that everyone is in'),
    archived: z.boolean(),
    memberCount: Count,
    memberIds: z.array(Id).nullable().describe('In lists, only a DM carries its members'),
    lastMessageAt: Timestamp.nullable(),
    lastSeq: Count.describe('The number of the newest message'),
    joined: z.boolean(),
    muted: z.boolean(),
    lastReadSeq: Count,
    lastReadAt: Timestamp.nullable(),
    unreadCount: Count.describe(`Stops at ${limits.unreadCount}`),
    can: z.object({
      post: z.boolean(),
      join: z.boolean(),
      leave: z.boolean(),
      addMembers: z.boolean(),
      removeMembers: z.boolean(),
      rename: z.boolean(),
      archive: z.boolean(),
    }),
  })
  .meta({ id: 'Channel' });
export type Channel = z.infer<typeof Channel>;

/** A count that holds for the channel's messages up to `lastSeq`. */
export const Unread = Channel.pick({
  workspaceId: true,
  lastSeq: true,
  lastReadSeq: true,
  unreadCount: true,
}).extend({
  channelId: Id,
});
export type Unread = z.infer<typeof Unread>;

export const ReadMark = z.object({ channelId: Id, seq: Count });
export type ReadMark = z.infer<typeof ReadMark>;

const ChannelName = line(limits.channelName);
const ChannelTopic = line(limits.channelTopic, 0);

export const channelApi = {
  list: endpoint({
    method: 'GET',
    path: '/workspaces/{id}/channels',
    summary: 'Your channels and DMs, and the open channels that you could join',
    response: listOf(Channel),
  }),
  create: endpoint({
    method: 'POST',
    path: '/workspaces/{id}/channels',
    summary: 'Create a channel',
    body: z.object({
      name: ChannelName,
      topic: ChannelTopic.default(''),
      isPrivate: z.boolean().default(false),
    }),
    response: Channel,
    status: 201,
  }),
  openDm: endpoint({
    method: 'POST',
    path: '/workspaces/{id}/dms',
    summary: 'Open your DM with a person, an agent or yourself',
    body: z.object({ memberId: Id }),
    response: Channel,
  }),
  get: endpoint({ method: 'GET', path: '/channels/{id}', summary: 'One channel', response: Channel }),
  update: endpoint({
    method: 'PATCH',
    path: '/channels/{id}',
    summary: 'Rename, describe, archive or restore a channel',
    body: z.object({ name: ChannelName, topic: ChannelTopic, archived: z.boolean() }).partial(),
    response: Channel,
  }),
  join: endpoint({
    method: 'POST',
    path: '/channels/{id}/join',
    summary: 'Join an open channel',
    response: Channel,
  }),
  addMembers: endpoint({
    method: 'POST',
    path: '/channels/{id}/members',
    summary: 'Add people. An agent is added through its permissions',
    body: z.object({ memberIds: z.array(Id).min(1).max(1000) }),
    response: Channel,
  }),
  removeMember: endpoint({
    method: 'DELETE',
    path: '/channels/{id}/members/{memberId}',
    summary: 'Remove a member, or leave by naming yourself',
    response: Nothing,
  }),
  mute: endpoint({
    method: 'PUT',
    path: '/channels/{id}/mute',
    summary: 'Mute or unmute a channel for yourself',
    body: z.object({ muted: z.boolean() }),
    response: Channel,
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/channels/{id}/read',
    summary: 'Mark messages read, up to the one numbered `seq`',
    body: ReadMark.pick({ seq: true }),
    response: Unread,
  }),
  unread: endpoint({
    method: 'GET',
    path: '/me/unread',
    summary: 'The unread count of each of your channels, in every workspace',
    response: listOf(Unread.extend({ muted: z.boolean(), kind: Channel.shape.kind })),
  }),
};
