import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';
import type { ColorName } from '@/theme/colors';
import { RADIUS, SIZE } from '@/theme/metrics';

interface Props {
  size?: number;
  color?: ColorName;
  children?: ReactNode;
}

export function Circle({ size = SIZE.touchTarget, color = 'surface', children }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[color] }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
