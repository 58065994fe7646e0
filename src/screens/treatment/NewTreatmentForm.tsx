import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useFeedback } from '@/components/feedback/FeedbackContext';
import { FormScreen } from '@/components/form/FormScreen';
import { getSolePatient } from '@/domain/dosing/context';
import { EMPTY_DRUG_FIELDS, getRepeatFields, type TreatmentDraft } from '@/domain/dosing/draft';
import { findDrug, type Reference } from '@/domain/reference';
import { formatCount, joinDetails } from '@/domain/text';
import { getDrugKey } from '@/domain/treatment';
import { useReference } from '@/hooks/reference';
import { type DosingData, useRecordTreatmentsMutation } from '@/hooks/treatments';
import type { StackParamList } from '@/navigation/types';

import { CaseField } from './CaseField';
import { DosingFields } from './DosingFields';
import { useDosingForm } from './useDosingForm';

interface Props {
  data: DosingData;
  params: StackParamList['TreatmentForm'];
}

function getInitialValues({ data, params }: Props, reference: Reference): Partial<TreatmentDraft> {
  const patient = getSolePatient(data);
  const repeated = patient?.treatments.find(({ id }) => id === params.repeatedTreatmentId);
  const openCaseIds: (string | null)[] = patient?.openCases.map(({ id }) => id) ?? [];
  const defaultCaseId = params.caseId ?? openCaseIds[0] ?? null;
  if (!repeated) return { caseId: defaultCaseId };

  // A new dose joins a closed case only to finish its course.
  const keepsCase =
    repeated.caseId === null ||
    repeated.remainingDoseCount > 0 ||
    openCaseIds.includes(repeated.caseId);

  const latestUse = data.latestDrugUses.find((use) => getDrugKey(use) === getDrugKey(repeated));
  return {
    ...getRepeatFields(repeated, findDrug(reference, repeated.drugId), true),
    caseId: keepsCase ? repeated.caseId : defaultCaseId,
    lotNumber: latestUse?.lotNumber ?? '',
  };
}

export function NewTreatmentForm(props: Props): ReactNode {
  const { showSnackbar } = useFeedback();
  const recordTreatments = useRecordTreatmentsMutation();
  const dosing = useDosingForm(props.data, getInitialValues(props, useReference()));
  const { form } = dosing;
  const animal = getSolePatient(props.data)?.animal;
  const subject = animal?.tag ?? formatCount(props.data.patients.length, 'animal');

  function submitTreatment(onSaved: () => void): Promise<void> {
    return dosing.submitDose(async (input) => {
      await recordTreatments(input);
      onSaved();
      showSnackbar(`Treatment saved for ${subject}`);
    });
  }

  return (
    <FormScreen
      form={form}
      title={animal ? 'Treatment' : 'Group treatment'}
      subtitle={joinDetails([subject, animal?.name, animal?.penGroup])}
      footer={[
        <Button
          key="another"
          label="Save, add another drug"
          variant="secondary"
          onPress={() =>
            submitTreatment(() => form.resetForm({ ...form.values, ...EMPTY_DRUG_FIELDS }))
          }
        />,
        <Button key="save" label="Save" onPress={() => submitTreatment(() => form.leaveForm())} />,
      ]}
    >
      <CaseField dosing={dosing} allowsRoutine />
      <DosingFields dosing={dosing} />
    </FormScreen>
  );
}
