import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { StoreUnavailableError } from './stores';

const STATUS_CODES = {
  invalid_request: 400,
  not_found: 404,
  duplicate_result: 409,
  body_too_large: 413,
  unsupported_media_type: 415,
  internal_error: 500,
  database_unavailable: 503,
  // Not 429: the app drops a report on any 4xx.
  rate_limited: 503,
};

/** An error whose code and message are safe to send to the client. */
export class ApiError extends Error {
  readonly code: keyof typeof STATUS_CODES;

  constructor(code: keyof typeof STATUS_CODES, message: string) {
    super(message);
    this.code = code;
  }
}

function toApiError(error: FastifyError): ApiError {
  if (error instanceof StoreUnavailableError) {
    return new ApiError('database_unavailable', 'the database is unavailable');
  }
  if (error.validation) {
    const problems = error.validation.map(
      ({ instancePath, message }) =>
        `${instancePath.slice(1) || error.validationContext}: ${message}`,
    );
    return new ApiError('invalid_request', problems.join('; '));
  }
  const { statusCode = 500, message } = error;
  if (statusCode === 413) return new ApiError('body_too_large', message);
  if (statusCode === 415) return new ApiError('unsupported_media_type', message);
  if (statusCode < 500) return new ApiError('invalid_request', message);
  return new ApiError('internal_error', 'internal server error');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message } = error instanceof ApiError ? error : toApiError(error);
  if (code === 'internal_error' || code === 'database_unavailable') {
    request.log.error({ req: request, err: error }, 'request failed');
  }
  reply.code(STATUS_CODES[code]).send({ code, message });
}
