import { joinRequestApi, type JoinRequest, type JoinState } from '@aiteam/contract/invites';
import { and, eq, getTableColumns, ne, type SQL } from 'drizzle-orm';
import { adminRooms } from '../members/directory';
import { accessAsAdmin, findMembership } from '../members/policy';
import { addMember } from '../members/service';
import type { Person } from '../platform/actor';
import { timestamp } from '../platform/clock';
import { transact, type Context } from '../platform/context';
import { found } from '../platform/errors';
import { newId } from '../platform/ids';
import { only } from '../platform/lists';
import { markStale, rooms } from '../platform/realtime';
import { profiles } from '../users/tables';
import { workspaces } from '../workspaces/tables';
import { accessInvite } from './invites';
import { joinRequests } from './tables';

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
  return selectRequests(
    ctx,
    and(eq(joinRequests.workspaceId, workspaceId), eq(joinRequests.state, 'pending')),
  );
}

export const listOwnRequests = (ctx: Context, actor: Person): Promise<JoinRequest[]> =>
  selectRequests(ctx, and(eq(joinRequests.userId, actor.id), ne(joinRequests.state, 'approved')));

async function actOn(
  ctx: Context,
  { workspaceId, userId, state }: typeof joinRequests.$inferSelect,
): Promise<void> {
  if (state === 'approved')
    await addMember(ctx, { workspaceId, memberId: userId, memberType: 'person', role: 'member' });
  markStale(ctx, await adminRooms(ctx, workspaceId), joinRequestApi.queue, { id: workspaceId });
  markStale(ctx, rooms.user(userId), joinRequestApi.mine, {});
}

export function acceptInvite(
  ctx: Context,
  actor: Person,
  token: string,
): Promise<{ state: JoinState; workspaceId: string }> {
  return transact(ctx, async (ctx) => {
    const { workspaceId, requiresApproval } = await accessInvite(ctx, token);
    if (await findMembership(ctx, actor.id, workspaceId)) return { state: 'approved', workspaceId };

    const asked = {
      state: requiresApproval ? 'pending' : 'approved',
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
    const [row] = await ctx.db.select().from(joinRequests).where(isIt).for('update');
    const request = found(row, 'Join request');
    await accessAsAdmin(ctx, actor, request.workspaceId, 'Join request');
    if (request.state === 'pending') {
      await ctx.db.update(joinRequests).set({ state }).where(isIt);
      await actOn(ctx, { ...request, state });
    }
    return only(await selectRequests(ctx, isIt));
  });
}
