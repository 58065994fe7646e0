import type { FastifyInstance, FastifyReply } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { type Fault, FAULTS } from './faults';

const FAULT_PATH = '/dev/fault';
// Longer than the app's timeout of 10 seconds.
const DELAY_MS = 12_000;
const LOGIN_PAGE = '<!doctype html><title>Guest Wi-Fi</title><h1>Sign in to continue</h1>';

const faultBodySchema = z.strictObject({ fault: z.enum(FAULTS) });

/** Adds GET and PUT /dev/fault, and applies the selected fault to every other route. */
export function addFaultInjection(server: FastifyInstance): void {
  let fault: Fault = 'none';
  const delayedReplies = new Set<FastifyReply>();

  /** A request whose client disconnects during the delay is never processed. */
  function delayRequest(reply: FastifyReply, resume: () => void): void {
    const timer = setTimeout(resume, DELAY_MS);
    delayedReplies.add(reply);
    reply.raw.once('close', () => {
      clearTimeout(timer);
      delayedReplies.delete(reply);
    });
  }

  server.addHook('onRequest', (request, reply, done) => {
    switch (request.routeOptions.url === FAULT_PATH ? 'none' : fault) {
      case 'none':
        done();
        break;
      case 'delay':
        delayRequest(reply, done);
        break;
      case 'offline':
        reply.hijack().raw.destroy();
        break;
      case 'error':
        done(new Error('injected fault'));
        break;
      case 'malformed':
        reply.type('text/html').send(LOGIN_PAGE);
        break;
    }
  });

  server.addHook('preClose', (done) => {
    delayedReplies.forEach((reply) => reply.raw.destroy());
    done();
  });

  server.get(FAULT_PATH, { schema: { hide: true } }, () => ({ fault }));
  server
    .withTypeProvider<ZodTypeProvider>()
    .put(FAULT_PATH, { schema: { hide: true, body: faultBodySchema } }, (request) => {
      fault = request.body.fault;
      return { fault };
    });
  // The real API's preflight response does not allow PUT.
  server.options(
    FAULT_PATH,
    { schema: { hide: true }, config: { cors: { methods: ['GET', 'PUT'] } } },
    (_request, reply) => reply.code(204).send(),
  );
}
