import { z } from 'zod';

import { collapseWhitespace, getIdentityKey } from './text';
import { type CalendarDate, calendarDateSchema, countMonthsBetween, instantSchema } from './time';

export const SEXES = ['F', 'M', 'steer'] as const;
export type Sex = (typeof SEXES)[number];
export const SEX_LABELS: Record<Sex, string> = { F: 'Female', M: 'Male', steer: 'Steer' };

export const UNASSIGNED_PEN = 'Unassigned';
export const WEIGHT_RANGE_KG = { min: 20, max: 1500 };
export const BCS_RANGE = { min: 1, max: 5, step: 0.25 };
export const MAX_AGE_MONTHS = 360;
export const MAX_TAG_LENGTH = 30;
/** Applies to an animal's name, breed and pen. */
export const MAX_NAME_LENGTH = 60;

export const COMMON_BREEDS = [
  'Holstein',
  'Jersey',
  'Angus',
  'Hereford',
  'Crossbred',
  'Ayrshire',
  'Brahman',
  'Brown Swiss',
  'Charolais',
  'Gelbvieh',
  'Guernsey',
  'Limousin',
  'Red Angus',
  'Shorthorn',
  'Simmental',
  'Wagyu',
];

export const idSchema = z.string().min(1);
export const weightKgSchema = z.number().min(WEIGHT_RANGE_KG.min).max(WEIGHT_RANGE_KG.max);
export const bcsSchema = z.number().min(BCS_RANGE.min).max(BCS_RANGE.max);

export const animalSchema = z
  .object({
    id: idSchema,
    tag: z.string().regex(/\S/),
    eid: z
      .string()
      .regex(/^\d{15}$/)
      .nullable(),
    name: z.string().nullable(),
    breed: z.string().nullable(),
    sex: z.enum(SEXES),
    birthDate: calendarDateSchema.nullable(),
    /** The age on ageEnteredOn. */
    approxAgeMonths: z.int().nonnegative().nullable(),
    ageEnteredOn: calendarDateSchema.nullable(),
    penGroup: z.string().regex(/\S/),
    /** The weight that was typed or imported. An examination may hold a newer one. */
    weightKg: weightKgSchema.nullable(),
    weightAt: instantSchema.nullable(),
    bcs: bcsSchema.nullable(),
    bcsAt: instantSchema.nullable(),
    photoFileName: z.string().nullable(),
    isQuarantined: z.boolean(),
    disposition: z.enum(['inHerd', 'culled', 'died']),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .refine((animal) => animal.birthDate === null || animal.approxAgeMonths === null, {
    path: ['birthDate'],
  })
  .refine((animal) => (animal.approxAgeMonths === null) === (animal.ageEnteredOn === null), {
    path: ['ageEnteredOn'],
  })
  .refine((animal) => (animal.weightKg === null) === (animal.weightAt === null), {
    path: ['weightAt'],
  })
  .refine((animal) => (animal.bcs === null) === (animal.bcsAt === null), { path: ['bcsAt'] });
export type Animal = z.infer<typeof animalSchema>;
export type Disposition = Animal['disposition'];

/** The fields that lists show and that withdrawal depends on. */
export type AnimalSummary = Pick<
  Animal,
  'id' | 'tag' | 'name' | 'penGroup' | 'sex' | 'disposition'
>;

export interface Measurement {
  value: number;
  at: number;
  /** Typed for a dose, not recorded for the animal. */
  isEstimate?: boolean;
}

/** An animal with its newest weight and score, whether typed or examined. */
export interface MeasuredAnimal extends Animal {
  latestWeight: Measurement | null;
  latestBcs: Measurement | null;
}

/** An animal that died counts as culled. */
export function isCulled({ disposition }: Pick<Animal, 'disposition'>): boolean {
  return disposition !== 'inHerd';
}

export function getAgeMonths(
  animal: Pick<Animal, 'birthDate' | 'approxAgeMonths' | 'ageEnteredOn'>,
  date: CalendarDate,
): number | null {
  const startDate = animal.birthDate ?? animal.ageEnteredOn;
  if (startDate === null) return null;
  return Math.max(0, (animal.approxAgeMonths ?? 0) + countMonthsBetween(startDate, date));
}

/** "4 y 2 mo", or "about 9 mo" for an approximate age. */
export function formatAge(animal: Animal, today: CalendarDate): string | null {
  const months = getAgeMonths(animal, today);
  if (months === null) return null;
  const age = months < 24 ? `${months} mo` : `${Math.floor(months / 12)} y ${months % 12} mo`;
  return animal.birthDate === null ? `about ${age}` : age;
}

/** The 15 digits of text as a reader types it, such as "LA 982 000123457788". */
export function parseEid(text: string): string | null {
  return /^[a-z]{0,3}(\d{15})$/i.exec(text.replace(/[\s._-]/g, ''))?.[1] ?? null;
}

/** The pen in pens that typedPen names, or else typedPen as a new pen. */
export function resolvePen(typedPen: string, pens: readonly string[]): string {
  const key = getIdentityKey(typedPen);
  if (key === '') return UNASSIGNED_PEN;
  const existingPen = [UNASSIGNED_PEN, ...pens].find((pen) => getIdentityKey(pen) === key);
  return existingPen ?? collapseWhitespace(typedPen);
}

/** Sets one field of several animals. */
export type AnimalChange = { animalIds: readonly string[] } & (
  | { field: 'penGroup'; value: string }
  | { field: 'isQuarantined'; value: boolean }
  | { field: 'disposition'; value: Disposition }
);
