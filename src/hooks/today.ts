import type { UseQueryResult } from '@tanstack/react-query';

import { loadTodayOverview, type TodayOverview } from '@/db/today';

import { useDailyRecordQuery } from './records';

export type { TodayOverview };

export function useTodayQuery(): UseQueryResult<TodayOverview> {
  return useDailyRecordQuery('today', loadTodayOverview);
}
