import type { ReactNode } from 'react';

import { MultiChipsField } from '@/components/form/ChoiceFields';
import type { FieldBinding } from '@/components/form/useValidatedForm';
import { sortNaturally } from '@/domain/text';
import { usePensQuery } from '@/hooks/animals';

export function PenScopeField(binding: FieldBinding<string[]>): ReactNode {
  const pens = sortNaturally(usePensQuery().data ?? [], String);
  return (
    <MultiChipsField
      label="Pens"
      hint="With none chosen, every pen is printed."
      options={pens}
      getLabel={String}
      {...binding}
    />
  );
}
