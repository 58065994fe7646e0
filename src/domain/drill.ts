import {
  deckSchema,
  type DeckQuestion,
  getIsoWeek,
  type Leaderboard,
  nicknameSchema,
  MAX_NICKNAME_LENGTH,
} from '@penside/contract';
import { z } from 'zod';

import { idSchema } from './animal';
import { sumNumbers } from './decimal';
import { calendarDateSchema, instantSchema, SECOND_MS } from './time';

export const QUESTION_SECONDS = 30;
export const QUESTION_DURATION_MS = QUESTION_SECONDS * SECOND_MS;

/** `offline` plays the bundled deck, and does not use up the day's ranked attempt. */
const DRILL_MODES = ['ranked', 'practice', 'offline'] as const;
type DrillMode = (typeof DRILL_MODES)[number];
export const DRILL_MODE_LABELS: Record<DrillMode, string> = {
  ranked: 'Ranked',
  practice: 'Practice',
  offline: 'Offline deck, not ranked',
};

const answerSchema = z.object({
  /** Null when the time ran out. */
  optionIndex: z.int().nullable(),
  durationMs: z.int().nonnegative(),
});
export type DrillAnswer = z.infer<typeof answerSchema>;

export const drillAttemptSchema = z.object({
  id: idSchema,
  /** The deck's UTC date, which an attempt keeps across midnight. */
  date: calendarDateSchema,
  mode: z.enum(DRILL_MODES),
  score: z.int().nonnegative(),
  durationMs: z.int().nonnegative(),
  nickname: z.string(),
  /** `unsent` is a ranked result that the server has not acknowledged. */
  status: z.enum(['playing', 'unsent', 'finished']),
  startedAt: instantSchema,
  questions: deckSchema.shape.questions,
  /** In question order. Shorter than questions when the attempt was abandoned. */
  answers: z.array(answerSchema),
});
export type DrillAttempt = z.infer<typeof drillAttemptSchema>;
export type AttemptSummary = Omit<DrillAttempt, 'questions' | 'answers'>;

export function getRemainingSeconds(elapsedMs: number): number {
  return Math.ceil((QUESTION_DURATION_MS - clampDuration(elapsedMs)) / SECOND_MS);
}

function clampDuration(elapsedMs: number): number {
  return Math.min(QUESTION_DURATION_MS, Math.max(0, elapsedMs));
}

/** A choice that is made after the time ran out does not count. */
export function createAnswer(optionIndex: number | null, elapsedMs: number): DrillAnswer {
  return {
    optionIndex: elapsedMs < QUESTION_DURATION_MS ? optionIndex : null,
    durationMs: clampDuration(elapsedMs),
  };
}

export function calculatePoints(question: DeckQuestion, answer: DrillAnswer | undefined): number {
  if (answer?.optionIndex !== question.answerIndex) return 0;
  return 10 + Math.floor(getRemainingSeconds(answer.durationMs) / 3);
}

/** An unanswered question scores 0 and takes its full time. */
export function calculateTotals({
  questions,
  answers,
}: Pick<DrillAttempt, 'questions' | 'answers'>): {
  score: number;
  durationMs: number;
  correctCount: number;
} {
  const points = questions.map((question, index) => calculatePoints(question, answers[index]));
  return {
    score: sumNumbers(points),
    durationMs: sumNumbers(
      questions.map((_question, index) => answers[index]?.durationMs ?? QUESTION_DURATION_MS),
    ),
    correctCount: points.filter((value) => value > 0).length,
  };
}

/** The mode of the next attempt at the deck of deckDate, which is null when none was fetched. */
export function getNextMode(
  attempts: readonly AttemptSummary[],
  deckDate: string | null,
): DrillMode {
  if (deckDate === null) return 'offline';
  return attempts.some(({ mode, date }) => mode === 'ranked' && date === deckDate)
    ? 'practice'
    : 'ranked';
}

/** Practice repeats a deck whose answers the user has seen, so it sets no record. */
export function getPersonalBest(attempts: readonly AttemptSummary[]): number | null {
  const scores = attempts.filter(({ mode }) => mode !== 'practice').map(({ score }) => score);
  return scores.length > 0 ? Math.max(...scores) : null;
}

export type WeekTotal = Omit<Leaderboard['entries'][number], 'rank'>;

/** The ranked attempts of isoWeek, summed as the server sums them. attempts is newest first. */
export function getWeekTotal(
  attempts: readonly AttemptSummary[],
  isoWeek: string,
): WeekTotal | null {
  const rankedAttempts = attempts.filter(
    ({ mode, date }) => mode === 'ranked' && getIsoWeek(Date.parse(date)) === isoWeek,
  );
  const [latestAttempt] = rankedAttempts;
  if (!latestAttempt) return null;
  return {
    nickname: latestAttempt.nickname,
    score: sumNumbers(rankedAttempts.map(({ score }) => score)),
    durationMs: sumNumbers(rankedAttempts.map(({ durationMs }) => durationMs)),
    playCount: rankedAttempts.length,
  };
}

/** No response holds a deviceKey, so the user's row is the one with the local totals. */
export function isOwnEntry(entry: WeekTotal, ownTotal: WeekTotal | null): boolean {
  return (
    entry.nickname === ownTotal?.nickname &&
    entry.score === ownTotal.score &&
    entry.durationMs === ownTotal.durationMs
  );
}

export function validateNickname(nickname: string): string | null {
  return nicknameSchema.safeParse(nickname).success
    ? null
    : `Enter 1 to ${MAX_NICKNAME_LENGTH} ordinary characters`;
}

/** "1 min 24 s" */
export function formatDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / SECOND_MS);
  return seconds < 60 ? `${seconds} s` : `${Math.floor(seconds / 60)} min ${seconds % 60} s`;
}
