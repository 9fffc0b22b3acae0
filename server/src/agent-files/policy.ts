import { and, eq, exists, inArray, isNull, or, type SQL } from 'drizzle-orm';
import { accessAgent, managersOnly, mayManage } from '../agents/policy';
import { agents } from '../agents/tables';
import { inReadableChannel } from '../channels/policy';
import { accessWorkspace } from '../members/policy';
import type { Actor } from '../platform/actor';
import type { Context } from '../platform/context';
import { found } from '../platform/errors';
import { isVisibleTask } from '../tasks/policy';
import { tasks } from '../tasks/tables';
import { agentFiles, sources, type FileRow } from './tables';

/** One agent's files, as one person or one of its runs may use them. */
export interface Shelf {
  actor: Actor;
  agentId: string;
  workspaceId: string;
  /** Where the files that this actor makes belong: a run's private home, or null for shared. */
  homeId: string | null;
  /** False for a member who is neither the agent's owner nor an admin. */
  hasShared: boolean;
}

export async function accessShelf(ctx: Context, actor: Actor, agentId: string): Promise<Shelf> {
  if (actor.type === 'person') {
    const { agent, role } = await accessAgent(ctx, actor, agentId);
    const hasShared = mayManage(actor, role, agent);
    return { actor, agentId, workspaceId: agent.workspaceId, homeId: null, hasShared };
  }
  const [own] = await ctx.db
    .select({ workspaceId: agents.workspaceId })
    .from(agents)
    .where(and(eq(agents.id, agentId), eq(agents.id, actor.id)));
  return { actor, agentId, ...found(own, 'Agent'), homeId: actor.privateHomeId, hasShared: true };
}

export async function accessShelfToAdd(ctx: Context, actor: Actor, agentId: string): Promise<Shelf> {
  const shelf = await accessShelf(ctx, actor, agentId);
  if (!shelf.hasShared) throw managersOnly();
  return shelf;
}

/** The rows of `agentFiles` that are not private to a place which the actor cannot read. */
export const isInAudience = (actor: Actor, workspaceId: string): SQL | undefined =>
  or(isNull(agentFiles.homeId), inReadableChannel(actor, workspaceId, agentFiles.homeId));

/**
 * The rows of `agentFiles` that the actor may read. A private file is for those in its home, whatever their
 * role. A shared one is for the agent and its managers, and for whoever can read an answer that drew on it.
 */
export function isVisibleOn(
  ctx: Context,
  { actor, agentId, workspaceId, hasShared }: Shelf,
): SQL | undefined {
  const isOwn = eq(agentFiles.agentId, agentId);
  if (hasShared) return and(isOwn, isInAudience(actor, workspaceId));

  const visibleTasks = ctx.db.select({ id: tasks.id }).from(tasks).where(isVisibleTask(actor, workspaceId));
  const answers = ctx.db
    .select({ id: sources.id })
    .from(sources)
    .where(
      and(
        eq(sources.fileId, agentFiles.id),
        or(inReadableChannel(actor, workspaceId, sources.channelId), inArray(sources.taskId, visibleTasks)),
      ),
    );
  return and(
    isOwn,
    or(
      inReadableChannel(actor, workspaceId, agentFiles.homeId),
      and(isNull(agentFiles.homeId), exists(answers)),
    ),
  );
}

/** For a file that the actor can see. A run changes only the files of its own home. */
export function mayChange({ actor, homeId, hasShared }: Shelf, file: Pick<FileRow, 'homeId'>): boolean {
  return actor.type === 'agent' ? file.homeId === homeId : hasShared || file.homeId !== null;
}

export function checkMayChange(shelf: Shelf, file: Pick<FileRow, 'homeId'>): void {
  if (!mayChange(shelf, file)) throw managersOnly();
}

/** The shelf that a file is on. It does not check that the actor may see the file itself. */
export async function accessShelfOf(ctx: Context, actor: Actor, fileId: string): Promise<Shelf> {
  const [row] = await ctx.db
    .select({ agentId: agents.id, workspaceId: agents.workspaceId })
    .from(agentFiles)
    .innerJoin(agents, eq(agents.id, agentFiles.agentId))
    .where(eq(agentFiles.id, fileId));
  const { agentId, workspaceId } = found(row, 'File');
  await accessWorkspace(ctx, actor, workspaceId, 'File');
  return accessShelf(ctx, actor, agentId);
}
