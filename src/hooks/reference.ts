import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { ActionContext } from '@/actions/context';
import { loadDownloadedContent } from '@/db/downloadedContent';
import { createReference, type Reference } from '@/domain/reference';
import { refreshContent } from '@/sync/refreshContent';

import { useActionContext } from './AppContext';
import { definePreloadedQuery, type PreloadedQuery, usePreloadedData } from './queryClient';
import { SETTINGS_KEY } from './settings';

const REFERENCE_KEY = ['reference'];

export function defineReferenceQuery({ database }: ActionContext): PreloadedQuery<Reference> {
  return definePreloadedQuery(REFERENCE_KEY, async () =>
    createReference(await database.runTransaction(loadDownloadedContent)),
  );
}

export function useReference(): Reference {
  return usePreloadedData(defineReferenceQuery(useActionContext()));
}

/** Runs once per launch, when its first observer mounts. */
export function useContentRefreshQuery(): UseQueryResult<unknown> {
  const context = useActionContext();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['contentRefresh'],
    queryFn: async () => {
      await refreshContent(context);
      return Promise.all(
        [REFERENCE_KEY, SETTINGS_KEY].map((queryKey) =>
          queryClient.invalidateQueries({ queryKey }),
        ),
      );
    },
    retryOnMount: false,
  });
}
