export type Unsubscribe = () => void;

/** Instants are epoch milliseconds throughout the app. */
export interface Clock {
  getNow: () => number;
  /** Calls callback once, asynchronously, when getNow() reaches instant. */
  scheduleAt: (instant: number, callback: () => void) => Unsubscribe;
}
