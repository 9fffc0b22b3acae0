import { channelApi } from '@aiteam/contract/channels';
import { and, eq, sql } from 'drizzle-orm';
import { holdMembers } from '../members/policy';
import type { Membership } from '../members/tables';
import type { Actor } from '../platform/actor';
import type { Context } from '../platform/context';
import { Hook } from '../platform/hooks';
import { joinRoom, leaveRoom, markStale, rooms } from '../platform/realtime';
import { announceChannel } from './announce';
import { isSeatOf } from './policy';
import { channels, seats, type ChannelRow } from './tables';

export type Occupant = Pick<Membership, 'memberId' | 'memberType'>;

export const seatRemoved = new Hook<Occupant & { channel: ChannelRow; removedBy: Actor }>();

async function recordChange(
  ctx: Context,
  channel: ChannelRow,
  occupants: Occupant[],
  sign: 1 | -1,
): Promise<void> {
  const agents = occupants.filter(({ memberType }) => memberType === 'agent');
  await ctx.db
    .update(channels)
    .set({
      memberCount: sql`${channels.memberCount} + ${sign * occupants.length}`,
      agentCount: sql`${channels.agentCount} + ${sign * agents.length}`,
    })
    .where(eq(channels.id, channel.id));
  announceChannel(
    ctx,
    channel,
    occupants.map(({ memberId }) => rooms.user(memberId)),
  );
  markStale(ctx, rooms.channel(channel.id), channelApi.get, { id: channel.id });
}

/** Seats members with nothing unread, and returns those who were not seated yet. The caller checks policy. */
export async function addSeats(
  ctx: Context,
  channel: ChannelRow,
  occupants: Occupant[],
  canPost = true,
): Promise<Occupant[]> {
  const memberIds = await holdMembers(
    ctx,
    channel.workspaceId,
    occupants.map(({ memberId }) => memberId),
  );
  if (memberIds.length === 0) return [];
  const inserted = await ctx.db
    .insert(seats)
    .values(
      memberIds.map((memberId) => ({
        channelId: channel.id,
        memberId,
        canPost,
        lastReadSeq: channel.lastSeq,
      })),
    )
    .onConflictDoNothing()
    .returning({ memberId: seats.memberId });
  const newIds = new Set(inserted.map(({ memberId }) => memberId));
  const added = occupants.filter(({ memberId }) => newIds.has(memberId));
  if (added.length === 0) return [];

  joinRoom(ctx, [...newIds], rooms.channel(channel.id));
  await recordChange(ctx, channel, added, 1);
  return added;
}

/** Returns whether there was a seat to remove. The caller checks policy. */
export async function removeSeat(
  ctx: Context,
  removedBy: Actor,
  channel: ChannelRow,
  occupant: Occupant,
): Promise<boolean> {
  const { memberId, memberType } = occupant;
  const removed = await ctx.db.delete(seats).where(isSeatOf(memberId, channel.id)).returning();
  if (removed.length === 0) return false;

  leaveRoom(ctx, memberId, rooms.channel(channel.id));
  await recordChange(ctx, channel, [occupant], -1);
  await seatRemoved.run(ctx, { channel, memberId, memberType, removedBy });
  return true;
}

export async function seatInDefaultChannel(ctx: Context, member: Membership): Promise<void> {
  const defaults = await ctx.db
    .select()
    .from(channels)
    .where(and(eq(channels.workspaceId, member.workspaceId), channels.isDefault));
  for (const channel of defaults) await addSeats(ctx, channel, [member]);
}

export async function removeAllSeats(ctx: Context, member: Membership & { removedBy: Actor }): Promise<void> {
  const seated = await ctx.db
    .select({ channel: channels })
    .from(channels)
    .innerJoin(seats, isSeatOf(member.memberId))
    .where(eq(channels.workspaceId, member.workspaceId))
    .orderBy(channels.id);
  for (const { channel } of seated) await removeSeat(ctx, member.removedBy, channel, member);
}
