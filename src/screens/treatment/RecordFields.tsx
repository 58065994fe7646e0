import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { createTextOptions } from '@/components/OptionSheet';
import { InstantField } from '@/components/form/DateFields';
import { FieldRow } from '@/components/form/LabeledField';
import { SelectField } from '@/components/form/SelectField';
import { NumberField, TextField } from '@/components/form/TextField';
import { MAX_NAME_LENGTH } from '@/domain/animal';
import { formatCount } from '@/domain/text';

import type { DosingForm } from './useDosingForm';

const SITE_OPTIONS = createTextOptions([
  'Neck',
  'Left neck',
  'Right neck',
  'Jugular vein',
  'Base of ear',
  'Backline',
]);

/** The course, and the fields that a treatment record keeps beside the dose. */
export function RecordFields({
  dosing: { form, assessment, bindPrefilledField },
}: {
  dosing: DosingForm;
}): ReactNode {
  const { values, offersCourse, doses } = assessment;
  const continuedDose = offersCourse ? null : doses[0]?.continuedDose;
  const hasSite =
    values.site !== '' || (values.route !== 'oral' && values.doseUnit !== 'tube/quarter');

  return (
    <>
      {offersCourse && (
        <FieldRow>
          <NumberField
            label="Doses in course"
            keyboardType="number-pad"
            hint="Later doses get tasks"
            {...bindPrefilledField('doseCount')}
          />
          {values.doseCount !== '1' && (
            <NumberField
              label="Every"
              unit="hours"
              keyboardType="number-pad"
              {...form.bindField('intervalHours')}
            />
          )}
        </FieldRow>
      )}
      {continuedDose && (
        <Notice
          tone="neutral"
          icon="repeat"
          message={`This continues the course of ${continuedDose.courseDoseCount}, and leaves ${formatCount(continuedDose.remainingDoseCount - 1, 'dose')} to give.`}
        />
      )}
      <FieldRow>
        {hasSite && <SelectField label="Site" options={SITE_OPTIONS} {...form.bindField('site')} />}
        <InstantField label="Given" {...form.bindField('givenAt')} />
      </FieldRow>
      <FieldRow>
        <TextField
          label="Lot number"
          placeholder="Optional"
          autoCapitalize="characters"
          maxLength={MAX_NAME_LENGTH}
          {...form.bindField('lotNumber')}
        />
        <TextField
          label="Given by"
          placeholder="Optional"
          autoCapitalize="words"
          maxLength={MAX_NAME_LENGTH}
          {...form.bindField('givenBy')}
        />
      </FieldRow>
    </>
  );
}
