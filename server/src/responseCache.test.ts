import { fastify } from 'fastify';

import { createResponseCache } from './responseCache';
import { createTestClock } from '../test/support/requests';

function createCachedRoute(cacheTtlMs: number) {
  const clock = createTestClock();
  const cache = createResponseCache({ clock, cacheTtlMs });
  let loadCount = 0;
  const loadValue = jest.fn(async () => ({ loadCount: ++loadCount }));
  const server = fastify().get('/', (_request, reply) => cache.sendJson(reply, 'key', loadValue));
  return { clock, loadValue, getBody: async () => (await server.inject('/')).json() };
}

describe('createResponseCache', () => {
  it.each([
    { cacheTtlMs: 1000, ageMs: 999, loadCount: 1 },
    { cacheTtlMs: 1000, ageMs: 1001, loadCount: 2 },
    { cacheTtlMs: 0, ageMs: 0, loadCount: 2 },
  ])(
    'sends load $loadCount after $ageMs of $cacheTtlMs ms',
    async ({ cacheTtlMs, ageMs, loadCount }) => {
      const { clock, getBody } = createCachedRoute(cacheTtlMs);
      await getBody();

      clock.advanceBy(ageMs);

      expect(await getBody()).toEqual({ loadCount });
    },
  );

  it('replaces an entry that is hit shortly before it expires', async () => {
    const { clock, getBody } = createCachedRoute(1000);
    await getBody();

    clock.advanceBy(900);
    await getBody();

    expect(await getBody()).toEqual({ loadCount: 2 });
  });

  it('runs one refresh at a time', async () => {
    const { clock, getBody, loadValue } = createCachedRoute(1000);
    await getBody();
    loadValue.mockReturnValue(new Promise(() => {}));

    clock.advanceBy(900);
    await getBody();
    await getBody();

    expect(loadValue).toHaveBeenCalledTimes(2);
  });

  it('does not cache a failure', async () => {
    const { getBody, loadValue } = createCachedRoute(1000);
    loadValue.mockRejectedValueOnce(new Error('query failed'));
    await getBody();

    expect(await getBody()).toEqual({ loadCount: 1 });
  });
});
