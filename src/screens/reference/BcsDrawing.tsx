import { curveCardinal, line } from 'd3-shape';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Ellipse, G, Line, Path, Svg } from 'react-native-svg';

import { ChartLabel } from '@/components/charts/ChartFrame';
import type { Coordinate } from '@/components/charts/LineSeries';
import { BCS_RANGE } from '@/domain/animal';
import { useTheme } from '@/theme/ThemeContext';

const WIDTH = 300;
const HEIGHT = 176;

/** The right half of the rump from behind, spine first, at scores 1 and 5. x is from the midline. */
const OUTLINE: { thin: Coordinate; fat: Coordinate }[] = [
  { thin: [0, 28], fat: [0, 32] },
  { thin: [14, 48], fat: [24, 31] },
  { thin: [40, 62], fat: [50, 37] },
  { thin: [70, 46], fat: [73, 51] },
  { thin: [77, 60], fat: [85, 70] },
  { thin: [56, 90], fat: [91, 96] },
  { thin: [59, 116], fat: [91, 124] },
  { thin: [45, HEIGHT], fat: [78, HEIGHT] },
];
const HOOK_INDEX = 3;
const PIN: Coordinate = [29, 102];
const TAIL_PATH = `M-5 ${HEIGHT} L-9 74 Q-9 58 0 58 Q9 58 9 74 L5 ${HEIGHT}`;

/** The hooks, pins and tailhead from behind. Fat fills the hollows and rounds the bones. */
export function BcsDrawing({ score }: { score: number }): ReactNode {
  const { colors } = useTheme();
  const cover = (score - BCS_RANGE.min) / (BCS_RANGE.max - BCS_RANGE.min);
  const interpolateByCover = (thin: number, fat: number): number => thin + (fat - thin) * cover;

  const rightSide = OUTLINE.map(({ thin, fat }): Coordinate => [
    interpolateByCover(thin[0], fat[0]),
    interpolateByCover(thin[1], fat[1]),
  ]);
  const leftSide = rightSide
    .slice(1)
    .map(([x, y]): Coordinate => [-x, y])
    .reverse();
  const outline =
    line().curve(curveCardinal.tension(interpolateByCover(0.45, 0)))([...leftSide, ...rightSide]) ??
    '';
  const stroke = {
    stroke: colors.textPrimary,
    strokeWidth: 2.5,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  const [hookX, hookY] = rightSide[HOOK_INDEX] ?? PIN;
  const landmarks = [
    { text: 'Hook', x: hookX, y: hookY, labelX: 122, labelY: 26 },
    { text: 'Pin', x: PIN[0], y: PIN[1], labelX: 122, labelY: 94 },
    { text: 'Tailhead', x: 0, y: 68, labelX: -112, labelY: 26 },
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={`The hooks, pins and tailhead from behind at score ${score}`}
      style={{ aspectRatio: WIDTH / HEIGHT }}
    >
      <Svg width="100%" height="100%" viewBox={`${-WIDTH / 2} 0 ${WIDTH} ${HEIGHT}`}>
        <Path d={outline} fill={colors.background} {...stroke} />
        {[1, -1].map((side) => (
          <G key={side} transform={`scale(${side}, 1)`}>
            <Ellipse
              cx={15}
              cy={84}
              rx={interpolateByCover(12, 2)}
              ry={interpolateByCover(21, 6)}
              fill={colors.outline}
              opacity={interpolateByCover(0.9, 0)}
            />
            <Path
              d={`M20 ${interpolateByCover(108, 104)} Q30 ${interpolateByCover(122, 112)} ${interpolateByCover(38, 44)} 98`}
              fill="none"
              {...stroke}
              opacity={interpolateByCover(1, 0.15)}
            />
            <Path
              d={`M62 ${interpolateByCover(60, 62)} Q${interpolateByCover(44, 62)} 74 ${interpolateByCover(43, 56)} 90`}
              fill="none"
              {...stroke}
              strokeWidth={1.5}
              opacity={interpolateByCover(0.9, 0)}
            />
          </G>
        ))}
        <Path d={TAIL_PATH} fill={colors.background} {...stroke} />
        {landmarks.map(({ text, x, y, labelX, labelY }) => (
          <G key={text}>
            <Line
              x1={x}
              y1={y}
              x2={labelX * 0.86}
              y2={labelY + 4}
              stroke={colors.outline}
              strokeDasharray={[2, 3]}
            />
            <Circle cx={x} cy={y} r={4} fill={colors.highlight} stroke={colors.textPrimary} />
            <ChartLabel x={labelX} y={labelY} text={text} isValue />
          </G>
        ))}
      </Svg>
    </View>
  );
}
