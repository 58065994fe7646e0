import { BCS_GUIDE } from './bcsGuide';

describe('BCS_GUIDE', () => {
  it('lists the 17 quarter points from 1 to 5 in ascending order', () => {
    const expectedScores = Array.from({ length: 17 }, (_, index) => 1 + index * 0.25);

    expect(BCS_GUIDE.map(({ score }) => score)).toEqual(expectedScores);
  });

  it.each(['title', 'look', 'feel'] as const)('has a unique %s for each score', (field) => {
    expect(new Set(BCS_GUIDE.map((entry) => entry[field])).size).toBe(BCS_GUIDE.length);
  });
});
