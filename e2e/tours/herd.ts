import path from 'node:path';

import type { Tour } from './tour';

export const tourHerd: Tour = async (app, visitState) => {
  await app.runCommand('loadDemoHerd');
  await app.openTab('Herd');
  await visitState('herd', 'Dry cows');
  await app.press('Collapse all pens');
  await visitState('herd-collapsed', 'Pen 2');
  await app.choose(/^Active withdrawal/);
  await visitState('herd-filtered', /^\d+ of \d+ animals$/);
  await app.fill({ 'Search animals': 'juniper' });
  await visitState('herd-hidden-by-filter', 'None with this filter');
  await app.choose(/^All/);
  await app.fill({ 'Search animals': '42' });
  await visitState('herd-search', 'Tag match');
  await app.fill({ 'Search animals': 'holstien' });
  await visitState('herd-close-matches', 'Close matches');
  await app.fill({ 'Search animals': 'Z-999' });
  await visitState('herd-no-results', 'No match');
  await app.fill({ 'Search animals': 'a1 pen 3' });
  await app.press('More options');
  await visitState('herd-menu', 'Select animals');
  await app.getControl('Select animals', 'menuitem').click();
  for (const tag of [/^A-101/, /^A-130/]) await app.getControl(tag, 'checkbox').click();
  await visitState('herd-selecting', '2 selected');
  await app.chooseMenuItem('Cull');
  await visitState('herd-cull-dialog', '2 animals must not ship');
  await app.press('Cancel', 'Move');
  await visitState('herd-move-sheet', 'Move to pen');
  await app.press('Close', 'Stop selecting');
  await app.chooseMenuItem('Rename or merge a pen');
  await app.press(/^Heifers/);
  await app.fill({ 'Pen name': 'hospital' });
  await visitState('herd-merge-sheet', 'This merges Heifers into Hospital.');
  await app.press('Close');

  await app.chooseMenuItem('Import a herd list');
  await visitState('import', 'Bring in the whole herd');
  await app.pickFile(
    'Choose a file',
    path.join(__dirname, '../../test/fixtures/herd-files/ambiguous.csv'),
  );
  await visitState('import-questions', 'Month first');
  await app.choose('Month first', 'lb');
  await app.scrollTo('Skipped');
  await visitState('import-preview', 'To be added');
};
