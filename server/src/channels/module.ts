import { channelApi } from '@aiteam/contract/channels';
import { eq } from 'drizzle-orm';
import { memberJoined, memberLeft } from '../members/service';
import { messageDeleted } from '../messages/hooks';
import { wholeList } from '../platform/lists';
import { command, route, socketEvent, type Module } from '../platform/module';
import { publish, rooms } from '../platform/realtime';
import { workspaceCreated } from '../workspaces/service';
import { openDm, seatInEarlierDms } from './dms';
import { getChannel, listChannels } from './queries';
import { addPeople, joinChannel, removeFromChannel } from './roster';
import { removeAllSeats, seatInDefaultChannel } from './seats';
import { createChannel, createDefaultChannel, muteChannel, updateChannel } from './service';
import { seats } from './tables';
import { listUnread, markRead, recountAfterDelete } from './unread';

export const channelsModule: Module = {
  routes: [
    route(channelApi.list, ({ ctx, actor, params }) => listChannels(ctx, actor, params.id).then(wholeList)),
    route(channelApi.create, ({ ctx, actor, params, body }) => createChannel(ctx, actor, params.id, body)),
    route(channelApi.openDm, async ({ ctx, actor, params, body }) =>
      getChannel(ctx, actor, await openDm(ctx, actor, params.id, body.memberId)),
    ),
    route(channelApi.get, ({ ctx, actor, params }) => getChannel(ctx, actor, params.id)),
    route(channelApi.update, ({ ctx, actor, params, body }) => updateChannel(ctx, actor, params.id, body)),
    route(channelApi.join, ({ ctx, actor, params }) => joinChannel(ctx, actor, params.id)),
    route(channelApi.addMembers, ({ ctx, actor, params, body }) =>
      addPeople(ctx, actor, params.id, body.memberIds),
    ),
    command(channelApi.removeMember, ({ ctx, actor, params }) =>
      removeFromChannel(ctx, actor, params.id, params.memberId),
    ),
    route(channelApi.mute, ({ ctx, actor, params, body }) => muteChannel(ctx, actor, params.id, body.muted)),
    route(channelApi.markRead, ({ ctx, actor, params, body }) =>
      markRead(ctx, actor, { channelId: params.id, ...body }),
    ),
    route(channelApi.unread, ({ ctx, actor }) => listUnread(ctx, actor).then(wholeList)),
  ],
  events: [
    socketEvent('read', ({ ctx, actor, payload }) => markRead(ctx, actor, payload)),
    socketEvent('typing', ({ ctx, actor, socket, payload }) => {
      const room = rooms.channel(payload.channelId);
      if (socket.rooms.has(room)) publish(ctx, room, 'typing', [{ ...payload, memberId: actor.id }]);
    }),
  ],
  listeners: [
    workspaceCreated.on(createDefaultChannel),
    memberJoined.on(seatInDefaultChannel),
    memberJoined.on(seatInEarlierDms),
    memberLeft.on(removeAllSeats),
    messageDeleted.on(recountAfterDelete),
  ],
  async rooms(ctx, userId) {
    const seated = await ctx.db.select({ id: seats.channelId }).from(seats).where(eq(seats.memberId, userId));
    return seated.map(({ id }) => rooms.channel(id));
  },
};
