import { closeCase } from '@/actions/cases';
import type { ActionContext } from '@/actions/context';
import { saveManualTask } from '@/actions/tasks';
import { DAY_MS, getLocalDate, HOUR_MS } from '@/domain/time';

import { insertGeneratedHerd } from './generatedHerd';
import { getRegimenDose } from './regimenDose';
import { createRecordWriter } from '../../test/support/recordWriter';

/** One animal for each state that the screens show. */
export async function insertFeaturedAnimals(context: ActionContext): Promise<void> {
  const { addAnimal, addCase, addExamination, addTreatment } = createRecordWriter(context);
  const now = context.clock.getNow();
  const subtractDays = (days: number): number => now - Math.round(days * DAY_MS);
  const getPastDate = (days: number): string => getLocalDate(subtractDays(days));
  const cow = {
    breed: 'Holstein',
    penGroup: 'Pen 3',
    birthDate: getPastDate(1520),
    weightKg: 640,
    bcs: 3,
    createdAt: subtractDays(12),
  };

  const clover = await addAnimal({ ...cow, tag: 'A-101', name: 'Clover', eid: '982000123457788' });
  const ketosis = await addCase(clover, {
    bodySystem: 'metabolic',
    presentedOn: getPastDate(170),
    signs: ['Ketone breath', 'Milk drop'],
    severity: 'mild',
    finalDiagnosis: 'Ketosis',
    outcome: 'recovered',
    closedAt: subtractDays(55),
  });
  await addExamination(ketosis, { at: subtractDays(170), tempC: 38.7, weightKg: 628, bcs: 2.5 });
  await addExamination(ketosis, { at: subtractDays(115), tempC: 38.6, weightKg: 646, bcs: 2.75 });
  await addExamination(ketosis, { at: subtractDays(56), tempC: 38.5, weightKg: 655, bcs: 3.25 });
  const pneumonia = await addCase(clover, {
    presentedOn: getPastDate(2.06),
    signs: ['Cough', 'Nasal discharge', 'Off feed'],
    recheckOn: getPastDate(0),
  });
  await addExamination(pneumonia, {
    at: subtractDays(2.07),
    tempC: 40.5,
    hrBpm: 92,
    rrBpm: 48,
    rumenPer2Min: 1,
    hydration: 'mild',
    weightKg: 640,
    bcs: 3,
  });
  await addExamination(pneumonia, {
    at: subtractDays(1),
    tempC: 39.7,
    hrBpm: 80,
    rrBpm: 38,
    rumenPer2Min: 2,
    notes: 'Eating again. Lung sounds quieter.',
  });
  await addTreatment(clover, {
    ...getRegimenDose('oxytetracycline-200-single', 640),
    caseId: pneumonia.id,
    givenAt: subtractDays(2.06),
    lotNumber: '4471B',
  });

  const maple = await addAnimal({ ...cow, tag: 'A-117', name: 'Maple' });
  await addTreatment(maple, { ...getRegimenDose('flunixin-iv', 640), givenAt: now - 32 * HOUR_MS });

  const aspen = await addAnimal({
    ...cow,
    tag: 'A-130',
    name: 'Aspen',
    breed: 'Jersey',
    weightKg: 450,
  });
  const metritis = await addCase(aspen, {
    bodySystem: 'reproductive',
    presentedOn: getPastDate(0.9),
    signs: ['Foul discharge', 'Fever'],
    recheckOn: getPastDate(-4),
  });
  await addTreatment(
    aspen,
    {
      ...getRegimenDose('ceftiofur-hydrochloride-daily', 450),
      caseId: metritis.id,
      givenAt: subtractDays(0.9),
    },
    { doseCount: 3, intervalHours: 24 },
  );

  const juniper = await addAnimal({ ...cow, tag: '2207', name: 'Juniper', penGroup: 'Hospital' });
  await addCase(juniper, {
    bodySystem: 'lameness',
    presentedOn: getPastDate(6),
    signs: ['Lame behind', 'Hoof lesion'],
    recheckOn: getPastDate(2),
  });

  const steer = await addAnimal({
    ...cow,
    tag: '0042',
    breed: 'Angus',
    sex: 'steer',
    penGroup: 'Hospital',
    birthDate: getPastDate(420),
    weightKg: 402,
    isQuarantined: true,
  });
  await addCase(steer, {
    bodySystem: 'digestive',
    presentedOn: getPastDate(3),
    signs: ['Diarrhea'],
    severity: 'severe',
    recheckOn: getPastDate(-11),
  });

  const dryCow = await addAnimal({
    ...cow,
    tag: 'CH-5',
    name: 'Rösli',
    breed: 'Brown Swiss',
    penGroup: 'Dry cows',
  });
  await addTreatment(dryCow, {
    ...getRegimenDose('cephapirin-dry-cow-tube', null),
    givenAt: subtractDays(35),
  });

  const heifer = await addAnimal({
    ...cow,
    tag: 'H-18',
    breed: 'Angus',
    penGroup: 'Heifers',
    birthDate: getPastDate(400),
    weightKg: 360,
  });
  await addTreatment(heifer, {
    ...getRegimenDose('tulathromycin-100-sc', 340),
    givenAt: subtractDays(25),
  });
  await addAnimal({
    tag: 'H-19',
    breed: 'Angus',
    penGroup: 'Heifers',
    birthDate: getPastDate(390),
    createdAt: subtractDays(12),
  });

  await addAnimal({
    ...cow,
    tag: 'UK 123456 700421',
    name: 'Meadowbrook Goldwyn Rosemary the Second',
    breed: 'Holstein × Swedish Red',
    penGroup: 'Summer pasture by the north creek crossing',
  });

  const cull = await addAnimal({ ...cow, tag: '811', disposition: 'culled' });
  await addTreatment(cull, {
    ...getRegimenDose('penicillin-g-procaine-im', 640),
    givenAt: subtractDays(9),
  });

  const casualty = await addAnimal({ ...cow, tag: '764' });
  await closeCase(
    context,
    (await addCase(casualty, { bodySystem: 'digestive', signs: ['Bloat'], severity: 'severe' })).id,
    { finalDiagnosis: 'Bloat', outcome: 'died' },
  );

  await saveManualTask(context, {
    title: 'Send milk cultures to the lab',
    dueAt: subtractDays(-1),
    animal: null,
  });
  await saveManualTask(context, {
    title: 'Fecal egg counts, heifers',
    dueAt: subtractDays(-24),
    animal: null,
  });
}

/** About 400 head with six months of history. */
export async function insertDemoHerd(context: ActionContext): Promise<void> {
  await insertGeneratedHerd(context, {
    seed: 7,
    animalCount: 400,
    penCount: 10,
    historyDays: 180,
    casesPerAnimal: 0.5,
    treatmentsPerAnimal: 0,
  });
  await insertFeaturedAnimals(context);
}
