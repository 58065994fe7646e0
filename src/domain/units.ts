import { roundDecimal } from './decimal';

export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const TEMPERATURE_UNITS = ['°C', '°F'] as const;
type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];

export interface Units {
  weightUnit: WeightUnit;
  temperatureUnit: TemperatureUnit;
}

export type DisplayUnit = WeightUnit | TemperatureUnit | 'per min' | 'per 2 min' | 'of 5';

const KG_PER_LB = 0.45359237;

/** Converts a stored value (kg or °C) to unit. */
function convertToDisplay(storedValue: number, unit: DisplayUnit): number {
  if (unit === 'lb') return storedValue / KG_PER_LB;
  if (unit === '°F') return storedValue * 1.8 + 32;
  return storedValue;
}

/** Converts a value in unit to the stored unit (kg or °C). */
export function convertToStored(displayValue: number, unit: DisplayUnit): number {
  if (unit === 'lb') return displayValue * KG_PER_LB;
  if (unit === '°F') return (displayValue - 32) / 1.8;
  return displayValue;
}

/** Formats a value that is already in unit, without the unit's name. */
export function formatDisplayValue(displayValue: number, unit: DisplayUnit): string {
  const value = roundDecimal(displayValue, unit === 'of 5' ? 2 : 1);
  const keepsTrailingZero = unit === '°C' || unit === '°F' || unit === 'of 5';
  return keepsTrailingZero && Number.isInteger(value) ? value.toFixed(1) : String(value);
}

/** Converts a stored value to unit and formats it, without the unit's name. Null is blank. */
export function formatMeasurement(storedValue: number | null, unit: DisplayUnit): string {
  return storedValue === null ? '' : formatDisplayValue(convertToDisplay(storedValue, unit), unit);
}

export function formatWeight(weightKg: number, unit: WeightUnit): string {
  return `${formatMeasurement(weightKg, unit)} ${unit}`;
}

export function formatBcs(bcs: number): string {
  return formatMeasurement(bcs, 'of 5');
}
