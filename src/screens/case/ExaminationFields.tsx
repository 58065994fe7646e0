import type { ReactNode } from 'react';

import { Column, Row } from '@/components/Layout';
import { SegmentsField } from '@/components/form/ChoiceFields';
import { InstantField } from '@/components/form/DateFields';
import { FieldHint, FieldRow } from '@/components/form/LabeledField';
import { TextField } from '@/components/form/TextField';
import type { FormFields } from '@/components/form/useValidatedForm';
import type { MeasuredAnimal } from '@/domain/animal';
import {
  type Examination,
  findLatestValue,
  getHydrationChange,
  HYDRATION_LEVELS,
  type VitalName,
} from '@/domain/examination';
import type { ExaminationFormValues } from '@/domain/forms/examinationForm';
import { capitalizeText } from '@/domain/text';

import { ChangeText } from './ChangeText';
import { VitalField } from './VitalField';
import { BcsGuideLink } from '../reference/BcsGuideLink';

const MAX_NOTES_LENGTH = 4000;

interface Props {
  form: FormFields<ExaminationFormValues>;
  animal: MeasuredAnimal;
  earlierExaminations: Examination[];
}

export function ExaminationFields({
  form: { values, bindField },
  animal,
  earlierExaminations,
}: Props): ReactNode {
  const previousHydration = findLatestValue(earlierExaminations, 'hydration');

  function renderVital(name: VitalName, latestValue?: number): ReactNode {
    return (
      <VitalField
        name={name}
        previousValue={findLatestValue(earlierExaminations, name)}
        latestValue={latestValue}
        {...bindField(name)}
      />
    );
  }

  return (
    <>
      <FieldRow>
        {renderVital('tempC')}
        {renderVital('hrBpm')}
      </FieldRow>
      <FieldRow minFieldWidth={175}>
        {renderVital('rrBpm')}
        {renderVital('rumenPer2Min')}
      </FieldRow>
      <SegmentsField
        label="Dehydration"
        options={HYDRATION_LEVELS}
        getLabel={capitalizeText}
        hint={
          <Row wrap justify="space-between">
            <FieldHint>Normal: skin tent under 2 s</FieldHint>
            {values.hydration && previousHydration && (
              <ChangeText change={getHydrationChange(values.hydration, previousHydration)} />
            )}
          </Row>
        }
        {...bindField('hydration')}
      />
      <FieldRow>
        {renderVital('weightKg', animal.latestWeight?.value)}
        <Column>
          {renderVital('bcs', animal.latestBcs?.value)}
          <BcsGuideLink />
        </Column>
      </FieldRow>
      <TextField
        label="Notes"
        variant="body"
        multiline
        maxLength={MAX_NOTES_LENGTH}
        {...bindField('notes')}
      />
      <InstantField label="Examined" {...bindField('at')} />
    </>
  );
}
