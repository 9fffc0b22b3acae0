import { isOutOfCredits } from '@aiteam/contract/credits';
import { limits } from '@aiteam/contract/limits';
import type { RunState } from '@aiteam/contract/runs';
import { and, eq, gt, ne, sql } from 'drizzle-orm';
import type { AgentRow } from '../agents/tables';
import { creditsOf } from '../credits/service';
import { ledger } from '../credits/tables';
import { timestamp } from '../platform/clock';
import type { Context } from '../platform/context';
import { lockName } from '../platform/database/locks';
import { newId } from '../platform/ids';
import { only } from '../platform/lists';
import { runsChanged } from './hooks';
import { announceRun } from './lifecycle';
import { runs, type RunRow } from './tables';

export type Chain = Pick<RunRow, 'chainId' | 'personId'>;

export type Occasion = Chain &
  Pick<RunRow, 'trigger' | 'triggerId' | 'triggeredBy' | 'channelId'> &
  Partial<Pick<RunRow, 'messageId' | 'parentId' | 'taskId' | 'attemptIds' | 'trial'>>;

async function isChainSpent(ctx: Context, { chainId, personId, triggeredBy }: Occasion): Promise<boolean> {
  if (triggeredBy === personId) return false;
  await lockName(ctx, `chain:${chainId}`);
  const agentStarted = and(eq(runs.chainId, chainId), ne(runs.triggeredBy, personId));
  return (await ctx.db.$count(runs, agentStarted)) >= limits.runsPerChain;
}

async function firstState(
  ctx: Context,
  agent: AgentRow,
  occasion: Occasion,
  hasAccess: boolean,
): Promise<RunState> {
  if (!hasAccess) return 'no_access';
  if (agent.pausedAt) return 'paused';
  if (isOutOfCredits(await creditsOf(ctx, agent.workspaceId))) return 'out_of_credits';
  return (await isChainSpent(ctx, occasion)) ? 'chain_ended' : 'queued';
}

/** Writes a run in its trigger's transaction: queued, or already ended with the reason that it cannot start. */
export async function enqueue(
  ctx: Context,
  agent: AgentRow,
  occasion: Occasion,
  hasAccess = true,
): Promise<RunRow> {
  const state = await firstState(ctx, agent, occasion, hasAccess);
  const now = timestamp(ctx.clock);
  const run = only(
    await ctx.db
      .insert(runs)
      .values({
        ...occasion,
        id: newId(),
        workspaceId: agent.workspaceId,
        agentId: agent.id,
        state,
        withoutModel: !ctx.config.MODEL_BASE_URL,
        createdAt: now,
        endedAt: state === 'queued' ? null : now,
      })
      .returning(),
  );
  await announceRun(ctx, run);
  if (state === 'queued') await runsChanged.run(ctx, { cancelledIds: [] });
  return run;
}

/** Marks a run as retried, and gives the attempts that its successor in `channelId` builds on. */
export async function supersede(ctx: Context, id: string, channelId: string | null): Promise<string[]> {
  const earlier = only(await ctx.db.update(runs).set({ retried: true }).where(eq(runs.id, id)).returning());
  // What was said in another home must not follow a task to this one, and the responder did no work to build on.
  const carriesOn = earlier.channelId === channelId && !(earlier.withoutModel && ctx.config.MODEL_BASE_URL);
  return carriesOn ? [...earlier.attemptIds, id] : [];
}

/** Whether this person has been shown the credit wall since the balance last changed. */
async function hasMetWall(ctx: Context, agent: AgentRow, personId: string): Promise<boolean> {
  if (!isOutOfCredits(await creditsOf(ctx, agent.workspaceId))) return false;
  const lastEntry = sql`(select id from ${ledger} where workspace_id = ${agent.workspaceId} order by id desc limit 1)`;
  const refused = and(
    eq(runs.agentId, agent.id),
    eq(runs.personId, personId),
    eq(runs.state, 'out_of_credits'),
  );
  return (await ctx.db.$count(runs, and(refused, gt(runs.id, lastEntry)))) > 0;
}

/** Queues a look at a message that was not addressed to the agent. It replaces one still waiting, so a burst costs one run. */
export async function enqueueUnaddressed(
  ctx: Context,
  agent: AgentRow,
  occasion: Occasion & { channelId: string },
): Promise<void> {
  if (agent.pausedAt || agent.onlyWhenAddressed || (await hasMetWall(ctx, agent, occasion.personId))) return;
  await ctx.db
    .delete(runs)
    .where(
      and(
        eq(runs.state, 'queued'),
        eq(runs.trigger, 'message'),
        eq(runs.agentId, agent.id),
        eq(runs.channelId, occasion.channelId),
        sql`${runs.parentId} is not distinct from ${occasion.parentId}`,
      ),
    );
  await enqueue(ctx, agent, occasion);
}
