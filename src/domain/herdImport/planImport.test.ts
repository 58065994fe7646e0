import { parseHerdTable, planImport, readHerdTable } from '.';

const DAISY = { id: 'daisy', tag: 'A-2', eid: '982000123457788', penGroup: 'Pen 3' };

function readRows(...rows: string[]) {
  const table = parseHerdTable(Buffer.from(['Tag,EID,Pen', ...rows].join('\n')));
  return readHerdTable(table, { today: '2027-01-09' }).animals;
}

describe('planImport', () => {
  it('adds nothing on a second import of the same file', () => {
    const animals = readRows('A-1,,North', ',982000555000101,');
    const registered = planImport(animals, []).newAnimals.map((animal) => ({
      ...animal,
      id: `row-${animal.rowNumber}`,
    }));
    expect(planImport(animals, registered)).toMatchObject({
      newAnimals: [],
      registeredAnimals: [{ id: 'row-2' }, { id: 'row-3' }],
      rejectedRows: [],
    });
  });

  it('matches a tag in another letter case', () => {
    expect(planImport(readRows('a-2,,'), [DAISY]).registeredAnimals).toMatchObject([
      { id: 'daisy' },
    ]);
  });

  it('matches a row without a visual tag by its EID', () => {
    const plan = planImport(readRows(',982 000123457788,'), [DAISY]);
    expect(plan.registeredAnimals).toMatchObject([{ id: 'daisy' }]);
  });

  it("skips a row with another animal's EID", () => {
    expect(planImport(readRows('B-7,982000123457788,'), [DAISY])).toMatchObject({
      newAnimals: [],
      rejectedRows: [{ rowNumber: 2, cause: expect.stringContaining('A-2'), isRowSkipped: true }],
    });
  });

  it('skips a second row for one registered animal', () => {
    const plan = planImport(readRows('A-2,,', ',982000123457788,'), [DAISY]);
    expect(plan.rejectedRows).toMatchObject([{ rowNumber: 3, cause: 'Same animal as row 2.' }]);
  });

  it('spells a pen as the herd does', () => {
    expect(planImport(readRows('B-7,,pen  3'), [DAISY]).newAnimals).toMatchObject([
      { penGroup: 'Pen 3' },
    ]);
  });
});
