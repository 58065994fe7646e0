import path from 'node:path';

import type { Tour } from './tour';

export const tourHerd: Tour = async (app, visitState) => {
  await app.runCommand('loadDemoHerd');
  await app.openTab('Herd');
  await visitState('herd', 'Dry cows');
  await app.pressButtons('Collapse all pens');
  await visitState('herd-collapsed', 'Pen 2');
  await app.chooseOptions(/^Active withdrawal/);
  await visitState('herd-filtered', /^\d+ of \d+ animals$/);
  await app.fillFields({ 'Search animals': 'juniper' });
  await visitState('herd-hidden-by-filter', 'None with this filter');
  await app.chooseOptions(/^All/);
  await app.fillFields({ 'Search animals': '42' });
  await visitState('herd-search', 'Tag match');
  await app.fillFields({ 'Search animals': 'holstien' });
  await visitState('herd-close-matches', 'Close matches');
  await app.fillFields({ 'Search animals': 'Z-999' });
  await visitState('herd-no-results', 'No match');
  await app.fillFields({ 'Search animals': 'a1 pen 3' });
  await app.pressButtons('More options');
  await visitState('herd-menu', 'Select animals');
  await app.getControl('Select animals', 'menuitem').click();
  for (const tag of [/^A-101/, /^A-130/]) await app.getControl(tag, 'checkbox').click();
  await visitState('herd-selecting', '2 selected');
  await app.chooseMenuItem('Cull');
  await visitState('herd-cull-dialog', '2 animals must not ship');
  await app.pressButtons('Cancel', 'Move');
  await visitState('herd-move-sheet', 'Move to pen');
  await app.pressButtons('Close', 'Stop selecting');
  await app.chooseMenuItem('Rename or merge a pen');
  await app.pressButtons(/^Heifers/);
  await app.fillFields({ 'Pen name': 'hospital' });
  await visitState('herd-merge-sheet', 'This merges Heifers into Hospital.');
  await app.pressButtons('Close');

  await app.chooseMenuItem('Import a herd list');
  await visitState('import', 'Bring in the whole herd');
  await app.pickFile(
    'Choose a file',
    path.join(__dirname, '../../test/fixtures/herd-files/ambiguous.csv'),
  );
  await visitState('import-questions', 'Month first');
  await app.chooseOptions('Month first', 'lb');
  await app.scrollTo('Skipped');
  await visitState('import-preview', 'To be added');
};
