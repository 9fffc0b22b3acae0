import type { AgentFile, TextState } from '@aiteam/contract/agent-files';
import { boolean, index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { ofAgent } from '../agents/tables';
import { inChannel } from '../channels/tables';
import { instant, tsvector } from '../platform/database/columns';
import { tasks } from '../tasks/tables';
import { profileId } from '../users/tables';

/**
 * Stored bytes and what was read from them. They never change, so versions and copies share them. Nothing
 * cascades to here: a row that no version names is how bytes are found once their file is gone.
 */
export const contents = pgTable('agent_file_contents', {
  key: uuid().primaryKey(),
  sizeBytes: integer().notNull(),
  mimeType: text().notNull(),
  textState: text().$type<TextState>().notNull(),
  pageCount: integer().notNull(),
  isEditable: boolean().notNull(),
});

export const passages = pgTable(
  'agent_file_passages',
  {
    contentKey: uuid()
      .notNull()
      .references(() => contents.key, { onDelete: 'cascade' }),
    position: integer().notNull(),
    text: text().notNull(),
    tokens: tsvector().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.contentKey, table.position] }),
    index().using('gin', table.tokens),
  ],
);

export const agentFiles = pgTable(
  'agent_files',
  {
    id: uuid().primaryKey(),
    agentId: ofAgent(),
    /** The private home of the run that made it. Null for a shared file. */
    homeId: inChannel(),
    kind: text().$type<AgentFile['kind']>().notNull(),
    fileName: text().notNull(),
    nameKey: text().notNull(),
    nameTokens: tsvector().notNull(),
    /** The newest version. Ids sort by time, so this also orders files by their last change. */
    versionId: uuid().notNull(),
    contentKey: uuid().notNull(),
  },
  (table) => [
    unique().on(table.agentId, table.kind, table.nameKey, table.homeId).nullsNotDistinct(),
    index().on(table.agentId, table.versionId),
    index().on(table.contentKey),
  ],
);

const ofFile = () =>
  uuid()
    .notNull()
    .references(() => agentFiles.id, { onDelete: 'cascade' });

export const versions = pgTable(
  'agent_file_versions',
  {
    id: uuid().primaryKey(),
    fileId: ofFile(),
    number: integer().notNull(),
    contentKey: uuid()
      .notNull()
      .references(() => contents.key),
    /** The ending that the file had, since a replacement can change its format. */
    ending: text().notNull(),
    authorId: profileId().notNull(),
    restoredFrom: integer(),
    createdAt: instant().notNull(),
  },
  (table) => [unique().on(table.fileId, table.number), index().on(table.contentKey)],
);

/** The files that a run has read or found so far, from which its answers take their sources. */
export const sightings = pgTable(
  'agent_file_sightings',
  {
    runId: uuid().notNull(),
    fileId: ofFile(),
    page: integer().notNull(),
    wasRead: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.runId, table.fileId] }), index().on(table.fileId)],
);

export const sources = pgTable(
  'agent_file_sources',
  {
    id: uuid().primaryKey(),
    /** A message in a channel, or a comment on a task. */
    answerId: uuid().notNull(),
    channelId: inChannel(),
    taskId: uuid().references(() => tasks.id, { onDelete: 'cascade' }),
    fileId: ofFile(),
    page: integer().notNull(),
  },
  (table) => [
    index().on(table.channelId, table.id),
    index().on(table.taskId, table.id),
    index().on(table.answerId),
    index().on(table.fileId),
  ],
);

export type ContentRow = typeof contents.$inferSelect;
export type FileRow = typeof agentFiles.$inferSelect;
export type VersionRow = typeof versions.$inferSelect;
