import type { Sex } from '../animal';

export interface AnimalProfile {
  sex: Sex;
  ageMonths: number | null;
  weightKg: number | null;
}

// Heavier than any veal or dairy calf, so it settles the calf classes when the age is unknown.
const MIN_GROWN_WEIGHT_KG = 400;

function isYoungerThan(months: number, { ageMonths }: AnimalProfile): boolean {
  return ageMonths !== null && ageMonths < months;
}

function hasOutgrown(months: number, { ageMonths, weightKg }: AnimalProfile): boolean {
  return ageMonths === null ? (weightKg ?? 0) >= MIN_GROWN_WEIGHT_KG : ageMonths >= months;
}

interface AnimalClassDefinition {
  question: string;
  /** Whether the record alone shows that the animal is not of this class. */
  isRuledOut: (profile: AnimalProfile) => boolean;
}

function defineFemaleClass(question: string, minAgeMonths: number): AnimalClassDefinition {
  return {
    question,
    isRuledOut: (profile) => profile.sex !== 'F' || isYoungerThan(minAgeMonths, profile),
  };
}

function defineCalfClass(question: string, maxAgeMonths: number): AnimalClassDefinition {
  return { question, isRuledOut: (profile) => hasOutgrown(maxAgeMonths, profile) };
}

/** The classes of cattle that labels name. The user is asked about one that is not ruled out. */
export const ANIMAL_CLASSES = {
  lactatingDairy: defineFemaleClass('A dairy cow in milk?', 16),
  dryDairy: defineFemaleClass('A dry dairy cow, or drying off today?', 16),
  dairyOver20Months: defineFemaleClass('A dairy female, 20 months or older?', 20),
  dairyHeiferOver20Months: defineFemaleClass('A dairy heifer, 20 months or older?', 20),
  dairyOfBreedingAge: defineFemaleClass('A dairy female of breeding age?', 9),
  dairyProduction: defineFemaleClass('Kept or raised for dairy?', 0),
  earlyPregnancy: defineFemaleClass('Bred or with a bull in the last 45 days?', 6),
  calf: defineCalfClass('A calf?', 12),
  vealCalf: defineCalfClass('A calf raised for veal?', 12),
  dairyCalf: defineCalfClass('A dairy calf?', 12),
  beefCalfUnder2Months: defineCalfClass('A beef calf under 2 months?', 2),
  preruminatingCalf: defineCalfClass('A calf that is not ruminating yet?', 8),
  breedingBull: {
    question: 'A breeding bull over a year old?',
    isRuledOut: (profile) => profile.sex !== 'M' || isYoungerThan(12, profile),
  },
  pastureCattle: { question: 'Kept on pasture?', isRuledOut: () => false },
} satisfies Record<string, AnimalClassDefinition>;

export type AnimalClass = keyof typeof ANIMAL_CLASSES;
