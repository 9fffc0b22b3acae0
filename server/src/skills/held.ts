import type { Language } from '@aiteam/contract/languages';
import type { AgentSkill } from '@aiteam/contract/skills';
import { and, eq, type SQL } from 'drizzle-orm';
import { skillSummary } from '../catalog/skill-summaries';
import type { Context } from '../platform/context';
import { found } from '../platform/errors';
import { builtInSkills } from './built-in';
import { folderOf } from './format/bundle';
import type { SkillFile } from './format/files';
import { findBuiltIn, findCustom, readBundle, type StoredSkill } from './store';
import { agentSkills, skills, skillVersions } from './tables';

export interface HeldSkill extends AgentSkill {
  modelDescription: string;
}

export const isHeld = (agentId: string, name: string): SQL | undefined =>
  and(eq(agentSkills.agentId, agentId), eq(agentSkills.name, name));

/** An agent's skills, each at the version that it uses. It checks no access. */
export async function heldSkills(ctx: Context, agentId: string, locale: Language): Promise<HeldSkill[]> {
  const rows = await ctx.db
    .select({
      name: agentSkills.name,
      enabled: agentSkills.enabled,
      version: agentSkills.version,
      latestVersion: skills.latestVersion,
      description: skillVersions.description,
    })
    .from(agentSkills)
    .leftJoin(skills, eq(skills.id, agentSkills.skillId))
    .leftJoin(
      skillVersions,
      and(eq(skillVersions.skillId, agentSkills.skillId), eq(skillVersions.version, agentSkills.version)),
    )
    .where(eq(agentSkills.agentId, agentId))
    .orderBy(agentSkills.name);
  return rows.map(({ description, ...row }) =>
    description === null
      ? {
          ...row,
          ...skillSummary(row.name, locale),
          modelDescription: builtInSkills.get(row.name)?.document.description ?? '',
        }
      : { ...row, title: row.name, description, modelDescription: description },
  );
}

export async function enabledSkills(ctx: Context, agentId: string, locale: Language): Promise<HeldSkill[]> {
  return (await heldSkills(ctx, agentId, locale)).filter(({ enabled }) => enabled);
}

/** To an agent, a skill that is off does not exist. */
export async function accessEnabledSkill(ctx: Context, agentId: string, name: string): Promise<StoredSkill> {
  const [held] = await ctx.db
    .select()
    .from(agentSkills)
    .where(and(isHeld(agentId, name), agentSkills.enabled));
  const { skillId, version } = found(held, 'Skill');
  return found(
    skillId && version ? await findCustom(ctx, eq(skills.id, skillId), version) : findBuiltIn(name),
    'Skill',
  );
}

/** The folder of one of an agent's enabled skills, with its SKILL.md, for a computer to run its scripts from. */
export async function enabledSkillFiles(ctx: Context, agentId: string, name: string): Promise<SkillFile[]> {
  return folderOf(await readBundle(ctx, await accessEnabledSkill(ctx, agentId, name)));
}
