import { DRUGS } from '@penside/content';

import { assessDraft } from './assessment';
import { getRegimenFields, type TreatmentDraft } from './draft';
import { getRegimenDose } from '../../../dev/demo/regimenDose';
import { buildAnimal, buildTreatment, NOW } from '../../../test/support/builders';
import type { Animal } from '../animal';
import { HOUR_MS } from '../time';
import type { TrackedTreatment } from '../treatment';

interface Scenario {
  draft?: Partial<TreatmentDraft>;
  animal?: Partial<Animal>;
  treatments?: TrackedTreatment[];
}

/** A 500 kg cow of five years, on a phone in the United States. */
function assessRegimen(drugId: string, { draft, animal, treatments = [] }: Scenario = {}) {
  const drug = DRUGS.find(({ id }) => id === drugId)!;
  const patient = {
    animal: {
      ...buildAnimal({ birthDate: '2022-01-01', ...animal }),
      latestWeight: { value: 500, at: NOW + 1 },
      latestBcs: null,
    },
    treatments,
    openCases: [],
  };
  return assessDraft(
    { ...getRegimenFields(drug), weight: null, givenAt: null, givenBy: '', caseId: null, ...draft },
    {
      patients: [patient],
      drugs: DRUGS,
      original: null,
      settings: { weightUnit: 'kg', labelRegion: 'US' },
      now: NOW,
    },
  );
}

function buildEarlierDoses(drugId: string, ...hoursAgoList: number[]) {
  return hoursAgoList.map((hoursAgo) =>
    buildTreatment({
      ...getRegimenDose(drugId, 500),
      id: `dose-${hoursAgo}`,
      givenAt: NOW - hoursAgo * HOUR_MS,
    }),
  );
}

describe('volumes for 500 kg', () => {
  it.each(DRUGS.filter(({ dose }) => dose.unit !== 'tube/quarter'))(
    '$id delivers its label dose to within 0.05 mL',
    (drug) => {
      const concentration = drug.concentration ?? drug.concentrationOptions[0];
      const expectedAmount =
        (drug.dose.loading ?? drug.dose.max) * (drug.dose.unit.endsWith('/kg') ? 500 : 1);
      const [{ volumeMl }] = assessRegimen(drug.id, {
        draft: { concentration: String(concentration) },
      }).doses;

      expect(Math.abs(volumeMl! - expectedAmount / concentration)).toBeLessThanOrEqual(0.0501);
    },
  );

  it.each(DRUGS.filter(({ dose }) => dose.unit === 'tube/quarter'))(
    '$id is one tube a quarter and has no volume',
    ({ id }) => {
      expect(assessRegimen(id)).toMatchObject({
        values: { dose: '1' },
        doses: [{ volumeMl: null }],
      });
    },
  );

  it.each([
    ['ivermectin-clorsulon-sc', 10],
    ['eprinomectin-pour-on', 50],
    ['oxytocin-obstetric', 5],
    ['cloprostenol-im', 2],
    ['penicillin-g-procaine-im', 11],
  ])('%s is %d mL', (drugId, expectedMl) => {
    expect(assessRegimen(drugId).doses[0].volumeMl).toBe(expectedMl);
  });

  it('uses the daily dose after the loading dose', () => {
    expect(
      assessRegimen('sulfadimethoxine-iv', {
        treatments: buildEarlierDoses('sulfadimethoxine-iv', 24),
      }).values.dose,
    ).toBe('27.5');
  });
});

describe('label periods', () => {
  const PENICILLIN = 'penicillin-g-procaine-im';
  const PIRLIMYCIN = 'pirlimycin-lactating-tube';

  it.each<[string, string, Scenario]>([
    ['another route', PENICILLIN, { draft: { route: 'SC' } }],
    ['a higher dose', PENICILLIN, { draft: { dose: '22000' } }],
    ['another strength', 'oxytetracycline-200-daily', { draft: { concentration: '300' } }],
    [
      'a neck site for an ear product',
      'ceftiofur-crystalline-free-acid-single',
      { draft: { site: 'Neck' } },
    ],
    [
      'a course at another interval',
      PENICILLIN,
      { draft: { doseCount: '3', intervalHours: '12' } },
    ],
    ['a course that is too long', PENICILLIN, { draft: { doseCount: '5' } }],
    [
      'a dose too soon after the last',
      PENICILLIN,
      { treatments: buildEarlierDoses(PENICILLIN, 12) },
    ],
    [
      'a fifth dose outside a course',
      PENICILLIN,
      { treatments: buildEarlierDoses(PENICILLIN, 24, 48, 72, 96) },
    ],
    [
      'a back-dated fifth dose',
      PENICILLIN,
      {
        draft: { givenAt: NOW - 120 * HOUR_MS },
        treatments: buildEarlierDoses(PENICILLIN, 24, 48, 72, 96),
      },
    ],
    [
      'a third tube in a quarter',
      PIRLIMYCIN,
      { draft: { quarters: ['LF'] }, treatments: buildEarlierDoses(PIRLIMYCIN, 24, 48) },
    ],
    [
      'a second loading dose',
      'sulfadimethoxine-iv',
      { draft: { dose: '55' }, treatments: buildEarlierDoses('sulfadimethoxine-iv', 24) },
    ],
    [
      'an earlier dose under another regimen',
      'oxytetracycline-200-single',
      { treatments: buildEarlierDoses('oxytetracycline-200-daily', 72) },
    ],
    [
      'a daily dose on the day after a long-acting one',
      'oxytetracycline-200-daily',
      { treatments: buildEarlierDoses('oxytetracycline-200-single', 24) },
    ],
    [
      'a dose within the longer withdrawal of another formulation',
      'ceftiofur-sodium',
      { treatments: buildEarlierDoses('ceftiofur-crystalline-free-acid-single', 240) },
    ],
    [
      'an earlier dose typed by its brand',
      'tulathromycin-100-sc',
      { treatments: [buildTreatment({ drugName: 'Draxxin' })] },
    ],
    [
      'an excluded class',
      'tulathromycin-100-sc',
      { draft: { classAnswers: { dairyOver20Months: true } } },
    ],
    ['an adult given a calf product', 'amprolium-oral-treatment', {}],
  ])('are withdrawn for %s', (_description, drugId, scenario) => {
    expect(assessRegimen(drugId, scenario).values).toMatchObject({ milkHours: '', meatDays: '' });
  });

  it.each<[string, Scenario]>([
    ['a second dose two hours late', { treatments: buildEarlierDoses(PENICILLIN, 26) }],
    [
      'a new course after the last one has cleared',
      { treatments: buildEarlierDoses(PENICILLIN, 400, 424, 448, 472) },
    ],
  ])('stay for %s', (_description, scenario) => {
    expect(assessRegimen(PENICILLIN, scenario).values).toMatchObject({
      milkHours: '48',
      meatDays: '14',
    });
  });

  it.each(
    DRUGS.filter(({ milk }) => milk.kind === 'notStated' || milk.kind === 'notForLactatingDairy'),
  )('$id prefills no milk time', ({ id }) => {
    expect(assessRegimen(id).values.milkHours).toBe('');
  });
});

it.each<[string, Partial<Animal>, string[]]>([
  ['an adult cow', {}, ['dairyOver20Months']],
  ['an adult steer', { sex: 'steer' }, []],
  ['a young calf', { birthDate: '2026-12-01' }, ['vealCalf']],
])('asks only what the record of %s cannot tell', (_description, animal, expectedQuestions) => {
  expect(assessRegimen('florfenicol-sc', { animal }).questions).toEqual(expectedQuestions);
});
