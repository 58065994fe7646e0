import {
  type Board,
  boardSchema,
  type ContentUpdate,
  contentUpdateSchema,
  type Deck,
  deckSchema,
  type DrillResult,
  type Leaderboard,
  leaderboardSchema,
  type SignalReport,
} from '@penside/contract';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';

import { SECOND_MS } from '@/domain/time';
import type { Services } from '@/services/services';

import { ApiError } from './apiError';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** Every method rejects with an ApiError. */
export interface ApiClient {
  sendReport: (report: SignalReport) => Promise<void>;
  fetchBoard: (district: string | null) => Promise<Board>;
  fetchContent: (since: number) => Promise<ContentUpdate>;
  fetchDeck: (date: string) => Promise<Deck>;
  sendDrillResult: (result: DrillResult) => Promise<void>;
  fetchLeaderboard: (week: string) => Promise<Leaderboard>;
}

/** Retry-After is a number of seconds or an HTTP date. */
function getRetryAfterMs({ headers }: AxiosResponse, now: number): number {
  const header = String(headers['retry-after']);
  return (/^\d+$/.test(header) ? Number(header) * SECOND_MS : Date.parse(header) - now) || 0;
}

export function createApiClient({
  apiBaseUrl,
  clock,
}: Pick<Services, 'apiBaseUrl' | 'clock'>): ApiClient {
  async function sendRequest(config: AxiosRequestConfig, expectedStatus: number): Promise<unknown> {
    if (apiBaseUrl === null) throw new ApiError({ kind: 'unreachable' });

    // axios's timeout is an idle timeout on iOS, so the abort signal bounds the total time.
    const controller = new AbortController();
    const cancelAbort = clock.scheduleAt(clock.getNow() + REQUEST_TIMEOUT_MS, () =>
      controller.abort(),
    );
    const response = await axios({
      ...config,
      baseURL: apiBaseUrl,
      timeout: REQUEST_TIMEOUT_MS,
      signal: controller.signal,
      // A cookie could link a report to the deviceKey of a drill result.
      withCredentials: false,
      validateStatus: null,
    })
      .catch(() => Promise.reject(new ApiError({ kind: 'unreachable' })))
      .finally(cancelAbort);

    const { status } = response;
    if (status >= 500)
      throw new ApiError({
        kind: 'unavailable',
        retryAfterMs: getRetryAfterMs(response, clock.getNow()),
      });
    if (status >= 400) throw new ApiError({ kind: 'rejected', status });
    if (status !== expectedStatus) throw new ApiError({ kind: 'malformed' });
    return response.data;
  }

  async function fetchJson<Data>(
    url: string,
    params: object,
    schema: z.ZodType<Data>,
  ): Promise<Data> {
    const result = schema.safeParse(await sendRequest({ url, params }, 200));
    if (!result.success) throw new ApiError({ kind: 'malformed' });
    return result.data;
  }

  async function postJson(url: string, data: object): Promise<void> {
    await sendRequest({ method: 'POST', url, data }, 204);
  }

  return {
    // The fields are copied by name, so that no other property of a stored report can be sent.
    sendReport: ({ district, diagnosis, isoWeek, severity }) =>
      postJson('/signal/reports', { district, diagnosis, isoWeek, severity }),
    fetchBoard: (district) => fetchJson('/signal/board', { district }, boardSchema),
    fetchContent: (since) => fetchJson('/content', { since }, contentUpdateSchema),
    fetchDeck: (date) => fetchJson('/drill/deck', { date }, deckSchema),
    sendDrillResult: (result) => postJson('/drill/results', result),
    fetchLeaderboard: (week) => fetchJson('/drill/leaderboard', { week }, leaderboardSchema),
  };
}
