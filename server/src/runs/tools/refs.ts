import type { RunRef } from '@aiteam/contract/runs';
import type { Task } from '@aiteam/contract/tasks';
import { channels } from '../../channels/tables';
import type { Context } from '../../platform/context';
import { isAnyOf } from '../../platform/database/columns';

export const taskRef = ({ id, title }: Pick<Task, 'id' | 'title'>): RunRef => ({
  kind: 'task',
  id,
  label: title,
});

/** For channels that the step has just used. A DM is left out, as the log's other readers may not know of it. */
export async function channelRefs(ctx: Context, ids: string[]): Promise<RunRef[]> {
  const rows = await ctx.db
    .select({ id: channels.id, name: channels.name, kind: channels.kind })
    .from(channels)
    .where(isAnyOf(channels.id, ids));
  return rows.flatMap(({ id, name, kind }) => (kind === 'dm' ? [] : [{ kind: 'channel', id, label: name }]));
}
