import type { ActionContext } from '@/actions/context';
import { setRecheck } from '@/actions/tasks';
import { recordTreatments } from '@/actions/treatments';
import { ANIMALS } from '@/db/animals';
import { CASES } from '@/db/cases';
import { EXAMINATIONS } from '@/db/examinations';
import { saveRecord } from '@/db/table';
import type { Animal } from '@/domain/animal';
import type { Case } from '@/domain/case';
import type { TreatmentInput } from '@/domain/dosing/treatmentSchema';
import type { Examination } from '@/domain/examination';
import { getLocalDate } from '@/domain/time';
import type { Treatment } from '@/domain/treatment';

import { buildAnimal, buildCase, buildExamination, buildTreatment } from './builders';

/** Stores built records, dated by the clock of context. */
export function createRecordWriter(context: ActionContext) {
  const { database, clock, createUuid } = context;
  return {
    addAnimal: async (fields: Partial<Animal> = {}) => {
      const animal = buildAnimal({ id: createUuid(), createdAt: clock.getNow(), ...fields });
      await saveRecord(database, ANIMALS, animal);
      return animal;
    },
    addCase: async (animal: Animal, fields: Partial<Case> & { recheckOn?: string } = {}) => {
      const createdAt = clock.getNow();
      const clinicalCase = buildCase({
        id: createUuid(),
        animalId: animal.id,
        presentedOn: getLocalDate(createdAt),
        createdAt,
        ...fields,
      });
      await saveRecord(database, CASES, clinicalCase);
      await setRecheck(database, context, clinicalCase, fields.recheckOn ?? null);
      return clinicalCase;
    },
    addExamination: (clinicalCase: Case, fields: Partial<Examination>) =>
      saveRecord(
        database,
        EXAMINATIONS,
        buildExamination({
          id: createUuid(),
          caseId: clinicalCase.id,
          at: clock.getNow(),
          ...fields,
        }),
      ),
    addTreatment: (
      animal: Animal,
      overrides: Partial<Treatment> = {},
      newCourse: TreatmentInput['newCourse'] = null,
    ) => {
      const fields = buildTreatment({ animalId: animal.id, givenAt: clock.getNow(), ...overrides });
      return recordTreatments(context, { doses: [{ fields, continuedCourseId: null }], newCourse });
    },
  };
}
