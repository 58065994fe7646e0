import {
  DECK_SIZE,
  type Deck,
  deckSchema,
  drawDeck,
  type Monograph,
  type Question,
} from '@penside/contract';

import type { DeckStore } from '../stores';
import type { Database, Queryable } from './database';

const REPEAT_WINDOW_DAYS = 7;
const ORIGINS_BY_PRIORITY = ['published', 'drawn'];
const QUESTION_COLUMNS =
  'stem, options, answer_index AS "answerIndex", explanation, monograph_id AS "monographId"';

async function findDeck(connection: Queryable, date: string): Promise<Deck | null> {
  const { rows } = await connection.query<{ origin: string }>(
    `SELECT origin, question_id AS id, question_order AS "order", ${QUESTION_COLUMNS}
     FROM deck_questions WHERE deck_date = $1 ORDER BY question_order`,
    [date],
  );
  const candidates = ORIGINS_BY_PRIORITY.map((origin) =>
    rows.filter((row) => row.origin === origin),
  );
  const questions = candidates.find((candidate) => candidate.length === DECK_SIZE);
  return questions ? deckSchema.parse({ date, questions }) : null;
}

async function drawAndStoreDeck(transaction: Queryable, date: string): Promise<Deck> {
  // FOR SHARE holds back edits, so that the stored copies equal the returned deck.
  const questions = await transaction.query<Question>(
    `SELECT id, ${QUESTION_COLUMNS} FROM questions WHERE NOT is_retired FOR SHARE`,
  );
  const monographs = await transaction.query<Pick<Monograph, 'id' | 'bodySystem'>>(
    'SELECT id, body_system AS "bodySystem" FROM monographs WHERE NOT is_retired',
  );
  // Later dates count too: decks are published ahead, and yesterday's can be drawn after today's.
  const usedQuestions = await transaction.query<{ id: string }>(
    `SELECT question_id AS id FROM deck_questions
     WHERE deck_date BETWEEN $1::date - $2::integer AND $1::date + $2::integer`,
    [date, REPEAT_WINDOW_DAYS],
  );

  const deck = drawDeck({
    date,
    questions: questions.rows,
    monographs: monographs.rows,
    excludedIds: usedQuestions.rows.map(({ id }) => id),
  });
  const questionIds = deck.questions.map(({ id }) => id);
  await transaction.query("CALL store_deck($1, $2, 'drawn')", [date, questionIds]);
  return deck;
}

export function createDeckStore(database: Database): DeckStore {
  return {
    findDeck: (date) => findDeck(database, date),

    async findOrDrawDeck(date) {
      const storedDeck = await findDeck(database, date);
      if (storedDeck) return storedDeck;

      return database.runTransaction(async (transaction) => {
        // One lock for all dates, since a draw depends on the decks of adjacent dates.
        await transaction.query("SELECT pg_advisory_xact_lock(hashtext('draw_deck'))");
        return (await findDeck(transaction, date)) ?? drawAndStoreDeck(transaction, date);
      });
    },
  };
}
