import { MONOGRAPHS, QUESTIONS } from '@penside/content';
import { BODY_SYSTEMS, type Deck, getUtcDate } from '@penside/contract';

import { DAY_MS } from '../src';
import { createTestClock, getDeck, TODAY } from './support/requests';
import { setUpDatabase } from './support/testDatabase';

const PUBLISHED_IDS = QUESTIONS.slice(0, 12).map(({ id }) => id);

const { createServer, runSql } = setUpDatabase();

const listIds = (deck: Deck) => deck.questions.map(({ id }) => id);
const publishDeck = (date: string, ids: string[]) => runSql('CALL store_deck($1, $2)', [date, ids]);

async function drawDailyDecks(dayCount: number) {
  const clock = createTestClock();
  const server = createServer({ clock });
  const decks: Deck[] = [];
  while (decks.length < dayCount) {
    decks.push(await getDeck(server, getUtcDate(clock.getNow())));
    clock.advanceBy(DAY_MS);
  }
  return decks;
}

describe('a drawn deck', () => {
  afterEach(() => runSql('UPDATE questions SET is_retired = false WHERE is_retired'));

  it('covers every body system', async () => {
    const systemsById = new Map(MONOGRAPHS.map(({ id, bodySystem }) => [id, bodySystem]));

    for (const { questions } of await drawDailyDecks(14)) {
      const actualSystems = questions.map(({ monographId }) => systemsById.get(monographId));
      expect(new Set(actualSystems)).toEqual(new Set(BODY_SYSTEMS));
    }
  });

  it('repeats no question within a week', async () => {
    const decks = await drawDailyDecks(21);

    for (const dayIndex of decks.keys()) {
      const weekIds = decks.slice(dayIndex, dayIndex + 7).flatMap(listIds);
      expect(new Set(weekIds).size).toBe(weekIds.length);
    }
  });

  it('is unchanged by a later edit of the bank', async () => {
    const expectedDeck = await getDeck(createServer());

    await runSql("UPDATE questions SET stem = stem || ' Edited.'");

    expect(await getDeck(createServer())).toEqual(expectedDeck);
  });

  it('omits retired questions', async () => {
    await runSql('UPDATE questions SET is_retired = id <> ALL ($1)', [PUBLISHED_IDS]);

    expect(new Set(listIds(await getDeck(createServer())))).toEqual(new Set(PUBLISHED_IDS));
  });

  it('is not served when the bank has only eleven active questions', async () => {
    await runSql('UPDATE questions SET is_retired = id <> ALL ($1)', [PUBLISHED_IDS.slice(1)]);

    const response = await createServer().inject(`/drill/deck?date=${TODAY}`);

    expect(response.json()).toEqual({ code: 'internal_error', message: 'internal server error' });
  });
});

describe('a published deck', () => {
  it('takes priority over a drawn deck', async () => {
    const server = createServer();
    await getDeck(server);

    await publishDeck(TODAY, PUBLISHED_IDS);

    expect(listIds(await getDeck(server))).toEqual(PUBLISHED_IDS);
  });

  it('is not served before its date', async () => {
    await publishDeck('2027-01-09', PUBLISHED_IDS);

    expect((await createServer().inject('/drill/deck?date=2027-01-09')).statusCode).toBe(404);
  });

  it('is replaced by a drawn deck when it is incomplete', async () => {
    await publishDeck(TODAY, PUBLISHED_IDS);
    await runSql('DELETE FROM deck_questions WHERE question_order = 5');

    expect((await getDeck(createServer())).questions).toHaveLength(12);
  });

  it.each([
    ['eleven ids', PUBLISHED_IDS.slice(1)],
    ['thirteen ids', QUESTIONS.slice(0, 13).map(({ id }) => id)],
    ['an unknown id', [...PUBLISHED_IDS.slice(1), 'unknown']],
    ['a repeated id', [...PUBLISHED_IDS.slice(1), ...PUBLISHED_IDS.slice(-1)]],
  ])('is refused with %s', async (_name, ids) => {
    await expect(publishDeck(TODAY, ids)).rejects.toThrow(/violates|must name 12/);
  });
});
