import type { ReactNode } from 'react';

import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { countDaysLate, type Task } from '@/domain/task';
import { formatCount } from '@/domain/text';
import { formatTime } from '@/domain/timeFormat';
import { useTimeFormat, useToday } from '@/services/NowContext';

/** How late an overdue task is, or the time of one that is due today. */
export function TaskDueLabel({ task }: { task: Task }): ReactNode {
  const format = useTimeFormat();
  const daysLate = countDaysLate(task, useToday());
  if (daysLate > 0) return <Pill tone="warning" label={`${formatCount(daysLate, 'day')} late`} />;
  return (
    daysLate === 0 &&
    task.dueAt !== null && <Text variant="lead">{formatTime(task.dueAt, format)}</Text>
  );
}
