import { and, eq, isNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Actor } from '../platform/actor';
import type { Context } from '../platform/context';
import { isAnyOf } from '../platform/database/columns';
import { prepared } from '../platform/database/connection';
import { lockName } from '../platform/database/locks';
import { AppError, found } from '../platform/errors';
import { memberships, type Membership } from './tables';

type IdSource = string | SQLWrapper;

/** Selects a member's current rows of `memberships`, in one workspace or in all. */
export const isCurrentMember = (memberId: IdSource, workspaceId?: IdSource): SQL =>
  sql`${and(
    eq(memberships.memberId, memberId),
    isNull(memberships.leftAt),
    workspaceId === undefined ? undefined : eq(memberships.workspaceId, workspaceId),
  )}`;

/** Selects the rows of `memberships` of everyone who is in a workspace now. */
export const isOnRoster = (workspaceId: string): SQL =>
  sql`${and(eq(memberships.workspaceId, workspaceId), isNull(memberships.leftAt))}`;

const currentMembership = prepared((db) =>
  db
    .select()
    .from(memberships)
    .where(isCurrentMember(sql.placeholder('memberId'), sql.placeholder('workspaceId')))
    .prepare('current_membership'),
);

export async function findMembership(
  ctx: Context,
  memberId: string,
  workspaceId: string,
): Promise<Membership | undefined> {
  const [membership] = await currentMembership(ctx.db).execute({ memberId, workspaceId });
  return membership;
}

/** `what` names the thing asked for, so that an outsider's refusal reads as if it did not exist. */
export async function accessWorkspace(
  ctx: Context,
  actor: Actor,
  workspaceId: string,
  what = 'Workspace',
): Promise<Membership> {
  return found(await findMembership(ctx, actor.id, workspaceId), what);
}

export async function accessAsAdmin(
  ctx: Context,
  actor: Actor,
  workspaceId: string,
  what?: string,
): Promise<Membership> {
  const membership = await accessWorkspace(ctx, actor, workspaceId, what);
  if (membership.role !== 'admin')
    throw new AppError('admin_only', 'Only an admin of the workspace may do this');
  return membership;
}

/** Changes to who is in a workspace, and in what role, take turns. Lock before checking access. */
export const lockRoster = (ctx: Context, workspaceId: string): Promise<void> =>
  lockName(ctx, `roster:${workspaceId}`);

/**
 * Those of `memberIds` who are members, and who stay so until the transaction ends. Call it before giving a
 * member something that leaving takes away, or a removal at the same moment would miss it.
 */
export async function holdMembers(ctx: Context, workspaceId: string, memberIds: string[]): Promise<string[]> {
  const held = await ctx.db
    .select({ id: memberships.memberId })
    .from(memberships)
    .where(and(isOnRoster(workspaceId), isAnyOf(memberships.memberId, memberIds)))
    .for('share');
  return held.map(({ id }) => id);
}
