import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { lock } from 'proper-lockfile';
import { SECOND } from '../clock';
import { SetupError } from '../errors';
import type { OpenPool } from './connection';
import { Engine } from './embedded-engine';
import type { EmbeddedOptions } from './embedded.worker';

const LOCK_STALE_MS = 5 * SECOND;

/** Two processes in one folder would corrupt it. A killed server's lock goes stale, so a restart waits for that. */
async function lockFolder(dataDir: string): Promise<() => Promise<void>> {
  const retries = { retries: 14, factor: 1, minTimeout: SECOND / 2 };
  return lock(dataDir, { lockfilePath: join(dataDir, 'database.lock'), stale: LOCK_STALE_MS, retries }).catch(
    (error: NodeJS.ErrnoException) => {
      if (error.code !== 'ELOCKED') throw error;
      throw new SetupError(
        `The data folder ${dataDir} is in use by another server. Stop it, or set DATA_DIR.`,
      );
    },
  );
}

/** Built aside and then renamed, so that an interrupted first start leaves no half-made database. */
async function createDatabase({ dir, syncs }: EmbeddedOptions): Promise<void> {
  const draft = `${dir}.new`;
  await rm(draft, { recursive: true, force: true });
  await mkdir(draft);
  const engine = new Engine({ dir: draft, syncs });
  await engine.start();
  await engine.stop();
  await rename(draft, dir);
}

export async function openEmbedded(dataDir: string): Promise<OpenPool & { syncCount(): number }> {
  const unlock = await lockFolder(dataDir);
  const options = { dir: join(dataDir, 'database'), syncs: new Int32Array(new SharedArrayBuffer(4)) };
  if (!existsSync(options.dir)) await createDatabase(options);
  const engine = new Engine(options);
  await engine.start();

  const pool = new pg.Pool({
    max: 1,
    pipeline: true,
    idleTimeoutMillis: 0,
    connectionTimeoutMillis: 30 * SECOND,
    user: 'postgres',
    database: 'postgres',
    ssl: false,
    stream: () => engine.newSocket(),
    // The pool replaces a client after an error, but the session keeps that client's prepared statements.
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- the pool awaits it, which its types omit
    onConnect: (client) => client.query('rollback; deallocate all'),
  });
  // The query in flight reports a lost connection.
  pool.on('connect', (client) => client.on('error', () => undefined));

  return {
    pool,
    syncCount: () => Atomics.load(options.syncs, 0),
    async close() {
      await pool.end();
      await engine.stop();
      await unlock();
    },
  };
}
