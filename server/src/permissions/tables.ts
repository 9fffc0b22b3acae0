import type { PermissionSetting } from '@aiteam/contract/permissions';
import { index, json, pgTable, uuid } from 'drizzle-orm/pg-core';
import { ofAgent } from '../agents/tables';
import { inChannel } from '../channels/tables';
import { instant } from '../platform/database/columns';
import { profileId } from '../users/tables';

export const permissionChanges = pgTable(
  'permission_changes',
  {
    id: uuid().primaryKey(),
    agentId: ofAgent(),
    actorId: profileId().notNull(),
    /** Only those who can see this channel see the change. */
    channelId: inChannel(),
    setting: json().$type<PermissionSetting>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.agentId, table.id), index().on(table.channelId)],
);
