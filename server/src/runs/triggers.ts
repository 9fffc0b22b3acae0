import type { RunTrigger } from '@aiteam/contract/runs';
import { and, eq, isNotNull, not, or, sql } from 'drizzle-orm';
import { agents } from '../agents/tables';
import { isSeatOf } from '../channels/policy';
import { seats } from '../channels/tables';
import type { Posted } from '../messages/hooks';
import { messages } from '../messages/tables';
import type { Actor } from '../platform/actor';
import type { Context } from '../platform/context';
import { prepared } from '../platform/database/connection';
import type { ChangedTask } from '../tasks/history';
import { cancelRuns } from './lifecycle';
import { enqueue, enqueueUnaddressed, type Chain } from './queue';
import { runs } from './tables';

/** A person's action begins a chain, and an agent's continues that of its run. */
async function chainOf(ctx: Context, actor: Actor, triggerId: string): Promise<Chain | undefined> {
  if (actor.type === 'person') return { chainId: triggerId, personId: actor.id };
  const [chain] = await ctx.db
    .select({ chainId: runs.chainId, personId: runs.personId })
    .from(runs)
    .where(eq(runs.id, actor.runId));
  return chain;
}

/** Without a model, unaddressed messages are ignored, and then cost no query either. */
function mayWakeAgents(ctx: Context, { actor, channel, message }: Posted): boolean {
  if (message.mentions.length > 0) return true;
  if (actor.type === 'agent' || channel.agentCount === 0) return false;
  return channel.kind === 'dm' || message.parentId !== null || ctx.config.MODEL_BASE_URL !== undefined;
}

async function triggerFor(
  ctx: Context,
  agentId: string,
  { actor, channel, message }: Posted,
): Promise<RunTrigger | null> {
  if (agentId === actor.id) return null;
  if (message.mentions.includes(agentId)) return 'mention';
  if (actor.type === 'agent') return null;
  if (channel.kind === 'dm') return 'dm';
  if (message.parentId) {
    const inThread = or(eq(messages.id, message.parentId), eq(messages.parentId, message.parentId));
    if (await ctx.db.$count(messages, and(inThread, eq(messages.authorId, agentId), not(messages.deleted))))
      return 'thread';
  }
  return ctx.config.MODEL_BASE_URL ? 'message' : null;
}

const seatedOrMentioned = prepared((db) =>
  db
    .select({ agent: agents, canPost: seats.canPost })
    .from(agents)
    .leftJoin(seats, isSeatOf(agents.id, sql.placeholder('channelId')))
    .where(
      and(
        eq(agents.workspaceId, sql.placeholder('workspaceId')),
        or(isNotNull(seats.memberId), eq(agents.id, sql`any(${sql.placeholder('mentions')})`)),
      ),
    )
    .prepare('seated_or_mentioned'),
);

async function wakeForMessage(ctx: Context, posted: Posted): Promise<void> {
  const { actor, message } = posted;
  const chain = await chainOf(ctx, actor, message.id);
  if (!chain) return;
  const { workspaceId, channelId, mentions } = message;
  const candidates = await seatedOrMentioned(ctx.db).execute({ workspaceId, channelId, mentions });

  const place = { channelId, messageId: message.id, parentId: message.parentId };
  for (const { agent, canPost } of candidates) {
    const trigger = await triggerFor(ctx, agent.id, posted);
    if (!trigger) continue;
    const occasion = { ...chain, ...place, trigger, triggerId: message.id, triggeredBy: actor.id };
    if (trigger === 'message') await enqueueUnaddressed(ctx, agent, occasion);
    else await enqueue(ctx, agent, occasion, canPost !== null);
  }
}

export async function wakeForMessages(ctx: Context, batch: Posted[]): Promise<void> {
  for (const posted of batch) if (mayWakeAgents(ctx, posted)) await wakeForMessage(ctx, posted);
}

export async function wakeForTask(ctx: Context, { actor, task, before, events }: ChangedTask): Promise<void> {
  const wasTakenAway = before?.assigneeId !== task.assigneeId || task.status === 'done';
  if (before?.assigneeType === 'agent' && actor.type === 'person' && wasTakenAway) {
    await cancelRuns(ctx, eq(runs.taskId, task.id), 'stopped');
  }

  const { assigneeId } = task;
  if (!assigneeId || task.assigneeType !== 'agent' || assigneeId === actor.id || task.status === 'done')
    return;
  const event = events.find(
    ({ kind }) => kind === 'assigned' || (kind === 'comment' && actor.type === 'person'),
  );
  const chain = event && (await chainOf(ctx, actor, event.id));
  if (!chain) return;
  const [agent] = await ctx.db.select().from(agents).where(eq(agents.id, assigneeId));
  if (!agent) return;
  await enqueue(ctx, agent, {
    ...chain,
    trigger: event.kind === 'assigned' ? 'assignment' : 'comment',
    triggerId: event.id,
    triggeredBy: actor.id,
    channelId: task.channelId,
    taskId: task.id,
  });
}
