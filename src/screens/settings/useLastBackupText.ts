import { formatRelativeDateTime } from '@/domain/timeFormat';
import { useSettings } from '@/hooks/settings';
import { useTimeFormat } from '@/services/NowContext';

export function useLastBackupText(): string {
  const { lastBackupAt } = useSettings();
  const format = useTimeFormat();
  return lastBackupAt === null
    ? 'No backup made yet'
    : `Last made ${formatRelativeDateTime(lastBackupAt, format)}`;
}
