import { ANIMALS, applyAnimalChange, markAnimalUpdated } from '@/db/animals';
import { CASES, listAnimalCases } from '@/db/cases';
import { loadSettings } from '@/db/settings';
import { deleteQueuedReport, SIGNAL_REPORTS } from '@/db/signalReports';
import { deleteRecord, findRecord, insertRecords, requireRecord, saveRecord } from '@/db/table';
import { completeRechecks } from '@/db/tasks';
import { type Case, isCaseOpen } from '@/domain/case';
import type { CaseConclusion, CaseInput } from '@/domain/forms/caseForm';
import { createSignalReport } from '@/domain/signal';

import type { ActionContext } from './context';
import { setRecheck } from './tasks';

/** Opens a case for animalId, or edits caseId. Resolves to the id of the case. */
export function saveCase(
  context: ActionContext,
  input: CaseInput,
  animalId: string,
  caseId?: string,
): Promise<string> {
  const { database, clock, createUuid } = context;
  return database.runTransaction(async (transaction) => {
    const now = clock.getNow();
    const baseCase = caseId
      ? requireRecord(await findRecord(transaction, CASES, caseId))
      : {
          id: createUuid(),
          animalId,
          finalDiagnosis: null,
          outcome: null,
          closedAt: null,
          createdAt: now,
        };
    const clinicalCase: Case = { ...baseCase, ...input };
    await saveRecord(transaction, CASES, clinicalCase);
    if (isCaseOpen(clinicalCase))
      await setRecheck(transaction, context, clinicalCase, input.recheckOn);
    await markAnimalUpdated(transaction, animalId, now);
    return clinicalCase.id;
  });
}

/** The case, its rechecks, the animal's cull and the signal report commit together. */
export function closeCase(
  { database, clock, locale }: ActionContext,
  caseId: string,
  conclusion: CaseConclusion,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const now = clock.getNow();
    const clinicalCase = requireRecord(await findRecord(transaction, CASES, caseId));
    await saveRecord(transaction, CASES, { ...clinicalCase, ...conclusion, closedAt: now });
    await completeRechecks(transaction, caseId, now);

    const { outcome, finalDiagnosis } = conclusion;
    const animal = requireRecord(await findRecord(transaction, ANIMALS, clinicalCase.animalId));
    if ((outcome === 'culled' || outcome === 'died') && animal.disposition !== 'died') {
      await applyAnimalChange(
        transaction,
        { field: 'disposition', value: outcome, animalIds: [animal.id] },
        now,
      );
    }

    const report = createSignalReport(
      clinicalCase,
      finalDiagnosis,
      await loadSettings(transaction, locale),
      now,
    );
    if (report)
      await insertRecords(transaction, SIGNAL_REPORTS, [
        { ...report, caseId, status: 'queued', queuedAt: now },
      ]);
  });
}

/** The diagnosis and the outcome stay as a draft, and an animal that the outcome culled returns. */
export function reopenCase({ database, clock }: ActionContext, caseId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const clinicalCase = requireRecord(await findRecord(transaction, CASES, caseId));
    await saveRecord(transaction, CASES, { ...clinicalCase, closedAt: null });
    await deleteQueuedReport(transaction, caseId);

    const animal = requireRecord(await findRecord(transaction, ANIMALS, clinicalCase.animalId));
    if (animal.disposition !== clinicalCase.outcome) return;
    const closedCases = (await listAnimalCases(transaction, [animal.id])).filter(
      (other) => !isCaseOpen(other),
    );
    const remainingOutcome = (['died', 'culled'] as const).find((outcome) =>
      closedCases.some((other) => other.outcome === outcome),
    );
    await applyAnimalChange(
      transaction,
      { field: 'disposition', value: remainingOutcome ?? 'inHerd', animalIds: [animal.id] },
      clock.getNow(),
    );
  });
}

/** Foreign keys and triggers delete its examinations, treatments, tasks and unsent report. */
export function deleteCase({ database }: ActionContext, caseId: string): Promise<void> {
  return deleteRecord(database, CASES, caseId);
}
