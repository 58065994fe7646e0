import type { Disposition } from './animal';

export interface AnimalFacts {
  isCulled: boolean;
  isQuarantined: boolean;
  openCaseCount: number;
  isInWithdrawal: boolean;
}

export const ANIMAL_STATUS_LABELS = {
  underTreatment: 'Under treatment',
  quarantine: 'Quarantine',
  withdrawal: 'Active withdrawal',
  healthy: 'Healthy',
  culled: 'Culled',
};
export type AnimalStatus = keyof typeof ANIMAL_STATUS_LABELS;

export function getAnimalStatus(facts: AnimalFacts): AnimalStatus {
  if (facts.isCulled) return 'culled';
  if (facts.isQuarantined) return 'quarantine';
  if (facts.openCaseCount > 0) return 'underTreatment';
  return facts.isInWithdrawal ? 'withdrawal' : 'healthy';
}

export function getStatusLabel(status: AnimalStatus, disposition: Disposition): string {
  return disposition === 'died' ? 'Died' : ANIMAL_STATUS_LABELS[status];
}
