import type { ReactNode } from 'react';

import { Column } from '@/components/Layout';
import { NavigationRow } from '@/components/ListRow';
import { ScrollScreen } from '@/components/Screen';
import type { StackScreenProps } from '@/navigation/types';

import { useLastBackupText } from './useLastBackupText';

export function MoreScreen({ navigation }: StackScreenProps<'MoreHome'>): ReactNode {
  const lastBackupText = useLastBackupText();
  return (
    <ScrollScreen title="More" leading={null}>
      <Column>
        <NavigationRow
          icon="chart-line-variant"
          title="Signal board"
          subtitle="What vets are seeing this week"
          onPress={() => navigation.navigate('SignalBoard')}
        />
        <NavigationRow
          icon="timer-outline"
          title="Daily drill"
          subtitle="Twelve timed questions"
          onPress={() => navigation.navigate('Drill')}
        />
        <NavigationRow
          icon="cog-outline"
          title="Settings"
          subtitle="Reminders, units and export"
          onPress={() => navigation.navigate('Settings')}
        />
        <NavigationRow
          icon="content-save-outline"
          title="Backup and restore"
          subtitle={lastBackupText}
          onPress={() => navigation.navigate('Backup')}
        />
        <NavigationRow
          icon="information-outline"
          title="About"
          subtitle="Version and privacy"
          onPress={() => navigation.navigate('About')}
        />
      </Column>
    </ScrollScreen>
  );
}
