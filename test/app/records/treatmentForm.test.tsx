import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/time';

import { NOW } from '../../support/builders';
import { createFakePhone, type FakePhone } from '../../support/fakePhone';
import {
  expectText,
  fillFields,
  fillDose,
  findControl,
  launchApp,
  launchOnAnimal,
  pickDate,
  pressControls,
} from '../../support/screenActions';

let phone: FakePhone;

beforeEach(async () => {
  phone = await createFakePhone();
});

describe('treatment form', () => {
  beforeEach(async () => {
    await phone.addAnimal({ weightKg: 640, createdAt: NOW - 31 * DAY_MS });
    await launchOnAnimal(phone);
    await pressControls('Treat');
  });

  it('warns that the prefilled weight is over 30 days old', async () => {
    await expectText('Weighed 8 Dec 2026, over 30 days ago');
  });

  it('draws one injection in a syringe of a real size', async () => {
    await fillDose();

    expect(screen.getByLabelText('A 12 mL syringe drawn to 9.9 mL')).toBeOnTheScreen();
  });

  it('shows the meat-safe time as it is typed', async () => {
    await fillFields({ 'Meat withdrawal': '4' });

    await expectText('Tue 12 Jan, 09:40');
  });

  it.each([
    [{ 'Milk withdrawal': '' }, 'Enter the milk hours. Blank is not 0.'],
    [{ 'Meat withdrawal': ' ' }, 'Enter the meat days. Blank is not 0.'],
    [{ 'Conc., mg/mL': '0' }, 'Must be more than 0'],
    [{ 'Weight, kg': '19' }, 'Must be 20–1500 kg'],
    [
      { 'Weight, kg': '20', 'Dose, mg/kg': '0.01', 'Conc., mg/mL': '100' },
      'The volume is under 0.1 mL',
    ],
  ])('refuses %j', async (overrides, expectedError) => {
    await fillDose(overrides);
    await pressControls('Save');

    await expectText(expectedError);
    expect(phone.selectRows('SELECT id FROM treatments')).toEqual([]);
  });

  it('refuses a dose in the future', async () => {
    await fillDose();
    await pickDate(phone, 'Given', '2027-01-08T09:41');
    await pressControls('Save');

    await expectText('This can’t be in the future');
  });

  it('confirms a save with a haptic', async () => {
    await fillDose();
    await pressControls('Save');

    expect(phone.state.hapticKinds.at(-1)).toBe('success');
  });
});

it('moves the clearing time when a treatment is back-dated', async () => {
  await phone.addTreatment(await phone.addAnimal());
  await launchOnAnimal(phone);
  await pressControls('Edit');
  await pickDate(phone, 'Given', '2027-01-07T08:15');
  await pressControls('Save');

  await expectText('Sun 10 Jan, 08:15');
});

describe('calculator', () => {
  it('disables Attach to case while no case is open', async () => {
    await phone.addAnimal();
    await launchApp(phone);
    await pressControls('Calculator');

    expect(await findControl('Attach to case')).toBeDisabled();
  });

  it('attaches to the case of the animal that is chosen among several', async () => {
    await phone.addCase(await phone.addAnimal());
    const { id: caseId } = await phone.addCase(
      await phone.addAnimal({ tag: 'B-7', weightKg: 700 }),
    );
    await launchApp(phone);
    await pressControls('Calculator');
    await fillDose();
    await pressControls('Attach to case', /^B-7,/);

    await expectText('Attached to the case of B-7');
    expect(phone.selectRows('SELECT caseId, weightKg FROM treatments')).toEqual([
      { caseId, weightKg: 450 },
    ]);
  });
});
