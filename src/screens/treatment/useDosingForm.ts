import { useFeedback } from '@/components/feedback/FeedbackContext';
import {
  type FieldBinding,
  useValidatedForm,
  type ValidatedForm,
} from '@/components/form/useValidatedForm';
import { assessDraft, type Assessment } from '@/domain/dosing/assessment';
import { getConfirmations } from '@/domain/dosing/confirmations';
import type { DosingContext } from '@/domain/dosing/context';
import { EMPTY_DRUG_FIELDS, type TreatmentDraft } from '@/domain/dosing/draft';
import type { PeriodName } from '@/domain/dosing/label';
import { createTreatmentSchema, type TreatmentInput } from '@/domain/dosing/treatmentSchema';
import type { TrackedTreatment, Treatment } from '@/domain/treatment';
import { useReference } from '@/hooks/reference';
import { useSettings } from '@/hooks/settings';
import type { DosingData } from '@/hooks/treatments';
import { useNow } from '@/services/NowContext';
import { useServices } from '@/services/ServicesContext';

export interface DosingForm {
  form: ValidatedForm<TreatmentDraft, TreatmentInput>;
  context: DosingContext;
  assessment: Assessment;
  latestDrugUses: Treatment[];
  /** Binds a field that shows its prefill until the user types in it. */
  bindPrefilledField: (name: PeriodName | 'dose' | 'weight' | 'doseCount') => FieldBinding<string>;
  /** Validates, asks for each confirmation that the dose needs, then calls save. */
  submitDose: (save: (input: TreatmentInput) => Promise<void>) => Promise<void>;
}

/** The state of the one form behind the treatment screen and the calculator. */
export function useDosingForm(
  { patients, latestDrugUses }: DosingData,
  initialValues: Partial<TreatmentDraft>,
  original: TrackedTreatment | null = null,
): DosingForm {
  const { haptics } = useServices();
  const { requestConfirmation } = useFeedback();
  const context = {
    patients,
    original,
    drugs: useReference().drugs,
    settings: useSettings(),
    now: useNow(),
  };
  const form = useValidatedForm<TreatmentDraft, TreatmentInput>(
    {
      ...EMPTY_DRUG_FIELDS,
      weight: null,
      givenAt: null,
      givenBy: latestDrugUses[0]?.givenBy ?? '',
      caseId: null,
      ...initialValues,
    },
    (now, draft) => createTreatmentSchema(draft, { ...context, now }),
  );
  const assessment = assessDraft(form.values, context);

  return {
    form,
    context,
    assessment,
    latestDrugUses,
    bindPrefilledField: (name) => ({ ...form.bindField(name), value: assessment.values[name] }),
    submitDose: (save) =>
      form.submitForm(async (input) => {
        for (const confirmation of getConfirmations(assessment)) {
          haptics.playFeedback('warning');
          const labels = { confirmLabel: 'Record it anyway', cancelLabel: 'Go back' };
          if (!(await requestConfirmation({ ...confirmation, ...labels, isDestructive: true })))
            return;
        }
        await save(input);
        haptics.playFeedback('success');
      }),
  };
}
