import type { ReactNode } from 'react';

import type { Product } from '@/domain/withdrawal';
import type { HoldText } from '@/domain/withdrawalText';

import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export const PRODUCT_ICONS = { milk: 'water', meat: 'food-steak' } as const;

interface Props {
  product: Product;
  text: HoldText;
  isRestricting: boolean;
}

export function HoldLine({ product, text, isRestricting }: Props): ReactNode {
  return (
    <Row accessible>
      <Icon name={PRODUCT_ICONS[product]} size={20} color={isRestricting ? 'error' : 'textHint'} />
      <Row fill wrap justify="space-between">
        <Column style={{ flexShrink: 1 }}>
          <Text variant="meta">{text.label}</Text>
          <Text variant="meta" weight="semibold">
            {text.value}
          </Text>
        </Column>
        {text.countdown && (
          <Text variant="lead" color="error">
            {text.countdown}
          </Text>
        )}
      </Row>
    </Row>
  );
}
