import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('an animal that is registered, examined and treated is still held after a reload', async ({
  app,
  page,
}) => {
  await app.pressButtons('Add animal');
  await app.fillFields({ 'Ear tag': 'A-101', 'Pen group': 'Pen 3' });
  await app.pressButtons('Save');

  await app.openAnimal('A-101');
  await app.pressButtons('New case');
  await app.chooseOptions('Respiratory', 'Moderate');
  await app.pressButtons('Save and examine');
  await app.fillFields({ Temperature: '40.5' });
  await expect(app.getText(/^High/)).toBeVisible();
  await app.pressButtons('Save examination', 'Add treatment');

  await app.chooseDrug('Drug A', /^Use “/);
  await app.fillFields({
    'Weight, kg': '450',
    'Dose, mg/kg': '2.2',
    'Conc., mg/mL': '50',
    'Milk withdrawal': '72',
    'Meat withdrawal': '28',
  });
  await expect(app.getText(/^19\.8/)).toBeVisible();
  await expect(app.getText(/^Split into 2 IM injections/)).toBeVisible();
  await app.pressButtons('Save');
  await app.getText('Treatment saved for A-101').waitFor();

  await page.goto(new URL('/', page.url()).href);
  await app.openAnimal('A-101');
  await expect(app.getText(/^DO NOT SHIP/)).toBeVisible();
  await expect(app.getText('Pen 3')).toBeVisible();
  await app.pressButtons(/^Respiratory/);
  await expect(app.getText(/40\.5/)).toBeVisible();
  await expect(app.getText(/19\.8 mL/)).toBeVisible();
});
