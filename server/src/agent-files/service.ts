import type { AgentFile } from '@aiteam/contract/agent-files';
import { eq } from 'drizzle-orm';
import type { Actor, Person } from '../platform/actor';
import { transact, type Context } from '../platform/context';
import { forbidden } from '../platform/errors';
import { withContent, type NewContent } from './contents';
import { dropFiles } from './lifecycle';
import { endingOf, nameColumns, withEnding } from './names';
import { accessShelfOf, accessShelfToAdd, checkMayChange } from './policy';
import { accessFile, atVersion, findByName, getFile, type FileAccess } from './queries';
import { announceSourcesOf } from './sources';
import { addFile, addVersion, announceFile, checkNameFree, checkRoom, lockFiles } from './store';
import { agentFiles } from './tables';

/** A file that the actor may change, and that nobody else can until the transaction ends. */
async function lockFile(ctx: Context, actor: Actor, id: string): Promise<FileAccess> {
  await lockFiles(ctx, await accessShelfOf(ctx, actor, id));
  const access = await accessFile(ctx, actor, id);
  checkMayChange(access.shelf, access.file);
  return access;
}

function checkNotMemory({ file }: FileAccess): void {
  if (file.kind === 'memory')
    throw forbidden('A memory can be edited or cleared, but not renamed or replaced');
}

export async function uploadFile(
  ctx: Context,
  actor: Person,
  agentId: string,
  upload: NewContent,
): Promise<AgentFile> {
  const shelf = await accessShelfToAdd(ctx, actor, agentId);
  if (!(await findByName(ctx, shelf, 'file', upload.fileName))) await checkRoom(ctx, shelf);

  return withContent(ctx, upload, async (ctx, contentKey) => {
    await lockFiles(ctx, shelf);
    await accessShelfToAdd(ctx, actor, agentId);
    const revision = { fileName: upload.fileName, contentKey };
    const namesake = await findByName(ctx, shelf, 'file', upload.fileName);
    const id = await (namesake
      ? addVersion(ctx, shelf, namesake, revision)
      : addFile(ctx, shelf, 'file', revision));
    return getFile(ctx, actor, id);
  });
}

export async function replaceFile(
  ctx: Context,
  actor: Person,
  id: string,
  upload: NewContent,
): Promise<AgentFile> {
  const before = await accessFile(ctx, actor, id);
  checkMayChange(before.shelf, before.file);
  checkNotMemory(before);

  return withContent(ctx, upload, async (ctx, contentKey) => {
    const access = await lockFile(ctx, actor, id);
    const fileName = withEnding(access.file.fileName, endingOf(upload.fileName));
    await addVersion(ctx, access.shelf, access, { fileName, contentKey });
    return getFile(ctx, actor, id);
  });
}

export function restoreVersion(ctx: Context, actor: Person, id: string, number: number): Promise<AgentFile> {
  return transact(ctx, async (ctx) => {
    const access = await lockFile(ctx, actor, id);
    const { version } = await atVersion(ctx, access, number);
    const fileName = withEnding(access.file.fileName, version.ending);
    await addVersion(ctx, access.shelf, access, {
      fileName,
      contentKey: version.contentKey,
      restoredFrom: number,
    });
    return getFile(ctx, actor, id);
  });
}

export function renameFile(ctx: Context, actor: Person, id: string, fileName: string): Promise<AgentFile> {
  return transact(ctx, async (ctx) => {
    const access = await lockFile(ctx, actor, id);
    checkNotMemory(access);
    await checkNameFree(ctx, access.file, fileName);
    await ctx.db.update(agentFiles).set(nameColumns(fileName)).where(eq(agentFiles.id, id));
    announceFile(ctx, access.shelf, access.file);
    await announceSourcesOf(ctx, access.shelf, eq(agentFiles.id, id));
    return getFile(ctx, actor, id);
  });
}

export function deleteFile(ctx: Context, actor: Person, id: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    const { shelf, file } = await lockFile(ctx, actor, id);
    announceFile(ctx, shelf, file);
    await dropFiles(ctx, shelf, eq(agentFiles.id, id));
  });
}
