import { pathTo } from '@aiteam/contract/endpoint';
import { permissionApi } from '@aiteam/contract/permissions';
import { presenceApi } from '@aiteam/contract/presence';
import { runApi, type RunState } from '@aiteam/contract/runs';
import { trialApi } from '@aiteam/contract/trials';
import { and, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import { audienceOf } from '../channels/announce';
import { channels, type ChannelRow } from '../channels/tables';
import { book, creditsFor, creditsOf } from '../credits/service';
import { timestamp } from '../platform/clock';
import { transact, type Context } from '../platform/context';
import { prepared } from '../platform/database/connection';
import { lockName } from '../platform/database/locks';
import { markPathsStale, markStale, publish, rooms } from '../platform/realtime';
import { agentActivityChanged, runsChanged } from './hooks';
import { runs, type RunRow } from './tables';

export const isLeased = isNotNull(runs.leaseUntil);

/** Holds and bills take turns, so that a hold never sees a cost both unbilled and billed, or neither. */
export const lockCredits = (ctx: Context, workspaceId: string): Promise<void> =>
  lockName(ctx, `credits:${workspaceId}`);

const homeChannel = prepared((db) =>
  db
    .select()
    .from(channels)
    .where(eq(channels.id, sql.placeholder('channelId')))
    .prepare('home_channel'),
);

export async function homeOf(ctx: Context, { channelId }: RunRow): Promise<ChannelRow | undefined> {
  return channelId ? (await homeChannel(ctx.db).execute({ channelId }))[0] : undefined;
}

/** Everyone who can see the run's home. */
export const audienceOfRun = (run: RunRow, home: ChannelRow | undefined): string =>
  home ? audienceOf(home) : rooms.workspace(run.workspaceId);

export function publishDraft(ctx: Context, run: RunRow, audience: string, text: string | null): void {
  const placeId = run.taskId ?? run.parentId ?? run.channelId;
  // Like the message that it becomes, a reply goes to a channel's members and not to all who could join.
  const readers = run.channelId && !run.taskId ? rooms.channel(run.channelId) : audience;
  if (placeId && !run.trial)
    publish(ctx, readers, 'run.draft', [{ runId: run.id, agentId: run.agentId, placeId, text }]);
}

function receiptPaths({ taskId, channelId, trigger }: RunRow): string[] {
  if (taskId) return [pathTo(runApi.taskReceipts, { id: taskId })];
  return channelId && trigger !== 'message' ? [pathTo(runApi.channelReceipts, { id: channelId })] : [];
}

export async function announceRun(ctx: Context, run: RunRow): Promise<void> {
  if (run.credits > 0)
    markStale(ctx, rooms.workspace(run.workspaceId), permissionApi.spending, { id: run.agentId });
  if (run.trial) return markStale(ctx, rooms.user(run.personId), trialApi.get, { id: run.id });
  const home = await homeOf(ctx, run);
  const audience = audienceOfRun(run, home);
  if (run.startedAt && run.endedAt && !run.withoutModel) publishDraft(ctx, run, audience, null);
  markPathsStale(ctx, audience, [
    pathTo(runApi.get, { id: run.id }),
    pathTo(runApi.list, { id: run.agentId }),
    pathTo(presenceApi.work, { id: run.agentId }),
    ...receiptPaths(run),
  ]);
  if (run.state === 'out_of_credits') {
    const credits = await creditsOf(ctx, run.workspaceId);
    publish(ctx, rooms.user(run.personId), 'credit.wall', [{ ...credits, workspaceId: run.workspaceId }]);
  }
}

/** Tells everyone who cares that a run began or ended. */
export async function announceTransition(ctx: Context, run: RunRow): Promise<void> {
  await announceRun(ctx, run);
  if (!run.trial) await agentActivityChanged.run(ctx, run);
}

/** Ends live runs from outside. A working one takes no further step, and keeps its lease until it is billed. */
export async function cancelRuns(ctx: Context, where: SQL | undefined, state: RunState): Promise<void> {
  const ended = await ctx.db
    .update(runs)
    .set({ state, endedAt: timestamp(ctx.clock) })
    .where(and(where, inArray(runs.state, ['queued', 'working'])))
    .returning();
  for (const run of ended) await announceTransition(ctx, run);
  if (ended.length > 0) await runsChanged.run(ctx, { cancelledIds: ended.map(({ id }) => id) });
}

/** Gives up a run's lease and bills it, once. The outcome counts unless the run was cancelled first. */
export function settleRun(
  ctx: Context,
  { id, workspaceId }: RunRow,
  { state, failure }: Pick<RunRow, 'state' | 'failure'>,
): Promise<void> {
  return transact(ctx, async (ctx) => {
    await lockCredits(ctx, workspaceId);
    const [run] = await ctx.db
      .select()
      .from(runs)
      .where(and(eq(runs.id, id), isLeased))
      .for('no key update');
    if (!run) return;
    const credits = creditsFor(run.tokens);
    const changes = {
      ...(run.state === 'working' && { state, failure, endedAt: timestamp(ctx.clock) }),
      credits,
      held: 0,
      leaseUntil: null,
    };
    await ctx.db.update(runs).set(changes).where(eq(runs.id, id));
    if (credits > 0) {
      await book(ctx, {
        workspaceId,
        delta: -credits,
        reason: 'agent_run',
        onceKey: id,
        memberId: run.agentId,
        runId: run.trial ? null : id,
      });
    }
    await announceTransition(ctx, { ...run, ...changes });
  });
}
