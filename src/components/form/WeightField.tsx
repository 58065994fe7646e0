import type { ReactNode } from 'react';

import type { Measurement } from '@/domain/animal';
import { parseDecimal } from '@/domain/decimal';
import { DAY_MS, getLocalDate } from '@/domain/time';
import { formatDate } from '@/domain/timeFormat';
import { convertToStored, formatMeasurement, formatWeight, type WeightUnit } from '@/domain/units';
import { useTimeFormat } from '@/services/NowContext';

import { FieldHint } from './LabeledField';
import { NumberField, type TextFieldProps } from './TextField';
import { Column } from '../Layout';
import { Text } from '../Text';

const STALE_WEIGHT_DAYS = 30;

export function WeightDate({ weight: { at, isEstimate } }: { weight: Measurement }): ReactNode {
  const format = useTimeFormat();
  const text = `${isEstimate ? 'Estimated' : 'Weighed'} ${formatDate(getLocalDate(at), format)}`;
  if (format.now - at <= STALE_WEIGHT_DAYS * DAY_MS) return <FieldHint>{text}</FieldHint>;
  return (
    <Text
      variant="caption"
      weight="medium"
      color="warning"
    >{`${text}, over ${STALE_WEIGHT_DAYS} days ago`}</Text>
  );
}

/** The typed weight in the other unit, since 1400 lb typed as kg more than doubles a dose. */
export function WeightConversion({ text, unit }: { text: string; unit: WeightUnit }): ReactNode {
  const weight = parseDecimal(text);
  if (weight === null) return null;
  return (
    <FieldHint>
      = {formatWeight(convertToStored(weight, unit), unit === 'kg' ? 'lb' : 'kg')}
    </FieldHint>
  );
}

interface Props extends Omit<TextFieldProps, 'hint'> {
  weightUnit: WeightUnit;
  /** Its date is shown until the user changes the text. */
  prefilledWeight?: Measurement | null;
}

export function WeightField({ weightUnit, prefilledWeight, ...props }: Props): ReactNode {
  const isUnchanged =
    prefilledWeight && props.value === formatMeasurement(prefilledWeight.value, weightUnit);
  return (
    <NumberField
      hint={
        <Column>
          <WeightConversion text={props.value} unit={weightUnit} />
          {isUnchanged && <WeightDate weight={prefilledWeight} />}
        </Column>
      }
      {...props}
    />
  );
}
