import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Surface } from 'react-native-paper';

import { useTheme } from '@/theme/ThemeContext';
import { type ColorName, type Tone, TONES } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

// A neutral pill has the fill of a card, and would vanish on one without its border.
const BORDER_COLORS: Partial<Record<Tone, ColorName>> = { outlined: 'outline', neutral: 'divider' };

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'neutral', icon }: Props): ReactNode {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];
  const borderColor = colors[BORDER_COLORS[tone] ?? fill];
  return (
    <Surface elevation={0} style={[styles.pill, { backgroundColor: colors[fill], borderColor }]}>
      {icon && <Icon name={icon} size={16} color={content} />}
      <Text variant="caption" weight="semibold" color={content}>
        {label}
      </Text>
    </Surface>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: RADIUS.round,
  },
});
