import type { RunRef } from '@aiteam/contract/runs';
import type { Task } from '@aiteam/contract/tasks';
import { channels } from '../../channels/tables';
import type { AgentActor } from '../../platform/actor';
import type { Context } from '../../platform/context';
import { isAnyOf } from '../../platform/database/columns';

export const taskRef = ({ id, title }: Pick<Task, 'id' | 'title'>): RunRef => ({
  kind: 'task',
  id,
  label: title,
});

/** For channels that the step has just used. The log's readers may know of no private one but the run's home. */
export async function channelRefs(ctx: Context, actor: AgentActor, ids: string[]): Promise<RunRef[]> {
  const rows = await ctx.db.select().from(channels).where(isAnyOf(channels.id, ids));
  return rows
    .filter(({ id, kind, isPrivate }) => kind !== 'dm' && (!isPrivate || id === actor.privateHomeId))
    .map(({ id, name }) => ({ kind: 'channel', id, label: name }));
}
