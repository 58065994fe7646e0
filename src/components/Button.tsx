import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import { useTheme } from '@/theme/ThemeContext';
import { TONES } from '@/theme/colors';
import { RADIUS, SIZE, SPACING } from '@/theme/metrics';
import { getTextStyle } from '@/theme/typography';

import { Icon, type IconName } from './Icon';
import type { PressHandler } from './feedback/FeedbackContext';
import { useGuardedHandler } from './feedback/useGuardedHandler';

const VARIANT_TONES = {
  primary: TONES.solid,
  secondary: TONES.outlined,
  destructive: TONES.withdrawal,
};

// Paper keeps a label on one line, so a larger scale would cut it off on a narrow phone.
const MAX_LABEL_SCALE = 1.5;

interface Props {
  label: string;
  onPress: PressHandler;
  variant?: keyof typeof VARIANT_TONES;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  accessibilityLabel,
}: Props): ReactNode {
  const { colors } = useTheme();
  const handlePress = useGuardedHandler(onPress);
  const { fill, content } = VARIANT_TONES[variant];
  return (
    <PaperButton
      mode={variant === 'secondary' ? 'outlined' : 'contained'}
      compact
      buttonColor={colors[fill]}
      textColor={colors[content]}
      disabled={isDisabled}
      icon={
        icon &&
        (() => <Icon name={icon} size={20} color={isDisabled ? 'textSecondary' : content} />)
      }
      accessibilityLabel={accessibilityLabel ?? label}
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
      onPress={() => handlePress()}
      style={[styles.button, variant !== 'secondary' && styles.filled]}
      contentStyle={isCompact ? styles.compactContent : styles.content}
      labelStyle={[getTextStyle(isCompact ? 'meta' : 'body', 'semibold'), styles.label]}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.round },
  // The width of the outlined button's border, so that the two are equally high.
  filled: { padding: 1 },
  content: { minHeight: SIZE.control, paddingHorizontal: SPACING.xs },
  compactContent: { minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.sm },
  label: { marginHorizontal: SPACING.sm },
});
