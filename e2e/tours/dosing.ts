import type { Tour } from './tour';

export const tourDosing: Tour = async (app, visitState) => {
  await app.runCommand('loadDemoHerd');
  await app.press('Calculator');
  await app.chooseDrug('My own mix', /^Use /);
  await app.fill({
    'Milk withdrawal': '72',
    'Meat withdrawal': '28',
    'Weight, kg': '450',
    'Dose, mg/kg': '2.2',
    'Conc., mg/mL': '50',
  });
  await app.choose('IM');
  await app.scrollTo('Drug');
  await visitState('calculator', '19.8 mL');
  await app.press(/^Drug: /);
  await visitState('drug-sheet', 'Ceftiofur hydrochloride');
  await app.press('Close', 'Back', 'Discard');

  await app.openAnimal('2207');
  await app.press('Treat');
  await visitState('treatment-empty', 'Routine, no case');
  await app.chooseDrug('penicillin', /^Penicillin G/);
  await visitState('treatment-formulary', '14.1 mL');
  await app.chooseDrug('micotil', /^Tilmicosin/);
  await app.choose('IV', 'Yes');
  await app.scrollTo(/^US label/);
  await visitState('treatment-extralabel', 'Extralabel use');
  await app.fill({ 'Meat withdrawal': '60' });
  await app.press('Save');
  await visitState('treatment-errors', 'Enter the milk hours. Blank is not 0.');
  await app.getControl('Not milked for sale', 'switch').click();
  await app.press('Save');
  await visitState('treatment-danger-dialog', 'Dangerous route');
  await app.press('Go back');
  await app.chooseDrug('tomorrow', /^Cephapirin/);
  await app.scrollTo('Quarters treated');
  await visitState('treatment-dry-cow', 'Left front');
  await app.press('Back', 'Discard', 'Back');

  await app.fill({ 'Search animals': 'heifers' });
  await app.chooseMenuItem('Select animals');
  await app.press('Select all', 'Treat');
  await app.chooseDrug('eprinex', /^Eprinomectin/);
  await app.fill({ 'Estimate for animals with no weight, kg': '330' });
  await visitState('treatment-group', 'Total to draw for 2 animals');
  await app.scrollTo('Each animal');
  await visitState('treatment-group-list', '330 kg, estimated');
};
