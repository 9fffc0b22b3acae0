import type { MemberType } from '@aiteam/contract/members';
import type { MentionLabel, Notice, Reaction } from '@aiteam/contract/messages';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { inChannel } from '../channels/tables';
import { idList, instant, tsvector } from '../platform/database/columns';

/**
 * Every write here holds its channel's row lock. Only the channel is a foreign key: each further one
 * would cost a look-up per message sent, and authors, parents and quoted messages are never removed.
 */
export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    workspaceId: uuid().notNull(),
    channelId: inChannel().notNull(),
    seq: integer().notNull(),
    revision: integer().notNull(),
    clientId: text().notNull(),
    authorId: uuid().notNull(),
    authorType: text().$type<MemberType>().notNull(),
    text: text().notNull(),
    searchTokens: tsvector().notNull(),
    notice: jsonb().$type<Notice>(),
    withoutModel: boolean().notNull().default(false),
    parentId: uuid(),
    replyCount: integer().notNull().default(0),
    lastReplyId: uuid(),
    lastReplyAt: instant(),
    quotedId: uuid(),
    mentionLabels: jsonb().$type<MentionLabel[]>().notNull().default([]),
    attachmentIds: idList(),
    reactions: jsonb().$type<Reaction[]>().notNull().default([]),
    taskIds: idList(),
    pinned: boolean().notNull().default(false),
    /** A deleted message keeps an empty row, so that clients can catch up and a resend stays a duplicate. */
    deleted: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    editedAt: instant(),
  },
  (table) => [
    unique().on(table.channelId, table.seq),
    unique().on(table.channelId, table.authorId, table.clientId),
    index().on(table.channelId, table.revision),
    // Unread messages are counted from this alone, without reading their rows.
    index('messages_countable_index')
      .on(table.channelId, table.seq, table.authorId, table.parentId)
      .where(sql`not ${table.deleted} and ${table.notice} is null`),
    index().using('gin', table.searchTokens),
    index()
      .on(table.parentId, table.seq)
      .where(sql`${table.parentId} is not null`),
    index()
      .on(table.quotedId)
      .where(sql`${table.quotedId} is not null`),
    index('messages_pinned_index')
      .on(table.channelId, table.seq)
      .where(sql`${table.pinned}`),
    index()
      .on(table.channelId, table.lastReplyId)
      .where(sql`${table.lastReplyId} is not null`),
  ],
);

/** A column for rows that go when their message's channel does. */
export const ofMessage = () => uuid().references(() => messages.id, { onDelete: 'cascade' });

export type MessageRow = typeof messages.$inferSelect;
