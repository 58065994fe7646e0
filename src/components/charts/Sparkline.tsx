import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';

import type { ColorName } from '@/theme/colors';

import { type Coordinate, LineSeries } from './LineSeries';

const WIDTH = 78;
const HEIGHT = 38;
const INSET = 5;

/** Weekly counts from zero, with the unfinished last week dotted. */
export function Sparkline({ counts, color }: { counts: number[]; color: ColorName }): ReactNode {
  const scaleX = scaleLinear([0, counts.length - 1], [INSET, WIDTH - INSET]);
  const scaleY = scaleLinear([0, Math.max(1, ...counts)], [HEIGHT - INSET, INSET]);
  const coordinates = counts.map((count, index): Coordinate => [scaleX(index), scaleY(count)]);
  return (
    <View role="img" aria-label={`Weekly reports: ${counts.join(', ')}`}>
      <Svg width={WIDTH} height={HEIGHT}>
        <LineSeries coordinates={coordinates} color={color} strokeWidth={2} isLastProvisional />
      </Svg>
    </View>
  );
}
