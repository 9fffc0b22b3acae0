import { confirmsName } from '@aiteam/contract/workspaces';
import { and, eq } from 'drizzle-orm';
import { channels } from '../channels/tables';
import { accessAsAdmin, lockRoster } from '../members/policy';
import { memberships } from '../members/tables';
import type { Person } from '../platform/actor';
import { afterCommit, transact, type Context } from '../platform/context';
import { isAnyOf } from '../platform/database/columns';
import { lockName } from '../platform/database/locks';
import { invalidField } from '../platform/errors';
import { only } from '../platform/lists';
import { rooms } from '../platform/realtime';
import { removeFiles } from '../platform/storage';
import { presenceFacts } from '../presence/tables';
import { profiles } from '../users/tables';
import { workspaceDeleting } from './hooks';
import { announceWorkspace, getWorkspace } from './service';
import { workspaces } from './tables';

/** An agent's profile outlives the agent for the sake of what it wrote, and all of that is now gone. */
async function dropProfiles(ctx: Context, ids: string[]): Promise<void> {
  await lockName(ctx, 'presence');
  await ctx.db.delete(presenceFacts).where(isAnyOf(presenceFacts.memberId, ids));
  await ctx.db.delete(profiles).where(isAnyOf(profiles.id, ids));
}

/** The caller holds the roster's lock, and checks policy. */
export async function eraseWorkspace(ctx: Context, actor: Person, workspaceId: string): Promise<void> {
  // With these rows locked, nothing can be added between the listeners' clearing up and the cascade.
  const isIt = eq(workspaces.id, workspaceId);
  const { iconKey } = only(await ctx.db.select().from(workspaces).where(isIt).for('update'));
  const itsChannels = await ctx.db
    .select({ id: channels.id })
    .from(channels)
    .where(eq(channels.workspaceId, workspaceId))
    .orderBy(channels.id)
    .for('update');
  const itsAgents = await ctx.db
    .select({ id: memberships.memberId })
    .from(memberships)
    .where(and(eq(memberships.workspaceId, workspaceId), eq(memberships.memberType, 'agent')));

  await workspaceDeleting.run(ctx, { workspaceId, actor });
  await ctx.db.delete(workspaces).where(isIt);
  await dropProfiles(
    ctx,
    itsAgents.map(({ id }) => id),
  );
  removeFiles(ctx, [iconKey]);

  announceWorkspace(ctx, workspaceId);
  const itsRooms = [...itsChannels.map(({ id }) => rooms.channel(id)), rooms.workspace(workspaceId)];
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
