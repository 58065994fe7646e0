import { planReminders } from './reminders';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time';
import type { TrackedTreatment } from './treatment';
import type { TreatedAnimal } from './withdrawal';
import { buildAnimal, buildTreatment, NOW } from '../../test/support/builders';

function buildTreatedAnimal(tag: string, ...doses: Partial<TrackedTreatment>[]): TreatedAnimal {
  return {
    animal: buildAnimal({ id: tag, tag }),
    treatments: doses.map((dose) => buildTreatment(dose)),
  };
}

function planAtNow(treatedAnimals: TreatedAnimal[], leadTimeHours = 2) {
  return planReminders(treatedAnimals, leadTimeHours, { now: NOW, uses24HourClock: true });
}

describe('for 40 animals treated at different times', () => {
  const reminders = planAtNow(
    Array.from({ length: 40 }, (_, index) =>
      buildTreatedAnimal(`A-${index}`, { givenAt: NOW - index * MINUTE_MS }),
    ),
  );

  it('plans 60, earliest first', () => {
    const instants = reminders.map(({ at }) => at);

    expect(instants).toHaveLength(60);
    expect(instants).toEqual([...instants].sort((left, right) => left - right));
  });

  it('ends with a request to open the app', () => {
    expect(reminders.at(-1)?.text.title).toMatch(/^Open Penside/);
  });
});

it('merges the reminders of one instant', () => {
  const reminders = planAtNow(
    Array.from({ length: 12 }, (_, index) => buildTreatedAnimal(`A-${index}`, {})),
  );

  expect(reminders.map(({ text }) => text.title)).toEqual(Array(4).fill('12 animals in Pen 3'));
});

it('plans nothing for a back-dated dose that has cleared', () => {
  expect(planAtNow([buildTreatedAnimal('A-1', { givenAt: NOW - 30 * DAY_MS })])).toEqual([]);
});

it.each([0, 24])(
  'plans only the clearing reminder for 3 hours with a lead time of %d',
  (leadTimeHours) => {
    expect(
      planAtNow([buildTreatedAnimal('A-1', { milkHours: 3, meatDays: 0 })], leadTimeHours),
    ).toMatchObject([{ at: NOW + 3 * HOUR_MS }]);
  },
);

it.each([
  ['a longer milk time', { milkHours: 144 }, 'Drug B holds the milk until Thu 14 Jan, 09:40'],
  ['remaining doses', { remainingDoseCount: 2 }, '2 doses still to give'],
  ['no established milk time', { milkHours: null }, 'No milk time established for Drug B'],
])('does not say "safe" when another drug has %s', (_description, otherDose, expectedText) => {
  const [{ text }] = planAtNow([
    buildTreatedAnimal('A-1', {}, { ...otherDose, drugName: 'Drug B' }),
  ]);

  expect(text.body).toContain(expectedText);
  expect(text.body).not.toContain('safe');
});

it('adds that the meat is still held when the milk clears', () => {
  expect(planAtNow([buildTreatedAnimal('A-1', {})])[0].text.body).toBe(
    'A-1: Milk safe from Mon 11 Jan, 09:40. Drug A holds the meat until Fri 5 Feb, 09:40.',
  );
});
