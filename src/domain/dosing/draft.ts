import type { DoseUnit, Drug, Route } from '@penside/contract';

import { getLabelRoutes, type PeriodName, type Periods } from './label';
import { formatDecimalInput } from '../decimal';
import { type Quarter, QUARTERS, type Treatment } from '../treatment';

/**
 * The treatment form's values. A null `dose`, `weight`, `doseCount`, `isNotMilked` or period has
 * not been typed: assessDraft prefills it, and can withdraw the prefill again.
 */
export interface TreatmentDraft extends DrugFields {
  /** In the user's unit. For a group, the estimate for animals with no weight. */
  weight: string | null;
  givenAt: number | null;
  givenBy: string;
  caseId: string | null;
}

/** The fields that choosing a drug sets. */
export interface DrugFields extends Record<PeriodName, string | null> {
  drugId: string | null;
  drugName: string;
  doseUnit: DoseUnit;
  dose: string | null;
  concentration: string;
  quarters: Quarter[];
  route: Route;
  site: string;
  isNotMilked: boolean | null;
  isDryCow: boolean;
  /** The deviations that were shown when the periods were typed. */
  knownDeviations: string[];
  classAnswers: Treatment['classAnswers'];
  doseCount: string | null;
  intervalHours: string;
  lotNumber: string;
}

export const UNTYPED_PERIODS = { milkHours: null, minDryDays: null, meatDays: null };

export const EMPTY_DRUG_FIELDS: DrugFields = {
  drugId: null,
  drugName: '',
  doseUnit: 'mg/kg',
  dose: null,
  concentration: '',
  quarters: [],
  route: 'IM',
  site: '',
  ...UNTYPED_PERIODS,
  isNotMilked: null,
  isDryCow: false,
  knownDeviations: [],
  classAnswers: {},
  doseCount: null,
  intervalHours: '24',
  lotNumber: '',
};

export function formatPeriodInputs({
  milkHours,
  minDryDays,
  meatDays,
}: Periods): Record<PeriodName, string> {
  return {
    milkHours: formatDecimalInput(milkHours),
    minDryDays: formatDecimalInput(minDryDays),
    meatDays: formatDecimalInput(meatDays),
  };
}

function getDefaultQuarters(isDryCow: boolean): Quarter[] {
  return isDryCow ? [...QUARTERS] : [];
}

export function getRegimenFields(drug: Drug): DrugFields {
  const isDryCow = drug.milk.kind === 'dryCow';
  return {
    ...EMPTY_DRUG_FIELDS,
    drugId: drug.id,
    drugName: drug.genericName,
    doseUnit: drug.dose.unit,
    concentration: formatDecimalInput(drug.concentration),
    quarters: getDefaultQuarters(isDryCow),
    route: drug.route,
    site: drug.site ?? '',
    isDryCow,
    intervalHours: formatDecimalInput(drug.intervalHours),
  };
}

/** The fields of treatment as it was saved, for editing it. */
export function getRecordedFields(treatment: Treatment): DrugFields {
  return {
    ...EMPTY_DRUG_FIELDS,
    drugId: treatment.drugId,
    drugName: treatment.drugName,
    doseUnit: treatment.doseUnit,
    dose: formatDecimalInput(treatment.dose),
    concentration: formatDecimalInput(treatment.concentration),
    quarters: treatment.quarters,
    route: treatment.route,
    site: treatment.site ?? '',
    isDryCow: treatment.minDryDays !== null,
    lotNumber: treatment.lotNumber ?? '',
  };
}

/**
 * The fields for giving the drug of previous again. A free-text drug keeps its last figures. A
 * formulary drug rereads its regimen, so that a correction reaches the new dose.
 */
export function getRepeatFields(
  previous: Treatment,
  drug: Drug | null,
  isSameAnimal: boolean,
): DrugFields {
  const recorded = getRecordedFields(previous);
  const quarters = isSameAnimal ? previous.quarters : getDefaultQuarters(recorded.isDryCow);
  if (previous.drugId === null) return { ...recorded, ...formatPeriodInputs(previous), quarters };
  // The regimen has been retired, so its periods are no longer offered.
  if (drug === null) return { ...recorded, quarters };
  if (previous.isExtralabel && isSameAnimal) return recorded;

  const regimen = getRegimenFields(drug);
  const { min, max, unit } = drug.dose;
  const isLabelDose = previous.doseUnit === unit && previous.dose >= min && previous.dose <= max;
  return {
    ...regimen,
    dose: isLabelDose && drug.dose.loading === null ? recorded.dose : null,
    concentration: regimen.concentration || recorded.concentration,
    quarters,
    route: getLabelRoutes(drug).includes(previous.route) ? previous.route : drug.route,
    site: regimen.site || recorded.site,
    lotNumber: recorded.lotNumber,
  };
}
