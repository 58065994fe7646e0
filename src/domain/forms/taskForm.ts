import { z } from 'zod';

import { createRequiredTextSchema } from './fieldSchemas';
import type { ListedTask } from '../task';
import { getLocalDateTime } from '../time';

export const taskFormSchema = z.object({
  title: createRequiredTextSchema('Say what needs doing'),
  dueAt: z.number(),
  animal: z.object({ id: z.string(), tag: z.string() }).nullable(),
});
export type TaskInput = z.infer<typeof taskFormSchema>;

/** A new task is due at the next full hour. */
export function getTaskFormValues(original: ListedTask | null, now: number): TaskInput {
  return {
    title: original?.title ?? '',
    dueAt: original?.dueAt ?? getLocalDateTime(now).plus({ hours: 1 }).startOf('hour').toMillis(),
    animal:
      original?.animalId && original.tag ? { id: original.animalId, tag: original.tag } : null,
  };
}
