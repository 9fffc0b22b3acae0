import type { QueryOf } from '@aiteam/contract/endpoint';
import type { List } from '@aiteam/contract/fields';
import { limits } from '@aiteam/contract/limits';
import { isLiveRun, type Run, type runApi, type RunDetail } from '@aiteam/contract/runs';
import { and, desc, eq, isNotNull, lt, ne, not, type SQL } from 'drizzle-orm';
import { accessAgent } from '../agents/policy';
import { agents } from '../agents/tables';
import { accessChannel, isSeatOf } from '../channels/policy';
import { seats } from '../channels/tables';
import { accessWorkspace } from '../members/policy';
import type { Person } from '../platform/actor';
import { transact, type Context } from '../platform/context';
import { when } from '../platform/database/columns';
import { lockName } from '../platform/database/locks';
import { forbidden, found } from '../platform/errors';
import { toPage, wholeList } from '../platform/lists';
import { accessTask } from '../tasks/policy';
import { cancelRuns } from './lifecycle';
import { isVisibleRun } from './policy';
import { enqueue, supersede } from './queue';
import { runs, runSteps } from './tables';

/** Those who can see a run could have started it, so they may also stop or retry it. */
async function visibleRuns(
  ctx: Context,
  actor: Person,
  workspaceId: string,
  where: SQL | undefined,
  limit: number,
): Promise<Run[]> {
  const rows = await ctx.db
    .select({ run: runs, livingAgentId: agents.id })
    .from(runs)
    .leftJoin(agents, eq(agents.id, runs.agentId))
    .where(and(where, isVisibleRun(ctx, actor, workspaceId)))
    .orderBy(desc(runs.id))
    .limit(limit);
  return rows.map(({ run, livingAgentId }) => {
    const stop = isLiveRun(run.state);
    // The responder leaves a task undone, so it is worth running again once a model is connected.
    const awaitsModel = run.withoutModel && ctx.config.MODEL_BASE_URL !== undefined;
    const isUnanswered = awaitsModel || (run.state !== 'answered' && run.state !== 'passed');
    return { ...run, can: { stop, retry: !stop && isUnanswered && !run.retried && livingAgentId !== null } };
  });
}

async function accessRun(ctx: Context, actor: Person, id: string): Promise<Run> {
  const [row] = await ctx.db.select({ workspaceId: runs.workspaceId }).from(runs).where(eq(runs.id, id));
  const { workspaceId } = await accessWorkspace(ctx, actor, found(row, 'Run').workspaceId, 'Run');
  return found((await visibleRuns(ctx, actor, workspaceId, eq(runs.id, id), 1))[0], 'Run');
}

export async function getRun(ctx: Context, actor: Person, id: string): Promise<RunDetail> {
  const run = await accessRun(ctx, actor, id);
  return {
    ...run,
    steps: await ctx.db.select().from(runSteps).where(eq(runSteps.runId, id)).orderBy(runSteps.id),
  };
}

export async function listRuns(
  ctx: Context,
  actor: Person,
  agentId: string,
  { cursor, limit }: QueryOf<typeof runApi.list>,
): Promise<List<Run>> {
  const { agent } = await accessAgent(ctx, actor, agentId);
  const where = and(
    eq(runs.agentId, agentId),
    when(cursor, (id) => lt(runs.id, id)),
  );
  return toPage(await visibleRuns(ctx, actor, agent.workspaceId, where, limit + 1), limit, ({ id }) => id);
}

function receipts(
  ctx: Context,
  actor: Person,
  workspaceId: string,
  home: SQL | undefined,
): Promise<List<Run>> {
  const where = and(home, ne(runs.trigger, 'message'), not(runs.retried));
  return visibleRuns(ctx, actor, workspaceId, where, limits.pageSizeMax).then(wholeList);
}

export async function channelReceipts(ctx: Context, actor: Person, id: string): Promise<List<Run>> {
  const { channel } = await accessChannel(ctx, actor, id);
  return receipts(ctx, actor, channel.workspaceId, and(eq(runs.channelId, id), isNotNull(runs.messageId)));
}

export async function taskReceipts(ctx: Context, actor: Person, id: string): Promise<List<Run>> {
  const { task } = await accessTask(ctx, actor, id);
  return receipts(ctx, actor, task.workspaceId, eq(runs.taskId, id));
}

export function stopRun(ctx: Context, actor: Person, id: string): Promise<Run> {
  return transact(ctx, async (ctx) => {
    await accessRun(ctx, actor, id);
    await cancelRuns(ctx, eq(runs.id, id), 'stopped');
    return accessRun(ctx, actor, id);
  });
}

/** A retry is a human action, so it begins a new chain. */
export function retryRun(ctx: Context, actor: Person, id: string): Promise<Run> {
  return transact(ctx, async (ctx) => {
    await lockName(ctx, `retry:${id}`);
    const { can, agentId, trigger, messageId, parentId, taskId, ...run } = await accessRun(ctx, actor, id);
    if (!can.retry) throw forbidden('This run is still going, has answered, or was already retried');
    const { agent } = await accessAgent(ctx, actor, agentId);
    const { channelId } = taskId ? (await accessTask(ctx, actor, taskId)).task : run;
    const hasAccess = !channelId || (await ctx.db.$count(seats, isSeatOf(agentId, channelId))) > 0;
    const attemptIds = await supersede(ctx, id, channelId);
    const cause = { triggerId: id, chainId: id, triggeredBy: actor.id, personId: actor.id };
    const next = await enqueue(
      ctx,
      agent,
      { ...cause, trigger, channelId, messageId, parentId, taskId, attemptIds },
      hasAccess,
    );
    return accessRun(ctx, actor, next.id);
  });
}
