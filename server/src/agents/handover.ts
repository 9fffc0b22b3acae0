import { and, eq } from 'drizzle-orm';
import { adminIds, publishMember } from '../members/directory';
import type { Membership } from '../members/tables';
import type { Actor } from '../platform/actor';
import { timestamp } from '../platform/clock';
import type { Context } from '../platform/context';
import { only } from '../platform/lists';
import type { WorkspaceDeletion } from '../workspaces/hooks';
import { agentChanged, agentDeleting } from './hooks';
import { lockAgent, selectAgents } from './policy';
import { announceAgent } from './queries';
import { agents } from './tables';

/**
 * A former member's agents pause, lose their computer, and pass to the admin who removed them, or else to the
 * longest-standing one. Sight follows seats and not ownership, so the new owner sees nothing more than before.
 */
export async function handOverAgents(
  ctx: Context,
  { workspaceId, memberId, removedBy: actor }: Membership & { removedBy: Actor },
): Promise<void> {
  const owned = await selectAgents(
    ctx,
    and(eq(agents.workspaceId, workspaceId), eq(agents.ownerId, memberId)),
  );
  if (owned.length === 0 || actor.type !== 'person') return;
  const ownerId = actor.id === memberId ? only(await adminIds(ctx, workspaceId)) : actor.id;

  for (const before of owned) {
    // An earlier pause keeps its time, from which resuming picks up the tasks that were held back.
    const pause = before.pausedAt ? {} : { pausedAt: timestamp(ctx.clock), pausedBy: actor.id };
    const changes = { ownerId, ...pause, computerId: null, canUseComputer: false };
    await lockAgent(ctx, before.id);
    await ctx.db.update(agents).set(changes).where(eq(agents.id, before.id));
    await agentChanged.run(ctx, { actor, agent: { ...before, ...changes }, before });
    await publishMember(ctx, before.id);
    announceAgent(ctx, before);
  }
}

export async function dismissAllAgents(
  ctx: Context,
  { workspaceId, actor }: WorkspaceDeletion,
): Promise<void> {
  for (const agent of await selectAgents(ctx, eq(agents.workspaceId, workspaceId)))
    await agentDeleting.run(ctx, { actor, agent });
}
