import type { TrialRequest } from '@aiteam/contract/trials';
import { openDm } from '../channels/dms';
import { accessChannel } from '../channels/policy';
import { postMessage } from '../messages/post';
import type { Person } from '../platform/actor';
import type { Context } from '../platform/context';
import { newId } from '../platform/ids';
import { brief } from '../runs/briefing';
import { RunEnded } from '../runs/models/model';
import { scopeOf, type Setting } from '../runs/setting';
import type { RunRow } from '../runs/tables';
import type { Step, Tool } from '../runs/tools/tool';
import { Rehearsal } from './rehearsal';

/** Each step repeats the writes before it, so their number bounds the work. */
const MOST_WRITES = 40;

const NOT_CARRIED_OUT = {
  done: true,
  note: 'This is a trial, so there is no result. Go on as if it worked.',
};

async function postRequest(ctx: Context, run: RunRow, { text, channelId: chosen }: TrialRequest) {
  const actor: Person = { type: 'person', id: run.personId };
  const channelId = chosen ?? (await openDm(ctx, actor, run.workspaceId, run.agentId));
  const draft = { channelId, clientId: newId(), text, attachmentIds: [], mentionHints: [] };
  const { id: messageId } = await postMessage(ctx, { actor, draft });
  const { channel } = await accessChannel(ctx, actor, channelId);
  return { channelId, messageId, isPrivate: channel.isPrivate };
}

/** The same tool, with nothing that it does kept. A slow one reaches past the database, so it must opt in. */
function rehearsed(rehearsal: Rehearsal, tool: Tool): Tool {
  const { slow, inTrial, effect } = tool;
  const run: Tool['run'] = (ctx, given, asked, step) => {
    if (inTrial === 'run') {
      const commit: Step['commit'] = (work) => rehearsal.attempt(null, work);
      return tool.run(ctx, given, asked, { ...step, commit });
    }
    if (effect === 'write' && rehearsal.writeCount > MOST_WRITES)
      throw new RunEnded('failed', 'too_many_steps');
    const call = { scope: given, input: asked };
    const work = async (ctx: Context, { scope, input }: typeof call): Promise<unknown> => {
      const within: Step = { ...step, commit: (write) => write(ctx) };
      if (!slow) return tool.run(ctx, scope, input, within);
      await inTrial?.(ctx, scope, input, within);
      return NOT_CARRIED_OUT;
    };
    return effect === 'write' && !slow ? rehearsal.write(call, work) : rehearsal.attempt(call, work);
  };
  return { ...tool, slow: true, run };
}

/** Has a run answer a message that is never sent, with the real briefing and tools. */
export async function trialSetting(ctx: Context, run: RunRow, request: TrialRequest): Promise<Setting> {
  const rehearsal = new Rehearsal(ctx);
  const { isPrivate, ...place } = await rehearsal.write(null, (ctx) => postRequest(ctx, run, request));
  const scope = scopeOf({ ...run, ...place }, isPrivate);
  return { briefing: await rehearsal.attempt(scope, brief), adapt: (tool) => rehearsed(rehearsal, tool) };
}
