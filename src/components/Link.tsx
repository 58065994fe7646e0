import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/colors';

import { Text } from './Text';
import { Touchable } from './Touchable';
import type { PressHandler } from './feedback/FeedbackContext';

interface Props {
  label: string;
  onPress: PressHandler;
  color?: ColorName;
  align?: 'center';
}

export function Link({ label, onPress, color, align }: Props): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <Text variant="meta" weight="semibold" color={color} align={align} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ label: { textDecorationLine: 'underline' } });
