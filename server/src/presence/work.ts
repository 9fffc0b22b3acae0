import type { AgentWork } from '@aiteam/contract/presence';
import { and, eq, gt } from 'drizzle-orm';
import { accessAgent } from '../agents/policy';
import type { Person } from '../platform/actor';
import { SECOND, timestamp } from '../platform/clock';
import type { Context } from '../platform/context';
import { isVisibleRun } from '../runs/policy';
import { runs } from '../runs/tables';
import { tasks } from '../tasks/tables';

/** Runs in places that the viewer cannot see are neither listed nor counted. */
export async function workOf(ctx: Context, viewer: Person, agentId: string): Promise<AgentWork> {
  const { agent } = await accessAgent(ctx, viewer, agentId);
  const inView = and(eq(runs.agentId, agentId), isVisibleRun(ctx, viewer, agent.workspaceId));
  const working = await ctx.db
    .select({ run: runs, taskTitle: tasks.title })
    .from(runs)
    .leftJoin(tasks, eq(tasks.id, runs.taskId))
    .where(and(inView, eq(runs.state, 'working'), gt(runs.leaseUntil, timestamp(ctx.clock))))
    .orderBy(runs.id);
  return {
    current: working.map(({ run: { id, channelId, messageId, parentId, taskId, ...run }, taskTitle }) => ({
      runId: id,
      channelId,
      messageId,
      parentId,
      taskId,
      taskTitle,
      seconds: Math.max(
        0,
        Math.floor((ctx.clock.now() - Date.parse(run.startedAt ?? run.createdAt)) / SECOND),
      ),
    })),
    waiting: await ctx.db.$count(runs, and(inView, eq(runs.state, 'queued'))),
  };
}
