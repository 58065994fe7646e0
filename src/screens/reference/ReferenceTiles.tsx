import { BODY_SYSTEMS } from '@penside/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BodySystemIcon } from '@/components/BodySystemIcon';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { MetaText, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsNarrow } from '@/components/useIsNarrow';
import { capitalizeText } from '@/domain/text';
import { useReference } from '@/hooks/reference';
import type { Navigation } from '@/navigation/types';
import { SPACING } from '@/theme/metrics';

const MIN_TWO_COLUMN_WIDTH = 310;

interface TileProps {
  icon: ReactNode;
  label: string;
  count: number;
  onPress: () => void;
}

function Tile({ icon, label, count, onPress }: TileProps): ReactNode {
  const variant = useIsNarrow() ? 'meta' : 'body';
  const flexBasis = useIsNarrow(MIN_TWO_COLUMN_WIDTH) ? '100%' : '40%';
  return (
    <Touchable
      aria-label={`${label}, ${count}`}
      onPress={onPress}
      style={{ flexGrow: 1, flexBasis }}
    >
      <Card tone="neutral">
        <Row justify="space-between" align="flex-start">
          {icon}
          <MetaText>{count}</MetaText>
        </Row>
        <Text variant={variant} weight="semibold">
          {label}
        </Text>
      </Card>
    </Touchable>
  );
}

export function ReferenceTiles(): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { monographs, drugs } = useReference();
  return (
    <Row wrap style={styles.grid}>
      {BODY_SYSTEMS.map((bodySystem) => (
        <Tile
          key={bodySystem}
          icon={<BodySystemIcon system={bodySystem} size={30} />}
          label={capitalizeText(bodySystem)}
          count={monographs.filter((monograph) => monograph.bodySystem === bodySystem).length}
          onPress={() => navigation.navigate('MonographList', { bodySystem })}
        />
      ))}
      <Tile
        icon={<Icon name="needle" size={30} />}
        label="Drugs"
        count={drugs.length}
        onPress={() => navigation.navigate('DrugList')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ grid: { rowGap: SPACING.sm } });
