import { apiErrorSchema } from '@penside/contract';

import type { CacheOptions } from '../responseCache';
import type { Stores } from '../stores';

export interface RouteOptions extends CacheOptions {
  stores: Stores;
}

export const READ_ERROR_RESPONSES = {
  400: apiErrorSchema.describe('A field is invalid or unknown. The message names it.'),
  503: apiErrorSchema.describe('The database is unavailable.'),
};

export const WRITE_ERROR_RESPONSES = {
  ...READ_ERROR_RESPONSES,
  413: apiErrorSchema.describe('The body exceeds 4 KiB.'),
  415: apiErrorSchema.describe('The body is not application/json.'),
  503: apiErrorSchema.describe(
    'The database is unavailable, or the rate limit is exceeded and Retry-After is set.',
  ),
};
