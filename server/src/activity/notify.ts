import { and, eq, exists, isNull, or, sql, type SQL } from 'drizzle-orm';
import { isOpenTo } from '../channels/policy';
import { channels } from '../channels/tables';
import { memberships } from '../members/tables';
import { timestamp } from '../platform/clock';
import type { Context } from '../platform/context';
import { prepared } from '../platform/database/connection';
import { announceActivity } from './announce';
import { activityItems, type ActivityRow } from './tables';

type Update = Pick<ActivityRow, 'workspaceId' | 'channelId' | 'kind' | 'refId' | 'latestId'>;

// One kept statement, since every mention and reply runs it while its channel is locked.
const putInInboxes = prepared((db) => {
  const given = <Value>(name: string, type: string): SQL.Aliased<Value> =>
    sql<Value>`${sql.placeholder(name)}::${sql.raw(type)}`.as(name);
  const channelId = sql`${sql.placeholder('channelId')}::uuid`;
  const canSee = exists(
    db
      .select({ id: channels.id })
      .from(channels)
      .where(and(eq(channels.id, channelId), isOpenTo(memberships.memberId, 'person'))),
  );
  const rows = db
    .select({
      id: sql<string>`gen_random_uuid()`.as('id'),
      userId: memberships.memberId,
      workspaceId: memberships.workspaceId,
      channelId: given<string>('channelId', 'uuid'),
      kind: given<Update['kind']>('kind', 'text'),
      refId: given<string>('refId', 'uuid'),
      latestId: given<string>('latestId', 'uuid'),
      unreadCount: sql<number>`1`.as('unreadCount'),
      createdAt: given<string>('createdAt', 'timestamptz'),
    })
    .from(memberships)
    .where(
      and(
        eq(memberships.workspaceId, sql.placeholder('workspaceId')),
        eq(memberships.memberId, sql`any(${sql.placeholder('memberIds')})`),
        eq(memberships.memberType, 'person'),
        isNull(memberships.leftAt),
        or(isNull(channelId), canSee),
      ),
    );
  return db
    .insert(activityItems)
    .select(rows)
    .onConflictDoUpdate({
      target: [activityItems.refId, activityItems.kind, activityItems.userId],
      set: {
        latestId: sql`excluded.latest_id`,
        createdAt: sql`excluded.created_at`,
        unreadCount: sql`${activityItems.unreadCount} + 1`,
      },
    })
    .returning({ userId: activityItems.userId })
    .prepare('put_in_inboxes');
});

/** Puts an update in the inbox of each person named who can see it, other than the one who caused it. */
export async function notify(
  ctx: Context,
  causedBy: string,
  named: (string | null | undefined)[],
  update: Update,
): Promise<void> {
  const memberIds = named.flatMap((id) => (id && id !== causedBy ? [id] : []));
  if (memberIds.length === 0) return;
  const readers = await putInInboxes(ctx.db).execute({
    ...update,
    memberIds,
    createdAt: timestamp(ctx.clock),
  });
  announceActivity(ctx, update.workspaceId, readers);
}
