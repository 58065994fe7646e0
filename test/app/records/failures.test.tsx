import { screen } from '@testing-library/react-native';

import { createFakePhone, type FakePhone } from '../../support/fakePhone';
import {
  expectFields,
  expectText,
  fillFields,
  launchApp,
  pressControls,
} from '../../support/screenActions';

let phone: FakePhone;

beforeEach(async () => {
  phone = await createFakePhone();
});

function failStatements(pattern: RegExp) {
  phone.state.interceptStatement = (sql) => {
    if (pattern.test(sql)) throw new Error('disk I/O error');
  };
}

function stopFailing() {
  phone.state.interceptStatement = () => undefined;
}

describe('the failure screen', () => {
  // React logs every error that reaches a boundary.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => jest.mocked(console.error).mockRestore());

  it('replaces the splash screen when the database does not open', async () => {
    failStatements(/user_version/);
    await launchApp(phone);

    await expectText('Penside hit a problem');
    expect(phone.state.isSplashVisible).toBe(false);
  });

  it('starts the app with its records on Retry', async () => {
    await phone.addAnimal();
    failStatements(/user_version/);
    await launchApp(phone);
    stopFailing();
    await pressControls('Retry', 'Herd');

    await expectText('A-101');
  });

  it('follows a render error, and recovers on Retry', async () => {
    await phone.addAnimal({ photoFileName: 'photo.jpg' });
    const getUri = jest.spyOn(phone.services.photoStore, 'getUri').mockImplementation(() => {
      throw new Error('render failure');
    });
    await launchApp(phone);
    await pressControls('Herd');
    await expectText('Penside hit a problem');

    getUri.mockRestore();
    await pressControls('Retry', 'Herd');
    await expectText('A-101');
  });
});

it('keeps the form and says so when a save fails', async () => {
  await launchApp(phone);
  await pressControls('Add animal');
  await fillFields({ 'Ear tag': 'A-101' });
  failStatements(/INSERT/);
  await pressControls('Save');
  await expectText(/^Nothing was saved or changed/);

  await pressControls('OK');
  expectFields({ 'Ear tag': 'A-101' });
});

it('offers Retry when a screen cannot read its records', async () => {
  await phone.addAnimal();
  failStatements(/FROM animalChanges/);
  await launchApp(phone);
  await pressControls('Herd');
  stopFailing();
  await pressControls('Retry');

  expect(screen.getByText('A-101')).toBeOnTheScreen();
});
