import { limits } from '@aiteam/contract/limits';
import { MINUTE, type Cancel, type Clock } from '../platform/clock';
import { RunEnded } from './models/model';

/** Ends a run from outside, or when its working time is used up. */
export class RunControl {
  private readonly controller = new AbortController();
  readonly signal = this.controller.signal;
  private msLeft = limits.runMinutes * MINUTE;
  private stopClock: Cancel;

  constructor(private readonly clock: Clock) {
    this.stopClock = this.startClock();
  }

  end(reason: RunEnded): void {
    this.controller.abort(reason);
  }

  release(): void {
    this.stopClock();
  }

  /** Settles like `work`, unless the run ends first. */
  async unlessEnded<T>(work: Promise<T>): Promise<T> {
    let onEnd = (): void => undefined;
    const ended = new Promise<never>((_, reject) => (onEnd = () => reject(this.signal.reason as Error)));
    if (this.signal.aborted) onEnd();
    this.signal.addEventListener('abort', onEnd);
    try {
      return await Promise.race([work, ended]);
    } finally {
      this.signal.removeEventListener('abort', onEnd);
    }
  }

  sleep(ms: number): Promise<void> {
    let cancel: Cancel | undefined;
    const slept = new Promise<void>((wake) => (cancel = this.clock.after(ms, wake)));
    return this.unlessEnded(slept).finally(cancel);
  }

  async waitForPerson<T>(answer: Promise<T>): Promise<T> {
    this.stopClock();
    try {
      return await this.unlessEnded(answer);
    } finally {
      if (!this.signal.aborted) this.stopClock = this.startClock();
    }
  }

  private startClock(): Cancel {
    const deadline = this.clock.now() + this.msLeft;
    const cancel = this.clock.after(this.msLeft, () => this.end(new RunEnded('failed', 'timed_out')));
    return () => {
      cancel();
      this.msLeft = deadline - this.clock.now();
    };
  }
}
