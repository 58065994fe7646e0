import { z } from 'zod';

export const BODY_SYSTEMS = [
  'respiratory',
  'digestive',
  'reproductive',
  'lameness',
  'mastitis',
  'metabolic',
  'parasitic',
] as const;
export const bodySystemSchema = z.enum(BODY_SYSTEMS);
export type BodySystem = z.infer<typeof bodySystemSchema>;

/** A case or a diagnosis can lie outside the seven body systems; a monograph cannot. */
export const CASE_SYSTEMS = [...BODY_SYSTEMS, 'other'] as const;
export type CaseSystem = (typeof CASE_SYSTEMS)[number];

export const SEVERITIES = ['mild', 'moderate', 'severe'] as const;
export const severitySchema = z.enum(SEVERITIES);
export type Severity = z.infer<typeof severitySchema>;
