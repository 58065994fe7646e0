import { isCulled, type MeasuredAnimal, type Measurement } from '../animal';
import type { Case } from '../case';
import { findMax } from '../collections';
import { DAY_MS, HOUR_MS } from '../time';
import { getDrugKey, type TrackedTreatment, type Treatment } from '../treatment';

const ANSWER_RETENTION_DAYS = 7;
// A dose that is later than this does not continue the open course.
const MAX_DOSE_DELAY_DAYS = 3;

export interface Patient {
  animal: MeasuredAnimal;
  /** Newest first. */
  treatments: TrackedTreatment[];
  /** Newest first. */
  openCases: Case[];
}

type Dose = Pick<Treatment, 'drugId' | 'drugName' | 'quarters' | 'givenAt'>;

/** The animal's recorded weight or, if it has none, the one that was typed for its last dose. */
export function getDosingWeight({ animal, treatments }: Patient): Measurement | null {
  const value = treatments.find(({ weightKg }) => weightKg !== null)?.weightKg;
  if (animal.latestWeight || !value) return animal.latestWeight;
  // A weight that was only carried from dose to dose keeps the date on which it was typed.
  const usedAt = treatments
    .filter(({ weightKg }) => weightKg === value)
    .map(({ givenAt }) => givenAt);
  return { value, at: Math.min(...usedAt), isEstimate: true };
}

function findSameDrugDoses({ treatments }: Patient, dose: Dose): TrackedTreatment[] {
  const drugKey = getDrugKey(dose);
  return treatments.filter((treatment) => getDrugKey(treatment) === drugKey);
}

/** The latest dose of the unfinished course that dose continues, if there is one. */
export function findContinuedDose(patient: Patient, dose: Dose): TrackedTreatment | null {
  if (isCulled(patient.animal)) return null;
  const courseDoses = findSameDrugDoses(patient, dose).filter(
    ({ remainingDoseCount, quarters }) =>
      remainingDoseCount > 0 && quarters.every((quarter) => dose.quarters.includes(quarter)),
  );
  const latestDose = findMax(courseDoses, ({ givenAt }) => givenAt);
  if (!latestDose) return null;
  const gapMs = dose.givenAt - latestDose.givenAt;
  const maxGapMs = (latestDose.courseIntervalHours ?? 0) * HOUR_MS + MAX_DOSE_DELAY_DAYS * DAY_MS;
  return gapMs >= 0 && gapMs <= maxGapMs ? latestDose : null;
}

/** The answers given for this drug and animal in the last week, so that a course asks once. */
export function getRememberedAnswers(patient: Patient, dose: Dose): Treatment['classAnswers'] {
  const recentDose = findSameDrugDoses(patient, dose).find(
    ({ givenAt }) => Math.abs(dose.givenAt - givenAt) <= ANSWER_RETENTION_DAYS * DAY_MS,
  );
  return recentDose?.classAnswers ?? {};
}
