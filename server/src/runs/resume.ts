import { and, desc, eq, gte, inArray, not } from 'drizzle-orm';
import type { AgentRow } from '../agents/tables';
import type { Context } from '../platform/context';
import { tasks } from '../tasks/tables';
import { enqueue, supersede } from './queue';
import { runs } from './tables';

/** Starts again on each assignment that a pause held back or cut short, if the task is still the agent's to do. */
export async function pickUpTasks(ctx: Context, agent: AgentRow, pausedAt: string): Promise<void> {
  const heldBack = await ctx.db
    .selectDistinctOn([runs.taskId], { run: runs, channelId: tasks.channelId })
    .from(runs)
    .innerJoin(tasks, eq(tasks.id, runs.taskId))
    .where(
      and(
        eq(runs.agentId, agent.id),
        gte(runs.endedAt, pausedAt),
        eq(runs.state, 'paused'),
        eq(runs.trigger, 'assignment'),
        not(runs.retried),
        eq(tasks.assigneeId, agent.id),
        inArray(tasks.status, ['todo', 'in_progress']),
      ),
    )
    .orderBy(runs.taskId, desc(runs.id));

  for (const { run, channelId } of heldBack) {
    const { id, trigger, triggeredBy, chainId, personId, taskId } = run;
    const attemptIds = await supersede(ctx, id, channelId);
    await enqueue(ctx, agent, {
      trigger,
      triggerId: id,
      triggeredBy,
      chainId,
      personId,
      channelId,
      taskId,
      attemptIds,
    });
  }
}
