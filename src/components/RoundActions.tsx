import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZE, SPACING } from '@/theme/metrics';

import { Circle } from './Circle';
import { Icon } from './Icon';
import type { IconAction } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const BUTTON_COLORS = {
  primary: { fill: 'textPrimary', content: 'background' },
  plain: { fill: 'surface', content: 'textPrimary' },
  checked: { fill: 'warning', content: 'background' },
} as const;

interface RoundAction extends IconAction {
  /** Set for a toggle. */
  isChecked?: boolean;
}

function RoundButton({
  icon,
  label,
  onPress,
  isChecked,
  variant,
}: RoundAction & { variant: 'primary' | 'plain' }): ReactNode {
  const { fill, content } = BUTTON_COLORS[isChecked ? 'checked' : variant];
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.action}
    >
      <Circle size={SIZE.roundButton} color={fill}>
        <Icon name={icon} size={26} color={content} />
      </Circle>
      <Text variant="caption" weight="medium">
        {label}
      </Text>
    </Touchable>
  );
}

/** A row of round buttons. The first is the screen's main action. */
export function RoundActions({ actions }: { actions: RoundAction[] }): ReactNode {
  return (
    <Row gap="xs" align="flex-start" wrap style={styles.row}>
      {actions.map((action, index) => (
        <RoundButton key={action.label} {...action} variant={index === 0 ? 'primary' : 'plain'} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.sm, rowGap: SPACING.sm },
  action: { flexGrow: 1, alignItems: 'center', gap: SPACING.xs },
});
