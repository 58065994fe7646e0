import { addDays, type CalendarDate, getLocalDate } from './time';

const ACTIVITY_DAY_COUNT = 7;

export interface DayActivity {
  date: CalendarDate;
  openedCount: number;
  resolvedCount: number;
}

export function getActivityStartDate(today: CalendarDate): CalendarDate {
  return addDays(today, 1 - ACTIVITY_DAY_COUNT);
}

/** The cases opened and resolved on each of the seven local days that end today. */
export function countDailyActivity(
  presentedDates: readonly CalendarDate[],
  closedInstants: readonly number[],
  today: CalendarDate,
): DayActivity[] {
  const closedDates = closedInstants.map(getLocalDate);
  return Array.from({ length: ACTIVITY_DAY_COUNT }, (_, dayIndex) => {
    const date = addDays(getActivityStartDate(today), dayIndex);
    return {
      date,
      openedCount: presentedDates.filter((other) => other === date).length,
      resolvedCount: closedDates.filter((other) => other === date).length,
    };
  });
}
