import type { Tour } from './tour';

export const tourSignal: Tour = async (app, visitState) => {
  await app.runCommand('loadDemoHerd');
  await app.openTab('More');
  await app.pressButtons(/^Signal board/);
  await app.getControl('Contribute my closed cases', 'switch').click();
  await app.fillFields({ District: 'Tulare County' });
  await visitState('signal-consent', 'A sample report');
  await app.pressButtons('Start contributing');
  await visitState('signal-board', 'Calf scours');
  await app.pressButtons('About the board');
  await visitState('signal-info', 'What is sent');
  await app.pressButtons('Close', 'Back');

  await app.runCommand('setApiFault', 'offline');
  await app.pressButtons(/^Signal board/);
  await visitState('signal-board-offline', /^Offline · as of/);
  await app.pressButtons(/^Pneumonia \(BRD\)/);
  await visitState('signal-detail-offline', 'Severity, eight weeks');
  await app.pressButtons('Back');

  await app.openAnimal('A-101');
  await app.pressButtons(/^Respiratory/, 'Close case', /^Final diagnosis/, /^Pneumonia \(BRD\)/);
  await app.chooseOptions('Recovered');
  await visitState('close-case', 'Goes to the signal board');
  await app.pressButtons('Close case');
  await app.getControl('Reopen').waitFor();
  await app.pressButtons('Back', 'Back');
  await app.openTab('More');
  await app.pressButtons('What I’ve shared');
  await visitState('signal-shared', 'Waiting to send');
};

export const tourReference: Tour = async (app, visitState) => {
  await app.openTab('Reference');
  await visitState('reference', /^Up to date/);
  await app.fillFields({ 'Search the reference': 'ceftiofur' });
  await visitState('reference-search', 'Ceftiofur hydrochloride');
  await app.fillFields({ 'Search the reference': 'zebra' });
  await visitState('reference-no-results', 'No match');
  await app.pressButtons('Clear search', /^Lameness/);
  await visitState('monograph-list', 'Sole ulcer');
  await app.pressButtons(/^Foot rot/);
  await visitState('monograph', 'Sudden lameness, usually in one foot');
  await app.scrollTo('Treatment');
  await visitState('monograph-treatment', 'Cephalosporins');
  await app.scrollTo('Withdrawal');
  await visitState('monograph-prevention', 'Scrape alleys often');
  await app.pressButtons('Back', 'Back', /^Drugs/);
  await visitState('drug-list', 'Amprolium');
  await app.pressButtons(/^Amprolium/);
  await visitState('drug', 'US label withdrawal');
  await app.pressButtons('Back', 'Back', /^Protocol notes/);
  await visitState('protocol-notes', /Demo note: /);
  await app.pressButtons('Back', /^Body condition guide/);
  for (const score of ['1', '3', '5']) {
    await app.chooseOptions(score);
    await visitState(`bcs-guide-${score}`, 'Tailhead');
  }
};

export const tourDrill: Tour = async (app, visitState) => {
  await app.openTab('More');
  await app.pressButtons(/^Daily drill/);
  await visitState('drill', 'This week’s leaders');
  await app.pressButtons('Start');
  await app.fillFields({ Nickname: 'Chute9' });
  await visitState('drill-nickname', 'Your leaderboard name');
  await app.pressButtons('Save and start');
  await visitState('drill-question', 'Question 1 of 12');
  await app.runCommand('moveClock', 30_000);
  await app.pressButtons('Next');
  await app.getText('B').click();
  await visitState('drill-answered', 'Question 2 of 12');
  for (let order = 3; order <= 12; order++) {
    await app.pressButtons('Next');
    await app.getText('A').click();
  }
  await app.pressButtons('See my score');
  await visitState('drill-result', /of 240 points$/);
  await app.chooseOptions('Leaderboard');
  await visitState('drill-leaderboard', 'Your rank');
};
