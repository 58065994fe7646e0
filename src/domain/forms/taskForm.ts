import { z } from 'zod';

import { createRequiredTextSchema } from './fieldSchemas';

export const taskFormSchema = z.object({
  title: createRequiredTextSchema('Say what needs doing'),
  dueAt: z.number(),
  animal: z.object({ id: z.string(), tag: z.string() }).nullable(),
});
export type TaskInput = z.infer<typeof taskFormSchema>;
