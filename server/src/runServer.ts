import type { FastifyInstance } from 'fastify';

import { readListenOptions } from './config';
import { getErrorMessage } from './errorMessage';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 100;

function waitForShutdownSignal(): Promise<unknown> {
  // The listeners stay, because npm forwards a second copy of the terminal's signal.
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

async function closeServer(server: FastifyInstance): Promise<void> {
  // close() ends only the keep-alive connections that are idle at the time of the call.
  setInterval(() => server.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
  setTimeout(() => {
    console.error(`The API did not shut down within ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
}

/**
 * Listens on HOST and PORT until SIGINT or SIGTERM, then finishes the requests in progress.
 * A failure is printed as one line and sets the exit code to 1.
 */
export async function runServer(
  createServer: () => PromiseLike<FastifyInstance> | FastifyInstance,
): Promise<void> {
  try {
    const listenOptions = readListenOptions(process.env);
    const server = await createServer();
    const shutdownSignal = waitForShutdownSignal();
    await server.listen(listenOptions);
    await shutdownSignal;
    await closeServer(server);
  } catch (error) {
    console.error(`The API failed: ${getErrorMessage(error)}`);
    process.exitCode = 1;
  }
}
