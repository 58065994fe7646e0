import { scaleBand, scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { G, Rect } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeContext';
import type { ColorName } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';

import { AxisLabel, ChartFrame, type PlotArea } from './ChartFrame';

const CHART_HEIGHT = 92;
const ZERO_BAR_HEIGHT = 2;
const BAR_GAP = 3;

interface Props {
  summary: string;
  groups: { label: string; bars: { value: number; color: ColorName }[] }[];
}

export function BarChart({ summary, groups }: Props): ReactNode {
  const { colors } = useTheme();
  const maxValue = Math.max(1, ...groups.flatMap(({ bars }) => bars.map(({ value }) => value)));

  function renderPlot(area: PlotArea): ReactNode {
    const scaleX = scaleBand(
      groups.map(({ label }) => label),
      [0, area.width],
    )
      .paddingInner(0.3)
      .paddingOuter(0.15);
    const scaleHeight = scaleLinear([0, maxValue], [ZERO_BAR_HEIGHT, area.baselineY]);
    return groups.map(({ label, bars }) => {
      const groupX = scaleX(label) ?? 0;
      const slotWidth = scaleX.bandwidth() / bars.length;
      return (
        <G key={label}>
          {bars.map(({ value, color }, index) => (
            <Rect
              key={color}
              x={groupX + index * slotWidth + BAR_GAP / 2}
              y={area.baselineY - scaleHeight(value)}
              width={slotWidth - BAR_GAP}
              height={scaleHeight(value)}
              rx={value === 0 ? 0 : RADIUS.mark}
              fill={colors[color]}
            />
          ))}
          <AxisLabel x={groupX + scaleX.bandwidth() / 2} text={label} area={area} />
        </G>
      );
    });
  }

  return (
    <ChartFrame summary={summary} height={CHART_HEIGHT}>
      {renderPlot}
    </ChartFrame>
  );
}
