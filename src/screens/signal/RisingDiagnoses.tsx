import type { ReactNode } from 'react';

import { Section } from '@/components/Section';
import { FieldHint } from '@/components/form/LabeledField';
import { sortBoardDiagnoses } from '@/domain/signal';
import { formatRelativeDateTime } from '@/domain/timeFormat';
import { getTrend } from '@/domain/trend';
import { useCachedBoardQuery } from '@/hooks/signal';
import { useTimeFormat } from '@/services/NowContext';

import { DiagnosisRow } from './DiagnosisRow';

const MAX_ROW_COUNT = 3;

/** Reads only the cached board; it makes no request. */
export function RisingDiagnoses(): ReactNode {
  const format = useTimeFormat();
  const cachedBoard = useCachedBoardQuery(null).data;
  if (!cachedBoard) return null;

  const risingItems = sortBoardDiagnoses(cachedBoard.board).filter(
    ({ weeklyCounts }) => getTrend(weeklyCounts) === 'rising',
  );
  return (
    risingItems.length > 0 && (
      <Section title="Rising on the signal board" gap="none">
        <FieldHint>As of {formatRelativeDateTime(cachedBoard.fetchedAt, format)}</FieldHint>
        {risingItems.slice(0, MAX_ROW_COUNT).map((item) => (
          <DiagnosisRow key={item.diagnosis} item={item} district={null} />
        ))}
      </Section>
    )
  );
}
