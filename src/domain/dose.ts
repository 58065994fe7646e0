import type { DoseUnit, Drug, Route } from '@penside/contract';

import { WEIGHT_RANGE_KG } from './animal';
import { roundDecimal } from './decimal';

const MAX_ML_PER_SITE = 10;
const MIN_BOTTLE_ML = 200;

export interface Syringe {
  capacityMl: number;
  tickMl: number;
  labelEveryMl: number;
}

const SYRINGES: Syringe[] = [
  { capacityMl: 1, tickMl: 0.05, labelEveryMl: 0.2 },
  { capacityMl: 3, tickMl: 0.1, labelEveryMl: 0.5 },
  { capacityMl: 6, tickMl: 0.2, labelEveryMl: 1 },
  { capacityMl: 12, tickMl: 0.5, labelEveryMl: 2 },
  { capacityMl: 20, tickMl: 1, labelEveryMl: 5 },
  { capacityMl: 35, tickMl: 1, labelEveryMl: 5 },
  { capacityMl: 60, tickMl: 2, labelEveryMl: 10 },
];

function assertPositive(name: string, value: number): void {
  if (!(Number.isFinite(value) && value > 0)) {
    throw new RangeError(`${name} must be greater than 0, received ${value}`);
  }
}

/** The volume that contains amount, rounded to 0.1 mL. */
function calculateAmountVolumeMl(amount: number, concentrationPerMl: number): number {
  assertPositive('concentrationPerMl', concentrationPerMl);
  return roundDecimal(amount / concentrationPerMl, 1);
}

export function calculateVolumeMl({
  weightKg,
  dosePerKg,
  concentrationPerMl,
}: {
  weightKg: number;
  dosePerKg: number;
  concentrationPerMl: number;
}): number {
  const { min, max } = WEIGHT_RANGE_KG;
  if (!(weightKg >= min && weightKg <= max)) {
    throw new RangeError(`weightKg must be between ${min} and ${max}, received ${weightKg}`);
  }
  assertPositive('dosePerKg', dosePerKg);
  return calculateAmountVolumeMl(weightKg * dosePerKg, concentrationPerMl);
}

interface DoseFigures {
  doseUnit: DoseUnit;
  dose: number | null;
  concentration: number | null;
  weightKg: number | null;
}

/** The volume for any dose unit. Null for tubes, and while a figure that it needs is missing. */
export function calculateDoseVolumeMl({
  doseUnit,
  dose,
  concentration,
  weightKg,
}: DoseFigures): number | null {
  if (!dose || doseUnit === 'tube/quarter') return null;
  if (doseUnit === 'mL/animal') return roundDecimal(dose, 1);
  if (!concentration) return null;
  if (!isDosedByWeight(doseUnit)) return calculateAmountVolumeMl(dose, concentration);
  if (weightKg === null) return null;
  return calculateVolumeMl({ weightKg, dosePerKg: dose, concentrationPerMl: concentration });
}

interface DoseSplit {
  injectionCount: number;
  volumePerSiteMl: number;
}

export function splitDose({
  volumeMl,
  route,
  maxMlPerSite = MAX_ML_PER_SITE,
}: {
  volumeMl: number;
  route: Route;
  maxMlPerSite?: number;
}): DoseSplit {
  const hasSiteLimit = route === 'IM' || route === 'SC';
  const injectionCount = hasSiteLimit ? Math.max(1, Math.ceil(volumeMl / maxMlPerSite)) : 1;
  return { injectionCount, volumePerSiteMl: roundDecimal(volumeMl / injectionCount, 1) };
}

function getMaxMlPerSite(drug: Drug | null, route: Route): number {
  if (drug?.restrictions.includes('earSiteOnly') && route === drug.route) return Infinity;
  return Math.min(MAX_ML_PER_SITE, drug?.maxMlPerSite ?? MAX_ML_PER_SITE);
}

export interface Administration extends DoseSplit {
  isBottle: boolean;
  /** The smallest syringe that holds one injection. */
  syringe: Syringe | null;
}

export function planAdministration({
  volumeMl,
  route,
  doseUnit,
  drug,
}: {
  volumeMl: number;
  route: Route;
  doseUnit: DoseUnit;
  drug: Drug | null;
}): Administration {
  const isBottle = doseUnit === 'mL/animal' && volumeMl >= MIN_BOTTLE_ML && route !== 'IM';
  const maxMlPerSite = isBottle ? Infinity : getMaxMlPerSite(drug, route);
  const split = splitDose({ volumeMl, route, maxMlPerSite });
  const syringe = SYRINGES.find(({ capacityMl }) => capacityMl >= split.volumePerSiteMl) ?? null;
  return { ...split, isBottle, syringe };
}

export function isDosedByWeight(doseUnit: DoseUnit): boolean {
  return doseUnit === 'mg/kg' || doseUnit === 'IU/kg';
}

/** How each dose unit is named, and the unit of the concentration that it needs, if any. */
export const DOSE_UNIT_TEXT: Record<
  DoseUnit,
  { label: string; dose: string; concentration: string | null }
> = {
  'mg/kg': { label: 'mg per kg', dose: 'mg/kg', concentration: 'mg/mL' },
  'IU/kg': { label: 'IU per kg', dose: 'IU/kg', concentration: 'IU/mL' },
  'mg/animal': { label: 'mg per animal', dose: 'mg', concentration: 'mg/mL' },
  'mcg/animal': { label: 'mcg per animal', dose: 'mcg', concentration: 'mcg/mL' },
  'IU/animal': { label: 'IU per animal', dose: 'IU', concentration: 'IU/mL' },
  'mL/animal': { label: 'mL per animal', dose: 'mL', concentration: null },
  'tube/quarter': { label: 'Tubes per quarter', dose: 'per quarter', concentration: null },
};
