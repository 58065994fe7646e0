import type { FastifyReply, FastifyRequest } from 'fastify';

import { createApiClient } from '@/api/client';

import type { FakePhone } from './fakePhone';
import { buildFakeApi } from '../../dev/api/fakeApi';
import type { Fault } from '../../dev/api/faults';

type RequestInterceptor = (request: FastifyRequest, reply: FastifyReply) => unknown;

const openServers: ReturnType<typeof buildFakeApi>[] = [];

afterAll(async () => {
  for (const server of openServers) {
    server.server.closeAllConnections();
    await server.close();
  }
});

/** Starts the fake API on loopback, on the clock of phone, and connects phone to it. */
export async function startTestApi(phone: FakePhone, withDemoData = false) {
  const server = buildFakeApi({ clock: phone.clock, withDemoData });
  const api = {
    server,
    /** Every byte that arrived on any connection. */
    receivedText: '',
    /** The bodies of the reports that the server counted. */
    acceptedReports: [] as unknown[],
    /** Can answer a request in place of its route, or delay it. */
    interceptRequest: (() => undefined) as RequestInterceptor,
    setFault: (fault: Fault) =>
      server.inject({ method: 'PUT', url: '/dev/fault', payload: { fault } }),
    connectPhone: ({ services, context }: FakePhone) => {
      services.apiBaseUrl = server.listeningOrigin;
      context.api = createApiClient(services);
    },
  };

  server.server.on('connection', (socket) =>
    socket.on('data', (bytes) => (api.receivedText += bytes.toString())),
  );
  server.addHook(
    'preHandler',
    async (request, reply) => void (await api.interceptRequest(request, reply)),
  );
  server.addHook('onSend', async (request, reply) => {
    if (request.url === '/signal/reports' && reply.statusCode === 204)
      api.acceptedReports.push(request.body);
  });
  await server.listen({ host: '127.0.0.1', port: 0 });
  openServers.push(server);
  api.connectPhone(phone);
  return api;
}

export type TestApi = Awaited<ReturnType<typeof startTestApi>>;
