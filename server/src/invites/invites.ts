import { randomInt } from 'node:crypto';
import { invitePath, type Invite } from '@aiteam/contract/invites';
import { limits } from '@aiteam/contract/limits';
import { eq } from 'drizzle-orm';
import { accessWorkspace } from '../members/policy';
import type { Person } from '../platform/actor';
import { DAY, timestamp } from '../platform/clock';
import type { Context } from '../platform/context';
import { AppError, found } from '../platform/errors';
import { newId } from '../platform/ids';
import { only } from '../platform/lists';
import { profiles } from '../users/tables';
import { workspaces } from '../workspaces/tables';
import { invites } from './tables';

// People type tokens too, so the alphabet has no characters that look alike. 16 of them hold 78 bits.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
const newToken = (): string =>
  Array.from({ length: 16 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
const asStored = (typed: string): string => typed.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase();

export async function createInvite(
  ctx: Context,
  actor: Person,
  workspaceId: string,
  origin: string,
): Promise<Invite> {
  await accessWorkspace(ctx, actor, workspaceId);
  const expiresAt = timestamp(ctx.clock, limits.inviteDays * DAY);
  const invite = only(
    await ctx.db
      .insert(invites)
      .values({ id: newId(), workspaceId, kind: 'link', token: newToken(), expiresAt, createdBy: actor.id })
      .returning(),
  );
  return { ...invite, url: origin + invitePath(invite.token) };
}

export interface OpenInvite {
  workspaceId: string;
  workspaceName: string;
  requiresApproval: boolean;
  invitedBy: string;
}

export async function accessInvite(ctx: Context, token: string): Promise<OpenInvite> {
  const [row] = await ctx.db
    .select({ invite: invites, workspace: workspaces, invitedBy: profiles.displayName })
    .from(invites)
    .innerJoin(workspaces, eq(workspaces.id, invites.workspaceId))
    .innerJoin(profiles, eq(profiles.id, invites.createdBy))
    .where(eq(invites.token, asStored(token)));
  const { invite, workspace, invitedBy } = found(row, 'Invite');
  if (invite.revoked || invite.expiresAt <= timestamp(ctx.clock)) {
    throw new AppError('invite_expired', 'This invite has expired or was revoked. Ask for a new one');
  }
  return {
    workspaceId: workspace.id,
    workspaceName: workspace.name,
    requiresApproval: workspace.requiresApproval,
    invitedBy,
  };
}
