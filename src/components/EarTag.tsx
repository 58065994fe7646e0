import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg, Text as SvgText } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeContext';
import type { ColorName } from '@/theme/colors';
import { FONT_FAMILIES } from '@/theme/typography';

const TAG_PATH =
  'M50 2c9 0 15 6 15 15v7c0 6 4 10 10 13l12 6c6 3 9 8 9 14v39c0 7-5 12-12 12H16c-7 0-12-5-12-12V57c0-6 3-11 9-14l12-6c6-3 10-7 10-13v-7c0-9 6-15 15-15zm0 9a6 6 0 100 12 6 6 0 000-12z';
const CROSS_PATH = 'M46 60h8v8h8v8h-8v8h-8v-8h-8v-8h8z';
// In viewBox units: the label scales with the drawing, not with the type scale.
const LABEL_WIDTH = 124;
const MIN_LABEL_LENGTH = 4;

interface Props {
  size: number;
  color?: ColorName;
  label?: string;
  hasCross?: boolean;
}

export function EarTag({ size, color = 'highlight', label, hasCross }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size * 1.1} viewBox="0 0 100 110">
        <Path d={TAG_PATH} fill={colors[color]} fillRule="evenodd" />
        {hasCross && <Path d={CROSS_PATH} fill={colors.onHighlight} />}
        {label && (
          <SvgText
            x={50}
            y={85}
            textAnchor="middle"
            fill={colors.onHighlight}
            fontFamily={FONT_FAMILIES.semibold}
            fontSize={LABEL_WIDTH / Math.max(MIN_LABEL_LENGTH, label.length)}
          >
            {label}
          </SvgText>
        )}
      </Svg>
    </View>
  );
}
