import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { ScrollScreen } from '@/components/Screen';
import { ScreenLoader } from '@/components/ScreenLoader';
import { formatLongDate } from '@/domain/timeFormat';
import { useTodayQuery } from '@/hooks/today';
import type { TabScreenProps } from '@/navigation/types';
import { useToday } from '@/services/NowContext';

import { TodayDashboard } from './TodayDashboard';
import { NoAnimals } from '../herd/NoAnimals';

export function TodayScreen({ navigation }: TabScreenProps<'Today'>): ReactNode {
  const query = useTodayQuery();
  const header = { title: 'Today', subtitle: formatLongDate(useToday()), leading: null };

  const searchButton = (
    <IconButton
      icon="magnify"
      label="Find an animal"
      onPress={() => navigation.navigate('Herd', { focusesSearch: true })}
    />
  );
  const toolButtons = (
    <>
      <IconButton
        icon="needle"
        label="Calculator"
        onPress={() => navigation.navigate('Calculator', {})}
      />
      <IconButton icon="timer-outline" label="Drill" onPress={() => navigation.navigate('Drill')} />
    </>
  );

  return (
    <ScreenLoader {...header} query={query}>
      {(overview) => (
        <ScrollScreen {...header} actions={overview.hasAnimals ? searchButton : toolButtons}>
          {overview.hasAnimals ? <TodayDashboard overview={overview} /> : <NoAnimals />}
        </ScrollScreen>
      )}
    </ScreenLoader>
  );
}
