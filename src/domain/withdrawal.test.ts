import { array, assert, integer, property, record } from 'fast-check';

import { DAY_MS, HOUR_MS } from './time';
import { getClearAt, getWithdrawal } from './withdrawal';
import { buildAnimal, buildTreatment, NOW } from '../../test/support/builders';

const COW = buildAnimal();

it('is active until exactly the latest clearing time of any treatment', () => {
  const doseArbitrary = record({
    givenAt: integer({ min: NOW - 90 * DAY_MS, max: NOW }),
    milkHours: integer({ min: 1, max: 500 }),
    meatDays: integer({ min: 0, max: 60 }),
  });
  assert(
    property(array(doseArbitrary, { minLength: 1 }), (doses) => {
      const treatments = doses.map((dose) => buildTreatment(dose));
      const expectedClearAt = Math.max(
        ...doses.map(
          ({ givenAt, milkHours, meatDays }) =>
            givenAt + Math.max(milkHours, meatDays * 24) * 3_600_000,
        ),
      );
      expect(getWithdrawal(COW, treatments, expectedClearAt - 1).isActive).toBe(true);
      expect(getWithdrawal(COW, treatments, expectedClearAt).isActive).toBe(false);
    }),
    { seed: 2027 },
  );
});

it('does not let another drug’s milk time hide one that is not established', () => {
  const treatments = [
    buildTreatment({ milkHours: null, givenAt: NOW - 400 * DAY_MS }),
    buildTreatment(),
  ];

  expect(getWithdrawal(COW, treatments, NOW).milk.kind).toBe('notEstablished');
});

it.each([
  [20, 30],
  [45, 45],
])(
  'runs a dry-cow tube’s hours, for a calving on day %d, from day %d',
  (calvingDay, expectedStartDay) => {
    const tube = buildTreatment({
      minDryDays: 30,
      milkHours: 72,
      calvedAt: NOW + calvingDay * DAY_MS,
    });

    expect(getClearAt(tube, 'milk')).toBe(NOW + expectedStartDay * DAY_MS + 72 * HOUR_MS);
  },
);

it('does not hold the milk during a course of a drug with no milk withdrawal', () => {
  expect(
    getWithdrawal(COW, [buildTreatment({ milkHours: 0, remainingDoseCount: 2 })], NOW).heldProducts,
  ).toEqual(['meat']);
});
