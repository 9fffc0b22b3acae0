import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type pg from 'pg';

export type Database = NodePgDatabase & { $client: pg.Pool | pg.PoolClient };

export interface OpenPool {
  pool: pg.Pool;
  close(): Promise<void>;
}

const databases = new WeakMap<object, Database>();

export function databaseOn(client: pg.Pool | pg.PoolClient): Database {
  const db = databases.get(client) ?? drizzle({ client, casing: 'snake_case' });
  databases.set(client, db);
  return db;
}

const statementNames = new Map<string, string>();
const keepers = new WeakMap<object, Database>();

/** Names each statement after its text, so that the database keeps the plans of them all. */
export function planKeeperOn(client: pg.Pool | pg.PoolClient): Database {
  function query(config: pg.QueryConfig, values?: unknown[]): Promise<pg.QueryResult> {
    const name = config.name ?? statementNames.get(config.text) ?? `kept_${statementNames.size}`;
    statementNames.set(config.text, name);
    return client.query({ ...config, name }, values);
  }
  const db = keepers.get(client) ?? databaseOn({ query } as pg.PoolClient);
  keepers.set(client, db);
  return db;
}

/** Builds a hot query once per connection, and lets the database keep its plan. */
export function prepared<Query>(build: (db: Database) => Query): (db: Database) => Query {
  const built = new WeakMap<Database, Query>();
  return (db) => {
    const query = built.get(db) ?? build(db);
    built.set(db, query);
    return query;
  };
}

const driverError = (error: unknown): unknown => (error instanceof DrizzleQueryError ? error.cause : error);

/** PostgreSQL's five-character error code, or the system's. */
export function sqlState(error: unknown): string | undefined {
  const cause = driverError(error);
  return cause instanceof Error && 'code' in cause ? String(cause.code) : undefined;
}

export const isUniqueViolation = (error: unknown): boolean => sqlState(error) === '23505';

/** A lost connection (08), exhausted resources (53), a shutdown (57), a failing disk (58) or the system's like. */
export function isUnreachable(error: unknown): boolean {
  if (/^(08|53|57|58|ECONN|EPIPE|ENOSPC|EDQUOT|EFBIG)/.test(sqlState(error) ?? '')) return true;
  // node-postgres gives the first three no code, and PostgreSQL calls a spent disk quota an internal error.
  return /Connection terminated|timeout exceeded when trying to connect|not queryable|could not extend file/.test(
    String(driverError(error)),
  );
}
