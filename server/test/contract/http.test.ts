import { describeContract } from '../support/describeContract';
import { buildReport, postReport, postReports, postResult } from '../support/requests';

const REPORT_REQUEST = { method: 'POST', url: '/signal/reports', body: buildReport() } as const;

describeContract('HTTP rules', (createServer) => {
  it('reports its health', async () => {
    expect((await createServer().inject('/health')).statusCode).toBe(200);
  });

  it.each([
    ['/signal/districts', 404, 'not_found'],
    ['/%E0%A4%A', 400, 'invalid_request'],
  ])('answers %s with %i', async (url, statusCode, code) => {
    const response = await createServer().inject(url);

    expect(response.statusCode).toBe(statusCode);
    expect(response.json()).toEqual({ code, message: expect.any(String) });
  });

  it.each([
    ['truncated JSON', 400, 'application/json', '{"district":'],
    ['an empty body', 400, 'application/json', ''],
    ['a body over 4 KiB', 413, 'application/json', ' '.repeat(4097)],
    ['plain text', 415, 'text/plain', 'report'],
  ])('answers %s with %i', async (_name, statusCode, contentType, body) => {
    const headers = { 'content-type': contentType };
    const response = await createServer().inject({ ...REPORT_REQUEST, headers, body });

    expect(response.statusCode).toBe(statusCode);
    expect(Object.keys(response.json())).toEqual(['code', 'message']);
  });

  it('lets any origin read Retry-After, without credentials', async () => {
    const { headers } = await postReport(createServer());

    expect(headers['access-control-allow-origin']).toBe('*');
    expect(headers['access-control-expose-headers']).toBe('Retry-After');
    expect(headers).not.toHaveProperty('access-control-allow-credentials');
  });

  describe('rate limit', () => {
    it('answers an excess write with 503 and Retry-After', async () => {
      const server = createServer({ rateLimitPerMinute: 2 });
      await postReports(server, 2);

      const response = await postReport(server);

      expect(response.statusCode).toBe(503);
      expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
    });

    it('counts reports and results together', async () => {
      const server = createServer({ rateLimitPerMinute: 1 });
      await postReport(server);

      expect((await postResult(server)).json()).toMatchObject({ code: 'rate_limited' });
    });

    it('does not apply to reads', async () => {
      const server = createServer({ rateLimitPerMinute: 1 });
      await postReports(server, 2);

      expect((await server.inject('/signal/board')).statusCode).toBe(200);
    });

    it.each([
      [false, 503],
      [['loopback'], 204],
    ])(
      'with trustProxy %j answers a new forwarded address with %i',
      async (trustProxy, statusCode) => {
        const server = createServer({ rateLimitPerMinute: 1, trustProxy });
        await postReport(server);

        const headers = { 'x-forwarded-for': '192.0.2.1' };
        expect((await server.inject({ ...REPORT_REQUEST, headers })).statusCode).toBe(statusCode);
      },
    );
  });
});
