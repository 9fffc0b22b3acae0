import { basename } from 'node:path';
import { Readable } from 'node:stream';
import pg from 'pg';
import type { Config } from '../platform/config';
import { latestVersion, migrateTo, schemaVersion } from '../platform/database/migrations';
import { SetupError } from '../platform/errors';
import { writeStoredFile } from '../platform/storage';
import type { Archive } from './archive';
import type { Progress } from './format';

const FOREIGN_KEYS = `
  select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
    format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
  from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`;

const COLUMNS = `
  select quote_ident(attname) as name, pg_get_serial_sequence($1::text, attname) as sequence
  from pg_attribute where attrelid = $1::text::regclass and attnum > 0 and not attisdropped and attgenerated = ''`;

async function withClient<T>(pool: pg.Pool, work: (client: pg.PoolClient) => Promise<T>): Promise<T> {
  const client = await pool.connect();
  // Ending the connection rolls back whatever is unfinished.
  return work(client).finally(() => client.release(true));
}

async function checkIsUnused(client: pg.ClientBase, wantedVersion: number): Promise<void> {
  const version = await schemaVersion(client);
  if (version === 0) return;
  if (version > wantedVersion || (await client.query('select from profiles limit 1')).rowCount)
    throw new SetupError(
      'This database is already in use. Restore into a new DATA_DIR, or an empty DATABASE_URL.',
    );
}

async function loadTable(
  client: pg.ClientBase,
  archive: Archive,
  table: string,
  progress: Progress,
): Promise<void> {
  const name = pg.escapeIdentifier(table);
  const { rows: columns } = await client.query<{ name: string; sequence: string | null }>(COLUMNS, [name]);
  const list = columns.map((column) => column.name).join(', ');
  const insert = `insert into ${name} (${list}) overriding system value select ${list} from unnest($1::${name}[])`;
  let count = 0;
  for await (const rows of archive.rows(table)) {
    await client.query(insert, [rows]);
    progress(table, (count += rows.length));
  }
  for (const column of columns.filter(({ sequence }) => sequence))
    await client.query(`select setval($1, max(${column.name})) from ${name}`, [column.sequence]);
}

/** Rows refer to each other in every direction, so the references are checked once, at the end. */
async function loadTables(client: pg.ClientBase, archive: Archive, progress: Progress): Promise<void> {
  await client.query('begin');
  const { rows: keys } = await client.query<{ drop: string; add: string }>(FOREIGN_KEYS);
  for (const { drop } of keys) await client.query(drop);
  for (const table of archive.manifest.tables) await loadTable(client, archive, table, progress);
  for (const { add } of keys) await client.query(add);
  await client.query('analyze');
  await client.query('commit');
}

/** The rows go in last and in one transaction, so an interrupted restore can be run again. */
export async function restore(
  pool: pg.Pool,
  config: Config,
  archive: Archive,
  progress: Progress,
): Promise<void> {
  const version = archive.manifest.schemaVersion;
  if (version > latestVersion())
    throw new SetupError('This backup was made by a newer release. Upgrade to restore it.');
  await withClient(pool, (client) => checkIsUnused(client, version));
  await archive.verify();

  for (const [index, entry] of archive.files.entries()) {
    await writeStoredFile({ config }, basename(entry), Readable.from(archive.read(entry)));
    progress('files', index + 1);
  }
  await migrateTo(pool, version);
  await withClient(pool, (client) => loadTables(client, archive, progress));
}
