import { readFileSync } from 'node:fs';
import path from 'node:path';

import { searchAnimals } from './searchAnimals';
import { parseHerdTable, readHerdTable } from '../herdImport';

const bytes = readFileSync(path.join(__dirname, '../../../test/fixtures/herd-files/clean.csv'));
const HERD = readHerdTable(parseHerdTable(bytes), { today: '2027-01-08' }).animals;

function searchTags(query: string, animals: { tag: string; penGroup?: string }[] = HERD) {
  const defaults = { eid: null, name: null, breed: null, penGroup: 'Yard', culled: false };
  return searchAnimals(
    animals.map((animal) => ({ ...defaults, ...animal })),
    query,
  ).map(({ tag }) => tag);
}

it.each([
  ['a101', ['A-101', 'A-1010']],
  ['A 101', ['A-101', 'A-1010']],
  ['a-101', ['A-101', 'A-1010']],
  ['42', ['0042', '1420']],
  ['0057', ['57']],
  ['7788', ['A-2', 'A-10']],
  ['778', []],
  ['982 000123457788', ['A-2']],
  ['LA 982 000123457788', ['A-2']],
  ['pen 3', ['A-101', 'A-117', 'A-120']],
  ['pen3', ['A-101', 'A-117', 'A-120']],
  ['3 pen', ['A-101', 'A-117', 'A-120']],
  ['angus pen 3', ['A-101', 'A-120']],
  ['pen 3 angus', ['A-101', 'A-120']],
  ['rosli', ['CH-5']],
  ['RÖSLI', ['CH-5']],
  ['乾乳', ['J-9']],
  ['holstien', ['1420', 'A-2', 'A-117', 'A-1010', 'J-9']],
  ['4812', []],
  ['303', ['303']],
])('"%s" finds %j', (query, expectedTags) => {
  expect(searchTags(query)).toEqual(expectedTags);
});

it.each(['%', '_', '(', "'"])('treats %s as an empty query', (query) => {
  expect(searchTags(query)).toHaveLength(HERD.length);
});

it('sorts tags naturally', () => {
  expect(searchTags('', [{ tag: 'A-10' }, { tag: 'A-2' }, { tag: 'A-100' }])).toEqual([
    'A-2',
    'A-10',
    'A-100',
  ]);
});

it.each(['74', 'L2'])('lists the tag %s before the pen of that name', (name) => {
  expect(searchTags(name, [{ tag: '1', penGroup: name }, { tag: name }])).toEqual([name, '1']);
});

it('offers no close match while something matches exactly', () => {
  expect(
    searchTags('barn', [
      { tag: '1', penGroup: 'Barn' },
      { tag: '2', penGroup: 'Burn' },
    ]),
  ).toEqual(['1']);
});
