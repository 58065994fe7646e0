import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { filterByProduct, getHeldAnimals, getMilkNoticeAnimals } from '@/domain/herdWithdrawals';
import { formatInteger } from '@/domain/text';
import { useHerdWithdrawals } from '@/hooks/WithdrawalsProvider';
import type { Navigation } from '@/navigation/types';
import { type Tone, TONES } from '@/theme/colors';

function getTone(heldCount: number, noticeCount: number): Tone {
  if (heldCount > 0) return 'withdrawal';
  return noticeCount > 0 ? 'warning' : 'success';
}

export function DoNotShipCard(): ReactNode {
  const navigation = useNavigation<Navigation>();
  const withdrawals = useHerdWithdrawals();
  const heldAnimals = getHeldAnimals(withdrawals);
  const heldCount = heldAnimals.length;
  const noticeCount = getMilkNoticeAnimals(withdrawals).length;
  const tone = getTone(heldCount, noticeCount);
  const color = TONES[tone].content;

  const title =
    heldCount > 0
      ? `${heldCount === 1 ? 'animal' : 'animals'} must not ship`
      : 'No active withdrawals';
  const milkCount = formatInteger(filterByProduct(heldAnimals, 'milk').length);
  const meatCount = formatInteger(filterByProduct(heldAnimals, 'meat').length);

  return (
    <Touchable onPress={() => navigation.navigate('DoNotShip')}>
      <Card tone={tone}>
        <Row gap="md">
          {heldCount > 0 && (
            <Text variant={heldCount < 100 ? 'display' : 'metric'} color={color}>
              {formatInteger(heldCount)}
            </Text>
          )}
          <Column fill>
            <Text variant="lead" color={color}>
              {title}
            </Text>
            {heldCount > 0 && (
              <Text
                variant="meta"
                color={color}
              >{`${milkCount} held for milk · ${meatCount} for meat`}</Text>
            )}
            {noticeCount > 0 && (
              <Text
                variant="meta"
                color={color}
              >{`${formatInteger(noticeCount)} with no milk time`}</Text>
            )}
          </Column>
          <Icon name="chevron-right" color={color} />
        </Row>
      </Card>
    </Touchable>
  );
}
