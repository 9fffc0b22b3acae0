import { agentApi, type AgentStats } from '@aiteam/contract/agents';
import { and, count, eq, gte, inArray, sql } from 'drizzle-orm';
import type { Person } from '../platform/actor';
import { DAY, timestamp } from '../platform/clock';
import type { Context } from '../platform/context';
import { only } from '../platform/lists';
import { markStale, rooms } from '../platform/realtime';
import { isVisibleRun } from '../runs/policy';
import { runs } from '../runs/tables';
import { isVisibleTask } from '../tasks/policy';
import { tasks } from '../tasks/tables';
import { accessAgent } from './policy';

const DAYS = 30;

/** It counts only what the viewer could open, so a figure never tells of private work. */
export async function agentStats(ctx: Context, actor: Person, id: string): Promise<AgentStats> {
  const { workspaceId } = (await accessAgent(ctx, actor, id)).agent;
  const since = timestamp(ctx.clock, -DAYS * DAY);
  const spent = await ctx.db
    .select({ runs: count(), credits: sql`coalesce(sum(${runs.credits}), 0)`.mapWith(Number) })
    .from(runs)
    .where(and(eq(runs.agentId, id), gte(runs.endedAt, since), isVisibleRun(ctx, actor, workspaceId)));
  const isDelivered = and(
    eq(tasks.assigneeId, id),
    inArray(tasks.status, ['in_review', 'done']),
    gte(tasks.updatedAt, since),
  );
  return {
    days: DAYS,
    ...only(spent),
    tasks: await ctx.db.$count(tasks, and(isDelivered, isVisibleTask(actor, workspaceId))),
  };
}

export function announceStats(
  ctx: Context,
  { agentId, workspaceId }: { agentId: string; workspaceId: string },
): void {
  markStale(ctx, rooms.workspace(workspaceId), agentApi.stats, { id: agentId });
}
