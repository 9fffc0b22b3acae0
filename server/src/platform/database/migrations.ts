import { readMigrationFiles } from 'drizzle-orm/migrator';
import { PgDialect, type PgSession } from 'drizzle-orm/pg-core';
import type pg from 'pg';
import { SetupError } from '../errors';
import { assetDirs } from '../paths';
import { databaseOn } from './connection';

const MIGRATION_LOCK = 0x61697465;

const options = { migrationsFolder: assetDirs.migrations };

/** A schema's version is the number of migrations that made it. */
export const latestVersion = (): number => readMigrationFiles(options).length;

export async function schemaVersion(client: pg.ClientBase): Promise<number> {
  const journal = await client.query(`select where to_regclass('drizzle.__drizzle_migrations') is not null`);
  return journal.rowCount
    ? ((await client.query('select from drizzle.__drizzle_migrations')).rowCount ?? 0)
    : 0;
}

/** Processes that start together take turns. */
export async function migrateTo(pool: pg.Pool, version: number): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    if ((await schemaVersion(client)) > latestVersion())
      throw new SetupError('The database was written by a newer release. Upgrade to open it.');
    const session = databaseOn(client)._.session as PgSession;
    await new PgDialect().migrate(readMigrationFiles(options).slice(0, version), session, options);
  } finally {
    await client.query('select pg_advisory_unlock_all()').finally(() => client.release());
  }
}
