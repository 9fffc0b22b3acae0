import { limits } from '@aiteam/contract/limits';
import type { RunState } from '@aiteam/contract/runs';
import { cutText } from '@aiteam/contract/text';
import { and, eq } from 'drizzle-orm';
import { timestamp } from '../platform/clock';
import { transact, type Context } from '../platform/context';
import { AppError, found, parseInput } from '../platform/errors';
import { newId } from '../platform/ids';
import { brief } from './briefing';
import { announceRun, homeOf } from './lifecycle';
import { endpointModel } from './models/endpoint';
import { RunEnded, type Model, type ToolCall, type ToolResult } from './models/model';
import { responder } from './models/responder';
import { payFor } from './spending';
import { runs, runSteps, type RunRow } from './tables';
import { chatTools, replyTool, silenceTool } from './tools/chat';
import { skillTool } from './tools/skills';
import { taskTools } from './tools/tasks';
import type { RunScope, Tool } from './tools/tool';

const LOGGED_INPUT = 2000;
const MOST_CALLS_PER_TURN = 20;

const tools = [...chatTools, ...taskTools, skillTool];
const toolFor = (call: ToolCall): Tool | undefined => tools.find(({ name }) => name === call.name);

/** Locks the run first, so that a stop lands wholly before a step or wholly after it. */
async function recordStep(ctx: Context, run: RunRow, call: ToolCall, refusal: string | null): Promise<void> {
  const [working] = await ctx.db
    .select({ id: runs.id })
    .from(runs)
    .where(and(eq(runs.id, run.id), eq(runs.state, 'working')))
    .for('no key update');
  if (!working) throw new RunEnded('stopped');
  await ctx.db.insert(runSteps).values({
    id: newId(),
    runId: run.id,
    tool: toolFor(call)?.name ?? 'unknown',
    input: cutText(JSON.stringify(call.input ?? {}), LOGGED_INPUT),
    refusal,
    createdAt: timestamp(ctx.clock),
  });
  await announceRun(ctx, run);
}

/** An action commits together with its record, or not at all. */
async function takeStep(ctx: Context, scope: RunScope, call: ToolCall): Promise<ToolResult> {
  try {
    const output = await transact(ctx, async (ctx) => {
      await recordStep(ctx, scope.run, call, null);
      const tool = found(toolFor(call), 'Tool');
      return tool.run(ctx, scope, parseInput(tool.input, call.input) as never);
    });
    return { call, output, refused: false };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    await transact(ctx, (ctx) => recordStep(ctx, scope.run, call, error.code));
    return { call, output: error.toEnvelope(), refused: true };
  }
}

async function openModel(ctx: Context, scope: RunScope): Promise<Model> {
  const briefing = await brief(ctx, scope).catch((error: unknown) => {
    throw error instanceof AppError ? new RunEnded('no_access') : error;
  });
  const { MODEL_BASE_URL: baseURL, MODEL_NAME: name } = ctx.config;
  return baseURL && name ? endpointModel(ctx, { baseURL, name }, briefing, tools) : responder(briefing);
}

async function postAnswer(ctx: Context, scope: RunScope, answer: string): Promise<RunState> {
  for (let rest = answer.replaceAll('\0', ''); rest.trim();) {
    const text = cutText(rest, limits.messageText);
    const { refused } = await takeStep(ctx, scope, { id: newId(), name: replyTool.name, input: { text } });
    if (refused) return 'no_access';
    rest = rest.slice(text.length);
  }
  return 'answered';
}

/** Lets the model act until it is done, and says how the run ended. It throws `RunEnded` to end early. */
export async function converse(ctx: Context, run: RunRow, signal: AbortSignal): Promise<RunState> {
  const home = await homeOf(ctx, run);
  const privateHomeId = home?.isPrivate ? home.id : null;
  const scope: RunScope = {
    run,
    actor: { type: 'agent', id: run.agentId, runId: run.id, privateHomeId, withoutModel: run.withoutModel },
  };
  const model = await openModel(ctx, scope);
  const isAddressed = run.trigger !== 'message';
  if (!isAddressed && !/^\W*yes/i.test((await payFor(ctx, run, model.triage(), signal)).text))
    return 'passed';

  let outcome: RunState = 'passed';
  let results: ToolResult[] = [];
  // Some models write their answer beside a tool call, and then end without a word.
  let unsaid = '';
  for (let made = isAddressed ? 0 : 1; made < limits.modelCallsPerRun; made++) {
    const { text, calls } = await payFor(ctx, run, model.next(results), signal);
    unsaid = calls.some(({ name }) => name === replyTool.name) ? '' : text.trim() || unsaid;
    if (calls.length === 0) return unsaid ? postAnswer(ctx, scope, unsaid) : outcome;
    if (calls.length > MOST_CALLS_PER_TURN) break;

    results = [];
    for (const call of calls) results.push(await takeStep(ctx, scope, call));
    if (results.some(({ call, refused }) => !refused && toolFor(call)?.effect === 'write'))
      outcome = 'answered';
    if (calls.some(({ name }) => name === silenceTool.name)) return outcome;
  }
  throw new RunEnded('failed', 'too_many_steps');
}
