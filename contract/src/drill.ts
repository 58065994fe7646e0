import { z } from 'zod';

import { isoWeekSchema } from './isoWeek';
import { questionSchema } from './question';
import { countCodePoints, hasControlCharacter } from './text';

export const DECK_SIZE = 12;
export const MAX_NICKNAME_LENGTH = 20;
export const MAX_DRILL_SCORE = 240;
export const MAX_DRILL_DURATION_MS = 360_000;

const deckQuestionSchema = questionSchema.extend({ order: z.int().min(1).max(DECK_SIZE) });
export type DeckQuestion = z.infer<typeof deckQuestionSchema>;

export const deckSchema = z.object({
  date: z.iso.date(),
  questions: z.array(deckQuestionSchema).length(DECK_SIZE),
});
export type Deck = z.infer<typeof deckSchema>;

export const nicknameSchema = z
  .string()
  .trim()
  .min(1, 'must not be empty')
  .refine(
    (nickname) => countCodePoints(nickname) <= MAX_NICKNAME_LENGTH,
    `must have at most ${MAX_NICKNAME_LENGTH} characters`,
  )
  .refine((nickname) => !hasControlCharacter(nickname), 'must not contain a control character')
  .describe(`1 to ${MAX_NICKNAME_LENGTH} characters with no control character. It is public.`);

export const drillResultSchema = z.strictObject({
  date: z.iso.date(),
  score: z.int().min(0).max(MAX_DRILL_SCORE),
  durationMs: z.int().min(0).max(MAX_DRILL_DURATION_MS),
  nickname: nicknameSchema,
  deviceKey: z.guid().toLowerCase(),
});
export type DrillResult = z.infer<typeof drillResultSchema>;

export const leaderboardSchema = z.object({
  week: isoWeekSchema,
  playerCount: z.int().nonnegative(),
  entries: z.array(
    z.object({
      rank: z.int().positive(),
      nickname: z.string(),
      score: z.int().nonnegative(),
      durationMs: z.int().nonnegative(),
      playCount: z.int().positive(),
    }),
  ),
});
export type Leaderboard = z.infer<typeof leaderboardSchema>;
