import { DateTime } from 'luxon';
import { z } from 'zod';

// A fixed locale keeps luxon from loading the system's through Intl, which is slow on Hermes.
const UTC_OPTIONS = { zone: 'utc', locale: 'en-US' };

/** Returns the ISO week of epochMs in UTC, such as "2027-W01". */
export function getIsoWeek(epochMs: number): string {
  const { weekYear, weekNumber } = DateTime.fromMillis(epochMs, UTC_OPTIONS);
  return `${weekYear}-W${String(weekNumber).padStart(2, '0')}`;
}

/** Returns Monday 00:00 UTC of isoWeek in epoch milliseconds, or NaN if the week does not exist. */
export function getIsoWeekStart(isoWeek: string): number {
  return DateTime.fromISO(isoWeek, UTC_OPTIONS).toMillis();
}

/** Returns the date of epochMs in UTC, as YYYY-MM-DD. */
export function getUtcDate(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Weeks in this format sort chronologically as text. */
export const isoWeekSchema = z
  .string()
  .regex(/^\d{4}-W(0[1-9]|[1-4]\d|5[0-3])$/, 'must be an ISO week such as 2027-W01')
  .refine(
    (isoWeek) => !isoWeek.endsWith('W53') || !Number.isNaN(getIsoWeekStart(isoWeek)),
    'must not be week 53 of a year with 52 weeks',
  );
