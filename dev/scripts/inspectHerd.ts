import { readFileSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { SEXES } from '@/domain/animal';
import { searchAnimals } from '@/domain/herd/searchAnimals';
import { assertImportSize, DATE_ORDERS, parseHerdTable, readHerdTable } from '@/domain/herdImport';
import { collapseWhitespace, getIdentityKey } from '@/domain/text';
import { getLocalDate } from '@/domain/time';
import { WEIGHT_UNITS } from '@/domain/units';

const USAGE =
  'Usage: npm run -s inspect:herd -- FILE [--date-order mdy|dmy] [--weight-unit kg|lb] [--sex F|M|steer] [--tag-column NAME] [--search TEXT]';

function parseChoice<Choice extends string>(
  option: string,
  value: string | undefined,
  choices: readonly Choice[],
): Choice | undefined {
  if (value === undefined) return undefined;
  const match = choices.find((choice) => getIdentityKey(choice) === getIdentityKey(value));
  if (match === undefined) {
    throw new Error(`${option} must be one of ${choices.join(', ')}, received "${value}"`);
  }
  return match;
}

function inspectHerd(): void {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'date-order': { type: 'string' },
      'weight-unit': { type: 'string' },
      sex: { type: 'string' },
      'tag-column': { type: 'string' },
      search: { type: 'string' },
    },
  });
  const [filePath] = positionals;
  if (filePath === undefined || positionals.length > 1) throw new Error(USAGE);

  assertImportSize(statSync(filePath).size);
  const table = parseHerdTable(readFileSync(filePath));
  const tagHeader = parseChoice('--tag-column', values['tag-column'], table.headers);
  const { animals, ambiguities, rejectedRows, unusedColumns } = readHerdTable(table, {
    today: getLocalDate(Date.now()),
    columns: tagHeader === undefined ? {} : { tag: table.headers.indexOf(tagHeader) },
    dateOrder: parseChoice('--date-order', values['date-order'], DATE_ORDERS),
    weightUnit: parseChoice('--weight-unit', values['weight-unit'], WEIGHT_UNITS),
    defaultSex: parseChoice('--sex', values.sex, SEXES),
  });
  const listedAnimals =
    values.search === undefined ? animals : searchAnimals(animals, values.search);
  console.log(
    JSON.stringify({ animals: listedAnimals, ambiguities, rejectedRows, unusedColumns }, null, 2),
  );
}

try {
  inspectHerd();
} catch (error) {
  console.error(collapseWhitespace(error instanceof Error ? error.message : String(error)));
  process.exitCode = 1;
}
