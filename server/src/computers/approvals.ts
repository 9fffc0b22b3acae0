import { approvalApi, type Approval, type ComputerAction } from '@aiteam/contract/approvals';
import { and, eq, gt, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
import { inReadableChannel } from '../channels/policy';
import { accessWorkspace } from '../members/policy';
import type { Person } from '../platform/actor';
import { timestamp } from '../platform/clock';
import type { Context } from '../platform/context';
import { found } from '../platform/errors';
import { markStale, rooms } from '../platform/realtime';
import { runs, type RunRow } from '../runs/tables';
import type { RunScope } from '../runs/tools/tool';
import { computers, computerSteps } from './tables';

/**
 * Only by addressing the agent themselves. A run that another agent woke, or that nobody addressed, acts
 * on words that may not be theirs, and so does their retry of someone else's run.
 */
async function isStartedBy(ctx: Context, personId: string, run: RunRow): Promise<boolean> {
  if (run.triggeredBy !== personId || run.trigger === 'message') return false;
  const [repeated] = await ctx.db.select().from(runs).where(eq(runs.id, run.triggerId));
  return !repeated || isStartedBy(ctx, personId, repeated);
}

export async function needsApproval(
  ctx: Context,
  { run, actor }: RunScope,
  ownerId: string,
  { kind }: ComputerAction,
): Promise<boolean> {
  if (kind === 'run' || (kind === 'write' && actor.privateHomeId !== null)) return true;
  return !(await isStartedBy(ctx, ownerId, run));
}

export function announceApprovals(ctx: Context, ownerId: string, workspaceId: string): void {
  markStale(ctx, rooms.user(ownerId), approvalApi.list, { id: workspaceId });
}

export const hasWorkingRun = (ctx: Context): SQL =>
  inArray(
    computerSteps.runId,
    ctx.db
      .select({ id: runs.id })
      .from(runs)
      .where(and(eq(runs.id, computerSteps.runId), eq(runs.state, 'working'))),
  );

const awaitsAnswerOf = (ctx: Context, actor: Person): SQL | undefined =>
  and(
    eq(computers.id, computerSteps.computerId),
    eq(computers.ownerId, actor.id),
    eq(computerSteps.state, 'asked'),
    gt(computerSteps.expiresAt, timestamp(ctx.clock)),
    hasWorkingRun(ctx),
  );

/** Of a conversation that they are not in, an owner learns who asked and what would reach their computer. */
export async function listApprovals(ctx: Context, actor: Person, workspaceId: string): Promise<Approval[]> {
  await accessWorkspace(ctx, actor, workspaceId);
  const seesHome = or(isNull(runs.channelId), inReadableChannel(actor, workspaceId, runs.channelId));
  return ctx.db
    .select({
      id: computerSteps.id,
      agentId: runs.agentId,
      askedBy: runs.personId,
      runId: sql<string | null>`case when ${seesHome} then ${runs.id} end`,
      computerName: computers.name,
      folder: computers.folder,
      action: computerSteps.action,
      expiresAt: computerSteps.expiresAt,
    })
    .from(computerSteps)
    .innerJoin(computers, awaitsAnswerOf(ctx, actor))
    .innerJoin(runs, and(eq(runs.id, computerSteps.runId), eq(runs.workspaceId, workspaceId)))
    .orderBy(computerSteps.id);
}

export async function decideApproval(
  ctx: Context,
  actor: Person,
  id: string,
  state: 'approved' | 'denied',
): Promise<void> {
  const [decided] = await ctx.db
    .update(computerSteps)
    .set({ state })
    .from(computers)
    .where(and(eq(computerSteps.id, id), awaitsAnswerOf(ctx, actor)))
    .returning({ runId: computerSteps.runId });
  const { runId } = found(decided, 'Request');
  const [run] = await ctx.db.select().from(runs).where(eq(runs.id, runId));
  if (run) announceApprovals(ctx, actor.id, run.workspaceId);
}
