import type pg from 'pg';
import type { Clock } from './clock';
import type { Config } from './config';
import { databaseOn, sqlState, type Database } from './database/connection';
import type { Logger } from './log';
import type { Io } from './socket-types';

/** What every service function takes first. */
export interface Context {
  config: Config;
  clock: Clock;
  log: Logger;
  io: Io;
  /** Refuses while this process cannot hear the others. */
  requireLink(): void;
  pool: pg.Pool;
  db: Database;
  /** Signs file links. Processes that share a data folder share it. */
  secret: string;
  listeners: Map<object, ((ctx: Context, event: never) => Promise<void> | void)[]>;
  /** What waits for the open transaction to commit; absent outside one. */
  pendingEffects?: (() => void)[];
}

const DEADLOCK = '40P01';
const DEADLOCK_RETRIES = 2;

/**
 * Runs `work` in a transaction, or in the open one, so services compose into one atomic write.
 * Let `work` shadow `ctx`: the embedded database has one connection, and the outer handle would wait for it.
 * `work` runs again after a deadlock, so it must leave effects outside the database to `afterCommit`.
 */
export async function transact<T>(ctx: Context, work: (ctx: Context) => Promise<T>): Promise<T> {
  if (ctx.pendingEffects) return work(ctx);
  for (let attempt = 0; ; attempt++) {
    try {
      return await commitOnce(ctx, work);
    } catch (error) {
      if (sqlState(error) !== DEADLOCK || attempt === DEADLOCK_RETRIES) throw error;
    }
  }
}

async function commitOnce<T>(ctx: Context, work: (ctx: Context) => Promise<T>): Promise<T> {
  const client = await ctx.pool.connect();
  const pendingEffects: (() => void)[] = [];
  let result: T;
  try {
    await client.query('begin');
    result = await work({ ...ctx, db: databaseOn(client), pendingEffects });
    const { command } = await client.query('commit');
    // PostgreSQL answers the commit of a failed transaction with a rollback, and no error.
    if (command !== 'COMMIT') throw new Error('A database error was caught inside a transaction');
  } catch (error) {
    await client.query('rollback').then(() => client.release(), client.release);
    throw error;
  }
  client.release();
  for (const effect of pendingEffects) effect();
  return result;
}

/** Runs `effect` once the open transaction has committed, or at once outside one. */
export function afterCommit(ctx: Context, effect: () => void): void {
  if (ctx.pendingEffects) ctx.pendingEffects.push(effect);
  else effect();
}

/** For work that nobody waits for: a failure is logged, and never stops the process. */
export function inBackground(ctx: Pick<Context, 'log'>, what: string, work: Promise<unknown>): void {
  work.catch((err: unknown) => ctx.log.error({ err }, `${what} failed`));
}
