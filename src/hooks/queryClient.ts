import { QueryClient, type QueryKey, useQuery } from '@tanstack/react-query';

/** The defaults suit local queries: data changes only through a write, which invalidates it. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        // A reopened screen must not show data from before a write, even for a moment.
        gcTime: 0,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export interface PreloadedQuery<Data> {
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
  gcTime: number;
  structuralSharing: false;
}

/** Defines a query that startApp loads before the first screen. */
export function definePreloadedQuery<Data>(
  queryKey: QueryKey,
  queryFn: () => Promise<Data>,
): PreloadedQuery<Data> {
  return { queryKey, queryFn, gcTime: Infinity, structuralSharing: false };
}

/** A failed reload throws to the error screen, since stale data could hide a withdrawal. */
export function usePreloadedData<Data>(query: PreloadedQuery<Data>): Data {
  const { data } = useQuery({ ...query, throwOnError: true });
  if (data === undefined) throw new Error(`query ${query.queryKey.join('/')} was not preloaded`);
  return data;
}
