import type { Job, JobResult } from '@aiteam/contract/connector';
import { limits } from '@aiteam/contract/limits';
import { and, eq, not, type SQL } from 'drizzle-orm';
import { agents } from '../agents/tables';
import { MINUTE, SECOND, timestamp } from '../platform/clock';
import type { Context } from '../platform/context';
import { AppError } from '../platform/errors';
import { runs } from '../runs/tables';
import type { RunScope, Step } from '../runs/tools/tool';
import { announceApprovals, hasWorkingRun, needsApproval } from './approvals';
import { connectorsOf } from './namespace';
import { isOnline } from './queries';
import { computers, computerSteps, type ComputerRow, type StepState } from './tables';

const LOOK_AGAIN_MS = { first: 20, slowest: 500 };
/** What a connector gets to take a job, and to answer once the job's own time is up. */
const GRACE_MS = 30 * SECOND;

type Connected = ComputerRow & { socketId: string };
type Progress = { state: StepState; result: JobResult | null };

const unavailable = (details?: Record<string, unknown>): AppError =>
  new AppError('computer_unavailable', 'The computer is unavailable', details);

/** The agent's computer, if it may use one and that one is online. Asked again throughout a step. */
async function usableComputer(ctx: Context, agentId: string): Promise<Connected> {
  const [row] = await ctx.db
    .select({ allowed: agents.canUseComputer, computer: computers })
    .from(agents)
    .leftJoin(computers, and(eq(computers.id, agents.computerId), eq(computers.ownerId, agents.ownerId)))
    .where(eq(agents.id, agentId));
  if (!row?.allowed) throw unavailable({ missing: { permission: 'computer' } });
  const { computer } = row;
  if (!computer?.socketId || !isOnline(ctx, computer)) throw unavailable();
  return { ...computer, socketId: computer.socketId };
}

/** Removes steps, which withdraws their requests and stops their commands. */
async function endSteps(ctx: Context, where: SQL): Promise<void> {
  const { id, runId, computerId, state } = computerSteps;
  const ended = await ctx.db.delete(computerSteps).where(where).returning({ id, runId, computerId, state });
  for (const step of ended.filter(({ state }) => state === 'asked' || state === 'taken')) {
    const [place] = await ctx.db
      .select({ ownerId: computers.ownerId, socketId: computers.socketId, workspaceId: runs.workspaceId })
      .from(computers)
      .innerJoin(runs, eq(runs.id, step.runId))
      .where(eq(computers.id, step.computerId));
    if (place && step.state === 'asked') announceApprovals(ctx, place.ownerId, place.workspaceId);
    else if (place?.socketId) connectorsOf(ctx).to(place.socketId).emit('stop', step.id);
  }
}

/** For steps whose process is no longer there to end them. */
export const endAbandonedSteps = (ctx: Context): Promise<void> => endSteps(ctx, not(hasWorkingRun(ctx)));

function pause(ctx: Context, ms: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const cancel = ctx.clock.after(ms, wake);
    signal.addEventListener('abort', wake);
    function wake(): void {
      cancel();
      signal.removeEventListener('abort', wake);
      resolve();
    }
  });
}

/** One step on one connection of a computer. */
class Errand {
  private readonly isIt: SQL;

  constructor(
    private readonly ctx: Context,
    private readonly scope: RunScope,
    private readonly step: Step,
    private readonly computer: Connected,
  ) {
    this.isIt = eq(computerSteps.id, step.id);
  }

  async carryOut({ action, skillFiles }: Omit<Job, 'agentName'>): Promise<JobResult> {
    const { ctx, scope, step, computer } = this;
    const state = (await needsApproval(ctx, scope, computer.ownerId, action)) ? 'asked' : 'approved';
    const expiresAt = timestamp(ctx.clock, limits.approvalMinutes * MINUTE);
    const row = { id: step.id, runId: scope.run.id, computerId: computer.id, action, skillFiles, expiresAt };
    await step.commit((ctx) => ctx.db.insert(computerSteps).values({ ...row, state }));
    try {
      if (state === 'asked') await step.waitForPerson(this.getApproval());
      return await this.getResult(action.kind === 'run' ? limits.commandMinutes * MINUTE : 0);
    } finally {
      await endSteps(ctx, this.isIt);
      if (state === 'asked') announceApprovals(ctx, computer.ownerId, scope.run.workspaceId);
    }
  }

  private async getApproval(): Promise<void> {
    announceApprovals(this.ctx, this.computer.ownerId, this.scope.run.workspaceId);
    const { state } = await this.waitWhile('asked', limits.approvalMinutes * MINUTE);
    if (state === 'asked')
      throw new AppError('approval_expired', "The computer's owner did not answer in time");
    if (state !== 'approved') throw new AppError('approval_denied', "The computer's owner denied this");
  }

  private async getResult(workMs: number): Promise<JobResult> {
    const { ctx, step, computer } = this;
    await step.commit((ctx) => ctx.db.update(computerSteps).set({ state: 'sent' }).where(this.isIt));
    connectorsOf(ctx).to(computer.socketId).emit('job', step.id);
    const { state } = await this.waitWhile('sent', GRACE_MS);
    const result = state === 'sent' ? null : (await this.waitWhile('taken', workMs + GRACE_MS)).result;
    if (!result) throw unavailable();
    return result;
  }

  /** The owner and the connector may be on other processes, and any of them can die, so it watches the row. */
  private async waitWhile(waiting: StepState, mostMs: number): Promise<Progress> {
    const { ctx, step } = this;
    const deadline = ctx.clock.now() + mostMs;
    for (let ms = LOOK_AGAIN_MS.first; ; ms = Math.min(2 * ms, LOOK_AGAIN_MS.slowest)) {
      step.signal.throwIfAborted();
      const [progress] = await ctx.db
        .select({ state: computerSteps.state, result: computerSteps.result })
        .from(computerSteps)
        .where(this.isIt);
      if (!progress) throw unavailable();
      if (progress.state === 'done' || (progress.state === waiting && ctx.clock.now() > deadline))
        return progress;
      const { socketId } = await usableComputer(ctx, this.scope.actor.id);
      if (socketId !== this.computer.socketId) throw unavailable();
      if (progress.state !== waiting) return progress;
      await pause(ctx, ms, step.signal);
    }
  }
}

/** What a trial does in place of a step: the same check, and no word to the computer. */
export async function checkComputer(
  ctx: Context,
  { actor }: RunScope,
  _input: unknown,
  step: Step,
): Promise<void> {
  const { id, name } = await usableComputer(ctx, actor.id);
  step.note({ kind: 'computer', id, label: name });
}

/** Has the agent's computer do one thing, after its owner's approval where that is needed. */
export async function workOnComputer(
  ctx: Context,
  scope: RunScope,
  step: Step,
  job: Omit<Job, 'agentName'>,
): Promise<Record<string, unknown>> {
  const computer = await usableComputer(ctx, scope.actor.id);
  const result = await new Errand(ctx, scope, step, computer).carryOut(job);
  if ('refusal' in result) throw new AppError('computer_refused', result.refusal);
  return result.output;
}
