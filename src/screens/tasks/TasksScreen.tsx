import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FloatingButton } from '@/components/FloatingButton';
import { IconButton } from '@/components/IconButton';
import { ListScreen } from '@/components/ListScreen';
import { ScreenLoader } from '@/components/ScreenLoader';
import { useGuardedHandler } from '@/components/feedback/useGuardedHandler';
import {
  countDaysLate,
  formatDue,
  type ListedTask,
  TASK_GROUP_LABELS,
  TASK_GROUPS,
} from '@/domain/task';
import { useOpenTasksQuery } from '@/hooks/tasks';
import type { TabScreenProps } from '@/navigation/types';
import { useTimeFormat, useToday } from '@/services/NowContext';

import { SwipeToComplete } from './SwipeToComplete';
import { TaskDueLabel } from './TaskDueLabel';
import { TaskRow } from './TaskRow';
import { type TaskCommands, useTaskCommands } from './useTaskCommands';

const HEADER = { title: 'Tasks', leading: null };

function OpenTask({ task, commands }: { task: ListedTask; commands: TaskCommands }): ReactNode {
  const format = useTimeFormat();
  const isUpcoming = countDaysLate(task, useToday()) < 0;
  const handleComplete = useGuardedHandler(() => commands.completeTask(task));
  return (
    <SwipeToComplete onComplete={handleComplete}>
      <TaskRow
        task={task}
        timeText={isUpcoming ? formatDue(task, format) : null}
        trailing={<TaskDueLabel task={task} />}
        onToggle={handleComplete}
        onPress={() => commands.openTask(task)}
      />
    </SwipeToComplete>
  );
}

export function TasksScreen({ navigation }: TabScreenProps<'Tasks'>): ReactNode {
  const query = useOpenTasksQuery();
  const commands = useTaskCommands();
  const addTask = (): void => navigation.navigate('TaskForm', {});

  return (
    <ScreenLoader {...HEADER} query={query}>
      {(groups) => (
        <ListScreen
          {...HEADER}
          subtitle={`${groups.overdue.length} overdue · ${groups.today.length} today`}
          actions={
            <IconButton
              icon="history"
              label="Completed tasks"
              onPress={() => navigation.navigate('CompletedTasks')}
            />
          }
          sections={TASK_GROUPS.map((group) => ({
            title: TASK_GROUP_LABELS[group],
            color: group === 'overdue' ? 'warning' : undefined,
            data: groups[group],
          }))}
          getKey={({ id }) => id}
          renderItem={(task) => <OpenTask task={task} commands={commands} />}
          floatingButton={<FloatingButton label="Add task" onPress={addTask} />}
          emptyState={
            <EmptyState
              icon="checkbox-marked-circle-outline"
              title="Nothing to do"
              message="Rechecks and the doses of a course appear here by themselves. You can add your own tasks too."
            >
              <Button label="Add task" icon="plus" onPress={addTask} />
            </EmptyState>
          }
        />
      )}
    </ScreenLoader>
  );
}
