import { z } from 'zod';

import bcsGuide from '../data/bcs-guide.json';

/** One quarter point of the five-point dairy body condition scale. */
const bcsGuideEntrySchema = z.object({
  score: z.number().min(1).max(5).multipleOf(0.25),
  title: z.string().min(1),
  look: z.string().min(1),
  feel: z.string().min(1),
});
export type BcsGuideEntry = z.infer<typeof bcsGuideEntrySchema>;

export const BCS_GUIDE: BcsGuideEntry[] = bcsGuideEntrySchema.array().parse(bcsGuide);
