import type { Tour } from './tour';

export const tourToday: Tour = async (app, visitState) => {
  await app.runCommand('loadDemoHerd');
  await app.openTab('More');
  await visitState('more', 'Daily drill');
  await app.pressButtons(/^Signal board/);
  await app.getText('Calf scours').waitFor();
  await app.openTab('Today');
  await visitState('today', 'animals must not ship');
  await app.scrollTo('In quarantine');
  await visitState('today-scrolled', 'Rising on the signal board');
  await app.pressButtons(/^See all/);
  await visitState('today-list', /^Clearing in the next/);
  await app.pressButtons('Back', /must not ship/);
  await visitState('do-not-ship', 'Do not ship');
  await app.pressButtons('Print this list');
  await visitState('print-do-not-ship', 'Pens');
  await app.pressButtons('Back', 'Back', 'New case');
  await visitState('animal-picker', 'Recent');
  await app.pressButtons('Close');

  await app.openTab('Tasks');
  await visitState('tasks', 'Overdue');
  await app.getControl('Done: Dose 2 of 3 for A-130', 'checkbox').click();
  await visitState('tasks-dose-dialog', 'Skip this dose');
  await app.pressButtons('Skip this dose', 'Completed tasks');
  await visitState('tasks-completed', 'Skipped');
  await app.pressButtons('Undo', 'Back', 'Add task', 'Save');
  await visitState('task-form', 'Say what needs doing');
};

export const tourSettings: Tour = async (app, visitState) => {
  await app.runCommand('loadDemoHerd');
  await app.openTab('More');
  await app.pressButtons(/^About/);
  await visitState('about', 'Privacy');
  await app.pressButtons('Back', /^Settings/);
  await visitState('settings', 'Lead time');
  await app.pressButtons(/^Data export/);
  await visitState('export', 'Examinations');
  await app.pressButtons(/^Treatment record/);
  await visitState('print-treatment-record', 'Pens');
  await app.pressButtons('Back', 'Back', /^Backup and restore/);
  const download = app.page.waitForEvent('download');
  await app.pressButtons('Make a backup');
  await visitState('backup', /^Last made/);
  await app.pickFile('Choose a backup file', await (await download).path());
  await visitState('restore-dialog', 'Restore this backup?');
  await app.runCommand('setStorageFault', 'slow');
  await app.pressButtons('Restore');
  await visitState('restore-progress', 'Restoring');
};
