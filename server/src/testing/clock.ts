import type { Clock } from '../platform/clock';

interface Timer {
  due: number;
  run(): void;
  handle?: NodeJS.Timeout;
}

/** Runs with real time, and can also jump ahead. Timers that a jump passes fire at once. */
export class TestClock implements Clock {
  private offset = 0;
  private readonly timers = new Set<Timer>();

  now() {
    return Date.now() + this.offset;
  }

  after(ms: number, run: () => void) {
    const timer: Timer = { due: this.now() + ms, run };
    this.timers.add(timer);
    this.arm(timer);
    return () => {
      clearTimeout(timer.handle);
      this.timers.delete(timer);
    };
  }

  advance(ms: number) {
    this.offset += ms;
    for (const timer of this.timers) this.arm(timer);
  }

  private arm(timer: Timer) {
    clearTimeout(timer.handle);
    const fire = () => {
      this.timers.delete(timer);
      timer.run();
    };
    timer.handle = setTimeout(fire, Math.max(0, timer.due - this.now()));
  }
}
