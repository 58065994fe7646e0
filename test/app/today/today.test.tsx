import { screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import { NOW } from '../../support/builders';
import { createFakePhone, type FakePhone } from '../../support/fakePhone';
import {
  expectNoText,
  expectText,
  launchApp,
  moveClock,
  pressControls,
} from '../../support/screenActions';

let phone: FakePhone;

beforeEach(async () => {
  phone = await createFakePhone();
});

it.each([
  ['Calculator', 'Dose calculator'],
  ['Drill', 'Daily drill'],
])('reaches %s before the first animal exists', async (controlName, expectedTitle) => {
  await launchApp(phone);
  await pressControls(controlName);

  await expectText(expectedTitle);
});

it('says that all is clear when nothing is due', async () => {
  await phone.addAnimal();
  await launchApp(phone);

  await expectText(/all clear/);
});

it('opens a new case for the animal that is picked', async () => {
  await phone.addAnimal();
  await launchApp(phone);
  await pressControls('New case', /^A-101,/);

  await expectText('Save and examine');
});

it('lists a recheck as overdue from midnight after its date', async () => {
  await phone.addCase(await phone.addAnimal(), { recheckOn: '2027-01-08' });
  await launchApp(phone);
  await moveClock(phone, 14 * HOUR_MS + 19 * MINUTE_MS);
  await expectNoText('Overdue rechecks');

  await moveClock(phone, MINUTE_MS);
  await expectText('1 day late');
});

it('shows the first rows of a long section, and all of them under "See all"', async () => {
  for (const tag of ['Q-1', 'Q-2', 'Q-3', 'Q-4'])
    await phone.addAnimal({ tag, isQuarantined: true });
  await launchApp(phone);
  await expectNoText('Q-4');

  await pressControls('See all 4');
  await expectText('Q-4');
});

it('charts the cases opened and resolved on each of seven local days', async () => {
  const animal = await phone.addAnimal();
  await phone.addCase(animal, { presentedOn: '2027-01-02' });
  await phone.addCase(animal, {
    presentedOn: '2027-01-01',
    closedAt: NOW - 10 * HOUR_MS,
    finalDiagnosis: 'Ketosis',
    outcome: 'recovered',
  });
  await launchApp(phone);

  expect(
    screen.getByLabelText(/^Cases opened and resolved: Sat 1 and 0,.* Thu 0 and 1, Fri 0 and 0$/),
  ).toBeOnTheScreen();
});

describe('with milk held by drug A until Monday and by drug B until Thursday', () => {
  beforeEach(async () => {
    const animal = await phone.addAnimal();
    await phone.addTreatment(animal, { milkHours: 72 });
    await phone.addTreatment(animal, { milkHours: 144, drugName: 'Drug B' });
    await phone.addTreatment(await phone.addAnimal({ tag: 'B-7', penGroup: 'Yard' }), {
      milkHours: 0,
    });
    await launchApp(phone);
  });

  it('counts the animals held for milk and for meat', async () => {
    await expectText('1 held for milk · 2 for meat');
  });

  it('does not list Monday as a clearing', async () => {
    await moveClock(phone, 2 * DAY_MS);

    await expectNoText('Clearing in the next 48 h');
  });

  it('lists Thursday once it is within 48 hours', async () => {
    await moveClock(phone, 4 * DAY_MS);

    await expectText('Milk safe from Thu 14 Jan, 09:40');
  });

  it('limits the do-not-ship list to the animals held for milk', async () => {
    await pressControls(/must not ship/);
    await expectText('Yard');

    await pressControls('Milk');
    await expectText('Thu 14 Jan, 09:40');
    await expectNoText('Yard');
  });

  it('adds to drug A that drug B holds the milk', async () => {
    await pressControls('Herd', /^A-101,/);

    await expectText('Mon 11 Jan, 09:40');
    await expectText('Drug B holds the milk until Thu 14 Jan, 09:40');
  });
});
