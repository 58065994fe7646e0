import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Surface } from 'react-native-paper';

import { useTheme } from '@/theme/ThemeContext';
import { type Tone, TONES } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'neutral', icon }: Props): ReactNode {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];
  const borderColor = tone === 'outlined' ? colors.outline : colors[fill];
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
