import path from 'node:path';

import type { Tour } from './tour';

export const tourAnimals: Tour = async (app, visitState) => {
  await app.runCommand('loadDemoHerd');
  await app.openAnimal('A-101');
  await visitState('animal', 'Milk safe from');
  await app.scrollTo('Cases');
  await visitState('animal-charts', 'Weight, kg');
  await app.pressButtons('Edit animal');
  await visitState('animal-form-edit', 'Ear tag');
  await app.pressButtons('Delete');
  await visitState('animal-delete-dialog', 'Cull instead');
  await app.pressButtons('Cancel', 'Add photo');
  await visitState('animal-photo-sheet', 'Take a photo');
  await app.pickFile('Choose from library', path.join(__dirname, '../../assets/icon.png'));
  await app.getControl('Change photo').waitFor();
  await app.pressButtons('Save');
  await app.scrollTo(/^DO NOT SHIP/);
  await visitState('animal-photo', 'Milk safe from');
  await app.runCommand('restartApp');

  const animalStates = [
    ['animal-course', 'A-130', '2 doses still to give'],
    ['animal-milk-notice', 'H-18', 'Enter a milk time'],
    ['animal-long-names', 'UK 123456 700421', 'Healthy'],
    ['animal-died', '764', 'Died: not for food'],
    ['animal-dry-cow', 'CH-5', 'Record calving'],
  ] as const;
  for (const [name, tag, text] of animalStates) {
    await app.openAnimal(tag);
    await visitState(name, text);
    await app.pressButtons('Back');
  }
  await app.openAnimal('CH-5');
  await app.pressButtons('Record calving');
  await visitState('animal-calving-sheet', 'Calved');
};

export const tourCases: Tour = async (app, visitState) => {
  await app.runCommand('loadDemoHerd');
  await app.openAnimal('A-101');
  await app.pressButtons('New case');
  await app.chooseOptions('Lameness', 'In 3 days');
  await app.getControl('Lame behind', 'checkbox').click();
  await app.pressButtons('Save and examine');
  await visitState('case-form', 'Choose a severity');
  await app.pressButtons('Back');
  await visitState('discard-dialog', 'Discard changes?');
  await app.pressButtons('Discard', /^Respiratory/);
  await visitState('case', 'Oxytetracycline');
  await app.scrollTo('Examinations');
  await visitState('case-timeline', 'Examinations');
  await app.pressButtons('Re-examine');
  await app.fillFields({
    Temperature: '39.0',
    'Heart rate': '76',
    'Respiratory rate': '34',
    'Rumen contractions': '2',
    Weight: '640',
  });
  await app.chooseOptions('Normal');
  await visitState('examination-form', 'Re-examination');
  await app.pressButtons('Back', 'Discard', 'Close case', /^Final diagnosis/);
  await visitState('diagnosis-sheet', 'Pneumonia (BRD)');
  await app.pressButtons('Close', 'Back', 'Back', /^Ketosis/);
  await visitState('case-closed', 'Read monograph');
};
