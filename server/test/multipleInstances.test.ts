import { getBoard, getDeck, postReport, runConcurrently, YESTERDAY } from './support/requests';
import { setUpDatabase } from './support/testDatabase';

describe('two instances on one database', () => {
  const { createServer, countReports } = setUpDatabase();

  it('count 2,000 concurrent reports exactly', async () => {
    const [firstServer, secondServer] = [createServer(), createServer()];

    // The instances receive the same counters in opposite orders, which could deadlock.
    const responses = await runConcurrently(1000, (index) =>
      Promise.all([
        postReport(firstServer, { district: `Area ${index % 50}` }),
        postReport(secondServer, { district: `Area ${49 - (index % 50)}` }),
      ]),
    );

    expect(responses.flat().filter(({ statusCode }) => statusCode === 204)).toHaveLength(2000);
    expect(await countReports()).toBe(2000);
    expect((await getBoard(secondServer)).diagnoses[0]?.weeklyCounts.at(-1)).toBe(2000);
  });

  it('acceptance check 10: two devices on the same day get an identical 12-question deck', async () => {
    const [firstDeck, secondDeck] = await runConcurrently(2, () => getDeck(createServer()));

    expect(firstDeck?.questions).toHaveLength(12);
    expect(secondDeck).toEqual(firstDeck);
  });

  it('repeat no question when they draw adjacent dates concurrently', async () => {
    const decks = await Promise.all([getDeck(createServer()), getDeck(createServer(), YESTERDAY)]);

    expect(new Set(decks.flatMap(({ questions }) => questions.map(({ id }) => id))).size).toBe(24);
  });
});
