import type { Drug } from '@penside/contract';

import { DRUGS } from './drugs';

function findDrugIds(predicate: (drug: Drug) => boolean): string[] {
  return DRUGS.filter(predicate).map(({ id }) => id);
}

describe('DRUGS', () => {
  it('contains 60 regimens', () => {
    expect(DRUGS).toHaveLength(60);
  });

  it('has unique ids', () => {
    expect(new Set(DRUGS.map(({ id }) => id)).size).toBe(DRUGS.length);
  });

  it('has a unique regimenName within each genericName', () => {
    const names = DRUGS.map(({ genericName, regimenName }) => `${genericName}, ${regimenName}`);

    expect(new Set(names).size).toBe(DRUGS.length);
  });

  it('lists only ingredients that genericName contains', () => {
    const invalidIds = findDrugIds(({ genericName, ingredients }) =>
      ingredients.some((ingredient) => !genericName.includes(ingredient)),
    );

    expect(invalidIds).toEqual([]);
  });

  it('uses one ingredient for every salt of a moiety', () => {
    const ingredients = DRUGS.filter(({ id }) => id.startsWith('ceftiofur')).flatMap(
      (drug) => drug.ingredients,
    );

    expect(new Set(ingredients)).toEqual(new Set(['ceftiofur']));
  });

  it('sets exactly one of concentration and concentrationOptions', () => {
    expect(findDrugIds(({ concentration }) => concentration === null)).toEqual(
      findDrugIds(({ concentrationOptions }) => concentrationOptions.length > 0),
    );
  });

  it('sets intervalHours wherever doseCountMax exceeds 1', () => {
    const invalidIds = findDrugIds(
      ({ doseCountMax, intervalHours }) =>
        doseCountMax !== null && doseCountMax > 1 && intervalHours === null,
    );

    expect(invalidIds).toEqual([]);
  });

  it('uses tube/quarter for exactly the intramammary regimens', () => {
    expect(findDrugIds(({ dose }) => dose.unit === 'tube/quarter')).toEqual(
      findDrugIds(({ route }) => route === 'intramammary'),
    );
  });

  it('uses the dryCow milk kind for exactly the dryCowsOnly regimens', () => {
    expect(findDrugIds(({ milk }) => milk.kind === 'dryCow')).toEqual(
      findDrugIds(({ restrictions }) => restrictions.includes('dryCowsOnly')),
    );
  });

  it('has a zero milk period only where a source states one', () => {
    expect(findDrugIds(({ milk }) => milk.kind === 'hours' && milk.hours === 0)).toEqual([
      'ceftiofur-sodium',
      'ceftiofur-hydrochloride-daily',
      'ceftiofur-hydrochloride-48h',
      'ceftiofur-crystalline-free-acid-single',
      'ceftiofur-crystalline-free-acid-two-dose',
      'eprinomectin-pour-on',
    ]);
  });

  it('has a zero meat period only where a source states one', () => {
    expect(findDrugIds(({ meat }) => meat.kind === 'days' && meat.days === 0)).toEqual([
      'eprinomectin-pour-on',
    ]);
  });

  it('prohibits extralabel use of every fluoroquinolone', () => {
    expect(
      findDrugIds(({ restrictions }) => restrictions.includes('extralabelProhibited')),
    ).toEqual(findDrugIds(({ drugClass }) => drugClass === 'fluoroquinolone'));
  });

  it('restricts extralabel use of every ceftiofur regimen', () => {
    expect(
      findDrugIds(({ restrictions }) => restrictions.includes('extralabelRestricted')),
    ).toEqual(findDrugIds(({ ingredients }) => ingredients.includes('ceftiofur')));
  });
});
