import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import type { ActionContext } from '@/actions/context';
import { importAnimals } from '@/actions/importAnimals';
import { pickHerdFile } from '@/actions/pickHerdFile';
import { listRecentAnimalIds } from '@/db/animals';
import { countOpenCases } from '@/db/cases';
import { type HerdSnapshot, loadHerdSnapshot } from '@/db/herd';

import { useActionContext } from './AppContext';
import { type Mutation, OVERVIEW_KEY, RECORDS_KEY, useAction } from './records';

export type { HerdFile } from '@/actions/pickHerdFile';

export interface HerdData extends HerdSnapshot {
  openCaseCounts: ReadonlyMap<string, number>;
  recentAnimalIds: string[];
}

function defineHerdQuery({ database }: ActionContext): UseQueryOptions<HerdData> {
  return {
    queryKey: [...RECORDS_KEY, OVERVIEW_KEY, 'herd'],
    queryFn: ({ client, queryKey }) =>
      database.runTransaction(async (transaction) => ({
        ...(await loadHerdSnapshot(transaction, client.getQueryData<HerdData>(queryKey))),
        openCaseCounts: await countOpenCases(transaction),
        recentAnimalIds: await listRecentAnimalIds(transaction),
      })),
    // The previous snapshot is kept so that a reload reads only the changed animals.
    gcTime: Infinity,
    structuralSharing: false,
  };
}

export function useHerdQuery(): UseQueryResult<HerdData> {
  return useQuery(defineHerdQuery(useActionContext()));
}

/** Keeps the herd loaded and current, so that the list and the animal picker open at once. */
export function useHerdPreload(): void {
  useQuery({ ...defineHerdQuery(useActionContext()), notifyOnChangeProps: [] });
}

export function usePickHerdFileMutation(): Mutation<typeof pickHerdFile> {
  return useAction(pickHerdFile, []);
}

export function useImportAnimalsMutation(): Mutation<typeof importAnimals> {
  return useAction(importAnimals);
}
