import { DateTime } from 'luxon';
import { z } from 'zod';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Epoch milliseconds, from 1970 to 9999. */
export const instantSchema = z
  .int()
  .min(0)
  .max(Date.UTC(9999, 0, 1));

/** `YYYY-MM-DD`. Calendar dates compare as strings and never pass through a time zone. */
export type CalendarDate = string;
export const calendarDateSchema = z.iso.date();

export function parseCalendarDate(date: CalendarDate): DateTime {
  return DateTime.fromISO(date, { zone: 'utc', locale: 'en-US' });
}

export function getLocalDateTime(instant: number): DateTime {
  return DateTime.fromMillis(instant, { locale: 'en-US' });
}

function toCalendarDate(dateTime: DateTime): CalendarDate {
  const date = dateTime.toISODate();
  if (date === null) throw new RangeError(`dateTime is invalid: ${dateTime.invalidReason}`);
  return date;
}

export function getLocalDate(instant: number): CalendarDate {
  return toCalendarDate(getLocalDateTime(instant));
}

export function getLocalDayStart(date: CalendarDate): number {
  return DateTime.fromISO(date, { locale: 'en-US' }).toMillis();
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return toCalendarDate(parseCalendarDate(date).plus({ days }));
}

export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return (Date.parse(end) - Date.parse(start)) / DAY_MS;
}

export function countMonthsBetween(start: CalendarDate, end: CalendarDate): number {
  // luxon's diff takes too long for a group treatment, which needs every animal's age.
  const [from, to] = [new Date(start), new Date(end)];
  const months =
    (to.getUTCFullYear() - from.getUTCFullYear()) * 12 + to.getUTCMonth() - from.getUTCMonth();
  return to.getUTCDate() < from.getUTCDate() ? months - 1 : months;
}

/** The Sunday that ends the week of date. */
export function getWeekEnd(date: CalendarDate): CalendarDate {
  return addDays(date, 7 - parseCalendarDate(date).weekday);
}

export function roundUpToMinute(instant: number): number {
  return Math.ceil(instant / MINUTE_MS) * MINUTE_MS;
}
