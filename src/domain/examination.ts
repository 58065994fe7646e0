import { z } from 'zod';

import { BCS_RANGE, bcsSchema, idSchema, WEIGHT_RANGE_KG, weightKgSchema } from './animal';
import { findMax } from './collections';
import { roundDecimal } from './decimal';
import { capitalizeText } from './text';
import { instantSchema } from './time';
import { type DisplayUnit, formatDisplayValue, formatMeasurement, type Units } from './units';

export const HYDRATION_LEVELS = ['normal', 'mild', 'moderate', 'severe'] as const;
export type Hydration = (typeof HYDRATION_LEVELS)[number];

export function formatHydration(hydration: Hydration): string {
  return hydration === 'normal' ? 'Normal hydration' : `${capitalizeText(hydration)} dehydration`;
}

export const examinationSchema = z.object({
  id: idSchema,
  caseId: idSchema,
  at: instantSchema,
  tempC: z.number().nullable(),
  hrBpm: z.int().nullable(),
  rrBpm: z.int().nullable(),
  rumenPer2Min: z.int().nullable(),
  hydration: z.enum(HYDRATION_LEVELS).nullable(),
  weightKg: weightKgSchema.nullable(),
  bcs: bcsSchema.nullable(),
  notes: z.string().nullable(),
});
export type Examination = z.infer<typeof examinationSchema>;

export const VITAL_NAMES = ['tempC', 'hrBpm', 'rrBpm', 'rumenPer2Min', 'weightKg', 'bcs'] as const;
export type VitalName = (typeof VITAL_NAMES)[number];

export interface ValueRange {
  min: number;
  max: number;
  step?: number;
}

interface Vital {
  label: string;
  /** In the stored unit. A value outside this range is refused as a typing error. */
  possibleRange: ValueRange;
  /** A value outside this range is flagged High or Low. */
  normalRange?: ValueRange;
  /** For an adult cow. Only a hint, because it does not suit a calf or a bull. */
  typicalRange?: ValueRange;
}

export const VITALS: Record<VitalName, Vital> = {
  tempC: {
    label: 'Temperature',
    possibleRange: { min: 25, max: 45 },
    normalRange: { min: 38, max: 39.5 },
  },
  hrBpm: {
    label: 'Heart rate',
    possibleRange: { min: 10, max: 250, step: 1 },
    normalRange: { min: 48, max: 84 },
  },
  rrBpm: {
    label: 'Respiratory rate',
    possibleRange: { min: 2, max: 200, step: 1 },
    normalRange: { min: 10, max: 30 },
  },
  rumenPer2Min: {
    label: 'Rumen contractions',
    possibleRange: { min: 0, max: 15, step: 1 },
    normalRange: { min: 2, max: 3 },
  },
  weightKg: {
    label: 'Weight',
    possibleRange: WEIGHT_RANGE_KG,
    typicalRange: { min: 400, max: 800 },
  },
  bcs: { label: 'Body condition', possibleRange: BCS_RANGE, typicalRange: { min: 2.5, max: 3.5 } },
};

export function getVitalUnit(name: VitalName, units: Units): DisplayUnit {
  const unitByVital: Record<VitalName, DisplayUnit> = {
    tempC: units.temperatureUnit,
    hrBpm: 'per min',
    rrBpm: 'per min',
    rumenPer2Min: 'per 2 min',
    weightKg: units.weightUnit,
    bcs: 'of 5',
  };
  return unitByVital[name];
}

export function getVitalFlag(name: VitalName, storedValue: number): 'High' | 'Low' | null {
  const { normalRange } = VITALS[name];
  if (!normalRange) return null;
  // Rounding keeps a boundary that was typed in °F, such as 103.1, inside the range.
  const value = roundDecimal(storedValue, 3);
  if (value > normalRange.max) return 'High';
  return value < normalRange.min ? 'Low' : null;
}

export function formatRange({ min, max }: ValueRange, unit: DisplayUnit): string {
  return `${formatMeasurement(min, unit)}–${formatMeasurement(max, unit)}`;
}

/** The value of field in the latest of examinations that has one. */
export function findLatestValue<Field extends VitalName | 'hydration'>(
  examinations: readonly Examination[],
  field: Field,
): Examination[Field] | null {
  const candidates = examinations.filter((examination) => examination[field] !== null);
  return findMax(candidates, ({ at }) => at)?.[field] ?? null;
}

export interface Change {
  direction: 'up' | 'down' | 'none';
  text: string;
}

function getDirection(difference: number): Change['direction'] {
  if (difference === 0) return 'none';
  return difference > 0 ? 'up' : 'down';
}

/** Subtracts the displayed values, so that the change agrees with the figures on screen. */
export function getVitalChange(current: number, previous: number, unit: DisplayUnit): Change {
  const difference =
    Number(formatMeasurement(current, unit)) - Number(formatMeasurement(previous, unit));
  const direction = getDirection(difference);
  const magnitude = formatDisplayValue(Math.abs(difference), unit);
  return { direction, text: { up: `+${magnitude}`, down: `−${magnitude}`, none: '0' }[direction] };
}

export function getHydrationChange(current: Hydration, previous: Hydration): Change {
  const difference = HYDRATION_LEVELS.indexOf(current) - HYDRATION_LEVELS.indexOf(previous);
  return {
    direction: getDirection(difference),
    text: difference === 0 ? 'same' : `was ${previous}`,
  };
}
