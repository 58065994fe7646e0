import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useFeedback } from '@/components/feedback/FeedbackContext';
import { FormScreen } from '@/components/form/FormScreen';
import type { Animal } from '@/domain/animal';
import { getRecordedFields } from '@/domain/dosing/draft';
import type { TreatmentInput } from '@/domain/dosing/treatmentSchema';
import { joinDetails } from '@/domain/text';
import { formatCourseDose, type TrackedTreatment } from '@/domain/treatment';
import { formatDeletedWithdrawal } from '@/domain/withdrawalText';
import {
  type DosingData,
  useDeleteTreatmentMutation,
  useUpdateTreatmentMutation,
} from '@/hooks/treatments';
import { useTimeFormat } from '@/services/NowContext';

import { CaseField } from './CaseField';
import { DosingFields } from './DosingFields';
import { useDosingForm } from './useDosingForm';

interface Props {
  data: DosingData;
  animal: Animal;
  original: TrackedTreatment;
}

export function EditTreatmentForm({ data, animal, original }: Props): ReactNode {
  const { id, caseId, courseId, givenAt, givenBy, classAnswers } = original;
  const format = useTimeFormat();
  const { requestConfirmation, showSnackbar } = useFeedback();
  const updateTreatment = useUpdateTreatmentMutation();
  const deleteTreatment = useDeleteTreatmentMutation();
  const dosing = useDosingForm(
    data,
    { ...getRecordedFields(original), caseId, givenAt, classAnswers, givenBy: givenBy ?? '' },
    original,
  );

  async function handleSave(input: TreatmentInput): Promise<void> {
    await updateTreatment(id, input);
    dosing.form.leaveForm();
    showSnackbar('Treatment saved');
  }

  async function handleDelete(): Promise<void> {
    const courseText = courseId ? ', and so does its course if no other dose is recorded' : '';
    const isConfirmed = await requestConfirmation({
      title: `Delete this dose of ${original.drugName}?`,
      message: `Its countdowns and reminders go with it${courseText}. It can’t be undone.`,
      warnings: formatDeletedWithdrawal(animal, [original], format),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteTreatment(id);
    dosing.form.leaveForm();
    showSnackbar('Treatment deleted');
  }

  return (
    <FormScreen
      form={dosing.form}
      title="Edit treatment"
      subtitle={joinDetails([animal.tag, formatCourseDose(original)])}
      actions={
        <IconButton icon="trash-can-outline" label="Delete treatment" onPress={handleDelete} />
      }
      footer={<Button label="Save" onPress={() => dosing.submitDose(handleSave)} />}
    >
      <CaseField dosing={dosing} allowsRoutine />
      <DosingFields dosing={dosing} />
    </FormScreen>
  );
}
