import type { Presence } from '@aiteam/contract/presence';
import { and, eq, exists, isNotNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { agents } from '../agents/tables';
import type { Context } from '../platform/context';

/** A member's presence, as a column of a query. */
export function presenceOf(ctx: Context, memberId: SQLWrapper, memberType: SQLWrapper): SQL<Presence> {
  const isPaused = exists(
    ctx.db
      .select({ id: agents.id })
      .from(agents)
      .where(and(eq(agents.id, memberId), isNotNull(agents.pausedAt))),
  );
  return sql<Presence>`case when ${memberType} = 'agent' and ${isPaused} then 'offline' else 'active' end`;
}
