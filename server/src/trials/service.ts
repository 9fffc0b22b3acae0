import type { Trial, TrialRequest, TrialStep } from '@aiteam/contract/trials';
import { and, eq } from 'drizzle-orm';
import { accessAsManager } from '../agents/policy';
import { accessChannel, checkMayPost } from '../channels/policy';
import { creditsFor } from '../credits/service';
import { accessWorkspace } from '../members/policy';
import type { Person } from '../platform/actor';
import { transact, type Context } from '../platform/context';
import { found, notFound } from '../platform/errors';
import { newId } from '../platform/ids';
import { cancelRuns } from '../runs/lifecycle';
import { enqueue } from '../runs/queue';
import { runs, runSteps } from '../runs/tables';

function kindOf({ effect, refs, missing }: typeof runSteps.$inferSelect): TrialStep['kind'] {
  const usesSomething =
    missing?.permission === 'computer' || refs.some(({ kind }) => kind === 'skill' || kind === 'computer');
  if (usesSomething) return 'use';
  return effect === 'write' ? 'do' : 'read';
}

/** A trial is for the person who started it, and only while they can see the place that they chose. */
export async function getTrial(ctx: Context, actor: Person, id: string): Promise<Trial> {
  const [row] = await ctx.db
    .select()
    .from(runs)
    .where(and(eq(runs.id, id), eq(runs.personId, actor.id)));
  const run = found(row, 'Trial');
  const request = found(run.trial, 'Trial');
  await accessWorkspace(ctx, actor, run.workspaceId, 'Trial');
  if (request.channelId) await accessChannel(ctx, actor, request.channelId, 'Trial');
  const steps = await ctx.db.select().from(runSteps).where(eq(runSteps.runId, id)).orderBy(runSteps.id);
  return {
    ...run,
    credits: creditsFor(run.tokens),
    request,
    steps: steps.map((step) => ({ ...step, kind: kindOf(step) })),
  };
}

/** It is a run like any other, so it is leased, capped and billed like one. Its row has no home. */
export function startTrial(
  ctx: Context,
  actor: Person,
  agentId: string,
  request: TrialRequest,
): Promise<Trial> {
  return transact(ctx, async (ctx) => {
    const agent = await accessAsManager(ctx, actor, agentId);
    if (request.channelId) {
      const access = await accessChannel(ctx, actor, request.channelId);
      const { workspaceId, kind } = access.channel;
      if (workspaceId !== agent.workspaceId || kind === 'dm') throw notFound('Channel');
      checkMayPost(actor, access);
    }
    const triggerId = newId();
    // A paused agent can be tried, so that its owner can check a fix before resuming it.
    const { id } = await enqueue(
      ctx,
      { ...agent, pausedAt: null },
      {
        trial: request,
        trigger: request.channelId ? 'mention' : 'dm',
        triggerId,
        chainId: triggerId,
        triggeredBy: actor.id,
        personId: actor.id,
        channelId: null,
      },
    );
    return getTrial(ctx, actor, id);
  });
}

export function stopTrial(ctx: Context, actor: Person, id: string): Promise<Trial> {
  return transact(ctx, async (ctx) => {
    await getTrial(ctx, actor, id);
    await cancelRuns(ctx, eq(runs.id, id), 'stopped');
    return getTrial(ctx, actor, id);
  });
}
