import { and, eq, type SQL } from 'drizzle-orm';
import type { Occupant } from '../channels/seats';
import { channels, type ChannelRow } from '../channels/tables';
import type { Membership } from '../members/tables';
import type { Actor } from '../platform/actor';
import type { Context } from '../platform/context';
import { saveTask } from './service';
import { tasks } from './tables';

async function unassign(ctx: Context, actor: Actor, memberId: string, where: SQL): Promise<void> {
  const assigned = await ctx.db
    .select({ task: tasks, channel: channels })
    .from(tasks)
    .leftJoin(channels, eq(channels.id, tasks.channelId))
    .where(and(eq(tasks.assigneeId, memberId), where))
    .orderBy(tasks.id)
    .for('no key update', { of: tasks });
  for (const placed of assigned) await saveTask(ctx, actor, placed, { assigneeId: null, assigneeType: null });
}

export function unassignFormerMember(ctx: Context, left: Membership & { removedBy: Actor }): Promise<void> {
  return unassign(ctx, left.removedBy, left.memberId, eq(tasks.workspaceId, left.workspaceId));
}

/** A task is never assigned to someone who cannot see it. A person still sees an open channel after leaving. */
export async function unassignWhereUnseen(
  ctx: Context,
  removed: Occupant & { channel: ChannelRow; removedBy: Actor },
): Promise<void> {
  const { channel, memberId, memberType, removedBy } = removed;
  if (channel.isPrivate || memberType === 'agent')
    await unassign(ctx, removedBy, memberId, eq(tasks.channelId, channel.id));
}
