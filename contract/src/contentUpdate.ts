import { z } from 'zod';

import { drugSchema } from './drug';
import { monographSchema, protocolNoteSchema } from './monograph';

const revisionShape = { version: z.int().positive(), isRetired: z.boolean() };

export const contentUpdateSchema = z.object({
  version: z.int().nonnegative(),
  monographs: z.array(monographSchema.extend(revisionShape)),
  protocolNotes: z.array(protocolNoteSchema.extend(revisionShape)),
  drugs: z.array(drugSchema.extend(revisionShape)),
});
export type ContentUpdate = z.infer<typeof contentUpdateSchema>;
