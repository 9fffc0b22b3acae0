import { boolean, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { inChannel } from '../channels/tables';
import { instant } from '../platform/database/columns';
import { profileId } from '../users/tables';

/** Only running calls have a row. Changes to one take turns under its channel's lock. */
export const calls = pgTable('calls', {
  id: uuid().primaryKey(),
  channelId: inChannel().notNull().unique(),
  startedBy: profileId().notNull(),
  startedAt: instant().notNull(),
  version: integer().notNull().default(0),
});

export const callPeers = pgTable(
  'call_peers',
  {
    id: uuid().primaryKey(),
    callId: uuid()
      .notNull()
      .references(() => calls.id, { onDelete: 'cascade' }),
    memberId: profileId().notNull(),
    socketId: text().notNull(),
    muted: boolean().notNull().default(false),
    /** The call's version when they joined, which orders them. */
    joinedAtVersion: integer().notNull(),
    /** Renewed by the process that holds the socket, so that the others can tell when it has died. */
    seenAt: instant().notNull(),
  },
  (table) => [unique().on(table.callId, table.memberId), index().on(table.socketId)],
);

export type CallRow = typeof calls.$inferSelect;
