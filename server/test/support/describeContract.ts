import type { FastifyInstance } from 'fastify';

import { getDefaultOptions, setUpDatabase, type TestServerOptions } from './testDatabase';
import { buildFakeApi } from '../../../dev/api/fakeApi';

type CreateServer = (options?: TestServerOptions) => FastifyInstance;

/** Defines the same tests for the API on PostgreSQL and for the fake API. */
export function describeContract(name: string, defineTests: (createServer: CreateServer) => void) {
  describe(`${name} on PostgreSQL`, () => {
    defineTests(setUpDatabase().createServer);
  });

  describe(`${name} on the fake API`, () => {
    defineTests((options) => buildFakeApi({ ...getDefaultOptions(), ...options }));
  });
}
