import { DateTime, Settings } from 'luxon';

import { getLocalDate, HOUR_MS } from './time';
import { formatClearTime, formatCountdown, formatDate } from './timeFormat';
import { getClearAt } from './withdrawal';
import { buildTreatment, NOW } from '../../test/support/builders';

afterEach(() => {
  Settings.defaultZone = 'system';
});

it('shows a birth date from Johannesburg unchanged in Chicago', () => {
  Settings.defaultZone = 'Africa/Johannesburg';
  const birthDate = getLocalDate(DateTime.fromISO('2019-01-01T00:00').toMillis());
  Settings.defaultZone = 'America/Chicago';

  expect(formatDate(birthDate, { now: NOW, uses24HourClock: true })).toBe('1 Jan 2019');
});

it.each([
  ['Europe/Berlin', '2025-03-28T07:00', 'milk', 'Mon 31 Mar, 08:00'],
  ['America/Chicago', '2025-10-31T08:00', 'meat', 'Mon 3 Nov, 07:00'],
] as const)(
  'counts 72 elapsed hours across the clock change in %s',
  (zone, localTime, product, expectedText) => {
    Settings.defaultZone = zone;
    const givenAt = DateTime.fromISO(localTime).toMillis();
    const clearAt = getClearAt(buildTreatment({ givenAt, milkHours: 72, meatDays: 3 }), product)!;

    expect(formatClearTime(clearAt, { now: givenAt, uses24HourClock: true })).toBe(expectedText);
  },
);

it.each([
  [1, '1 min'],
  [46 * HOUR_MS + 1, '46 h 1 min'],
  [72 * HOUR_MS + 1, '3 d 1 h'],
])('rounds a countdown of %d ms up to %s', (durationMs, expectedText) => {
  expect(formatCountdown(durationMs)).toBe(expectedText);
});
