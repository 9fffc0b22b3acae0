import type { Obstacle, PresenceChange, PresenceState, Presence } from '@aiteam/contract/presence';
import { and, eq, isNotNull, isNull, or, sql } from 'drizzle-orm';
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
  announced: Presence | null;
  announcedObstacle: Obstacle | null;
}

async function read(ctx: Context, memberIds: string[]): Promise<Reading[]> {
  if (memberIds.length === 0) return [];
  const rows = await ctx.db
    .select({
      memberId: profiles.id,
      announced: presenceFacts.announced,
      announcedObstacle: presenceFacts.announcedObstacle,
      ...presenceColumns(ctx),
    })
    .from(profiles)
    .leftJoin(presenceFacts, factsOfProfile)
    .where(isAnyOf(profiles.id, memberIds));
  return rows.map(({ memberId, announced, announcedObstacle, ...row }) => ({
    memberId,
    announced,
    announcedObstacle,
    state: withStatus(ctx, row),
  }));
}

async function agentsIn(ctx: Context, workspaceIds: string[]): Promise<string[]> {
  if (workspaceIds.length === 0) return [];
  const rows = await ctx.db
    .select({ id: agents.id })
    .from(agents)
    .where(isAnyOf(agents.workspaceId, workspaceIds));
  return rows.map(({ id }) => id);
}

/** The members whose announced state rests on something that runs out: a lease, a day's cap, a recent failure. */
async function perishable(ctx: Context): Promise<string[]> {
  const { announced, announcedObstacle, memberId } = presenceFacts;
  const rows = await ctx.db
    .select({ memberId })
    .from(presenceFacts)
    .innerJoin(profiles, factsOfProfile)
    .where(
      or(
        eq(announced, 'busy'),
        isNotNull(announcedObstacle),
        and(eq(announced, 'active'), eq(profiles.type, 'person')),
      ),
    );
  return rows.map((row) => row.memberId);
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
    const people = seen.map(({ id }) => id);
    // A directory fetched between two sweeps can show an Away that was never announced, and it needs undoing too.
    const before = new Map(
      (await read(ctx, people)).map(({ memberId, state }) => [memberId, state.presence]),
    );
    if (seen.length > 0)
      await renewLeases(
        ctx,
        seen.map(({ sessionId }) => sessionId),
      );

    const certain = new Set([...changed, ...(sweep ? await clearExpiredStatuses(ctx) : [])]);
    const readings = await read(ctx, [
      ...people,
      ...certain,
      ...(await agentsIn(ctx, billed)),
      ...(sweep ? await perishable(ctx) : []),
    ]);
    const isNews = ({
      memberId,
      announced,
      announcedObstacle,
      state: { presence, obstacle },
    }: Reading): boolean =>
      certain.has(memberId) ||
      presence !== announced ||
      obstacle !== announcedObstacle ||
      presence !== (before.get(memberId) ?? presence);
    await announce(ctx, readings.filter(isNews));
  });
}
