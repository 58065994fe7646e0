import type { AnimalSummary } from './animal';
import { capitalizeText, formatCount } from './text';
import { getLocalDate } from './time';
import { formatClearTime, formatCountdown, formatDate, type TimeFormat } from './timeFormat';
import {
  getWithdrawal,
  type Hold,
  isHoldRestricting,
  type Product,
  PRODUCTS,
  type Withdrawal,
  type WithdrawalTreatment,
} from './withdrawal';

export const DO_NOT_SHIP_TEXT = 'DO NOT SHIP / DO NOT SELL';
export const DIED_TEXT = 'Died: not for food';
export const NOT_MILKED_TEXT = 'Not milked for sale';
export const AWAITING_CALVING_TEXT = 'Until after calving';
export const NO_MILK_TIME_TEXT = 'No milk time established';

/** label and value read as one phrase: "Milk safe from" "Sun 10 Jan, 08:15". */
export interface HoldText {
  label: string;
  value: string;
  countdown?: string;
}

function formatRemainingDoses({ remainingDoseCount }: WithdrawalTreatment): string {
  return `${formatCount(remainingDoseCount, 'dose')} still to give`;
}

export function describeHold(product: Product, hold: Hold, format: TimeFormat): HoldText {
  const name = capitalizeText(product);
  switch (hold.kind) {
    case 'none':
      return { label: `${name}:`, value: 'No withdrawal for this drug' };
    case 'cleared':
      return { label: `${name} withdrawal ended`, value: formatClearTime(hold.clearAt, format) };
    case 'notMilked':
      return { label: `${name}:`, value: NOT_MILKED_TEXT };
    case 'timed':
      return {
        label: `${name} safe from`,
        value: formatClearTime(hold.clearAt, format),
        countdown: formatCountdown(hold.clearAt - format.now),
      };
    case 'notEstablished':
      return { label: `${name} not for sale:`, value: NO_MILK_TIME_TEXT };
    case 'dosesRemaining':
      return { label: `${name} held:`, value: formatRemainingDoses(hold.treatment) };
    case 'awaitingCalving':
      return { label: `${name} held:`, value: AWAITING_CALVING_TEXT };
    case 'died':
      return { label: `${name}:`, value: DIED_TEXT };
  }
}

export function formatHold(product: Product, hold: Hold, format: TimeFormat): string {
  const { label, value } = describeHold(product, hold, format);
  return `${label} ${value}`;
}

/** One line for each product that cannot be sold. */
export function formatRestrictions(withdrawal: Withdrawal, format: TimeFormat): string[] {
  return PRODUCTS.filter((product) => isHoldRestricting(withdrawal[product])).map((product) =>
    formatHold(product, withdrawal[product], format),
  );
}

/** Names the restrictions that would be lost with treatments, for a delete confirmation. */
export function formatDeletedWithdrawal(
  animal: AnimalSummary,
  treatments: readonly WithdrawalTreatment[],
  format: TimeFormat,
): string[] {
  const restrictions = formatRestrictions(getWithdrawal(animal, treatments, format.now), format);
  return restrictions.length > 0
    ? [`This removes an active withdrawal of ${animal.tag}.`, ...restrictions]
    : [];
}

export function formatMilkNotice(
  { drugName, givenAt }: WithdrawalTreatment,
  format: TimeFormat,
): string {
  return `${NO_MILK_TIME_TEXT} for ${drugName}, given ${formatDate(getLocalDate(givenAt), format)}`;
}

/** Says how animalHold outlasts ownHold, or returns null when it does not. */
export function formatLongerHold(
  product: Product,
  ownHold: Hold,
  animalHold: Hold,
  format: TimeFormat,
): string | null {
  if (!isHoldRestricting(animalHold)) return null;
  const subject = `${capitalizeText(animalHold.treatment.drugName)} holds the ${product}`;

  if (animalHold.kind === 'timed') {
    const endsTogether = ownHold.kind === 'timed' && ownHold.clearAt === animalHold.clearAt;
    return endsTogether ? null : `${subject} until ${formatClearTime(animalHold.clearAt, format)}`;
  }
  if (animalHold.kind === ownHold.kind) return null;
  switch (animalHold.kind) {
    case 'notEstablished':
      return formatMilkNotice(animalHold.treatment, format);
    case 'dosesRemaining':
      return `${subject}: ${formatRemainingDoses(animalHold.treatment)}`;
    case 'awaitingCalving':
      return `${subject} until after calving`;
  }
}

/** Replaces "safe from" where another treatment holds, or may hold, the product for longer. */
export function formatOwnPeriodLabel(product: Product): string {
  return `This dose’s ${product} time ends`;
}

export interface TreatmentHoldText extends HoldText {
  longerHold: string | null;
}

/** Describes one treatment's hold. It says "safe" only when no other hold outlasts it. */
export function describeTreatmentHold(
  product: Product,
  ownHold: Hold,
  animalHold: Hold,
  format: TimeFormat,
): TreatmentHoldText {
  const text = describeHold(product, ownHold, format);
  const longerHold = formatLongerHold(product, ownHold, animalHold, format);
  const isOutlasted = ownHold.kind === 'timed' && longerHold !== null;
  const label = isOutlasted ? formatOwnPeriodLabel(product) : text.label;
  return { ...text, label, longerHold };
}

export function formatTreatmentHold({ label, value, longerHold }: TreatmentHoldText): string {
  return longerHold === null ? `${label} ${value}` : `${label} ${value}. ${longerHold}`;
}
