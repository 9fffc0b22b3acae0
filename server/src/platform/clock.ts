export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export type Cancel = () => void;

/** All time comes from here, so that tests can move it. */
export interface Clock {
  now(): number;
  after(ms: number, run: () => void): Cancel;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

/** Now, or `offsetMs` from now, in the form that the database and the API use. */
export const timestamp = (clock: Clock, offsetMs = 0): string =>
  new Date(clock.now() + offsetMs).toISOString();
