import type { Animal } from '@/domain/animal';
import { DAY_MS } from '@/domain/time';

import { getRegimenDose } from '../../../dev/demo/regimenDose';
import { NOW } from '../../support/builders';
import { createFakePhone, type FakePhone } from '../../support/fakePhone';
import {
  expectFields,
  expectText,
  fillFields,
  fillDose,
  launchApp,
  launchOnAnimal,
  pickDate,
  pressControls,
  selectOption,
} from '../../support/screenActions';

const PENICILLIN = 'penicillin-g-procaine-im';

let phone: FakePhone;
let animal: Animal;

beforeEach(async () => {
  phone = await createFakePhone();
  animal = await phone.addAnimal({ weightKg: 600, birthDate: '2022-01-01' });
});

it('clears a typed period when the dose then leaves the label', async () => {
  await launchOnAnimal(phone);
  await pressControls('Treat');
  await selectOption('Drug', 'LA-200 single', /^Oxytetracycline/);
  await fillFields({ 'Meat withdrawal': '30', 'Dose, mg/kg': '40' });

  expectFields({ 'Meat withdrawal': '' });
});

it('does not carry the figures of one free-text drug to another', async () => {
  await launchOnAnimal(phone);
  await pressControls('Treat');
  await fillDose();
  await selectOption('Drug', 'Drug B');

  expectFields({ 'Dose, mg/kg': '', 'Milk withdrawal': '', 'Meat withdrawal': '' });
});

it('gives a later dose the periods of an extralabel dose that is back-dated before it', async () => {
  await phone.addTreatment(animal, getRegimenDose(PENICILLIN, 600));
  await launchOnAnimal(phone);
  await pressControls('Treat', /^Penicillin/);
  await pickDate(phone, 'Given', '2027-01-07T09:40');
  await fillFields({ 'Dose, IU/kg': '22000', 'Milk withdrawal': '120', 'Meat withdrawal': '30' });
  await pressControls('Save');

  expect(
    phone.selectRows('SELECT milkHours, meatDays FROM treatments WHERE givenAt = ?', [NOW]),
  ).toEqual([{ milkHours: 120, meatDays: 30 }]);
});

it('does not continue an open course whose last dose was weeks ago', async () => {
  await phone.addTreatment(
    animal,
    { givenAt: NOW - 40 * DAY_MS },
    { doseCount: 3, intervalHours: 24 },
  );
  await launchOnAnimal(phone);
  await pressControls('Treat', 'Drug A');
  await fillFields({ 'Milk withdrawal': '72', 'Meat withdrawal': '28' });
  await pressControls('Save');

  expect(phone.selectRows('SELECT courseId FROM treatments WHERE givenAt = ?', [NOW])).toEqual([
    { courseId: null },
  ]);
});

it('prefills the recorded weight, not one that was typed for a later dose', async () => {
  await phone.addTreatment(animal, { weightKg: 450 });
  await launchOnAnimal(phone);
  await pressControls('Treat');

  expectFields({ 'Weight, kg': '600' });
});

it('clears a period that was typed for a smaller extralabel dose', async () => {
  await launchOnAnimal(phone);
  await pressControls('Treat');
  await selectOption('Drug', 'LA-200 single', /^Oxytetracycline/);
  await fillFields({ 'Dose, mg/kg': '22', 'Meat withdrawal': '30' });
  await fillFields({ 'Dose, mg/kg': '60' });

  expectFields({ 'Meat withdrawal': '' });
});

describe('editing an extralabel dose', () => {
  beforeEach(async () => {
    await phone.addTreatment(animal, {
      ...getRegimenDose(PENICILLIN, 600),
      dose: 22000,
      meatDays: 30,
      isExtralabel: true,
    });
    await launchOnAnimal(phone);
    await pressControls('Edit');
  });

  it('keeps its periods when only the lot number changes', async () => {
    await fillFields({ 'Lot number': '4471B' });

    expectFields({ 'Meat withdrawal': '30' });
  });

  it('clears its periods on a further deviation', async () => {
    await fillFields({ 'Conc., IU/mL': '150000' });

    expectFields({ 'Meat withdrawal': '' });
  });
});

it('asks before saving a weight that looks like pounds typed as kilograms', async () => {
  await launchOnAnimal(phone);
  await pressControls('Treat');
  await fillDose({ 'Weight, kg': '1320' });
  await pressControls('Save');

  await expectText('Unusual weight');
});

it('does not carry a steer’s milk hours to the next animal in the calculator', async () => {
  await phone.addAnimal({ tag: 'S-1', sex: 'steer' });
  await launchApp(phone);
  await pressControls('Calculator', /^Animal: /, /^S-1,/);
  await fillDose({ 'Milk withdrawal': '0' });
  await pressControls(/^Animal: /, /^A-101,/);

  expectFields({ 'Milk withdrawal': '' });
});
