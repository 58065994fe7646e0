import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { TagText } from '@/components/HighlightedText';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { PagedSection } from '@/components/Section';
import { MetaText, Text } from '@/components/Text';
import { WeightDate } from '@/components/form/WeightField';
import { parseDecimal, sumNumbers } from '@/domain/decimal';
import { isDosedByWeight, planAdministration } from '@/domain/dose';
import type { Assessment } from '@/domain/dosing/assessment';
import type { PatientDose } from '@/domain/dosing/patientDose';
import { formatCount, joinDetails } from '@/domain/text';
import { formatVolume } from '@/domain/treatment';
import { formatWeight } from '@/domain/units';
import { useSettings } from '@/hooks/settings';

import { formatSplit, VolumeFigure } from './DoseResult';

export function GroupTotal({
  assessment: { values, doses },
}: {
  assessment: Assessment;
}): ReactNode {
  const volumes = doses.map(({ volumeMl }) => volumeMl).filter((volumeMl) => volumeMl !== null);
  const tubeCount =
    values.doseUnit === 'tube/quarter'
      ? (parseDecimal(values.dose) ?? 0) * values.quarters.length * doses.length
      : 0;
  const hasVolumes = volumes.length === doses.length;
  return (
    <Card tone="neutral" gap="none">
      {hasVolumes && <VolumeFigure volumeMl={sumNumbers(volumes)} />}
      {tubeCount > 0 && <Text variant="metric">{formatCount(tubeCount, 'tube')}</Text>}
      <MetaText>
        {hasVolumes || tubeCount > 0
          ? `Total to draw for ${formatCount(doses.length, 'animal')}`
          : 'The total appears here once the figures above are filled in.'}
      </MetaText>
    </Card>
  );
}

export function GroupDoseList({
  assessment: { values, doses, drug },
}: {
  assessment: Assessment;
}): ReactNode {
  const { weightUnit } = useSettings();
  const usesWeight = isDosedByWeight(values.doseUnit);

  function renderDose({
    patient,
    weightKg,
    volumeMl,
    labelCheck,
    continuedDose,
  }: PatientDose): ReactNode {
    if (!patient) return null;
    const recordedWeight = patient.animal.latestWeight;
    const weightText =
      usesWeight &&
      weightKg !== null &&
      `${formatWeight(weightKg, weightUnit)}${recordedWeight ? '' : ', estimated'}`;
    const split =
      volumeMl !== null && formatSplit(planAdministration({ ...values, volumeMl, drug }));
    return (
      <ListRow
        key={patient.animal.id}
        title={<TagText text={patient.animal.tag} />}
        subtitle={joinDetails([
          weightText,
          continuedDose && 'Continues a course',
          labelCheck.deviations.length > 0 && 'Extralabel',
        ])}
        trailing={
          volumeMl !== null && (
            <Column align="flex-end">
              <Text variant="title">{formatVolume(volumeMl)}</Text>
              {split && <MetaText>{split}</MetaText>}
            </Column>
          )
        }
      >
        {usesWeight && recordedWeight && <WeightDate weight={recordedWeight} />}
      </ListRow>
    );
  }

  return <PagedSection title="Each animal" gap="none" items={doses} renderItem={renderDose} />;
}
