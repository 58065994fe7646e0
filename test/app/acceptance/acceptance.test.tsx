import { screen, waitFor } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import { NOW } from '../../support/builders';
import { createFakePhone, type FakePhone } from '../../support/fakePhone';
import {
  closeOpenCase,
  expectNoText,
  expectText,
  fillFields,
  fillDose,
  launchApp,
  launchOnAnimal,
  listLabels,
  moveClock,
  pressControls,
  relaunchApp,
} from '../../support/screenActions';
import { startTestApi } from '../../support/testApi';

let phone: FakePhone;

beforeEach(async () => {
  phone = await createFakePhone();
});

it('acceptance check 1: a fresh install saves A-101 into the Pen 3 section', async () => {
  await launchApp(phone);
  await expectText('No animals yet');
  await pressControls('Add animal');
  await fillFields({ 'Ear tag': 'A-101', 'Pen group': 'Pen 3' });
  await pressControls('Save', 'Herd');

  expect(listLabels(/^(Pen 3|A-101)/)).toEqual(['Pen 3, 1 head', 'A-101, Healthy']);
});

it('acceptance check 2: 450 kg at 2.2 mg/kg and 50 mg/mL is 19.8 mL in 2 IM injections', async () => {
  await phone.addAnimal({ weightKg: 450 });
  await launchOnAnimal(phone);
  await pressControls('Treat');
  await fillFields({ 'Dose, mg/kg': '2.2', 'Conc., mg/mL': '50' });

  await expectText('19.8 mL');
  await expectText(/^Split into 2 IM injections of 9.9 mL/);
});

it('acceptance check 3: a treatment shows the banner with its milk-safe time', async () => {
  await phone.addAnimal();
  await launchOnAnimal(phone);
  await pressControls('Treat');
  await fillDose();
  await pressControls('Save');

  await expectText('DO NOT SHIP / DO NOT SELL');
  await expectText('Mon 11 Jan, 09:40');
});

it('acceptance check 4: with a 2 h lead time, a 3 h withdrawal notifies after 1 h', async () => {
  await phone.addAnimal();
  await phone.saveSettings({ leadTimeHours: 2 });
  await launchOnAnimal(phone);
  await pressControls('Treat');
  await fillDose({ 'Milk withdrawal': '3', 'Meat withdrawal': '0' });
  await pressControls('Save');

  await moveClock(phone, HOUR_MS - MINUTE_MS);
  expect(phone.notifier.deliveredNotifications).toEqual([]);
  await moveClock(phone, MINUTE_MS);
  expect(phone.notifier.deliveredNotifications).toMatchObject([
    { at: NOW + HOUR_MS, text: { body: 'A-101: Milk safe from Fri 8 Jan, 12:40.' } },
  ]);
});

it('acceptance check 5: after the last withdrawal the banner is removed and the animal is healthy', async () => {
  await phone.addTreatment(await phone.addAnimal());
  await launchOnAnimal(phone);
  await expectText('DO NOT SHIP / DO NOT SELL');

  await moveClock(phone, 28 * DAY_MS);

  await expectNoText('DO NOT SHIP / DO NOT SELL');
  await expectText('Healthy');
});

it('acceptance check 6: 39.0 °C after 40.5 °C shows −1.5 with a down arrow', async () => {
  await phone.addExamination(await phone.addCase(await phone.addAnimal()), { tempC: 40.5 });
  await launchOnAnimal(phone);
  await pressControls(/^Respiratory/, 'Re-examine');
  await fillFields({ Temperature: '39.0' });

  expect(screen.getByLabelText('Down: −1.5')).toBeOnTheScreen();
});

it('acceptance check 7: a case closes only with a diagnosis, and reopens', async () => {
  await phone.addCase(await phone.addAnimal());
  await launchOnAnimal(phone);
  await pressControls(/^Respiratory/, 'Close case', 'Close case');
  await expectText('Choose or type the final diagnosis');

  await pressControls('Back');
  await closeOpenCase();
  await expectText('Closed');

  await pressControls('Reopen');
  await expectText('Open');
});

it('acceptance check 8: the quarantine filter shows only the quarantined animal', async () => {
  await phone.addAnimal({ tag: 'A-1' });
  await phone.addAnimal({ tag: 'A-2', isQuarantined: true });
  await launchApp(phone);
  await pressControls('Herd', 'Quarantine 1');

  expect(listLabels(/^A-/)).toEqual(['A-2, Quarantine']);
});

it('acceptance check 9: a closed case is reported only after contribution is switched on', async () => {
  const api = await startTestApi(phone);
  const animal = await phone.addAnimal();
  await phone.addCase(animal, { bodySystem: 'metabolic' });
  await phone.addCase(animal, { bodySystem: 'lameness' });
  await launchOnAnimal(phone);
  await pressControls(/^Metabolic/);
  await closeOpenCase('Ketosis');

  await pressControls('Back', 'Back', 'More', /^Signal board/, 'Contribute my closed cases');
  await fillFields({ District: 'Tulare County' });
  await pressControls('Start contributing', 'Herd', /^A-101/, /^Lameness/);
  await closeOpenCase('Foot rot');

  const expectedReport = {
    district: 'Tulare County',
    diagnosis: 'Foot rot',
    isoWeek: '2027-W01',
    severity: 'moderate',
  };
  await waitFor(() =>
    expect(phone.selectRows('SELECT status FROM signalReports')).toEqual([{ status: 'sent' }]),
  );
  expect(api.acceptedReports).toEqual([expectedReport]);
});

it('acceptance check 10: two phones play the same twelve questions', async () => {
  const secondPhone = await createFakePhone();
  (await startTestApi(phone)).connectPhone(secondPhone);
  await launchApp(phone);
  const stemLists = [];
  for (const player of [phone, secondPhone]) {
    await player.saveSettings({ nickname: 'Chute9' });
    await relaunchApp(player);
    await pressControls('Drill', 'Start', 'End the drill', 'End it');
    stemLists.push((await screen.findAllByText(/^\d+\. /)).map(({ props }) => props.children));
  }

  expect(stemLists[0]).toHaveLength(12);
  expect(stemLists[1]).toEqual(stemLists[0]);
});

it('acceptance check 11: offline, the drill plays the fallback deck and says "not ranked"', async () => {
  await (await startTestApi(phone)).setFault('offline');
  await launchApp(phone);
  await pressControls('Drill', 'Start');

  await expectText('Question 1 of 12');
  await expectText(/not ranked/);
});

it('acceptance check 12: with one open case, Attach to case adds the treatment to it', async () => {
  const { id: caseId } = await phone.addCase(await phone.addAnimal());
  await launchApp(phone);
  await pressControls('Calculator');
  await fillDose();
  await pressControls('Attach to case');

  expect(phone.selectRows('SELECT caseId, volumeMl FROM treatments')).toEqual([
    { caseId, volumeMl: 19.8 },
  ]);
});
