import type { ReactNode, Ref } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeProps,
} from 'react-native';

import { useTheme } from '@/theme/ThemeContext';
import type { ColorName } from '@/theme/colors';
import { SIZE } from '@/theme/metrics';
import { getTextStyle, MAX_FONT_SCALE, type TextVariant } from '@/theme/typography';

export interface TextInputProps extends NativeProps {
  variant?: TextVariant;
  color?: ColorName;
  ref?: Ref<NativeTextInput>;
}

/** A bare input in the app's type. Its container draws the border and the focus state. */
export function TextInput({
  variant = 'lead',
  color = 'textPrimary',
  style,
  ...props
}: TextInputProps): ReactNode {
  const { colors, isDark } = useTheme();
  // lineHeight is left out because it shifts the text of a single-line input on iOS.
  const { fontFamily, fontSize } = props.value
    ? getTextStyle(variant, variant === 'lead' ? 'medium' : undefined)
    : getTextStyle('body');
  return (
    <NativeTextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textHint}
      cursorColor={colors.textPrimary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      autoComplete="off"
      style={[styles.input, { fontFamily, fontSize, color: colors[color] }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    padding: 0,
    includeFontPadding: false,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
