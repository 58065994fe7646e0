import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';
import type { ColorName } from '@/theme/colors';
import {
  type FontWeight,
  getTextStyle,
  MAX_FONT_SCALE,
  type TextVariant,
} from '@/theme/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  weight,
  color = 'textPrimary',
  align,
  style,
  ...props
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        getTextStyle(variant, weight),
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}

/** Secondary text, such as the line under a title. */
export function MetaText(props: Props): ReactNode {
  return <Text variant="meta" color="textSecondary" {...props} />;
}
