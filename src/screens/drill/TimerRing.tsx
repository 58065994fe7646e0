import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { Text } from '@/components/Text';
import { QUESTION_SECONDS } from '@/domain/drill';
import { useTheme } from '@/theme/ThemeContext';

const DIAMETER = 104;
const STROKE_WIDTH = 8;
const CENTER = DIAMETER / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const WARNING_SECONDS = 5;
// A full circle that starts at twelve o'clock.
const RING_PATH = `M${CENTER} ${CENTER - RADIUS} a${RADIUS} ${RADIUS} 0 1 1 -0.01 0`;

export function TimerRing({ seconds }: { seconds: number }): ReactNode {
  const { colors } = useTheme();
  const color = seconds <= WARNING_SECONDS ? 'warning' : 'textPrimary';
  return (
    <View accessible role="timer" aria-label={`${seconds} seconds left`} style={styles.ring}>
      <Svg
        width={DIAMETER}
        height={DIAMETER}
        fill="none"
        strokeWidth={STROKE_WIDTH}
        style={StyleSheet.absoluteFill}
      >
        <Circle cx={CENTER} cy={CENTER} r={RADIUS} stroke={colors.divider} />
        <Path
          d={RING_PATH}
          stroke={colors[color]}
          strokeLinecap="round"
          strokeDasharray={[(CIRCUMFERENCE * seconds) / QUESTION_SECONDS, CIRCUMFERENCE]}
        />
      </Svg>
      <Text variant="display" color={color} allowFontScaling={false}>
        {seconds}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: DIAMETER,
    height: DIAMETER,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
