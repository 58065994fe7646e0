import type { ReactNode } from 'react';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import type { Change } from '@/domain/examination';

const DIRECTION_LABELS = { up: 'Up', down: 'Down', none: 'No change' };

export function ChangeText({ change: { direction, text } }: { change: Change }): ReactNode {
  return (
    <Row gap="none" accessible role="img" aria-label={`${DIRECTION_LABELS[direction]}: ${text}`}>
      {direction !== 'none' && <Icon name={`arrow-${direction}`} size={18} />}
      <Text weight="semibold">{text}</Text>
    </Row>
  );
}
