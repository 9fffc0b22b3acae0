import { creditApi, type Credits, type LedgerEntry } from '@aiteam/contract/credits';
import type { QueryOf } from '@aiteam/contract/endpoint';
import type { List } from '@aiteam/contract/fields';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { accessAsAdmin, accessWorkspace } from '../members/policy';
import type { Person } from '../platform/actor';
import { timestamp } from '../platform/clock';
import { transact, type Context } from '../platform/context';
import { prepared } from '../platform/database/connection';
import { when } from '../platform/database/columns';
import { newId } from '../platform/ids';
import { only, toPage } from '../platform/lists';
import { markStale, rooms } from '../platform/realtime';
import { workspaces } from '../workspaces/tables';
import { creditsChanged } from './hooks';
import { ledger } from './tables';

export const TOKENS_PER_CREDIT = 1000;

export const creditsFor = (tokens: number): number => Math.ceil(tokens / TOKENS_PER_CREDIT);

/** It checks no access. */
const balanceAndFloor = prepared((db) =>
  db
    .select({ balance: workspaces.creditBalance, floor: workspaces.creditFloor })
    .from(workspaces)
    .where(eq(workspaces.id, sql.placeholder('workspaceId')))
    .prepare('balance_and_floor'),
);

export async function creditsOf(ctx: Context, workspaceId: string): Promise<Credits> {
  return only(await balanceAndFloor(ctx.db).execute({ workspaceId }));
}

async function announceCredits(ctx: Context, id: string): Promise<void> {
  markStale(ctx, rooms.workspace(id), creditApi.get, { id });
  markStale(ctx, rooms.workspace(id), creditApi.ledger, { id });
  await creditsChanged.run(ctx, { workspaceId: id });
}

/** The only way that a balance changes, so it always equals the ledger's sum. */
export function book(
  ctx: Context,
  entry: Omit<typeof ledger.$inferInsert, 'id' | 'createdAt'>,
): Promise<void> {
  return transact(ctx, async (ctx) => {
    const added = await ctx.db
      .insert(ledger)
      .values({ ...entry, id: newId(), createdAt: timestamp(ctx.clock) })
      .onConflictDoNothing()
      .returning({ id: ledger.id });
    if (added.length === 0) return;
    await ctx.db
      .update(workspaces)
      .set({ creditBalance: sql`${workspaces.creditBalance} + ${entry.delta}` })
      .where(eq(workspaces.id, entry.workspaceId));
    await announceCredits(ctx, entry.workspaceId);
  });
}

export async function getCredits(ctx: Context, actor: Person, workspaceId: string): Promise<Credits> {
  await accessWorkspace(ctx, actor, workspaceId);
  return creditsOf(ctx, workspaceId);
}

export function setFloor(ctx: Context, actor: Person, workspaceId: string, floor: number): Promise<Credits> {
  return transact(ctx, async (ctx) => {
    await accessAsAdmin(ctx, actor, workspaceId);
    await ctx.db.update(workspaces).set({ creditFloor: floor }).where(eq(workspaces.id, workspaceId));
    await announceCredits(ctx, workspaceId);
    return creditsOf(ctx, workspaceId);
  });
}

export async function listLedger(
  ctx: Context,
  actor: Person,
  workspaceId: string,
  { cursor, limit }: QueryOf<typeof creditApi.ledger>,
): Promise<List<LedgerEntry>> {
  await accessWorkspace(ctx, actor, workspaceId);
  const rows = await ctx.db
    .select()
    .from(ledger)
    .where(
      and(
        eq(ledger.workspaceId, workspaceId),
        when(cursor, (id) => lt(ledger.id, id)),
      ),
    )
    .orderBy(desc(ledger.id))
    .limit(limit + 1);
  return toPage(rows, limit, ({ id }) => id);
}
