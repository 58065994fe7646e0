import type { ReactNode } from 'react';

import { Chip, ChipScroller } from '@/components/Chip';
import { Column } from '@/components/Layout';
import { CalendarDateField } from '@/components/form/DateFields';
import type { FieldBinding } from '@/components/form/useValidatedForm';
import { addDays, type CalendarDate } from '@/domain/time';
import { useToday } from '@/services/NowContext';

const PRESET_DAY_COUNTS = { Tomorrow: 1, 'In 2 days': 2, 'In 3 days': 3, 'In a week': 7 };

export function RecheckField(
  props: FieldBinding<CalendarDate | null> & { label: string },
): ReactNode {
  const today = useToday();
  return (
    <Column gap="xs">
      <CalendarDateField
        {...props}
        placeholder="No recheck"
        allowsFuture
        onClear={() => props.onChange(null)}
      />
      <ChipScroller>
        {Object.entries(PRESET_DAY_COUNTS).map(([label, dayCount]) => {
          const date = addDays(today, dayCount);
          return (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={date === props.value}
              onPress={() => props.onChange(date)}
            />
          );
        })}
      </ChipScroller>
    </Column>
  );
}
