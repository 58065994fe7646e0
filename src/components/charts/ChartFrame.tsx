import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Line, Svg, Text as SvgText } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeContext';
import { FONT_FAMILIES, TEXT_VARIANTS } from '@/theme/typography';

const AXIS_HEIGHT = 26;
const AXIS_LABEL_OFFSET = 20;

export interface PlotArea {
  width: number;
  baselineY: number;
}

interface Props {
  /** What a screen reader says in place of the drawing. */
  summary: string;
  height: number;
  children: (area: PlotArea) => ReactNode;
}

/** Measures the available width and draws the baseline. */
export function ChartFrame({ summary, height, children }: Props): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const baselineY = height - AXIS_HEIGHT;
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          <Line x1={0} x2={width} y1={baselineY} y2={baselineY} stroke={colors.divider} />
          {children({ width, baselineY })}
        </Svg>
      )}
    </View>
  );
}

interface LabelProps {
  x: number;
  y: number;
  text: string;
  isValue?: boolean;
}

export function ChartLabel({ x, y, text, isValue }: LabelProps): ReactNode {
  const { colors } = useTheme();
  return (
    <SvgText
      x={x}
      y={y}
      textAnchor="middle"
      fontSize={TEXT_VARIANTS.caption.fontSize}
      fontFamily={isValue ? FONT_FAMILIES.semibold : FONT_FAMILIES.regular}
      fill={isValue ? colors.textPrimary : colors.textHint}
    >
      {text}
    </SvgText>
  );
}

export function AxisLabel({
  x,
  text,
  area,
}: {
  x: number;
  text: string;
  area: PlotArea;
}): ReactNode {
  return <ChartLabel x={x} y={area.baselineY + AXIS_LABEL_OFFSET} text={text} />;
}
