import type { DateTime } from 'luxon';

import {
  type CalendarDate,
  countDaysBetween,
  getLocalDate,
  getLocalDateTime,
  HOUR_MS,
  MINUTE_MS,
  parseCalendarDate,
  roundUpToMinute,
} from './time';

export interface TimeFormat {
  now: number;
  uses24HourClock: boolean;
  /** Printed records are read years later, so they name the current year too. */
  alwaysShowsYear?: boolean;
}

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

function formatWithYear(dateTime: DateTime, tokens: string, format: TimeFormat): string {
  const showsYear = format.alwaysShowsYear || dateTime.year !== getLocalDateTime(format.now).year;
  return dateTime.toFormat(showsYear ? `${tokens} yyyy` : tokens);
}

/** "10 Jan" */
export function formatDate(date: CalendarDate, format: TimeFormat): string {
  return formatWithYear(parseCalendarDate(date), 'd LLL', format);
}

/** "Sun 10 Jan" */
export function formatWeekdayDate(date: CalendarDate, format: TimeFormat): string {
  return formatWithYear(parseCalendarDate(date), 'ccc d LLL', format);
}

/** "Sunday 10 January" */
export function formatLongDate(date: CalendarDate): string {
  return parseCalendarDate(date).toFormat('cccc d LLLL');
}

/** "08:15" or "8:15 AM" */
export function formatTime(instant: number, format: TimeFormat): string {
  return getLocalDateTime(instant).toFormat(format.uses24HourClock ? 'HH:mm' : 'h:mm\u00a0a');
}

/** "Sun 10 Jan, 08:15" */
export function formatDateTime(instant: number, format: TimeFormat): string {
  const date = formatWithYear(getLocalDateTime(instant), 'ccc d LLL', format);
  return `${date}, ${formatTime(instant, format)}`;
}

/** "today, 08:15" from yesterday to tomorrow, otherwise as formatDateTime. */
export function formatRelativeDateTime(instant: number, format: TimeFormat): string {
  const dayOffset = countDaysBetween(getLocalDate(format.now), getLocalDate(instant));
  const dayName = RELATIVE_DAY_NAMES[dayOffset];
  return dayName ? `${dayName}, ${formatTime(instant, format)}` : formatDateTime(instant, format);
}

/** Rounds up, so that the displayed time is never earlier than clearAt. */
export function formatClearTime(clearAt: number, format: TimeFormat): string {
  return formatDateTime(roundUpToMinute(clearAt), format);
}

/** Rounds up: hours and minutes below 72 hours, then days and hours. */
export function formatCountdown(durationMs: number): string {
  const minutes = Math.ceil(durationMs / MINUTE_MS);
  if (minutes < 60) return `${minutes} min`;
  if (minutes < 72 * 60) return `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
  const hours = Math.ceil(durationMs / HOUR_MS);
  return `${Math.floor(hours / 24)} d ${hours % 24} h`;
}
