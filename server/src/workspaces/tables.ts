import { boolean, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns';
import { profileId } from '../users/tables';

export const workspaces = pgTable('workspaces', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  iconKey: uuid(),
  /** Always the sum of the ledger. */
  creditBalance: integer().notNull().default(0),
  creditFloor: integer().notNull().default(0),
  requiresApproval: boolean().notNull().default(true),
  createdBy: profileId().notNull(),
  createdAt: instant().notNull(),
  /** Set while its history is being purged. By then it has no members. */
  deletedAt: instant(),
});

/** A column for rows that go when their workspace does. */
export const inWorkspace = () =>
  uuid()
    .notNull()
    .references(() => workspaces.id, { onDelete: 'cascade' });
