import { limits } from '@aiteam/contract/limits';
import type { RunState } from '@aiteam/contract/runs';
import { cutText } from '@aiteam/contract/text';
import type { Context } from '../platform/context';
import { AppError } from '../platform/errors';
import { newId } from '../platform/ids';
import { brief } from './briefing';
import type { RunControl } from './control';
import { homeOf } from './lifecycle';
import { endpointModel } from './models/endpoint';
import { RunEnded, type Model, type ToolResult } from './models/model';
import { responder } from './models/responder';
import { payFor } from './spending';
import { recordStep, takeStep, type Session } from './steps';
import type { RunRow } from './tables';
import type { Offer, Toolkit } from './toolkit';
import { chatTools, replyTool, silenceTool } from './tools/chat';
import { taskTools } from './tools/tasks';
import type { RunScope } from './tools/tool';

const MOST_CALLS_PER_TURN = 20;

async function open(
  ctx: Context,
  scope: RunScope,
  toolkits: Toolkit[],
): Promise<{ model: Model; offers: Offer[] }> {
  const briefing = await brief(ctx, scope).catch((error: unknown) => {
    throw error instanceof AppError ? new RunEnded('no_access') : error;
  });
  const offers: Offer[] = [
    { tools: [...chatTools, ...taskTools] },
    ...(await Promise.all(toolkits.map((toolkit) => toolkit(ctx, briefing)))),
  ];
  const { MODEL_BASE_URL: baseURL, MODEL_NAME: name } = ctx.config;
  const model =
    baseURL && name ? endpointModel(ctx, { baseURL, name }, briefing, offers) : responder(briefing, offers);
  return { model, offers };
}

/** Logs what the prompt drew on. The responder reads no prompt. */
async function recordBriefing(ctx: Context, run: RunRow, offers: Offer[]): Promise<void> {
  const refs = offers.flatMap(({ sections = [] }) => sections.flatMap((section) => section.refs ?? []));
  if (refs.length > 0 && !run.withoutModel)
    await recordStep(ctx, run, { id: newId(), tool: 'briefing', input: '{}', refs });
}

async function postAnswer(ctx: Context, session: Session, answer: string): Promise<RunState> {
  for (let rest = answer.replaceAll('\0', ''); rest.trim();) {
    const text = cutText(rest, limits.messageText);
    const { refused } = await takeStep(ctx, session, { id: newId(), name: replyTool.name, input: { text } });
    if (refused) return 'no_access';
    rest = rest.slice(text.length);
  }
  return 'answered';
}

/** Lets the model act until it is done, and says how the run ended. It throws `RunEnded` to end early. */
export async function converse(
  ctx: Context,
  run: RunRow,
  control: RunControl,
  toolkits: Toolkit[],
): Promise<RunState> {
  const { signal } = control;
  const home = await homeOf(ctx, run);
  const privateHomeId = home?.isPrivate ? home.id : null;
  const scope: RunScope = {
    run,
    actor: { type: 'agent', id: run.agentId, runId: run.id, privateHomeId, withoutModel: run.withoutModel },
  };
  const { model, offers } = await open(ctx, scope, toolkits);
  const tools = offers.flatMap(({ tools = [], withheld = [] }) => [...tools, ...withheld]);
  const session: Session = { scope, control, tools: new Map(tools.map((tool) => [tool.name, tool])) };
  const isAddressed = run.trigger !== 'message';
  if (!isAddressed && !/^\W*yes/i.test((await payFor(ctx, run, model.triage(), signal)).text))
    return 'passed';
  await recordBriefing(ctx, run, offers);

  let outcome: RunState = 'passed';
  let results: ToolResult[] = [];
  // Some models write their answer beside a tool call, and then end without a word.
  let unsaid = '';
  for (let made = isAddressed ? 0 : 1; made < limits.modelCallsPerRun; made++) {
    const { text, calls } = await payFor(ctx, run, model.next(results), signal);
    unsaid = calls.some(({ name }) => name === replyTool.name) ? '' : text.trim() || unsaid;
    if (calls.length === 0) return unsaid ? postAnswer(ctx, session, unsaid) : outcome;
    if (calls.length > MOST_CALLS_PER_TURN) break;

    results = [];
    for (const call of calls) results.push(await takeStep(ctx, session, call));
    if (results.some(({ call, refused }) => !refused && session.tools.get(call.name)?.effect === 'write'))
      outcome = 'answered';
    if (calls.some(({ name }) => name === silenceTool.name)) return outcome;
  }
  throw new RunEnded('failed', 'too_many_steps');
}
