import { screen, waitFor } from '@testing-library/react-native';

import { createFakePhone, type FakePhone } from '../../support/fakePhone';
import {
  closeOpenCase,
  emitPhoneEvent,
  expectText,
  fillFields,
  fillDose,
  launchOnAnimal,
  pressControls,
  relaunchApp,
  selectOption,
} from '../../support/screenActions';
import { startTestApi, type TestApi } from '../../support/testApi';

// Every private value contains this, so one search covers them all.
const MARKER = 'zqx';

let phone: FakePhone;
let api: TestApi;

function waitForSentReport() {
  return waitFor(() =>
    expect(phone.selectRows('SELECT status FROM signalReports')).toEqual([{ status: 'sent' }]),
  );
}

beforeEach(async () => {
  phone = await createFakePhone();
  api = await startTestApi(phone);
  phone.state.secureItems.set('deviceKey', `${MARKER}-device-key`);
  await phone.saveSettings({
    isContributing: true,
    district: 'Tulare County',
    nickname: `${MARKER}vet`,
  });
  const animal = await phone.addAnimal({
    id: `${MARKER}-animal`,
    tag: `${MARKER}-1042`,
    name: `${MARKER}bess`,
    breed: `${MARKER}breed`,
    penGroup: `${MARKER}pen`,
    eid: '982000123457788',
  });
  await phone.addCase(animal, { id: `${MARKER}-case`, signs: [`${MARKER}sign`] });
  await launchOnAnimal(phone, animal.tag);
  await pressControls(/^Respiratory/);
});

it('sends no byte of the tag, name, pen, notes, drug, typed diagnosis or deviceKey', async () => {
  await pressControls('Examine');
  await fillFields({ Notes: `${MARKER} notes` });
  await pressControls('Save examination', 'Add treatment');
  await fillDose({ 'Lot number': `${MARKER}lot`, 'Given by': `${MARKER}vet` });
  await pressControls('Save');
  await closeOpenCase(`cough, ${MARKER} Hill Farm 1042`);
  await waitForSentReport();

  expect(api.receivedText).toContain(
    '\r\n\r\n{"district":"Tulare County","diagnosis":"Other respiratory","isoWeek":"2027-W01","severity":"moderate"}',
  );
  expect(api.receivedText).not.toMatch(new RegExp(`${MARKER}|982000123457788|Drug A|cookie`, 'i'));
});

it('keeps a typed diagnosis in the case', async () => {
  await closeOpenCase('cough, Hill Farm 1042');

  await expectText('cough, Hill Farm 1042');
});

it('shows the four values before closing', async () => {
  await pressControls('Close case');
  await selectOption('Final diagnosis', 'shipping fever');

  expect(screen.getAllByText(/^(Tulare County|Pneumonia \(BRD\)|2027-W01|Moderate)$/)).toHaveLength(
    4,
  );
});

it('says that a reopened case is not reported again', async () => {
  await closeOpenCase();
  await waitForSentReport();
  await pressControls('Reopen', 'Close case');

  await expectText(/has been reported before/);
});

describe('a report that was queued offline', () => {
  beforeEach(async () => {
    await api.setFault('offline');
    await closeOpenCase();
    await waitFor(() => expect(api.receivedText).toContain('POST /signal/reports'));
    await api.setFault('none');
  });

  it.each(['foreground', 'reconnect'] as const)('is sent on %s', async (eventName) => {
    await emitPhoneEvent(phone, eventName);

    await waitForSentReport();
  });

  it('is sent at launch', async () => {
    await relaunchApp(phone);

    await waitForSentReport();
  });

  it('is deleted and counted when contribution is switched off', async () => {
    await pressControls('Back', 'Back', 'More', /^Signal board/, 'Contribute my closed cases');

    await expectText('Contribution is off. 1 unsent report deleted.');
    expect(phone.selectRows('SELECT * FROM signalReports')).toEqual([]);
  });

  it('can be removed under "What I’ve shared"', async () => {
    await pressControls(
      'Back',
      'Back',
      'More',
      /^Signal board/,
      'What I’ve shared',
      'Remove the report of Foot rot',
    );

    await expectText('Nothing shared');
  });
});
