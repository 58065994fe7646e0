import type { ReactNode } from 'react';
import { View } from 'react-native';
import { G, Line, Path, Rect, Svg } from 'react-native-svg';

import { ChartLabel } from '@/components/charts/ChartFrame';
import { roundDecimal } from '@/domain/decimal';
import type { Syringe } from '@/domain/dose';
import { formatVolume } from '@/domain/treatment';
import { useTheme } from '@/theme/ThemeContext';

const WIDTH = 324;
const HEIGHT = 76;
const BARREL = { left: 38, right: 272, top: 8, bottom: 52 };
const SCALE_WIDTH = 214;
const AXIS_Y = (BARREL.top + BARREL.bottom) / 2;

interface Props {
  syringe: Syringe;
  volumeMl: number;
  hasNeedle: boolean;
}

export function SyringeGraphic({
  syringe: { capacityMl, tickMl, labelEveryMl },
  volumeMl,
  hasNeedle,
}: Props): ReactNode {
  const { colors } = useTheme();
  const getX = (ml: number): number => BARREL.left + (ml / capacityMl) * SCALE_WIDTH;
  const stopperX = getX(volumeMl);
  const barrelSide = { y: BARREL.top, height: BARREL.bottom - BARREL.top };
  const ticks = Array.from({ length: Math.round(capacityMl / tickMl) }, (_, index) => {
    const ml = roundDecimal((index + 1) * tickMl, 2);
    return { ml, x: getX(ml), isLabeled: (index + 1) % Math.round(labelEveryMl / tickMl) === 0 };
  });

  return (
    <View
      accessible
      role="img"
      aria-label={`A ${capacityMl} mL syringe drawn to ${formatVolume(volumeMl)}`}
      style={{ aspectRatio: WIDTH / HEIGHT }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect
          x={BARREL.left}
          width={stopperX - BARREL.left}
          {...barrelSide}
          rx={3}
          fill={colors.highlight}
        />
        <Rect
          x={stopperX}
          y={AXIS_Y - 4}
          width={WIDTH - 4 - stopperX}
          height={8}
          fill={colors.outline}
        />
        {ticks.map(({ ml, x, isLabeled }) => (
          <G key={ml}>
            <Line
              x1={x}
              x2={x}
              y1={BARREL.bottom - (isLabeled ? 17 : 8)}
              y2={BARREL.bottom}
              stroke={ml <= volumeMl ? colors.onHighlight : colors.textPrimary}
              strokeWidth={1.2}
            />
            {isLabeled && <ChartLabel x={x} y={HEIGHT - 4} text={String(ml)} />}
          </G>
        ))}
        <Rect
          x={BARREL.left}
          width={BARREL.right - BARREL.left}
          {...barrelSide}
          rx={4}
          fill="none"
          stroke={colors.textPrimary}
          strokeWidth={2}
        />
        <G fill={colors.textPrimary}>
          {hasNeedle && <Rect x={0} y={AXIS_Y - 1} width={22} height={2} />}
          <Path d={`M20 ${AXIS_Y - 3} L${BARREL.left} ${AXIS_Y - 8} v16 L20 ${AXIS_Y + 3} z`} />
          <Rect x={stopperX} width={10} {...barrelSide} />
          <Rect x={BARREL.right - 2} y={0} width={6} height={2 * AXIS_Y} rx={3} />
          <Rect x={WIDTH - 7} y={AXIS_Y - 19} width={7} height={38} rx={3} />
        </G>
      </Svg>
    </View>
  );
}
