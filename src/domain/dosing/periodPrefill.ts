import type { Drug } from '@penside/contract';

import { parseDecimal } from '../decimal';
import type { Treatment } from '../treatment';
import type { DosingContext } from './context';
import { formatPeriodInputs, type TreatmentDraft, UNTYPED_PERIODS } from './draft';
import { getLabelPeriods, type PeriodName, type Periods } from './label';
import { findSavedDeviations } from './patientDose';

export interface FilledPeriods extends Record<PeriodName, string> {
  isNotMilked: boolean;
  offersNotMilked: boolean;
}

/** Periods that were typed before a further deviation appeared were not chosen for this use. */
export function getTypedPeriods(
  draft: TreatmentDraft,
  deviations: readonly string[],
): Pick<TreatmentDraft, PeriodName> {
  const { milkHours, minDryDays, meatDays, knownDeviations } = draft;
  const isCurrent = deviations.every((deviation) => knownDeviations.includes(deviation));
  return isCurrent ? { milkHours, minDryDays, meatDays } : UNTYPED_PERIODS;
}

/** The saved periods hold while the dose stays on the label, or stays the same extralabel dose. */
function getEditedPeriods(
  original: Treatment,
  draft: TreatmentDraft,
  deviations: readonly string[],
  savedDeviations: readonly string[],
): Periods {
  if (deviations.length === 0) return original;
  const hasNewDeviation = deviations.some((deviation) => !savedDeviations.includes(deviation));
  const isSameDose =
    original.route === draft.route &&
    original.doseUnit === draft.doseUnit &&
    original.dose === parseDecimal(draft.dose ?? '');
  return original.isExtralabel && isSameDose && !hasNewDeviation ? original : UNTYPED_PERIODS;
}

/** The periods that the form shows: typed, else saved, else the label's, else blank. */
export function fillPeriods(
  draft: TreatmentDraft,
  drug: Drug | null,
  deviations: readonly string[],
  context: DosingContext,
): FilledPeriods {
  const { patients, original, settings } = context;
  const isExtralabel = deviations.length > 0;
  const editedDose =
    original?.drugId === draft.drugId && original.drugName === draft.drugName ? original : null;
  const usesLabel = drug !== null && !isExtralabel && settings.labelRegion === 'US';
  const labelPeriods = usesLabel ? getLabelPeriods(drug) : UNTYPED_PERIODS;
  const prefill = formatPeriodInputs(
    editedDose
      ? getEditedPeriods(editedDose, draft, deviations, findSavedDeviations(drug, context))
      : labelPeriods,
  );
  const typed = getTypedPeriods(draft, deviations);
  const milkHours = typed.milkHours ?? prefill.milkHours;

  const isAllMale = patients.length > 0 && patients.every(({ animal }) => animal.sex !== 'F');
  const isPreselected = milkHours === '' && (isAllMale || editedDose?.milkHours === null);
  const offersNotMilked =
    isPreselected || (drug !== null && getLabelPeriods(drug).milkHours === null);
  const isNotMilked = offersNotMilked && (draft.isNotMilked ?? isPreselected);

  return {
    offersNotMilked,
    isNotMilked,
    milkHours: isNotMilked ? '' : milkHours,
    minDryDays: typed.minDryDays ?? prefill.minDryDays,
    meatDays: typed.meatDays ?? prefill.meatDays,
  };
}
