import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { ScrollScreen } from '@/components/Screen';
import { ScreenLoader } from '@/components/ScreenLoader';
import { isCulled } from '@/domain/animal';
import type { AnimalRecord } from '@/domain/animalRecord';
import { getAnimalStatus } from '@/domain/animalStatus';
import { isCaseOpen } from '@/domain/case';
import { joinDetails } from '@/domain/text';
import { getWithdrawal } from '@/domain/withdrawal';
import { useAnimalRecordQuery } from '@/hooks/animals';
import { usePrintAnimalHistoryMutation } from '@/hooks/files';
import type { StackScreenProps } from '@/navigation/types';
import { useNow } from '@/services/NowContext';

import { AnimalActions } from './AnimalActions';
import { AnimalHero } from './AnimalHero';
import { CaseList } from './CaseList';
import { MilkNotices } from './MilkNotices';
import { TrendCharts } from './TrendCharts';
import { WithdrawalBanner } from './WithdrawalBanner';
import { ReminderBanner } from '../treatment/ReminderBanner';
import { TreatmentList } from '../treatment/TreatmentList';

type Props = StackScreenProps<'AnimalDetail'>;

function AnimalDetail({ navigation, record }: Props & { record: AnimalRecord }): ReactNode {
  const { animal, cases, examinations, treatments } = record;
  const printAnimalHistory = usePrintAnimalHistoryMutation();
  const withdrawal = getWithdrawal(animal, treatments, useNow());
  const status = getAnimalStatus({
    isCulled: isCulled(animal),
    isQuarantined: animal.isQuarantined,
    openCaseCount: cases.filter(isCaseOpen).length,
    isInWithdrawal: withdrawal.isActive,
  });

  return (
    <ScrollScreen
      title={animal.tag}
      subtitle={joinDetails([animal.name, animal.penGroup])}
      actions={
        <>
          <IconButton
            icon="share-variant-outline"
            label="Share history as PDF"
            onPress={() => printAnimalHistory(animal.id)}
          />
          <IconButton
            icon="pencil-outline"
            label="Edit animal"
            onPress={() => navigation.navigate('AnimalForm', { animalId: animal.id })}
          />
        </>
      }
    >
      <WithdrawalBanner animalId={animal.id} withdrawal={withdrawal} />
      <MilkNotices animalId={animal.id} withdrawal={withdrawal} />
      {withdrawal.isActive && <ReminderBanner />}
      <AnimalHero animal={animal} status={status} />
      <AnimalActions record={record} />
      <CaseList cases={cases} />
      <TreatmentList
        title="Routine treatments"
        record={record}
        treatments={treatments.filter(({ caseId }) => caseId === null)}
      />
      <TrendCharts examinations={examinations} />
    </ScrollScreen>
  );
}

export function AnimalDetailScreen(props: Props): ReactNode {
  const query = useAnimalRecordQuery(props.route.params.animalId);
  return (
    <ScreenLoader title="Animal" query={query}>
      {(record) => <AnimalDetail {...props} record={record} />}
    </ScreenLoader>
  );
}
