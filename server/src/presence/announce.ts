import type { PresenceChange, PresenceState } from '@aiteam/contract/presence';
import { and, eq, inArray, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';
import { agents } from '../agents/tables';
import { memberships } from '../members/tables';
import { transact, type Context } from '../platform/context';
import { isAnyOf } from '../platform/database/columns';
import { lockName } from '../platform/database/locks';
import { publish, rooms } from '../platform/realtime';
import type { SignedIn } from '../platform/socket-types';
import { profiles } from '../users/tables';
import { factsOfProfile, presenceColumns, withStatus } from './derive';
import { clearExpiredStatuses, renewLeases } from './facts';
import { presenceFacts } from './tables';

/** What one process has gathered since it last settled. */
export interface Gathered {
  /** Devices that are in the foreground, or were until just now. */
  seen: SignedIn[];
  /** Members whose facts have changed. */
  changed: string[];
  /** Workspaces whose credits have changed, which may stop or free their agents. */
  billed: string[];
  /** Also looks for what time alone has changed. */
  sweep: boolean;
}

interface Reading {
  memberId: string;
  state: PresenceState;
}

async function read(ctx: Context, memberIds: string[]): Promise<Reading[]> {
  if (memberIds.length === 0) return [];
  const rows = await ctx.db
    .select({ memberId: profiles.id, ...presenceColumns(ctx) })
    .from(profiles)
    .leftJoin(presenceFacts, factsOfProfile)
    .where(isAnyOf(profiles.id, memberIds));
  return rows.map(({ memberId, ...row }) => ({ memberId, state: withStatus(ctx, row) }));
}

/** Those among some members whose state is not the one last announced. */
async function outOfDate(ctx: Context, among: SQL | undefined): Promise<string[]> {
  const { presence, obstacle } = presenceColumns(ctx);
  const differs = sql`(${presence}, ${obstacle}) is distinct from (${presenceFacts.announced}, ${presenceFacts.announcedObstacle})`;
  const rows = await ctx.db
    .select({ id: profiles.id })
    .from(profiles)
    .leftJoin(presenceFacts, factsOfProfile)
    .where(and(among, differs));
  return rows.map(({ id }) => id);
}

/** The announced state rests on something that runs out: a lease, a day's cap, a recent failure. */
const isPerishable = or(
  eq(presenceFacts.announced, 'busy'),
  isNotNull(presenceFacts.announcedObstacle),
  and(eq(presenceFacts.announced, 'active'), eq(profiles.type, 'person')),
);

/** Resolves to whose state is news. */
async function renew(ctx: Context, seen: SignedIn[]): Promise<string[]> {
  if (seen.length === 0) return [];
  const theirs = isAnyOf(
    profiles.id,
    seen.map(({ id }) => id),
  );
  // A directory fetched between two sweeps can show an Away that was never announced, and it needs undoing too.
  const before = await outOfDate(ctx, theirs);
  await renewLeases(
    ctx,
    seen.map(({ sessionId }) => sessionId),
  );
  return [...before, ...(await outOfDate(ctx, theirs))];
}

async function affectedByCredits(ctx: Context, workspaceIds: string[]): Promise<string[]> {
  if (workspaceIds.length === 0) return [];
  const theirAgents = ctx.db
    .select({ id: agents.id })
    .from(agents)
    .where(isAnyOf(agents.workspaceId, workspaceIds));
  return outOfDate(ctx, inArray(profiles.id, theirAgents));
}

async function announce(ctx: Context, news: Reading[]): Promise<void> {
  if (news.length === 0) return;
  const states = new Map(
    news.map(({ memberId, state }) => [memberId, { ...state, presenceVersion: state.presenceVersion + 1 }]),
  );
  await ctx.db
    .insert(presenceFacts)
    .values(
      [...states].map(([memberId, { presence, obstacle, presenceVersion }]) => ({
        memberId,
        announced: presence,
        announcedObstacle: obstacle,
        announcements: presenceVersion,
      })),
    )
    .onConflictDoUpdate({
      target: presenceFacts.memberId,
      set: {
        announced: sql`excluded.announced`,
        announcedObstacle: sql`excluded.announced_obstacle`,
        announcements: sql`excluded.announcements`,
      },
    });

  const listed = await ctx.db
    .select({ workspaceId: memberships.workspaceId, memberId: memberships.memberId })
    .from(memberships)
    .where(and(isAnyOf(memberships.memberId, [...states.keys()]), isNull(memberships.leftAt)));

  const packets = new Map<string, PresenceChange[]>();
  for (const entry of listed) {
    const state = states.get(entry.memberId);
    const packet = packets.get(entry.workspaceId) ?? [];
    if (state) packet.push({ ...entry, ...state });
    packets.set(entry.workspaceId, packet);
  }
  for (const [id, packet] of packets) publish(ctx, rooms.workspace(id), 'presence', packet);
}

/** Stores what was gathered, and sends each workspace one packet with whatever is news. */
export function settle(ctx: Context, { seen, changed, billed, sweep }: Gathered): Promise<void> {
  return transact(ctx, async (open) => {
    await lockName(open, 'presence');
    // Leases are renewed and judged at one instant, so that a stall in between makes nobody away.
    const now = open.clock.now();
    const ctx: Context = {
      ...open,
      clock: { now: () => now, after: (ms, run) => open.clock.after(ms, run) },
    };
    const news = [
      ...changed,
      ...(await renew(ctx, seen)),
      ...(await affectedByCredits(ctx, billed)),
      ...(sweep ? [...(await clearExpiredStatuses(ctx)), ...(await outOfDate(ctx, isPerishable))] : []),
    ];
    await announce(ctx, await read(ctx, news));
  });
}
