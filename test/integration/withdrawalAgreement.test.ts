import { array, assert, asyncProperty, constantFrom, integer, nat, record } from 'fast-check';

import { changeAnimals } from '@/actions/animals';
import { deleteTreatment, recordCalving, stopCourse, updateTreatment } from '@/actions/treatments';
import { findAnimalRecord } from '@/db/animalRecords';
import { listTreatedAnimals } from '@/db/treatments';
import type { AnimalRecord } from '@/domain/animalRecord';
import { getHerdWithdrawals } from '@/domain/herdWithdrawals';
import { planReminders } from '@/domain/reminders';
import { HOUR_MS } from '@/domain/time';
import { getWithdrawal, type Product, PRODUCTS } from '@/domain/withdrawal';
import { formatRestrictions } from '@/domain/withdrawalText';

import { createFakePhone, type FakePhone } from '../support/fakePhone';

const stepArbitrary = record({
  action: constantFrom(
    'treat',
    'treat',
    'startCourse',
    'stopCourse',
    'edit',
    'delete',
    'calve',
    'cull',
    'uncull',
    'advance',
    'rewind',
  ),
  periods: constantFrom(
    { milkHours: 0, minDryDays: null },
    { milkHours: 96, minDryDays: null },
    { milkHours: null, minDryDays: null },
    { milkHours: 72, minDryDays: 30 },
  ),
  meatDays: constantFrom(0, 4, 28),
  drugName: constantFrom('Drug A', 'Drug B'),
  hours: integer({ min: 0, max: 900 }),
  targetIndex: nat(),
});
type Step = ReturnType<typeof stepArbitrary.generate>['value'];

async function applyStep(
  { context, clock, addTreatment }: FakePhone,
  { animal, treatments }: AnimalRecord,
  step: Step,
) {
  const { action, hours, meatDays, drugName } = step;
  const instant = clock.getNow() - (hours % 100) * HOUR_MS;
  const fields = { ...step.periods, meatDays, drugName, givenAt: instant };
  const target = treatments.at(step.targetIndex % treatments.length);
  const awaitsCalving = treatments.some(
    ({ minDryDays, calvedAt, givenAt }) => minDryDays && !calvedAt && givenAt < instant,
  );

  if (action === 'treat') await addTreatment(animal, fields);
  if (action === 'startCourse')
    await addTreatment(animal, fields, { doseCount: 3, intervalHours: 24 });
  if (action === 'stopCourse' && target?.courseId) await stopCourse(context, target.courseId);
  if (action === 'edit' && target)
    await updateTreatment(context, target.id, {
      newCourse: null,
      doses: [{ fields: { ...target, ...fields }, continuedCourseId: null }],
    });
  if (action === 'delete' && target) await deleteTreatment(context, target.id);
  if (action === 'calve' && awaitsCalving) await recordCalving(context, animal.id, instant);
  if (action === 'cull' || action === 'uncull')
    await changeAnimals(context, [
      {
        animalIds: [animal.id],
        field: 'disposition',
        value: action === 'cull' ? 'culled' : 'inHerd',
      },
    ]);
  if (action === 'advance' || action === 'rewind')
    clock.moveBy((action === 'advance' ? hours : -hours) * HOUR_MS);
}

/** The oracle: whether product may carry a residue at instant, written without the domain's rules. */
function mayCarryResidue({ animal, treatments }: AnimalRecord, product: Product, instant: number) {
  return treatments.some(
    ({ givenAt, milkHours, minDryDays, calvedAt, meatDays, remainingDoseCount }) => {
      const hours = product === 'meat' ? meatDays * 24 : milkHours;
      const isDryCowMilk = product === 'milk' && minDryDays !== null;
      if (hours === null || (isDryCowMilk && calvedAt === null)) return true;
      if (hours === 0) return false;
      const startAt = isDryCowMilk
        ? Math.max(calvedAt!, givenAt + minDryDays * 24 * HOUR_MS)
        : givenAt;
      return (
        instant < startAt + hours * HOUR_MS ||
        (remainingDoseCount > 0 && animal.disposition === 'inHerd')
      );
    },
  );
}

async function expectAgreement({ context, clock }: FakePhone, animalRecord: AnimalRecord) {
  const format = { now: clock.getNow(), uses24HourClock: true };
  const treatedAnimals = await listTreatedAnimals(context.database, format.now);
  const banner = getWithdrawal(animalRecord.animal, animalRecord.treatments, format.now);
  const listed = getHerdWithdrawals(treatedAnimals, format.now).get(
    animalRecord.animal.id,
  )?.withdrawal;
  const restrictions = formatRestrictions(banner, format);
  const reminders = planReminders(treatedAnimals, 0, format);

  expect(listed?.isActive ?? false).toBe(banner.isActive);
  expect(listed ? formatRestrictions(listed, format) : []).toEqual(restrictions);
  for (const product of PRODUCTS) {
    const hold = banner[product];
    const safeInstants = reminders
      .filter(({ text }) => text.body.toLowerCase().includes(`${product} safe`))
      .map(({ at }) => at);
    expect(restrictions.some((line) => line.toLowerCase().startsWith(product))).toBe(
      mayCarryResidue(animalRecord, product, format.now),
    );
    expect(safeInstants).toEqual(hold.kind === 'timed' ? [hold.clearAt] : []);
    expect(safeInstants.filter((at) => mayCarryResidue(animalRecord, product, at))).toEqual([]);
  }
}

it('the banner, the herd filter and the reminders agree, and never clear an animal early', async () => {
  await assert(
    asyncProperty(
      array(stepArbitrary, { minLength: 5, maxLength: 20, size: 'max' }),
      async (steps) => {
        const phone = await createFakePhone();
        const { id } = await phone.addAnimal();
        const loadRecord = async () => (await findAnimalRecord(phone.context.database, id))!;
        for (const step of steps) {
          await applyStep(phone, await loadRecord(), step);
          await expectAgreement(phone, await loadRecord());
        }
      },
    ),
    { seed: 2027, numRuns: 200 },
  );
});
