import { type CaseSystem, DIAGNOSES } from '@penside/contract';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { Option } from '@/components/OptionSheet';
import { ScreenLoader } from '@/components/ScreenLoader';
import { useFeedback } from '@/components/feedback/FeedbackContext';
import { SegmentsField } from '@/components/form/ChoiceFields';
import { FormScreen } from '@/components/form/FormScreen';
import { SelectField } from '@/components/form/SelectField';
import { useValidatedForm } from '@/components/form/useValidatedForm';
import type { CaseRecord } from '@/domain/animalRecord';
import { OUTCOMES } from '@/domain/case';
import { type CaseConclusion, closeCaseFormSchema } from '@/domain/forms/caseForm';
import { capitalizeText, joinDetails } from '@/domain/text';
import { getWithdrawal } from '@/domain/withdrawal';
import { DIED_TEXT, formatRestrictions } from '@/domain/withdrawalText';
import { useCaseRecordQuery, useCloseCaseMutation } from '@/hooks/cases';
import type { StackScreenProps } from '@/navigation/types';
import { useTimeFormat } from '@/services/NowContext';

import { useCullConfirmation } from '../animal/useCullConfirmation';
import { ClosingReportPreview } from '../signal/ClosingReportPreview';

const TITLE = 'Close case';
const MAX_DIAGNOSIS_LENGTH = 120;

/** The case's own system comes first. */
function getDiagnosisOptions(system: CaseSystem): Option[] {
  return [...DIAGNOSES]
    .sort((left, right) => Number(right.bodySystem === system) - Number(left.bodySystem === system))
    .map(({ name, synonyms }) => ({ key: name, label: name, description: synonyms.join(', ') }));
}

function CloseCaseForm({
  record: { clinicalCase, animalRecord },
}: {
  record: CaseRecord;
}): ReactNode {
  const { animal, treatments } = animalRecord;
  const format = useTimeFormat();
  const { showSnackbar } = useFeedback();
  const confirmCull = useCullConfirmation();
  const closeCase = useCloseCaseMutation();
  const form = useValidatedForm(
    { finalDiagnosis: clinicalCase.finalDiagnosis ?? '', outcome: clinicalCase.outcome },
    () => closeCaseFormSchema,
  );
  const withdrawal = getWithdrawal(animal, treatments, format.now);
  const hasDied = form.values.outcome === 'died';

  async function handleClose(conclusion: CaseConclusion): Promise<void> {
    const { outcome } = conclusion;
    if ((outcome === 'culled' || outcome === 'died') && !(await confirmCull([animal.id], outcome)))
      return;
    await closeCase(clinicalCase.id, conclusion);
    form.leaveForm();
    showSnackbar('Case closed');
  }

  return (
    <FormScreen
      form={form}
      title={TITLE}
      subtitle={joinDetails([animal.tag, capitalizeText(clinicalCase.bodySystem)])}
      footer={<Button label={TITLE} onPress={() => form.submitForm(handleClose)} />}
    >
      <SelectField
        label="Final diagnosis"
        placeholder="Search or type"
        icon="magnify"
        isRequired
        maxLength={MAX_DIAGNOSIS_LENGTH}
        options={getDiagnosisOptions(clinicalCase.bodySystem)}
        {...form.bindField('finalDiagnosis')}
      />
      <SegmentsField
        label="Outcome"
        options={OUTCOMES}
        getLabel={capitalizeText}
        {...form.bindField('outcome')}
      />
      {hasDied && (
        <Notice
          tone="error"
          message={`${animal.tag} leaves the herd and will read “${DIED_TEXT}”.`}
        />
      )}
      {!hasDied && withdrawal.isActive && (
        <Notice
          tone="error"
          title={`${animal.tag} stays on the do-not-ship list`}
          message={formatRestrictions(withdrawal, format).join('\n')}
        />
      )}
      <ClosingReportPreview
        clinicalCase={clinicalCase}
        finalDiagnosis={form.values.finalDiagnosis}
      />
    </FormScreen>
  );
}

export function CloseCaseScreen({ route }: StackScreenProps<'CloseCase'>): ReactNode {
  const query = useCaseRecordQuery(route.params.caseId);
  return (
    <ScreenLoader title={TITLE} query={query}>
      {(record) => <CloseCaseForm record={record} />}
    </ScreenLoader>
  );
}
