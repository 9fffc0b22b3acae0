import type { BodyOf } from '@aiteam/contract/endpoint';
import type { Skill, skillLibraryApi } from '@aiteam/contract/skill-library';
import { eq } from 'drizzle-orm';
import type { Person } from '../platform/actor';
import { transact, type Context } from '../platform/context';
import { AppError } from '../platform/errors';
import { rebaseChanges, type SkillChanges } from './concurrent-edits';
import { reviseSkill } from './format/document';
import { isClutter, pathRefusal, safePath, skillFile, type FileEntry } from './format/files';
import { isHeld } from './held';
import { getSkill, type SkillAddress } from './library';
import { accessAsEditor, accessSkill, checkAgentIn, controls, lockLibrary } from './policy';
import { addSkills } from './service';
import { findSkill, readBundle } from './store';
import { agentSkills, skills } from './tables';
import { announceSkills, usesOf } from './usage';
import { nameTaken, saveNewSkill, saveVersion } from './versions';

export function createSkill(
  ctx: Context,
  actor: Person,
  workspaceId: string,
  { copyOf, agentId, ...written }: BodyOf<typeof skillLibraryApi.create>,
): Promise<Skill> {
  return transact(ctx, async (ctx) => {
    const library = await lockLibrary(ctx, actor, workspaceId);
    const original = copyOf ? await readBundle(ctx, await accessSkill(ctx, library, copyOf)) : null;
    const content = {
      document: reviseSkill(original?.document ?? null, written),
      files: original?.files ?? [],
    };
    await saveNewSkill(ctx, library, written.name, content, { origin: 'written' });
    if (agentId) {
      await checkAgentIn(ctx, library, agentId);
      if (copyOf) {
        await ctx.db.delete(agentSkills).where(isHeld(agentId, copyOf));
        announceSkills(ctx, workspaceId, [copyOf], []);
      }
      await addSkills(ctx, actor, agentId, [written.name]);
    }
    return getSkill(ctx, actor, { id: workspaceId, name: written.name });
  });
}

function changeFiles(before: FileEntry[], changes: SkillChanges['files'] = []): FileEntry[] {
  const files = new Map(before.map((file) => [file.path, file]));
  for (const { path: written, text } of changes) {
    const path = safePath(written);
    if (!path || isClutter(path)) throw pathRefusal('bundle_unsafe_path', written);
    if (text === null) files.delete(path);
    else files.set(path, skillFile(path, Buffer.from(text), files.get(path)?.executable));
  }
  return [...files.values()];
}

export function updateSkill(
  ctx: Context,
  actor: Person,
  address: SkillAddress,
  { baseVersion, ...changes }: BodyOf<typeof skillLibraryApi.update>,
): Promise<Skill> {
  return transact(ctx, async (ctx) => {
    const library = await lockLibrary(ctx, actor, address.id);
    const skill = await accessAsEditor(ctx, library, address.name);
    const base = await accessSkill(ctx, library, address.name, baseVersion);
    const { files, ...written } = rebaseChanges(changes, base, skill);
    const content = {
      document: reviseSkill(skill.document, written),
      files: changeFiles(skill.files, files),
    };
    await saveVersion(ctx, library, skill, content, { origin: 'written' });
    return getSkill(ctx, actor, address);
  });
}

export function restoreSkill(
  ctx: Context,
  actor: Person,
  address: SkillAddress,
  version: number,
): Promise<Skill> {
  return transact(ctx, async (ctx) => {
    const library = await lockLibrary(ctx, actor, address.id);
    const skill = await accessAsEditor(ctx, library, address.name);
    const earlier = await accessSkill(ctx, library, address.name, version);
    await saveVersion(ctx, library, skill, earlier, { origin: 'restored', restoredFrom: version });
    return getSkill(ctx, actor, address);
  });
}

/** For a change that reaches every agent that has the skill, without their owners' review. */
async function accessWithAgents(
  ctx: Context,
  actor: Person,
  { id, name }: SkillAddress,
): Promise<{ skillId: string; agentIds: string[] }> {
  const library = await lockLibrary(ctx, actor, id);
  const skill = await accessAsEditor(ctx, library, name);
  const uses = await usesOf(ctx, id, skill);
  if (!uses.every((use) => controls(library, use)))
    throw new AppError('skill_in_use', "Other people's agents have this skill, so only an admin may do this");
  return { skillId: skill.row.id, agentIds: uses.map(({ agentId }) => agentId) };
}

export function renameSkill(
  ctx: Context,
  actor: Person,
  address: SkillAddress,
  name: string,
): Promise<Skill> {
  return transact(ctx, async (ctx) => {
    const { skillId, agentIds } = await accessWithAgents(ctx, actor, address);
    if (name !== address.name) {
      if (await findSkill(ctx, address.id, name)) throw nameTaken(name);
      await ctx.db.update(skills).set({ name }).where(eq(skills.id, skillId));
      await ctx.db.update(agentSkills).set({ name }).where(eq(agentSkills.skillId, skillId));
      announceSkills(ctx, address.id, [address.name, name], agentIds);
    }
    return getSkill(ctx, actor, { id: address.id, name });
  });
}

export function deleteSkill(ctx: Context, actor: Person, address: SkillAddress): Promise<void> {
  return transact(ctx, async (ctx) => {
    const { skillId, agentIds } = await accessWithAgents(ctx, actor, address);
    await ctx.db.delete(skills).where(eq(skills.id, skillId));
    announceSkills(ctx, address.id, [address.name], agentIds);
  });
}
