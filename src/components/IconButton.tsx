import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import type { PressHandler } from './feedback/FeedbackContext';

export interface IconAction {
  icon: IconName;
  label: string;
  onPress: PressHandler;
}

export function IconButton({
  icon,
  label,
  onPress,
  isDisabled,
}: IconAction & { isDisabled?: boolean }): ReactNode {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.button}>
      <Icon name={icon} color={isDisabled ? 'outline' : 'textPrimary'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
