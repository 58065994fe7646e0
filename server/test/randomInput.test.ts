import {
  array,
  assert,
  asyncProperty,
  constantFrom,
  integer,
  jsonValue,
  oneof,
  string,
  uint8Array,
} from 'fast-check';

import { buildReport, buildResult, postReport, postResult } from './support/requests';
import { setUpDatabase } from './support/testDatabase';

const RUN_OPTIONS = { seed: 20270108, numRuns: 200 };

const FRAGMENTS = [
  ...['\u0000', '\ud800', '\udfff', '\uffff', '\u202e', '\u0301', 'ﷺ', '🐄', "'", '\\', '%', ' '],
  ...['Tulare', 'BRD', '__proto__', '0', '-1', '2147483648', '9'.repeat(30)],
  ...['0000-01-01', '0001-01-01', '9999-12-31', '2027-01-08', '0000-W01', '9999-W52', '2027-W01'],
];
const textArbitrary = oneof(
  array(constantFrom(...FRAGMENTS), { maxLength: 3 }).map((parts) => parts.join('')),
  constantFrom(...FRAGMENTS),
  string({ unit: 'binary' }),
);
const valueArbitrary = oneof(textArbitrary, textArbitrary, integer(), jsonValue());

function percentEncode(text: string) {
  return Buffer.from(text).toString('hex').replace(/../g, '%$&');
}

describe('seeded random input', () => {
  const { countReports, createServer, runSql } = setUpDatabase();
  const countWrites = async () =>
    (await countReports()) + (await runSql('SELECT FROM drill_results')).length;

  it.each([
    ['report', postReport, Object.keys(buildReport())],
    ['result', postResult, Object.keys(buildResult())],
  ])('in a %s field is either stored or rejected with 400', async (_name, postBody, fields) => {
    const server = createServer();
    let acceptedCount = 0;

    await assert(
      asyncProperty(constantFrom(...fields), valueArbitrary, async (field, value) => {
        const { statusCode } = await postBody(server, { [field]: value });
        expect([204, 400]).toContain(statusCode);
        if (statusCode === 204) acceptedCount += 1;
      }),
      { ...RUN_OPTIONS, numRuns: 600 },
    );

    expect(acceptedCount).toBeGreaterThan(0);
    expect(await countWrites()).toBe(acceptedCount);
  });

  it.each(['/signal/reports', '/drill/results'])(
    'as the body of %s writes nothing',
    async (url) => {
      const server = createServer();
      const headers = { 'content-type': 'application/json' };
      const bodyArbitrary = oneof(
        uint8Array().map((bytes) => Buffer.from(bytes)),
        jsonValue().map((value) => JSON.stringify(value)),
      );

      await assert(
        asyncProperty(bodyArbitrary, async (body) => {
          expect((await server.inject({ method: 'POST', url, headers, body })).statusCode).toBe(
            400,
          );
        }),
        RUN_OPTIONS,
      );

      expect(await countWrites()).toBe(0);
    },
  );

  it.each([
    '/signal/board?district=',
    '/content?since=',
    '/drill/deck?date=',
    '/drill/leaderboard?week=',
    '/health?',
    '/',
  ])('after %s causes no 5xx', async (urlPrefix) => {
    const server = createServer();

    await assert(
      asyncProperty(textArbitrary, async (text) => {
        expect((await server.inject(urlPrefix + percentEncode(text))).statusCode).toBeLessThan(500);
      }),
      RUN_OPTIONS,
    );
  });
});
