import type { ReactNode, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { SearchField } from '@/components/SearchField';
import { useIsNarrow } from '@/components/useIsNarrow';
import { useSaveSettingsMutation, useSettings } from '@/hooks/settings';

interface Props extends Pick<TextInputProps, 'submitBehavior'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Receives the field's own text: a stick reader can send Enter before the last render. */
  onSubmit: (text: string) => void;
  ref?: Ref<TextInput>;
}

export function HerdSearchField({ onSubmit, ...props }: Props): ReactNode {
  const { usesNumberPad } = useSettings();
  const saveSettings = useSaveSettingsMutation();
  const isNarrow = useIsNarrow();
  return (
    <SearchField
      label="Search animals"
      placeholder={isNarrow ? 'Tag, name or pen' : 'Tag, name, breed or pen'}
      keyboardType={usesNumberPad ? 'number-pad' : 'default'}
      onSubmitEditing={({ nativeEvent }) => onSubmit(nativeEvent.text)}
      trailing={
        <IconButton
          icon={usesNumberPad ? 'keyboard-outline' : 'dialpad'}
          label={usesNumberPad ? 'Use the letter keyboard' : 'Use the number pad'}
          onPress={() => saveSettings({ usesNumberPad: !usesNumberPad })}
        />
      }
      {...props}
    />
  );
}
