import { createWriteStream, existsSync } from 'node:fs';
import { open, readdir, rename, rm } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { getTableName } from 'drizzle-orm';
import pg from 'pg';
import { ZipFile } from 'yazl';
import type { Config } from '../platform/config';
import { schemaVersion } from '../platform/database/migrations';
import { SetupError } from '../platform/errors';
import { filesDir } from '../platform/storage';
import { socketIoAttachments } from '../platform/tables';
import { BATCH_BYTES, FILE_ENTRY, MANIFEST, tableEntry, type Manifest, type Progress } from './format';

async function* linesOf(client: pg.ClientBase, table: string, progress: Progress): AsyncGenerator<string> {
  await client.query(
    `declare copied no scroll cursor for select whole::text from ${pg.escapeIdentifier(table)} as whole`,
  );
  for (let wanted = 1, count = 0; ;) {
    const { rows } = await client.query<{ whole: string }>(`fetch ${wanted} from copied`);
    if (rows.length === 0) break;
    const lines = rows.map(({ whole }) => `${JSON.stringify(whole)}\n`).join('');
    yield lines;
    progress(table, (count += rows.length));
    wanted = Math.ceil(wanted * Math.min(2, BATCH_BYTES / lines.length));
  }
  await client.query('close copied');
}

/** A running server may delete a file after it was listed. */
function emptyIfGone(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

async function* contentOf(path: string, onGone: () => void): AsyncGenerator<Buffer> {
  const file = await open(path).catch(emptyIfGone);
  if (file) yield* file.createReadStream();
  else onGone();
}

async function fill(zip: ZipFile, client: pg.ClientBase, config: Config, progress: Progress): Promise<void> {
  const add = (name: string, compress: boolean, read: () => AsyncIterable<Buffer | string>): void =>
    zip.addReadStreamLazy(name, { compress }, (give) =>
      give(
        null,
        Readable.from(read(), { objectMode: false }).on('error', (error) => zip.emit('error', error)),
      ),
    );

  const { rows } = await client.query<{ name: string }>(
    'select tablename as name from pg_tables where schemaname = current_schema() and tablename <> $1 order by 1',
    [getTableName(socketIoAttachments)],
  );
  const manifest: Manifest = {
    schemaVersion: await schemaVersion(client),
    createdAt: new Date().toISOString(),
    tables: rows.map(({ name }) => name),
    deletedMeanwhile: [],
  };
  if (manifest.schemaVersion === 0)
    throw new SetupError('There is no data to back up. Check DATA_DIR and DATABASE_URL.');
  for (const table of manifest.tables) add(tableEntry(table), true, () => linesOf(client, table, progress));

  // Listed after the snapshot was taken, and a file is stored before the row that names it.
  const folder = filesDir({ config });
  const names = (await readdir(folder, { recursive: true }).catch(emptyIfGone)) ?? [];
  const entries = names
    .map((name) => `files/${name.replaceAll('\\', '/')}`)
    .filter((name) => FILE_ENTRY.test(name));
  for (const [index, entry] of entries.entries()) {
    add(entry, false, () => {
      progress('files', index + 1);
      return contentOf(`${config.DATA_DIR}/${entry}`, () => manifest.deletedMeanwhile.push(entry));
    });
  }
  add(MANIFEST, true, () => Readable.from([JSON.stringify(manifest)]));
  zip.end();
}

/** Writes the database as it was at one moment, and the files. `path` appears only when it is whole. */
export async function backUp(pool: pg.Pool, config: Config, path: string, progress: Progress): Promise<void> {
  if (existsSync(path)) throw new SetupError(`${path} exists already. Choose another name.`);
  const draft = `${path}.partial`;
  const client = await pool.connect();
  try {
    await client.query('begin isolation level repeatable read, read only');
    const zip = new ZipFile();
    const output = zip.outputStream as Readable;
    zip.on('error', (error: Error) => output.destroy(error));
    await fill(zip, client, config, progress);
    await pipeline(output, createWriteStream(draft, { mode: 0o600, flush: true }));
    await rename(draft, path);
  } finally {
    client.release(true);
    await rm(draft, { force: true });
  }
}
