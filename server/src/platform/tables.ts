import { bigserial, customType, pgTable } from 'drizzle-orm/pg-core';
import { sql } from 'drizzle-orm';
import { instant } from './database/columns';

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Where Socket.IO's Postgres adapter parks, for half a minute, a packet that is too large for NOTIFY. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: instant()
    .notNull()
    .default(sql`now()`),
  payload: bytes().notNull(),
});
