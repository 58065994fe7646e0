import { type Board, MIN_BOARD_REPORT_COUNT } from '@penside/contract';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Section } from '@/components/Section';
import { Skeleton } from '@/components/Skeleton';
import type { PressHandler } from '@/components/feedback/FeedbackContext';
import { sortBoardDiagnoses } from '@/domain/signal';

import { DiagnosisRow } from './DiagnosisRow';

interface Props {
  board: Board | undefined;
  district: string | null;
  hasFailed: boolean;
  onRetry: PressHandler;
}

export function BoardList({ board, district, hasFailed, onRetry }: Props): ReactNode {
  if (!board && !hasFailed) return <Skeleton />;
  if (!board) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="Nothing to show yet"
        message="The board needs a connection once. After that, its last counts stay on this phone."
      >
        <Button label="Retry" variant="secondary" onPress={onRetry} />
      </EmptyState>
    );
  }
  if (board.diagnoses.length === 0) {
    return (
      <EmptyState
        icon="chart-line-variant"
        title="A quiet board"
        message={`No diagnosis has ${MIN_BOARD_REPORT_COUNT} or more reports here in the last eight weeks.`}
      />
    );
  }
  return (
    <Section title="Diagnosis" detail="This week" gap="none">
      {sortBoardDiagnoses(board).map((item) => (
        <DiagnosisRow key={item.diagnosis} item={item} district={district} />
      ))}
    </Section>
  );
}
