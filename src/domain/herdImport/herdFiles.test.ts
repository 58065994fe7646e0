import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse, unparse } from 'papaparse';

import { type ImportOptions, parseHerdTable, readHerdTable } from '.';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../../test/fixtures/herd-files');

function loadFixture(fileName: string) {
  return readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8');
}

function readText(text: string, options: Partial<ImportOptions> = {}) {
  return readHerdTable(parseHerdTable(Buffer.from(text)), { today: '2027-01-09', ...options });
}

describe('clean.csv', () => {
  const reading = readText(loadFixture('clean.csv'));

  it('has 14 animals and no question', () => {
    expect(reading.animals).toHaveLength(14);
    expect(reading).toMatchObject({ ambiguities: [], rejectedRows: [], unusedColumns: [] });
  });

  it('fills every field that it has a column for', () => {
    expect(reading.animals[2]).toMatchObject({
      rowNumber: 4,
      tag: 'A-2',
      eid: '982000123457788',
      name: 'Daisy',
      breed: 'Holstein',
      sex: 'F',
      birthDate: '2023-01-30',
      penGroup: 'Pen 2',
      weightKg: 588,
      bcs: 2.75,
    });
  });
});

describe('dairy-software.csv', () => {
  const reading = readText(loadFixture('dairy-software.csv'));

  it('has three animals with month-first dates', () => {
    expect(reading.animals).toMatchObject([
      { tag: '512', penGroup: '74', breed: 'H', birthDate: '2021-04-02' },
      { tag: '513', birthDate: '2021-08-16' },
      { tag: '1204', birthDate: null },
    ]);
    expect(reading.rejectedRows).toEqual([]);
  });

  it('asks only for a sex', () => {
    expect(reading.ambiguities).toEqual([
      { kind: 'sex', message: expect.stringContaining('512 in row 2') },
    ]);
  });

  it('leaves AGE unused', () => {
    expect(reading.unusedColumns).toEqual(['AGE', 'FDAT', 'LACT']);
  });
});

describe('european-spreadsheet.csv', () => {
  it('has three animals below the title', () => {
    expect(readText(loadFixture('european-spreadsheet.csv'))).toMatchObject({
      animals: [
        { tag: '0042', sex: 'F', birthDate: '2022-03-25', weightKg: 612.5, bcs: 3.25 },
        { rowNumber: 6, name: 'Belle; the second', birthDate: '2020-11-01', penGroup: 'Dry cows' },
        { tag: '0230', sex: 'M', bcs: null },
      ],
      ambiguities: [],
      rejectedRows: [],
    });
  });
});

describe('feedlot-treatments.csv', () => {
  const reading = readText(loadFixture('feedlot-treatments.csv'));

  it('has three animals weighed in pounds', () => {
    expect(reading.animals).toMatchObject([
      { tag: '3310', sex: 'F', penGroup: '1', birthDate: null, weightKg: expect.closeTo(248.6, 1) },
      { tag: '3342', sex: 'steer', weightKg: expect.closeTo(459, 1) },
      { tag: '3377' },
    ]);
  });

  it('skips the repeated tag', () => {
    expect(reading.rejectedRows).toEqual([
      {
        rowNumber: 4,
        column: 'tag',
        value: '3310',
        cause: 'Same tag as row 2.',
        isRowSkipped: true,
      },
    ]);
  });
});

describe('reader-session.csv', () => {
  it('uses the EID as the tag where VID is empty', () => {
    expect(readText(loadFixture('reader-session.csv')).animals).toMatchObject([
      { tag: '982000555000101', eid: '982000555000101', penGroup: 'Unassigned' },
      { tag: '982000555000102' },
      { tag: 'Y-17', eid: '982000555000117' },
    ]);
  });
});

describe('ambiguous.csv', () => {
  const text = loadFixture('ambiguous.csv');

  it('asks for the date order and the weight unit', () => {
    expect(readText(text).ambiguities).toEqual([
      { kind: 'dateOrder', message: expect.stringContaining('Row 2 has 6/7/2026') },
      { kind: 'weightUnit', message: expect.stringContaining('Row 2 has 310') },
    ]);
  });

  it('leaves the ambiguous values null', () => {
    expect(readText(text).animals[0]).toMatchObject({ birthDate: null, weightKg: null });
  });

  it('applies the answers', () => {
    expect(readText(text, { dateOrder: 'dmy', weightUnit: 'kg' })).toMatchObject({
      animals: [
        { sex: 'F', birthDate: '2026-07-06', weightKg: 310 },
        { sex: 'M', birthDate: '2026-04-03', weightKg: 365 },
        { tag: 'B-3', birthDate: null },
      ],
      ambiguities: [],
    });
  });

  it('reports the unreadable date by row and column', () => {
    expect(readText(text).rejectedRows).toMatchObject([
      { rowNumber: 4, column: 'DOB', value: 'DNC', isRowSkipped: false },
    ]);
  });
});

describe.each([
  'clean.csv',
  'dairy-software.csv',
  'european-spreadsheet.csv',
  'feedlot-treatments.csv',
  'reader-session.csv',
  'ambiguous.csv',
])('%s saved again', (fileName) => {
  const text = loadFixture(fileName);
  const rows = parse<string[]>(text, { skipEmptyLines: true }).data;

  function readComparableAnimals(fileText: string) {
    return readText(fileText).animals.map((animal) =>
      JSON.stringify({ ...animal, rowNumber: null }).toLowerCase(),
    );
  }

  it.each([
    ['tabs', unparse(rows, { delimiter: '\t' })],
    ['semicolons', unparse(rows, { delimiter: ';' })],
    ['pipes', unparse(rows, { delimiter: '|' })],
    ['CR line ends', unparse(rows, { newline: '\r' })],
    ['mixed line ends', unparse(rows).replace('\r\n', '\n')],
    ['every cell quoted', unparse(rows, { quotes: true })],
    ['upper case', text.toUpperCase()],
    ['lower case', text.toLowerCase()],
    ['title rows', unparse([['Herd; spring, 2027'], ['Group:', 'All'], [], ...rows])],
    ['trailing delimiters', unparse(rows.map((cells) => [...cells, '', '']))],
    ['reversed columns', unparse(rows.map((cells) => [...cells].reverse()))],
  ])('gives the same animals with %s', (_variantName, variantText) => {
    expect(readComparableAnimals(variantText)).toEqual(readComparableAnimals(text));
  });
});
