import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';

import { systemClock } from './systemClock';

const NOW = Date.UTC(2027, 0, 8);
const callback = jest.fn();

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  callback.mockClear();
});

afterEach(() => jest.useRealTimers());

it('calls back asynchronously for a past instant', () => {
  systemClock.scheduleAt(NOW - HOUR_MS, callback);
  expect(callback).not.toHaveBeenCalled();

  jest.advanceTimersByTime(0);
  expect(callback).toHaveBeenCalledTimes(1);
});

it('calls back exactly at an instant beyond the range of setTimeout', () => {
  systemClock.scheduleAt(NOW + 28 * DAY_MS, callback);

  jest.advanceTimersByTime(28 * DAY_MS - 1);
  expect(callback).not.toHaveBeenCalled();

  jest.advanceTimersByTime(1);
  expect(callback).toHaveBeenCalledTimes(1);
});

it('does not call back early after the system time is set back', () => {
  systemClock.scheduleAt(NOW + SECOND_MS, callback);

  jest.setSystemTime(NOW - HOUR_MS);
  jest.advanceTimersByTime(HOUR_MS);

  expect(callback).not.toHaveBeenCalled();
});

it('calls back within a minute after the system time is set past the instant', () => {
  systemClock.scheduleAt(NOW + DAY_MS, callback);

  jest.setSystemTime(NOW + DAY_MS);
  jest.advanceTimersByTime(MINUTE_MS);

  expect(callback).toHaveBeenCalledTimes(1);
});

it('cancels a timer that has restarted', () => {
  const cancel = systemClock.scheduleAt(NOW + HOUR_MS, callback);
  jest.advanceTimersByTime(5 * MINUTE_MS);

  cancel();

  expect(jest.getTimerCount()).toBe(0);
});

it('starts no timer for Infinity', () => {
  systemClock.scheduleAt(Infinity, callback);

  expect(jest.getTimerCount()).toBe(0);
});

it('rejects NaN', () => {
  expect(() => systemClock.scheduleAt(NaN, callback)).toThrow(RangeError);
});
