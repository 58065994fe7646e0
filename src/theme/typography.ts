import type { TextStyle } from 'react-native';

// Android ignores fontWeight on a custom font, so each weight is its own family.
export const FONT_FAMILIES = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
};
export type FontWeight = keyof typeof FONT_FAMILIES;

export const MAX_FONT_SCALE = 2;

export const TEXT_VARIANTS = {
  display: { fontSize: 44, weight: 'semibold' },
  metric: { fontSize: 28, weight: 'semibold' },
  title: { fontSize: 22, weight: 'semibold' },
  lead: { fontSize: 18, weight: 'semibold' },
  body: { fontSize: 16, weight: 'regular' },
  meta: { fontSize: 14, weight: 'regular' },
  caption: { fontSize: 13, weight: 'regular' },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;

// Poppins clips on Android below this ratio.
const LINE_HEIGHT_RATIO = 1.4;

export function getLineHeight(variant: TextVariant): number {
  return Math.ceil(TEXT_VARIANTS[variant].fontSize * LINE_HEIGHT_RATIO);
}

export function getTextStyle(variant: TextVariant, weight?: FontWeight): TextStyle {
  return {
    fontFamily: FONT_FAMILIES[weight ?? TEXT_VARIANTS[variant].weight],
    fontSize: TEXT_VARIANTS[variant].fontSize,
    lineHeight: getLineHeight(variant),
    includeFontPadding: false,
  };
}
