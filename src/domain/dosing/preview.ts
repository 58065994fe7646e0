import type { Assessment } from './assessment';
import { type DosingContext, getOtherTreatments } from './context';
import type { PatientDose } from './patientDose';
import { createPeriodSchemas } from './treatmentSchema';
import { parseDecimal } from '../decimal';
import type { TimeFormat } from '../timeFormat';
import { getRetainedCalving } from '../treatment';
import {
  getTreatmentHold,
  getWithdrawal,
  type Product,
  type WithdrawalTreatment,
} from '../withdrawal';
import {
  describeTreatmentHold,
  formatOwnPeriodLabel,
  type TreatmentHoldText,
} from '../withdrawalText';

const UNKNOWN_ANIMAL = { sex: 'F', disposition: 'inHerd' } as const;

/** What the unsaved dose would mean for product, or null while its period is blank or invalid. */
export function previewHold(
  product: Product,
  { values, doses }: Assessment,
  context: DosingContext,
  format: TimeFormat,
): TreatmentHoldText | null {
  const schemas = createPeriodSchemas(values);
  const milkHours = schemas.milkHours.safeParse(values.milkHours);
  const minDryDays = schemas.minDryDays.safeParse(values.minDryDays);
  const meatDays = schemas.meatDays.safeParse(values.meatDays);
  if (product === 'milk' ? !milkHours.success || !minDryDays.success : !meatDays.success)
    return null;

  // The period of the other product is not read, so a blank one can stand as any value.
  const periods = {
    milkHours: milkHours.data ?? null,
    minDryDays: minDryDays.data ?? null,
    meatDays: meatDays.data ?? 0,
  };
  const givenAt = values.givenAt ?? context.now;
  const calvedAt =
    context.original && getRetainedCalving(context.original, { ...periods, givenAt });

  function previewDose({ patient, continuedDose }: PatientDose): TreatmentHoldText {
    const plannedDoseCount =
      continuedDose?.remainingDoseCount ?? parseDecimal(values.doseCount) ?? 1;
    const remainingDoseCount = context.original?.remainingDoseCount ?? plannedDoseCount - 1;
    const dose: WithdrawalTreatment = {
      id: '',
      drugName: values.drugName,
      givenAt,
      calvedAt,
      remainingDoseCount,
      ...periods,
    };
    const otherDoses = getOtherTreatments(patient, context).map((other) =>
      other.courseId === continuedDose?.courseId ? { ...other, remainingDoseCount } : other,
    );
    const animal = patient?.animal ?? UNKNOWN_ANIMAL;
    const withdrawal = getWithdrawal(animal, [dose, ...otherDoses], format.now);
    return describeTreatmentHold(
      product,
      getTreatmentHold(animal, dose, product, format.now),
      withdrawal[product],
      format,
    );
  }

  const [firstDose, secondDose] = doses;
  if (!firstDose) return null;
  if (!secondDose) return previewDose(firstDose);

  // Animals of a group differ in their other treatments, so the line describes this dose alone.
  const text = previewDose({ ...firstDose, patient: null, continuedDose: null });
  return text.countdown ? { ...text, label: formatOwnPeriodLabel(product) } : text;
}
