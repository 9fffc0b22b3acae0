import type { ErrorCode, ErrorEnvelope } from '@aiteam/contract/errors';
import type * as z from 'zod';

/** A refusal that the caller is told about. The app translates the code; scripts and models read the message. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }

  toEnvelope(): ErrorEnvelope {
    return { error: { code: this.code, message: this.message, details: this.details } };
  }
}

/** A fault in how the server is set up. The command prints it as one line, without a stack. */
export class SetupError extends Error {}

/** Also the answer for what the caller may not see, so that its existence does not leak. */
export const notFound = (what: string): AppError => new AppError('not_found', `${what} not found`);

export const forbidden = (reason: string): AppError => new AppError('forbidden', reason);

export const invalidField = (path: string, message: string): AppError =>
  new AppError('invalid_input', `${path}: ${message}`, { issues: [{ path, message }] });

export const limitReached = (what: string, limit: number): AppError =>
  new AppError('limit_reached', `At most ${limit} ${what}`, { limit });

export function found<T>(value: T | null | undefined, what: string): T {
  if (value === null || value === undefined) throw notFound(what);
  return value;
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues
    .slice(0, 10)
    .map(({ path, message }) => ({ path: path.join('.'), message }));
  const summary = issues.map(({ path, message }) => (path ? `${path}: ${message}` : message)).join('; ');
  throw new AppError('invalid_input', summary, { issues });
}
