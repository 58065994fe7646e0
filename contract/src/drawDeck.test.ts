import { BODY_SYSTEMS } from './clinical';
import { drawDeck } from './drawDeck';
import { DECK_SIZE, type Deck, deckSchema } from './drill';

const monographs = BODY_SYSTEMS.map((bodySystem) => ({ id: bodySystem, bodySystem }));
const questions = BODY_SYSTEMS.flatMap((monographId) =>
  Array.from({ length: 10 }, (_, index) => ({
    id: `${monographId}-${index}`,
    stem: 'Stem',
    options: ['A', 'B', 'C', 'D'],
    answerIndex: 0,
    explanation: 'Explanation',
    monographId,
  })),
);
const options = { date: '2027-01-08', questions, monographs };

const listIds = (deck: Deck) => deck.questions.map(({ id }) => id);
const countSystems = (deck: Deck) =>
  new Set(deck.questions.map(({ monographId }) => monographId)).size;

describe('drawDeck', () => {
  it('returns a deck that the schema accepts', () => {
    expect(deckSchema.safeParse(drawDeck(options)).success).toBe(true);
  });

  it('covers every body system', () => {
    expect(countSystems(drawDeck(options))).toBe(BODY_SYSTEMS.length);
  });

  it('does not depend on the order of the bank', () => {
    expect(drawDeck({ ...options, questions: [...questions].reverse() })).toEqual(
      drawDeck(options),
    );
  });

  it('draws other questions for another date', () => {
    expect(listIds(drawDeck({ ...options, date: '2027-01-09' }))).not.toEqual(
      listIds(drawDeck(options)),
    );
  });

  it('uses seed in preference to date', () => {
    const deck = drawDeck({ ...options, date: '2027-01-09', seed: options.date });
    expect(listIds(deck)).toEqual(listIds(drawDeck(options)));
  });

  it('omits excluded questions', () => {
    const excludedIds = listIds(drawDeck(options));
    const actualIds = listIds(drawDeck({ ...options, excludedIds }));
    expect(actualIds.filter((id) => excludedIds.includes(id))).toEqual([]);
  });

  it('covers a body system whose questions are all excluded', () => {
    const excludedIds = questions.map(({ id }) => id).filter((id) => id.startsWith('mastitis'));
    expect(countSystems(drawDeck({ ...options, excludedIds }))).toBe(BODY_SYSTEMS.length);
  });

  it('fills the deck with distinct questions when the whole bank is excluded', () => {
    const deck = drawDeck({ ...options, excludedIds: questions.map(({ id }) => id) });
    expect(new Set(listIds(deck)).size).toBe(DECK_SIZE);
  });

  it('throws when the bank is smaller than a deck', () => {
    expect(() => drawDeck({ ...options, questions: questions.slice(0, 11) })).toThrow(
      'received 11',
    );
  });
});
