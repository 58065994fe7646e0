import {
  keepPreviousData,
  type QueryKey,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ActionContext } from '@/actions/context';
import type { SqlExecutor } from '@/db/database';
import type { CalendarDate } from '@/domain/time';
import { useToday } from '@/services/NowContext';

import { useActionContext } from './AppContext';

/** The prefix of every query on clinical records. They refer to each other, so they reload together. */
export const RECORDS_KEY = ['records'];

/** An action with its context applied. */
export type Mutation<Action> = Action extends (
  context: ActionContext,
  ...args: infer Args
) => infer Result
  ? (...args: Args) => Result
  : never;

/** Runs loadData in a transaction, so that its statements see one state. */
export function useRecordQuery<Data>(
  key: QueryKey,
  loadData: (executor: SqlExecutor) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, 'placeholderData'>,
): UseQueryResult<Data> {
  const { database } = useActionContext();
  return useQuery({
    queryKey: [...RECORDS_KEY, ...key],
    queryFn: () => database.runTransaction(loadData),
    ...options,
  });
}

/** A record query that also reloads at local midnight. */
export function useDailyRecordQuery<Data>(
  name: string,
  loadData: (executor: SqlExecutor, today: CalendarDate) => Promise<Data>,
): UseQueryResult<Data> {
  const today = useToday();
  return useRecordQuery([name, today], (executor) => loadData(executor, today), {
    placeholderData: keepPreviousData,
  });
}

/**
 * Binds action to the app. The result resolves once the queries under changedKeys have reloaded,
 * so the next screen never shows the state from before the write.
 */
export function useAction<Args extends unknown[], Result>(
  action: (context: ActionContext, ...args: Args) => Promise<Result>,
  changedKeys: QueryKey[] = [RECORDS_KEY],
): (...args: Args) => Promise<Result> {
  const context = useActionContext();
  const queryClient = useQueryClient();
  const { mutateAsync } = useMutation({
    mutationFn: (args: Args) => action(context, ...args),
    onSuccess: () =>
      Promise.all(changedKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey }))),
  });
  return (...args) => mutateAsync(args);
}
