import { screen } from '@testing-library/react-native';

import type { Animal } from '@/domain/animal';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@/domain/time';

import { createFakePhone, type FakePhone } from '../../support/fakePhone';
import {
  closeOpenCase,
  emitPhoneEvent,
  expectNoText,
  expectText,
  launchOnAnimal,
  listLabels,
  moveClock,
  pressControls,
  relaunchApp,
} from '../../support/screenActions';

const BANNER = 'DO NOT SHIP / DO NOT SELL';

let phone: FakePhone;
let animal: Animal;

// The dose is given at 09:40:40, with 72 milk hours and 28 meat days.
beforeEach(async () => {
  phone = await createFakePhone();
  phone.clock.moveBy(40 * SECOND_MS);
  animal = await phone.addAnimal();
  await phone.addTreatment(animal, { caseId: (await phone.addCase(animal)).id });
  await launchOnAnimal(phone);
});

describe('the clock', () => {
  it('never shows a clearing time before the real instant', async () => {
    await expectText('Mon 11 Jan, 09:41');
  });

  it('moves the countdown while the screen is open', async () => {
    await moveClock(phone, 25 * HOUR_MS);

    await expectText('in 47 h 0 min');
  });

  it('removes the banner exactly at the last clearing instant', async () => {
    await moveClock(phone, 28 * DAY_MS - 1);
    await expectText(BANNER);

    await moveClock(phone, 1);
    await expectNoText(BANNER);
  });

  it('brings the withdrawal back on foreground after the clock is set back', async () => {
    await moveClock(phone, 30 * DAY_MS);
    await relaunchApp(phone);
    await pressControls('Herd');
    phone.clock.moveBy(-29 * DAY_MS);
    await emitPhoneEvent(phone, 'foreground');

    expect(listLabels(/^A-101,/)).toEqual(['A-101, Under treatment, Withdrawal, 1 open case']);
  });
});

describe('culling', () => {
  it('confirms with the meat-safe time', async () => {
    await pressControls('Edit animal', 'Cull');

    await expectText(/^A-101: Meat safe from Fri 5 Feb, 09:41/);
  });

  it('keeps the banner', async () => {
    await pressControls('Edit animal', 'Cull', 'Cull anyway');

    await expectText('Culled');
    await expectText(BANNER);
  });

  it('can be undone later', async () => {
    await pressControls('Edit animal', 'Cull', 'Cull anyway', 'Return to the herd');

    await expectText('Under treatment');
  });

  it('follows closing a case as culled, through the same check', async () => {
    await pressControls(/^Respiratory/);
    await closeOpenCase('Foot rot', 'Culled');
    await pressControls('Cull anyway');

    expect(phone.selectRows('SELECT disposition FROM animals')).toEqual([
      { disposition: 'culled' },
    ]);
  });
});

describe('an animal that died', () => {
  beforeEach(async () => {
    await pressControls(/^Respiratory/);
    await closeOpenCase('Foot rot', 'Died');
    await pressControls('Record the death');
  });

  it('reads "Died: not for food" and never "safe"', async () => {
    await expectText('Died: not for food');
    expect(screen.queryByText(/safe/i)).toBeNull();
  });

  it('leaves the withdrawal lists', async () => {
    await pressControls('Back', 'Back', 'Today');

    await expectText('No active withdrawals');
  });
});

describe('deleting', () => {
  it.each([
    ['an animal', ['Edit animal', 'Delete']],
    ['a case', [/^Respiratory/, 'More options', 'Delete case']],
    ['a treatment', [/^Respiratory/, 'Edit', 'Delete treatment']],
  ])('%s names the active withdrawal', async (_record, controlNames) => {
    await pressControls(...controlNames);

    await expectText('Meat safe from Fri 5 Feb, 09:41');
  });

  it('an animal says what goes with it', async () => {
    await pressControls('Edit animal', 'Delete');

    await expectText('This also deletes 1 case and 1 treatment. It can’t be undone.');
  });

  it('an animal offers Cull instead', async () => {
    await pressControls('Edit animal', 'Delete', 'Cull instead', 'Cull anyway');

    expect(phone.selectRows('SELECT id, disposition FROM animals')).toEqual([
      { id: animal.id, disposition: 'culled' },
    ]);
  });

  it('an animal deletes its cases and treatments', async () => {
    await pressControls('Edit animal', 'Delete', 'Delete animal');

    await expectText('No animals yet');
    expect(phone.selectRows('SELECT id FROM cases UNION SELECT id FROM treatments')).toEqual([]);
  });

  it('a treatment removes its withdrawal', async () => {
    await pressControls(/^Respiratory/, 'Edit', 'Delete treatment', 'Delete');

    await expectText('Nothing given yet.');
    await expectNoText(BANNER);
  });
});
