import type { Readable } from 'node:stream';
import type { BodyOf } from '@aiteam/contract/endpoint';
import { workspaceApi, type Workspace } from '@aiteam/contract/workspaces';
import { and, eq, type SQL } from 'drizzle-orm';
import { workspaceUnread } from '../channels/unread';
import { accessAsAdmin, isCurrentMember } from '../members/policy';
import { addMember } from '../members/service';
import { memberships } from '../members/tables';
import { replacePicture } from '../pictures/replace';
import type { Person } from '../platform/actor';
import { timestamp } from '../platform/clock';
import { transact, type Context } from '../platform/context';
import { found } from '../platform/errors';
import { Hook } from '../platform/hooks';
import { newId } from '../platform/ids';
import { markStale, rooms } from '../platform/realtime';
import { pictureLink } from '../users/profiles';
import { workspaces } from './tables';

/** Runs before the creator becomes a member. */
export const workspaceCreated = new Hook<{ workspaceId: string; creator: Person }>();

export async function listWorkspaces(ctx: Context, actor: Person, where?: SQL): Promise<Workspace[]> {
  const rows = await ctx.db
    .select({
      workspace: workspaces,
      role: memberships.role,
      unreadCount: workspaceUnread(actor.id, workspaces.id),
    })
    .from(memberships)
    .innerJoin(workspaces, eq(workspaces.id, memberships.workspaceId))
    .where(and(isCurrentMember(actor.id), where))
    .orderBy(memberships.joinedAt, workspaces.id);
  return rows.map(({ workspace, role, unreadCount }) => ({
    ...workspace,
    iconUrl: pictureLink(ctx, workspace.iconKey),
    role,
    unreadCount,
    can: { manage: role === 'admin' },
  }));
}

export async function getWorkspace(ctx: Context, actor: Person, id: string): Promise<Workspace> {
  const [workspace] = await listWorkspaces(ctx, actor, eq(workspaces.id, id));
  return found(workspace, 'Workspace');
}

export function createWorkspace(ctx: Context, actor: Person, name: string): Promise<Workspace> {
  return transact(ctx, async (ctx) => {
    const workspaceId = newId();
    await ctx.db
      .insert(workspaces)
      .values({ id: workspaceId, name, createdBy: actor.id, createdAt: timestamp(ctx.clock) });
    await workspaceCreated.run(ctx, { workspaceId, creator: actor });
    await addMember(ctx, { workspaceId, memberId: actor.id, memberType: 'person', role: 'admin' });
    return getWorkspace(ctx, actor, workspaceId);
  });
}

export function announceWorkspace(ctx: Context, id: string): void {
  markStale(ctx, rooms.workspace(id), workspaceApi.list, {});
  markStale(ctx, rooms.workspace(id), workspaceApi.get, { id });
}

export function updateWorkspace(
  ctx: Context,
  actor: Person,
  id: string,
  changes: BodyOf<typeof workspaceApi.update>,
): Promise<Workspace> {
  return transact(ctx, async (ctx) => {
    await accessAsAdmin(ctx, actor, id);
    if (Object.keys(changes).length > 0)
      await ctx.db.update(workspaces).set(changes).where(eq(workspaces.id, id));
    announceWorkspace(ctx, id);
    return getWorkspace(ctx, actor, id);
  });
}

/** With null, removes the icon. */
export async function setIcon(
  ctx: Context,
  actor: Person,
  id: string,
  content: Readable | null,
): Promise<Workspace> {
  await accessAsAdmin(ctx, actor, id);
  await replacePicture(ctx, content, async (ctx, iconKey) => {
    const isIt = eq(workspaces.id, id);
    const [before] = await ctx.db.select().from(workspaces).where(isIt).for('no key update');
    await ctx.db.update(workspaces).set({ iconKey }).where(isIt);
    announceWorkspace(ctx, id);
    return found(before, 'Workspace').iconKey;
  });
  return getWorkspace(ctx, actor, id);
}
