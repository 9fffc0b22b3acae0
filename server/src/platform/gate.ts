import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from './context';
import { isUnreachable } from './database/connection';
import { AppError } from './errors';
import type { SignedIn } from './socket-types';

/** What HTTP and sockets share at the door: who is calling, and whether too often. */
export interface Gate {
  authenticate(token: unknown): Promise<SignedIn>;
  throttle(key: string): Promise<void>;
}

export function rateLimit(points: number, seconds: number): (key: string) => Promise<void> {
  const limiter = new RateLimiterMemory({ points, duration: seconds });
  return async (key) => {
    await limiter.consume(key).catch((refusal: unknown) => {
      if (!(refusal instanceof RateLimiterRes)) throw refusal;
      const details = { limit: points, retryAfterMs: refusal.msBeforeNext };
      throw new AppError('rate_limited', `At most ${points} requests in ${seconds} seconds`, details);
    });
  };
}

/** What to tell the caller. A fault of ours is logged, and its text stays private. */
export function toRefusal(ctx: Context, err: unknown): AppError {
  if (err instanceof AppError) return err;
  ctx.log.error({ err }, 'request failed');
  return isUnreachable(err)
    ? new AppError('unavailable', 'The server cannot reach its storage. Try again shortly')
    : new AppError('internal', 'Something went wrong on the server');
}
