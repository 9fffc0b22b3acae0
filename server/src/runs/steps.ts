import { createHash } from 'node:crypto';
import type { RunRef } from '@aiteam/contract/runs';
import { cutText } from '@aiteam/contract/text';
import { and, eq } from 'drizzle-orm';
import { timestamp } from '../platform/clock';
import { transact, type Context } from '../platform/context';
import { AppError, found, parseInput } from '../platform/errors';
import { newId } from '../platform/ids';
import type { RunControl } from './control';
import { announceRun } from './lifecycle';
import { missingPermission } from './missing';
import { fit } from './models/budget';
import { RunEnded, type ToolCall, type ToolResult } from './models/model';
import { runs, runSteps, type RunRow } from './tables';
import type { RunScope, Step, Tool } from './tools/tool';

const LOGGED_INPUT = 2000;
const LOGGED_TEXT = 500;
const MOST_REFS = 20;

/** A run in progress. */
export interface Session {
  scope: RunScope;
  control: RunControl;
  tools: Map<string, Tool>;
  /** The digests of what earlier attempts wrote. */
  done: Set<string | null>;
}

/** Locks the run first, so that a stop lands wholly before the work or wholly after it. */
function whileWorking<T>(ctx: Context, run: RunRow, work: (ctx: Context) => Promise<T>): Promise<T> {
  return transact(ctx, async (ctx) => {
    const [working] = await ctx.db
      .select({ id: runs.id })
      .from(runs)
      .where(and(eq(runs.id, run.id), eq(runs.state, 'working')))
      .for('no key update');
    if (!working) throw new RunEnded('stopped');
    return work(ctx);
  });
}

/** Long texts are shortened one by one, so that the log stays JSON. */
function logged(input: unknown): string {
  const shorten = (_: string, value: unknown): unknown =>
    typeof value === 'string' ? fit(value, LOGGED_TEXT, '…') : value;
  return cutText(JSON.stringify(input ?? {}, shorten), LOGGED_INPUT);
}

const digestOf = (tool: Tool, input: unknown): string =>
  createHash('sha256')
    .update(JSON.stringify([tool.name, input]))
    .digest('base64url');

type StepRecord = Omit<typeof runSteps.$inferInsert, 'runId' | 'createdAt'>;

/** Writes a step to the run's log, or brings it up to date. */
export function recordStep(ctx: Context, run: RunRow, record: StepRecord): Promise<void> {
  const values = { unfinished: false, ...record, refs: record.refs?.slice(0, MOST_REFS) };
  return whileWorking(ctx, run, async (ctx) => {
    await ctx.db
      .insert(runSteps)
      .values({ ...values, runId: run.id, createdAt: timestamp(ctx.clock) })
      .onConflictDoUpdate({ target: runSteps.id, set: values });
    await announceRun(ctx, run);
  });
}

/** A quick action commits together with its record, or not at all. A slow one is recorded before and after. */
export async function takeStep(ctx: Context, session: Session, call: ToolCall): Promise<ToolResult> {
  const { scope, control } = session;
  const { run } = scope;
  const tool = session.tools.get(call.name);
  const refs = new Map<string, RunRef>();
  let shownInput = call.input;
  const step: Step = {
    id: newId(),
    signal: control.signal,
    note: (...noted) => noted.forEach((ref) => refs.set(JSON.stringify(ref), ref)),
    hideInput: () => (shownInput = {}),
    commit: (work) => whileWorking(ctx, run, work),
    waitForPerson: (answer) => control.waitForPerson(answer),
  };
  const record = (ctx: Context, outcome: Partial<StepRecord> = {}): Promise<void> =>
    recordStep(ctx, run, {
      id: step.id,
      tool: tool?.name ?? 'unknown',
      effect: tool?.effect,
      // A trial's log is the only place where its answer can be read.
      input: run.trial ? JSON.stringify(call.input ?? {}) : logged(shownInput),
      refs: [...refs.values()],
      ...outcome,
    });

  async function act(ctx: Context): Promise<ToolResult> {
    const known = found(tool, 'Tool');
    const input = parseInput(known.input, call.input) as never;
    const digest = known.effect === 'write' ? digestOf(known, input) : null;
    if (known.once && session.done.has(digest))
      return { call, output: { alreadyDone: true }, refused: false };
    if (known.slow) await record(ctx, { unfinished: true });
    const acting = known.run(ctx, scope, input, step);
    const output = await (known.slow ? control.unlessEnded(acting) : acting);
    await record(ctx, { digest });
    return { call, output, refused: false };
  }

  try {
    return await (tool?.slow ? act(ctx) : whileWorking(ctx, run, act));
  } catch (error) {
    control.signal.throwIfAborted();
    if (!(error instanceof AppError)) throw error;
    const missing = await missingPermission(ctx, scope, { effect: tool?.effect, input: call.input }, error);
    await record(ctx, { refusal: error.code, missing });
    return { call, output: error.toEnvelope(), refused: true };
  }
}
