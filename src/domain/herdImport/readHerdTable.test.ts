import { type ImportOptions, parseHerdTable, readHerdTable } from '.';

function readLines(lines: string[], options: Partial<ImportOptions> = {}) {
  const table = parseHerdTable(Buffer.from(lines.join('\n')));
  return readHerdTable(table, { today: '2027-01-09', defaultSex: 'F', ...options });
}

function readColumn(header: string, cells: string[], options?: Partial<ImportOptions>) {
  return readLines([`Tag\t${header}`, ...cells.map((cell, index) => `${index}\t${cell}`)], options);
}

describe('columns', () => {
  it('asks for an unknown tag column', () => {
    expect(readLines(['Marke,Name', 'A-1,Bess'])).toMatchObject({
      animals: [],
      ambiguities: [{ kind: 'tagColumn', message: expect.stringContaining('Row 2') }],
    });
  });

  it('prefers Tag to ID', () => {
    expect(readLines(['ID,Tag', '1,A-1']).animals).toMatchObject([{ tag: 'A-1' }]);
  });

  it('takes a reassigned column from its former field', () => {
    const { animals } = readLines(['Marke,Name', 'A-1,Bess'], { columns: { tag: 1 } });
    expect(animals).toMatchObject([{ tag: 'Bess', name: null }]);
  });

  it('leaves out a field that is assigned null', () => {
    expect(readColumn('Name', ['Bess'], { columns: { name: null } }).unusedColumns).toEqual([
      'Name',
    ]);
  });
});

describe('rows', () => {
  it('keeps tags as typed', () => {
    const tags = ['0042', '42', '891e3', '1-23', '12-3'];
    expect(readLines(['Tag', ...tags]).animals.map((animal) => animal.tag)).toEqual(tags);
  });

  it.each([
    ['9.82E+14,,F', 'spreadsheet shortened'],
    [',9.82E+14,F', 'spreadsheet shortened'],
    ['#REF!,,F', 'spreadsheet error'],
    [',,F', 'no tag'],
    [`${'7'.repeat(31)},,F`, 'Longer than 30'],
    [' a-1 ,,F', 'Same tag as row 2'],
    ['A-3,982 000123457788,F', 'Same EID as row 2'],
    ['A-3,,F,extra', 'more values'],
    ['A,3,,', 'more values'],
    ['Printed by Sam on 9 Jan', 'note or heading'],
    ['Pen 3,,', 'note or heading'],
  ])('skips the row %j', (row, expectedCause) => {
    expect(readLines(['Tag,EID,Sex', 'A-1,982000123457788,F', 'A-2,,F', row])).toMatchObject({
      animals: [{ tag: 'A-1' }, { tag: 'A-2' }],
      rejectedRows: [
        { rowNumber: 4, cause: expect.stringContaining(expectedCause), isRowSkipped: true },
      ],
    });
  });

  it('applies defaultSex only where the sex is missing', () => {
    const { animals } = readColumn('Sex', ['Bull', ''], { defaultSex: 'steer' });
    expect(animals.map((animal) => animal.sex)).toEqual(['M', 'steer']);
  });

  it('prefers a birth date to an age', () => {
    const { animals } = readLines(['Tag,DOB,Age (months)', '1,2024-01-01,36']);
    expect(animals).toMatchObject([{ birthDate: '2024-01-01', approxAgeMonths: null }]);
  });
});

describe('dates', () => {
  it.each([
    '2022-03-04',
    '2022/3/4',
    '20220304',
    '2022-03-04T00:00:00Z',
    '2022-03-04 12:00 AM',
    '4-Mar-22',
    '04MAR2022',
    'Friday, March 4th, 2022',
  ])('reads %s without a question', (cell) => {
    expect(readColumn('DOB', [cell])).toMatchObject({
      animals: [{ birthDate: '2022-03-04' }],
      ambiguities: [],
    });
  });

  it('asks when the file has both orders', () => {
    const { ambiguities } = readColumn('DOB', ['25/03/2022', '03/25/2022', '03/04/2022']);
    expect(ambiguities).toEqual([{ kind: 'dateOrder', message: expect.stringContaining('Row 4') }]);
  });

  it('rejects a date that contradicts the chosen order', () => {
    const { rejectedRows } = readColumn('DOB', ['03/25/2022'], { dateOrder: 'dmy' });
    expect(rejectedRows).toMatchObject([{ cause: 'Not a date with the day first.' }]);
  });
});

describe('values', () => {
  it.each([
    ['Weight kg', '612,5', { weightKg: 612.5 }],
    ['Weight kg', '612.500', { weightKg: 612.5 }],
    ['Weight kg', '1.012', { weightKg: 1012 }],
    ['Weight kg', '1,012.5', { weightKg: 1012.5 }],
    ['Weight kg', '1\u00a0012,5', { weightKg: 1012.5 }],
    ['Weight (lb)', '450 KG', { weightKg: 450 }],
    ['Weight', '450kg', { weightKg: 450 }],
    ['Weight', 'n/a', { weightKg: null }],
    ['EID', 'LA 982 000123457788', { eid: '982000123457788' }],
    ['EID', '982,000,123,457,788.00', { eid: '982000123457788' }],
    ['Name', '="007"', { name: '007' }],
    ['Name', '<b>Bess</b>', { name: '<b>Bess</b>' }],
    ['Pen', 'unassigned', { penGroup: 'Unassigned' }],
    ['Quarantine', 'TRUE', { quarantine: true }],
  ])('reads %s %j', (header, cell, expectedFields) => {
    expect(readColumn(header, [cell])).toMatchObject({
      animals: [expectedFields],
      ambiguities: [],
      rejectedRows: [],
    });
  });

  it.each([
    ['DOB', '2023-02-29', 'Not a date'],
    ['DOB', '2027-01-10', 'future'],
    ['DOB', '1900-01-01', 'before 1970'],
    ['DOB', '44879', 'Format the column as dates'],
    ['Weight kg', '0', '20 kg to 1500 kg'],
    ['Weight kg', 'about 500', 'Not a weight'],
    ['BCS', '3.1', 'steps of 0.25'],
    ['Age (months)', '2-8', 'whole months'],
    ['EID', '98200012345778.0', '15 digits'],
    ['Sex', 'C', 'Not a sex'],
    ['Name', 'x'.repeat(61), 'Longer than 60'],
    ['Culled', 'soon', 'yes, no or died'],
  ])('keeps the animal and reports %s %j', (column, value, expectedCause) => {
    const cause = expect.stringContaining(expectedCause);
    expect(readColumn(column, [value])).toMatchObject({
      animals: [{ rowNumber: 2 }],
      rejectedRows: [{ rowNumber: 2, column, value, cause, isRowSkipped: false }],
    });
  });

  it('reads no score from a column on the 1 to 9 scale', () => {
    expect(readColumn('BCS', ['5', '6']).animals).toMatchObject([{ bcs: null }, { bcs: null }]);
  });

  it('keeps quarter-point scores beside one that is out of range', () => {
    expect(readColumn('BCS', ['3.25', '6']).animals).toMatchObject([{ bcs: 3.25 }, { bcs: null }]);
  });
});

describe("the app's animal export", () => {
  it('reads every column without a question', () => {
    const reading = readLines([
      '\uFEFFTag,EID,Name,Breed,Sex,Birth date,Age (months),Pen group,Weight (kg),Weight date,BCS,BCS date,Quarantine,Culled\r',
      '0042,982 000123457788,N/A,Angus,steer,,18,Pen 3,454.1250,2026-12-01,3.25,2026-11-02,yes,died\r',
    ]);
    expect(reading).toMatchObject({ ambiguities: [], rejectedRows: [], unusedColumns: [] });
    expect(reading.animals).toEqual([
      {
        rowNumber: 2,
        tag: '0042',
        eid: '982000123457788',
        name: 'N/A',
        breed: 'Angus',
        sex: 'steer',
        birthDate: null,
        approxAgeMonths: 18,
        penGroup: 'Pen 3',
        weightKg: 454.125,
        weightDate: '2026-12-01',
        bcs: 3.25,
        bcsDate: '2026-11-02',
        quarantine: true,
        culled: true,
        died: true,
      },
    ]);
  });

  it.each([
    ["'=1+1", '=1+1'],
    ["''=1+1", "'=1+1"],
    ["'-", '-'],
    ["'Tis", "'Tis"],
  ])('reads the cell %s as %s', (cell, expectedName) => {
    expect(readColumn('Name', [cell]).animals).toMatchObject([{ name: expectedName }]);
  });
});
