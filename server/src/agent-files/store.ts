// Every function here runs in a transaction, and its caller has checked access and taken `lockFiles`.
import { agentFileApi } from '@aiteam/contract/agent-files';
import { limits } from '@aiteam/contract/limits';
import { and, desc, eq, inArray, isNull, ne, or, sql } from 'drizzle-orm';
import { timestamp } from '../platform/clock';
import type { Context } from '../platform/context';
import { when } from '../platform/database/columns';
import { lockName } from '../platform/database/locks';
import { AppError, limitReached } from '../platform/errors';
import { newId } from '../platform/ids';
import { markStale, rooms } from '../platform/realtime';
import { dropUnusedContents } from './contents';
import { endingOf, nameColumns, nameKeyOf } from './names';
import type { Shelf } from './policy';
import { isKind, type LoadedFile } from './queries';
import { agentFiles, versions, type FileRow } from './tables';

/** For a whole workspace, because its agents' files can share contents. */
export const lockFiles = (ctx: Context, { workspaceId }: { workspaceId: string }): Promise<void> =>
  lockName(ctx, `agent-files:${workspaceId}`);

export function announceFile(ctx: Context, { workspaceId }: Shelf, { id, agentId, homeId }: FileRow): void {
  const audience = homeId ? rooms.channel(homeId) : rooms.workspace(workspaceId);
  const { list, search, memories, get, page, versions: history } = agentFileApi;
  for (const route of [list, search, memories]) markStale(ctx, audience, route, { id: agentId });
  for (const route of [get, page, history]) markStale(ctx, audience, route, { id });
}

export const nameTaken = (fileName: string): AppError =>
  new AppError('file_name_taken', `There is already a file named ${fileName}`, { fileName });

/** Only within the file's own home, so that a refusal tells nothing of any other. */
export async function checkNameFree(ctx: Context, file: FileRow, fileName: string): Promise<void> {
  const isNamesake = and(
    eq(agentFiles.agentId, file.agentId),
    isKind(file.kind),
    eq(agentFiles.nameKey, nameKeyOf(fileName)),
    sql`${agentFiles.homeId} is not distinct from ${file.homeId}`,
    ne(agentFiles.id, file.id),
  );
  if ((await ctx.db.$count(agentFiles, isNamesake)) > 0) throw nameTaken(fileName);
}

/** Other homes' files do not count: their number is private, and nobody here could delete them. */
export async function checkRoom(ctx: Context, { agentId, homeId }: Shelf): Promise<void> {
  const isCounted = or(
    isNull(agentFiles.homeId),
    when(homeId, (id) => eq(agentFiles.homeId, id)),
  );
  const count = await ctx.db.$count(
    agentFiles,
    and(eq(agentFiles.agentId, agentId), isKind('file'), isCounted),
  );
  if (count >= limits.filesPerAgent) throw limitReached('files for an agent', limits.filesPerAgent);
}

export interface Revision {
  fileName: string;
  contentKey: string;
  restoredFrom?: number;
}

async function recordVersion(
  ctx: Context,
  shelf: Shelf,
  file: FileRow,
  number: number,
  restoredFrom?: number,
): Promise<void> {
  await ctx.db.insert(versions).values({
    id: file.versionId,
    fileId: file.id,
    number,
    contentKey: file.contentKey,
    ending: endingOf(file.fileName),
    authorId: shelf.actor.id,
    restoredFrom,
    createdAt: timestamp(ctx.clock),
  });
  announceFile(ctx, shelf, file);
}

export async function addFile(
  ctx: Context,
  shelf: Shelf,
  kind: FileRow['kind'],
  { fileName, contentKey }: Revision,
): Promise<string> {
  const { agentId, homeId } = shelf;
  const file = {
    id: newId(),
    agentId,
    homeId,
    kind,
    ...nameColumns(fileName),
    versionId: newId(),
    contentKey,
  };
  await checkNameFree(ctx, file, fileName);
  if (kind === 'file') await checkRoom(ctx, shelf);
  await ctx.db.insert(agentFiles).values(file);
  await recordVersion(ctx, shelf, file, 1);
  return file.id;
}

/** Counted for each author, so that an agent's writing never pushes out what a person gave it. */
async function dropOldVersions(ctx: Context, fileId: string, authorId: string): Promise<void> {
  const old = ctx.db
    .select({ id: versions.id })
    .from(versions)
    .where(and(eq(versions.fileId, fileId), eq(versions.authorId, authorId)))
    .orderBy(desc(versions.number))
    .offset(limits.fileVersions);
  const dropped = await ctx.db.delete(versions).where(inArray(versions.id, old)).returning();
  await dropUnusedContents(
    ctx,
    dropped.map(({ contentKey }) => contentKey),
  );
}

export async function addVersion(
  ctx: Context,
  shelf: Shelf,
  { file, version }: LoadedFile,
  { fileName, contentKey, restoredFrom }: Revision,
): Promise<string> {
  await checkNameFree(ctx, file, fileName);
  const changes = { ...nameColumns(fileName), versionId: newId(), contentKey };
  await ctx.db.update(agentFiles).set(changes).where(eq(agentFiles.id, file.id));
  await recordVersion(ctx, shelf, { ...file, ...changes }, version.number + 1, restoredFrom);
  await dropOldVersions(ctx, file.id, shelf.actor.id);
  return file.id;
}
