import { index, pgTable, unique, uuid } from 'drizzle-orm/pg-core';
import { ofMessage } from '../messages/tables';
import { instant } from '../platform/database/columns';
import { profileId } from '../users/tables';

export const savedItems = pgTable(
  'saved_items',
  {
    id: uuid().primaryKey(),
    userId: profileId().notNull(),
    messageId: ofMessage().notNull(),
    savedAt: instant().notNull(),
  },
  (table) => [unique().on(table.messageId, table.userId), index().on(table.userId, table.id)],
);
