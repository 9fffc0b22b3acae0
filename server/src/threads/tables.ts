import { boolean, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { ofMessage } from '../messages/tables';
import { profileId } from '../users/tables';

/** Unfollowing keeps the row, so that others' replies do not make the root's author follow again. */
export const threadFollows = pgTable(
  'thread_follows',
  { rootId: ofMessage().notNull(), memberId: profileId().notNull(), following: boolean().notNull() },
  (table) => [primaryKey({ columns: [table.rootId, table.memberId] })],
);
