import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';
import { type Tone, TONES } from '@/theme/colors';
import { RADIUS, SPACING, type Spacing } from '@/theme/metrics';

import { Column } from './Layout';

interface Props {
  tone?: Tone;
  gap?: Spacing;
  children: ReactNode;
}

export function Card({ tone = 'outlined', gap = 'sm', children }: Props): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = colors[TONES[tone].fill];
  const borderColor = tone === 'outlined' ? colors.divider : backgroundColor;
  return (
    <Column gap={gap} style={[styles.card, { backgroundColor, borderColor }]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADIUS.card, borderWidth: 1 },
});
