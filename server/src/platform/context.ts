import type pg from 'pg';
import type { Clock } from './clock';
import type { Config } from './config';
import { databaseOn, planKeeperOn, sqlState, type Database } from './database/connection';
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
  transaction?: Transaction;
  keepsPlans?: boolean;
}

interface Transaction {
  client: pg.PoolClient;
  /** What waits for the commit. */
  effects: (() => void)[];
  /** The first failure of a statement that was sent ahead. Those after it fail only because of it. */
  fault?: Error;
}

const DEADLOCK = '40P01';
const DEADLOCK_RETRIES = 2;

/**
 * Runs `work` in a transaction, or in the open one, so services compose into one atomic write.
 * Let `work` shadow `ctx`: the embedded database has one connection, and the outer handle would wait for it.
 * `work` runs again after a deadlock, so it must leave effects outside the database to `afterCommit`.
 */
export async function transact<T>(ctx: Context, work: (ctx: Context) => Promise<T>): Promise<T> {
  if (ctx.transaction) return work(ctx);
  for (let attempt = 0; ; attempt++) {
    try {
      return await commitOnce(ctx, work);
    } catch (error) {
      if (sqlState(error) !== DEADLOCK || attempt === DEADLOCK_RETRIES) throw error;
    }
  }
}

async function commitOnce<T>(outer: Context, work: (ctx: Context) => Promise<T>): Promise<T> {
  const client = await outer.pool.connect();
  const transaction: Transaction = { client, effects: [] };
  const ctx = { ...outer, db: (outer.keepsPlans ? planKeeperOn : databaseOn)(client), transaction };
  let result: T;
  try {
    sendAhead(ctx, { text: 'begin' });
    result = await work(ctx);
    const { command } = await client.query('commit');
    // PostgreSQL answers the commit of a failed transaction with a rollback, and no error.
    if (command !== 'COMMIT' || transaction.fault)
      throw new Error('A database error was caught inside a transaction');
  } catch (error) {
    await client.query('rollback').then(() => client.release(), client.release);
    throw transaction.fault ?? error;
  }
  client.release();
  for (const effect of transaction.effects) effect();
  return result;
}

/**
 * Sends a statement whose answer is not needed together with the transaction's next one, which saves a
 * round trip. They still run in order, and if it fails the transaction does.
 */
export function sendAhead({ transaction }: Context, statement: pg.QueryConfig): void {
  if (!transaction) throw new Error('Only a transaction can send ahead');
  const { stream } = transaction.client.connection;
  stream.cork();
  process.nextTick(() => stream.uncork());
  transaction.client.query(statement).catch((error: Error) => (transaction.fault ??= error));
}

/** `Promise.all` for a transaction's reads. It outwaits the rest after a refusal, so that none outlives the transaction. */
export async function together<Reads extends readonly unknown[] | []>(
  reads: Reads,
): Promise<{ -readonly [Index in keyof Reads]: Awaited<Reads[Index]> }> {
  // A Drizzle query runs each time that it is awaited.
  const started = reads.map((read) => Promise.resolve(read));
  await Promise.allSettled(started);
  return Promise.all(started) as never;
}

/**
 * For a hot path that looks rows up by id through many small queries, where planning
 * costs more than running. Each distinct text is kept for good, so none may grow with its input.
 */
export const keepingPlans = (ctx: Context): Context => ({
  ...ctx,
  db: planKeeperOn(ctx.transaction?.client ?? ctx.pool),
  keepsPlans: true,
});

/** Runs `effect` once the open transaction has committed, or at once outside one. */
export function afterCommit(ctx: Context, effect: () => void): void {
  if (ctx.transaction) ctx.transaction.effects.push(effect);
  else effect();
}

/** For work that nobody waits for: a failure is logged, and never stops the process. */
export function inBackground(ctx: Pick<Context, 'log'>, what: string, work: Promise<unknown>): void {
  work.catch((err: unknown) => ctx.log.error({ err }, `${what} failed`));
}
