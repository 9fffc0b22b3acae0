import type { ActivityItem } from '@aiteam/contract/activity';
import { index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { inChannel } from '../channels/tables';
import { instant } from '../platform/database/columns';
import { profileId } from '../users/tables';
import { inWorkspace } from '../workspaces/tables';

/** One row per person and mention, thread or task. It holds no content, so edits and access apply when it is read. */
export const activityItems = pgTable(
  'activity_items',
  {
    id: uuid().primaryKey(),
    userId: profileId().notNull(),
    workspaceId: inWorkspace(),
    channelId: inChannel(),
    kind: text().$type<ActivityItem['kind']>().notNull(),
    refId: uuid().notNull(),
    /** The message or task event that the row shows. Ids sort by time, so it also orders the inbox. */
    latestId: uuid().notNull(),
    unreadCount: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique().on(table.refId, table.kind, table.userId),
    index().on(table.userId, table.workspaceId, table.latestId),
    index().on(table.workspaceId),
    index().on(table.channelId),
  ],
);

export type ActivityRow = typeof activityItems.$inferSelect;
