import type { ReactNode } from 'react';

import { Circle } from './Circle';
import { Icon } from './Icon';

const RING_WIDTH = 2;

export function CheckCircle({
  isChecked,
  size = 26,
}: {
  isChecked: boolean;
  size?: number;
}): ReactNode {
  return (
    <Circle size={size} color={isChecked ? 'textPrimary' : 'outline'}>
      {isChecked ? (
        <Icon name="check" size={Math.min(24, size - 8)} color="background" />
      ) : (
        <Circle size={size - 2 * RING_WIDTH} color="background" />
      )}
    </Circle>
  );
}
