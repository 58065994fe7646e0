import type { Drug } from '@penside/contract';

import { getLabelPeriods, type Periods } from './label';
import { getSearchKey } from '../text';
import { HOUR_MS } from '../time';
import type { Treatment } from '../treatment';

/** A gap within these multiples of the label's interval counts as on time. */
export const INTERVAL_TOLERANCE = { min: 0.75, max: 1.5 };
const MIN_SERIES_GAP_HOURS = 24;

type Dose = Pick<Treatment, 'givenAt' | 'quarters'>;

/** The other doses that count with one dose, each list nearest first. */
export interface DoseSeries {
  earlierDoses: Treatment[];
  laterDoses: Treatment[];
}

/** A free-text drug counts too when its name contains an ingredient or a brand of drug. */
function sharesIngredient({ drugName }: Treatment, drug: Drug): boolean {
  const nameKey = getSearchKey(drugName);
  return [drug.genericName, ...drug.ingredients, ...drug.brandNames].some((name) =>
    nameKey.includes(getSearchKey(name)),
  );
}

/** Tubes count per quarter, and apart from doses by any other route. */
function sharesTarget(treatment: Treatment, { quarters }: Dose): boolean {
  if (quarters.length === 0) return treatment.quarters.length === 0;
  return quarters.some((quarter) => treatment.quarters.includes(quarter));
}

function getLongestPeriodHours({ milkHours, meatDays }: Periods): number {
  return Math.max(milkHours ?? 0, (meatDays ?? 0) * 24);
}

function takeUntilGap(
  treatments: Treatment[],
  startAt: number,
  getMaxGapHours: (treatment: Treatment) => number,
): Treatment[] {
  const gapIndex = treatments.findIndex((treatment, index) => {
    const gapMs = Math.abs(treatment.givenAt - (treatments[index - 1]?.givenAt ?? startAt));
    return gapMs >= getMaxGapHours(treatment) * HOUR_MS;
  });
  return gapIndex === -1 ? treatments : treatments.slice(0, gapIndex);
}

/** The doses in history, within a course or not, whose withdrawals chain to that of dose. */
export function findDoseSeries(drug: Drug, dose: Dose, history: readonly Treatment[]): DoseSeries {
  const labelGapHours = Math.max(
    MIN_SERIES_GAP_HOURS,
    (drug.intervalHours ?? 0) * INTERVAL_TOLERANCE.max,
    getLongestPeriodHours(getLabelPeriods(drug)),
  );
  const relatedDoses = history
    .filter((treatment) => sharesTarget(treatment, dose) && sharesIngredient(treatment, drug))
    .sort((left, right) => left.givenAt - right.givenAt);
  const earlierDoses = relatedDoses.filter(({ givenAt }) => givenAt <= dose.givenAt).reverse();
  const laterDoses = relatedDoses.filter(({ givenAt }) => givenAt > dose.givenAt);
  return {
    earlierDoses: takeUntilGap(earlierDoses, dose.givenAt, (earlierDose) =>
      Math.max(labelGapHours, getLongestPeriodHours(earlierDose)),
    ),
    laterDoses: takeUntilGap(laterDoses, dose.givenAt, () => labelGapHours),
  };
}
