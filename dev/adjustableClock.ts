import type { Clock, Unsubscribe } from '@/services/clock';

export interface AdjustableClock extends Clock {
  getOffsetMs: () => number;
  /** Timers that the move makes due fire at once. */
  moveBy: (durationMs: number) => void;
}

export function createAdjustableClock(baseClock: Clock): AdjustableClock {
  const timerRestarts = new Set<() => void>();
  let offsetMs = 0;

  function scheduleAt(instant: number, callback: () => void): Unsubscribe {
    let cancelBaseTimer: Unsubscribe | undefined;

    function cancelTimer(): void {
      cancelBaseTimer?.();
      timerRestarts.delete(startTimer);
    }

    function startTimer(): void {
      cancelBaseTimer?.();
      cancelBaseTimer = baseClock.scheduleAt(instant - offsetMs, () => {
        cancelTimer();
        callback();
      });
    }

    timerRestarts.add(startTimer);
    startTimer();
    return cancelTimer;
  }

  return {
    scheduleAt,
    getNow: () => baseClock.getNow() + offsetMs,
    getOffsetMs: () => offsetMs,
    moveBy: (durationMs) => {
      offsetMs += durationMs;
      timerRestarts.forEach((restartTimer) => restartTimer());
    },
  };
}
