import type { Drug } from '@penside/contract';

import { getAgeMonths } from '../animal';
import { calculateDoseVolumeMl } from '../dose';
import { getLocalDate } from '../time';
import type { TrackedTreatment } from '../treatment';
import { type DosingContext, getOtherTreatments, getSolePatient } from './context';
import { findDoseSeries } from './doseSeries';
import { checkLabelUse, type DrugUse, type LabelCheck } from './labelCheck';
import { findContinuedDose, type Patient } from './patient';

export interface PatientDose {
  patient: Patient | null;
  weightKg: number | null;
  /** Null while the inputs are incomplete, and for tubes. */
  volumeMl: number | null;
  continuedDose: TrackedTreatment | null;
  labelCheck: LabelCheck;
  /** The later doses that follow this extralabel one, and so take its periods where longer. */
  extendedDoseIds: string[];
}

const NO_LABEL_CHECK: LabelCheck = { deviations: [], questions: [], isProhibited: false };

/** A dose of a stored course is checked against that course, and plans no further doses. */
function applyStoredCourse(use: DrugUse, courseDose: TrackedTreatment | null): DrugUse {
  if (!courseDose?.courseDoseCount) return use;
  return {
    ...use,
    addedDoseCount: 1,
    courseDoseCount: courseDose.courseDoseCount,
    courseIntervalHours: courseDose.courseIntervalHours,
  };
}

export function assessPatientDose(
  patient: Patient | null,
  drug: Drug | null,
  use: DrugUse,
  context: DosingContext,
): PatientDose {
  const ownWeightKg = context.patients.length > 1 ? patient?.animal.latestWeight?.value : undefined;
  const weightKg = ownWeightKg ?? use.weightKg;
  const openCourseDose = patient && !context.original ? findContinuedDose(patient, use) : null;
  // In a group, a course with fewer doses left than the new one must not cut the new one short.
  const continuedDose =
    openCourseDose && openCourseDose.remainingDoseCount >= use.addedDoseCount
      ? openCourseDose
      : null;
  const figures = {
    patient,
    weightKg,
    continuedDose,
    volumeMl: calculateDoseVolumeMl({ ...use, weightKg }),
  };
  if (drug === null) return { ...figures, labelCheck: NO_LABEL_CHECK, extendedDoseIds: [] };

  const profile = patient && {
    sex: patient.animal.sex,
    ageMonths: getAgeMonths(patient.animal, getLocalDate(use.givenAt)),
    weightKg,
  };
  const series = findDoseSeries(drug, use, getOtherTreatments(patient, context));
  const labelCheck = checkLabelUse(
    drug,
    applyStoredCourse(use, context.original ?? continuedDose),
    series,
    profile,
  );
  const extendedDoses = labelCheck.deviations.length > 0 ? series.laterDoses : [];
  return { ...figures, labelCheck, extendedDoseIds: extendedDoses.map(({ id }) => id) };
}

/** The deviations of the treatment that is being edited, with the figures that it was saved with. */
export function findSavedDeviations(drug: Drug | null, context: DosingContext): string[] {
  const { original } = context;
  if (original === null) return [];
  const use = { ...original, site: original.site ?? '', addedDoseCount: 1, courseDoseCount: 1 };
  return assessPatientDose(getSolePatient(context), drug, use, context).labelCheck.deviations;
}
