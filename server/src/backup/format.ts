// A backup is a zip: `backup.json`, one `tables/<name>.jsonl` for each table, and the stored files under `files/`.
// Each line of a table is a JSON string holding one row in PostgreSQL's own text form, which loses nothing.
import * as z from 'zod';

export const MANIFEST = 'backup.json';

export const Manifest = z.object({
  /** Restoring rebuilds this version of the schema, and the next start migrates it like any other. */
  schemaVersion: z.int().positive(),
  createdAt: z.string(),
  tables: z.array(z.string()),
  /** Entries that are empty, because a running server deleted their files before they were read. */
  deletedMeanwhile: z.array(z.string()).default([]),
});
export type Manifest = z.infer<typeof Manifest>;

export const tableEntry = (table: string): string => `tables/${table}.jsonl`;

export const FILE_ENTRY = /^files\/[0-9a-f]{2}\/[0-9a-f-]{36}$/;

/** Rows move in batches of about this size, however large each is. */
export const BATCH_BYTES = 4 * 1024 * 1024;

/** Is told how much of one part has been copied. */
export type Progress = (part: string, count: number) => void;
