import type { CustomStatus, PresenceChoices } from '@aiteam/contract/presence';
import { eq, lte, sql } from 'drizzle-orm';
import { sessions } from '../auth/tables';
import { timestamp } from '../platform/clock';
import type { Context } from '../platform/context';
import { isAnyOf } from '../platform/database/columns';
import { statusOf } from './derive';
import { deviceLeases, presenceFacts } from './tables';

type Facts = Partial<typeof presenceFacts.$inferInsert>;

async function record(ctx: Context, memberId: string, facts: Facts): Promise<void> {
  await ctx.db
    .insert(presenceFacts)
    .values({ ...facts, memberId })
    .onConflictDoUpdate({ target: presenceFacts.memberId, set: { ...facts, memberId } });
}

/** Notes, in one statement, that these devices were in the foreground just now. Signed-out ones are skipped. */
export async function renewLeases(ctx: Context, sessionIds: string[]): Promise<void> {
  const now = timestamp(ctx.clock);
  await ctx.db
    .insert(deviceLeases)
    .select(
      ctx.db
        .select({
          sessionId: sessions.id,
          userId: sessions.userId,
          seenAt: sql<string>`${now}::timestamptz`.as('seen_at'),
        })
        .from(sessions)
        .where(isAnyOf(sessions.id, sessionIds))
        .for('key share'),
    )
    .onConflictDoUpdate({ target: deviceLeases.sessionId, set: { seenAt: now } });
}

export const recordSignOut = (ctx: Context, userId: string): Promise<void> =>
  record(ctx, userId, { signedOutAt: timestamp(ctx.clock) });

const statusFacts = (status: CustomStatus | null): Facts => ({
  statusEmoji: status?.emoji ?? null,
  statusText: status?.text ?? null,
  statusExpiresAt: status?.expiresAt ?? null,
});

/** Resolves to whose they were. */
export async function clearExpiredStatuses(ctx: Context): Promise<string[]> {
  const cleared = await ctx.db
    .update(presenceFacts)
    .set(statusFacts(null))
    .where(lte(presenceFacts.statusExpiresAt, timestamp(ctx.clock)))
    .returning({ memberId: presenceFacts.memberId });
  return cleared.map(({ memberId }) => memberId);
}

export async function readChoices(ctx: Context, userId: string): Promise<PresenceChoices> {
  const [facts] = await ctx.db.select().from(presenceFacts).where(eq(presenceFacts.memberId, userId));
  return { appearAway: Boolean(facts?.appearsAwaySince), status: facts ? statusOf(ctx, facts) : null };
}

export async function recordChoices(
  ctx: Context,
  userId: string,
  { appearAway, status }: Partial<PresenceChoices>,
): Promise<void> {
  const before = await readChoices(ctx, userId);
  await record(ctx, userId, {
    ...(appearAway === !before.appearAway && { appearsAwaySince: appearAway ? timestamp(ctx.clock) : null }),
    ...(status !== undefined && statusFacts(status)),
  });
}
