import { computerApi, type Computer } from '@aiteam/contract/computers';
import { eq } from 'drizzle-orm';
import { accessAgent } from '../agents/policy';
import { agents } from '../agents/tables';
import type { Person } from '../platform/actor';
import { SECOND, timestamp } from '../platform/clock';
import type { Context } from '../platform/context';
import { markStale, rooms } from '../platform/realtime';
import { computers, type ComputerRow } from './tables';

/** A computer that no process has vouched for in this long is offline, so a crash cannot leave it online. */
export const ONLINE_LEASE_MS = 30 * SECOND;

export const isOnline = (ctx: Context, { socketId, lastSeenAt }: ComputerRow): boolean =>
  socketId !== null && lastSeenAt !== null && lastSeenAt > timestamp(ctx.clock, -ONLINE_LEASE_MS);

export function presentComputer(ctx: Context, computer: ComputerRow): Computer {
  const { id, ownerId, name, system, folder, lastSeenAt } = computer;
  return { id, ownerId, name, system, folder, lastSeenAt, online: isOnline(ctx, computer) };
}

export async function listComputers(ctx: Context, actor: Person): Promise<Computer[]> {
  const own = await ctx.db
    .select()
    .from(computers)
    .where(eq(computers.ownerId, actor.id))
    .orderBy(computers.id);
  return own.map((computer) => presentComputer(ctx, computer));
}

export async function computerOfAgent(ctx: Context, actor: Person, id: string): Promise<Computer | null> {
  const { computerId } = (await accessAgent(ctx, actor, id)).agent;
  const [computer] = computerId
    ? await ctx.db.select().from(computers).where(eq(computers.id, computerId))
    : [];
  return computer ? presentComputer(ctx, computer) : null;
}

export function announceAttachment(ctx: Context, agent: { id: string; workspaceId: string }): void {
  markStale(ctx, rooms.workspace(agent.workspaceId), computerApi.ofAgent, { id: agent.id });
}

export async function announceComputer(ctx: Context, { id, ownerId }: ComputerRow): Promise<void> {
  markStale(ctx, rooms.user(ownerId), computerApi.list, {});
  const attached = await ctx.db
    .select({ id: agents.id, workspaceId: agents.workspaceId })
    .from(agents)
    .where(eq(agents.computerId, id));
  for (const agent of attached) announceAttachment(ctx, agent);
}
