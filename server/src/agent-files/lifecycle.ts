import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { NamedAgent } from '../agents/policy';
import type { Context } from '../platform/context';
import { newId } from '../platform/ids';
import { dropUnusedContents } from './contents';
import { isKind } from './queries';
import { announceSourcesOf } from './sources';
import { lockFiles } from './store';
import { agentFiles, versions } from './tables';

/** Deletes files with their versions, and the bytes that nothing else uses. */
export async function dropFiles(ctx: Context, place: { workspaceId: string }, which: SQL): Promise<void> {
  await lockFiles(ctx, place);
  await announceSourcesOf(ctx, place, which);
  const used = await ctx.db
    .selectDistinct({ key: versions.contentKey })
    .from(versions)
    .innerJoin(agentFiles, eq(agentFiles.id, versions.fileId))
    .where(which);
  await ctx.db.delete(agentFiles).where(which);
  await dropUnusedContents(
    ctx,
    used.map(({ key }) => key),
  );
}

/** A duplicate gets the newest version of each shared file, and no memory. */
export async function copySharedFiles(ctx: Context, from: NamedAgent, to: NamedAgent): Promise<void> {
  await lockFiles(ctx, from);
  const originals = await ctx.db
    .select({ file: agentFiles, version: versions })
    .from(agentFiles)
    .innerJoin(versions, eq(versions.id, agentFiles.versionId))
    .where(and(eq(agentFiles.agentId, from.id), isKind('file'), isNull(agentFiles.homeId)))
    .orderBy(agentFiles.versionId);
  if (originals.length === 0) return;

  const copies = originals.map(({ file, version }) => {
    const [fileId, versionId] = [newId(), newId()];
    return {
      file: { ...file, id: fileId, agentId: to.id, versionId },
      version: { ...version, id: versionId, fileId, number: 1, restoredFrom: null },
    };
  });
  await ctx.db.insert(agentFiles).values(copies.map(({ file }) => file));
  await ctx.db.insert(versions).values(copies.map(({ version }) => version));
}
