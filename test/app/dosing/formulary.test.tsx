import { screen } from '@testing-library/react-native';

import type { Animal } from '@/domain/animal';
import { DAY_MS } from '@/domain/time';

import { createFakePhone, type FakePhone } from '../../support/fakePhone';
import {
  expectFields,
  expectNoText,
  expectText,
  fillFields,
  fillDose,
  findControl,
  launchOnAnimal,
  moveClock,
  pickDate,
  pressControls,
  selectOption,
} from '../../support/screenActions';

let phone: FakePhone;

beforeEach(async () => {
  phone = await createFakePhone();
});

async function launchOnRegimen(query: string, animalFields: Partial<Animal> = {}) {
  await phone.addAnimal({ weightKg: 600, birthDate: '2022-01-01', ...animalFields });
  await launchOnAnimal(phone);
  await pressControls('Treat');
  await selectOption('Drug', query, /(mL|tube), |mL (injection|IV)/);
}

describe('choosing a regimen by its brand', () => {
  it('fills the concentration, the dose and both periods', async () => {
    await launchOnRegimen('LA-200 single');

    expectFields({
      'Conc., mg/mL': '200',
      'Dose, mg/kg': '19.8',
      'Milk withdrawal': '96',
      'Meat withdrawal': '28',
    });
  });

  it('shows the source with its date', async () => {
    await launchOnRegimen('LA-200 single');

    await expectText(/^21 CFR 522.1660a, edition of 16 Aug 2023/);
  });

  it('fills no period on a phone outside the United States', async () => {
    phone.state.regionCode = 'GB';
    await launchOnRegimen('LA-200 single');

    expectFields({ 'Milk withdrawal': '', 'Meat withdrawal': '' });
  });

  it('doses dinoprost with no weight, and leaves its unstated periods blank', async () => {
    await launchOnRegimen('Lutalyse');

    await expectText('5.0 mL');
    expect(screen.queryByLabelText('Weight, kg')).toBeNull();
    expectFields({ 'Milk withdrawal': '', 'Meat withdrawal': '' });
  });
});

describe('extralabel use', () => {
  it('clears the periods for a dose outside the range', async () => {
    await launchOnRegimen('LA-200 single');
    await fillFields({ 'Dose, mg/kg': '30' });

    expectFields({ 'Milk withdrawal': '', 'Meat withdrawal': '' });
  });

  it('saves the vet’s own periods and marks the treatment', async () => {
    await launchOnRegimen('LA-200 single');
    await fillFields({ 'Dose, mg/kg': '30', 'Milk withdrawal': '192', 'Meat withdrawal': '45' });
    await pressControls('Save');

    expect(phone.selectRows('SELECT isExtralabel, meatDays FROM treatments')).toEqual([
      { isExtralabel: 1, meatDays: 45 },
    ]);
  });

  it('does not save until the class question is answered', async () => {
    await launchOnRegimen('flunixin IV');
    await pressControls('Save');

    await expectText('Answer this to check the label');
  });

  it.each([
    ['Shorter than the label', 'LA-200 single', 'SC', '3'],
    ['Prohibited use', 'Baytril single', 'IM', '60'],
    ['Dangerous route', 'Micotil', 'IV', '60'],
  ])('records after the confirmation "%s"', async (expectedTitle, query, route, meatDays) => {
    await launchOnRegimen(query, { sex: 'steer' });
    await pressControls(route);
    await fillFields({ 'Meat withdrawal': meatDays });
    await pressControls('Save');
    await expectText(expectedTitle);
    expect(phone.selectRows('SELECT route FROM treatments')).toEqual([]);

    await pressControls('Record it anyway');
    expect(phone.selectRows('SELECT route FROM treatments')).toEqual([{ route }]);
  });
});

describe('a label with no milk time', () => {
  const NOTICE = 'No milk time established for tulathromycin, given 8 Jan';

  it.each([
    ['steer', true],
    ['M', true],
    ['F', false],
  ] as const)('preselects "Not milked for sale" for sex %s: %s', async (sex, isExpectedChecked) => {
    await launchOnRegimen('Arovyn', { sex });

    expect((await findControl('Not milked for sale')).props.accessibilityState.checked).toBe(
      isExpectedChecked,
    );
  });

  it('keeps a female’s notice after her meat clears', async () => {
    await launchOnRegimen('Arovyn');
    await pressControls('No', 'Not milked for sale', 'Save');
    await expectNoText('Milk safe from');
    await moveClock(phone, 19 * DAY_MS);

    await expectNoText('DO NOT SHIP / DO NOT SELL');
    await expectText(NOTICE);
  });

  it('drops the notice once the vet enters a time', async () => {
    await launchOnRegimen('Arovyn');
    await pressControls('No', 'Not milked for sale', 'Save', 'Enter a milk time');
    await fillFields({ 'Milk withdrawal': '1080' });
    await pressControls('Save');

    await expectText('Milk safe from');
    await expectNoText(NOTICE);
  });
});

describe('a dry-cow tube with a 30-day dry period and 72 hours', () => {
  beforeEach(async () => {
    await launchOnRegimen('Tomorrow');
    await pressControls('Yes', 'Save');
    await moveClock(phone, 60 * DAY_MS);
  });

  it('treats four quarters and holds the milk until a calving', async () => {
    await expectText('4 tubes');
    await expectText('Until after calving');
  });

  it('runs the hours from a back-dated calving', async () => {
    await pressControls('Record calving');
    await pickDate(phone, 'Calved', '2027-03-08T05:00');
    await pressControls('Save calving');

    await expectText('Thu 11 Mar, 05:00');
  });

  it('refuses a calving before the tube', async () => {
    await pressControls('Record calving');
    await pickDate(phone, 'Calved', '2027-01-07T05:00');
    await pressControls('Save calving');

    await expectText('The calving must be later than the dry-cow tube.');
  });

  it('stops waiting when the cow is culled', async () => {
    await pressControls('Edit animal', 'Cull', 'Cull anyway');

    await expectText('Culled');
    await expectNoText('DO NOT SHIP / DO NOT SELL');
  });
});

describe('a free-text drug', () => {
  beforeEach(async () => {
    await phone.addAnimal();
    await launchOnAnimal(phone);
    await pressControls('Treat');
  });

  it('starts the next drug with blank periods after "Save, add another drug"', async () => {
    await fillDose();
    await pressControls('Save, add another drug');

    expectFields({ 'Weight, kg': '450', 'Milk withdrawal': '', 'Meat withdrawal': '' });
  });

  it('offers its last figures and its lot number next time', async () => {
    await fillDose({ 'Lot number': 'L77' });
    await pressControls('Save', 'Treat', 'Drug A');

    expectFields({
      'Dose, mg/kg': '2.2',
      'Milk withdrawal': '72',
      'Meat withdrawal': '28',
      'Lot number': 'L77',
    });
  });

  it('shows no syringe and no split for a bottle', async () => {
    await pressControls('Change dose unit', 'mL per animal', 'SC');
    await fillFields({ 'Dose, mL': '500' });

    await expectText('Give it from the bottle.');
    expect(screen.queryByLabelText(/syringe/)).toBeNull();
  });
});
