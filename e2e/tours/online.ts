import type { Tour } from './tour';

export const tourSignal: Tour = async (app, visitState) => {
  await app.runCommand('loadDemoHerd');
  await app.openTab('More');
  await app.press(/^Signal board/);
  await app.getControl('Contribute my closed cases', 'switch').click();
  await app.fill({ District: 'Tulare County' });
  await visitState('signal-consent', 'A sample report');
  await app.press('Start contributing');
  await visitState('signal-board', 'Calf scours');
  await app.press('About the board');
  await visitState('signal-info', 'What is sent');
  await app.press('Close', 'Back');

  await app.runCommand('setApiFault', 'offline');
  await app.press(/^Signal board/);
  await visitState('signal-board-offline', /^Offline · as of/);
  await app.press(/^Pneumonia \(BRD\)/);
  await visitState('signal-detail-offline', 'Severity, eight weeks');
  await app.press('Back');

  await app.openAnimal('A-101');
  await app.press(/^Respiratory/, 'Close case', /^Final diagnosis/, /^Pneumonia \(BRD\)/);
  await app.choose('Recovered');
  await visitState('close-case', 'Goes to the signal board');
  await app.press('Close case');
  await app.getControl('Reopen').waitFor();
  await app.press('Back', 'Back');
  await app.openTab('More');
  await app.press('What I’ve shared');
  await visitState('signal-shared', 'Waiting to send');
};

export const tourReference: Tour = async (app, visitState) => {
  await app.openTab('Reference');
  await visitState('reference', /^Up to date/);
  await app.fill({ 'Search the reference': 'ceftiofur' });
  await visitState('reference-search', 'Ceftiofur hydrochloride');
  await app.fill({ 'Search the reference': 'zebra' });
  await visitState('reference-no-results', 'No match');
  await app.press('Clear search', /^Lameness/);
  await visitState('monograph-list', 'Sole ulcer');
  await app.press(/^Foot rot/);
  await visitState('monograph', 'Sudden lameness, usually in one foot');
  await app.scrollTo('Treatment');
  await visitState('monograph-treatment', 'Cephalosporins');
  await app.scrollTo('Withdrawal');
  await visitState('monograph-prevention', 'Scrape alleys often');
  await app.press('Back', 'Back', /^Drugs/);
  await visitState('drug-list', 'Amprolium');
  await app.press(/^Amprolium/);
  await visitState('drug', 'US label withdrawal');
  await app.press('Back', 'Back', /^Protocol notes/);
  await visitState('protocol-notes', /Demo note: /);
  await app.press('Back', /^Body condition guide/);
  for (const score of ['1', '3', '5']) {
    await app.choose(score);
    await visitState(`bcs-guide-${score}`, 'Tailhead');
  }
};

export const tourDrill: Tour = async (app, visitState) => {
  await app.openTab('More');
  await app.press(/^Daily drill/);
  await visitState('drill', 'This week’s leaders');
  await app.press('Start');
  await app.fill({ Nickname: 'Chute9' });
  await visitState('drill-nickname', 'Your leaderboard name');
  await app.press('Save and start');
  await visitState('drill-question', 'Question 1 of 12');
  await app.runCommand('moveClock', 30_000);
  await app.press('Next');
  await app.getText('B').click();
  await visitState('drill-answered', 'Question 2 of 12');
  for (let order = 3; order <= 12; order++) {
    await app.press('Next');
    await app.getText('A').click();
  }
  await app.press('See my score');
  await visitState('drill-result', /of 240 points$/);
  await app.choose('Leaderboard');
  await visitState('drill-leaderboard', 'Your rank');
};
