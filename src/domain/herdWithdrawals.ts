import { groupBy } from './collections';
import { sortNaturally } from './text';
import { HOUR_MS } from './time';
import {
  getClearAt,
  getWithdrawal,
  isHoldRestricting,
  type Product,
  PRODUCTS,
  type TreatedAnimal,
  type Withdrawal,
} from './withdrawal';

export const CLEARING_WINDOW_HOURS = 48;

export interface AnimalWithdrawal extends TreatedAnimal {
  withdrawal: Withdrawal;
}

/** By animal id. An animal that is absent has no restriction. */
export type HerdWithdrawals = ReadonlyMap<string, AnimalWithdrawal>;

export function getHerdWithdrawals(
  treatedAnimals: readonly TreatedAnimal[],
  now: number,
): HerdWithdrawals {
  return new Map(
    treatedAnimals.map(({ animal, treatments }) => [
      animal.id,
      { animal, treatments, withdrawal: getWithdrawal(animal, treatments, now) },
    ]),
  );
}

export function getHeldAnimals(withdrawals: HerdWithdrawals): AnimalWithdrawal[] {
  return [...withdrawals.values()].filter(({ withdrawal }) => withdrawal.isActive);
}

/** The females in the herd whose only restriction is a milk time that is not established. */
export function getMilkNoticeAnimals(withdrawals: HerdWithdrawals): AnimalWithdrawal[] {
  return [...withdrawals.values()].filter(
    ({ animal, withdrawal }) =>
      animal.disposition === 'inHerd' && !withdrawal.isActive && withdrawal.milkNotices.length > 0,
  );
}

export function filterByProduct(
  entries: readonly AnimalWithdrawal[],
  product: Product,
): AnimalWithdrawal[] {
  return entries.filter(({ withdrawal }) => isHoldRestricting(withdrawal[product]));
}

interface PenWithdrawals {
  pen: string;
  entries: AnimalWithdrawal[];
}

export function groupByPen(entries: readonly AnimalWithdrawal[]): PenWithdrawals[] {
  const groups = groupBy(entries, ({ animal }) => animal.penGroup);
  return sortNaturally(groups, ([pen]) => pen).map(([pen, group]) => ({
    pen,
    entries: sortNaturally(group, ({ animal }) => animal.tag),
  }));
}

export interface Clearing extends AnimalWithdrawal {
  product: Product;
  clearAt: number;
}

/** The products that become safe within CLEARING_WINDOW_HOURS, earliest first. */
export function getUpcomingClearings(withdrawals: HerdWithdrawals, now: number): Clearing[] {
  const windowEnd = now + CLEARING_WINDOW_HOURS * HOUR_MS;
  const clearings: Clearing[] = [];
  for (const entry of withdrawals.values()) {
    for (const product of PRODUCTS) {
      const hold = entry.withdrawal[product];
      if (hold.kind === 'timed' && hold.clearAt <= windowEnd) {
        clearings.push({ ...entry, product, clearAt: hold.clearAt });
      }
    }
  }
  return clearings.sort((left, right) => left.clearAt - right.clearAt);
}

/** The first instant after now at which any treatment clears, or Infinity. */
export function getNextClearAt(treatedAnimals: readonly TreatedAnimal[], now: number): number {
  let nextClearAt = Infinity;
  for (const treatment of treatedAnimals.flatMap(({ treatments }) => treatments)) {
    for (const product of PRODUCTS) {
      const clearAt = getClearAt(treatment, product);
      if (clearAt !== null && clearAt > now) nextClearAt = Math.min(nextClearAt, clearAt);
    }
  }
  return nextClearAt;
}
