import type { ReactNode } from 'react';

import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  items: readonly string[];
  variant?: 'body' | 'meta';
}

export function BulletList({ items, variant }: Props): ReactNode {
  return items.map((item) => (
    <Row key={item} align="flex-start">
      <Text variant={variant} weight="semibold" aria-hidden>
        •
      </Text>
      <Column fill>
        <Text variant={variant}>{item}</Text>
      </Column>
    </Row>
  ));
}
