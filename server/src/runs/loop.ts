import type { ErrorEnvelope } from '@aiteam/contract/errors';
import { limits } from '@aiteam/contract/limits';
import type { RunState } from '@aiteam/contract/runs';
import { cutText } from '@aiteam/contract/text';
import { keepingPlans, type Context } from '../platform/context';
import { AppError } from '../platform/errors';
import { newId } from '../platform/ids';
import { trialSetting } from '../trials/setting';
import type { Briefing } from './briefing';
import type { RunControl } from './control';
import { Draft } from './draft';
import { audienceOfRun, homeOf } from './lifecycle';
import { endpointModel } from './models/endpoint';
import { RunEnded, type Model, type ToolResult } from './models/model';
import { responder } from './models/responder';
import { saysYes } from './models/triage';
import { wireOf } from './models/wire';
import { realSetting } from './setting';
import { payFor } from './spending';
import { recordStep, takeStep, type Session } from './steps';
import type { RunRow } from './tables';
import type { Offer, Toolkit } from './toolkit';
import { chatTools } from './tools/chat';
import { mayPostAtHome, replyTool, silenceTool } from './tools/reply';
import { taskTools } from './tools/tasks';

const MOST_CALLS_PER_TURN = 20;
/** Words beside a tool call up to this length are taken for thinking aloud, such as "Let me check". */
const LONGEST_REMARK = 200;

async function open(
  ctx: Context,
  briefing: Briefing,
  toolkits: Toolkit[],
): Promise<{ model: Model; offers: Offer[] }> {
  const offers: Offer[] = [
    { tools: [...chatTools, ...taskTools] },
    ...(await Promise.all(toolkits.map((toolkit) => toolkit(keepingPlans(ctx), briefing)))),
  ];
  const wire = wireOf(ctx.config);
  const model = wire ? endpointModel(ctx, wire, briefing, offers) : responder(briefing, offers);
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

async function takeTurns(ctx: Context, session: Session, model: Model, draft: Draft): Promise<RunState> {
  const { run } = session.scope;
  const isAddressed = run.trigger !== 'message';
  let outcome: RunState = session.done.size > 0 ? 'answered' : 'passed';
  let results: ToolResult[] = [];
  // Some models write their answer beside a tool call and end without a word. Others end by repeating their reply.
  let remark = '';
  const replies = new Set<string>();
  async function say(text: string): Promise<void> {
    if (text && !replies.has(text)) outcome = await postAnswer(ctx, session, text);
    replies.add(text);
  }

  for (let made = isAddressed ? 0 : 1; made < limits.modelCallsPerRun; made++) {
    const { calls, ...turn } = await payFor(ctx, run, model.next(results), session.control, draft);
    const text = turn.text.trim();
    if (calls.length === 0) return say(text || remark).then(() => outcome);
    if (calls.length > MOST_CALLS_PER_TURN) break;

    const repliesItself = calls.some(({ name }) => name === replyTool.name);
    const isAnswer = isAddressed && text.length > LONGEST_REMARK && !repliesItself;
    if (isAnswer) await say(text);
    remark = isAnswer || repliesItself ? '' : text || remark;
    results = [];
    for (const call of calls) results.push(await takeStep(ctx, session, call));
    draft.clear();

    for (const { call, output, refused } of results) {
      // An agent that was kept from replying did not simply have nothing to add.
      if (
        refused &&
        call.name === replyTool.name &&
        outcome === 'passed' &&
        !(await mayPostAtHome(ctx, session.scope))
      )
        outcome = 'no_access';
      // A tool may reply in the agent's name before it refuses.
      if (refused && (output as ErrorEnvelope).error.details.replied) outcome = 'answered';
      if (refused) continue;
      if (session.tools.get(call.name)?.effect === 'write') outcome = 'answered';
      if (call.name === replyTool.name) replies.add((call.input as { text: string }).text.trim());
    }
    if (calls.some(({ name }) => name === silenceTool.name)) {
      if (isAddressed && outcome === 'passed') await say(remark);
      return outcome;
    }
  }
  throw new RunEnded('failed', 'too_many_steps');
}

/** Lets the model act until it is done, and says how the run ended. It throws `RunEnded` to end early. */
export async function converse(
  ctx: Context,
  run: RunRow,
  control: RunControl,
  toolkits: Toolkit[],
): Promise<RunState> {
  const home = await homeOf(ctx, run);
  const setting = run.trial
    ? trialSetting(ctx, run, run.trial)
    : realSetting(ctx, run, home?.isPrivate ?? false);
  const { briefing, adapt } = await setting.catch((error: unknown) => {
    throw error instanceof AppError ? new RunEnded('no_access') : error;
  });
  // A trigger that raced with the pause was queued too late for the pause to cancel it.
  if (briefing.agent.pausedAt && !run.trial) throw new RunEnded('paused');
  const scope = { run: briefing.run, actor: briefing.actor };
  const { model, offers } = await open(ctx, briefing, toolkits);
  const tools = offers.flatMap(({ tools = [], withheld = [] }) => [...tools, ...withheld]);
  const session: Session = {
    scope,
    control,
    tools: new Map(tools.map((tool) => [tool.name, adapt(tool)])),
    done: new Set(briefing.earlierSteps.map(({ digest }) => digest)),
  };
  const isAddressed = run.trigger !== 'message';
  if (!isAddressed && !saysYes((await payFor(ctx, run, model.triage(), control)).text)) return 'passed';
  await recordBriefing(ctx, run, offers);
  return takeTurns(ctx, session, model, new Draft(ctx, session, audienceOfRun(run, home)));
}
