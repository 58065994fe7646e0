import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { MetaText, Text } from '@/components/Text';
import { type Administration, isDosedByWeight, planAdministration } from '@/domain/dose';
import type { Assessment, FilledDraft } from '@/domain/dosing/assessment';
import type { PatientDose } from '@/domain/dosing/patientDose';
import { formatVolume } from '@/domain/treatment';
import { formatMeasurement } from '@/domain/units';

import { SyringeGraphic } from './SyringeGraphic';

const INJECTED_ROUTES = ['IV', 'IM', 'SC'];

export function VolumeFigure({ volumeMl }: { volumeMl: number }): ReactNode {
  return (
    <Text variant="display">
      {volumeMl.toFixed(1)}
      <Text variant="lead"> mL</Text>
    </Text>
  );
}

export function formatSplit({ injectionCount, volumePerSiteMl }: Administration): string | null {
  return injectionCount > 1 ? `${injectionCount} × ${formatVolume(volumePerSiteMl)}` : null;
}

function formatCalculation(
  { doseUnit, dose, concentration }: FilledDraft,
  weightKg: number | null,
): string | null {
  if (doseUnit === 'mL/animal') return null;
  const weightFactor = isDosedByWeight(doseUnit)
    ? `${formatMeasurement(weightKg, 'kg')} kg × `
    : '';
  return `${weightFactor}${dose} ÷ ${concentration}`;
}

function formatGuidance(
  { injectionCount, volumePerSiteMl, isBottle, syringe }: Administration,
  route: string,
): string {
  if (isBottle) return 'Give it from the bottle.';
  if (injectionCount > 1)
    return `Split into ${injectionCount} ${route} injections of ${formatVolume(volumePerSiteMl)}, each at a different site.`;
  if (!syringe) return 'This is more than one syringe holds.';
  return `Draw it in a ${syringe.capacityMl} mL syringe.`;
}

export function DoseResult({
  assessment: { values, drug },
  dose: { volumeMl, weightKg },
}: {
  assessment: Assessment;
  dose: PatientDose;
}): ReactNode {
  if (!volumeMl) {
    return (
      <Card tone="neutral">
        <MetaText>
          {volumeMl === 0
            ? 'That is too little to draw.'
            : 'The volume appears here once the figures above are filled in.'}
        </MetaText>
      </Card>
    );
  }

  const administration = planAdministration({ ...values, volumeMl, drug });
  const { syringe, volumePerSiteMl } = administration;
  const split = formatSplit(administration);
  return (
    <Card tone="neutral">
      <Row wrap justify="space-between" aria-live="polite">
        <VolumeFigure volumeMl={volumeMl} />
        <Column align="flex-end">
          {split && <Text variant="lead">{split}</Text>}
          <MetaText>{formatCalculation(values, weightKg)}</MetaText>
        </Column>
      </Row>
      {syringe && (
        <SyringeGraphic
          syringe={syringe}
          volumeMl={volumePerSiteMl}
          hasNeedle={INJECTED_ROUTES.includes(values.route)}
        />
      )}
      <Text variant="meta" weight="medium">
        {formatGuidance(administration, values.route)}
      </Text>
      {drug?.maxMlPerSiteSmallCalf && (
        <MetaText weight="medium" color="warning">
          Small calves: at most {drug.maxMlPerSiteSmallCalf} mL per site.
        </MetaText>
      )}
    </Card>
  );
}
