import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode, useState } from 'react';

import { Link } from '@/components/Link';
import { Notice } from '@/components/Notice';
import { RoundActions } from '@/components/RoundActions';
import { Section } from '@/components/Section';
import type { TodayOverview } from '@/hooks/today';
import type { Navigation } from '@/navigation/types';

import { ActivityChart } from './ActivityChart';
import { DoNotShipCard } from './DoNotShipCard';
import { TODAY_LIST_NAMES, useTodayLists } from './useTodayLists';
import { AnimalPickerSheet } from '../herd/AnimalPickerSheet';
import { RisingDiagnoses } from '../signal/RisingDiagnoses';
import { ReminderBanner } from '../treatment/ReminderBanner';

const PREVIEW_ROW_COUNT = 3;

export function TodayDashboard({ overview }: { overview: TodayOverview }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const lists = useTodayLists(overview);
  const [isPickingAnimal, setIsPickingAnimal] = useState(false);
  const filledListNames = TODAY_LIST_NAMES.filter((listName) => lists[listName].rows.length > 0);

  return (
    <>
      <DoNotShipCard />
      <RoundActions
        actions={[
          { icon: 'stethoscope', label: 'New case', onPress: () => setIsPickingAnimal(true) },
          {
            icon: 'plus',
            label: 'New animal',
            onPress: () => navigation.navigate('AnimalForm', {}),
          },
          {
            icon: 'needle',
            label: 'Calculator',
            onPress: () => navigation.navigate('Calculator', {}),
          },
          { icon: 'timer-outline', label: 'Drill', onPress: () => navigation.navigate('Drill') },
        ]}
      />
      <ReminderBanner />
      {filledListNames.length === 0 && (
        <Notice
          tone="success"
          title="Today’s list is all clear"
          message="No overdue rechecks, no doses due, no withdrawal about to end and no animal in quarantine."
        />
      )}
      {filledListNames.map((listName) => {
        const { title, rows } = lists[listName];
        return (
          <Section key={listName} title={title} detail={rows.length} gap="none">
            {rows.slice(0, PREVIEW_ROW_COUNT).map(({ key, renderRow }) => (
              <Fragment key={key}>{renderRow()}</Fragment>
            ))}
            {rows.length > PREVIEW_ROW_COUNT && (
              <Link
                label={`See all ${rows.length}`}
                onPress={() => navigation.navigate('TodayList', { listName })}
              />
            )}
          </Section>
        );
      })}
      <ActivityChart days={overview.caseActivity} />
      <RisingDiagnoses />
      {isPickingAnimal && (
        <AnimalPickerSheet
          title="New case for"
          onSelect={({ id }) => navigation.navigate('CaseForm', { animalId: id })}
          onDismiss={() => setIsPickingAnimal(false)}
        />
      )}
    </>
  );
}
