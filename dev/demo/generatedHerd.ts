import { SEVERITIES } from '@penside/contract';

import type { ActionContext } from '@/actions/context';
import { ANIMALS } from '@/db/animals';
import { CASES } from '@/db/cases';
import { EXAMINATIONS } from '@/db/examinations';
import { insertRecords } from '@/db/table';
import { TASKS } from '@/db/tasks';
import { TREATMENTS } from '@/db/treatments';
import type { Animal } from '@/domain/animal';
import { type Case, SIGNS_BY_SYSTEM } from '@/domain/case';
import type { Examination } from '@/domain/examination';
import { createTask, type Task } from '@/domain/task';
import { DAY_MS, getLocalDate, HOUR_MS, MINUTE_MS } from '@/domain/time';
import type { Treatment } from '@/domain/treatment';

import { generateAnimal } from './generatedAnimal';
import { createRandom, type Random } from './random';
import { getRegimenDose } from './regimenDose';
import { buildCase, buildExamination, buildTreatment } from '../../test/support/builders';

export interface HerdShape {
  seed: number;
  animalCount: number;
  penCount: number;
  historyDays: number;
  /** A mean; a fraction leaves some animals with none. */
  casesPerAnimal: number;
  /** Routine vaccinations fill each animal's treatments up to this count. */
  treatmentsPerAnimal: number;
}

const ANIMALS_PER_BATCH = 1000;
const CASE_DURATION_MS = 4 * DAY_MS;

const CASE_TEMPLATES = [
  { bodySystem: 'respiratory', finalDiagnosis: 'Pneumonia (BRD)', drugId: 'ceftiofur-sodium' },
  {
    bodySystem: 'mastitis',
    finalDiagnosis: 'Clinical mastitis',
    drugId: 'ceftiofur-lactating-tube',
  },
  {
    bodySystem: 'mastitis',
    finalDiagnosis: 'Clinical mastitis',
    drugId: 'hetacillin-lactating-tube',
  },
  { bodySystem: 'lameness', finalDiagnosis: 'Foot rot', drugId: 'oxytetracycline-200-daily' },
  {
    bodySystem: 'reproductive',
    finalDiagnosis: 'Metritis',
    drugId: 'ceftiofur-hydrochloride-daily',
  },
] as const;

const VACCINATION: Partial<Treatment> = {
  drugName: 'Clostridial vaccine',
  doseUnit: 'mL/animal',
  dose: 2,
  volumeMl: 2,
  concentration: null,
  weightKg: null,
  route: 'SC',
  site: 'Neck',
  milkHours: 0,
  meatDays: 21,
};

interface Records {
  cases: Case[];
  examinations: Examination[];
  treatments: Treatment[];
  tasks: Task[];
}

/** Three daily doses between two examinations. A case of the last four days is still open. */
function generateCase(
  { createUuid, clock }: ActionContext,
  random: Random,
  animal: Animal,
  startAt: number,
): Records {
  const { drugId, finalDiagnosis, bodySystem } = random.pickItem(CASE_TEMPLATES);
  const ids = { animalId: animal.id, caseId: createUuid() };
  const closedAt = startAt + CASE_DURATION_MS;
  const isOpen = closedAt > clock.getNow();
  const weightKg = (animal.weightKg ?? 600) + random.nextInteger(-25, 15);
  const doseTimes = [0, 1, 2]
    .map((day) => startAt + day * DAY_MS)
    .filter((at) => at <= clock.getNow());
  const firstFindings = {
    tempC: random.nextInteger(394, 408) / 10,
    hrBpm: random.nextInteger(78, 100),
    rrBpm: random.nextInteger(26, 50),
    rumenPer2Min: 1,
    weightKg,
    bcs: animal.bcs,
  };
  const laterFindings = {
    tempC: random.nextInteger(384, 393) / 10,
    hrBpm: random.nextInteger(60, 80),
    rrBpm: random.nextInteger(18, 30),
    rumenPer2Min: 2,
  };
  const [firstDoseAt = startAt, , lastDoseAt] = doseTimes;

  return {
    cases: [
      buildCase({
        ...ids,
        id: ids.caseId,
        bodySystem,
        presentedOn: getLocalDate(startAt),
        signs: SIGNS_BY_SYSTEM[bodySystem].filter(
          (_sign, index) => index === 0 || random.nextFraction() < 0.3,
        ),
        severity: random.pickItem(SEVERITIES),
        createdAt: startAt,
        ...(!isOpen && { finalDiagnosis, outcome: 'recovered', closedAt }),
      }),
    ],
    examinations: [
      { ...firstFindings, at: firstDoseAt },
      ...(lastDoseAt ? [{ ...laterFindings, at: lastDoseAt }] : []),
    ].map((findings) => buildExamination({ ...ids, ...findings, id: createUuid() })),
    treatments: doseTimes.map((givenAt) =>
      buildTreatment({ ...ids, ...getRegimenDose(drugId, weightKg), id: createUuid(), givenAt }),
    ),
    tasks: [
      createTask({
        ...ids,
        id: createUuid(),
        source: 'recheck',
        dueOn: getLocalDate(closedAt),
        completedAt: isOpen ? null : closedAt,
      }),
    ],
  };
}

function generateHistory(
  context: ActionContext,
  random: Random,
  animal: Animal,
  shape: HerdShape,
): Records[] {
  const pickInstant = (): number =>
    context.clock.getNow() -
    HOUR_MS -
    random.nextInteger(0, shape.historyDays * 24 * 60) * MINUTE_MS;
  const caseCount = Math.floor(shape.casesPerAnimal + random.nextFraction());
  const cases = Array.from({ length: caseCount }, () =>
    generateCase(context, random, animal, pickInstant()),
  );
  const routineCount =
    shape.treatmentsPerAnimal - cases.flatMap(({ treatments }) => treatments).length;
  const treatments = Array.from({ length: Math.max(0, routineCount) }, () =>
    buildTreatment({
      ...VACCINATION,
      id: context.createUuid(),
      animalId: animal.id,
      givenAt: pickInstant(),
    }),
  );
  return [...cases, { cases: [], examinations: [], tasks: [], treatments }];
}

/** Inserts a seeded herd with its history, dated back from the clock. */
export function insertGeneratedHerd(context: ActionContext, shape: HerdShape): Promise<void> {
  const random = createRandom(shape.seed);
  return context.database.runTransaction(async (transaction) => {
    for (let startIndex = 0; startIndex < shape.animalCount; startIndex += ANIMALS_PER_BATCH) {
      const length = Math.min(ANIMALS_PER_BATCH, shape.animalCount - startIndex);
      const animals = Array.from({ length }, (_, offset) =>
        generateAnimal(context, random, startIndex + offset, shape.penCount),
      );
      const history = animals.flatMap((animal) => generateHistory(context, random, animal, shape));
      await insertRecords(transaction, ANIMALS, animals);
      await insertRecords(
        transaction,
        CASES,
        history.flatMap(({ cases }) => cases),
      );
      await insertRecords(
        transaction,
        EXAMINATIONS,
        history.flatMap(({ examinations }) => examinations),
      );
      await insertRecords(
        transaction,
        TREATMENTS,
        history.flatMap(({ treatments }) => treatments),
      );
      await insertRecords(
        transaction,
        TASKS,
        history.flatMap(({ tasks }) => tasks),
      );
    }
  });
}
