import { getTrend, isWellAboveUsual } from './trend';

it.each([
  [[11, 12, 12, 14], 'steady'],
  [[11, 12, 12, 15], 'rising'],
  [[5, 5, 5, 4], 'steady'],
  [[5, 5, 5, 3], 'falling'],
  [[0, 0, 0, 1], 'rising'],
  [[0, 0, 0, 0], 'steady'],
  [[90, 90, 90, 90, 5, 5, 5, 5], 'steady'],
])('the trend of %j is %s', (weeklyCounts, expectedTrend) => {
  expect(getTrend(weeklyCounts)).toBe(expectedTrend);
});

it.each([
  ['needs five reports', [0, 0, 0, 0, 0, 0, 0, 4], false],
  ['marks five reports after none', [0, 0, 0, 0, 0, 0, 0, 5], true],
  ['counts the deviation as at least 1', [5, 5, 5, 5, 5, 5, 5, 8], false],
  ['uses the sample deviation', [2, 4, 6, 8, 10, 12, 14, 20], false],
  ['marks a count above three deviations', [2, 4, 6, 8, 10, 12, 14, 21], true],
])('"Well above usual" %s', (_description, weeklyCounts, isExpected) => {
  expect(isWellAboveUsual(weeklyCounts)).toBe(isExpected);
});
