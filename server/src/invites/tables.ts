import type { Invite, JoinState } from '@aiteam/contract/invites';
import { boolean, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns';
import { profileId } from '../users/tables';
import { inWorkspace } from '../workspaces/tables';

export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey(),
    workspaceId: inWorkspace(),
    kind: text().$type<Invite['kind']>().notNull(),
    email: text(),
    token: text().notNull().unique(),
    expiresAt: instant().notNull(),
    revoked: boolean().notNull().default(false),
    createdBy: profileId().notNull(),
    /** An email invite works once. */
    usedAt: instant(),
  },
  (table) => [index().on(table.workspaceId), index().on(table.createdBy)],
);

export type InviteRow = typeof invites.$inferSelect;

export const joinRequests = pgTable(
  'join_requests',
  {
    id: uuid().primaryKey(),
    workspaceId: inWorkspace(),
    userId: profileId().notNull(),
    state: text().$type<JoinState>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [unique().on(table.workspaceId, table.userId), index().on(table.userId)],
);
