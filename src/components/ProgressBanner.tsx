import type { ReactNode } from 'react';

import { useTheme } from '@/theme/ThemeContext';
import { SPACING } from '@/theme/metrics';

import { DetailLine } from './DetailLine';
import { Column } from './Layout';
import { ProgressBar } from './ProgressBar';
import type { JobProgress } from './useJobProgress';

export function ProgressBanner({ progress }: { progress: JobProgress | null }): ReactNode {
  const { colors } = useTheme();
  if (!progress) return null;
  return (
    <Column gap="sm" style={{ padding: SPACING.lg, backgroundColor: colors.surface }}>
      <DetailLine label={progress.label} value={`${progress.percent}%`} />
      <ProgressBar label={progress.label} fraction={progress.percent / 100} />
    </Column>
  );
}
