import { type ReactNode, useState } from 'react';

import { ScrollScreen } from '@/components/Screen';
import { CalendarDateField } from '@/components/form/DateFields';
import { addDays } from '@/domain/time';
import { usePrintTreatmentRecordMutation } from '@/hooks/files';
import { useToday } from '@/services/NowContext';

import { PenScopeField } from './PenScopeField';
import { SharePdfButton } from './SharePdfButton';

const DEFAULT_RANGE_DAYS = 30;

export function PrintTreatmentRecordScreen(): ReactNode {
  const today = useToday();
  const printRecord = usePrintTreatmentRecordMutation();
  const [startOn, setStartOn] = useState(addDays(today, -DEFAULT_RANGE_DAYS));
  const [endOn, setEndOn] = useState(today);
  const [pens, setPens] = useState<string[]>([]);
  const isReversed = endOn < startOn;

  return (
    <ScrollScreen
      title="Treatment record"
      subtitle="PDF for an audit or a buyer"
      footer={
        <SharePdfButton
          isDisabled={isReversed}
          onPress={() => printRecord({ startOn, endOn, pens })}
        />
      }
    >
      <CalendarDateField label="From" value={startOn} onChange={setStartOn} />
      <CalendarDateField
        label="To"
        value={endOn}
        onChange={setEndOn}
        error={isReversed ? 'The last day can’t be before the first' : undefined}
      />
      <PenScopeField value={pens} onChange={setPens} />
    </ScrollScreen>
  );
}
