import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { REQUEST_TIMEOUT_MS } from '@/api/client';
import { HOUR_MS } from '@/domain/time';

import { createFakePhone, type FakePhone } from '../../support/fakePhone';
import {
  expectNoText,
  expectText,
  fillFields,
  launchApp,
  moveClock,
  pressControls,
  relaunchApp,
} from '../../support/screenActions';
import { startTestApi, type TestApi } from '../../support/testApi';

let phone: FakePhone;
let api: TestApi;

async function openBoard() {
  await pressControls('More', /^Signal board/);
}

beforeEach(async () => {
  phone = await createFakePhone();
  api = await startTestApi(phone, true);
  await phone.saveSettings({ district: 'Tulare County' });
  await phone.addAnimal();
  await launchApp(phone);
});

it('explains that it has nothing yet on a first launch offline', async () => {
  await api.setFault('offline');
  await openBoard();

  await expectText('Nothing to show yet');
});

describe('once loaded', () => {
  beforeEach(async () => {
    await openBoard();
    await expectText('Calf scours');
  });

  it('says how much of the week has passed', async () => {
    await expectText('Week of 4 Jan · day 5 of 7');
  });

  it('lists rising diagnoses first', () => {
    const trends = screen
      .getAllByText(/^(Rising|Steady so far|Falling so far)$/)
      .map(({ props }) => props.children);

    expect([...new Set(trends)]).toEqual(['Rising', 'Steady so far', 'Falling so far']);
  });

  it('fetches again on a pull to refresh', async () => {
    api.receivedText = '';
    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    await waitFor(() => expect(api.receivedText).toContain('GET /signal/board'));
  });

  it('sends the district only once My district is opened', async () => {
    expect(api.receivedText).not.toContain('Tulare');
    await pressControls('My district');

    await waitFor(() => expect(api.receivedText).toContain('/signal/board?district=Tulare+County'));
  });

  it.each(['offline', 'error', 'malformed', 'delay'] as const)(
    'keeps the cached board after a restart when the fault is %s',
    async (fault) => {
      await api.setFault(fault);
      await moveClock(phone, HOUR_MS);
      await relaunchApp(phone);
      await openBoard();
      if (fault === 'delay') await moveClock(phone, REQUEST_TIMEOUT_MS);

      await expectText('Offline · as of today, 09:40');
      await expectText('Calf scours');
    },
  );

  it('does not show the cache of all districts as My district', async () => {
    await api.setFault('offline');
    await pressControls('My district');

    await expectText('Nothing to show yet');
  });

  it('shows the sums and the last full week on the detail screen', async () => {
    await pressControls(/^Pneumonia \(BRD\)/);

    await expectText(/^The three weeks before averaged [\d.]+\. The last full week was rising\./);
  });

  it('shows the severity mix for all districts', async () => {
    await pressControls(/^Pneumonia \(BRD\)/);

    await expectText('Severity, eight weeks');
  });

  it('shows no severity mix for one district', async () => {
    await pressControls('My district', /^Pneumonia \(BRD\)/);

    await expectText('Read monograph');
    await expectNoText('Severity, eight weeks');
  });

  it('puts rising diagnoses on Today', async () => {
    await pressControls('Today');

    await expectText('Rising on the signal board');
  });

  it('refuses a district that looks like a phone number', async () => {
    await pressControls('Contribute my closed cases');
    await fillFields({ District: 'Call 5551234567' });
    await pressControls('Start contributing');

    await expectText(/looks like a phone number/);
  });
});
