import { boolean, integer, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { ofMessage } from '../messages/tables';
import { profileId } from '../users/tables';

/** Unfollowing keeps the row, so that others' replies do not make the root's author follow again. */
export const threadFollows = pgTable(
  'thread_follows',
  { rootId: ofMessage().notNull(), memberId: profileId().notNull(), following: boolean().notNull() },
  (table) => [primaryKey({ columns: [table.rootId, table.memberId] })],
);

/** How far a person has read a thread, which can be further than they have read its channel. */
export const threadReads = pgTable(
  'thread_reads',
  { rootId: ofMessage().notNull(), memberId: profileId().notNull(), lastReadSeq: integer().notNull() },
  (table) => [primaryKey({ columns: [table.rootId, table.memberId] })],
);
