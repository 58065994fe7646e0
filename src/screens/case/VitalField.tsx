import type { ReactNode } from 'react';

import { Column, Row } from '@/components/Layout';
import { FieldHint } from '@/components/form/LabeledField';
import { NumberField } from '@/components/form/TextField';
import { WeightConversion } from '@/components/form/WeightField';
import type { FieldBinding } from '@/components/form/useValidatedForm';
import {
  formatRange,
  getVitalChange,
  getVitalFlag,
  getVitalUnit,
  type VitalName,
  VITALS,
} from '@/domain/examination';
import { createVitalSchema } from '@/domain/forms/examinationForm';
import { formatMeasurement } from '@/domain/units';
import { useSettings } from '@/hooks/settings';

import { ChangeText } from './ChangeText';

interface Props extends FieldBinding<string> {
  name: VitalName;
  /** From the last examination that has this vital. */
  previousValue: number | null;
  /** The animal's latest weight or score, which is a better hint than a typical range. */
  latestValue?: number;
}

export function VitalField({ name, previousValue, latestValue, ...binding }: Props): ReactNode {
  const settings = useSettings();
  const { label, normalRange, typicalRange } = VITALS[name];
  const unit = getVitalUnit(name, settings);
  const value = createVitalSchema(name, null, settings).safeParse(binding.value).data ?? null;
  const lastValue = previousValue ?? latestValue;

  return (
    <NumberField
      {...binding}
      label={label}
      unit={unit}
      warning={value === null ? null : getVitalFlag(name, value)}
      hint={
        <Row wrap justify="space-between" align="flex-start">
          <Column>
            {name === 'weightKg' && (
              <WeightConversion text={binding.value} unit={settings.weightUnit} />
            )}
            {normalRange && <FieldHint>{formatRange(normalRange, unit)}</FieldHint>}
            {typicalRange && (
              <FieldHint>
                {lastValue
                  ? `Last ${formatMeasurement(lastValue, unit)}`
                  : `Cows ${formatRange(typicalRange, unit)}`}
              </FieldHint>
            )}
          </Column>
          {value !== null && previousValue !== null && (
            <ChangeText change={getVitalChange(value, previousValue, unit)} />
          )}
        </Row>
      }
    />
  );
}
