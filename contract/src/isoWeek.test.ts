import { getIsoWeek, getIsoWeekStart, getUtcDate, isoWeekSchema } from './isoWeek';

describe('getIsoWeek', () => {
  it.each([
    ['2021-01-02', '2020-W53'],
    ['2024-12-30', '2025-W01'],
    ['2027-01-03', '2026-W53'],
    ['2027-01-03T23:59:59.999Z', '2026-W53'],
    ['2027-01-03T18:00:00-06:00', '2027-W01'],
  ])('maps %s to %s', (instant, expectedWeek) => {
    expect(getIsoWeek(Date.parse(instant))).toBe(expectedWeek);
  });
});

describe('getIsoWeekStart', () => {
  it.each([
    ['2025-W01', '2024-12-30'],
    ['2026-W53', '2026-12-28'],
  ])('starts %s at 00:00 UTC on %s', (isoWeek, expectedDate) => {
    expect(getIsoWeekStart(isoWeek)).toBe(Date.parse(expectedDate));
  });
});

describe('getUtcDate', () => {
  it('ignores the local time zone', () => {
    expect(getUtcDate(Date.parse('2027-01-07T20:00:00-06:00'))).toBe('2027-01-08');
  });
});

describe('isoWeekSchema', () => {
  it.each(['2020-W53', '2026-W53', '2027-W01', '2021-W52'])('accepts %s', (isoWeek) => {
    expect(isoWeekSchema.parse(isoWeek)).toBe(isoWeek);
  });

  it.each(['2021-W53', '2027-W00', '2026-W54', '2027-W1', '2027W01', '2027-W01-1', ''])(
    'rejects "%s"',
    (isoWeek) => {
      expect(isoWeekSchema.safeParse(isoWeek).success).toBe(false);
    },
  );
});
