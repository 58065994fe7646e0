import { z } from 'zod';

import { contentIdSchema, contentTextSchema } from './contentFields';

export const ROUTES = ['IV', 'IM', 'SC', 'oral', 'intramammary', 'topical'] as const;
const routeSchema = z.enum(ROUTES);
export type Route = z.infer<typeof routeSchema>;

export const DOSE_UNITS = [
  'mg/kg',
  'IU/kg',
  'mg/animal',
  'mcg/animal',
  'IU/animal',
  'mL/animal',
  'tube/quarter',
] as const;
export type DoseUnit = (typeof DOSE_UNITS)[number];

export const RESTRICTIONS = [
  'abortifacient',
  'calvesOnly',
  'dryCowsOnly',
  'earSiteOnly',
  'extralabelProhibited',
  'extralabelProhibitedInLactatingDairy',
  'extralabelRestricted',
  'fatalIfIntraArterial',
  'fatalIfIntravenous',
  'humanInjectionHazard',
  'humanSkinAbsorptionHazard',
  'intravenousOnly',
  'lactatingCowsOnly',
  'meatPeriodDependsOnDoseCount',
  'noWithdrawalEstablishedForPreruminatingCalves',
  'notForBeefCalvesUnder2Months',
  'notForBreedingBullsOver1Year',
  'notForDairyCalves',
  'notForDairyHeifersOver20Months',
  'notForDairyOfBreedingAge',
  'notForDairyOver20Months',
  'notForDairyProduction',
  'notForDryDairyCows',
  'notForRuminatingCattle',
  'notForVealCalves',
  'notInFirst45DaysOfPregnancy',
  'pastureCattleOnly',
  'routeVariesByProduct',
  'singleDoseOnly',
  'slowIntravenous',
  'stopBy48HoursAfterCalving',
  'tubeFedSafetySyringeOnly',
] as const;
export type Restriction = (typeof RESTRICTIONS)[number];

const positiveNumberSchema = z.number().positive();
const periodSchema = z.int().nonnegative();

/** `hours: 0` means that the source states no period is needed; `notStated` means unknown. */
const milkLabelSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('hours'), hours: periodSchema }),
  z.object({ kind: z.literal('notStated') }),
  z.object({ kind: z.literal('notForLactatingDairy') }),
  z.object({ kind: z.literal('dryCow'), minDryDays: periodSchema, postCalvingHours: periodSchema }),
]);

const meatLabelSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('days'), days: periodSchema }),
  z.object({ kind: z.literal('notStated') }),
]);

/** One labelled regimen of one product. A null figure is one that the source does not state. */
export const drugSchema = z.object({
  id: contentIdSchema,
  genericName: contentTextSchema,
  /** Distinguishes regimens with the same genericName, such as "200 mg/mL, single dose". */
  regimenName: contentTextSchema,
  brandNames: z.array(contentTextSchema),
  /** Active moieties without the salt. Doses that share one count toward the same dose limit. */
  ingredients: z.array(contentTextSchema).min(1),
  drugClass: contentTextSchema,
  /** In the amount unit of dose.unit (mg, mcg or IU) per mL; mg per tube for tube/quarter. */
  concentration: positiveNumberSchema.nullable(),
  /** The strengths that a powder can be reconstituted to, when concentration is null. */
  concentrationOptions: z.array(positiveNumberSchema),
  route: routeSchema,
  alternateRoutes: z.array(routeSchema),
  site: contentTextSchema.nullable(),
  dose: z
    .object({
      min: positiveNumberSchema,
      max: positiveNumberSchema,
      loading: positiveNumberSchema.nullable(),
      unit: z.enum(DOSE_UNITS),
      labelText: contentTextSchema,
    })
    .refine(({ min, max }) => min <= max, 'dose.min must not exceed dose.max'),
  intervalHours: z.int().positive().nullable(),
  doseCountMin: z.int().positive().nullable(),
  doseCountMax: z.int().positive().nullable(),
  maxMlPerSite: positiveNumberSchema.nullable(),
  maxMlPerSiteSmallCalf: positiveNumberSchema.nullable(),
  milk: milkLabelSchema,
  meat: meatLabelSchema,
  restrictions: z.array(z.enum(RESTRICTIONS)),
  indications: z.array(contentTextSchema),
  notes: z.array(contentTextSchema),
  source: z.object({ citation: contentTextSchema, editionNotBefore: z.iso.date() }),
  additionalCitations: z.array(contentTextSchema),
});
export type Drug = z.infer<typeof drugSchema>;
