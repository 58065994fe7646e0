import { line } from 'd3-shape';
import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeContext';
import type { ColorName } from '@/theme/colors';

export type Coordinate = [x: number, y: number];

interface Props {
  coordinates: Coordinate[];
  color: ColorName;
  strokeWidth: number;
  /** Draws the last segment dotted, with a hollow end point. */
  isLastProvisional?: boolean;
  hasMarkers?: boolean;
}

function getLinePath(coordinates: Coordinate[]): string {
  return line()(coordinates) ?? '';
}

export function LineSeries({
  coordinates,
  color,
  strokeWidth,
  isLastProvisional,
  hasMarkers,
}: Props): ReactNode {
  const { colors } = useTheme();
  const stroke = {
    stroke: colors[color],
    strokeWidth,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  const finalCoordinates = isLastProvisional ? coordinates.slice(0, -1) : coordinates;
  const provisionalEnd = isLastProvisional ? coordinates.at(-1) : undefined;
  return (
    <>
      <Path d={getLinePath(finalCoordinates)} fill="none" {...stroke} />
      {hasMarkers &&
        finalCoordinates.map(([x, y], index) => (
          <Circle key={index} cx={x} cy={y} r={4} fill={colors[color]} />
        ))}
      {provisionalEnd && (
        <>
          <Path
            d={getLinePath(coordinates.slice(-2))}
            fill="none"
            strokeDasharray={[1, strokeWidth * 2]}
            {...stroke}
          />
          <Circle
            cx={provisionalEnd[0]}
            cy={provisionalEnd[1]}
            r={strokeWidth * 1.7}
            fill={colors.background}
            {...stroke}
            strokeWidth={2}
          />
        </>
      )}
    </>
  );
}
