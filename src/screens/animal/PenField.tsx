import { type ReactNode, useState } from 'react';

import { Chip } from '@/components/Chip';
import { ChipsField } from '@/components/form/ChoiceFields';
import { TextField } from '@/components/form/TextField';
import type { FieldBinding } from '@/components/form/useValidatedForm';
import { MAX_NAME_LENGTH, UNASSIGNED_PEN } from '@/domain/animal';

import { PenSheet } from '../herd/PenSheet';

const LABEL = 'Pen group';
const RECENT_PEN_COUNT = 3;

export function PenField({
  pens,
  value,
  onChange,
}: FieldBinding<string> & { pens: string[] }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const recentPens = pens.filter((pen) => pen !== UNASSIGNED_PEN).slice(0, RECENT_PEN_COUNT);

  if (recentPens.length === 0) {
    return (
      <TextField
        label={LABEL}
        placeholder={UNASSIGNED_PEN}
        maxLength={MAX_NAME_LENGTH}
        value={value}
        onChange={onChange}
      />
    );
  }
  return (
    <ChipsField
      label={LABEL}
      options={value === '' || recentPens.includes(value) ? recentPens : [value, ...recentPens]}
      getLabel={(pen) => pen}
      value={value}
      onChange={onChange}
    >
      <Chip
        label="Other"
        accessibilityLabel="Other pen"
        icon="magnify"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PenSheet title={LABEL} onSelect={onChange} onDismiss={() => setIsSheetOpen(false)} />
      )}
    </ChipsField>
  );
}
