import { getLocalDate, type CalendarDate } from '@/domain/time';
import type { TimeFormat } from '@/domain/timeFormat';

import { useServices } from './ServicesContext';
import { createRequiredContext } from './createRequiredContext';

/** The instant that every screen renders. It advances each minute and whenever a dose clears. */
export const [NowContext, useNow] = createRequiredContext<number>('NowContext');

export function useToday(): CalendarDate {
  return getLocalDate(useNow());
}

export function useTimeFormat(): TimeFormat {
  const { locale } = useServices();
  return { now: useNow(), uses24HourClock: locale.uses24HourClock() };
}
