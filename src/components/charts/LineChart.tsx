import { scaleLinear } from 'd3-scale';
import { area as createArea } from 'd3-shape';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeContext';
import type { ColorName } from '@/theme/colors';

import { AxisLabel, ChartFrame, ChartLabel, type PlotArea } from './ChartFrame';
import { type Coordinate, LineSeries } from './LineSeries';

const HORIZONTAL_INSET = 28;
const TOP_INSET = 28;
const VALUE_LABEL_OFFSET = 11;
const MIN_VALUE_LABEL_SPACING = 32;
const MIN_AXIS_LABEL_SPACING = 60;
const MAX_MARKER_COUNT = 24;

interface ChartPoint {
  x: number;
  y: number;
  label: string;
}

interface Props {
  summary: string;
  height: number;
  /** In ascending x. */
  points: ChartPoint[];
  ticks: Omit<ChartPoint, 'y'>[];
  yDomain: [number, number];
  color?: ColorName;
  isLastProvisional?: boolean;
}

/** Keeps the last item, and each earlier one that is at least minSpacing from the one kept. */
function selectSpacedItems<Item extends { x: number }>(items: Item[], minSpacing: number): Item[] {
  const spacedItems: Item[] = [];
  for (const item of [...items].reverse()) {
    const previous = spacedItems.at(-1);
    if (!previous || previous.x - item.x >= minSpacing) spacedItems.push(item);
  }
  return spacedItems;
}

export function LineChart({
  summary,
  height,
  points,
  ticks,
  yDomain,
  color = 'textPrimary',
  isLastProvisional,
}: Props): ReactNode {
  const { colors } = useTheme();

  function renderPlot(area: PlotArea): ReactNode {
    const xValues = points.map(({ x }) => x);
    const scaleX = scaleLinear(
      [Math.min(...xValues), Math.max(...xValues)],
      [HORIZONTAL_INSET, area.width - HORIZONTAL_INSET],
    );
    const scaleY = scaleLinear(yDomain, [area.baselineY, TOP_INSET]);
    const scaledPoints = points.map(({ x, y, label }) => ({ x: scaleX(x), y: scaleY(y), label }));
    const scaledTicks = ticks.map(({ x, label }) => ({ x: scaleX(x), label }));
    const coordinates = scaledPoints.map(({ x, y }): Coordinate => [x, y]);
    const labelWidth = Math.max(...points.map(({ label }) => label.length)) * 9;
    return (
      <>
        <Path
          d={createArea().y0(area.baselineY)(coordinates) ?? ''}
          fill={colors[color]}
          fillOpacity={0.08}
        />
        <LineSeries
          coordinates={coordinates}
          color={color}
          strokeWidth={2.75}
          isLastProvisional={isLastProvisional}
          hasMarkers={points.length <= MAX_MARKER_COUNT}
        />
        {selectSpacedItems(scaledPoints, Math.max(MIN_VALUE_LABEL_SPACING, labelWidth)).map(
          ({ x, y, label }) => (
            <ChartLabel key={x} x={x} y={y - VALUE_LABEL_OFFSET} text={label} isValue />
          ),
        )}
        {selectSpacedItems(scaledTicks, MIN_AXIS_LABEL_SPACING).map(({ x, label }) => (
          <AxisLabel key={x} x={x} text={label} area={area} />
        ))}
      </>
    );
  }

  return (
    <ChartFrame summary={summary} height={height}>
      {renderPlot}
    </ChartFrame>
  );
}
