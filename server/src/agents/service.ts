import type { Agent, agentApi } from '@aiteam/contract/agents';
import type { BodyOf } from '@aiteam/contract/endpoint';
import { nameKey } from '@aiteam/contract/mentions';
import { and, eq, ne } from 'drizzle-orm';
import { findTemplate } from '../catalog/templates';
import { publishMember } from '../members/directory';
import { accessWorkspace, holdMembers, isCurrentMember } from '../members/policy';
import { addMember, endMembership } from '../members/service';
import { memberships } from '../members/tables';
import type { Person } from '../platform/actor';
import { timestamp } from '../platform/clock';
import { transact, type Context } from '../platform/context';
import { lockName } from '../platform/database/locks';
import { AppError, found } from '../platform/errors';
import { newId } from '../platform/ids';
import { named } from '../users/profiles';
import { getUser } from '../users/service';
import { profiles } from '../users/tables';
import { applyGrants } from './grants';
import { agentChanged, agentCreated, agentDeleting } from './hooks';
import { accessAsManager, lockAgent } from './policy';
import { announceAgent, getAgent } from './queries';
import { agents } from './tables';

const BLANK_ICON = 'sparkles';

/** A mention starts a run that costs credits, so an agent's name must point at it alone. */
async function checkNameFree(
  ctx: Context,
  workspaceId: string,
  agentId: string,
  name: string,
): Promise<void> {
  await lockName(ctx, `agent-names:${workspaceId}`);
  const namesakes = await ctx.db
    .select({ id: profiles.id })
    .from(profiles)
    .innerJoin(memberships, isCurrentMember(profiles.id, workspaceId))
    .where(and(eq(profiles.nameKey, nameKey(name)), ne(profiles.id, agentId)));
  if (namesakes.length > 0)
    throw new AppError('name_taken', 'A member of this workspace already has that name');
}

export function createAgent(
  ctx: Context,
  actor: Person,
  workspaceId: string,
  input: BodyOf<typeof agentApi.create>,
): Promise<Agent> {
  return transact(ctx, async (ctx) => {
    await holdMembers(ctx, workspaceId, [actor.id]);
    await accessWorkspace(ctx, actor, workspaceId);
    const { locale } = await getUser(ctx, actor.id);
    const template =
      input.templateId === undefined ? null : found(findTemplate(input.templateId, locale), 'Template');
    const id = newId();
    await checkNameFree(ctx, workspaceId, id, input.name);

    await ctx.db.insert(profiles).values({
      id,
      type: 'agent',
      ...named(input.name),
      roleTitle: input.roleTitle ?? template?.role ?? '',
      icon: template?.icon ?? BLANK_ICON,
    });
    await ctx.db.insert(agents).values({
      id,
      workspaceId,
      ownerId: actor.id,
      templateId: template?.id,
      systemPrompt: input.systemPrompt ?? template?.systemPrompt ?? '',
      createdAt: timestamp(ctx.clock),
    });
    await addMember(ctx, { workspaceId, memberId: id, memberType: 'agent', role: 'member' });
    await agentCreated.run(ctx, { actor, agent: await accessAsManager(ctx, actor, id) });
    announceAgent(ctx, { id, workspaceId });
    return getAgent(ctx, actor, id);
  });
}

export function updateAgent(
  ctx: Context,
  actor: Person,
  id: string,
  changes: BodyOf<typeof agentApi.update>,
): Promise<Agent> {
  return transact(ctx, async (ctx) => {
    await lockAgent(ctx, id);
    const before = await accessAsManager(ctx, actor, id);
    const {
      name = before.name,
      roleTitle,
      paused,
      canReadChannelIds,
      canPostChannelIds,
      ...settings
    } = changes;
    if (name !== before.name) await checkNameFree(ctx, before.workspaceId, id, name);

    const wasPaused = before.pausedAt !== null;
    const pause = paused
      ? { pausedAt: timestamp(ctx.clock), pausedBy: actor.id }
      : { pausedAt: null, pausedBy: null };
    await ctx.db
      .update(profiles)
      .set({ ...named(name), roleTitle })
      .where(eq(profiles.id, id));
    await ctx.db
      .update(agents)
      .set({ id, ...settings, ...(paused === !wasPaused && pause) })
      .where(eq(agents.id, id));

    const agent = await accessAsManager(ctx, actor, id);
    await applyGrants(ctx, actor, agent, { canReadChannelIds, canPostChannelIds });
    await agentChanged.run(ctx, { actor, agent, before });
    await publishMember(ctx, id);
    announceAgent(ctx, agent);
    return getAgent(ctx, actor, id);
  });
}

export function deleteAgent(ctx: Context, actor: Person, id: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    await lockAgent(ctx, id);
    const agent = await accessAsManager(ctx, actor, id);
    await agentDeleting.run(ctx, { actor, agent });
    await endMembership(ctx, actor, agent.workspaceId, id);
    await ctx.db.delete(agents).where(eq(agents.id, id));
    announceAgent(ctx, agent);
  });
}
