import type { Cancel } from './clock';
import { inBackground, type Context } from './context';

/** Repeats `work` with a pause between runs, so that two never overlap. Stopping waits for the current run. */
export function repeat(
  ctx: Pick<Context, 'clock' | 'log'>,
  what: string,
  pauseMs: number,
  work: () => Promise<unknown>,
): () => Promise<void> {
  let stopped = false;
  let running: Promise<unknown> = Promise.resolve();
  let cancel: Cancel;
  const scheduleNext = (): void => {
    if (stopped) return;
    cancel = ctx.clock.after(pauseMs, () => {
      running = work().finally(scheduleNext);
      inBackground(ctx, what, running);
    });
  };
  scheduleNext();
  return async () => {
    stopped = true;
    cancel();
    await Promise.allSettled([running]);
  };
}
