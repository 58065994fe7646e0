import { DRUGS } from '@penside/content';

import { calculateDoseVolumeMl, isDosedByWeight } from '@/domain/dose';
import { getLabelPeriods } from '@/domain/dosing/label';
import { QUARTERS, type Treatment } from '@/domain/treatment';

/** The fields of a label dose of the regimen drugId. */
export function getRegimenDose(drugId: string, weightKg: number | null): Partial<Treatment> {
  const drug = DRUGS.find(({ id }) => id === drugId);
  const { meatDays = null, ...milkPeriods } = drug ? getLabelPeriods(drug) : {};
  if (!drug || meatDays === null) throw new RangeError(`drugId ${drugId} has no label meat period`);

  const isTube = drug.dose.unit === 'tube/quarter';
  const quarterCount = drug.milk.kind === 'dryCow' ? QUARTERS.length : 1;
  const figures = {
    doseUnit: drug.dose.unit,
    dose: drug.dose.max,
    concentration: isTube ? null : drug.concentration,
    weightKg: isDosedByWeight(drug.dose.unit) ? weightKg : null,
  };
  return {
    ...figures,
    ...milkPeriods,
    meatDays,
    drugId,
    drugName: drug.genericName,
    volumeMl: calculateDoseVolumeMl(figures),
    quarters: isTube ? QUARTERS.slice(0, quarterCount) : [],
    route: drug.route,
    site: drug.site ?? (drug.route === 'IM' || drug.route === 'SC' ? 'Neck' : null),
  };
}
