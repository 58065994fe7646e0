export type ApiProblem =
  /** No response: offline, a timeout, or no configured server. */
  | { kind: 'unreachable' }
  /** A 4xx. Sending the same request again cannot succeed. */
  | { kind: 'rejected'; status: number }
  | { kind: 'unavailable'; retryAfterMs: number }
  /** A success status that the API does not send, such as a Wi-Fi login page's 200. */
  | { kind: 'malformed' };

export class ApiError extends Error {
  constructor(readonly problem: ApiProblem) {
    super(`API request failed: ${JSON.stringify(problem)}`);
  }
}
