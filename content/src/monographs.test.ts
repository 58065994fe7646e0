import { BODY_SYSTEMS, DIAGNOSES } from '@penside/contract';

import { DRUGS } from './drugs';
import { MONOGRAPHS } from './monographs';

const DOSE_PATTERN = /\d ?(mg|mcg|mL|IU|g)\b/;
const PERIOD_PATTERN = /\d[ -]?(h|hours?|days?|milkings?)\b/;
// "No milk time" can be read as a period of zero.
const ZERO_PERIOD_PATTERN = /\b(zero|no) (milk (or meat )?time|meat time|withdrawal|discard)/i;

const monographIds = new Set(MONOGRAPHS.map(({ id }) => id));
const treatments = MONOGRAPHS.flatMap(({ id, treatmentClasses }) =>
  treatmentClasses.map((treatment) => ({ ...treatment, monographId: id })),
);

function hasUnresolvedLink({ monographId }: { monographId: string | null }): boolean {
  return monographId !== null && !monographIds.has(monographId);
}

describe('MONOGRAPHS', () => {
  it('contains at least 42 monographs', () => {
    expect(MONOGRAPHS.length).toBeGreaterThanOrEqual(42);
  });

  it.each(BODY_SYSTEMS)('contains at least 5 monographs with bodySystem %s', (bodySystem) => {
    const monographs = MONOGRAPHS.filter((monograph) => monograph.bodySystem === bodySystem);

    expect(monographs.length).toBeGreaterThanOrEqual(5);
  });

  it('has unique ids', () => {
    expect(monographIds.size).toBe(MONOGRAPHS.length);
  });

  it('has unique titles', () => {
    expect(new Set(MONOGRAPHS.map(({ title }) => title)).size).toBe(MONOGRAPHS.length);
  });

  it('resolves the monographId of every differential', () => {
    const differentials = MONOGRAPHS.flatMap((monograph) => monograph.differentials);

    expect(differentials.filter(hasUnresolvedLink)).toEqual([]);
  });

  it('has no differential that links to its own monograph', () => {
    const selfLinks = MONOGRAPHS.flatMap(({ id, differentials }) =>
      differentials.filter(({ monographId }) => monographId === id),
    );

    expect(selfLinks).toEqual([]);
  });

  it('resolves every monographId of DIAGNOSES', () => {
    expect(DIAGNOSES.filter(hasUnresolvedLink)).toEqual([]);
  });

  it('resolves every drugId', () => {
    const drugIds = new Set(DRUGS.map(({ id }) => id));

    expect(treatments.filter(({ drugId }) => drugId !== null && !drugIds.has(drugId))).toEqual([]);
  });

  it('has unique treatment classes within each monograph', () => {
    const keys = treatments.map((treatment) => `${treatment.monographId}/${treatment.class}`);

    expect(new Set(keys).size).toBe(treatments.length);
  });

  it('duplicates no dose in the note of a treatment with a drugId', () => {
    const invalidTreatments = treatments.filter(
      ({ drugId, note }) => drugId !== null && note !== null && DOSE_PATTERN.test(note),
    );

    expect(invalidTreatments).toEqual([]);
  });

  it('duplicates no period in withdrawalNotes', () => {
    const notes = MONOGRAPHS.map(({ withdrawalNotes }) => withdrawalNotes);

    expect(notes.filter((note) => PERIOD_PATTERN.test(note))).toEqual([]);
  });

  it('contains no phrase that implies a zero period', () => {
    expect(JSON.stringify(MONOGRAPHS).match(ZERO_PERIOD_PATTERN)?.[0]).toBeUndefined();
  });

  it('references an extralabelProhibited regimen only for its labeled indication', () => {
    const prohibitedDrugs = DRUGS.filter(({ restrictions }) =>
      restrictions.includes('extralabelProhibited'),
    );

    const actualMonographIds = treatments
      .filter(({ drugId }) => prohibitedDrugs.some(({ id }) => id === drugId))
      .map(({ monographId }) => monographId);

    expect(actualMonographIds).toEqual(['pneumonia-brd']);
  });
});
