// A deleted workspace is closed at once, and its history goes in short steps: one cascade through a
// million messages would hold the embedded database's only connection for a minute.
import { setTimeout as pause } from 'node:timers/promises';
import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { activityItems } from '../activity/tables';
import { channels } from '../channels/tables';
import { ledger } from '../credits/tables';
import { memberships } from '../members/tables';
import { messages } from '../messages/tables';
import { SECOND } from '../platform/clock';
import { transact, type Context } from '../platform/context';
import { isAnyOf } from '../platform/database/columns';
import { lockName } from '../platform/database/locks';
import type { Stop } from '../platform/module';
import { repeat } from '../platform/schedule';
import { presenceFacts } from '../presence/tables';
import { runs } from '../runs/tables';
import { tasks } from '../tasks/tables';
import { profiles } from '../users/tables';
import { workspaces } from './tables';

export const PURGED_AT_ONCE = 1000;
/** Between steps, so that other people's requests get the connection. */
const PAUSE_MS = 50;

/** The tables that grow with use, each with a query for some of the workspace's ids in it. */
function historyOf(workspaceId: string): { table: SQL; ids: SQL }[] {
  const byChannel = sql`select own.id from ${channels}, lateral (
    select id from ${messages} where channel_id = ${channels.id} order by seq limit ${PURGED_AT_ONCE}
  ) as own where ${channels.workspaceId} = ${workspaceId}`;
  return [
    { table: sql`${messages}`, ids: byChannel },
    ...[activityItems, runs, ledger, tasks].map((table) => ({
      table: sql`${table}`,
      ids: sql`select id from ${table} where workspace_id = ${workspaceId}`,
    })),
  ];
}

async function dropRemains(ctx: Context, workspaceId: string): Promise<void> {
  const itsAgents = await ctx.db
    .select({ id: memberships.memberId })
    .from(memberships)
    .where(and(eq(memberships.workspaceId, workspaceId), eq(memberships.memberType, 'agent')));
  await ctx.db.delete(workspaces).where(eq(workspaces.id, workspaceId));

  // An agent's profile outlives the agent for the sake of what it wrote, and all of that is now gone.
  const ids = itsAgents.map(({ id }) => id);
  await lockName(ctx, 'presence');
  await ctx.db.delete(presenceFacts).where(isAnyOf(presenceFacts.memberId, ids));
  await ctx.db.delete(profiles).where(isAnyOf(profiles.id, ids));
}

/** Deletes some of a closed workspace's history or, if little is left, all of it. The caller has locked its row. */
export async function purgeSome(ctx: Context, workspaceId: string): Promise<void> {
  for (const { table, ids } of historyOf(workspaceId)) {
    const { rowCount } = await ctx.db.execute(
      sql`delete from ${table} where id = any(array(${ids} limit ${PURGED_AT_ONCE}))`,
    );
    if (rowCount === PURGED_AT_ONCE) return;
  }
  await dropRemains(ctx, workspaceId);
}

/** Resolves to whether there was anything to do. */
const purgeNext = (ctx: Context): Promise<boolean> =>
  transact(ctx, async (ctx) => {
    const [closed] = await ctx.db
      .select({ id: workspaces.id })
      .from(workspaces)
      .where(isNotNull(workspaces.deletedAt))
      .limit(1)
      .for('update', { skipLocked: true });
    if (closed) await purgeSome(ctx, closed.id);
    return closed !== undefined;
  });

export function startPurging(ctx: Context): Stop {
  let stopped = false;
  const stopRepeating = repeat(ctx, 'purging deleted workspaces', 10 * SECOND, async () => {
    while (!stopped && (await purgeNext(ctx))) await pause(PAUSE_MS);
  });
  return () => {
    stopped = true;
    return stopRepeating();
  };
}
