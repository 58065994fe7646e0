import {
  keepPreviousData,
  type Query,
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

/** In the key of a record query that spans the herd, such as the task list. */
export const OVERVIEW_KEY = 'overview';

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

/** An overview query that also reloads at local midnight. */
export function useDailyRecordQuery<Data>(
  name: string,
  loadData: (executor: SqlExecutor, today: CalendarDate) => Promise<Data>,
): UseQueryResult<Data> {
  const today = useToday();
  return useRecordQuery([OVERVIEW_KEY, name, today], (executor) => loadData(executor, today), {
    placeholderData: keepPreviousData,
  });
}

/**
 * Binds action to the app. The result resolves once the queries under changedKeys have reloaded,
 * so the next screen never shows a record or withdrawal from before the write. The overviews reload
 * right after, so that a save does not wait for them.
 */
export function useAction<Args extends unknown[], Result>(
  action: (context: ActionContext, ...args: Args) => Promise<Result>,
  changedKeys: QueryKey[] = [RECORDS_KEY],
): (...args: Args) => Promise<Result> {
  const context = useActionContext();
  const queryClient = useQueryClient();

  async function reloadQueries(isOverview: boolean): Promise<void> {
    const predicate = ({ queryKey }: Query): boolean =>
      queryKey.includes(OVERVIEW_KEY) === isOverview;
    await Promise.all(
      changedKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey, predicate })),
    );
  }

  const { mutateAsync } = useMutation({
    mutationFn: (args: Args) => action(context, ...args),
    onSuccess: async () => {
      await reloadQueries(false);
      void reloadQueries(true);
    },
  });
  return (...args) => mutateAsync(args);
}
