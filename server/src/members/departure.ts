import { and, eq } from 'drizzle-orm';
import { dropRequests } from '../invites/join-requests';
import type { Person } from '../platform/actor';
import { transact, type Context } from '../platform/context';
import { eraseWorkspace } from '../workspaces/deletion';
import { accessWorkspace, isCurrentMember, isOnRoster, lockRoster } from './policy';
import { checkNotLastAdmin, lockPerson } from './roles';
import { endMembership } from './service';
import { memberships } from './tables';

export function removeMember(
  ctx: Context,
  actor: Person,
  workspaceId: string,
  memberId: string,
): Promise<void> {
  return transact(ctx, async (ctx) => {
    await checkNotLastAdmin(ctx, await lockPerson(ctx, actor, workspaceId, memberId));
    await endMembership(ctx, actor, workspaceId, memberId);
  });
}

export function leaveWorkspace(ctx: Context, actor: Person, workspaceId: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    await lockRoster(ctx, workspaceId);
    await checkNotLastAdmin(ctx, await accessWorkspace(ctx, actor, workspaceId));
    await endMembership(ctx, actor, workspaceId, actor.id);
  });
}

/**
 * For an account that is being deleted. A workspace with no other person goes with it. The last admin of one
 * that has others is refused with `last_admin`, and nothing changes.
 */
export function leaveAllWorkspaces(ctx: Context, actor: Person): Promise<void> {
  return transact(ctx, async (ctx) => {
    await dropRequests(ctx, { userId: actor.id });
    const joined = await ctx.db
      .select()
      .from(memberships)
      .where(isCurrentMember(actor.id))
      .orderBy(memberships.workspaceId);
    for (const { workspaceId } of joined) {
      await lockRoster(ctx, workspaceId);
      const people = await ctx.db
        .select({ id: memberships.memberId })
        .from(memberships)
        .where(and(isOnRoster(workspaceId), eq(memberships.memberType, 'person')));
      if (!people.some(({ id }) => id === actor.id)) continue;
      await (people.length === 1 ? eraseWorkspace : leaveWorkspace)(ctx, actor, workspaceId);
    }
  });
}
