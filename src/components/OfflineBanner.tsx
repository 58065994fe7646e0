import type { ReactNode } from 'react';

import { formatRelativeDateTime } from '@/domain/timeFormat';
import { useTimeFormat } from '@/services/NowContext';
import { createThemedStyles } from '@/theme/ThemeContext';
import { SPACING } from '@/theme/metrics';

import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Link } from './Link';
import { Text } from './Text';
import type { PressHandler } from './feedback/FeedbackContext';

export function OfflineBanner({
  asOf,
  onRetry,
}: {
  asOf: number;
  onRetry: PressHandler;
}): ReactNode {
  const styles = useStyles();
  const format = useTimeFormat();
  return (
    <Row style={styles.banner}>
      <Icon name="cloud-off-outline" size={20} />
      <Column fill>
        <Text variant="meta">Offline · as of {formatRelativeDateTime(asOf, format)}</Text>
      </Column>
      <Link label="Retry" onPress={onRetry} />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.surface,
  },
}));
