import type { Drug, Route } from '@penside/contract';

import type { Assessment } from './assessment';
import { formatDrugName, getLabelPeriods, PERIOD_NAMES, type PeriodName } from './label';
import { parseDecimal } from '../decimal';
import { isDosedByWeight } from '../dose';

/** Something that the user must confirm before saving. None of them refuses the dose. */
interface Confirmation {
  title: string;
  warnings: string[];
}

// Pounds typed as kilograms differ by a factor of 2.2.
const MAX_WEIGHT_RATIO = 2;

const PERIOD_TEXT: Record<PeriodName, { name: string; unit: string }> = {
  milkHours: { name: 'Milk', unit: 'h' },
  minDryDays: { name: 'Dry period', unit: 'd' },
  meatDays: { name: 'Meat', unit: 'd' },
};

export function findRouteDangers(drug: Drug, route: Route): string[] {
  const name = formatDrugName(drug);
  const { restrictions } = drug;
  if (
    route === 'IV' &&
    (restrictions.includes('fatalIfIntravenous') || restrictions.includes('fatalIfIntraArterial'))
  ) {
    return [`${name} can kill the animal when it is injected into a blood vessel.`];
  }
  if ((route === 'IM' || route === 'SC') && restrictions.includes('intravenousOnly')) {
    return [`${name} given ${route} damages tissue and leaves residues for much longer.`];
  }
  return [];
}

function findShortPeriods(drug: Drug, { values }: Assessment): string[] {
  const labelPeriods = getLabelPeriods(drug);
  return PERIOD_NAMES.flatMap((periodName) => {
    const period = parseDecimal(values[periodName]);
    const labelPeriod = labelPeriods[periodName];
    if (period === null || labelPeriod === null || period >= labelPeriod) return [];
    const { name, unit } = PERIOD_TEXT[periodName];
    return `${name}: you entered ${period} ${unit}, and the US label says ${labelPeriod} ${unit}.`;
  });
}

function findUnusualWeight({ doses: [dose], values, prefilledWeight }: Assessment): string[] {
  if (!dose?.weightKg || !prefilledWeight || !isDosedByWeight(values.doseUnit)) return [];
  const ratio = dose.weightKg / prefilledWeight.value;
  if (ratio <= MAX_WEIGHT_RATIO && ratio >= 1 / MAX_WEIGHT_RATIO) return [];
  return [
    `This weight is ${ratio > 1 ? 'more than twice' : 'less than half'} the animal’s last one. Check the animal and the unit.`,
  ];
}

function getLabelConfirmations(assessment: Assessment): Confirmation[] {
  const { drug, values, doses, deviations } = assessment;
  if (drug === null) return [];
  const isProhibited = doses.some(({ labelCheck }) => labelCheck.isProhibited);
  const prohibition = `US law prohibits this extralabel use of ${drug.genericName} (21 CFR 530.41).`;
  return [
    { title: 'Dangerous route', warnings: findRouteDangers(drug, values.route) },
    { title: 'Prohibited use', warnings: isProhibited ? [prohibition, ...deviations] : [] },
    { title: 'Shorter than the label', warnings: findShortPeriods(drug, assessment) },
  ];
}

export function getConfirmations(assessment: Assessment): Confirmation[] {
  return [
    { title: 'Unusual weight', warnings: findUnusualWeight(assessment) },
    ...getLabelConfirmations(assessment),
  ].filter(({ warnings }) => warnings.length > 0);
}
