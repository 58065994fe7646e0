import { once } from 'node:events';
import path from 'node:path';

import { fastifyStatic } from '@fastify/static';
import { fastify, type FastifyInstance } from 'fastify';

import { DEV_DIRECTORY, spawnExpo } from './scripts/expoCli';

const OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

/** Makes a production build of the browser preview and serves it on a free loopback port. */
export async function startPreviewServer(): Promise<FastifyInstance> {
  const build = spawnExpo(
    ['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY],
    ['ignore', 'ignore', 'inherit'],
  );
  await once(build, 'exit');
  if (build.exitCode !== 0) throw new Error(`expo export ended with exit code ${build.exitCode}`);

  const server = fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: OUTPUT_DIRECTORY });
  server.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  await server.listen({ host: '127.0.0.1', port: 0 });
  return server;
}
