import { DrizzleQueryError } from 'drizzle-orm';
import { destination, pino, type Logger } from 'pino';
import type { Config } from './config';

export type { Logger };

/** Errors from libraries carry query parameters and request bodies, so only these fields are logged. */
function describeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) return { ...describeError(error.cause), query: error.query };
  if (!(error instanceof Error)) return { type: typeof error };
  return { type: error.name, code: 'code' in error ? error.code : undefined, stack: error.stack };
}

// A buffered log is flushed at exit, and that never ends if its reader has gone.
export const createLogger = (config: Config): Logger =>
  pino({ level: config.LOG_LEVEL, serializers: { err: describeError } }, destination({ sync: true }));
