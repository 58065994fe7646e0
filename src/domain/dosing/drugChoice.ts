import type { Drug } from '@penside/contract';

import type { Assessment } from './assessment';
import { type DosingContext, getOtherTreatments, getSolePatient } from './context';
import {
  type DrugFields,
  EMPTY_DRUG_FIELDS,
  getRegimenFields,
  getRepeatFields,
  UNTYPED_PERIODS,
} from './draft';
import { formatRegimenName, type Periods } from './label';
import { removeDuplicates } from '../collections';
import { capitalizeText } from '../text';
import { DAY_MS } from '../time';
import { getDrugKey, type Treatment } from '../treatment';

// An older dose belongs to another illness, so its quarters and extralabel figures are not copied.
const OWN_USE_RETENTION_DAYS = 14;

export type DrugChoice = Pick<Treatment, 'drugId' | 'drugName'>;

interface ListedDrugChoice extends DrugChoice {
  key: string;
  label: string;
  description: string;
}

/** The user's recent drugs, then the rest of the formulary. */
export function listDrugChoices(
  drugs: readonly Drug[],
  latestDrugUses: readonly Treatment[],
): ListedDrugChoice[] {
  const formularyChoices = drugs.map(({ id, genericName }) => ({
    drugId: id,
    drugName: genericName,
  }));
  return removeDuplicates([...latestDrugUses, ...formularyChoices], getDrugKey).map(
    ({ drugId, drugName }) => {
      const drug = drugs.find(({ id }) => id === drugId);
      const description = drug ? formatRegimenName(drug) : 'Your last figures';
      return {
        drugId,
        drugName,
        key: getDrugKey({ drugId, drugName }),
        label: capitalizeText(drugName),
        description,
      };
    },
  );
}

/** The form's changes when choice replaces the drug in current. */
export function getChosenDrugFields(
  choice: DrugChoice,
  current: DrugChoice,
  context: DosingContext,
  latestDrugUses: readonly Treatment[],
): Partial<DrugFields> {
  const drug = context.drugs.find(({ id }) => id === choice.drugId) ?? null;
  const isSameDrug = (treatment: Treatment): boolean =>
    getDrugKey(treatment) === getDrugKey(choice);
  const latestUse = latestDrugUses.find(isSameDrug);
  const ownUse = getSolePatient(context)?.treatments.find(
    (treatment) =>
      isSameDrug(treatment) && context.now - treatment.givenAt < OWN_USE_RETENTION_DAYS * DAY_MS,
  );

  if (latestUse)
    return {
      ...getRepeatFields(ownUse ?? latestUse, drug, ownUse !== undefined),
      lotNumber: latestUse.lotNumber ?? '',
    };
  if (drug) return getRegimenFields(drug);
  // Figures that were typed before any drug was named are this drug's.
  if (current.drugName === '') return choice;
  const isRenaming = context.original !== null && current.drugId === null;
  return { ...(isRenaming ? UNTYPED_PERIODS : EMPTY_DRUG_FIELDS), ...choice };
}

/**
 * The periods that the user last typed for this drug, offered while the form's are blank. Those of
 * a label dose never suit an extralabel one, and extralabel ones suit only the same animal.
 */
export function findReusablePeriods(
  { values, deviations }: Assessment,
  context: DosingContext,
  latestDrugUses: readonly Treatment[],
): Periods | undefined {
  const hasBlankPeriod = values.meatDays === '' || (values.milkHours === '' && !values.isNotMilked);
  if (!hasBlankPeriod) return undefined;
  const isExtralabel = deviations.length > 0;
  const candidates = isExtralabel
    ? getOtherTreatments(getSolePatient(context), context)
    : latestDrugUses;
  const previous = candidates.find((treatment) => getDrugKey(treatment) === getDrugKey(values));
  return previous?.isExtralabel === isExtralabel && previous.milkHours !== null
    ? previous
    : undefined;
}
