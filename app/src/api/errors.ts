import type { ErrorCode } from '@aiteam/contract/errors';

/** The server's codes, and the ways in which a call ends with no answer. */
export type FailureCode = ErrorCode | 'offline' | 'timeout' | 'cancelled';

export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    readonly details: Record<string, unknown> = {},
    message: string = code,
  ) {
    super(message);
  }
}

export function hasCode(error: unknown, ...codes: FailureCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the server said that the caller cannot have this, so that a cached copy must not be shown. */
export const isRefusal = (error: unknown): boolean => hasCode(error, 'not_found', 'forbidden', 'admin_only');
