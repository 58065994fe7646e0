import { type FastifyServerOptions, LogController } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

/** Returns options under which logs hold no client address, header, body or query string. */
export function getLoggingOptions(
  stream: LogStream | undefined,
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  if (!stream) return { logger: false };
  return {
    // A line per request would record the time of each report.
    logController: new LogController({ disableRequestLogging: true }),
    logger: {
      stream,
      serializers: {
        req: ({ method, routeOptions }) => ({ method, route: routeOptions.url }),
        // The other properties of a PostgreSQL error can quote the rejected row.
        err: ({ name, code, message, stack = '' }) => ({ type: name, code, message, stack }),
      },
    },
  };
}
