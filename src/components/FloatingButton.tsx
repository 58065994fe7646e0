import type { ReactNode } from 'react';

import { createThemedStyles } from '@/theme/ThemeContext';
import { RADIUS, SIZE, SPACING } from '@/theme/metrics';

import { Circle } from './Circle';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = SIZE.roundButton + 2 * SPACING.lg;

export function FloatingButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Circle size={SIZE.roundButton} color="textPrimary">
        <Icon name="plus" size={28} color="background" />
      </Circle>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    borderRadius: RADIUS.round,
    boxShadow: `0 4px 14px -2px ${colors.backdrop}`,
  },
}));
