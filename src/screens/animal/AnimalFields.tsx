import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Column, Row } from '@/components/Layout';
import { Link } from '@/components/Link';
import { createTextOptions } from '@/components/OptionSheet';
import { SegmentsField } from '@/components/form/ChoiceFields';
import { CalendarDateField } from '@/components/form/DateFields';
import { FieldRow } from '@/components/form/LabeledField';
import { SelectField } from '@/components/form/SelectField';
import { NumberField, TextField } from '@/components/form/TextField';
import { WeightField } from '@/components/form/WeightField';
import type { FormFields } from '@/components/form/useValidatedForm';
import { COMMON_BREEDS, MAX_NAME_LENGTH, MAX_TAG_LENGTH, SEX_LABELS, SEXES } from '@/domain/animal';
import type { DuplicateAnimalError } from '@/domain/errors';
import type { AnimalFormValues } from '@/domain/forms/animalForm';
import type { AnimalFormData } from '@/hooks/animals';
import { useSettings } from '@/hooks/settings';
import type { Navigation } from '@/navigation/types';

import { BcsSlider } from './BcsSlider';
import { PenField } from './PenField';
import { PhotoButton } from './PhotoButton';

function AgeField({ form }: { form: FormFields<AnimalFormValues> }): ReactNode {
  const [usesBirthDate, setUsesBirthDate] = useState(form.values.birthDate !== null);

  function switchMode(): void {
    form.setValues({ birthDate: null, approxAgeMonths: '' });
    setUsesBirthDate(!usesBirthDate);
  }

  return (
    <Column>
      {usesBirthDate ? (
        <CalendarDateField label="Birth date" hidesWeekday {...form.bindField('birthDate')} />
      ) : (
        <NumberField
          label="Approximate age"
          unit="months"
          keyboardType="number-pad"
          {...form.bindField('approxAgeMonths')}
        />
      )}
      <Link label={usesBirthDate ? 'Enter age instead' : 'Enter birth date'} onPress={switchMode} />
    </Column>
  );
}

interface Props {
  form: FormFields<AnimalFormValues>;
  data: AnimalFormData;
  duplicate: DuplicateAnimalError | null;
}

export function AnimalFields({
  form,
  data: { record, pens, breeds },
  duplicate,
}: Props): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { weightUnit } = useSettings();
  const { bindField } = form;

  function renderDuplicateLink(field: 'tag' | 'eid'): ReactNode {
    if (duplicate?.field !== field || bindField(field).error !== duplicate.message) return null;
    const { id, tag, isCulled } = duplicate.existingAnimal;
    return (
      <Link
        label={isCulled ? `Open the culled ${tag} to change its tag` : `Open ${tag}`}
        onPress={() => navigation.push('AnimalDetail', { animalId: id })}
      />
    );
  }

  return (
    <>
      <Row gap="md" align="flex-start">
        <Column fill>
          <TextField
            label="Ear tag"
            variant="title"
            autoCapitalize="characters"
            maxLength={MAX_TAG_LENGTH}
            {...bindField('tag')}
          />
          {renderDuplicateLink('tag')}
        </Column>
        <PhotoButton form={form} animalId={record?.animal.id} />
      </Row>
      <PenField pens={pens} {...bindField('penGroup')} />
      <SegmentsField
        label="Sex"
        options={SEXES}
        getLabel={(sex) => SEX_LABELS[sex]}
        {...bindField('sex')}
      />
      <FieldRow>
        <TextField
          label="Name"
          placeholder="Optional"
          autoCapitalize="words"
          maxLength={MAX_NAME_LENGTH}
          {...bindField('name')}
        />
        <SelectField
          label="Breed"
          options={createTextOptions([...breeds, ...COMMON_BREEDS])}
          maxLength={MAX_NAME_LENGTH}
          {...bindField('breed')}
        />
      </FieldRow>
      <FieldRow>
        <AgeField form={form} />
        <WeightField
          label="Weight"
          unit={weightUnit}
          weightUnit={weightUnit}
          prefilledWeight={record?.animal.latestWeight}
          {...bindField('weight')}
        />
      </FieldRow>
      <BcsSlider {...bindField('bcs')} />
      <TextField
        label="EID"
        placeholder="Optional, 15 digits"
        keyboardType="number-pad"
        returnKeyType="done"
        maxLength={MAX_TAG_LENGTH}
        {...bindField('eid')}
      />
      {renderDuplicateLink('eid')}
    </>
  );
}
