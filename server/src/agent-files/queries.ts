import type { AgentFile, agentFileApi, FileVersion } from '@aiteam/contract/agent-files';
import type { QueryOf, ResponseOf } from '@aiteam/contract/endpoint';
import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import type { Actor } from '../platform/actor';
import type { Context } from '../platform/context';
import { when } from '../platform/database/columns';
import { found, invalidField } from '../platform/errors';
import { fileLink } from '../platform/file-links';
import { toPage } from '../platform/lists';
import { profiles } from '../users/tables';
import { pageText } from './contents';
import { nameKeyOf, withEnding } from './names';
import { accessShelfOf, checkMayChange, isVisibleOn, mayChange, type Shelf } from './policy';
import { agentFiles, contents, versions, type ContentRow, type FileRow, type VersionRow } from './tables';

/** A file at one of its versions, by default the newest. */
export interface LoadedFile {
  file: FileRow;
  version: VersionRow;
  content: ContentRow;
  authorName: string;
}

export type FileAccess = LoadedFile & { shelf: Shelf };

const selectVersions = (ctx: Context, which: SQL) =>
  ctx.db
    .select({ file: agentFiles, version: versions, content: contents, authorName: profiles.displayName })
    .from(agentFiles)
    .innerJoin(versions, which)
    .innerJoin(contents, eq(contents.key, versions.contentKey))
    .innerJoin(profiles, eq(profiles.id, versions.authorId));

export const selectFiles = (ctx: Context, shelf: Shelf, where: SQL | undefined) =>
  selectVersions(ctx, eq(versions.id, agentFiles.versionId)).where(and(isVisibleOn(ctx, shelf), where));

export const isKind = (kind: FileRow['kind']): SQL => eq(agentFiles.kind, kind);

export function presentVersion(
  ctx: Context,
  { file, version, content, authorName }: LoadedFile,
): FileVersion {
  const fileName = version.id === file.versionId ? file.fileName : withEnding(file.fileName, version.ending);
  const { key, sizeBytes, mimeType, textState, pageCount, isEditable } = content;
  return {
    fileName,
    isEditable,
    version: version.number,
    url: fileLink(ctx, { key, fileName, mimeType }),
    sizeBytes,
    mimeType,
    textState,
    pageCount,
    authorId: version.authorId,
    authorName,
    updatedAt: version.createdAt,
    restoredFrom: version.restoredFrom,
  };
}

export function presentFile(ctx: Context, shelf: Shelf, loaded: LoadedFile): AgentFile {
  const { id, agentId, kind, homeId } = loaded.file;
  const manage = mayChange(shelf, loaded.file);
  const can = { manage, editText: manage && loaded.content.isEditable };
  return { id, agentId, kind, homeId, ...presentVersion(ctx, loaded), can };
}

export async function accessFile(ctx: Context, actor: Actor, id: string): Promise<FileAccess> {
  const shelf = await accessShelfOf(ctx, actor, id);
  return { ...found((await selectFiles(ctx, shelf, eq(agentFiles.id, id)))[0], 'File'), shelf };
}

export async function getFile(ctx: Context, actor: Actor, id: string): Promise<AgentFile> {
  const access = await accessFile(ctx, actor, id);
  return presentFile(ctx, access.shelf, access);
}

/** Where a private file and a shared one have the same name, a run means its own. */
export async function findByName(
  ctx: Context,
  shelf: Shelf,
  kind: FileRow['kind'],
  fileName: string,
): Promise<LoadedFile | undefined> {
  const rows = await selectFiles(ctx, shelf, and(isKind(kind), eq(agentFiles.nameKey, nameKeyOf(fileName))));
  const inHome = (homeId: string | null): LoadedFile | undefined =>
    rows.find(({ file }) => file.homeId === homeId);
  return inHome(shelf.homeId) ?? inHome(null);
}

/** Earlier versions can hold what was taken out on purpose, so only those who may change the file see them. */
export async function versionsOf(
  ctx: Context,
  { shelf, file }: FileAccess,
  number?: number,
): Promise<LoadedFile[]> {
  checkMayChange(shelf, file);
  return selectVersions(ctx, eq(versions.fileId, agentFiles.id))
    .where(
      and(
        eq(agentFiles.id, file.id),
        when(number, (wanted) => eq(versions.number, wanted)),
      ),
    )
    .orderBy(desc(versions.number));
}

export async function atVersion(ctx: Context, access: FileAccess, number?: number): Promise<LoadedFile> {
  if (number === undefined || number === access.version.number) return access;
  return found((await versionsOf(ctx, access, number))[0], 'Version');
}

export async function listFiles(
  ctx: Context,
  shelf: Shelf,
  { cursor, limit }: QueryOf<typeof agentFileApi.list>,
): Promise<ResponseOf<typeof agentFileApi.list>> {
  const isOlder = when(cursor, (id) => lt(agentFiles.versionId, id));
  const rows = await selectFiles(ctx, shelf, and(isKind('file'), isOlder))
    .orderBy(desc(agentFiles.versionId))
    .limit(limit + 1);
  const { items, nextCursor } = toPage(rows, limit, ({ file }) => file.versionId);
  const total =
    cursor || nextCursor
      ? await ctx.db.$count(agentFiles, and(isVisibleOn(ctx, shelf), isKind('file')))
      : items.length;
  return { items: items.map((row) => presentFile(ctx, shelf, row)), nextCursor, total };
}

/** The shared memory first. */
export const memoriesOn = (ctx: Context, shelf: Shelf): Promise<LoadedFile[]> =>
  selectFiles(ctx, shelf, isKind('memory')).orderBy(sql`${agentFiles.homeId} nulls first`);

export function checkPage(page: number, pageCount: number): void {
  if (page > Math.max(pageCount, 1)) throw invalidField('page', `The text has ${pageCount} pages`);
}

export async function readPage(
  ctx: Context,
  { content }: LoadedFile,
  page: number,
): Promise<ResponseOf<typeof agentFileApi.page>> {
  checkPage(page, content.pageCount);
  return { page, pageCount: content.pageCount, text: await pageText(ctx, content, page) };
}
