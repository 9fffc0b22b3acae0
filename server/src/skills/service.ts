import type { BodyOf } from '@aiteam/contract/endpoint';
import type { Language } from '@aiteam/contract/languages';
import { limits } from '@aiteam/contract/limits';
import type { AgentSkill, skillApi } from '@aiteam/contract/skills';
import { eq } from 'drizzle-orm';
import { accessAgent, accessAsManager, type NamedAgent } from '../agents/policy';
import { findTemplate } from '../catalog/templates';
import type { Person } from '../platform/actor';
import { transact, type Context } from '../platform/context';
import { found, limitReached, notFound } from '../platform/errors';
import { heldSkills, isHeld } from './held';
import { accessSkill, lockLibrary, type LibraryAccess } from './policy';
import { agentSkills } from './tables';
import { announceSkills } from './usage';

export async function listAgentSkills(
  ctx: Context,
  actor: Person,
  agentId: string,
  locale: Language,
): Promise<AgentSkill[]> {
  await accessAgent(ctx, actor, agentId);
  return heldSkills(ctx, agentId, locale);
}

function changeSkills(
  ctx: Context,
  actor: Person,
  agentId: string,
  names: string[],
  write: (ctx: Context, library: LibraryAccess) => Promise<void>,
): Promise<void> {
  return transact(ctx, async (ctx) => {
    const { workspaceId } = await accessAsManager(ctx, actor, agentId);
    await write(ctx, await lockLibrary(ctx, actor, workspaceId));
    announceSkills(ctx, workspaceId, names, [agentId]);
  });
}

/** Gives an agent these skills of the library, turned on, and at their latest versions unless told. */
export function addSkills(
  ctx: Context,
  actor: Person,
  agentId: string,
  names: string[],
  wanted?: number,
): Promise<void> {
  return changeSkills(ctx, actor, agentId, names, async (ctx, library) => {
    for (const name of names) {
      const { row, version } = await accessSkill(ctx, library, name, wanted);
      const set = { enabled: true, skillId: row?.id ?? null, version };
      await ctx.db
        .insert(agentSkills)
        .values({ agentId, name, ...set })
        .onConflictDoUpdate({ target: [agentSkills.agentId, agentSkills.name], set });
    }
    if ((await ctx.db.$count(agentSkills, eq(agentSkills.agentId, agentId))) > limits.skillsPerAgent)
      throw limitReached('skills for an agent', limits.skillsPerAgent);
  });
}

export function setSkill(
  ctx: Context,
  actor: Person,
  agentId: string,
  name: string,
  { enabled, version }: BodyOf<typeof skillApi.toggle>,
): Promise<void> {
  return changeSkills(ctx, actor, agentId, [name], async (ctx, library) => {
    const skillId = version && (await accessSkill(ctx, library, name, version)).row?.id;
    const [held] = await ctx.db
      .update(agentSkills)
      .set({ name, enabled, ...(skillId && { skillId, version }) })
      .where(isHeld(agentId, name))
      .returning();
    found(held, 'Skill');
  });
}

export function removeSkill(ctx: Context, actor: Person, agentId: string, name: string): Promise<void> {
  return changeSkills(ctx, actor, agentId, [name], async (ctx) => {
    const removed = await ctx.db.delete(agentSkills).where(isHeld(agentId, name)).returning();
    if (removed.length === 0) throw notFound('Skill');
  });
}

export async function installTemplateSkills(ctx: Context, { agent }: { agent: NamedAgent }): Promise<void> {
  const template = agent.templateId && findTemplate(agent.templateId, 'en');
  if (!template) return;
  await ctx.db.insert(agentSkills).values(template.skills.map((name) => ({ agentId: agent.id, name })));
  announceSkills(ctx, agent.workspaceId, template.skills, []);
}

/** The copy gets the original's skills as they are, in place of its template's. */
export async function copySkills(
  ctx: Context,
  { actor, agent, original }: { actor: Person; agent: NamedAgent; original: NamedAgent },
): Promise<void> {
  await lockLibrary(ctx, actor, agent.workspaceId);
  const held = await ctx.db.select().from(agentSkills).where(eq(agentSkills.agentId, original.id));
  await ctx.db.delete(agentSkills).where(eq(agentSkills.agentId, agent.id));
  if (held.length > 0)
    await ctx.db.insert(agentSkills).values(held.map((row) => ({ ...row, agentId: agent.id })));
  announceSkills(
    ctx,
    agent.workspaceId,
    held.map(({ name }) => name),
    [],
  );
}

export async function dropSkills(ctx: Context, { agent }: { agent: NamedAgent }): Promise<void> {
  const held = await ctx.db.delete(agentSkills).where(eq(agentSkills.agentId, agent.id)).returning();
  announceSkills(
    ctx,
    agent.workspaceId,
    held.map(({ name }) => name),
    [],
  );
}
