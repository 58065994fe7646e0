export const DAY_MS = 86_400_000;
export const WEEK_MS = 7 * DAY_MS;

export interface Clock {
  /** Returns the current time in epoch milliseconds. */
  getNow: () => number;
}

export const systemClock: Clock = { getNow: () => Date.now() };
