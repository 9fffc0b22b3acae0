import { callApi } from '@aiteam/contract/calls';
import { and, eq, inArray } from 'drizzle-orm';
import { seatRemoved } from '../channels/seats';
import { channelArchived } from '../channels/service';
import { channels } from '../channels/tables';
import type { Context } from '../platform/context';
import { command, route, socketEvent, type Module } from '../platform/module';
import { workspaceDeleting } from '../workspaces/hooks';
import { Attendance } from './attendance';
import { currentCall, endCall, joinCall, leaveCall, relaySignal, setMuted } from './service';
import { dropPeers } from './state';
import { callPeers, calls } from './tables';

export function callsModule(root: Context): Module {
  const attendance = new Attendance(root);
  return {
    routes: [
      route(callApi.current, async ({ ctx, actor, params }) => ({
        call: await currentCall(ctx, actor, params.id),
      })),
      command(callApi.end, ({ ctx, actor, params }) => endCall(ctx, actor, params.id)),
    ],
    events: [
      socketEvent('call.join', async ({ ctx, actor, socket, payload }) => {
        const joined = await joinCall(ctx, actor, socket.id, payload);
        attendance.follow(socket);
        return joined;
      }),
      socketEvent('call.leave', ({ ctx, socket, payload }) => leaveCall(ctx, socket.id, payload.peerId)),
      socketEvent('call.mute', ({ ctx, socket, payload }) =>
        setMuted(ctx, socket.id, payload.peerId, payload.muted),
      ),
      socketEvent('call.signal', ({ ctx, socket, payload }) => relaySignal(ctx, socket.id, payload)),
    ],
    listeners: [
      seatRemoved.on((ctx, { channel, memberId }) =>
        dropPeers(ctx, and(eq(calls.channelId, channel.id), eq(callPeers.memberId, memberId))),
      ),
      channelArchived.on((ctx, { channelId }) => dropPeers(ctx, eq(calls.channelId, channelId))),
      workspaceDeleting.on((ctx, { workspaceId }) => {
        const itsChannels = ctx.db
          .select({ id: channels.id })
          .from(channels)
          .where(eq(channels.workspaceId, workspaceId));
        return dropPeers(ctx, inArray(calls.channelId, itsChannels));
      }),
    ],
    start: () => attendance.start(),
  };
}
