import type { Animal } from '@/domain/animal';
import type { DayActivity } from '@/domain/caseActivity';
import { groupTasks, type ListedTask } from '@/domain/task';
import type { CalendarDate } from '@/domain/time';

import { hasAnimals, listQuarantinedAnimals } from './animals';
import { loadCaseActivity } from './cases';
import type { SqlExecutor } from './database';
import { listOpenTasks } from './tasks';

/** What the Today screen needs beside the withdrawals. */
export interface TodayOverview {
  hasAnimals: boolean;
  overdueRechecks: ListedTask[];
  /** Overdue or due today. */
  dueDoses: ListedTask[];
  quarantinedAnimals: Animal[];
  caseActivity: DayActivity[];
}

export async function loadTodayOverview(
  executor: SqlExecutor,
  today: CalendarDate,
): Promise<TodayOverview> {
  const tasks = groupTasks(await listOpenTasks(executor), today);
  return {
    hasAnimals: await hasAnimals(executor),
    overdueRechecks: tasks.overdue.filter(({ source }) => source === 'recheck'),
    dueDoses: [...tasks.overdue, ...tasks.today].filter(({ source }) => source === 'dose'),
    quarantinedAnimals: await listQuarantinedAnimals(executor),
    caseActivity: await loadCaseActivity(executor, today),
  };
}
