import type { CustomStatus, Obstacle, Presence, PresenceState } from '@aiteam/contract/presence';
import { eq, max, sql, type SQL } from 'drizzle-orm';
import { MINUTE, timestamp } from '../platform/clock';
import type { Context } from '../platform/context';
import { profiles } from '../users/tables';
import { agentFacts } from './agent-facts';
import { deviceLeases, presenceFacts } from './tables';

const AWAY_AFTER = 5 * MINUTE;

/** Joins `presenceFacts` to `profiles`. Members who have no row there need a left join. */
export const factsOfProfile = eq(presenceFacts.memberId, profiles.id);

const statusColumns = {
  statusEmoji: presenceFacts.statusEmoji,
  statusText: presenceFacts.statusText,
  statusExpiresAt: presenceFacts.statusExpiresAt,
};

type PresenceColumns = typeof statusColumns & {
  [Field in Exclude<keyof PresenceState, 'status'>]: SQL<PresenceState[Field]>;
};

/** The rules of presence, as the columns of a query that joins `profiles` and `presenceFacts`. */
export function presenceColumns(ctx: Context): PresenceColumns {
  const agent = agentFacts(ctx, profiles.id);
  const lastSeen = ctx.db
    .select({ at: max(deviceLeases.seenAt) })
    .from(deviceLeases)
    .where(eq(deviceLeases.userId, profiles.id));

  const presence = sql<Presence>`case
    when ${profiles.type} = 'agent' then
      case when ${agent.isPaused} then 'offline' when ${agent.isWorking} then 'busy' else 'active' end
    when ${presenceFacts.appearsAwaySince} is null and ${lastSeen} > ${timestamp(ctx.clock, -AWAY_AFTER)} then 'active'
    else 'away' end`;

  // Someone who chose to appear away is not given away by a time that moves.
  const lastActiveAt: SQL<string | null> = sql`case when ${presence} = 'away' then
    coalesce(${presenceFacts.appearsAwaySince}, greatest(${lastSeen}, ${presenceFacts.signedOutAt})) end`.mapWith(
    deviceLeases.seenAt,
  );

  const pausedBy = sql<string | null>`case when ${profiles.type} = 'agent' then ${agent.pausedBy} end`;
  const obstacle = sql<Obstacle | null>`case when ${profiles.type} = 'agent' then
    case when ${presence} = 'active' then ${agent.obstacle} end end`;

  const presenceVersion = sql<number>`coalesce(${presenceFacts.announcements}, 0)`;

  return { presence, lastActiveAt, pausedBy, obstacle, presenceVersion, ...statusColumns };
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
