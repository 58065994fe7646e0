import { type Deck, getUtcDate, type Leaderboard } from '@penside/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { answerQuestion, startAttempt } from '@/actions/drill';
import { DRILL_ATTEMPTS, finishOpenAttempts, listAttempts } from '@/db/drillAttempts';
import { findRecord } from '@/db/table';
import type { AttemptSummary, DrillAttempt } from '@/domain/drill';
import { useNow } from '@/services/NowContext';

import { useActionContext } from './AppContext';
import { DRILL_KEY, useOutboxes } from './OutboxesProvider';
import { type Mutation, useAction } from './records';

export const ATTEMPTS_KEY = [...DRILL_KEY, 'attempts'];

/** Today's deck, by the UTC date. */
export function useDeckQuery(): UseQueryResult<Deck> {
  const { api } = useActionContext();
  const date = getUtcDate(useNow());
  return useQuery({ queryKey: ['deck', date], queryFn: () => api.fetchDeck(date) });
}

export function useLeaderboardQuery(isoWeek: string): UseQueryResult<Leaderboard> {
  const { api } = useActionContext();
  return useQuery({
    queryKey: [...DRILL_KEY, 'leaderboard', isoWeek],
    queryFn: () => api.fetchLeaderboard(isoWeek),
    staleTime: 0,
  });
}

export function useAttemptsQuery(): UseQueryResult<AttemptSummary[]> {
  const { database } = useActionContext();
  return useQuery({ queryKey: ATTEMPTS_KEY, queryFn: () => listAttempts(database) });
}

export function useAttemptQuery(attemptId: string): UseQueryResult<DrillAttempt | null> {
  const { database } = useActionContext();
  return useQuery({
    queryKey: [...ATTEMPTS_KEY, attemptId],
    queryFn: () => findRecord(database, DRILL_ATTEMPTS, attemptId),
  });
}

export function useStartAttemptMutation(): Mutation<typeof startAttempt> {
  return useAction(startAttempt, [ATTEMPTS_KEY]);
}

export function useAnswerQuestionMutation(): Mutation<typeof answerQuestion> {
  return useAction(answerQuestion, [ATTEMPTS_KEY]);
}

export function useFinishAttemptMutation(): () => Promise<void> {
  const { drillResultOutbox } = useOutboxes();
  return useAction(
    async ({ database }) => {
      await finishOpenAttempts(database);
      void drillResultOutbox.flushQueue();
    },
    [ATTEMPTS_KEY],
  );
}
