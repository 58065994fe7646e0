import { act } from '@testing-library/react-native';

import { getAnimalUrl } from '@/domain/links';
import { HOUR_MS } from '@/domain/time';

import { NOW } from '../../support/builders';
import { createFakePhone, type FakePhone } from '../../support/fakePhone';
import {
  emitPhoneEvent,
  expectNoText,
  expectText,
  fillFields,
  fillDose,
  launchOnAnimal,
  pressControls,
  relaunchApp,
} from '../../support/screenActions';

let phone: FakePhone;

function listPendingHours() {
  return phone.notifier.listPending().map(({ at }) => (at - NOW) / HOUR_MS);
}

beforeEach(async () => {
  phone = await createFakePhone();
  await phone.addAnimal();
  await launchOnAnimal(phone);
  await pressControls('Treat');
  await fillDose({ 'Meat withdrawal': '0' });
});

describe('permission', () => {
  it('is asked at the first treatment, not before', async () => {
    expect(phone.notifier.promptCount).toBe(0);
    await pressControls('Save');

    expect(phone.notifier.promptCount).toBe(1);
  });

  it('when denied, shows a banner that links to the system settings', async () => {
    phone.notifier.promptAnswer = 'denied';
    await pressControls('Save', 'Open settings');

    expect(phone.state.settingsOpenCount).toBe(1);
  });

  it('is read again on foreground', async () => {
    phone.notifier.promptAnswer = 'denied';
    await pressControls('Save');
    phone.notifier.permission = 'granted';
    await emitPhoneEvent(phone, 'foreground');

    await expectNoText('Reminders are off');
    expect(listPendingHours()).toEqual([70, 72]);
  });
});

it('keeps the treatment when scheduling fails', async () => {
  jest.spyOn(phone.notifier, 'schedule').mockRejectedValue(new Error('alarm limit'));
  await pressControls('Save');

  await expectText('Reminders couldn’t be set');
  expect(phone.selectRows('SELECT milkHours FROM treatments')).toEqual([{ milkHours: 72 }]);
});

describe('once scheduled', () => {
  beforeEach(() => pressControls('Save'));

  it('follows an edit of the treatment', async () => {
    await pressControls('Edit');
    await fillFields({ 'Milk withdrawal': '96' });
    await pressControls('Save');

    expect(listPendingHours()).toEqual([94, 96]);
  });

  it('follows the lead time', async () => {
    await pressControls('Back', 'More', /^Settings/, 'Longer lead time');

    expect(listPendingHours()).toEqual([69, 72]);
  });

  it('is cancelled with the treatment', async () => {
    await pressControls('Edit', 'Delete treatment', 'Delete');

    expect(listPendingHours()).toEqual([]);
  });

  it('is restored exactly once after the system loses it and the app launches twice', async () => {
    for (const id of await phone.notifier.getPendingIds()) await phone.notifier.cancel(id);
    await relaunchApp(phone);
    await relaunchApp(phone);

    expect(listPendingHours()).toEqual([70, 72]);
  });

  it('opens the animal on a tap', async () => {
    await pressControls('Back', 'Today');
    await act(async () => phone.notifier.emitTap(phone.notifier.listPending()[0].text.url));

    await expectText('DO NOT SHIP / DO NOT SELL');
  });

  it('says that the animal is gone when a tap launches the app for a deleted one', async () => {
    phone.notifier.launchUrl = getAnimalUrl('deleted');
    await relaunchApp(phone);

    await expectText('This is no longer here');
  });
});
