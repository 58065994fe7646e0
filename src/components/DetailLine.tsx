import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './Layout';
import { Text } from './Text';

export function DetailLine({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row gap="lg" align="flex-start" justify="space-between" accessible>
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text weight="semibold" align="right">
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 0 } });
