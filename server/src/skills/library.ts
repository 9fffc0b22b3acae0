import { pathTo, type QueryOf, type ResponseOf } from '@aiteam/contract/endpoint';
import type { List } from '@aiteam/contract/fields';
import type { Language } from '@aiteam/contract/languages';
import { limits } from '@aiteam/contract/limits';
import {
  skillLibraryApi,
  type LibrarySkill,
  type Skill,
  type SkillVersion,
} from '@aiteam/contract/skill-library';
import { cutText } from '@aiteam/contract/text';
import { and, desc, eq, lt } from 'drizzle-orm';
import { builtInSkillNames, skillSummary } from '../catalog/skill-summaries';
import type { Person } from '../platform/actor';
import type { Context } from '../platform/context';
import { when } from '../platform/database/columns';
import { found } from '../platform/errors';
import { checkSignature, signQuery } from '../platform/file-links';
import { groupBy, toPage } from '../platform/lists';
import { writeBundle } from './format/bundle';
import { describeSkill } from './format/describe';
import { accessLibrary, accessSkill, controls, mayEdit } from './policy';
import { findSkill, readBundle, readFileText } from './store';
import { skills, skillVersions } from './tables';
import { usesOf } from './usage';

/** A skill, as a route's path names it. `id` is the workspace's. */
export interface SkillAddress {
  id: string;
  name: string;
}

export async function listLibrary(
  ctx: Context,
  actor: Person,
  workspaceId: string,
  locale: Language,
): Promise<LibrarySkill[]> {
  await accessLibrary(ctx, actor, workspaceId);
  const uses = groupBy(await usesOf(ctx, workspaceId), ({ skillId, name }) => skillId ?? name);
  const custom = await ctx.db
    .select({ row: skills, description: skillVersions.description })
    .from(skills)
    .innerJoin(
      skillVersions,
      and(eq(skillVersions.skillId, skills.id), eq(skillVersions.version, skills.latestVersion)),
    )
    .where(eq(skills.workspaceId, workspaceId))
    .orderBy(skills.name);
  const taken = new Set(custom.map(({ row }) => row.name));
  return [
    ...custom.map(({ row, description }) => ({
      ...row,
      title: row.name,
      description,
      usedBy: uses.get(row.id) ?? [],
    })),
    ...builtInSkillNames
      .filter((name) => !taken.has(name))
      .map((name) => ({
        ...skillSummary(name, locale),
        ownerId: null,
        latestVersion: null,
        usedBy: uses.get(name) ?? [],
      })),
  ];
}

const exportSubject = ({ id, name }: SkillAddress, version?: number | null): string[] => [
  'skill',
  id,
  name,
  String(version ?? ''),
];

function exportUrl(ctx: Context, address: SkillAddress, version: number | null): string {
  const query = new URLSearchParams(signQuery(ctx, exportSubject(address, version)));
  if (version) query.set('version', String(version));
  return `${pathTo(skillLibraryApi.export, address)}?${query.toString()}`;
}

export async function getSkill(
  ctx: Context,
  actor: Person,
  address: SkillAddress,
  { locale = 'en', version }: Partial<QueryOf<typeof skillLibraryApi.get>> = {},
): Promise<Skill> {
  const library = await accessLibrary(ctx, actor, address.id);
  const skill = await accessSkill(ctx, library, address.name, version);
  const { name, row, document, files } = skill;
  const usedBy = await usesOf(ctx, address.id, skill);
  const edit = mayEdit(library, skill);
  return {
    ...(row ? { name, title: name, description: document.description } : skillSummary(name, locale)),
    ...describeSkill(document, files),
    ownerId: row?.ownerId ?? null,
    version: skill.version,
    latestVersion: row?.latestVersion ?? null,
    usedBy,
    exportUrl: exportUrl(ctx, address, skill.version),
    can: { edit, delete: edit && usedBy.every((agent) => controls(library, agent)) },
  };
}

export async function getSkillFile(
  ctx: Context,
  actor: Person,
  { id, name }: SkillAddress,
  { path, version }: QueryOf<typeof skillLibraryApi.file>,
): Promise<ResponseOf<typeof skillLibraryApi.file>> {
  const skill = await accessSkill(ctx, await accessLibrary(ctx, actor, id), name, version);
  const whole = await readFileText(ctx, skill, path);
  const text = whole && cutText(whole, limits.skillText);
  return { text, isCut: text !== whole };
}

export async function listVersions(
  ctx: Context,
  actor: Person,
  { id, name }: SkillAddress,
  { cursor, limit }: QueryOf<typeof skillLibraryApi.versions>,
): Promise<List<SkillVersion>> {
  const { row } = await accessSkill(ctx, await accessLibrary(ctx, actor, id), name);
  const { version, origin, restoredFrom, authorId, createdAt } = skillVersions;
  const rows = row
    ? await ctx.db
        .select({ version, origin, restoredFrom, authorId, createdAt })
        .from(skillVersions)
        .where(
          and(
            eq(skillVersions.skillId, row.id),
            when(cursor, (before) => lt(version, before)),
          ),
        )
        .orderBy(desc(version))
        .limit(limit + 1)
    : [];
  return toPage(rows, limit, (each) => each.version);
}

export async function exportSkill(
  ctx: Context,
  address: SkillAddress,
  query: QueryOf<typeof skillLibraryApi.export>,
): Promise<Buffer> {
  checkSignature(ctx, exportSubject(address, query.version), query);
  const skill = found(await findSkill(ctx, address.id, address.name, query.version), 'Skill');
  return writeBundle(await readBundle(ctx, skill));
}
