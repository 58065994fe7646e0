import { markAnimalUpdated } from '@/db/animals';
import { CASES } from '@/db/cases';
import { EXAMINATIONS } from '@/db/examinations';
import { deleteRecord, findRecord, requireRecord, saveRecord } from '@/db/table';
import { completeRechecks } from '@/db/tasks';
import type { ExaminationInput } from '@/domain/forms/examinationForm';
import { getLocalDate } from '@/domain/time';

import type { ActionContext } from './context';
import { setRecheck } from './tasks';

interface ExaminationTarget {
  caseId: string;
  /** Absent for a new examination. */
  examinationId?: string;
  /** Whether it completes the due recheck and sets the next to input.nextRecheckOn. */
  isRecheck: boolean;
}

export function saveExamination(
  context: ActionContext,
  input: ExaminationInput,
  { caseId, examinationId, isRecheck }: ExaminationTarget,
): Promise<void> {
  const { database, clock, createUuid } = context;
  return database.runTransaction(async (transaction) => {
    const clinicalCase = requireRecord(await findRecord(transaction, CASES, caseId));
    await saveRecord(transaction, EXAMINATIONS, {
      ...input,
      caseId,
      id: examinationId ?? createUuid(),
    });
    if (isRecheck) {
      const examinedOn = getLocalDate(input.at);
      await completeRechecks(transaction, caseId, clock.getNow(), examinedOn);
      // A back-dated examination leaves a recheck that fell due after it.
      if (input.nextRecheckOn !== null || examinedOn === getLocalDate(clock.getNow())) {
        await setRecheck(transaction, context, clinicalCase, input.nextRecheckOn);
      }
    }
    await markAnimalUpdated(transaction, clinicalCase.animalId, clock.getNow());
  });
}

export function deleteExamination(
  { database }: ActionContext,
  examinationId: string,
): Promise<void> {
  return deleteRecord(database, EXAMINATIONS, examinationId);
}
