import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ProgressBanner } from '@/components/ProgressBanner';
import { ScrollScreen } from '@/components/Screen';
import { ScreenLoader } from '@/components/ScreenLoader';
import { Section } from '@/components/Section';
import { MetaText, Text } from '@/components/Text';
import { useFeedback } from '@/components/feedback/FeedbackContext';
import { useJobProgress } from '@/components/useJobProgress';
import type { BackupCounts } from '@/domain/backup/format';
import { getHeldAnimals } from '@/domain/herdWithdrawals';
import { formatCount, formatList } from '@/domain/text';
import { formatDateTime } from '@/domain/timeFormat';
import { useHerdWithdrawals } from '@/hooks/WithdrawalsProvider';
import {
  useCreateBackupMutation,
  usePickBackupMutation,
  useRecordCountsQuery,
  useRestoreBackupMutation,
} from '@/hooks/files';
import type { StackScreenProps } from '@/navigation/types';
import { useTimeFormat } from '@/services/NowContext';

import { useLastBackupText } from './useLastBackupText';

const TITLE = 'Backup and restore';
const LISTED_TYPES = ['animal', 'case', 'treatment', 'task', 'photo'] as const;

function formatCounts(counts: BackupCounts): string {
  return formatList(LISTED_TYPES.map((type) => formatCount(counts[type], type)));
}

function getRestoreWarnings(counts: BackupCounts, heldCount: number): string[] {
  if (LISTED_TYPES.every((type) => counts[type] === 0)) return [];
  const replacement = `It replaces what is on this phone: ${formatCounts(counts)}. Anything recorded since the backup is lost.`;
  return heldCount > 0
    ? [
        replacement,
        `${formatCount(heldCount, 'animal')} must not ship now, and the backup may not know it.`,
      ]
    : [replacement];
}

function Backup({
  navigation,
  counts,
}: StackScreenProps<'Backup'> & { counts: BackupCounts }): ReactNode {
  const format = useTimeFormat();
  const withdrawals = useHerdWithdrawals();
  const lastBackupText = useLastBackupText();
  const { requestConfirmation, showSnackbar } = useFeedback();
  const createBackup = useCreateBackupMutation();
  const pickBackup = usePickBackupMutation();
  const restoreBackup = useRestoreBackupMutation();
  const [progress, runJob] = useJobProgress();

  async function handleRestore(): Promise<void> {
    const backup = await runJob('Checking the file', pickBackup);
    if (!backup) return;
    const isConfirmed = await requestConfirmation({
      title: 'Restore this backup?',
      message: `Made ${formatDateTime(backup.summary.createdAt, format)}, with ${formatCounts(backup.summary.counts)}, your settings and your drill scores.`,
      warnings: getRestoreWarnings(counts, getHeldAnimals(withdrawals).length),
      confirmLabel: 'Restore',
      isDestructive: counts.animal > 0,
    });
    if (!isConfirmed) return;
    await runJob('Restoring', (onProgress) => restoreBackup(backup.file, onProgress));
    showSnackbar('Backup restored');
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <ScrollScreen title={TITLE} banner={<ProgressBanner progress={progress} />}>
      <Section title="Backup" gap="md">
        <Card tone="neutral" gap="xs">
          <Text variant="lead">{lastBackupText}</Text>
          <MetaText>This phone holds {formatCounts(counts)}.</MetaText>
        </Card>
        <Text color="textSecondary">
          This phone has the only copy of your records. A backup is one file with everything in it.
          Save it somewhere off the phone.
        </Text>
        <Button
          label="Make a backup"
          icon="share-variant-outline"
          isDisabled={progress !== null}
          onPress={() => runJob('Making the backup', createBackup)}
        />
      </Section>
      <Section title="Restore" gap="md">
        <Text color="textSecondary">
          The whole file is checked first, and you see what it would replace before anything
          changes.
        </Text>
        <Button
          label="Choose a backup file"
          variant="secondary"
          isDisabled={progress !== null}
          onPress={handleRestore}
        />
      </Section>
    </ScrollScreen>
  );
}

export function BackupScreen(props: StackScreenProps<'Backup'>): ReactNode {
  const query = useRecordCountsQuery();
  return (
    <ScreenLoader title={TITLE} query={query}>
      {(counts) => <Backup {...props} counts={counts} />}
    </ScreenLoader>
  );
}
