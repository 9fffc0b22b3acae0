import type { Language } from '@aiteam/contract/languages';
import { skillApi, type AgentSkill } from '@aiteam/contract/skills';
import { and, eq, type SQL } from 'drizzle-orm';
import { accessAgent, accessAsManager, type NamedAgent } from '../agents/policy';
import { announceAgent } from '../agents/queries';
import { builtInSkillNames, skillSummary } from '../catalog/skill-summaries';
import { findTemplate } from '../catalog/templates';
import type { Person } from '../platform/actor';
import { transact, type Context } from '../platform/context';
import { notFound } from '../platform/errors';
import { markStale, rooms } from '../platform/realtime';
import { agentSkills } from './tables';

const isSkill = (agentId: string, name: string): SQL | undefined =>
  and(eq(agentSkills.agentId, agentId), eq(agentSkills.name, name));

export async function installTemplateSkills(ctx: Context, { agent }: { agent: NamedAgent }): Promise<void> {
  const template = agent.templateId && findTemplate(agent.templateId, 'en');
  if (template)
    await ctx.db.insert(agentSkills).values(template.skills.map((name) => ({ agentId: agent.id, name })));
}

export async function listAgentSkills(
  ctx: Context,
  actor: Person,
  agentId: string,
  locale: Language,
): Promise<AgentSkill[]> {
  await accessAgent(ctx, actor, agentId);
  const rows = await ctx.db
    .select()
    .from(agentSkills)
    .where(eq(agentSkills.agentId, agentId))
    .orderBy(agentSkills.name);
  return rows.map(({ name, enabled }) => ({ ...skillSummary(name, locale), enabled }));
}

/** `write` returns the rows that it touched; none means that there is no such skill. */
function changeSkills(
  ctx: Context,
  actor: Person,
  agentId: string,
  write: (ctx: Context) => Promise<unknown[]>,
): Promise<void> {
  return transact(ctx, async (ctx) => {
    const agent = await accessAsManager(ctx, actor, agentId);
    if ((await write(ctx)).length === 0) throw notFound('Skill');
    announceAgent(ctx, agent);
    markStale(ctx, rooms.workspace(agent.workspaceId), skillApi.list, { id: agentId });
  });
}

export function addSkill(ctx: Context, actor: Person, agentId: string, name: string): Promise<void> {
  return changeSkills(ctx, actor, agentId, async ({ db }) => {
    if (!builtInSkillNames.includes(name)) return [];
    const target = [agentSkills.agentId, agentSkills.name];
    return db
      .insert(agentSkills)
      .values({ agentId, name })
      .onConflictDoUpdate({ target, set: { enabled: true } })
      .returning();
  });
}

export function toggleSkill(
  ctx: Context,
  actor: Person,
  agentId: string,
  name: string,
  enabled: boolean,
): Promise<void> {
  return changeSkills(ctx, actor, agentId, ({ db }) =>
    db.update(agentSkills).set({ enabled }).where(isSkill(agentId, name)).returning(),
  );
}

export function removeSkill(ctx: Context, actor: Person, agentId: string, name: string): Promise<void> {
  return changeSkills(ctx, actor, agentId, ({ db }) =>
    db.delete(agentSkills).where(isSkill(agentId, name)).returning(),
  );
}
