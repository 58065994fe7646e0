import { getLocalDate, type CalendarDate } from '@/domain/time';
import type { TimeFormat } from '@/domain/timeFormat';

import { createRequiredContext } from './createRequiredContext';

export const [NowContext, useTimeFormat] = createRequiredContext<TimeFormat>('NowContext');

/** The instant that every screen renders. It advances each minute and whenever a dose clears. */
export function useNow(): number {
  return useTimeFormat().now;
}

export function useToday(): CalendarDate {
  return getLocalDate(useNow());
}
