import { type ApiClient, createApiClient } from '@/api/client';
import type { Database } from '@/db/database';
import { openDatabase } from '@/db/openDatabase';
import type { Services } from '@/services/services';

/** The first argument of every action and background job. */
export interface ActionContext extends Services {
  database: Database;
  api: ApiClient;
}

export async function createActionContext(services: Services): Promise<ActionContext> {
  const database = await openDatabase(await services.openConnection());
  return { ...services, database, api: createApiClient(services) };
}
