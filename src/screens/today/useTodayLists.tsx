import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { StatusPill } from '@/components/StatusPill';
import { MetaText, Text } from '@/components/Text';
import {
  type Clearing,
  CLEARING_WINDOW_HOURS,
  getUpcomingClearings,
} from '@/domain/herdWithdrawals';
import { getTaskSubject, type ListedTask } from '@/domain/task';
import { joinDetails } from '@/domain/text';
import { formatCountdown } from '@/domain/timeFormat';
import { formatCourseDose } from '@/domain/treatment';
import { formatHold } from '@/domain/withdrawalText';
import { useHerdWithdrawals } from '@/hooks/WithdrawalsProvider';
import type { TodayOverview } from '@/hooks/today';
import type { TodayListName } from '@/navigation/types';
import { useTimeFormat } from '@/services/NowContext';

import { AnimalRow, AnimalTitle } from './AnimalRow';
import { TaskDueLabel } from '../tasks/TaskDueLabel';
import { useTaskCommands } from '../tasks/useTaskCommands';

/** A row is rendered on demand, since a list can hold thousands. */
interface TodayRow {
  key: string;
  renderRow: () => ReactElement;
}

interface TodayList {
  title: string;
  rows: TodayRow[];
}

export const TODAY_LIST_NAMES: TodayListName[] = ['rechecks', 'doses', 'clearings', 'quarantine'];

export function useTodayLists({
  overdueRechecks,
  dueDoses,
  quarantinedAnimals,
}: TodayOverview): Record<TodayListName, TodayList> {
  const format = useTimeFormat();
  const { openTask } = useTaskCommands();
  const clearings = getUpcomingClearings(useHerdWithdrawals(), format.now);

  const createTaskRow = (task: ListedTask): TodayRow => ({
    key: task.id,
    renderRow: () => (
      <ListRow
        title={<AnimalTitle tag={task.tag ?? ''} name={task.animalName} />}
        subtitle={joinDetails([formatCourseDose(task), getTaskSubject(task), task.penGroup])}
        trailing={<TaskDueLabel task={task} />}
        onPress={() => openTask(task)}
      />
    ),
  });

  const createClearingRow = ({ animal, withdrawal, product, clearAt }: Clearing): TodayRow => ({
    key: animal.id + product,
    renderRow: () => (
      <AnimalRow
        animal={animal}
        titleDetail={<Text variant="lead">{formatCountdown(clearAt - format.now)}</Text>}
      >
        <MetaText>{formatHold(product, withdrawal[product], format)}</MetaText>
      </AnimalRow>
    ),
  });

  return {
    rechecks: { title: 'Overdue rechecks', rows: overdueRechecks.map(createTaskRow) },
    doses: { title: 'Doses due', rows: dueDoses.map(createTaskRow) },
    clearings: {
      title: `Clearing in the next ${CLEARING_WINDOW_HOURS} h`,
      rows: clearings.map(createClearingRow),
    },
    quarantine: {
      title: 'In quarantine',
      rows: quarantinedAnimals.map((animal) => ({
        key: animal.id,
        renderRow: () => (
          <AnimalRow
            animal={animal}
            subtitle={animal.penGroup}
            trailing={<StatusPill status="quarantine" disposition={animal.disposition} />}
          />
        ),
      })),
    },
  };
}
