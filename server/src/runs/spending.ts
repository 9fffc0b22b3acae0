import { and, eq, gt, sql, sum } from 'drizzle-orm';
import { agents } from '../agents/tables';
import { creditsFor, creditsOf, TOKENS_PER_CREDIT } from '../credits/service';
import { DAY, timestamp } from '../platform/clock';
import { transact, type Context } from '../platform/context';
import { isLeased, lockCredits } from './lifecycle';
import { RunEnded, type ModelCall, type Turn } from './models/model';
import { runs, type RunRow } from './tables';

const WAIT_FOR_ROOM_MS = 250;

type Spending = Pick<RunRow, 'id' | 'agentId' | 'tokens' | 'held'>;

/**
 * Whether `credits` leave the run room for another call. It is `spent` when they are used up for certain,
 * and `held` when that depends on what other calls in flight turn out to cost.
 */
function roomIn(credits: number, runId: string, unbilled: Spending[]): 'free' | 'held' | 'spent' {
  let left = credits;
  let held = 0;
  for (const run of unbilled) {
    left -= run.id === runId ? run.tokens / TOKENS_PER_CREDIT : creditsFor(run.tokens);
    held += run.held;
  }
  if (left <= 0) return 'spent';
  return left > held ? 'free' : 'held';
}

async function creditsLeftToday(ctx: Context, agentId: string): Promise<number> {
  const [agent] = await ctx.db
    .select({ cap: agents.dailyCreditCap })
    .from(agents)
    .where(eq(agents.id, agentId));
  if (!agent?.cap) return Infinity;
  const [billed] = await ctx.db
    .select({ credits: sum(runs.credits).mapWith(Number) })
    .from(runs)
    .where(and(eq(runs.agentId, agentId), gt(runs.endedAt, timestamp(ctx.clock, -DAY))));
  return agent.cap - (billed?.credits ?? 0);
}

function tryToHold(ctx: Context, run: RunRow, held: number): Promise<boolean> {
  return transact(ctx, async (ctx) => {
    await lockCredits(ctx, run.workspaceId);
    const { balance, floor } = await creditsOf(ctx, run.workspaceId);
    const unbilled = await ctx.db
      .select({ id: runs.id, agentId: runs.agentId, tokens: runs.tokens, held: runs.held })
      .from(runs)
      .where(and(eq(runs.workspaceId, run.workspaceId), isLeased));
    const itsOwn = unbilled.filter(({ agentId }) => agentId === run.agentId);
    const inBalance = roomIn(balance - floor, run.id, unbilled);
    const inCap = roomIn(await creditsLeftToday(ctx, run.agentId), run.id, itsOwn);
    if (inBalance === 'spent') throw new RunEnded('out_of_credits');
    if (inCap === 'spent') throw new RunEnded('failed', 'daily_cap');
    if (inBalance === 'held' || inCap === 'held') return false;
    await ctx.db.update(runs).set({ held }).where(eq(runs.id, run.id));
    return true;
  });
}

/** Makes a model call under a hold of its worst-case cost, and counts its tokens against the run. */
export async function payFor(ctx: Context, run: RunRow, call: ModelCall, signal: AbortSignal): Promise<Turn> {
  while (!(await tryToHold(ctx, run, creditsFor(call.mostTokens)))) {
    await new Promise<void>((resume) => ctx.clock.after(WAIT_FOR_ROOM_MS, resume));
    signal.throwIfAborted();
  }
  signal.throwIfAborted();
  let turn: Turn | undefined;
  try {
    turn = await call.send(signal);
    return turn;
  } finally {
    const tokens = turn?.tokens ?? (signal.aborted ? call.inputTokens : 0);
    await ctx.db
      .update(runs)
      .set({ tokens: sql`${runs.tokens} + ${tokens}`, held: 0 })
      .where(and(eq(runs.id, run.id), isLeased));
  }
}
