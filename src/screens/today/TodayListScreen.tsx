import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ListScreen } from '@/components/ListScreen';
import { ScreenLoader } from '@/components/ScreenLoader';
import { type TodayOverview, useTodayQuery } from '@/hooks/today';
import type { StackScreenProps, TodayListName } from '@/navigation/types';

import { useTodayLists } from './useTodayLists';

function TodayList({
  overview,
  listName,
}: {
  overview: TodayOverview;
  listName: TodayListName;
}): ReactNode {
  const { title, rows } = useTodayLists(overview)[listName];
  return (
    <ListScreen
      title="Today"
      sections={[{ title, data: rows }]}
      getKey={({ key }) => key}
      renderItem={({ renderRow }) => renderRow()}
      emptyState={
        <EmptyState
          icon="check"
          title="Nothing left here"
          message="Go back to see the rest of today."
        />
      }
    />
  );
}

export function TodayListScreen({ route }: StackScreenProps<'TodayList'>): ReactNode {
  const query = useTodayQuery();
  return (
    <ScreenLoader title="Today" query={query}>
      {(overview) => <TodayList overview={overview} listName={route.params.listName} />}
    </ScreenLoader>
  );
}
