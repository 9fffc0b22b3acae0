import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { NamedAgent } from '../agents/policy';
import { announceAgent } from '../agents/queries';
import { agents } from '../agents/tables';
import type { Membership } from '../members/tables';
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

async function detach(ctx: Context, where: SQL | undefined): Promise<void> {
  const detached = await ctx.db
    .update(agents)
    .set({ computerId: null, canUseComputer: false })
    .where(where)
    .returning();
  for (const agent of detached) {
    announceAgent(ctx, agent);
    announceAttachment(ctx, agent);
  }
}

/** Their computers stay theirs, for their other workspaces. */
export function detachFromFormerMember(ctx: Context, { workspaceId, memberId }: Membership): Promise<void> {
  const theirs = ctx.db.select({ id: computers.id }).from(computers).where(eq(computers.ownerId, memberId));
  return detach(ctx, and(eq(agents.workspaceId, workspaceId), inArray(agents.computerId, theirs)));
}

/** Revokes one computer or pairing of a person's or, without an id, all of them. Says how many there were. */
export async function revoke(ctx: Context, ownerId: string, id?: string): Promise<number> {
  const isMeant = (table: typeof computers | typeof pairings): SQL | undefined =>
    and(eq(table.ownerId, ownerId), id ? eq(table.id, id) : undefined);
  const unfinished = await ctx.db.delete(pairings).where(isMeant(pairings)).returning();
  const linked = await ctx.db.delete(computers).where(isMeant(computers)).returning();
  for (const computer of linked) {
    await detach(ctx, eq(agents.computerId, computer.id));
    await announceComputer(ctx, computer);
    dismiss(ctx, computer.socketId, 'unlinked');
  }
  return unfinished.length + linked.length;
}

export function unlinkComputer(ctx: Context, actor: Person, id: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    if ((await revoke(ctx, actor.id, id)) === 0) throw notFound('Computer');
  });
}
