import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('an animal that is registered, examined and treated is still held after a reload', async ({
  app,
  page,
}) => {
  await app.press('Add animal');
  await app.fill({ 'Ear tag': 'A-101', 'Pen group': 'Pen 3' });
  await app.press('Save');

  await app.openAnimal('A-101');
  await app.press('New case');
  await app.choose('Respiratory', 'Moderate');
  await app.press('Save and examine');
  await app.fill({ Temperature: '40.5' });
  await expect(app.getText(/^High/)).toBeVisible();
  await app.press('Save examination', 'Add treatment');

  await app.chooseDrug('Drug A', /^Use “/);
  await app.fill({
    'Weight, kg': '450',
    'Dose, mg/kg': '2.2',
    'Conc., mg/mL': '50',
    'Milk withdrawal': '72',
    'Meat withdrawal': '28',
  });
  await expect(app.getText(/^19\.8/)).toBeVisible();
  await expect(app.getText(/^Split into 2 IM injections/)).toBeVisible();
  await app.press('Save');
  await app.getText('Treatment saved for A-101').waitFor();

  await page.goto(new URL('/', page.url()).href);
  await app.openAnimal('A-101');
  await expect(app.getText(/^DO NOT SHIP/)).toBeVisible();
  await expect(app.getText('Pen 3')).toBeVisible();
  await app.press(/^Respiratory/);
  await expect(app.getText(/40\.5/)).toBeVisible();
  await expect(app.getText(/19\.8 mL/)).toBeVisible();
});
