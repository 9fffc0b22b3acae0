import type { CustomStatus, Presence, PresenceState } from '@aiteam/contract/presence';
import { and, eq, exists, gt, isNotNull, max, sql, type SQL } from 'drizzle-orm';
import { agents } from '../agents/tables';
import { MINUTE, timestamp } from '../platform/clock';
import type { Context } from '../platform/context';
import { runs } from '../runs/tables';
import { profiles } from '../users/tables';
import { deviceLeases, presenceFacts } from './tables';

const AWAY_AFTER = 5 * MINUTE;

/** Joins `presenceFacts` to `profiles`. Members who have no row there need a left join. */
export const factsOfProfile = eq(presenceFacts.memberId, profiles.id);

const statusColumns = {
  statusEmoji: presenceFacts.statusEmoji,
  statusText: presenceFacts.statusText,
  statusExpiresAt: presenceFacts.statusExpiresAt,
};

type PresenceColumns = typeof statusColumns & { presence: SQL<Presence>; lastActiveAt: SQL<string | null> };

/** The rules of presence, as the columns of a query that joins `profiles` and `presenceFacts`. */
export function presenceColumns(ctx: Context): PresenceColumns {
  const isPaused = exists(
    ctx.db
      .select({ id: agents.id })
      .from(agents)
      .where(and(eq(agents.id, profiles.id), isNotNull(agents.pausedAt))),
  );
  const isWorking = exists(
    ctx.db
      .select({ id: runs.id })
      .from(runs)
      .where(
        and(
          eq(runs.agentId, profiles.id),
          eq(runs.state, 'working'),
          gt(runs.leaseUntil, timestamp(ctx.clock)),
        ),
      ),
  );
  const lastSeen = ctx.db
    .select({ at: max(deviceLeases.seenAt) })
    .from(deviceLeases)
    .where(eq(deviceLeases.userId, profiles.id));

  const presence = sql<Presence>`case
    when ${profiles.type} = 'agent' then
      case when ${isPaused} then 'offline' when ${isWorking} then 'busy' else 'active' end
    when ${presenceFacts.appearsAwaySince} is null and ${lastSeen} > ${timestamp(ctx.clock, -AWAY_AFTER)} then 'active'
    else 'away' end`;

  // Someone who chose to appear away is not given away by a time that moves.
  const lastActiveAt: SQL<string | null> = sql`case when ${presence} = 'away' then
    coalesce(${presenceFacts.appearsAwaySince}, greatest(${lastSeen}, ${presenceFacts.signedOutAt})) end`.mapWith(
    deviceLeases.seenAt,
  );

  return { presence, lastActiveAt, ...statusColumns };
}

type StatusRow = Record<keyof typeof statusColumns, string | null>;

export function statusOf(ctx: Context, row: StatusRow): CustomStatus | null {
  const { statusEmoji: emoji, statusText: text, statusExpiresAt: expiresAt } = row;
  const expired = expiresAt !== null && expiresAt <= timestamp(ctx.clock);
  return emoji && text && !expired ? { emoji, text, expiresAt } : null;
}

/** Folds the status columns of a row into one field. */
export function withStatus<Row extends StatusRow>(
  ctx: Context,
  { statusEmoji, statusText, statusExpiresAt, ...rest }: Row,
): Omit<Row, keyof StatusRow> & Pick<PresenceState, 'status'> {
  return { ...rest, status: statusOf(ctx, { statusEmoji, statusText, statusExpiresAt }) };
}
