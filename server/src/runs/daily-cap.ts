import { and, eq, gt, sql, type SQLWrapper } from 'drizzle-orm';
import { DAY, timestamp } from '../platform/clock';
import type { Context } from '../platform/context';
import { runs } from './tables';

/** What an agent was billed in the last 24 hours, as one row. It also serves as a subquery. */
export function spentToday(
  ctx: Context,
  agentId: string | SQLWrapper,
): SQLWrapper & PromiseLike<{ credits: number }[]> {
  return ctx.db
    .select({ credits: sql`coalesce(sum(${runs.credits}), 0)`.mapWith(Number) })
    .from(runs)
    .where(and(eq(runs.agentId, agentId), gt(runs.endedAt, timestamp(ctx.clock, -DAY))));
}
