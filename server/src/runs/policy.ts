import { and, eq, exists, isNull, or, type SQL } from 'drizzle-orm';
import { inReadableChannel } from '../channels/policy';
import type { Person } from '../platform/actor';
import type { Context } from '../platform/context';
import { isVisibleTask } from '../tasks/policy';
import { tasks } from '../tasks/tables';
import { runs } from './tables';

/** A run is seen by those who can see its home, and a trial has none. Check their membership of the workspace first. */
export function isVisibleRun(ctx: Context, actor: Person, workspaceId: string): SQL | undefined {
  const itsTask = ctx.db
    .select({ id: tasks.id })
    .from(tasks)
    .where(and(eq(tasks.id, runs.taskId), isVisibleTask(actor, workspaceId)));
  return and(
    isNull(runs.trial),
    or(isNull(runs.channelId), inReadableChannel(actor, workspaceId, runs.channelId)),
    or(isNull(runs.taskId), exists(itsTask)),
  );
}
