import type { ReactNode } from 'react';

import { ListRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { PagedSection } from '@/components/Section';
import { SEX_LABELS } from '@/domain/animal';
import type { ImportedAnimal, ImportPlan, RejectedRow } from '@/domain/herdImport';
import { joinDetails } from '@/domain/text';
import { formatDate } from '@/domain/timeFormat';
import { formatWeight } from '@/domain/units';
import { useSettings } from '@/hooks/settings';
import { useTimeFormat } from '@/services/NowContext';

function renderRejectedRow(
  { rowNumber, column, value, cause, isRowSkipped }: RejectedRow,
  index: number,
): ReactNode {
  return (
    <ListRow
      key={index}
      title={joinDetails([`Row ${rowNumber}`, column, value && `“${value}”`])}
      subtitle={cause}
      trailing={
        <Pill tone={isRowSkipped ? 'error' : 'warning'} label={isRowSkipped ? 'Row' : 'Value'} />
      }
    />
  );
}

export function ImportLists({
  plan,
  rejectedRows,
}: {
  plan: ImportPlan;
  rejectedRows: RejectedRow[];
}): ReactNode {
  const { weightUnit } = useSettings();
  const format = useTimeFormat();

  function renderAnimal({
    rowNumber,
    tag,
    name,
    breed,
    sex,
    penGroup,
    birthDate,
    weightKg,
  }: ImportedAnimal): ReactNode {
    const details = [
      penGroup,
      breed,
      sex && SEX_LABELS[sex],
      birthDate && `born ${formatDate(birthDate, format)}`,
      weightKg !== null && formatWeight(weightKg, weightUnit),
    ];
    return (
      <ListRow key={rowNumber} title={joinDetails([tag, name])} subtitle={joinDetails(details)} />
    );
  }

  return (
    <>
      <PagedSection
        title="Skipped"
        color="warning"
        gap="none"
        items={rejectedRows}
        renderItem={renderRejectedRow}
      />
      <PagedSection
        title="To be added"
        gap="none"
        items={plan.newAnimals}
        renderItem={renderAnimal}
      />
      <PagedSection
        title="Already in the herd"
        gap="none"
        items={plan.registeredAnimals}
        renderItem={({ animal }) => renderAnimal(animal)}
      />
    </>
  );
}
