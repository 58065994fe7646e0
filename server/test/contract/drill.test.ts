import { randomUUID } from 'node:crypto';

import { DAY_MS } from '../../src';
import { describeContract } from '../support/describeContract';
import {
  createTestClock,
  expectInvalidField,
  getDeck,
  getLeaderboard,
  postResult,
  runConcurrently,
  TODAY,
  YESTERDAY,
} from '../support/requests';

const deviceKey = randomUUID();

describeContract('drill routes', (createServer) => {
  describe('deck', () => {
    it.each([TODAY, YESTERDAY])('has twelve ordered questions for %s', async (date) => {
      expect(await getDeck(createServer(), date)).toEqual({
        date,
        questions: Array.from({ length: 12 }, (_, index) =>
          expect.objectContaining({ order: index + 1 }),
        ),
      });
    });

    it.each(['2027-01-09', '2027-01-06', '0000-01-01'])('is not found for %s', async (date) => {
      expect((await createServer().inject(`/drill/deck?date=${date}`)).statusCode).toBe(404);
    });

    it.each(['', '?date=2027-02-30', '?date=today'])('rejects the query "%s"', async (query) => {
      expectInvalidField(await createServer().inject(`/drill/deck${query}`), 'date');
    });

    it('stays available once it is stored', async () => {
      const clock = createTestClock();
      const server = createServer({ clock });
      const expectedDeck = await getDeck(server);

      clock.advanceBy(30 * DAY_MS);

      expect(await getDeck(server)).toEqual(expectedDeck);
    });
  });

  describe('results', () => {
    it.each([
      ['date', YESTERDAY],
      ['score', 0],
      ['score', 240],
      ['durationMs', 360_000],
      ['nickname', '🐄'.repeat(20)],
    ])('accepts %s %j', async (field, value) => {
      expect((await postResult(createServer(), { [field]: value })).statusCode).toBe(204);
    });

    it.each([
      ['date', '2027-01-06'],
      ['date', '2027-01-09'],
      ['score', 241],
      ['score', 1.5],
      ['score', '100'],
      ['durationMs', -1],
      ['durationMs', 360_001],
      ['nickname', ' '],
      ['nickname', 'a'.repeat(21)],
      ['nickname', 'a\tb'],
      ['deviceKey', 'phone-1'],
      ['email', 'vet@example.com'],
    ])('rejects %s %j', async (field, value) => {
      expectInvalidField(await postResult(createServer(), { [field]: value }), field);
    });

    it('keeps the first result when the deviceKey repeats in upper case', async () => {
      const server = createServer();
      await postResult(server, { deviceKey, score: 100 });

      const response = await postResult(server, { deviceKey: deviceKey.toUpperCase(), score: 240 });

      expect(response.statusCode).toBe(409);
      expect((await getLeaderboard(server)).entries).toMatchObject([{ score: 100 }]);
    });

    it('stores one of twenty concurrent results from one deviceKey', async () => {
      const server = createServer();

      const responses = await runConcurrently(20, (score) =>
        postResult(server, { deviceKey, score }),
      );

      const statusCodes = responses.map(({ statusCode }) => statusCode);
      expect(statusCodes.filter((statusCode) => statusCode !== 409)).toEqual([204]);
      expect((await getLeaderboard(server)).entries).toMatchObject([
        { score: statusCodes.indexOf(204), playCount: 1 },
      ]);
    });
  });

  describe('leaderboard', () => {
    it('totals a device under the nickname of its latest date, without its key', async () => {
      const server = createServer();
      await postResult(server, { deviceKey, nickname: "O'New", score: 100 });
      await postResult(server, { deviceKey, nickname: 'Old', score: 50, date: YESTERDAY });

      expect(await getLeaderboard(server)).toEqual({
        week: '2027-W01',
        playerCount: 1,
        entries: [{ rank: 1, nickname: "O'New", score: 150, durationMs: 180_000, playCount: 2 }],
      });
    });

    it('ranks by score, then by lower duration', async () => {
      const server = createServer();
      await postResult(server, { nickname: 'Slow', score: 100, durationMs: 2000 });
      await postResult(server, { nickname: 'Fast', score: 100, durationMs: 1000 });
      await postResult(server, { nickname: 'Best', score: 101, durationMs: 3000 });

      expect((await getLeaderboard(server)).entries).toMatchObject([
        { rank: 1, nickname: 'Best' },
        { rank: 2, nickname: 'Fast' },
        { rank: 3, nickname: 'Slow' },
      ]);
    });

    it('lists the top 100 of all players', async () => {
      const server = createServer();
      await runConcurrently(105, (score) => postResult(server, { score }));

      const { playerCount, entries } = await getLeaderboard(server);

      expect(playerCount).toBe(105);
      expect(entries.at(-1)).toMatchObject({ rank: 100, score: 5 });
    });

    it("counts Sunday's result in Sunday's week when it arrives on Monday", async () => {
      const server = createServer({ clock: { getNow: () => Date.parse('2027-01-11T00:01Z') } });
      await postResult(server, { date: '2027-01-10' });

      expect(await getLeaderboard(server)).toEqual({
        week: '2027-W02',
        playerCount: 0,
        entries: [],
      });
      expect((await getLeaderboard(server, { week: '2027-W01' })).playerCount).toBe(1);
    });

    it('rejects a week that does not exist', async () => {
      expectInvalidField(await createServer().inject('/drill/leaderboard?week=2021-W53'), 'week');
    });
  });
});
