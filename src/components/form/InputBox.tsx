import type { ReactNode } from 'react';

import { createThemedStyles } from '@/theme/ThemeContext';
import { RADIUS, SIZE, SPACING } from '@/theme/metrics';

import { Row } from '../Layout';

interface Props {
  isFocused?: boolean;
  hasWarning?: boolean;
  hasError?: boolean;
  children: ReactNode;
}

export function InputBox({ isFocused, hasWarning, hasError, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Row
      gap="xs"
      style={[
        styles.box,
        (isFocused || hasWarning || hasError) && styles.emphasized,
        hasWarning && styles.warning,
        hasError && styles.error,
      ]}
    >
      {children}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: SIZE.control,
    paddingHorizontal: SPACING.md + 1,
    borderWidth: 1,
    borderRadius: RADIUS.input,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  emphasized: { paddingHorizontal: SPACING.md, borderWidth: 2, borderColor: colors.textPrimary },
  warning: { borderColor: colors.warning, backgroundColor: colors.warningContainer },
  error: { borderColor: colors.error },
}));
