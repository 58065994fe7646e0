import type { ReactNode } from 'react';

import type { Disposition } from '@/domain/animal';
import { type AnimalStatus, getStatusLabel } from '@/domain/animalStatus';
import type { Tone } from '@/theme/colors';

import { Pill } from './Pill';

const STATUS_TONES: Record<AnimalStatus, Tone> = {
  culled: 'solid',
  quarantine: 'warning',
  underTreatment: 'outlined',
  withdrawal: 'error',
  healthy: 'neutral',
};

export function StatusPill({
  status,
  disposition,
}: {
  status: AnimalStatus;
  disposition: Disposition;
}): ReactNode {
  return <Pill label={getStatusLabel(status, disposition)} tone={STATUS_TONES[status]} />;
}
