import type { Drug } from '@penside/contract';

import { DOSE_UNIT_TEXT } from '../dose';
import { capitalizeText, formatCount, joinDetails } from '../text';
import type { Treatment } from '../treatment';

export const PERIOD_NAMES = ['milkHours', 'minDryDays', 'meatDays'] as const;
export type PeriodName = (typeof PERIOD_NAMES)[number];

/** A null period is unknown or does not apply. It is never 0. */
export type Periods = Record<PeriodName, number | null>;

export function getLabelPeriods({ milk, meat }: Drug): Periods {
  const meatDays = meat.kind === 'days' ? meat.days : null;
  if (milk.kind === 'dryCow')
    return { milkHours: milk.postCalvingHours, minDryDays: milk.minDryDays, meatDays };
  return { milkHours: milk.kind === 'hours' ? milk.hours : null, minDryDays: null, meatDays };
}

/** "96 h", "72 h after calving, 30 d dry" or "No time established" */
export function formatMilkPeriod({ milkHours, minDryDays }: Periods): string {
  if (milkHours === null) return 'No time established';
  return minDryDays === null
    ? `${milkHours} h`
    : `${milkHours} h after calving, ${minDryDays} d dry`;
}

export function formatMeatPeriod({ meatDays }: Periods): string {
  return meatDays === null ? 'No time established' : `${meatDays} d`;
}

export function getLabelRoutes({ route, alternateRoutes }: Drug): Treatment['route'][] {
  return [route, ...alternateRoutes];
}

export function formatDrugName({ genericName }: Drug): string {
  return capitalizeText(genericName);
}

/** "200 mg/mL, daily · Liquamycin LA-200" */
export function formatRegimenName({ regimenName, brandNames }: Drug): string {
  return joinDetails([regimenName, brandNames.join(', ')]);
}

/** "1.1–2.2 mg/kg" */
export function formatDoseRange({ dose: { min, max, unit, loading } }: Drug): string {
  const unitText = unit === 'tube/quarter' ? 'tube per quarter' : DOSE_UNIT_TEXT[unit].dose;
  const range = `${min === max ? min : `${min}–${max}`} ${unitText}`;
  return loading === null ? range : `${loading}, then ${range}`;
}

function formatDoseCount({ doseCountMin: min, doseCountMax: max }: Drug): string | null {
  if (max === null) return null;
  if (min === max) return formatCount(max, 'dose');
  return min === null ? `up to ${formatCount(max, 'dose')}` : `${min}–${max} doses`;
}

/** "SC or IM · every 24 h · 3–5 doses" */
export function formatSchedule(drug: Drug): string {
  const interval = drug.intervalHours !== null && `every ${drug.intervalHours} h`;
  return joinDetails([getLabelRoutes(drug).join(' or '), interval, formatDoseCount(drug)]);
}
