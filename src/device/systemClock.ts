import { MINUTE_MS } from '@/domain/time';
import type { Clock, Unsubscribe } from '@/services/clock';

// setTimeout overflows above 2^31 ms and ignores changes to the system time, so a long delay is
// a series of short timers that each read the time again.
const MAX_DELAY_MS = MINUTE_MS;

function scheduleAt(instant: number, callback: () => void): Unsubscribe {
  if (Number.isNaN(instant)) throw new RangeError('instant must be a number, received NaN');

  let timer: ReturnType<typeof setTimeout> | undefined;

  function startTimer(): void {
    const delayMs = Math.min(Math.max(instant - Date.now(), 0), MAX_DELAY_MS);
    timer = setTimeout(() => (Date.now() >= instant ? callback() : startTimer()), delayMs);
  }

  if (instant !== Infinity) startTimer();
  return () => clearTimeout(timer);
}

export const systemClock: Clock = { getNow: () => Date.now(), scheduleAt };
