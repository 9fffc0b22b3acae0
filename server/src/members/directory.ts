import type { Member } from '@aiteam/contract/members';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Actor } from '../platform/actor';
import type { Context } from '../platform/context';
import { when } from '../platform/database/columns';
import { publish, rooms } from '../platform/realtime';
import { factsOfProfile, presenceColumns, withStatus } from '../presence/derive';
import { presenceFacts } from '../presence/tables';
import { pictureLink } from '../users/profiles';
import { profiles } from '../users/tables';
import { accessWorkspace, isOnRoster } from './policy';
import { memberships } from './tables';

/** Presence follows a person across workspaces, so one that they have left must not go on seeing it. */
const OUT_OF_SIGHT = { presence: 'away', lastActiveAt: null, status: null } as const;

export async function selectMembers(ctx: Context, where: SQL | undefined): Promise<Member[]> {
  const rows = await ctx.db
    .select({
      workspaceId: memberships.workspaceId,
      memberId: memberships.memberId,
      memberType: memberships.memberType,
      role: memberships.role,
      displayName: profiles.displayName,
      avatarKey: profiles.avatarKey,
      roleTitle: profiles.roleTitle,
      icon: profiles.icon,
      ...presenceColumns(ctx),
      joinedAt: memberships.joinedAt,
      leftAt: memberships.leftAt,
    })
    .from(memberships)
    .innerJoin(profiles, eq(profiles.id, memberships.memberId))
    .leftJoin(presenceFacts, factsOfProfile)
    .where(where)
    .orderBy(memberships.joinedAt, memberships.memberId);
  return rows.map(({ avatarKey, ...member }) => ({
    ...withStatus(ctx, member),
    ...(member.leftAt && member.memberType === 'person' && OUT_OF_SIGHT),
    avatarUrl: pictureLink(ctx, avatarKey),
  }));
}

export async function listMembers(
  ctx: Context,
  actor: Actor,
  workspaceId: string,
  includeFormer = false,
): Promise<Member[]> {
  await accessWorkspace(ctx, actor, workspaceId);
  return selectMembers(
    ctx,
    and(eq(memberships.workspaceId, workspaceId), includeFormer ? undefined : isNull(memberships.leftAt)),
  );
}

/** Sends a member's entry to one workspace, or to all that list them. */
export async function publishMember(ctx: Context, memberId: string, workspaceId?: string): Promise<void> {
  const where = and(
    eq(memberships.memberId, memberId),
    when(workspaceId, (id) => eq(memberships.workspaceId, id)),
  );
  for (const member of await selectMembers(ctx, where)) {
    publish(ctx, rooms.workspace(member.workspaceId), 'member.updated', [member]);
  }
}

/** The longest-standing first. */
export async function adminIds(ctx: Context, workspaceId: string): Promise<string[]> {
  const admins = await ctx.db
    .select({ id: memberships.memberId })
    .from(memberships)
    .where(and(isOnRoster(workspaceId), eq(memberships.role, 'admin')))
    .orderBy(memberships.joinedAt, memberships.memberId);
  return admins.map(({ id }) => id);
}

export const adminRooms = async (ctx: Context, workspaceId: string): Promise<string[]> =>
  (await adminIds(ctx, workspaceId)).map(rooms.user);
