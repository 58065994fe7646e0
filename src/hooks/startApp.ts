import type { QueryClient } from '@tanstack/react-query';

import { type ActionContext, createActionContext } from '@/actions/context';
import { finishOpenAttempts } from '@/db/drillAttempts';
import type { Services } from '@/services/services';

import { defineTreatedAnimalsQuery } from './WithdrawalsProvider';
import { createQueryClient } from './queryClient';
import { defineReferenceQuery } from './reference';
import { defineSettingsQuery } from './settings';

export interface StartedApp {
  context: ActionContext;
  queryClient: QueryClient;
}

/** Opens the database and loads what every screen reads. It makes no network request. */
export async function startApp(services: Services): Promise<StartedApp> {
  const context = await createActionContext(services);
  const queryClient = createQueryClient();
  await Promise.all([
    queryClient.fetchQuery(defineSettingsQuery(context)),
    queryClient.fetchQuery(defineReferenceQuery(context)),
    queryClient.fetchQuery(defineTreatedAnimalsQuery(context)),
    finishOpenAttempts(context.database),
  ]);
  return { context, queryClient };
}
