import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';

import { useTheme } from '@/theme/ThemeContext';
import { RADIUS, SIZE, SPACING } from '@/theme/metrics';
import { getLineHeight, getTextStyle, MAX_FONT_SCALE } from '@/theme/typography';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { PressHandler } from './feedback/FeedbackContext';

interface Props {
  label: string;
  onPress: PressHandler;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  count?: string;
  icon?: IconName;
  accessibilityLabel?: string;
}

/** Paper draws the 40-point chip; the Touchable around it is the 48-point target. */
export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected,
  count,
  icon,
  accessibilityLabel,
}: Props): ReactNode {
  const { colors } = useTheme();
  const color = isSelected ? 'background' : 'textPrimary';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? (count ? `${label} ${count}` : label)}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View aria-hidden style={styles.inert}>
        <PaperChip
          accessibilityRole="none"
          icon={icon && (() => <Icon name={icon} size={18} color={color} />)}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            styles.chip,
            { backgroundColor: isSelected ? colors.textPrimary : colors.surface },
          ]}
          textStyle={[styles.label, { color: colors[color] }]}
        >
          {label}
          {count && <Text variant="meta" weight="semibold" color={color}>{` \u00a0${count}`}</Text>}
        </PaperChip>
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls under the screen margins. */
export function ChipScroller({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%' },
  inert: { pointerEvents: 'none' },
  chip: { borderRadius: RADIUS.round, borderWidth: 0 },
  label: {
    ...getTextStyle('meta', 'medium'),
    marginVertical: (SIZE.chip - getLineHeight('meta')) / 2,
  },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  scrollerContent: { paddingHorizontal: SPACING.lg, gap: SPACING.sm },
});
