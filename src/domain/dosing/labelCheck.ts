import type { Drug, Route } from '@penside/contract';

import { ANIMAL_CLASSES, type AnimalClass, type AnimalProfile } from './animalClasses';
import { type DoseSeries, INTERVAL_TOLERANCE } from './doseSeries';
import { formatDoseRange, getLabelPeriods, getLabelRoutes } from './label';
import { getRestrictionRules } from './restrictions';
import { formatCount } from '../text';
import { HOUR_MS } from '../time';
import type { Treatment } from '../treatment';

/** How the drug is to be given. A null figure has not been typed yet and is not judged. */
export interface DrugUse extends Pick<
  Treatment,
  | 'drugId'
  | 'drugName'
  | 'doseUnit'
  | 'concentration'
  | 'weightKg'
  | 'quarters'
  | 'givenAt'
  | 'classAnswers'
> {
  route: Route;
  dose: number | null;
  site: string;
  /** This dose and those that a new course would add. */
  addedDoseCount: number;
  /** Of the course, new or stored, that the dose belongs to. 1 and null outside a course. */
  courseDoseCount: number;
  courseIntervalHours: number | null;
}

export interface LabelCheck {
  /**
   * Why the use is extralabel, in the user's words. Empty when it follows the label. Each names the
   * entered figure, so that changing the figure makes a new deviation and clears the periods again.
   */
  deviations: string[];
  /** The classes that matter to the label and that the record cannot rule out. */
  questions: AnimalClass[];
  isProhibited: boolean;
}

function findProductDeviations(drug: Drug, use: DrugUse, isFirstDose: boolean): string[] {
  const deviations: string[] = [];
  const routes = getLabelRoutes(drug);
  if (!routes.includes(use.route))
    deviations.push(`The label’s route is ${routes.join(' or ')}, not ${use.route}`);
  if (drug.restrictions.includes('earSiteOnly') && !/\bears?\b/i.test(use.site))
    deviations.push('The label’s site is the ear');

  const { min, max, unit, loading } = drug.dose;
  const isLabelDose =
    use.dose === null ||
    (use.dose >= min && use.dose <= max) ||
    (isFirstDose && use.dose === loading);
  if (use.doseUnit !== unit || !isLabelDose)
    deviations.push(
      `The label’s dose is ${formatDoseRange(drug)}, not ${use.dose ?? 'in'} ${use.doseUnit}`,
    );

  const strengths = [drug.concentration, ...drug.concentrationOptions].filter(
    (strength) => strength !== null,
  );
  if (
    use.concentration !== null &&
    strengths.length > 0 &&
    !strengths.includes(use.concentration)
  ) {
    deviations.push(
      `This label is for a strength of ${strengths.join(' or ')}, not ${use.concentration}`,
    );
  }
  return deviations;
}

/** Whether a recorded dose could have been one of this regimen, as when a course is extended. */
function fitsRegimen(
  drug: Drug,
  { drugId, drugName, route, dose, minDryDays }: Treatment,
): boolean {
  const isSameProduct =
    drugName === drug.genericName && minDryDays === getLabelPeriods(drug).minDryDays;
  return (
    drugId === drug.id ||
    (isSameProduct &&
      getLabelRoutes(drug).includes(route) &&
      dose >= drug.dose.min &&
      dose <= drug.dose.max)
  );
}

function findCountDeviations(
  { doseCountMin, doseCountMax }: Drug,
  use: DrugUse,
  series: DoseSeries,
): string[] {
  const doseCount = Math.max(
    use.courseDoseCount,
    series.earlierDoses.length + use.addedDoseCount + series.laterDoses.length,
  );
  if (doseCountMax !== null && doseCount > doseCountMax) {
    return [`This makes ${doseCount} doses, and the label allows ${doseCountMax}`];
  }
  // One dose without a course is not too few, since more may follow.
  if (doseCountMin !== null && use.courseDoseCount > 1 && doseCount < doseCountMin) {
    return [`The label’s course has at least ${formatCount(doseCountMin, 'dose')}`];
  }
  return [];
}

function findIntervalDeviations(
  drug: Drug,
  use: DrugUse,
  { earlierDoses, laterDoses }: DoseSeries,
): string[] {
  const gapsHours = [earlierDoses[0], laterDoses[0]]
    .filter((dose) => dose !== undefined)
    .map(({ givenAt }) => Math.abs(use.givenAt - givenAt) / HOUR_MS);
  const { intervalHours } = drug;

  if (intervalHours === null) {
    const isRepeated = gapsHours.length > 0 || use.courseDoseCount > 1;
    const hasMeatPeriod = (getLabelPeriods(drug).meatDays ?? 0) > 0;
    return isRepeated && hasMeatPeriod && drug.doseCountMax === null
      ? ['The label does not cover a repeat during the withdrawal']
      : [];
  }
  if (use.courseIntervalHours !== null && use.courseIntervalHours !== intervalHours) {
    return [`The label’s interval is ${intervalHours} h, not ${use.courseIntervalHours} h`];
  }
  return gapsHours
    .filter(
      (gap) =>
        gap < intervalHours * INTERVAL_TOLERANCE.min ||
        gap > intervalHours * INTERVAL_TOLERANCE.max,
    )
    .map(
      (gap) =>
        `${Math.round(gap)} h from another dose, and the label’s interval is ${intervalHours} h`,
    );
}

/** Compares a use of drug with its label. profile is null while no animal is chosen. */
export function checkLabelUse(
  drug: Drug,
  use: DrugUse,
  series: DoseSeries,
  profile: AnimalProfile | null,
): LabelCheck {
  const questions = new Set<AnimalClass>();

  /** Undefined until the user has answered. */
  function checkClass(animalClass: AnimalClass): boolean | undefined {
    if (profile === null) return undefined;
    if (ANIMAL_CLASSES[animalClass].isRuledOut(profile)) return false;
    questions.add(animalClass);
    return use.classAnswers[animalClass];
  }

  const brokenRules = getRestrictionRules(drug).filter(
    ({ excludes, requires }) =>
      (excludes && checkClass(excludes) === true) || (requires && checkClass(requires) === false),
  );
  // A later extralabel dose already has the vet's own times, so it does not change this one.
  const laterDoses = series.laterDoses.filter(({ isExtralabel }) => !isExtralabel);
  const countedSeries = { ...series, laterDoses };
  const mixesRegimens = [...series.earlierDoses, ...laterDoses].some(
    (dose) => !fitsRegimen(drug, dose),
  );
  const deviations = [
    ...findProductDeviations(drug, use, series.earlierDoses.length === 0),
    ...findCountDeviations(drug, use, countedSeries),
    ...findIntervalDeviations(drug, use, countedSeries),
    ...(mixesRegimens ? ['This drug was also given under another regimen'] : []),
    ...brokenRules.map(({ text }) => text),
  ];

  // The FDA counts every dairy female of 20 months or older as lactating, in milk or not.
  const isProhibited =
    deviations.length > 0 &&
    drug.restrictions.some(
      (restriction) =>
        restriction === 'extralabelProhibited' ||
        restriction === 'extralabelRestricted' ||
        (restriction === 'extralabelProhibitedInLactatingDairy' &&
          checkClass('dairyOver20Months') === true),
    );

  if (deviations.length === 0 && series.earlierDoses.some(({ isExtralabel }) => isExtralabel)) {
    deviations.push('An earlier dose of this drug was extralabel');
  }
  return { deviations, questions: [...questions], isProhibited };
}
