import { inviteApi, invitePath, type Invite } from '@aiteam/contract/invites';
import { limits } from '@aiteam/contract/limits';
import { and, desc, eq, gt, isNull, not, sql, type SQL } from 'drizzle-orm';
import { adminRooms } from '../members/directory';
import { accessAsAdmin } from '../members/policy';
import type { Membership } from '../members/tables';
import type { Person } from '../platform/actor';
import { DAY, timestamp } from '../platform/clock';
import type { Context } from '../platform/context';
import { AppError, found, notFound } from '../platform/errors';
import { isLoopbackUrl } from '../platform/loopback';
import { markStale } from '../platform/realtime';
import { profiles } from '../users/tables';
import { workspaces } from '../workspaces/tables';
import { invites, type InviteRow } from './tables';
import { asStored } from './tokens';

export const INVITE_LIFE_MS = limits.inviteDays * DAY;

export const madeAt = ({ expiresAt }: InviteRow): string =>
  new Date(Date.parse(expiresAt) - INVITE_LIFE_MS).toISOString();

export const stillWorks = (ctx: Context): SQL<boolean> =>
  sql`${and(not(invites.revoked), isNull(invites.usedAt), gt(invites.expiresAt, timestamp(ctx.clock)))}`;

export const presentInvite = (invite: InviteRow, origin: string): Invite => ({
  ...invite,
  url: origin + invitePath(invite.token),
  localOnly: isLoopbackUrl(origin),
});

export async function announceInvites(ctx: Context, workspaceId: string): Promise<void> {
  markStale(ctx, await adminRooms(ctx, workspaceId), inviteApi.list, { id: workspaceId });
}

export interface OpenInvite {
  invite: InviteRow;
  workspaceId: string;
  workspaceName: string;
  requiresApproval: boolean;
  invitedBy: string;
}

export async function accessInvite(ctx: Context, token: string): Promise<OpenInvite> {
  const [row] = await ctx.db
    .select({
      invite: invites,
      workspaceId: workspaces.id,
      workspaceName: workspaces.name,
      requiresApproval: workspaces.requiresApproval,
      invitedBy: profiles.displayName,
      works: stillWorks(ctx),
    })
    .from(invites)
    .innerJoin(workspaces, eq(workspaces.id, invites.workspaceId))
    .innerJoin(profiles, eq(profiles.id, invites.createdBy))
    .where(eq(invites.token, asStored(token)));
  const { works, ...open } = found(row, 'Invite');
  if (!works) {
    throw new AppError(
      'invite_expired',
      'This invite has expired, was revoked or was already used. Ask for a new one',
    );
  }
  return open;
}

export async function listInvites(
  ctx: Context,
  actor: Person,
  workspaceId: string,
  origin: string,
): Promise<Invite[]> {
  await accessAsAdmin(ctx, actor, workspaceId);
  const rows = await ctx.db
    .select()
    .from(invites)
    .where(and(eq(invites.workspaceId, workspaceId), stillWorks(ctx)))
    .orderBy(desc(invites.id));
  return rows.map((invite) => presentInvite(invite, origin));
}

/** Returns whether there was any to end. */
async function endInvites(
  ctx: Context,
  workspaceId: string,
  where: SQL,
  ending: { revoked: true } | { usedAt: string },
): Promise<boolean> {
  const { rowCount } = await ctx.db
    .update(invites)
    .set(ending)
    .where(and(eq(invites.workspaceId, workspaceId), where));
  if (rowCount) await announceInvites(ctx, workspaceId);
  return Boolean(rowCount);
}

export async function revokeInvite(
  ctx: Context,
  actor: Person,
  workspaceId: string,
  id: string,
): Promise<void> {
  await accessAsAdmin(ctx, actor, workspaceId);
  if (!(await endInvites(ctx, workspaceId, eq(invites.id, id), { revoked: true }))) throw notFound('Invite');
}

export async function revokeInvitesOf(ctx: Context, { workspaceId, memberId }: Membership): Promise<void> {
  await endInvites(ctx, workspaceId, eq(invites.createdBy, memberId), { revoked: true });
}

export async function spendInvite(ctx: Context, { id, workspaceId, kind }: InviteRow): Promise<void> {
  if (kind === 'email')
    await endInvites(ctx, workspaceId, eq(invites.id, id), { usedAt: timestamp(ctx.clock) });
}
