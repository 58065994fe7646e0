import type { Animal } from '@/domain/animal';
import { DAY_MS, getLocalDate } from '@/domain/time';
import type { Services } from '@/services/services';

import type { Random } from './random';
import { buildAnimal } from '../../test/support/builders';

const NAMES =
  'Bella Birch Blossom Buttercup Cinnamon Daisy Dot Ember Fern Ginger Hazel Holly Honey Iris Ivy Luna Mabel Meadow Misty Nell Olive Pearl Penny Poppy Rosie Ruby Sage Tilly Violet Willow'.split(
    ' ',
  );

const HOLSTEIN = { breed: 'Holstein', meanWeightKg: 660 };
const BREEDS = [
  HOLSTEIN,
  HOLSTEIN,
  HOLSTEIN,
  { breed: 'Jersey', meanWeightKg: 440 },
  { breed: 'Brown Swiss', meanWeightKg: 640 },
  { breed: 'Angus', meanWeightKg: 560 },
  { breed: 'Hereford', meanWeightKg: 570 },
];

/** Unique for each index: six in ten are numeric, three lettered and one is the 15-digit EID. */
function getTag(index: number, eid: string): string {
  const styleIndex = index % 10;
  if (styleIndex < 6) return String(3000 + index * 3);
  return styleIndex < 9 ? `${'ABC'.charAt(styleIndex - 6)}-${140 + index}` : eid;
}

export function generateAnimal(
  { createUuid, clock }: Pick<Services, 'createUuid' | 'clock'>,
  random: Random,
  index: number,
  penCount: number,
): Animal {
  const { breed, meanWeightKg } = random.pickItem(BREEDS);
  const eid = String(840003211700000 + index * 137);
  const measuredAt = clock.getNow() - random.nextInteger(5, 90) * DAY_MS;
  return buildAnimal({
    id: createUuid(),
    tag: getTag(index, eid),
    eid: index % 2 === 1 ? eid : null,
    name: random.nextFraction() < 0.6 ? random.pickItem(NAMES) : null,
    breed,
    birthDate: getLocalDate(clock.getNow() - random.nextInteger(1150, 2900) * DAY_MS),
    penGroup: `Pen ${random.nextInteger(1, penCount)}`,
    weightKg: meanWeightKg + random.nextInteger(-60, 60),
    bcs: random.nextInteger(10, 15) / 4,
    createdAt: measuredAt,
  });
}
