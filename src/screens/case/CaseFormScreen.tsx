import { CASE_SYSTEMS, SEVERITIES } from '@penside/contract';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ScreenLoader } from '@/components/ScreenLoader';
import { useFeedback } from '@/components/feedback/FeedbackContext';
import { ChipsField, MultiChipsField, SegmentsField } from '@/components/form/ChoiceFields';
import { CalendarDateField } from '@/components/form/DateFields';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useValidatedForm } from '@/components/form/useValidatedForm';
import { type AnimalRecord, getCaseRecord } from '@/domain/animalRecord';
import { isCaseOpen, SIGNS_BY_SYSTEM } from '@/domain/case';
import { type CaseInput, createCaseFormSchema, getCaseFormValues } from '@/domain/forms/caseForm';
import { capitalizeText, joinDetails } from '@/domain/text';
import { useAnimalRecordQuery } from '@/hooks/animals';
import { useSaveCaseMutation } from '@/hooks/cases';
import type { StackScreenProps } from '@/navigation/types';
import { useToday } from '@/services/NowContext';

import { RecheckField } from './RecheckField';

const MAX_SIGNS_LENGTH = 500;

type Props = StackScreenProps<'CaseForm'>;

function CaseForm({
  navigation,
  route,
  title,
  record,
}: Props & { title: string; record: AnimalRecord }): ReactNode {
  const { animal } = record;
  const original = record.cases.find(({ id }) => id === route.params.caseId);
  const { showSnackbar } = useFeedback();
  const saveCase = useSaveCaseMutation();
  const form = useValidatedForm(
    getCaseFormValues(
      original ? { ...original, recheckOn: getCaseRecord(record, original).recheckOn } : null,
      useToday(),
    ),
    createCaseFormSchema,
  );
  const { values, bindField } = form;
  const signOptions = [
    ...new Set([
      ...(values.bodySystem ? SIGNS_BY_SYSTEM[values.bodySystem] : []),
      ...(original?.signs ?? []),
      ...values.signs,
    ]),
  ];

  async function handleSave(input: CaseInput): Promise<void> {
    const caseId = await saveCase(input, animal.id, route.params.caseId);
    if (original) {
      form.leaveForm();
      showSnackbar('Case saved');
      return;
    }
    form.leaveForm(() => {
      navigation.replace('CaseDetail', { caseId });
      navigation.navigate('ExaminationForm', { caseId });
    });
  }

  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={joinDetails([animal.tag, animal.name, animal.penGroup])}
      footer={
        <Button
          label={original ? 'Save' : 'Save and examine'}
          onPress={() => form.submitForm(handleSave)}
        />
      }
    >
      <ChipsField
        label="Body system"
        options={CASE_SYSTEMS}
        getLabel={capitalizeText}
        {...bindField('bodySystem')}
      />
      {signOptions.length > 0 && (
        <MultiChipsField
          label="Signs"
          options={signOptions}
          getLabel={(sign) => sign}
          {...bindField('signs')}
        />
      )}
      <TextField
        label="Other signs"
        placeholder="In your own words"
        maxLength={MAX_SIGNS_LENGTH}
        {...bindField('otherSigns')}
      />
      <SegmentsField
        label="Severity"
        options={SEVERITIES}
        getLabel={capitalizeText}
        {...bindField('severity')}
      />
      <CalendarDateField label="Presented" {...bindField('presentedOn')} />
      {(!original || isCaseOpen(original)) && (
        <RecheckField label="Recheck" {...bindField('recheckOn')} />
      )}
    </FormScreen>
  );
}

export function CaseFormScreen(props: Props): ReactNode {
  const { animalId, caseId } = props.route.params;
  const query = useAnimalRecordQuery(animalId);
  const title = caseId ? 'Edit case' : 'New case';
  return (
    <ScreenLoader title={title} query={query}>
      {(record) => <CaseForm {...props} title={title} record={record} />}
    </ScreenLoader>
  );
}
