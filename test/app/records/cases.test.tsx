import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/time';

import { NOW } from '../../support/builders';
import { createFakePhone, type FakePhone } from '../../support/fakePhone';
import {
  closeOpenCase,
  expectText,
  fillFields,
  launchOnAnimal,
  listLabels,
  pickDate,
  pressControls,
} from '../../support/screenActions';

let phone: FakePhone;

beforeEach(async () => {
  phone = await createFakePhone();
});

async function launchOnCase() {
  await launchOnAnimal(phone);
  await pressControls(/^Respiratory/);
}

describe('case form', () => {
  beforeEach(async () => {
    await phone.addAnimal();
    await launchOnAnimal(phone);
    await pressControls('New case');
  });

  it('opens the first examination on save', async () => {
    await pressControls('Lameness', 'Mild', 'Save and examine');

    await expectText('Save examination');
  });

  it('stores the chosen signs and the typed ones, for the system Other', async () => {
    await pressControls('Other', 'Cloudy eye', 'Severe');
    await fillFields({ 'Other signs': 'Squinting, ulcer 0,5 cm' });
    await pressControls('Save and examine');

    expect(phone.selectRows('SELECT bodySystem, signs FROM cases')).toEqual([
      { bodySystem: 'other', signs: '["Cloudy eye","Squinting","ulcer 0,5 cm"]' },
    ]);
  });

  it('refuses a presentation date in the future', async () => {
    await pressControls('Lameness', 'Mild');
    await pickDate(phone, 'Presented', '2027-01-09T08:00');
    await pressControls('Save and examine');

    await expectText('This can’t be in the future');
  });
});

describe('an open case', () => {
  beforeEach(async () => {
    await phone.addCase(await phone.addAnimal());
    await launchOnCase();
  });

  it('can be back-dated', async () => {
    await pressControls('More options', 'Edit case');
    await pickDate(phone, 'Presented', '2027-01-05T23:30');
    await pressControls('Save');

    await expectText('Presented Tue 5 Jan');
  });

  it('refuses an impossible vital', async () => {
    await pressControls('Examine');
    await fillFields({ Temperature: '385' });
    await pressControls('Save examination');

    await expectText('Must be 25.0–45.0 °C');
  });

  it.each([
    ['Temperature', '39,6', 'High'],
    ['Heart rate', '47', 'Low'],
  ])('flags %s %s as %s', async (label, text, expectedFlag) => {
    await pressControls('Examine');
    await fillFields({ [label]: text });

    await expectText(expectedFlag);
  });

  it('refuses an examination in the future', async () => {
    await pressControls('Examine');
    await pickDate(phone, 'Examined', '2027-01-08T10:00');
    await pressControls('Save examination');

    await expectText('This can’t be in the future');
  });

  it('keeps the diagnosis as a draft after closing and reopening', async () => {
    await closeOpenCase('Foot rot');
    await pressControls('Reopen', 'Close case');

    expect(screen.getByLabelText('Final diagnosis: Foot rot')).toBeOnTheScreen();
  });

  it('returns the animal to the herd when a case closed as died is reopened', async () => {
    await closeOpenCase('Foot rot', 'Died');
    await pressControls('Reopen', 'Reopen the case');

    expect(phone.selectRows('SELECT disposition FROM animals')).toEqual([
      { disposition: 'inHerd' },
    ]);
  });

  it('links to the monograph of its diagnosis once closed', async () => {
    await closeOpenCase('Foot rot');
    await pressControls('Read monograph');

    await expectText('Sudden lameness, usually in one foot');
  });
});

describe('a case with two examinations', () => {
  beforeEach(async () => {
    const clinicalCase = await phone.addCase(await phone.addAnimal());
    await phone.addExamination(clinicalCase, { at: NOW - 2 * DAY_MS, tempC: 40.5, hrBpm: 92 });
    await phone.addExamination(clinicalCase, { at: NOW - DAY_MS, tempC: 40 });
    await launchOnCase();
  });

  it('compares each field with the last examination that has it', async () => {
    await pressControls('Re-examine');
    await fillFields({ Temperature: '39', 'Heart rate': '96' });

    expect(listLabels(/^(Up|Down): /)).toEqual(['Down: −1.0', 'Up: +4']);
  });

  it('edits an examination', async () => {
    await pressControls(/^Yesterday/);
    await fillFields({ Temperature: '39.8' });
    await pressControls('Save examination');

    expect(phone.selectRows('SELECT tempC FROM examinations ORDER BY at')).toEqual([
      { tempC: 40.5 },
      { tempC: 39.8 },
    ]);
  });

  it('deletes an examination', async () => {
    await pressControls(/^Yesterday/, 'Delete examination', 'Delete');

    expect(phone.selectRows('SELECT tempC FROM examinations')).toEqual([{ tempC: 40.5 }]);
  });
});
