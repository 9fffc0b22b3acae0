import { and, eq, sql } from 'drizzle-orm';
import { agents } from '../agents/tables';
import { creditsFor, creditsOf, TOKENS_PER_CREDIT } from '../credits/service';
import { SECOND } from '../platform/clock';
import { keepingPlans, together, transact, type Context } from '../platform/context';
import { only } from '../platform/lists';
import type { RunControl } from './control';
import { spentToday } from './daily-cap';
import type { Draft } from './draft';
import { isLeased, lockCredits } from './lifecycle';
import { ModelFailure } from './models/failure';
import { RunEnded, type ModelCall, type Turn } from './models/model';
import { countServerSpending, serverCapOf, serverRoom } from './server-cap';
import { runs, type RunRow } from './tables';

const WAIT_FOR_ROOM_MS = 250;
const MOST_TRIES = 3;
const FIRST_BACKOFF_MS = 500;
const LONGEST_WAIT_MS = 60 * SECOND;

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
  return agent.cap - only(await spentToday(ctx, agentId)).credits;
}

function tryToHold(ctx: Context, run: RunRow, held: number): Promise<boolean> {
  return transact(ctx, async (ctx) => {
    await lockCredits(ctx, run.workspaceId);
    const [{ balance, floor }, unbilled, leftToday] = await together([
      creditsOf(ctx, run.workspaceId),
      ctx.db
        .select({ id: runs.id, agentId: runs.agentId, tokens: runs.tokens, held: runs.held })
        .from(runs)
        .where(and(eq(runs.workspaceId, run.workspaceId), isLeased)),
      creditsLeftToday(ctx, run.agentId),
    ]);
    const itsOwn = unbilled.filter(({ agentId }) => agentId === run.agentId);
    const inBalance = roomIn(balance - floor, run.id, unbilled);
    const inCap = roomIn(leftToday, run.id, itsOwn);
    if (inBalance === 'spent') throw new RunEnded('out_of_credits');
    if (inCap === 'spent') throw new RunEnded('failed', 'daily_cap');
    if (inBalance === 'held' || inCap === 'held') return false;
    const cap = run.withoutModel ? undefined : serverCapOf(ctx.config);
    const inServer = cap === undefined ? undefined : await serverRoom(ctx, cap);
    if (inServer && inServer.left <= 0) throw new RunEnded('failed', 'server_cap');
    if (inServer && inServer.left <= inServer.held) return false;
    await ctx.db.update(runs).set({ held }).where(eq(runs.id, run.id));
    return true;
  });
}

function count(ctx: Context, run: RunRow, tokens: number): Promise<void> {
  return transact(ctx, async (ctx) => {
    const [counted] = await ctx.db
      .update(runs)
      .set({ tokens: sql`${runs.tokens} + ${tokens}`, held: 0 })
      .where(and(eq(runs.id, run.id), isLeased))
      .returning({ tokens: runs.tokens });
    const total = counted?.tokens ?? tokens;
    if (!run.withoutModel && serverCapOf(ctx.config) !== undefined)
      await countServerSpending(ctx, creditsFor(total) - creditsFor(total - tokens));
  });
}

async function tryOnce(
  ctx: Context,
  run: RunRow,
  call: ModelCall,
  control: RunControl,
  draft?: Draft,
): Promise<Turn> {
  const { signal } = control;
  while (!(await tryToHold(keepingPlans(ctx), run, creditsFor(call.mostTokens))))
    await control.sleep(WAIT_FOR_ROOM_MS);
  signal.throwIfAborted();
  let tokens = 0;
  try {
    const turn = await call.send(signal, draft?.update);
    tokens = turn.tokens;
    return turn;
  } catch (error) {
    if (error instanceof ModelFailure) tokens = error.tokens;
    else if (signal.aborted) tokens = call.tokensSoFar();
    draft?.clear();
    throw error;
  } finally {
    draft?.freeze();
    await count(ctx, run, tokens);
  }
}

/**
 * Makes a model call under a hold of its worst-case cost, and counts its tokens against the run.
 * A fault that may pass is tried again, each time under a hold of its own.
 */
export async function payFor(
  ctx: Context,
  run: RunRow,
  call: ModelCall,
  control: RunControl,
  draft?: Draft,
): Promise<Turn> {
  for (let tries = 1; ; tries++) {
    try {
      return await tryOnce(ctx, run, call, control, draft);
    } catch (error) {
      if (!(error instanceof ModelFailure)) throw error;
      const { failure, status, isPassing, retryAfterMs = FIRST_BACKOFF_MS * tries ** 2 } = error;
      ctx.log.warn({ failure, status }, 'Model call failed. `aiteam doctor` can say why');
      if (!isPassing || tries === MOST_TRIES || retryAfterMs > LONGEST_WAIT_MS) throw error;
      await control.sleep(retryAfterMs);
    }
  }
}
