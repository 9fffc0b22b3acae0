import type { Channel } from '@aiteam/contract/channels';
import { boolean, index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns';
import { profileId } from '../users/tables';
import { inWorkspace } from '../workspaces/tables';

export const channels = pgTable(
  'channels',
  {
    id: uuid().primaryKey(),
    workspaceId: inWorkspace(),
    kind: text().$type<Channel['kind']>().notNull(),
    name: text().notNull().default(''),
    /** Only open channels have one: refusing a private channel's name would reveal it. */
    nameKey: text(),
    topic: text().notNull().default(''),
    isPrivate: boolean().notNull(),
    isDefault: boolean().notNull().default(false),
    /** Sorted, so that two members have one DM. */
    dmMemberIds: uuid().array(),
    archived: boolean().notNull().default(false),
    createdBy: profileId().notNull(),
    memberCount: integer().notNull().default(0),
    /** Spares a channel without agents any look-up for them when a message is sent. */
    agentCount: integer().notNull().default(0),
    lastSeq: integer().notNull().default(0),
    /** Counts every change to a message, so that a client can see a gap and ask for what it missed. */
    revision: integer().notNull().default(0),
    lastMessageAt: instant(),
  },
  (table) => [
    unique().on(table.workspaceId, table.nameKey),
    unique().on(table.workspaceId, table.dmMemberIds),
  ],
);

/** A column for rows that go when their channel does. */
export const inChannel = () => uuid().references(() => channels.id, { onDelete: 'cascade' });

/** A member's place in a channel. For an agent, the seat is its permission to read there. */
export const seats = pgTable(
  'seats',
  {
    channelId: inChannel().notNull(),
    memberId: profileId().notNull(),
    canPost: boolean().notNull().default(true),
    muted: boolean().notNull().default(false),
    lastReadSeq: integer().notNull(),
    lastReadAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.channelId, table.memberId] }), index().on(table.memberId)],
);

export type ChannelRow = typeof channels.$inferSelect;
export type Seat = typeof seats.$inferSelect;
