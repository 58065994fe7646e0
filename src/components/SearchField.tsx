import { type ReactNode, useState } from 'react';

import { createThemedStyles } from '@/theme/ThemeContext';
import { RADIUS, SIZE, SPACING } from '@/theme/metrics';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { TextInput, type TextInputProps } from './TextInput';

const MAX_QUERY_LENGTH = 120;

interface Props extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  trailing?: ReactNode;
}

export function SearchField({ label, trailing, ...props }: Props): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row gap="none" style={[styles.field, isFocused && styles.focused]}>
      <Icon name="magnify" color={isFocused ? 'textPrimary' : 'textHint'} />
      <TextInput
        aria-label={label}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          onPress={() => props.onChangeText('')}
        />
      )}
      {trailing}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    minHeight: SIZE.control,
    paddingLeft: SPACING.md,
    borderWidth: 2,
    borderRadius: RADIUS.round,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.textPrimary, backgroundColor: colors.transparent },
  input: { marginLeft: SPACING.sm },
}));
