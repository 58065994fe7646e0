import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { Circle } from './Circle';
import { EarTag } from './EarTag';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  /** Without it, the ear-tag mark is shown. */
  icon?: IconName;
  /** The actions. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, children }: Props): ReactNode {
  return (
    <Column gap="xl" justify="center" style={styles.container}>
      <Column gap="sm" align="center">
        <View style={[styles.picture, !icon && styles.tilted]}>
          {icon ? (
            <Circle size={88}>
              <Icon name={icon} size={40} />
            </Circle>
          ) : (
            <EarTag size={130} hasCross />
          )}
        </View>
        <Text role="heading" variant={icon ? 'title' : 'metric'} align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {children && <Column gap="sm">{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: SPACING.lg },
  picture: { marginBottom: SPACING.sm },
  tilted: { transform: [{ rotate: '-8deg' }] },
});
