import type { Drug, Restriction } from '@penside/contract';

import type { AnimalClass } from './animalClasses';

interface RestrictionRule {
  text: string;
  /** The label excludes animals of this class. */
  excludes?: AnimalClass;
  /** The label covers only animals of this class. */
  requires?: AnimalClass;
}

const RESTRICTION_RULES: Record<Restriction, RestrictionRule> = {
  abortifacient: { text: 'Can cause abortion or start calving' },
  calvesOnly: { text: 'For calves only', requires: 'calf' },
  dryCowsOnly: { text: 'For dry cows only', requires: 'dryDairy' },
  earSiteOnly: { text: 'Inject at the ear only' },
  extralabelProhibited: { text: 'US law prohibits any extralabel use' },
  extralabelProhibitedInLactatingDairy: { text: 'US law prohibits extralabel use in dairy cows' },
  extralabelRestricted: { text: 'US law prohibits another dose, route, frequency or duration' },
  fatalIfIntraArterial: { text: 'Injection into an artery can kill the animal' },
  fatalIfIntravenous: { text: 'Injection into a vein kills the animal' },
  humanInjectionHazard: { text: 'Accidental self-injection can kill a person' },
  humanSkinAbsorptionHazard: { text: 'Absorbed through skin: a danger in pregnancy or asthma' },
  intravenousOnly: { text: 'IV only' },
  lactatingCowsOnly: { text: 'For cows in milk only', requires: 'lactatingDairy' },
  meatPeriodDependsOnDoseCount: { text: 'More doses mean a longer meat time' },
  noWithdrawalEstablishedForPreruminatingCalves: {
    text: 'No withdrawal time is established for preruminating calves',
    excludes: 'preruminatingCalf',
  },
  notForBeefCalvesUnder2Months: {
    text: 'Not for beef calves under 2 months',
    excludes: 'beefCalfUnder2Months',
  },
  notForBreedingBullsOver1Year: {
    text: 'Not for breeding bulls over a year old',
    excludes: 'breedingBull',
  },
  notForDairyCalves: { text: 'Not for dairy calves', excludes: 'dairyCalf' },
  notForDairyHeifersOver20Months: {
    text: 'Not for dairy heifers 20 months or older',
    excludes: 'dairyHeiferOver20Months',
  },
  notForDairyOfBreedingAge: {
    text: 'Not for dairy females of breeding age',
    excludes: 'dairyOfBreedingAge',
  },
  notForDairyOver20Months: {
    text: 'Not for dairy females 20 months or older',
    excludes: 'dairyOver20Months',
  },
  notForDairyProduction: { text: 'Not for cattle intended for dairy', excludes: 'dairyProduction' },
  notForDryDairyCows: { text: 'Not for dry dairy cows', excludes: 'dryDairy' },
  notForRuminatingCattle: { text: 'Not for ruminating cattle', requires: 'preruminatingCalf' },
  notForVealCalves: { text: 'Not for veal calves', excludes: 'vealCalf' },
  notInFirst45DaysOfPregnancy: {
    text: 'Not in the first 45 days of pregnancy',
    excludes: 'earlyPregnancy',
  },
  pastureCattleOnly: { text: 'For cattle on pasture only', requires: 'pastureCattle' },
  routeVariesByProduct: { text: 'The approved route differs by maker' },
  singleDoseOnly: { text: 'One dose only' },
  slowIntravenous: { text: 'Give IV slowly' },
  stopBy48HoursAfterCalving: { text: 'Stop by 48 hours after calving' },
  tubeFedSafetySyringeOnly: { text: 'Use only a tube-fed safety syringe' },
};

const NOT_IN_MILK_RULE: RestrictionRule = {
  text: 'Not for dairy cows in milk',
  excludes: 'lactatingDairy',
};

// Each of these covers every cow in milk, so the narrower question would be asked twice.
const WIDER_DAIRY_RESTRICTIONS: Restriction[] = [
  'notForDairyOver20Months',
  'notForDairyOfBreedingAge',
  'notForDairyProduction',
];

export function getRestrictionRules({ restrictions, milk }: Drug): RestrictionRule[] {
  const rules = restrictions.map((restriction) => RESTRICTION_RULES[restriction]);
  const hasWiderRule = restrictions.some((restriction) =>
    WIDER_DAIRY_RESTRICTIONS.includes(restriction),
  );
  return milk.kind === 'notForLactatingDairy' && !hasWiderRule
    ? [NOT_IN_MILK_RULE, ...rules]
    : rules;
}
