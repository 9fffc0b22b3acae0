import { gt, sql, sum } from 'drizzle-orm';
import { DAY, HOUR } from '../platform/clock';
import type { Config } from '../platform/config';
import type { Context } from '../platform/context';
import { lockName } from '../platform/database/locks';
import { isLeased } from './lifecycle';
import { modelSpending, runs } from './tables';

const PUBLIC_DEFAULT = 10_000;

/** Credits are free to add, so only this limits what a public server's model costs its operator. */
export const serverCapOf = ({ DAILY_CREDIT_CAP, PUBLIC_URL }: Config): number | undefined =>
  DAILY_CREDIT_CAP ?? (PUBLIC_URL ? PUBLIC_DEFAULT : undefined);

const hourOf = (ms: number): string => new Date(ms - (ms % HOUR)).toISOString();

export async function countServerSpending(ctx: Context, credits: number): Promise<void> {
  await ctx.db
    .insert(modelSpending)
    .values({ hour: hourOf(ctx.clock.now()), credits })
    .onConflictDoUpdate({
      target: modelSpending.hour,
      set: { credits: sql`${modelSpending.credits} + ${credits}` },
    });
}

/** What is left of the cap, and how much of that the calls in flight hold. It keeps others out until the commit. */
export async function serverRoom(ctx: Context, cap: number): Promise<{ left: number; held: number }> {
  await lockName(ctx, 'credits:server');
  // In this order, a call that ends between the two is counted twice rather than not at all.
  const [holds] = await ctx.db
    .select({ credits: sum(runs.held).mapWith(Number) })
    .from(runs)
    .where(isLeased);
  const [spent] = await ctx.db
    .select({ credits: sum(modelSpending.credits).mapWith(Number) })
    .from(modelSpending)
    .where(gt(modelSpending.hour, hourOf(ctx.clock.now() - DAY)));
  return { left: cap - (spent?.credits ?? 0), held: holds?.credits ?? 0 };
}
