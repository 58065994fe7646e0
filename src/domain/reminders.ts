import type { AnimalSummary } from './animal';
import { groupBy, removeDuplicates } from './collections';
import { DO_NOT_SHIP_URL, getAnimalUrl } from './links';
import { formatCount, formatList } from './text';
import { HOUR_MS, roundUpToMinute } from './time';
import { formatClearTime, type TimeFormat } from './timeFormat';
import {
  getClearAt,
  getWithdrawal,
  type Hold,
  type Product,
  PRODUCTS,
  type TreatedAnimal,
  type Withdrawal,
} from './withdrawal';
import { formatHold, formatLongerHold } from './withdrawalText';

// iOS retains at most 64 pending requests and drops the rest silently.
const MAX_PENDING_REMINDERS = 60;
const MAX_LISTED_TAGS = 3;
const MAX_BODY_LINES = 6;

export interface Reminder {
  id: string;
  at: number;
  text: { title: string; body: string; url: string };
}

/** The end of one drug's period for one product of one animal. */
interface PeriodEnd extends TreatedAnimal {
  product: Product;
  hold: Extract<Hold, { kind: 'timed' }>;
}

/** With the animal's withdrawal in the last millisecond of the period. */
type AssessedPeriodEnd = PeriodEnd & { withdrawal: Withdrawal };

/** Of several doses of one drug, only the one that clears last has a reminder. */
function getPeriodEnds({ animal, treatments }: TreatedAnimal, now: number): PeriodEnd[] {
  if (animal.disposition === 'died') return [];
  const periodEnds: PeriodEnd[] = [];
  for (const treatment of treatments) {
    for (const product of PRODUCTS) {
      const clearAt = getClearAt(treatment, product);
      if (clearAt !== null && clearAt > treatment.givenAt && roundUpToMinute(clearAt) > now) {
        periodEnds.push({
          animal,
          treatments,
          product,
          hold: { kind: 'timed', clearAt, treatment },
        });
      }
    }
  }
  periodEnds.sort((left, right) => right.hold.clearAt - left.hold.clearAt);
  return removeDuplicates(periodEnds, ({ product, hold }) => product + hold.treatment.drugName);
}

function describePeriodEnd(
  { product, hold, withdrawal }: AssessedPeriodEnd,
  format: TimeFormat,
): string {
  const longerHold = formatLongerHold(product, hold, withdrawal[product], format);
  if (longerHold !== null) {
    const endTime = formatClearTime(hold.clearAt, format);
    return `Still held. ${longerHold}. Only the ${product} time of the last ${hold.treatment.drugName} dose ends ${endTime}.`;
  }
  const otherProduct = product === 'milk' ? 'meat' : 'milk';
  const otherHold = formatLongerHold(otherProduct, hold, withdrawal[otherProduct], format);
  const clearing = formatHold(product, hold, format);
  return otherHold === null ? `${clearing}.` : `${clearing}. ${otherHold}.`;
}

/** Period ends with equal keys have equal descriptions, so a large group is formatted once. */
function getDescriptionKey({ product, hold, withdrawal }: AssessedPeriodEnd): string {
  const describedFields = [
    'kind',
    'clearAt',
    'treatment',
    'drugName',
    'givenAt',
    'remainingDoseCount',
  ];
  return product + JSON.stringify([hold, withdrawal.milk, withdrawal.meat], describedFields);
}

function describeAnimals(animals: readonly AnimalSummary[]): { title: string; url: string } {
  const [first, second] = animals;
  if (first && !second)
    return { title: `${first.tag} in ${first.penGroup}`, url: getAnimalUrl(first.id) };
  const pens = [...new Set(animals.map(({ penGroup }) => penGroup))];
  const location = pens.length === 1 ? pens[0] : formatCount(pens.length, 'pen');
  return { title: `${formatCount(animals.length, 'animal')} in ${location}`, url: DO_NOT_SHIP_URL };
}

function createReminder(periodEnds: readonly PeriodEnd[], format: TimeFormat): Reminder {
  const assessedEnds = periodEnds.map((end) => ({
    ...end,
    withdrawal: getWithdrawal(end.animal, end.treatments, end.hold.clearAt - 1),
  }));
  const groups = [...groupBy(assessedEnds, getDescriptionKey).values()];
  const lines = groups.slice(0, MAX_BODY_LINES).map((group) => {
    const tags = group.map(({ animal }) => animal.tag);
    return `${formatList(tags, MAX_LISTED_TAGS)}: ${describePeriodEnd(group[0], format)}`;
  });
  if (groups.length > MAX_BODY_LINES) lines.push('Open Penside for the others.');

  const animals = [...new Set(periodEnds.map(({ animal }) => animal))];
  const text = { ...describeAnimals(animals), body: lines.join('\n') };
  return { id: `withdrawal-${format.now}`, at: format.now, text };
}

function createRefillReminder(at: number): Reminder {
  const title = 'Open Penside to keep reminders coming';
  const body = 'More withdrawals are ending. Check the do-not-ship list before anything leaves.';
  return { id: `refill-${at}`, at, text: { title, body, url: DO_NOT_SHIP_URL } };
}

/** The reminders that should be pending at now, earliest first. Those of one minute merge. */
export function planReminders(
  treatedAnimals: readonly TreatedAnimal[],
  leadTimeHours: number,
  { now, uses24HourClock }: TimeFormat,
): Reminder[] {
  const leadTimesMs = [...new Set([leadTimeHours * HOUR_MS, 0])];
  const events = treatedAnimals
    .flatMap((treatedAnimal) => getPeriodEnds(treatedAnimal, now))
    .flatMap((end) =>
      leadTimesMs.map((leadMs) => ({ end, at: roundUpToMinute(end.hold.clearAt) - leadMs })),
    )
    .filter(({ at }) => at > now);
  const groups = [...groupBy(events, ({ at }) => at)].sort(([left], [right]) => left - right);
  const exceedsLimit = groups.length > MAX_PENDING_REMINDERS;

  return groups.slice(0, MAX_PENDING_REMINDERS).map(([at, group], index) =>
    exceedsLimit && index === MAX_PENDING_REMINDERS - 1
      ? createRefillReminder(at)
      : createReminder(
          group.map(({ end }) => end),
          { now: at, uses24HourClock },
        ),
  );
}
