import { DRUGS } from '@penside/content';
import { assert, constantFrom, integer, property } from 'fast-check';

import { calculateVolumeMl, planAdministration, splitDose } from './dose';

const SEED = { seed: 2027, numRuns: 2000 };

describe('calculateVolumeMl', () => {
  it.each([
    [450, 2.2, 50, 19.8],
    [46, 2.5, 100, 1.2],
    [175, 4.1, 50, 14.4],
  ])(
    '%d kg at %d mg/kg and %d mg/mL is %d mL',
    (weightKg, dosePerKg, concentrationPerMl, expectedMl) => {
      expect(calculateVolumeMl({ weightKg, dosePerKg, concentrationPerMl })).toBe(expectedMl);
    },
  );

  it.each([{ weightKg: 19 }, { weightKg: 1501 }, { dosePerKg: 0 }, { concentrationPerMl: NaN }])(
    'rejects %j',
    (overrides) => {
      expect(() =>
        calculateVolumeMl({ weightKg: 450, dosePerKg: 2.2, concentrationPerMl: 50, ...overrides }),
      ).toThrow(RangeError);
    },
  );

  it('equals exact integer arithmetic with halves rounded up', () => {
    const inputs = [
      integer({ min: 20, max: 1500 }),
      integer({ min: 1, max: 500 }),
      constantFrom(5, 10, 50, 100, 200, 300),
    ] as const;
    assert(
      property(...inputs, (weightKg, doseTenths, concentrationPerMl) => {
        const expectedTenths = Math.floor(
          (2 * weightKg * doseTenths + concentrationPerMl) / (2 * concentrationPerMl),
        );
        expect(
          calculateVolumeMl({ weightKg, dosePerKg: doseTenths / 10, concentrationPerMl }),
        ).toBe(expectedTenths / 10);
      }),
      SEED,
    );
  });
});

describe('splitDose', () => {
  it.each([
    [10, 'IM', 1],
    [10.1, 'SC', 2],
    [20, 'IM', 2],
    [45, 'IV', 1],
  ] as const)('gives %d mL %s in %d injections', (volumeMl, route, expectedCount) => {
    expect(splitDose({ volumeMl, route }).injectionCount).toBe(expectedCount);
  });

  it('never puts over 10 mL in one IM site', () => {
    assert(
      property(integer({ min: 1, max: 5000 }), (tenths) => {
        expect(
          splitDose({ volumeMl: tenths / 10, route: 'IM' }).volumePerSiteMl,
        ).toBeLessThanOrEqual(10);
      }),
      SEED,
    );
  });
});

describe('planAdministration of 21 mL SC', () => {
  const findDrug = (drugId: string) => DRUGS.find(({ id }) => id === drugId)!;

  it.each([
    ['an ear-site product', findDrug('ceftiofur-crystalline-free-acid-single'), 1],
    ['a label limit of 15 mL', findDrug('ceftiofur-hydrochloride-daily'), 3],
    ['a label limit of 5 mL', { ...findDrug('ceftiofur-sodium'), maxMlPerSite: 5 }, 5],
  ])('splits %s', (_description, drug, expectedCount) => {
    expect(
      planAdministration({ volumeMl: 21, route: 'SC', doseUnit: 'mg/kg', drug }).injectionCount,
    ).toBe(expectedCount);
  });
});
