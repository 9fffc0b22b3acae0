import { joinRequestApi, type JoinRequest, type JoinState } from '@aiteam/contract/invites';
import { and, eq, getTableColumns, gte, ne, type SQL } from 'drizzle-orm';
import { adminRooms } from '../members/directory';
import { accessAsAdmin, findMembership, lockRoster } from '../members/policy';
import { addMember } from '../members/service';
import { memberships } from '../members/tables';
import type { Person } from '../platform/actor';
import { timestamp } from '../platform/clock';
import { transact, type Context } from '../platform/context';
import { found } from '../platform/errors';
import { newId } from '../platform/ids';
import { only } from '../platform/lists';
import { markStale, rooms } from '../platform/realtime';
import { profiles } from '../users/tables';
import { workspaces } from '../workspaces/tables';
import { accessInvite, madeAt, spendInvite, type OpenInvite } from './invites';
import { joinRequests } from './tables';

const isPending = eq(joinRequests.state, 'pending');

function selectRequests(ctx: Context, where: SQL | undefined): Promise<JoinRequest[]> {
  return ctx.db
    .select({
      ...getTableColumns(joinRequests),
      workspaceName: workspaces.name,
      displayName: profiles.displayName,
    })
    .from(joinRequests)
    .innerJoin(workspaces, eq(workspaces.id, joinRequests.workspaceId))
    .innerJoin(profiles, eq(profiles.id, joinRequests.userId))
    .where(where)
    .orderBy(joinRequests.createdAt);
}

export async function listQueue(ctx: Context, actor: Person, workspaceId: string): Promise<JoinRequest[]> {
  await accessAsAdmin(ctx, actor, workspaceId);
  return selectRequests(ctx, and(eq(joinRequests.workspaceId, workspaceId), isPending));
}

export const listOwnRequests = (ctx: Context, actor: Person): Promise<JoinRequest[]> =>
  selectRequests(ctx, and(eq(joinRequests.userId, actor.id), ne(joinRequests.state, 'approved')));

type RequestRow = typeof joinRequests.$inferSelect;

async function announceRequest(ctx: Context, { workspaceId, userId }: RequestRow): Promise<void> {
  markStale(ctx, await adminRooms(ctx, workspaceId), joinRequestApi.queue, { id: workspaceId });
  markStale(ctx, rooms.user(userId), joinRequestApi.mine, {});
}

export async function dropRequests(
  ctx: Context,
  of: { userId: string } | { workspaceId: string },
): Promise<void> {
  const where =
    'userId' in of ? eq(joinRequests.userId, of.userId) : eq(joinRequests.workspaceId, of.workspaceId);
  for (const request of await ctx.db.delete(joinRequests).where(where).returning()) {
    if (request.state !== 'approved') await announceRequest(ctx, request);
  }
}

async function actOn(ctx: Context, request: RequestRow): Promise<void> {
  const { workspaceId, userId, state } = request;
  if (state === 'approved')
    await addMember(ctx, { workspaceId, memberId: userId, memberType: 'person', role: 'member' });
  await announceRequest(ctx, request);
}

async function needsApproval(
  ctx: Context,
  actor: Person,
  { invite, requiresApproval }: OpenInvite,
): Promise<boolean> {
  const { workspaceId, kind, createdBy } = invite;
  // Someone who was removed cannot let themselves back in with an invite from before.
  const removedSince = and(
    eq(memberships.workspaceId, workspaceId),
    eq(memberships.memberId, actor.id),
    gte(memberships.removedAt, madeAt(invite)),
  );
  if (await ctx.db.$count(memberships, removedSince)) return true;
  if (kind === 'email' && (await findMembership(ctx, createdBy, workspaceId))?.role === 'admin') return false;
  return requiresApproval;
}

export function acceptInvite(
  ctx: Context,
  actor: Person,
  token: string,
): Promise<{ state: JoinState; workspaceId: string }> {
  return transact(ctx, async (ctx) => {
    const { workspaceId } = await accessInvite(ctx, token);
    await lockRoster(ctx, workspaceId);
    // It may have been used or revoked during the wait for the lock.
    const open = await accessInvite(ctx, token);
    if (await findMembership(ctx, actor.id, workspaceId)) return { state: 'approved', workspaceId };
    await spendInvite(ctx, open.invite);

    const asked = {
      state: (await needsApproval(ctx, actor, open)) ? 'pending' : 'approved',
      createdAt: timestamp(ctx.clock),
    } as const;
    const request = only(
      await ctx.db
        .insert(joinRequests)
        .values({ id: newId(), workspaceId, userId: actor.id, ...asked })
        .onConflictDoUpdate({ target: [joinRequests.workspaceId, joinRequests.userId], set: asked })
        .returning(),
    );
    await actOn(ctx, request);
    return request;
  });
}

/** The first decision stands, so a second admin's late tap gets that decision back. */
export function decideRequest(
  ctx: Context,
  actor: Person,
  id: string,
  state: JoinState,
): Promise<JoinRequest> {
  return transact(ctx, async (ctx) => {
    const isIt = eq(joinRequests.id, id);
    const { workspaceId } = found((await selectRequests(ctx, isIt))[0], 'Join request');
    await lockRoster(ctx, workspaceId);
    await accessAsAdmin(ctx, actor, workspaceId, 'Join request');
    const [decided] = await ctx.db
      .update(joinRequests)
      .set({ state })
      .where(and(isIt, isPending))
      .returning();
    if (decided) await actOn(ctx, decided);
    return found((await selectRequests(ctx, isIt))[0], 'Join request');
  });
}
