import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ListScreen } from '@/components/ListScreen';
import { Pill } from '@/components/Pill';
import { ScreenLoader } from '@/components/ScreenLoader';
import type { ListedTask } from '@/domain/task';
import { capitalizeText } from '@/domain/text';
import { formatRelativeDateTime } from '@/domain/timeFormat';
import { useCompletedTasksQuery, useSetTaskCompletedMutation } from '@/hooks/tasks';
import { useTimeFormat } from '@/services/NowContext';

import { TaskRow } from './TaskRow';

const TITLE = 'Completed tasks';

export function CompletedTasksScreen(): ReactNode {
  const query = useCompletedTasksQuery();
  const setTaskCompleted = useSetTaskCompletedMutation();
  const format = useTimeFormat();

  function renderTask(task: ListedTask): ReactElement {
    // A recorded dose opens again only when its treatment is deleted.
    const isRecordedDose = task.source === 'dose' && !task.isSkipped;
    return (
      <TaskRow
        task={task}
        timeText={
          task.completedAt === null
            ? null
            : capitalizeText(formatRelativeDateTime(task.completedAt, format))
        }
        trailing={
          task.source === 'dose' && (
            <Pill
              label={task.isSkipped ? 'Skipped' : 'Given'}
              tone={task.isSkipped ? 'warning' : 'neutral'}
            />
          )
        }
        onToggle={isRecordedDose ? undefined : () => setTaskCompleted(task.id, false)}
      />
    );
  }

  return (
    <ScreenLoader title={TITLE} query={query}>
      {(tasks) => (
        <ListScreen
          title={TITLE}
          sections={[{ title: 'Most recent', data: tasks }]}
          getKey={({ id }) => id}
          renderItem={renderTask}
          emptyState={
            <EmptyState
              icon="history"
              title="Nothing completed yet"
              message="Swipe a task to the right, or tap its circle, and it moves here."
            />
          }
        />
      )}
    </ScreenLoader>
  );
}
