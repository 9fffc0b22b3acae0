import { SKILL_FILE } from '@aiteam/contract/skills';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { isAnyOf } from '../platform/database/columns';
import { found } from '../platform/errors';
import { builtInSkills } from './built-in';
import type { Bundle } from './format/bundle';
import { parseSkill, reviseSkill, type SkillDocument } from './format/document';
import { entriesOf, textOfFile, type FileEntry, type SkillFile } from './format/files';
import { skillFiles, skills, skillVersions, type SkillRow } from './tables';

/** One version of a skill, without the content of its files. Nothing here checks access. */
export interface StoredSkill {
  name: string;
  /** With `version`, null for a built-in skill. */
  row: SkillRow | null;
  version: number | null;
  document: SkillDocument;
  files: FileEntry[];
}

export function findBuiltIn(name: string): StoredSkill | undefined {
  const bundle = builtInSkills.get(name);
  return bundle && { ...bundle, files: entriesOf(bundle.files), row: null, version: null };
}

export async function findCustom(
  ctx: Context,
  where: SQL | undefined,
  version?: number,
): Promise<StoredSkill | undefined> {
  const [saved] = await ctx.db
    .select({
      row: skills,
      version: skillVersions.version,
      source: skillVersions.source,
      files: skillVersions.files,
    })
    .from(skills)
    .innerJoin(
      skillVersions,
      and(eq(skillVersions.skillId, skills.id), eq(skillVersions.version, version ?? skills.latestVersion)),
    )
    .where(where);
  if (!saved) return undefined;
  const { name } = saved.row;
  const written = parseSkill(saved.source, SKILL_FILE);
  // A version never changes, so one from before a rename takes the new name as it is read.
  return {
    ...saved,
    name,
    document: written.fields.name === name ? written : reviseSkill(written, { name }),
  };
}

/** The workspace's own comes first, so that a later release's built-in skill cannot take its place. */
export async function findSkill(
  ctx: Context,
  workspaceId: string,
  name: string,
  version?: number,
): Promise<StoredSkill | undefined> {
  const custom = await findCustom(
    ctx,
    and(eq(skills.workspaceId, workspaceId), eq(skills.name, name)),
    version,
  );
  return custom ?? (version === undefined ? findBuiltIn(name) : undefined);
}

async function readFiles(
  ctx: Context,
  { name, row }: StoredSkill,
  entries: FileEntry[],
): Promise<SkillFile[]> {
  const hashes = entries.map(({ hash }) => hash);
  const stored = row
    ? await ctx.db
        .select()
        .from(skillFiles)
        .where(and(eq(skillFiles.skillId, row.id), isAnyOf(skillFiles.hash, hashes)))
    : (builtInSkills.get(name)?.files ?? []);
  const contents = new Map(stored.map(({ hash, content }) => [hash, content]));
  return entries.map((entry) => ({ ...entry, content: found(contents.get(entry.hash), 'File') }));
}

export async function readBundle(ctx: Context, skill: StoredSkill): Promise<Bundle> {
  return { name: skill.name, document: skill.document, files: await readFiles(ctx, skill, skill.files) };
}

/** Null when the file is not text. The path is looked up in the skill's list, and never reaches a disk. */
export async function readFileText(ctx: Context, skill: StoredSkill, path: string): Promise<string | null> {
  const [file] = await readFiles(
    ctx,
    skill,
    skill.files.filter((entry) => entry.path === path),
  );
  return textOfFile(found(file, 'File').content);
}
