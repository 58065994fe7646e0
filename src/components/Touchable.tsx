import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { SIZE } from '@/theme/metrics';

import type { PressHandler } from './feedback/FeedbackContext';
import { useGuardedHandler } from './feedback/useGuardedHandler';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a full touch target, and a pressed state. */
export function Touchable({
  onPress,
  style,
  role = 'button',
  ...props
}: TouchableProps): ReactNode {
  const handlePress = useGuardedHandler(onPress);
  return (
    <Pressable
      role={role}
      onPress={() => handlePress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.touchTarget, minWidth: SIZE.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.55 },
});
