import { screen } from '@testing-library/react-native';

import type { Animal } from '@/domain/animal';
import { DAY_MS } from '@/domain/time';

import { createFakePhone, type FakePhone } from '../../support/fakePhone';
import {
  closeOpenCase,
  expectText,
  fillFields,
  launchApp,
  listLabels,
  moveClock,
  pickDate,
  pressControls,
  relaunchApp,
  swipeFirstTask,
} from '../../support/screenActions';

let phone: FakePhone;
let animal: Animal;

function selectOpenDueDates() {
  return phone
    .selectRows<{ dueOn: string }>('SELECT dueOn FROM tasks WHERE completedAt IS NULL')
    .map(({ dueOn }) => dueOn);
}

function listGroupTitles() {
  return screen
    .getAllByRole('heading')
    .slice(1)
    .map(({ props }) => props.children);
}

// Today is Friday 8 January, and one recheck is due.
beforeEach(async () => {
  phone = await createFakePhone();
  animal = await phone.addAnimal();
  await phone.addExamination(await phone.addCase(animal, { recheckOn: '2027-01-08' }), {
    tempC: 40,
  });
  await launchApp(phone);
  await pressControls('Tasks');
});

describe('groups', () => {
  it.each([
    ['2027-01-10', 'This week'],
    ['2027-01-11', 'Later'],
  ])('puts %s under %s', async (recheckOn, expectedGroup) => {
    await phone.addCase(animal, { recheckOn });
    await relaunchApp(phone);
    await pressControls('Tasks');

    expect(listGroupTitles()).toEqual(['Today', expectedGroup]);
  });

  it('moves a task to Overdue the next day, and counts it on the tab', async () => {
    await moveClock(phone, DAY_MS);

    expect(await screen.findByLabelText('Tasks, 1 overdue')).toBeOnTheScreen();
    expect(listGroupTitles()).toEqual(['Overdue']);
  });
});

describe('completing', () => {
  it('completes on a swipe', async () => {
    await swipeFirstTask();

    await expectText('Nothing to do');
  });

  it('lists a task that was tapped done under Completed tasks', async () => {
    await pressControls('Done: Recheck A-101', 'Completed tasks');

    expect(screen.getByRole('checkbox', { name: 'Done: Recheck A-101' })).toBeChecked();
  });

  it('opens the task again on Undo', async () => {
    await pressControls('Done: Recheck A-101', 'Undo');

    expect(selectOpenDueDates()).toEqual(['2027-01-08']);
  });
});

describe('a manual task', () => {
  beforeEach(async () => {
    await pressControls('Add task');
    await fillFields({ Task: 'Send cultures' });
    await pickDate(phone, 'Due', '2027-01-09T09:00');
    await pressControls('Animal: Optional', /^A-101,/, 'Save');
  });

  it('shows its time and its animal', async () => {
    await expectText('Tomorrow, 09:00 · A-101 · Pen 3');
  });

  it('can be edited', async () => {
    await pressControls(/^Send cultures/);
    await fillFields({ Task: 'Call the lab' });
    await pressControls('Save');

    expect(listLabels(/^Done: /)).toEqual(['Done: Recheck A-101', 'Done: Call the lab']);
  });

  it('can be deleted', async () => {
    await pressControls(/^Send cultures/, 'Delete task', 'Delete');

    expect(listLabels(/^Done: /)).toEqual(['Done: Recheck A-101']);
  });
});

describe('a recheck', () => {
  beforeEach(() => pressControls(/^Recheck A-101/));

  it('follows a changed date', async () => {
    await pressControls('More options', 'Edit case', 'In a week', 'Save');

    expect(selectOpenDueDates()).toEqual(['2027-01-15']);
  });

  it('is removed when its date is cleared', async () => {
    await pressControls('More options', 'Edit case', 'Clear recheck', 'Save');

    expect(phone.selectRows('SELECT id FROM tasks')).toEqual([]);
  });

  it('is completed by a re-examination, which sets the next one', async () => {
    await pressControls('Re-examine');
    await fillFields({ Temperature: '39' });
    await pressControls('In 2 days', 'Save examination');

    expect(
      phone.selectRows('SELECT dueOn, completedAt IS NOT NULL AS isDone FROM tasks ORDER BY dueOn'),
    ).toEqual([
      { dueOn: '2027-01-08', isDone: 1 },
      { dueOn: '2027-01-10', isDone: 0 },
    ]);
  });

  it('is completed by closing the case', async () => {
    await closeOpenCase();

    expect(selectOpenDueDates()).toEqual([]);
  });
});
