import { isDeepStrictEqual } from 'node:util';
import { limits } from '@aiteam/contract/limits';
import type { SkillVersion } from '@aiteam/contract/skill-library';
import { SKILL_FILE } from '@aiteam/contract/skills';
import { and, eq } from 'drizzle-orm';
import { timestamp } from '../platform/clock';
import type { Context } from '../platform/context';
import { isAnyOf } from '../platform/database/columns';
import { AppError, limitReached } from '../platform/errors';
import { newId } from '../platform/ids';
import type { SkillDocument } from './format/document';
import { checkFiles, entriesOf, type FileEntry, type SkillFile } from './format/files';
import { controls, type CustomSkill, type LibraryAccess } from './policy';
import { findSkill } from './store';
import { agentSkills, skillFiles, skills, skillVersions, type SkillRow } from './tables';
import { announceSkills, usesOf } from './usage';

/** What a version holds. A file comes with its content unless the skill already has that. */
interface Content {
  document: SkillDocument;
  files: (FileEntry | SkillFile)[];
}

type Provenance = Pick<SkillVersion, 'origin'> & Partial<Pick<SkillVersion, 'restoredFrom'>>;

export const isSameContent = (a: Content, b: Content): boolean =>
  a.document.source === b.document.source && isDeepStrictEqual(entriesOf(a.files), entriesOf(b.files));

export const nameTaken = (name: string): AppError =>
  new AppError('name_taken', `The library already has a skill named ${name}`, { name });

async function insertVersion(
  ctx: Context,
  { actor }: LibraryAccess,
  row: SkillRow,
  { document, files }: Content,
  provenance: Provenance,
): Promise<void> {
  const { source, description } = document;
  checkFiles([{ path: SKILL_FILE, sizeBytes: Buffer.byteLength(source) }, ...files]);
  const fresh = files.flatMap((file) =>
    'content' in file ? { skillId: row.id, hash: file.hash, content: file.content } : [],
  );
  if (fresh.length > 0) await ctx.db.insert(skillFiles).values(fresh).onConflictDoNothing();
  await ctx.db.insert(skillVersions).values({
    ...provenance,
    skillId: row.id,
    version: row.latestVersion,
    source,
    description,
    files: entriesOf(files),
    authorId: actor.id,
    createdAt: timestamp(ctx.clock),
  });
}

/** Call it with the library locked. */
export async function saveNewSkill(
  ctx: Context,
  library: LibraryAccess,
  name: string,
  content: Content,
  provenance: Provenance,
): Promise<void> {
  const { workspaceId, actor } = library;
  if (await findSkill(ctx, workspaceId, name)) throw nameTaken(name);
  if ((await ctx.db.$count(skills, eq(skills.workspaceId, workspaceId))) >= limits.skillsPerWorkspace)
    throw limitReached('skills in a workspace', limits.skillsPerWorkspace);

  const row = { id: newId(), workspaceId, name, ownerId: actor.id, latestVersion: 1 };
  await ctx.db.insert(skills).values(row);
  await insertVersion(ctx, library, row, content, provenance);
  announceSkills(ctx, workspaceId, [name], []);
}

/**
 * Call it with the library locked. A skill is instructions, and an agent may have access that the skill's
 * owner lacks, so the new version reaches only agents that its author manages, and that were up to date.
 */
export async function saveVersion(
  ctx: Context,
  library: LibraryAccess,
  skill: CustomSkill,
  content: Content,
  provenance: Provenance,
): Promise<void> {
  if (isSameContent(skill, content)) return;
  const { id, workspaceId, latestVersion: before } = skill.row;
  const latestVersion = before + 1;
  await ctx.db.update(skills).set({ latestVersion }).where(eq(skills.id, id));
  await insertVersion(ctx, library, { ...skill.row, latestVersion }, content, provenance);

  const uses = await usesOf(ctx, workspaceId, skill);
  const following = uses
    .filter((use) => use.version === before && controls(library, use))
    .map(({ agentId }) => agentId);
  await ctx.db
    .update(agentSkills)
    .set({ version: latestVersion })
    .where(and(eq(agentSkills.skillId, id), isAnyOf(agentSkills.agentId, following)));
  announceSkills(
    ctx,
    workspaceId,
    [skill.name],
    uses.map(({ agentId }) => agentId),
  );
}
