import type { Call, CallJoin, CallSignal, JoinedCall } from '@aiteam/contract/calls';
import { limits } from '@aiteam/contract/limits';
import { and, eq, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { accessChannel, checkMayPost, type ChannelAccess } from '../channels/policy';
import { lockChannels } from '../messages/locks';
import { postNotice } from '../messages/post';
import type { Person } from '../platform/actor';
import { timestamp } from '../platform/clock';
import { transact, type Context } from '../platform/context';
import { AppError, forbidden, found, notFound } from '../platform/errors';
import { newId } from '../platform/ids';
import { only } from '../platform/lists';
import { publish } from '../platform/realtime';
import { announceCall, dropPeers, findCall, presentCall } from './state';
import { callPeers, calls, type CallRow } from './tables';

/** Every member of the channel knows the peer ids, so one counts only from the socket that joined with it. */
const isOwnPeer = (socketId: string, peerId: string): SQL | undefined =>
  and(eq(callPeers.id, peerId), eq(callPeers.socketId, socketId));

async function accessAsMember(ctx: Context, actor: Person, channelId: string): Promise<ChannelAccess> {
  const access = await accessChannel(ctx, actor, channelId);
  if (!access.seat) throw forbidden('Calls are for the members of a channel. Join it first');
  return access;
}

export async function currentCall(ctx: Context, actor: Person, channelId: string): Promise<Call | null> {
  await accessAsMember(ctx, actor, channelId);
  const row = await findCall(ctx, channelId);
  const call = row && (await presentCall(ctx, row));
  // It may have ended between the two reads.
  return call?.participants.length ? call : null;
}

async function startCall(ctx: Context, actor: Person, channelId: string): Promise<CallRow> {
  await postNotice(ctx, actor, channelId, 'call_started');
  return ctx.db
    .insert(calls)
    .values({ id: newId(), channelId, startedBy: actor.id, startedAt: timestamp(ctx.clock) })
    .returning()
    .then(only);
}

export function joinCall(
  ctx: Context,
  actor: Person,
  socketId: string,
  { channelId, callId }: CallJoin,
): Promise<JoinedCall> {
  return transact(ctx, async (ctx) => {
    // Locked before the check, so that a removal or an archiving either is seen here or sees this peer.
    await lockChannels(ctx, [channelId]);
    checkMayPost(actor, await accessAsMember(ctx, actor, channelId));
    const running = await findCall(ctx, channelId);
    if (callId && running?.id !== callId) throw notFound('Call');
    const { id, version } = running ?? (await startCall(ctx, actor, channelId));

    // A person has one place in a call, which their newest device takes over.
    const isInIt = eq(callPeers.callId, id);
    await ctx.db.delete(callPeers).where(and(isInIt, eq(callPeers.memberId, actor.id)));
    const limit = limits.peoplePerCall;
    if ((await ctx.db.$count(callPeers, isInIt)) >= limit)
      throw new AppError('call_full', `A call holds at most ${limit} people`, { limit });

    const peerId = newId();
    await ctx.db.insert(callPeers).values({
      id: peerId,
      callId: id,
      memberId: actor.id,
      socketId,
      joinedAtVersion: version,
      seenAt: timestamp(ctx.clock),
    });
    return { call: await announceCall(ctx, id), peerId, iceServers: ctx.config.ICE_SERVERS ?? [] };
  });
}

export const leaveCall = (ctx: Context, socketId: string, peerId: string): Promise<void> =>
  dropPeers(ctx, isOwnPeer(socketId, peerId));

export function setMuted(ctx: Context, socketId: string, peerId: string, muted: boolean): Promise<void> {
  return transact(ctx, async (ctx) => {
    const [call] = await ctx.db
      .select({ channelId: calls.channelId })
      .from(callPeers)
      .innerJoin(calls, eq(calls.id, callPeers.callId))
      .where(isOwnPeer(socketId, peerId));
    await lockChannels(ctx, [found(call, 'Participant').channelId]);
    const [peer] = await ctx.db.update(callPeers).set({ muted }).where(eq(callPeers.id, peerId)).returning();
    await announceCall(ctx, found(peer, 'Participant').callId);
  });
}

export function endCall(ctx: Context, actor: Person, id: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    const [row] = await ctx.db.select().from(calls).where(eq(calls.id, id));
    const { channelId, startedBy } = found(row, 'Call');
    await accessChannel(ctx, actor, channelId, 'Call');
    if (startedBy !== actor.id) throw forbidden('Only the person who started a call can end it for everyone');
    await dropPeers(ctx, eq(calls.id, id));
  });
}

const recipients = alias(callPeers, 'recipients');

export async function relaySignal(ctx: Context, socketId: string, signal: CallSignal): Promise<void> {
  const [recipient] = await ctx.db
    .select({ socketId: recipients.socketId })
    .from(callPeers)
    .innerJoin(recipients, and(eq(recipients.callId, callPeers.callId), eq(recipients.id, signal.to)))
    .where(isOwnPeer(socketId, signal.from));
  publish(ctx, found(recipient, 'Participant').socketId, 'call.signal', [signal]);
}
