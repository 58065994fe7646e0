import type { UseQueryResult } from '@tanstack/react-query';

import { deleteTask, saveManualTask, setTaskCompleted } from '@/actions/tasks';
import { findListedTask, listCompletedTasks, listOpenTasks } from '@/db/tasks';
import { type GroupedTasks, groupTasks, type ListedTask } from '@/domain/task';

import { type Mutation, useAction, useDailyRecordQuery, useRecordQuery } from './records';

export function useOpenTasksQuery(): UseQueryResult<GroupedTasks> {
  return useDailyRecordQuery('openTasks', async (executor, today) =>
    groupTasks(await listOpenTasks(executor), today),
  );
}

export function useCompletedTasksQuery(): UseQueryResult<ListedTask[]> {
  return useRecordQuery(['completedTasks'], listCompletedTasks);
}

export function useTaskQuery(taskId: string): UseQueryResult<ListedTask | null> {
  return useRecordQuery(['task', taskId], (executor) => findListedTask(executor, taskId));
}

export function useSaveTaskMutation(): Mutation<typeof saveManualTask> {
  return useAction(saveManualTask);
}

export function useSetTaskCompletedMutation(): Mutation<typeof setTaskCompleted> {
  return useAction(setTaskCompleted);
}

export function useDeleteTaskMutation(): Mutation<typeof deleteTask> {
  return useAction(deleteTask);
}
