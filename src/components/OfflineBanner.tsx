import type { ReactNode } from 'react';

import { formatRelativeDateTime } from '@/domain/timeFormat';
import { useTimeFormat } from '@/services/NowContext';
import { SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function OfflineBanner({ asOf }: { asOf: number }): ReactNode {
  const styles = useStyles();
  const format = useTimeFormat();
  return (
    <Row style={styles.banner}>
      <Icon name="cloud-off-outline" size={20} />
      <Text variant="meta">Offline · as of {formatRelativeDateTime(asOf, format)}</Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.surface,
  },
}));
