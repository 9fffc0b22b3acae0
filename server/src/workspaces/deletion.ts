import { confirmsName } from '@aiteam/contract/workspaces';
import { eq } from 'drizzle-orm';
import { agents } from '../agents/tables';
import { channels, seats } from '../channels/tables';
import { invites } from '../invites/tables';
import { accessAsAdmin, lockRoster } from '../members/policy';
import { memberships } from '../members/tables';
import type { Person } from '../platform/actor';
import { timestamp } from '../platform/clock';
import { afterCommit, transact, type Context } from '../platform/context';
import { isAnyOf } from '../platform/database/columns';
import { invalidField } from '../platform/errors';
import { only } from '../platform/lists';
import { rooms } from '../platform/realtime';
import { removeFiles } from '../platform/storage';
import { workspaceDeleting } from './hooks';
import { purgeSome } from './purge';
import { announceWorkspace, getWorkspace } from './service';
import { workspaces } from './tables';

/** Takes away every way in. */
async function close(ctx: Context, workspaceId: string, channelIds: string[]): Promise<void> {
  const now = timestamp(ctx.clock);
  await ctx.db.update(workspaces).set({ deletedAt: now }).where(eq(workspaces.id, workspaceId));
  await ctx.db.update(memberships).set({ leftAt: now }).where(eq(memberships.workspaceId, workspaceId));
  await ctx.db.delete(seats).where(isAnyOf(seats.channelId, channelIds));
  await ctx.db.delete(invites).where(eq(invites.workspaceId, workspaceId));
  await ctx.db.delete(agents).where(eq(agents.workspaceId, workspaceId));
}

/** The caller holds the roster's lock, and checks policy. */
export async function eraseWorkspace(ctx: Context, actor: Person, workspaceId: string): Promise<void> {
  // With these rows locked, nothing can be added between the listeners' clearing up and the closing.
  const isIt = eq(workspaces.id, workspaceId);
  const { iconKey } = only(await ctx.db.select().from(workspaces).where(isIt).for('update'));
  const itsChannels = await ctx.db
    .select({ id: channels.id })
    .from(channels)
    .where(eq(channels.workspaceId, workspaceId))
    .orderBy(channels.id)
    .for('update');
  const channelIds = itsChannels.map(({ id }) => id);

  await workspaceDeleting.run(ctx, { workspaceId, actor });
  await close(ctx, workspaceId, channelIds);
  await purgeSome(ctx, workspaceId);
  removeFiles(ctx, [iconKey]);

  announceWorkspace(ctx, workspaceId);
  const itsRooms = [...channelIds.map(rooms.channel), rooms.workspace(workspaceId)];
  afterCommit(ctx, () => ctx.io.in(rooms.workspace(workspaceId)).socketsLeave(itsRooms));
}

export function deleteWorkspace(ctx: Context, actor: Person, id: string, typedName: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    await lockRoster(ctx, id);
    await accessAsAdmin(ctx, actor, id);
    const { name } = await getWorkspace(ctx, actor, id);
    if (!confirmsName(typedName, name)) throw invalidField('name', "Must be the workspace's name");
    await eraseWorkspace(ctx, actor, id);
  });
}
