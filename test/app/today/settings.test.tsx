import { screen } from '@testing-library/react-native';

import { DARK_COLORS } from '@/theme/colors';

import { createFakePhone, type FakePhone } from '../../support/fakePhone';
import {
  expectFields,
  expectText,
  fillFields,
  launchApp,
  launchOnAnimal,
  pressControls,
  relaunchApp,
} from '../../support/screenActions';

let phone: FakePhone;

beforeEach(async () => {
  phone = await createFakePhone();
});

describe('in pounds and Fahrenheit', () => {
  beforeEach(async () => {
    await phone.addExamination(await phone.addCase(await phone.addAnimal({ weightKg: 450 })), {
      tempC: 40.5,
    });
    await launchApp(phone);
    await pressControls('More', /^Settings/, 'lb', '°F', 'Herd', /^A-101,/);
  });

  it('shows 1001 lb again after saving it', async () => {
    await pressControls('Edit animal');
    await fillFields({ Weight: '1001' });
    await pressControls('Save', 'Edit animal');

    expectFields({ Weight: '1001' });
  });

  it('keeps exactly 450 kg when only the name is edited', async () => {
    await pressControls('Edit animal');
    await fillFields({ Name: 'Clover' });
    await pressControls('Save');

    expect(phone.selectRows('SELECT name, weightKg FROM animals')).toEqual([
      { name: 'Clover', weightKg: 450 },
    ]);
  });

  it('doses from the weight in kilograms', async () => {
    await pressControls('Treat');
    await fillFields({ 'Weight, lb': '1400', 'Dose, mg/kg': '2.2', 'Conc., mg/mL': '50' });

    await expectText('27.9 mL');
  });

  it('converts the normal range and the difference', async () => {
    await pressControls(/^Respiratory/, 'Re-examine');
    await fillFields({ Temperature: '102.2' });

    await expectText('100.4–103.1');
    await expectText('−2.7');
  });
});

it('keeps the dark appearance after a restart', async () => {
  await launchApp(phone);
  await pressControls('More', /^Settings/, 'Dark');
  await relaunchApp(phone);

  expect(screen.getByText('No animals yet')).toHaveStyle({ color: DARK_COLORS.textPrimary });
});

it('saves the nickname', async () => {
  await launchApp(phone);
  await pressControls('More', /^Settings/, /^Nickname/);
  await fillFields({ Nickname: ' Chute9 ' });
  await pressControls('Save');

  await expectText('Chute9');
});

it('follows a 12-hour phone', async () => {
  phone.state.uses24HourClock = false;
  await phone.addTreatment(await phone.addAnimal());
  await launchOnAnimal(phone);

  await expectText('Mon 11 Jan, 9:40 AM');
});

it.each([
  'Version 1.0.0',
  /^The developer collects no personal data/,
  'Your phone’s own backup',
  /model-written and have not been reviewed by a veterinarian/,
])('says %s on the About page', async (expectedText) => {
  await launchApp(phone);
  await pressControls('More', /^About/);

  await expectText(expectedText);
});
