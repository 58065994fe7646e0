import { DRUGS } from '@penside/content';

import { REQUEST_TIMEOUT_MS } from '@/api/client';
import { DAY_MS } from '@/domain/time';

import { getRegimenDose } from '../../../dev/demo/regimenDose';
import { NOW } from '../../support/builders';
import { createFakePhone, type FakePhone } from '../../support/fakePhone';
import {
  expectFields,
  expectNoText,
  expectText,
  fillFields,
  findControl,
  launchApp,
  moveClock,
  pressControls,
  relaunchApp,
} from '../../support/screenActions';
import { startTestApi, type TestApi } from '../../support/testApi';

let phone: FakePhone;

beforeEach(async () => {
  phone = await createFakePhone();
});

describe('on a first launch with no connection', () => {
  beforeEach(async () => {
    await launchApp(phone);
    await pressControls('Reference');
  });

  it.each([
    ['shipping fever', 'Pneumonia (BRD)'],
    ['swelling claws', 'Foot rot'],
    ['draxxin', 'Tulathromycin'],
  ])('finds %s', async (query, expectedTitle) => {
    await fillFields({ 'Search the reference': query });

    await expectText(expectedTitle);
  });

  it('links a differential to its monograph', async () => {
    await pressControls(/^Lameness/, /^Foot rot/, 'Sole ulcer');

    await expectNoText('Sudden lameness, usually in one foot');
    await expectText('Sole ulcer');
  });

  it('opens the calculator filled in from a treatment', async () => {
    await pressControls(/^Lameness/, /^Foot rot/, 'Calculate ceftiofur hydrochloride');

    expectFields({ 'Dose, mg/kg': '2.2', 'Conc., mg/mL': '50' });
  });

  it('remembers a checked prevention item', async () => {
    await pressControls(/^Lameness/, /^Foot rot/, 'Scrape alleys often', 'Back', /^Foot rot/);

    expect(await findControl('Scrape alleys often')).toBeChecked();
  });

  it('never shows an unstated period as 0 on a drug’s page', async () => {
    await pressControls(/^Drugs/, /^Amprolium/);

    await expectText('No time established');
  });

  it('reaches the quarter points of the scoring guide from the animal form', async () => {
    await pressControls('Today', 'Add animal', 'Scoring guide', '2');

    await expectText(/^2.75 /);
  });
});

describe('after a refresh with a note and a corrected meat period', () => {
  const note = {
    id: 'foot-rot-note',
    monographId: 'foot-rot',
    publishedAt: '2027-01-05T12:00:00Z',
    text: 'Lift the foot again on day three.',
  };
  const revision = { version: 900, isRetired: false };
  let api: TestApi;

  beforeEach(async () => {
    const drug = {
      ...DRUGS.find(({ id }) => id === 'ceftiofur-sodium'),
      ...revision,
      meat: { kind: 'days', days: 6 },
    };
    api = await startTestApi(phone);
    api.interceptRequest = (_request, reply) =>
      reply.send({
        version: 900,
        monographs: [],
        drugs: [drug],
        protocolNotes: [{ ...note, ...revision }],
      });
    await phone.addTreatment(await phone.addAnimal(), {
      ...getRegimenDose('ceftiofur-sodium', 450),
      givenAt: NOW - DAY_MS,
    });
    await launchApp(phone);
    await pressControls('Reference');
    await expectText('1 new');
  });

  it('shows the note on its monograph, which marks it as read', async () => {
    await pressControls(/^Lameness/, /^Foot rot/);
    await expectText(note.text);

    await pressControls('Back', 'Back');
    await expectNoText('1 new');
  });

  it('gives a repeat dose the corrected period, and leaves the recorded dose as it was', async () => {
    await pressControls('Herd', /^A-101,/, 'Repeat', 'Save');

    expect(phone.selectRows('SELECT meatDays FROM treatments ORDER BY givenAt')).toEqual([
      { meatDays: 4 },
      { meatDays: 6 },
    ]);
  });

  it.each(['offline', 'error', 'malformed', 'delay'] as const)(
    'keeps the cache at the next launch when the fault is %s',
    async (fault) => {
      await api.setFault(fault);
      await relaunchApp(phone);
      await pressControls('Reference', /^Protocol notes/);
      await moveClock(phone, REQUEST_TIMEOUT_MS);

      await expectText(note.text);
    },
  );
});
