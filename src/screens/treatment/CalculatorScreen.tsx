import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';

import { Button } from '@/components/Button';
import { ScreenLoader } from '@/components/ScreenLoader';
import { useFeedback } from '@/components/feedback/FeedbackContext';
import { useGuardedHandler } from '@/components/feedback/useGuardedHandler';
import { ButtonField } from '@/components/form/ButtonField';
import { FormScreen } from '@/components/form/FormScreen';
import { getRegimenFields, UNTYPED_PERIODS } from '@/domain/dosing/draft';
import type { TreatmentInput } from '@/domain/dosing/treatmentSchema';
import { findDrug } from '@/domain/reference';
import { joinDetails } from '@/domain/text';
import { useReference } from '@/hooks/reference';
import { type DosingData, useDosingQuery, useRecordTreatmentsMutation } from '@/hooks/treatments';
import type { StackScreenProps } from '@/navigation/types';

import { CaseField } from './CaseField';
import { DosingFields } from './DosingFields';
import { useDosingForm } from './useDosingForm';
import { AnimalPickerSheet } from '../herd/AnimalPickerSheet';

const TITLE = 'Dose calculator';

interface Props {
  data: DosingData;
  drugId: string | undefined;
  onChangeAnimals: (animalIds: string[]) => void;
}

function Calculator({ data, drugId, onChangeAnimals }: Props): ReactNode {
  const [patient] = data.patients;
  const defaultCaseId = patient?.openCases[0]?.id ?? null;
  const canAttach = patient ? defaultCaseId !== null : data.hasOpenCases;
  const drug = findDrug(useReference(), drugId);
  const { showSnackbar } = useFeedback();
  const recordTreatments = useRecordTreatmentsMutation();
  const dosing = useDosingForm(data, {
    ...(drug && getRegimenFields(drug)),
    caseId: defaultCaseId,
  });
  const [pickerPurpose, setPickerPurpose] = useState<'calculate' | 'attach' | null>(null);
  const isAttachPendingRef = useRef(false);

  async function saveDose(input: TreatmentInput): Promise<void> {
    await recordTreatments(input);
    dosing.form.leaveForm();
    showSnackbar(`Attached to the case of ${patient?.animal.tag}`);
  }

  const handleAttach = useGuardedHandler(() =>
    patient ? dosing.submitDose(saveDose) : setPickerPurpose('attach'),
  );

  /** Periods that were chosen for one animal, such as a steer's milk hours, do not suit another. */
  function changeAnimals(animalIds: string[]): void {
    if (patient) dosing.form.setValues({ ...UNTYPED_PERIODS, isNotMilked: null });
    onChangeAnimals(animalIds);
  }

  function handlePick({ id }: { id: string }): void {
    isAttachPendingRef.current = pickerPurpose === 'attach';
    // Attaching keeps the figures on screen. Choosing an animal brings that animal's weight.
    const { dose, weight } = dosing.assessment.values;
    dosing.form.setValues(pickerPurpose === 'attach' ? { dose, weight } : { weight: null });
    changeAnimals([id]);
  }

  // The label checks need the animal's record, so an attach resumes once that has loaded.
  const handlePatientLoaded = useEffectEvent(() => {
    dosing.form.setValues({ caseId: defaultCaseId, classAnswers: {} });
    if (!isAttachPendingRef.current) return;
    isAttachPendingRef.current = false;
    if (patient?.openCases.length === 1) handleAttach();
    else showSnackbar('This animal has several open cases. Choose one at the top, then attach.');
  });
  useEffect(() => handlePatientLoaded(), [patient?.animal.id]);

  return (
    <FormScreen
      form={dosing.form}
      title={TITLE}
      footer={<Button label="Attach to case" isDisabled={!canAttach} onPress={handleAttach} />}
    >
      <ButtonField
        label="Animal"
        text={joinDetails([patient?.animal.tag, patient?.animal.name, patient?.animal.penGroup])}
        hint={canAttach ? undefined : 'With no open case, the result can’t be attached.'}
        onPress={() => setPickerPurpose('calculate')}
        onClear={() => changeAnimals([])}
      />
      <CaseField dosing={dosing} />
      <DosingFields dosing={dosing} />
      {pickerPurpose && (
        <AnimalPickerSheet
          title={pickerPurpose === 'attach' ? 'Attach to the open case of' : 'Choose an animal'}
          listsOnlyOpenCases={pickerPurpose === 'attach'}
          onSelect={handlePick}
          onDismiss={() => setPickerPurpose(null)}
        />
      )}
    </FormScreen>
  );
}

export function CalculatorScreen({ route }: StackScreenProps<'Calculator'>): ReactNode {
  const [animalIds, setAnimalIds] = useState<string[]>();
  const query = useDosingQuery(animalIds);
  return (
    <ScreenLoader title={TITLE} query={query}>
      {(data) => (
        <Calculator data={data} drugId={route.params.drugId} onChangeAnimals={setAnimalIds} />
      )}
    </ScreenLoader>
  );
}
