import { readListenOptions, readServerConfig } from './config';

const DATABASE_URL = 'postgres://localhost/example';

describe('readListenOptions', () => {
  it('defaults to loopback port 3000, also for empty variables', () => {
    expect(readListenOptions({ PORT: '' })).toEqual({ host: '127.0.0.1', port: 3000 });
  });

  it.each(['http', '70000', '80.5'])('rejects PORT=%s', (PORT) => {
    expect(() => readListenOptions({ PORT })).toThrow('PORT');
  });
});

describe('readServerConfig', () => {
  it('defaults to no trusted proxy and 120 writes a minute', () => {
    expect(readServerConfig({ DATABASE_URL })).toEqual({
      databaseUrl: DATABASE_URL,
      trustProxy: false,
      rateLimitPerMinute: 120,
    });
  });

  it.each([
    ['true', true],
    ['false', false],
    ['loopback, 10.0.0.0/8', ['loopback', '10.0.0.0/8']],
  ])('parses TRUST_PROXY=%s', (TRUST_PROXY, expectedValue) => {
    expect(readServerConfig({ DATABASE_URL, TRUST_PROXY }).trustProxy).toEqual(expectedValue);
  });

  it.each([
    ['DATABASE_URL', undefined],
    ['TRUST_PROXY', 'localhost'],
    ['RATE_LIMIT_PER_MINUTE', '0'],
  ])('names %s when it is %s', (name, value) => {
    expect(() => readServerConfig({ DATABASE_URL, [name]: value })).toThrow(name);
  });

  it('omits an invalid DATABASE_URL from the error', () => {
    expect(() => readServerConfig({ DATABASE_URL: 'mysql://localhost/example' })).toThrow(
      new Error('DATABASE_URL: must be a postgres:// URL'),
    );
  });
});
