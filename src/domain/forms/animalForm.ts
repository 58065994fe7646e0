import { z } from 'zod';

import {
  createMeasurementSchema,
  createPastDateSchema,
  createRequiredTextSchema,
  optionalNumberSchema,
  optionalTextSchema,
} from './fieldSchemas';
import {
  type Animal,
  getAgeMonths,
  MAX_AGE_MONTHS,
  type MeasuredAnimal,
  parseEid,
  SEXES,
  UNASSIGNED_PEN,
  WEIGHT_RANGE_KG,
} from '../animal';
import { formatDecimalInput } from '../decimal';
import { getSearchKey } from '../text';
import { type CalendarDate, getLocalDate } from '../time';
import { formatMeasurement, type WeightUnit } from '../units';

export const animalFormValuesSchema = z.object({
  tag: z.string(),
  eid: z.string(),
  name: z.string(),
  breed: z.string(),
  sex: z.enum(SEXES),
  birthDate: z.string().nullable(),
  approxAgeMonths: z.string(),
  penGroup: z.string(),
  weight: z.string(),
  bcs: z.number().nullable(),
  photoFileName: z.string().nullable(),
  /** A picked photo that replaces photoFileName on save. */
  newPhotoUri: z.string().nullable(),
});
export type AnimalFormValues = z.infer<typeof animalFormValuesSchema>;

// Female is the safe default: only a female keeps the notice of a missing milk time.
export const EMPTY_ANIMAL_FORM: AnimalFormValues = {
  tag: '',
  eid: '',
  name: '',
  breed: '',
  sex: 'F',
  birthDate: null,
  approxAgeMonths: '',
  penGroup: '',
  weight: '',
  bcs: null,
  photoFileName: null,
  newPhotoUri: null,
};

function getApproximateAge(animal: Animal, today: CalendarDate): number | null {
  return animal.birthDate === null ? getAgeMonths(animal, today) : null;
}

/** An empty form for another animal of the same pen, sex and breed. */
export function getNextAnimalFormValues({ penGroup, sex, breed }: Animal): AnimalFormValues {
  return {
    ...EMPTY_ANIMAL_FORM,
    sex,
    breed: breed ?? '',
    penGroup: penGroup === UNASSIGNED_PEN ? '' : penGroup,
  };
}

export function getAnimalFormValues(
  animal: MeasuredAnimal,
  weightUnit: WeightUnit,
  today: CalendarDate,
): AnimalFormValues {
  return {
    ...getNextAnimalFormValues(animal),
    tag: animal.tag,
    eid: animal.eid ?? '',
    name: animal.name ?? '',
    birthDate: animal.birthDate,
    approxAgeMonths: formatDecimalInput(getApproximateAge(animal, today)),
    weight: formatMeasurement(animal.latestWeight?.value ?? null, weightUnit),
    bcs: animal.latestBcs?.value ?? null,
    photoFileName: animal.photoFileName,
    newPhotoUri: null,
  };
}

export interface AnimalInput extends Pick<
  Animal,
  | 'tag'
  | 'eid'
  | 'name'
  | 'breed'
  | 'sex'
  | 'birthDate'
  | 'approxAgeMonths'
  | 'penGroup'
  | 'weightKg'
  | 'bcs'
  | 'photoFileName'
> {
  newPhotoUri: string | null;
}

const AGE_MESSAGE = `Enter whole months, up to ${MAX_AGE_MONTHS}`;

export function createAnimalFormSchema(
  original: MeasuredAnimal | null,
  weightUnit: WeightUnit,
  now: number,
): z.ZodType<AnimalInput> {
  return animalFormValuesSchema
    .extend({
      tag: createRequiredTextSchema('Enter the ear tag').refine(
        (tag) => getSearchKey(tag) !== '',
        'A tag needs a letter or a digit',
      ),
      eid: z
        .string()
        .refine((text) => text.trim() === '' || parseEid(text) !== null, 'An EID has 15 digits')
        .transform(parseEid),
      name: optionalTextSchema,
      breed: optionalTextSchema,
      birthDate: createPastDateSchema(now).nullable(),
      approxAgeMonths: optionalNumberSchema.pipe(
        z.int(AGE_MESSAGE).max(MAX_AGE_MONTHS, AGE_MESSAGE).nullable(),
      ),
      weight: createMeasurementSchema(WEIGHT_RANGE_KG, weightUnit, original?.latestWeight?.value),
    })
    .transform(({ weight, ...fields }) => ({ ...fields, weightKg: weight }));
}

type DatedFields = Pick<
  Animal,
  'approxAgeMonths' | 'ageEnteredOn' | 'weightKg' | 'weightAt' | 'bcs' | 'bcsAt'
>;

/** A value that the user changed is dated now. An unchanged one keeps its stored value and date. */
export function getDatedFields(
  { approxAgeMonths, weightKg, bcs }: Pick<Animal, 'approxAgeMonths' | 'weightKg' | 'bcs'>,
  original: MeasuredAnimal | null,
  now: number,
): DatedFields {
  const today = getLocalDate(now);
  const age =
    original && approxAgeMonths === getApproximateAge(original, today)
      ? original
      : { approxAgeMonths, ageEnteredOn: approxAgeMonths === null ? null : today };
  const weight =
    original && weightKg === original.latestWeight?.value
      ? original
      : { weightKg, weightAt: weightKg === null ? null : now };
  const score =
    original && bcs === original.latestBcs?.value
      ? original
      : { bcs, bcsAt: bcs === null ? null : now };
  return {
    approxAgeMonths: age.approxAgeMonths,
    ageEnteredOn: age.ageEnteredOn,
    weightKg: weight.weightKg,
    weightAt: weight.weightAt,
    bcs: score.bcs,
    bcsAt: score.bcsAt,
  };
}
