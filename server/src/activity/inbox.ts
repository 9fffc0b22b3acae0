import type { activityApi, ActivityItem } from '@aiteam/contract/activity';
import type { QueryOf } from '@aiteam/contract/endpoint';
import type { List } from '@aiteam/contract/fields';
import type { TaskEvent } from '@aiteam/contract/tasks';
import { and, desc, eq, gt, inArray, isNull, lt, lte, or, type SQL } from 'drizzle-orm';
import { inReadableChannel } from '../channels/policy';
import { accessWorkspace } from '../members/policy';
import { messagesById } from '../messages/present';
import { messages } from '../messages/tables';
import type { Person } from '../platform/actor';
import type { Context } from '../platform/context';
import { isAnyOf, when } from '../platform/database/columns';
import { byId, toPage } from '../platform/lists';
import { taskEvents, tasks } from '../tasks/tables';
import { announceActivity } from './announce';
import { activityItems } from './tables';

const isUnread = gt(activityItems.unreadCount, 0);

async function accessInbox(ctx: Context, actor: Person, workspaceId: string): Promise<SQL | undefined> {
  await accessWorkspace(ctx, actor, workspaceId);
  return and(
    eq(activityItems.userId, actor.id),
    eq(activityItems.workspaceId, workspaceId),
    or(isNull(activityItems.channelId), inReadableChannel(actor, workspaceId, activityItems.channelId)),
  );
}

export async function listActivity(
  ctx: Context,
  actor: Person,
  workspaceId: string,
  { cursor, limit }: QueryOf<typeof activityApi.list>,
): Promise<List<ActivityItem>> {
  const rows = await ctx.db
    .select()
    .from(activityItems)
    .where(
      and(
        await accessInbox(ctx, actor, workspaceId),
        when(cursor, (id) => lt(activityItems.latestId, id)),
      ),
    )
    .orderBy(desc(activityItems.latestId))
    .limit(limit + 1);
  const page = toPage(rows, limit, ({ latestId }) => latestId);
  const latestIds = page.items.map(({ latestId }) => latestId);
  const shownMessages = await messagesById(ctx, latestIds);
  const shownTasks = byId(
    await ctx.db
      .select({ id: taskEvents.id, event: taskEvents, task: tasks })
      .from(taskEvents)
      .innerJoin(tasks, eq(tasks.id, taskEvents.taskId))
      .where(isAnyOf(taskEvents.id, latestIds)),
  );

  const items = page.items.flatMap(({ kind, latestId, ...row }): ActivityItem[] => {
    const common = { ...row, unread: row.unreadCount > 0 };
    const [message, update] = [shownMessages.get(latestId), shownTasks.get(latestId)];
    if (kind !== 'task') return message ? [{ ...common, kind, message }] : [];
    return update ? [{ ...common, kind, task: update.task, event: update.event as TaskEvent }] : [];
  });
  return { ...page, items };
}

export async function countUnreadActivity(ctx: Context, actor: Person, workspaceId: string): Promise<number> {
  return ctx.db.$count(activityItems, and(await accessInbox(ctx, actor, workspaceId), isUnread));
}

export async function markActivityRead(
  ctx: Context,
  actor: Person,
  workspaceId: string,
  refIds?: string[],
): Promise<void> {
  const where = and(
    await accessInbox(ctx, actor, workspaceId),
    isUnread,
    when(refIds, (ids) => isAnyOf(activityItems.refId, ids)),
  );
  const { rowCount } = await ctx.db.update(activityItems).set({ unreadCount: 0 }).where(where);
  if (rowCount) announceActivity(ctx, workspaceId, [{ userId: actor.id }]);
}

/** Reads the rows that show a reply which the person has now seen in its thread. */
export async function markRepliesRead(
  ctx: Context,
  actor: Person,
  rootId: string,
  seq: number,
): Promise<void> {
  const seen = ctx.db
    .select({ id: messages.id })
    .from(messages)
    .where(and(eq(messages.parentId, rootId), lte(messages.seq, seq)));
  const [row] = await ctx.db
    .update(activityItems)
    .set({ unreadCount: 0 })
    .where(and(eq(activityItems.userId, actor.id), isUnread, inArray(activityItems.latestId, seen)))
    .returning();
  if (row) announceActivity(ctx, row.workspaceId, [row]);
}
