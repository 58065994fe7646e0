import type { Drug } from '@penside/contract';

import type { Settings } from '../settings';
import type { TrackedTreatment } from '../treatment';
import type { Patient } from './patient';

export interface DosingContext {
  /** Empty in the calculator until an animal is chosen; several for a group treatment. */
  patients: readonly Patient[];
  drugs: readonly Drug[];
  /** The treatment that is being edited. */
  original: TrackedTreatment | null;
  settings: Pick<Settings, 'weightUnit' | 'labelRegion'>;
  now: number;
}

export function getSolePatient({ patients }: Pick<DosingContext, 'patients'>): Patient | null {
  return patients.length === 1 ? (patients[0] ?? null) : null;
}

export function getOtherTreatments(
  patient: Patient | null,
  { original }: DosingContext,
): TrackedTreatment[] {
  return patient?.treatments.filter(({ id }) => id !== original?.id) ?? [];
}
