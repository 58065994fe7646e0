import { parseHerdTable, planImport, readHerdTable } from '@/domain/herdImport';

import { exportCsv } from './exportCsv';
import { importAnimals } from './importAnimals';
import { insertDemoHerd } from '../../dev/demo/demoHerd';
import { createFakePhone, type FakePhone } from '../../test/support/fakePhone';

function selectAnimals(phone: FakePhone) {
  return phone.selectRows(
    'SELECT tag, eid, name, breed, sex, birthDate, approxAgeMonths, penGroup, isQuarantined, disposition FROM animals ORDER BY tag',
  );
}

async function exportAnimals(phone: FakePhone) {
  await exportCsv(phone.context, 'animals', jest.fn());
  return phone.files.sharedFiles[0].content;
}

it('writes an animal file that imports back with the same values', async () => {
  const [source, target] = await Promise.all([createFakePhone(), createFakePhone()]);
  await insertDemoHerd(source.context);
  await source.addAnimal({
    tag: '-7',
    name: '=1+1',
    breed: 'Angus; "red", polled',
    approxAgeMonths: 9,
    ageEnteredOn: '2027-01-08',
    weightKg: 454.04596237,
  });

  const bytes = await exportAnimals(source);
  const { animals } = readHerdTable(parseHerdTable(bytes), { today: '2027-01-08' });
  await importAnimals(target.context, planImport(animals, []), jest.fn());

  expect(selectAnimals(target)).toEqual(selectAnimals(source));
  expect(String(await exportAnimals(target))).toBe(String(bytes));
});
