import type { Member, Role } from '@aiteam/contract/members';
import { workspaceApi } from '@aiteam/contract/workspaces';
import { eq } from 'drizzle-orm';
import type { Person } from '../platform/actor';
import { transact, type Context } from '../platform/context';
import { AppError, forbidden, found } from '../platform/errors';
import { only } from '../platform/lists';
import { markStale, rooms } from '../platform/realtime';
import { workspaces } from '../workspaces/tables';
import { adminIds, publishMember, selectMembers } from './directory';
import { accessAsAdmin, findMembership, isCurrentMember, lockRoster } from './policy';
import { memberships, type Membership } from './tables';

/** Locks the roster, and loads the person that an admin is about to change. */
export async function lockPerson(
  ctx: Context,
  actor: Person,
  workspaceId: string,
  memberId: string,
): Promise<Membership> {
  await lockRoster(ctx, workspaceId);
  await accessAsAdmin(ctx, actor, workspaceId);
  const member = found(await findMembership(ctx, memberId, workspaceId), 'Member');
  if (member.memberType === 'agent')
    throw forbidden('An agent has no role to change, and leaves by being deleted');
  return member;
}

/** The caller holds the roster's lock. */
export async function checkNotLastAdmin(ctx: Context, { workspaceId, role }: Membership): Promise<void> {
  if (role !== 'admin' || (await adminIds(ctx, workspaceId)).length > 1) return;
  const { name } = only(await ctx.db.select().from(workspaces).where(eq(workspaces.id, workspaceId)));
  throw new AppError('last_admin', 'A workspace needs an admin. Make someone else an admin first', {
    workspaceId,
    workspaceName: name,
  });
}

export function setRole(
  ctx: Context,
  actor: Person,
  workspaceId: string,
  memberId: string,
  role: Role,
): Promise<Member> {
  return transact(ctx, async (ctx) => {
    const member = await lockPerson(ctx, actor, workspaceId, memberId);
    const isThem = isCurrentMember(memberId, workspaceId);
    if (member.role !== role) {
      await checkNotLastAdmin(ctx, member);
      await ctx.db.update(memberships).set({ role }).where(isThem);
      await publishMember(ctx, memberId, workspaceId);
      markStale(ctx, rooms.user(memberId), workspaceApi.list, {});
    }
    return only(await selectMembers(ctx, isThem));
  });
}
