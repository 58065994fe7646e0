import type { UseQueryResult } from '@tanstack/react-query';

import { closeCase, deleteCase, reopenCase, saveCase } from '@/actions/cases';
import { deleteExamination, saveExamination } from '@/actions/examinations';
import { findCaseRecord } from '@/db/animalRecords';
import type { CaseRecord } from '@/domain/animalRecord';

import { useOutboxes } from './OutboxesProvider';
import { type Mutation, useAction, useRecordQuery } from './records';

export function useCaseRecordQuery(caseId: string): UseQueryResult<CaseRecord | null> {
  return useRecordQuery(['case', caseId], (executor) => findCaseRecord(executor, caseId));
}

export function useSaveCaseMutation(): Mutation<typeof saveCase> {
  return useAction(saveCase);
}

export function useCloseCaseMutation(): Mutation<typeof closeCase> {
  const commitClosing = useAction(closeCase);
  const { reportOutbox } = useOutboxes();
  return async (caseId, conclusion) => {
    await commitClosing(caseId, conclusion);
    void reportOutbox.flushQueue();
  };
}

export function useReopenCaseMutation(): Mutation<typeof reopenCase> {
  return useAction(reopenCase);
}

export function useDeleteCaseMutation(): Mutation<typeof deleteCase> {
  return useAction(deleteCase);
}

export function useSaveExaminationMutation(): Mutation<typeof saveExamination> {
  return useAction(saveExamination);
}

export function useDeleteExaminationMutation(): Mutation<typeof deleteExamination> {
  return useAction(deleteExamination);
}
