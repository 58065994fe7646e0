import { z } from 'zod';

import { contentIdSchema, contentTextSchema } from './contentFields';

const OPTION_COUNT = 4;

/** A question of the bank. A deck adds its order. */
export const questionSchema = z.object({
  id: contentIdSchema,
  stem: contentTextSchema,
  options: z.array(contentTextSchema).length(OPTION_COUNT),
  answerIndex: z
    .int()
    .min(0)
    .max(OPTION_COUNT - 1),
  explanation: contentTextSchema,
  monographId: contentIdSchema,
});
export type Question = z.infer<typeof questionSchema>;
