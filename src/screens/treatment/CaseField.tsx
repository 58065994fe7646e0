import type { ReactNode } from 'react';

import { ChipsField } from '@/components/form/ChoiceFields';
import { type Case, getCaseTitle } from '@/domain/case';
import { getSolePatient } from '@/domain/dosing/context';
import { formatDate } from '@/domain/timeFormat';
import { useTimeFormat } from '@/services/NowContext';

import type { DosingForm } from './useDosingForm';

/** Chooses among the animal's open cases. Hidden when there is nothing to choose. */
export function CaseField({
  dosing: { form, context },
  allowsRoutine,
}: {
  dosing: DosingForm;
  allowsRoutine?: boolean;
}): ReactNode {
  const format = useTimeFormat();
  const { value: caseId, onChange } = form.bindField('caseId');
  const describeCase = (openCase: Case): string =>
    `${getCaseTitle(openCase)}, ${formatDate(openCase.presentedOn, format)}`;
  const options = [
    ...(getSolePatient(context)?.openCases ?? []).map((openCase) => ({
      id: openCase.id,
      label: describeCase(openCase),
    })),
    ...(allowsRoutine ? [{ id: null, label: 'Routine, no case' }] : []),
  ];
  // A dose that belongs to a closed case stays with it.
  const selectedOption = options.find(({ id }) => id === caseId);
  if (options.length < 2 || !selectedOption) return null;

  return (
    <ChipsField
      label="Case"
      options={options}
      getLabel={({ label }) => label}
      value={selectedOption}
      onChange={({ id }) => onChange(id)}
    />
  );
}
