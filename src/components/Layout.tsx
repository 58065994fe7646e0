import type { ReactNode } from 'react';
import { type FlexStyle, StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';
import type { ColorName } from '@/theme/colors';
import { SPACING, type Spacing } from '@/theme/metrics';

interface Props extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of the parent. */
  fill?: boolean;
}

export function Column({ gap = 'none', align, justify, fill, style, ...props }: Props): ReactNode {
  const layout = { gap: SPACING[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && styles.fill, style]} {...props} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  fill,
  wrap,
  style,
  ...props
}: Props & { wrap?: boolean }): ReactNode {
  const layout = { columnGap: SPACING[gap], alignItems: align, justifyContent: justify };
  return (
    <View
      style={[styles.row, layout, fill && styles.fill, wrap && styles.wrap, style]}
      {...props}
    />
  );
}

export function Divider({ color = 'divider' }: { color?: ColorName }): ReactNode {
  const { colors } = useTheme();
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: colors[color] }} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
