import { z } from 'zod';

import { bodySystemSchema } from './clinical';
import { contentIdSchema, contentTextSchema } from './contentFields';

const textListSchema = z.array(contentTextSchema).min(1);

/** The dose comes from the regimen drugId or, where the formulary has none, from doseRange. */
const treatmentClassSchema = z
  .object({
    class: contentTextSchema,
    drugId: contentIdSchema.nullable(),
    doseRange: contentTextSchema.nullable(),
    note: contentTextSchema.nullable(),
  })
  .refine(
    ({ drugId, doseRange }) => (drugId === null) !== (doseRange === null),
    'exactly one of drugId and doseRange must be set',
  );

export const monographSchema = z.object({
  id: contentIdSchema,
  bodySystem: bodySystemSchema,
  title: contentTextSchema,
  signs: textListSchema,
  differentials: z
    .array(z.object({ name: contentTextSchema, monographId: contentIdSchema.nullable() }))
    .min(1),
  diagnosis: textListSchema,
  samples: textListSchema,
  treatmentClasses: z.array(treatmentClassSchema).min(1),
  prevention: textListSchema,
  withdrawalNotes: contentTextSchema,
});
export type Monograph = z.infer<typeof monographSchema>;

export const protocolNoteSchema = z.object({
  id: contentIdSchema,
  monographId: contentIdSchema.nullable(),
  publishedAt: z.iso.datetime(),
  text: contentTextSchema,
});
export type ProtocolNote = z.infer<typeof protocolNoteSchema>;
