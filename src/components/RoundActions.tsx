import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZE, SPACING } from '@/theme/metrics';

import { Circle } from './Circle';
import { Icon } from './Icon';
import type { IconAction } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A row of round buttons. The first is the screen's main action. */
export function RoundActions({ actions }: { actions: IconAction[] }): ReactNode {
  return (
    <Row gap="xs" align="flex-start" wrap style={styles.row}>
      {actions.map(({ icon, label, onPress }, index) => (
        <Touchable key={label} aria-label={label} onPress={onPress} style={styles.action}>
          <Circle size={SIZE.roundButton} color={index === 0 ? 'textPrimary' : 'surface'}>
            <Icon name={icon} size={26} color={index === 0 ? 'background' : 'textPrimary'} />
          </Circle>
          <Text variant="caption" weight="medium">
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.sm, rowGap: SPACING.sm },
  action: { flexGrow: 1, alignItems: 'center', gap: SPACING.xs },
});
