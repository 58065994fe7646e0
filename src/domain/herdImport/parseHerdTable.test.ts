import { UserError } from '../errors';
import { assertImportSize, parseHerdTable } from './parseHerdTable';

function parseText(text: string) {
  return parseHerdTable(Buffer.from(text));
}

describe('assertImportSize', () => {
  const limitBytes = 20 * 1024 * 1024;

  it('accepts 20 MB', () => {
    expect(() => assertImportSize(limitBytes)).not.toThrow();
  });

  it('refuses one byte more', () => {
    expect(() => assertImportSize(limitBytes + 1)).toThrow(UserError);
  });
});

describe('parseHerdTable', () => {
  it('accepts 100,000 rows', () => {
    expect(parseText(`Tag\n${'1\n'.repeat(100_000)}`).rows).toHaveLength(100_000);
  });

  it('refuses 100,001 rows', () => {
    expect(() => parseText(`Tag\n${'1\n'.repeat(100_001)}`)).toThrow('over 100,000 rows');
  });

  it.each(['latin1', 'utf16le'] as const)('refuses %s and names the fix', (encoding) => {
    expect(() => parseHerdTable(Buffer.from('Tag,Name\n1,Rösli', encoding))).toThrow('"CSV UTF-8"');
  });

  it.each(['', '\uFEFF', ' \n,,\n', 'Tag,Name\n'])('refuses the empty file %j', (text) => {
    expect(() => parseText(text)).toThrow('no animals');
  });

  it.each([
    ['an unclosed quote', '1,"Bess,F\n2,Daisy,F'],
    ['text after a closing quote', '1,"Big" Bess,F\n2,"Daisy",F'],
    ['two stray quotes that join rows', '1,"Bess,F\n2,Ivy,F\n3,Daisy",F'],
  ])('refuses %s and names the row', (_description, rows) => {
    expect(() => parseText(`Tag,Name,Sex\n${rows}`)).toThrow('Row 2 has a stray quotation mark');
  });

  it('counts a cell with a line break as one row', () => {
    const { rows } = parseText('Tag,Notes,Sex\n1,"lame,\nleft hind",F\n2,,F');
    expect(rows.map((row) => row.rowNumber)).toEqual([2, 3]);
  });

  it('takes the delimiter from a sep= line and does not count that line', () => {
    expect(parseText('sep=:\r\nTag:Name\r\n1:Bess').rows).toEqual([
      { rowNumber: 2, cells: ['1', 'Bess'] },
    ]);
  });

  it.each([
    'TAG,WEIGHT',
    'Total: 2,checked',
    'Total,1200',
    'Average,600 kg',
    'Pen 3 Total,900',
    '2 animals,',
    '---,---',
  ])('drops the row %j', (row) => {
    const { rows } = parseText(`Tag,Weight\n1,500\n${row}\n2,700`);
    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([2, 4]);
  });

  it('keeps an animal whose tag is Total', () => {
    expect(parseText('Tag,Sex\nTotal,F').rows).toHaveLength(1);
  });

  it('unquotes a cell that follows a space', () => {
    expect(parseText('Tag, "Name"\n1, "Bess"').rows[0]?.cells).toEqual(['1', 'Bess']);
  });

  it('splits a single column from its trailing delimiters', () => {
    expect(parseText('Tag,\n1,').rows[0]?.cells[0]).toBe('1');
  });

  it('finds unknown headers below a title', () => {
    expect(parseText('Bestand 2027\nOhrmarke;Art;Gewicht\n1;Cow;612,5').headers).toEqual([
      'Ohrmarke',
      'Art',
      'Gewicht',
    ]);
  });

  it('keeps every row of a file without a header', () => {
    expect(parseText('A-1,,\nA-2,Cow,Pen 3')).toMatchObject({
      headers: ['Column 1', 'Column 2', 'Column 3'],
      rows: [{ rowNumber: 1 }, { rowNumber: 2 }],
    });
  });
});
