import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ScreenLoader } from '@/components/ScreenLoader';
import { useFeedback } from '@/components/feedback/FeedbackContext';
import { FormScreen } from '@/components/form/FormScreen';
import { useValidatedForm } from '@/components/form/useValidatedForm';
import type { CaseRecord } from '@/domain/animalRecord';
import { isCaseOpen } from '@/domain/case';
import {
  createExaminationFormSchema,
  type ExaminationInput,
  getExaminationFormValues,
} from '@/domain/forms/examinationForm';
import { joinDetails } from '@/domain/text';
import { getLocalDate } from '@/domain/time';
import { formatWeekdayDate } from '@/domain/timeFormat';
import {
  useCaseRecordQuery,
  useDeleteExaminationMutation,
  useSaveExaminationMutation,
} from '@/hooks/cases';
import { useSettings } from '@/hooks/settings';
import type { StackScreenProps } from '@/navigation/types';
import { useTimeFormat, useToday } from '@/services/NowContext';

import { ExaminationFields } from './ExaminationFields';
import { RecheckField } from './RecheckField';

function ExaminationForm({
  record,
  examinationId,
}: {
  record: CaseRecord;
  examinationId?: string;
}): ReactNode {
  const { clinicalCase, examinations, recheckOn } = record;
  const { animal } = record.animalRecord;
  const settings = useSettings();
  const format = useTimeFormat();
  const today = useToday();
  const { requestConfirmation, showSnackbar } = useFeedback();
  const saveExamination = useSaveExaminationMutation();
  const deleteExamination = useDeleteExaminationMutation();

  const original = examinations.find(({ id }) => id === examinationId) ?? null;
  const isFollowUp = examinations.length > 0 || getLocalDate(clinicalCase.createdAt) < today;
  const isRecheck = !original && isFollowUp && isCaseOpen(clinicalCase);
  const futureRecheckOn = isRecheck && recheckOn !== null && recheckOn > today ? recheckOn : null;
  const form = useValidatedForm(
    getExaminationFormValues(original, futureRecheckOn, settings),
    (now) => createExaminationFormSchema(original, settings, now),
  );
  const earlierExaminations = examinations.filter(
    ({ id, at }) => id !== examinationId && at <= (form.values.at ?? Infinity),
  );
  const previous = earlierExaminations.at(-1);

  async function handleSave(input: ExaminationInput): Promise<void> {
    await saveExamination(input, { caseId: clinicalCase.id, examinationId, isRecheck });
    form.leaveForm();
    showSnackbar('Examination saved');
  }

  async function handleDelete(id: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this examination?',
      message: 'Its findings and notes go with it. It can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteExamination(id);
    form.leaveForm();
    showSnackbar('Examination deleted');
  }

  return (
    <FormScreen
      form={form}
      title={previous ? 'Re-examination' : 'Examination'}
      subtitle={joinDetails([
        animal.tag,
        previous && `compared with ${formatWeekdayDate(getLocalDate(previous.at), format)}`,
      ])}
      actions={
        original && (
          <IconButton
            icon="trash-can-outline"
            label="Delete examination"
            onPress={() => handleDelete(original.id)}
          />
        )
      }
      footer={<Button label="Save examination" onPress={() => form.submitForm(handleSave)} />}
    >
      <ExaminationFields form={form} animal={animal} earlierExaminations={earlierExaminations} />
      {isRecheck && <RecheckField label="Next recheck" {...form.bindField('nextRecheckOn')} />}
    </FormScreen>
  );
}

export function ExaminationFormScreen({ route }: StackScreenProps<'ExaminationForm'>): ReactNode {
  const query = useCaseRecordQuery(route.params.caseId);
  return (
    <ScreenLoader title="Examination" query={query}>
      {(record) => <ExaminationForm record={record} examinationId={route.params.examinationId} />}
    </ScreenLoader>
  );
}
