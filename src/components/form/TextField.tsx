import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { InputBox } from './InputBox';
import { type FieldProps, LabeledField } from './LabeledField';
import type { FieldBinding } from './useValidatedForm';
import { MetaText } from '../Text';
import { TextInput, type TextInputProps } from '../TextInput';

export interface TextFieldProps
  extends FieldProps, FieldBinding<string>, Omit<TextInputProps, 'value' | 'onChange'> {
  unit?: string;
  /** Replaces unit and turns the field amber, such as "High". */
  warning?: string | null;
}

export function TextField({
  label,
  error,
  hint,
  unit,
  warning,
  onChange,
  ...props
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <LabeledField label={label} error={error} hint={hint}>
      <InputBox isFocused={isFocused} hasWarning={Boolean(warning)} hasError={Boolean(error)}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? unit}
          color={warning ? 'warning' : 'textPrimary'}
          autoCorrect={Boolean(props.multiline)}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={props.multiline && styles.multiline}
          {...props}
        />
        {warning && (
          <MetaText weight="semibold" color="warning">
            {warning}
          </MetaText>
        )}
        {!warning && unit && <MetaText>{unit}</MetaText>}
      </InputBox>
    </LabeledField>
  );
}

export function NumberField(props: TextFieldProps): ReactNode {
  // returnKeyType gives the iOS number pad, which has no return key, a Done button.
  return (
    <TextField
      variant="title"
      keyboardType="decimal-pad"
      returnKeyType="done"
      maxLength={12}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 88, paddingVertical: SPACING.md, textAlignVertical: 'top' },
});
