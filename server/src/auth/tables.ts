import type { User } from '@aiteam/contract/users';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns';
import { users } from '../users/tables';

const owner = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** A person is who a provider says they are. An email address can change hands, so it never identifies anyone. */
export const identities = pgTable(
  'identities',
  { provider: text().$type<User['authProvider']>().notNull(), subject: text().notNull(), userId: owner() },
  (table) => [primaryKey({ columns: [table.provider, table.subject] }), index().on(table.userId)],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    tokenHash: text().notNull().unique(),
    userId: owner(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
