import { DAY_MS } from '@/domain/time';

import { getRegimenDose } from '../../../dev/demo/regimenDose';
import { NOW } from '../../support/builders';
import { createFakePhone, type FakePhone } from '../../support/fakePhone';
import {
  expectFields,
  expectNoText,
  expectText,
  fillFields,
  launchApp,
  launchOnAnimal,
  listLabels,
  moveClock,
  pressControls,
  selectOption,
  swipeFirstTask,
} from '../../support/screenActions';

let phone: FakePhone;

beforeEach(async () => {
  phone = await createFakePhone();
});

describe('a course of 3 doses, every 24 h', () => {
  beforeEach(async () => {
    await phone.addAnimal({ weightKg: 450 });
    await launchOnAnimal(phone);
    await pressControls('Treat');
    await selectOption('Drug', 'Naxcel', /^Ceftiofur sodium/);
    await pressControls('Save');
  });

  it('has a task for each remaining dose', async () => {
    await pressControls('Back', 'Tasks');

    expect(listLabels(/^Done: /)).toEqual([
      'Done: Dose 2 of 3 for A-101',
      'Done: Dose 3 of 3 for A-101',
    ]);
  });

  it('says that doses remain in place of "safe", even after the first dose’s period', async () => {
    await moveClock(phone, 9 * DAY_MS);

    await expectText('2 doses still to give');
    await expectNoText(/safe/);
  });

  it('opens the form filled in from the task', async () => {
    await moveClock(phone, DAY_MS);
    await pressControls('Back', 'Tasks', /^Dose 2 of 3/);

    expectFields({ 'Weight, kg': '450', 'Dose, mg/kg': '2.2', 'Meat withdrawal': '4' });
  });

  it('does not complete a dose on a bare swipe', async () => {
    await pressControls('Back', 'Tasks');
    await swipeFirstTask();
    await pressControls('Cancel');

    expect(listLabels(/^Done: /)).toHaveLength(2);
  });

  it('runs the withdrawal from the last recorded dose once the other is skipped', async () => {
    await moveClock(phone, DAY_MS);
    await pressControls(
      'Next dose',
      'Save',
      'Back',
      'Tasks',
      'Done: Dose 3 of 3 for A-101',
      'Skip this dose',
      'Herd',
      /^A-101,/,
    );

    await expectText('Wed 13 Jan, 09:40');
  });

  it('can be stopped', async () => {
    await pressControls('Stop course', 'Stop the course');

    await expectText('Tue 12 Jan, 09:40');
  });

  it('ends when the animal is culled', async () => {
    await pressControls('Edit animal', 'Cull', 'Cull anyway', 'Back', 'Tasks');

    await expectText('Nothing to do');
  });
});

describe('an animal with an open case and yesterday’s dose', () => {
  let caseId: string;

  beforeEach(async () => {
    const animal = await phone.addAnimal({ weightKg: 600 });
    caseId = (await phone.addCase(animal)).id;
    await phone.addTreatment(animal, {
      ...getRegimenDose('oxytetracycline-200-daily', 600),
      caseId,
      givenAt: NOW - DAY_MS,
    });
    await launchApp(phone);
    await pressControls('Herd');
  });

  it('repeats the drug on the case in four taps from the herd list', async () => {
    await pressControls(/^A-101,/, 'Treat', 'Oxytetracycline', 'Save');

    expect(
      phone.selectRows('SELECT caseId, meatDays FROM treatments WHERE givenAt = ?', [NOW]),
    ).toEqual([{ caseId, meatDays: 28 }]);
  });

  it('can record a routine treatment with no case', async () => {
    await pressControls(/^A-101,/, 'Treat', 'Routine, no case', 'Oxytetracycline', 'Save');

    await expectText('Routine treatments');
  });
});

describe('a group treatment', () => {
  beforeEach(async () => {
    await phone.addAnimal({ tag: 'A-1', weightKg: 500 });
    await phone.addAnimal({ tag: 'A-2', weightKg: 600 });
    await phone.addAnimal({ tag: 'A-3' });
    await launchApp(phone);
    await pressControls('Herd', 'More options', 'Select animals', 'Select all', 'Treat');
    await selectOption('Drug', 'Dectomax injection', /^Doramectin/);
    await fillFields({ 'Estimate for animals with no weight, kg': '450' });
  });

  it('shows the total to draw', async () => {
    await expectText('31.0 mL');
  });

  it('asks its question once, and doses each animal by its own weight', async () => {
    await pressControls('No', 'Not milked for sale', 'Save');

    expect(phone.selectRows('SELECT volumeMl FROM treatments ORDER BY rowid')).toEqual([
      { volumeMl: 10 },
      { volumeMl: 12 },
      { volumeMl: 9 },
    ]);
  });
});
