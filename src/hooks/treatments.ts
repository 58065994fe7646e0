import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import {
  deleteTreatment,
  recordCalving,
  recordTreatments,
  removeCalving,
  stopCourse,
  updateTreatment,
} from '@/actions/treatments';
import { listPatients } from '@/db/animalRecords';
import { countOpenCases } from '@/db/cases';
import { listLatestDrugUses } from '@/db/treatments';
import type { Patient } from '@/domain/dosing/patient';
import type { Treatment } from '@/domain/treatment';

import { useReminders } from './RemindersProvider';
import { type Mutation, useAction, useRecordQuery } from './records';
import { useSettings } from './settings';

export interface DosingData {
  patients: Patient[];
  /** The latest treatment with each drug, newest first. */
  latestDrugUses: Treatment[];
  hasOpenCases: boolean;
}

/** With no animalIds, the patient is the only animal that has an open case, if there is one. */
export function useDosingQuery(
  animalIds: readonly string[] | undefined,
): UseQueryResult<DosingData | null> {
  return useRecordQuery(
    ['dosing', animalIds],
    async (executor) => {
      const openCaseCounts = await countOpenCases(executor);
      const patientIds = animalIds ?? (openCaseCounts.size === 1 ? [...openCaseCounts.keys()] : []);
      const patients = await listPatients(executor, patientIds);
      if (patients.length < patientIds.length) return null;
      return {
        patients,
        latestDrugUses: await listLatestDrugUses(executor),
        hasOpenCases: openCaseCounts.size > 0,
      };
    },
    // The calculator keeps its form while it changes the animal.
    { placeholderData: keepPreviousData },
  );
}

export function useRecordTreatmentsMutation(): Mutation<typeof recordTreatments> {
  const commitTreatments = useAction(recordTreatments);
  const { hasRequestedNotifications } = useSettings();
  const { enableReminders } = useReminders();
  return async (input) => {
    await commitTreatments(input);
    if (!hasRequestedNotifications) void enableReminders();
  };
}

export function useUpdateTreatmentMutation(): Mutation<typeof updateTreatment> {
  return useAction(updateTreatment);
}

export function useDeleteTreatmentMutation(): Mutation<typeof deleteTreatment> {
  return useAction(deleteTreatment);
}

export function useStopCourseMutation(): Mutation<typeof stopCourse> {
  return useAction(stopCourse);
}

export function useRecordCalvingMutation(): Mutation<typeof recordCalving> {
  return useAction(recordCalving);
}

export function useRemoveCalvingMutation(): Mutation<typeof removeCalving> {
  return useAction(removeCalving);
}
