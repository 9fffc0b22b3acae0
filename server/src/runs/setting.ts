import type { Context } from '../platform/context';
import { brief, type Briefing } from './briefing';
import type { RunRow } from './tables';
import type { RunScope, Tool } from './tools/tool';

/** Where a run takes place: for real, or in a trial. */
export interface Setting {
  briefing: Briefing;
  adapt: (tool: Tool) => Tool;
}

export function scopeOf(run: RunRow, isPrivate: boolean): RunScope {
  const privateHomeId = isPrivate ? run.channelId : null;
  const { id: runId, agentId: id, withoutModel } = run;
  return { run, actor: { type: 'agent', id, runId, privateHomeId, withoutModel } };
}

export async function realSetting(ctx: Context, run: RunRow, isPrivate: boolean): Promise<Setting> {
  return { briefing: await brief(ctx, scopeOf(run, isPrivate)), adapt: (tool) => tool };
}
