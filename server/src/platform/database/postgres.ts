import pg from 'pg';
import { SECOND } from '../clock';
import { SetupError } from '../errors';
import type { Logger } from '../log';
import { sqlState, type OpenPool } from './connection';

export function createPool(
  url: string,
  log: Logger,
  { max, settings }: { max: number; settings: string },
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max,
    options: settings,
    pipeline: true,
    keepAlive: true,
    connectionTimeoutMillis: 10 * SECOND,
  });
  // An idle client that loses its connection emits an error, which would end the process unless heard.
  pool.on('error', (err) => log.warn({ err }, 'database connection lost'));
  // The query in flight reports a lost connection; between queries of a transaction, the next one does.
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

export async function openPostgres(url: string, log: Logger): Promise<OpenPool> {
  // Compiling our short queries takes longer than running them.
  const pool = createPool(url, log, { max: 10, settings: '-c jit=off' });
  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    const cause = (error instanceof Error && error.message) || sqlState(error);
    throw new SetupError(`Cannot reach the database in DATABASE_URL: ${cause}`);
  }
  return { pool, close: () => pool.end() };
}
