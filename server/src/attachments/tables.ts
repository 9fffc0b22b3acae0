import type { AttachmentKind } from '@aiteam/contract/attachments';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { inChannel } from '../channels/tables';
import { instant } from '../platform/database/columns';
import { profileId } from '../users/tables';

export const attachments = pgTable(
  'attachments',
  {
    id: uuid().primaryKey(),
    channelId: inChannel().notNull(),
    /** Null from the upload until its message is sent; until then only the uploader sees it. */
    messageId: uuid(),
    uploaderId: profileId().notNull(),
    fileName: text().notNull(),
    mimeType: text().notNull(),
    kind: text().$type<AttachmentKind>().notNull(),
    sizeBytes: integer().notNull(),
    width: integer(),
    height: integer(),
    fileKey: uuid().notNull(),
    thumbKey: uuid(),
    previewKey: uuid(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.channelId, table.id), index().on(table.messageId)],
);

export type AttachmentRow = typeof attachments.$inferSelect;
