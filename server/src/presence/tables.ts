import type { Obstacle, Presence } from '@aiteam/contract/presence';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sessions } from '../auth/tables';
import { instant } from '../platform/database/columns';
import { profileId } from '../users/tables';

/** When each signed-in device was last in the foreground. Signing out removes its row. */
export const deviceLeases = pgTable(
  'device_leases',
  {
    sessionId: uuid()
      .primaryKey()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    userId: uuid().notNull(),
    seenAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const presenceFacts = pgTable(
  'presence_facts',
  {
    memberId: profileId().primaryKey(),
    signedOutAt: instant(),
    appearsAwaySince: instant(),
    statusEmoji: text(),
    statusText: text(),
    statusExpiresAt: instant(),
    /** What workspaces were last told, so that any process can notice what the passing of time has changed. */
    announced: text().$type<Presence>(),
    announcedObstacle: text().$type<Obstacle>(),
    announcements: integer().notNull().default(0),
  },
  (table) => [index().on(table.announced), index().on(table.statusExpiresAt)],
);
