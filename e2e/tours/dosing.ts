import type { Tour } from './tour';

export const tourDosing: Tour = async (app, visitState) => {
  await app.runCommand('loadDemoHerd');
  await app.pressButtons('Calculator');
  await app.chooseDrug('My own mix', /^Use /);
  await app.fillFields({
    'Milk withdrawal': '72',
    'Meat withdrawal': '28',
    'Weight, kg': '450',
    'Dose, mg/kg': '2.2',
    'Conc., mg/mL': '50',
  });
  await app.chooseOptions('IM');
  await app.scrollTo('Drug');
  await visitState('calculator', '19.8 mL');
  await app.pressButtons(/^Drug: /);
  await visitState('drug-sheet', 'Ceftiofur hydrochloride');
  await app.pressButtons('Close', 'Back', 'Discard');

  await app.openAnimal('2207');
  await app.pressButtons('Treat');
  await visitState('treatment-empty', 'Routine, no case');
  await app.chooseDrug('penicillin', /^Penicillin G/);
  await visitState('treatment-formulary', '14.1 mL');
  await app.chooseDrug('micotil', /^Tilmicosin/);
  await app.chooseOptions('IV', 'Yes');
  await app.scrollTo(/^US label/);
  await visitState('treatment-extralabel', 'Extralabel use');
  await app.fillFields({ 'Meat withdrawal': '60' });
  await app.pressButtons('Save');
  await visitState('treatment-errors', 'Enter the milk hours. Blank is not 0.');
  await app.getControl('Not milked for sale', 'switch').click();
  await app.pressButtons('Save');
  await visitState('treatment-danger-dialog', 'Dangerous route');
  await app.pressButtons('Go back');
  await app.chooseDrug('tomorrow', /^Cephapirin/);
  await app.scrollTo('Quarters treated');
  await visitState('treatment-dry-cow', 'Left front');
  await app.pressButtons('Back', 'Discard', 'Back');

  await app.fillFields({ 'Search animals': 'heifers' });
  await app.chooseMenuItem('Select animals');
  await app.pressButtons('Select all', 'Treat');
  await app.chooseDrug('eprinex', /^Eprinomectin/);
  await app.fillFields({ 'Estimate for animals with no weight, kg': '330' });
  await visitState('treatment-group', 'Total to draw for 2 animals');
  await app.scrollTo('Each animal');
  await visitState('treatment-group-list', '330 kg, estimated');
};
