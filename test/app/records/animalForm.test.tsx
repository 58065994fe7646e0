import { fireEventAsync, screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/time';

import { NOW } from '../../support/builders';
import { createFakePhone, type FakePhone } from '../../support/fakePhone';
import {
  expectFields,
  expectText,
  fillFields,
  launchApp,
  launchOnAnimal,
  moveClock,
  pickDate,
  pressControls,
  relaunchApp,
} from '../../support/screenActions';

let phone: FakePhone;

beforeEach(async () => {
  phone = await createFakePhone();
});

async function launchOnNewAnimal() {
  await launchApp(phone);
  await pressControls('Herd', 'Add animal');
}

describe('tags', () => {
  it('refuses a tag that differs only in case and spacing', async () => {
    await phone.addAnimal();
    await launchOnNewAnimal();
    await fillFields({ 'Ear tag': ' a-101 ' });
    await pressControls('Save');

    await expectText('Tag already registered');
  });

  it('refuses renaming an animal to a registered tag', async () => {
    await phone.addAnimal();
    await phone.addAnimal({ tag: 'B-7' });
    await launchOnAnimal(phone, 'B-7');
    await pressControls('Edit animal');
    await fillFields({ 'Ear tag': 'a-101' });
    await pressControls('Save');

    await expectText('Tag already registered');
  });

  it('keeps tags that differ in separators or zeros apart, through "Save, add next"', async () => {
    const expectedTags = ['1-23', '12-3', '42', '0042'];
    await launchOnNewAnimal();
    await fillFields({ 'Pen group': 'Pen 9' });
    for (const tag of expectedTags) {
      await fillFields({ 'Ear tag': tag });
      await pressControls('Save, add next');
    }

    expect(phone.selectRows('SELECT tag, penGroup FROM animals ORDER BY rowid')).toEqual(
      expectedTags.map((tag) => ({ tag, penGroup: 'Pen 9' })),
    );
  });

  it('links to the culled animal that holds a tag', async () => {
    await phone.addAnimal({ tag: '811', disposition: 'culled' });
    await launchOnNewAnimal();
    await fillFields({ 'Ear tag': '811' });
    await pressControls('Save', 'Open the culled 811 to change its tag');

    await expectText('Return to the herd');
  });

  it('refuses a registered EID', async () => {
    await phone.addAnimal({ eid: '982000123457788' });
    await launchOnNewAnimal();
    await fillFields({ 'Ear tag': 'B-7', EID: 'LA 982 000123457788' });
    await pressControls('Save');

    await expectText('EID already registered');
  });
});

describe('fields', () => {
  it('stores an empty form as Unassigned, with no weight and no score', async () => {
    await launchOnNewAnimal();
    await fillFields({ 'Ear tag': 'A-101' });
    await pressControls('Save');

    expect(phone.selectRows('SELECT penGroup, weightKg, bcs FROM animals')).toEqual([
      { penGroup: 'Unassigned', weightKg: null, bcs: null },
    ]);
  });

  it('joins the existing pen when its name is typed in another case', async () => {
    await phone.addAnimal();
    await launchOnNewAnimal();
    await fillFields({ 'Ear tag': 'B-7' });
    await pressControls('Other pen');
    await fillFields({ 'Search or type a new pen': 'pen  3' });
    await fireEventAsync(screen.getByLabelText('Search or type a new pen'), 'submitEditing');
    await pressControls('Save');

    expect(phone.selectRows('SELECT DISTINCT penGroup FROM animals')).toEqual([
      { penGroup: 'Pen 3' },
    ]);
  });

  it('stores the score that the slider is moved to', async () => {
    await launchOnNewAnimal();
    await fillFields({ 'Ear tag': 'A-101' });
    await fireEventAsync(screen.getByLabelText('Body condition score'), 'valueChange', 3.25);
    await pressControls('Save');

    expect(phone.selectRows('SELECT bcs FROM animals')).toEqual([{ bcs: 3.25 }]);
  });

  it.each([
    ['1,200', 'Type it without a thousands separator'],
    ['1501', 'Must be 20–1500 kg'],
    ['4d', 'Enter a number'],
  ])('refuses the weight %s', async (weight, expectedError) => {
    await launchOnNewAnimal();
    await fillFields({ 'Ear tag': 'A-101', Weight: weight });
    await pressControls('Save');

    await expectText(expectedError);
  });

  it('shows a weight in the other unit', async () => {
    await launchOnNewAnimal();
    await fillFields({ Weight: '1400' });

    await expectText('= 3086.5 lb');
  });

  it('refuses a birth date in the future', async () => {
    await launchOnNewAnimal();
    await pressControls('Enter birth date');
    await pickDate(phone, 'Birth date', '2027-01-09T00:00');
    await pressControls('Save');

    await expectText('This can’t be in the future');
  });

  it('lets an approximate age grow from the day it was entered', async () => {
    await launchOnNewAnimal();
    await fillFields({ 'Ear tag': 'A-101', 'Approximate age': '10' });
    await pressControls('Save', /^A-101,/);
    await moveClock(phone, 95 * DAY_MS);

    await expectText(/about 13 mo/);
  });

  it('shows an examined weight that is newer than the typed one', async () => {
    const animal = await phone.addAnimal({ weightKg: 500, createdAt: NOW - 9 * DAY_MS });
    await phone.addExamination(await phone.addCase(animal), { weightKg: 520 });
    await launchOnAnimal(phone);

    await expectText('520 kg');
  });

  it('shows a typed weight that is newer than the examined one', async () => {
    await phone.addExamination(await phone.addCase(await phone.addAnimal()), {
      weightKg: 520,
      at: NOW - DAY_MS,
    });
    await launchOnAnimal(phone);
    await pressControls('Edit animal');
    await fillFields({ Weight: '540' });
    await pressControls('Save');

    await expectText('540 kg');
  });

  it('keeps the edits when the user declines to discard them', async () => {
    await launchOnNewAnimal();
    await fillFields({ 'Ear tag': 'A-101' });
    await pressControls('Back', 'Keep editing');

    expectFields({ 'Ear tag': 'A-101' });
  });
});

describe('photos', () => {
  it('replaces the stored photo and deletes the old file', async () => {
    const { photoStore } = phone.services;
    await phone.addAnimal({ photoFileName: await photoStore.savePhoto('file:///old.jpg') });
    await launchOnAnimal(phone);
    await pressControls('Edit animal', 'Change photo', 'Choose from library', 'Save');

    const [{ photoFileName }] = phone.selectRows<{ photoFileName: string }>(
      'SELECT photoFileName FROM animals',
    );
    expect(await photoStore.listFileNames()).toEqual([photoFileName]);
    expect(await photoStore.readBase64(photoFileName)).toBe(btoa('file:///cache/picked.jpg'));
  });

  it('offers the system settings when the camera is denied', async () => {
    phone.state.photoResult = { status: 'denied' };
    await launchOnNewAnimal();
    await pressControls('Add photo', 'Take a photo', 'Open settings');

    expect(phone.state.settingsOpenCount).toBe(1);
  });

  it('restores the form and the photo after the app is terminated while the camera is open', async () => {
    phone.state.photoResult = new Promise(() => undefined);
    phone.state.pendingPhotoUri = 'file:///cache/pending.jpg';
    await launchOnNewAnimal();
    await fillFields({ 'Ear tag': 'A-101' });
    await pressControls('Add photo', 'Take a photo');
    await relaunchApp(phone);

    expect(await screen.findByLabelText('Change photo')).toBeOnTheScreen();
    expectFields({ 'Ear tag': 'A-101' });
  });
});
