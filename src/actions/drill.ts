import { MONOGRAPHS, QUESTIONS } from '@penside/content';
import { type Deck, drawDeck, getUtcDate } from '@penside/contract';

import { DRILL_ATTEMPTS, finishOpenAttempts, listAttempts } from '@/db/drillAttempts';
import { findRecord, requireRecord, saveRecord } from '@/db/table';
import { calculateTotals, type DrillAnswer, getNextMode } from '@/domain/drill';

import type { ActionContext } from './context';

/**
 * Stores the attempt before its first question, so that an abandoned one still counts as the day's
 * first. With no servedDeck it draws from the bundled questions. Resolves to the attempt's id.
 */
export function startAttempt(
  { database, clock, createUuid }: ActionContext,
  servedDeck: Deck | null,
  nickname: string,
): Promise<string> {
  return database.runTransaction(async (transaction) => {
    const id = createUuid();
    const startedAt = clock.getNow();
    const deck =
      servedDeck ??
      drawDeck({
        date: getUtcDate(startedAt),
        questions: QUESTIONS,
        monographs: MONOGRAPHS,
        seed: id,
      });
    const mode = getNextMode(await listAttempts(transaction), servedDeck?.date ?? null);
    const play = { ...deck, answers: [] };
    await finishOpenAttempts(transaction);
    await saveRecord(transaction, DRILL_ATTEMPTS, {
      ...play,
      ...calculateTotals(play),
      id,
      mode,
      nickname,
      startedAt,
      status: 'playing',
    });
    return id;
  });
}

/** Only the first answer to a question counts. */
export function answerQuestion(
  { database }: ActionContext,
  attemptId: string,
  questionIndex: number,
  answer: DrillAnswer,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const attempt = requireRecord(await findRecord(transaction, DRILL_ATTEMPTS, attemptId));
    if (attempt.status !== 'playing' || attempt.answers.length !== questionIndex) return;
    const answeredAttempt = { ...attempt, answers: [...attempt.answers, answer] };
    await saveRecord(transaction, DRILL_ATTEMPTS, {
      ...answeredAttempt,
      ...calculateTotals(answeredAttempt),
    });
  });
}
