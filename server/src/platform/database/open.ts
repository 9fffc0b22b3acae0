import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type pg from 'pg';
import { MINUTE, systemClock } from '../clock';
import type { Config } from '../config';
import { SetupError } from '../errors';
import type { Logger } from '../log';
import { assetDirs } from '../paths';
import { repeat } from '../schedule';
import { databaseOn, type OpenPool } from './connection';
import { openEmbedded } from './embedded';
import { openPostgres } from './postgres';
import { tidyEmbedded } from './upkeep';

const MIGRATION_LOCK = 0x61697465;

/** Opens PostgreSQL when `DATABASE_URL` is set, else the embedded database, and brings it up to date. */
export async function openDatabase(config: Config, log: Logger): Promise<OpenPool> {
  const opened = config.DATABASE_URL
    ? await openPostgres(config.DATABASE_URL, log)
    : await openTidied(config, log);
  try {
    await applyMigrations(opened.pool);
  } catch (error) {
    await opened.close();
    throw error;
  }
  return opened;
}

async function openTidied(config: Config, log: Logger): Promise<OpenPool> {
  const { pool, close } = await openEmbedded(config.DATA_DIR);
  pool.on('error', (err) => log.warn({ err }, 'database connection lost'));
  const stopTidying = repeat({ clock: systemClock, log }, 'database upkeep', MINUTE, () =>
    tidyEmbedded(pool),
  );
  return { pool, close: () => stopTidying().then(close) };
}

async function applyMigrations(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  const options = { migrationsFolder: assetDirs.migrations };
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(databaseOn(client), options);
    const applied = await client.query('select 1 from drizzle.__drizzle_migrations');
    if (applied.rows.length > readMigrationFiles(options).length) {
      throw new SetupError('The database was written by a newer release. Upgrade to open it.');
    }
  } finally {
    await client.query('select pg_advisory_unlock_all()').finally(() => client.release());
  }
}
