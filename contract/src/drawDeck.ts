import type { BodySystem } from './clinical';
import { DECK_SIZE, type Deck } from './drill';
import type { Monograph } from './monograph';
import type { Question } from './question';

interface DrawDeckOptions {
  date: string;
  questions: readonly Question[];
  /** Gives each question its body system. A question whose monograph is absent is not drawn. */
  monographs: readonly Pick<Monograph, 'id' | 'bodySystem'>[];
  /** Drawn only if a body system or the deck cannot be filled without them. */
  excludedIds?: Iterable<string>;
  /** Defaults to date. */
  seed?: string;
}

/** A 32-bit FNV-1a hash with a final mix, so that similar texts get unrelated values. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return Math.imul(hash ^ (hash >>> 16), 0x85ebca6b) >>> 0;
}

/** The result depends on seed and the ids, and not on the order of questions. */
function shuffleQuestions(questions: readonly Question[], seed: string): Question[] {
  return questions
    .map((question) => ({ question, sortKey: hashText(`${seed}:${question.id}`) }))
    .sort((a, b) => a.sortKey - b.sortKey || (a.question.id < b.question.id ? -1 : 1))
    .map(({ question }) => question);
}

/** Draws a deck that is spread evenly over the body systems. Equal options give an equal deck. */
export function drawDeck({
  date,
  questions,
  monographs,
  excludedIds = [],
  seed = date,
}: DrawDeckOptions): Deck {
  const systemsByMonographId = new Map(monographs.map(({ id, bodySystem }) => [id, bodySystem]));
  const excludedIdSet = new Set(excludedIds);
  const shuffled = shuffleQuestions(questions, seed);
  const preferred = shuffled.filter(({ id }) => !excludedIdSet.has(id));
  const drawn = new Set<Question>();
  const countsBySystem = new Map<BodySystem, number>();

  function drawFrom(candidates: Question[], maxPerSystem: number): void {
    for (const question of candidates) {
      if (drawn.size === DECK_SIZE) return;
      const bodySystem = systemsByMonographId.get(question.monographId);
      if (bodySystem === undefined || drawn.has(question)) continue;
      const systemCount = countsBySystem.get(bodySystem) ?? 0;
      if (systemCount >= maxPerSystem) continue;
      countsBySystem.set(bodySystem, systemCount + 1);
      drawn.add(question);
    }
  }

  // One question of every system first, then a second of some, then whatever fills the deck.
  drawFrom(preferred, 1);
  drawFrom(shuffled, 1);
  drawFrom(preferred, 2);
  drawFrom(preferred, DECK_SIZE);
  drawFrom(shuffled, DECK_SIZE);
  if (drawn.size < DECK_SIZE) {
    throw new RangeError(
      `questions must hold at least ${DECK_SIZE} with a known monograph, received ${drawn.size}`,
    );
  }

  const ordered = shuffleQuestions([...drawn], `order:${seed}`);
  return { date, questions: ordered.map((question, index) => ({ ...question, order: index + 1 })) };
}
