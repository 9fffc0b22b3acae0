import { and, eq, type SQL } from 'drizzle-orm';
import { selectAgents, type NamedAgent } from '../agents/policy';
import { updateAgent } from '../agents/service';
import { agents } from '../agents/tables';
import type { Person } from '../platform/actor';
import { transact, type Context } from '../platform/context';
import { forbidden, found, notFound } from '../platform/errors';
import { dismiss } from './namespace';
import { announceAttachment, announceComputer } from './queries';
import { computers, pairings } from './tables';

/** An admin may take a computer away from any agent. Giving one is for the owner of both. */
export async function checkAttachment(
  ctx: Context,
  { actor, agent, before }: { actor: Person; agent: NamedAgent; before: NamedAgent },
): Promise<void> {
  const { computerId } = agent;
  const isMoved = computerId !== before.computerId;
  if (isMoved) announceAttachment(ctx, agent);
  if (!(isMoved && computerId) && !(agent.canUseComputer && !before.canUseComputer)) return;

  if (actor.id !== agent.ownerId) throw forbidden("Only the agent's owner may let it use a computer");
  if (!computerId) return;
  const [own] = await ctx.db
    .select({ id: computers.id })
    .from(computers)
    .where(and(eq(computers.id, computerId), eq(computers.ownerId, actor.id)))
    .for('key share');
  found(own, 'Computer');
}

async function detach(ctx: Context, actor: Person, computerId: string): Promise<void> {
  const changes = { computerId: null, canUseComputer: false };
  for (const { id } of await selectAgents(ctx, eq(agents.computerId, computerId)))
    await updateAgent(ctx, actor, id, changes);
}

/** Revokes one computer or pairing of a person's or, without an id, all of them. Says how many there were. */
export async function revoke(ctx: Context, actor: Person, id?: string): Promise<number> {
  const isMeant = (table: typeof computers | typeof pairings): SQL | undefined =>
    and(eq(table.ownerId, actor.id), id ? eq(table.id, id) : undefined);
  const unfinished = await ctx.db.delete(pairings).where(isMeant(pairings)).returning();
  const linked = await ctx.db.delete(computers).where(isMeant(computers)).returning();
  for (const computer of linked) {
    await detach(ctx, actor, computer.id);
    await announceComputer(ctx, computer);
    dismiss(ctx, computer.socketId, 'unlinked');
  }
  return unfinished.length + linked.length;
}

export function unlinkComputer(ctx: Context, actor: Person, id: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    if ((await revoke(ctx, actor, id)) === 0) throw notFound('Computer');
  });
}
