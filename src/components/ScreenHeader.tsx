import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme/metrics';

import { type IconAction, IconButton } from './IconButton';
import { Column, Divider, Row } from './Layout';
import { MetaText, Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Replaces the Back button. Null on a tab's first screen. */
  leading?: IconAction | null;
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, leading, actions }: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const backAction: IconAction = {
    icon: 'chevron-left',
    label: 'Back',
    onPress: () => navigation.goBack(),
  };
  const leadingAction = leading === undefined ? backAction : leading;
  return (
    <View style={{ paddingTop: insets.top }}>
      <Row gap="xs" style={styles.header}>
        {leadingAction && <IconButton {...leadingAction} />}
        <Column fill style={!leadingAction && styles.indented}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {subtitle ? <MetaText numberOfLines={2}>{subtitle}</MetaText> : null}
        </Column>
        {actions}
      </Row>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 67, paddingVertical: SPACING.sm, paddingHorizontal: SPACING.xs },
  indented: { paddingLeft: SPACING.md },
});
