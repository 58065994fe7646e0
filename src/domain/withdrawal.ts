import { type Animal, type AnimalSummary, isCulled } from './animal';
import { DAY_MS, HOUR_MS } from './time';
import type { TrackedTreatment } from './treatment';

export const PRODUCTS = ['milk', 'meat'] as const;
export type Product = (typeof PRODUCTS)[number];

type WithdrawalAnimal = Pick<Animal, 'sex' | 'disposition'>;

export type WithdrawalTreatment = Pick<
  TrackedTreatment,
  | 'id'
  | 'drugName'
  | 'givenAt'
  | 'milkHours'
  | 'minDryDays'
  | 'calvedAt'
  | 'meatDays'
  | 'remainingDoseCount'
>;

/** An animal with the treatments that may still restrict it. */
export interface TreatedAnimal {
  animal: AnimalSummary;
  treatments: WithdrawalTreatment[];
}

/** What a treatment means for one product at one instant. */
export type Hold =
  | { kind: 'none' }
  | { kind: 'cleared'; clearAt: number }
  | { kind: 'notMilked' }
  | { kind: 'timed'; clearAt: number; treatment: WithdrawalTreatment }
  | { kind: 'notEstablished'; treatment: WithdrawalTreatment }
  | { kind: 'dosesRemaining'; treatment: WithdrawalTreatment }
  | { kind: 'awaitingCalving'; treatment: WithdrawalTreatment }
  | { kind: 'died' };

// Every hold without a known end outranks `timed`, so that no "safe from" time hides it.
const HOLD_PRECEDENCE: Record<Hold['kind'], number> = {
  none: 0,
  cleared: 1,
  notMilked: 2,
  timed: 3,
  notEstablished: 4,
  dosesRemaining: 5,
  awaitingCalving: 6,
  died: 7,
};

export interface Withdrawal {
  /** Whether the animal must not ship. */
  isActive: boolean;
  heldProducts: Product[];
  /** The hold of highest precedence on each product. */
  milk: Hold;
  meat: Hold;
  /** A female's treatments with no established milk time. They alone do not set isActive. */
  milkNotices: WithdrawalTreatment[];
}

/** Null while the milk time is not established or waits for a calving. */
export function getClearAt(
  treatment: Omit<WithdrawalTreatment, 'remainingDoseCount'>,
  product: Product,
): number | null {
  const { givenAt, milkHours, minDryDays, calvedAt, meatDays } = treatment;
  if (product === 'meat') return givenAt + meatDays * DAY_MS;
  if (milkHours === null) return null;
  if (minDryDays === null) return givenAt + milkHours * HOUR_MS;
  if (calvedAt === null) return null;
  return Math.max(calvedAt, givenAt + minDryDays * DAY_MS) + milkHours * HOUR_MS;
}

export function getTreatmentHold(
  animal: WithdrawalAnimal,
  treatment: WithdrawalTreatment,
  product: Product,
  now: number,
): Hold {
  if (animal.disposition === 'died') return { kind: 'died' };

  const clearAt = getClearAt(treatment, product);
  if (clearAt === null) {
    if (animal.sex !== 'F') return { kind: 'notMilked' };
    const awaitsCalving = treatment.minDryDays !== null && !isCulled(animal);
    return { kind: awaitsCalving ? 'awaitingCalving' : 'notEstablished', treatment };
  }
  if (clearAt === treatment.givenAt) return { kind: 'none' };
  if (treatment.remainingDoseCount > 0 && !isCulled(animal)) {
    return { kind: 'dosesRemaining', treatment };
  }
  return now < clearAt ? { kind: 'timed', clearAt, treatment } : { kind: 'cleared', clearAt };
}

function isHoldActive({ kind }: Hold): boolean {
  return kind === 'timed' || kind === 'dosesRemaining' || kind === 'awaitingCalving';
}

/** Whether the product cannot be sold: an active hold, or a milk time that is not established. */
export function isHoldRestricting(hold: Hold): hold is Extract<Hold, { treatment: unknown }> {
  return isHoldActive(hold) || hold.kind === 'notEstablished';
}

function selectStrongerHold(left: Hold, right: Hold): Hold {
  if (left.kind === right.kind && 'clearAt' in left && 'clearAt' in right) {
    return right.clearAt > left.clearAt ? right : left;
  }
  return HOLD_PRECEDENCE[right.kind] > HOLD_PRECEDENCE[left.kind] ? right : left;
}

/** The one source of every banner, marker, filter, reminder and printed list. */
export function getWithdrawal(
  animal: WithdrawalAnimal,
  treatments: readonly WithdrawalTreatment[],
  now: number,
): Withdrawal {
  const hasDied = animal.disposition === 'died';
  const baseHold: Hold = { kind: hasDied ? 'died' : 'none' };
  const holds = {
    milk: treatments.map((treatment) => getTreatmentHold(animal, treatment, 'milk', now)),
    meat: treatments.map((treatment) => getTreatmentHold(animal, treatment, 'meat', now)),
  };
  const heldProducts = PRODUCTS.filter((product) => holds[product].some(isHoldActive));
  const canBeMilked = animal.sex === 'F' && !hasDied;

  return {
    isActive: heldProducts.length > 0,
    heldProducts,
    milk: holds.milk.reduce(selectStrongerHold, baseHold),
    meat: holds.meat.reduce(selectStrongerHold, baseHold),
    milkNotices: canBeMilked ? treatments.filter(({ milkHours }) => milkHours === null) : [],
  };
}
