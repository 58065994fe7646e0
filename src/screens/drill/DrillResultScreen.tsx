import { getIsoWeek, MAX_DRILL_SCORE } from '@penside/contract';
import { type ReactNode, useState } from 'react';

import { ScrollScreen } from '@/components/Screen';
import { ScreenLoader } from '@/components/ScreenLoader';
import { Segments } from '@/components/Segments';
import {
  calculateTotals,
  DRILL_MODE_LABELS,
  type DrillAttempt,
  formatDuration,
  getPersonalBest,
} from '@/domain/drill';
import { formatLongDate } from '@/domain/timeFormat';
import { useAttemptQuery, useAttemptsQuery } from '@/hooks/drill';
import type { StackScreenProps } from '@/navigation/types';

import { DrillHero } from './DrillHero';
import { DrillReview } from './DrillReview';
import { Leaderboard } from './Leaderboard';

const TITLE = 'Daily drill';
const VIEWS = ['Review', 'Leaderboard'] as const;

function DrillResult({ attempt }: { attempt: DrillAttempt }): ReactNode {
  const [view, setView] = useState<(typeof VIEWS)[number]>('Review');
  const attempts = useAttemptsQuery().data;
  const { score, durationMs, correctCount } = calculateTotals(attempt);
  const isPersonalBest =
    attempts &&
    attempt.mode !== 'practice' &&
    score > (getPersonalBest(attempts.filter(({ id }) => id !== attempt.id)) ?? 0);

  return (
    <ScrollScreen title={TITLE} subtitle={formatLongDate(attempt.date)}>
      <DrillHero
        figure={score}
        title={isPersonalBest ? 'New personal best' : 'Your score'}
        lines={[
          `${score} of ${MAX_DRILL_SCORE} points`,
          `${correctCount} of ${attempt.questions.length} right · ${formatDuration(durationMs)}`,
          DRILL_MODE_LABELS[attempt.mode],
        ]}
      />
      <Segments label="View" options={VIEWS} getLabel={String} value={view} onChange={setView} />
      {view === 'Review' && <DrillReview attempt={attempt} />}
      {view === 'Leaderboard' && attempts && (
        <Leaderboard isoWeek={getIsoWeek(Date.parse(attempt.date))} attempts={attempts} />
      )}
    </ScrollScreen>
  );
}

export function DrillResultScreen({ route }: StackScreenProps<'DrillResult'>): ReactNode {
  const query = useAttemptQuery(route.params.attemptId);
  return (
    <ScreenLoader title={TITLE} query={query}>
      {(attempt) => <DrillResult attempt={attempt} />}
    </ScreenLoader>
  );
}
