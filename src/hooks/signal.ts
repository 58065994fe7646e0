import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { stopContributing } from '@/actions/contribution';
import { findCachedBoard, saveCachedBoard } from '@/db/boardCache';
import { countQueuedReports, deleteQueuedReport, hasReport, listReports } from '@/db/signalReports';
import type { CachedBoard, StoredReport } from '@/domain/signal';

import { useActionContext } from './AppContext';
import { REPORTS_KEY } from './OutboxesProvider';
import { type Mutation, RECORDS_KEY, useAction, useRecordQuery } from './records';
import { SETTINGS_KEY } from './settings';

/** The last successful response for a view. A null district is the view of all districts. */
export function useCachedBoardQuery(district: string | null): UseQueryResult<CachedBoard | null> {
  const { database } = useActionContext();
  return useQuery({
    queryKey: ['board', district],
    queryFn: () => findCachedBoard(database, district),
  });
}

/** Fetches the view each time it is opened, and stores the answer for useCachedBoardQuery. */
export function useBoardRefreshQuery(district: string | null): UseQueryResult<CachedBoard> {
  const { api, database, clock } = useActionContext();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['boardRefresh', district],
    queryFn: async () => {
      const cachedBoard = { board: await api.fetchBoard(district), fetchedAt: clock.getNow() };
      await saveCachedBoard(database, district, cachedBoard);
      await queryClient.invalidateQueries({ queryKey: ['board', district] });
      return cachedBoard;
    },
    // The detail screen shares the outcome of the board screen's request.
    retryOnMount: false,
  });
}

export function useReportsQuery(): UseQueryResult<StoredReport[]> {
  return useRecordQuery([...REPORTS_KEY, 'list'], listReports);
}

export function useHasReportQuery(caseId: string): UseQueryResult<boolean> {
  return useRecordQuery([...REPORTS_KEY, 'case', caseId], (executor) =>
    hasReport(executor, caseId),
  );
}

export function useQueuedReportCountQuery(): UseQueryResult<number> {
  return useRecordQuery([...REPORTS_KEY, 'queuedCount'], countQueuedReports);
}

export function useRemoveReportMutation(): (caseId: string) => Promise<void> {
  return useAction(({ database }, caseId: string) => deleteQueuedReport(database, caseId));
}

export function useStopContributingMutation(): Mutation<typeof stopContributing> {
  return useAction(stopContributing, [RECORDS_KEY, SETTINGS_KEY]);
}
