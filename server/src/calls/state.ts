import { callApi, type Call } from '@aiteam/contract/calls';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { lockChannels } from '../messages/locks';
import { transact, type Context } from '../platform/context';
import { only } from '../platform/lists';
import { markStale, publish, rooms } from '../platform/realtime';
import { callPeers, calls, type CallRow } from './tables';

export async function findCall(ctx: Context, channelId: string): Promise<CallRow | undefined> {
  const [call] = await ctx.db.select().from(calls).where(eq(calls.channelId, channelId));
  return call;
}

export async function presentCall(ctx: Context, call: CallRow): Promise<Call> {
  const participants = await ctx.db
    .select({ peerId: callPeers.id, memberId: callPeers.memberId, muted: callPeers.muted })
    .from(callPeers)
    .where(eq(callPeers.callId, call.id))
    .orderBy(callPeers.joinedAtVersion);
  return { ...call, participants };
}

/** Tells the channel of a change, and ends a call that nobody is left in. The caller holds the channel's lock. */
export async function announceCall(ctx: Context, id: string, alsoToSockets: string[] = []): Promise<Call> {
  const row = await ctx.db
    .update(calls)
    .set({ version: sql`${calls.version} + 1` })
    .where(eq(calls.id, id))
    .returning()
    .then(only);
  const call = await presentCall(ctx, row);
  if (call.participants.length === 0) await ctx.db.delete(calls).where(eq(calls.id, id));

  const members = rooms.channel(call.channelId);
  publish(ctx, [members, ...alsoToSockets], 'call.state', [call]);
  markStale(ctx, members, callApi.current, { id: call.channelId });
  return call;
}

/** Takes out of their calls the peers that a condition on `callPeers` or `calls` picks. */
export async function dropPeers(ctx: Context, which: SQL | undefined): Promise<void> {
  const affected = await ctx.db
    .selectDistinct({ id: calls.id, channelId: calls.channelId })
    .from(callPeers)
    .innerJoin(calls, eq(calls.id, callPeers.callId))
    .where(which)
    .orderBy(calls.channelId);

  for (const { id, channelId } of affected) {
    await transact(ctx, async (ctx) => {
      await lockChannels(ctx, [channelId]);
      const isInThisCall = and(eq(calls.id, id), eq(callPeers.callId, id));
      const dropped = await ctx.db
        .delete(callPeers)
        .where(sql`exists (select from ${calls} where ${and(isInThisCall, which)})`)
        .returning();
      // Someone who lost their seat has left the channel's room, and must still hear that they are out.
      const theirSockets = dropped.map(({ socketId }) => socketId);
      if (dropped.length > 0) await announceCall(ctx, id, theirSockets);
    });
  }
}
