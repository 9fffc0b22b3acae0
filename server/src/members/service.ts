import { workspaceApi } from '@aiteam/contract/workspaces';
import { isNotNull } from 'drizzle-orm';
import type { Actor } from '../platform/actor';
import { timestamp } from '../platform/clock';
import { transact, type Context } from '../platform/context';
import { Hook } from '../platform/hooks';
import { joinRoom, leaveRoom, markStale, rooms } from '../platform/realtime';
import { publishMember } from './directory';
import { isCurrentMember } from './policy';
import { memberships, type Membership } from './tables';

export const memberJoined = new Hook<Membership>();
export const memberLeft = new Hook<Membership & { removedBy: Actor }>();

/** Adds a member, or brings back a former one. A current member stays as they are. The caller checks policy. */
export function addMember(
  ctx: Context,
  member: Pick<Membership, 'workspaceId' | 'memberId' | 'memberType' | 'role'>,
): Promise<void> {
  return transact(ctx, async (ctx) => {
    const { workspaceId, memberId, role } = member;
    const joinedAt = timestamp(ctx.clock);
    const [joined] = await ctx.db
      .insert(memberships)
      .values({ ...member, joinedAt })
      .onConflictDoUpdate({
        target: [memberships.workspaceId, memberships.memberId],
        set: { role, joinedAt, leftAt: null },
        setWhere: isNotNull(memberships.leftAt),
      })
      .returning();
    if (!joined) return;

    joinRoom(ctx, [memberId], rooms.workspace(workspaceId));
    await memberJoined.run(ctx, joined);
    await publishMember(ctx, memberId, workspaceId);
    markStale(ctx, rooms.user(memberId), workspaceApi.list, {});
  });
}

/** Ends a membership and all access that came with it. The caller checks policy. */
export function endMembership(
  ctx: Context,
  removedBy: Actor,
  workspaceId: string,
  memberId: string,
): Promise<void> {
  return transact(ctx, async (ctx) => {
    const leftAt = timestamp(ctx.clock);
    const [left] = await ctx.db
      .update(memberships)
      .set({ leftAt, ...(removedBy.id !== memberId && { removedAt: leftAt }) })
      .where(isCurrentMember(memberId, workspaceId))
      .returning();
    if (!left) return;

    leaveRoom(ctx, memberId, rooms.workspace(workspaceId));
    await memberLeft.run(ctx, { ...left, removedBy });
    await publishMember(ctx, memberId, workspaceId);
    markStale(ctx, rooms.user(memberId), workspaceApi.list, {});
  });
}
