import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { OverflowMenu } from '@/components/OverflowMenu';
import { ScrollScreen } from '@/components/Screen';
import { ScreenLoader } from '@/components/ScreenLoader';
import { useFeedback } from '@/components/feedback/FeedbackContext';
import { type CaseRecord, formatDeletionScope } from '@/domain/animalRecord';
import { isCaseOpen } from '@/domain/case';
import { capitalizeText, joinDetails } from '@/domain/text';
import { countDaysBetween } from '@/domain/time';
import { getWithdrawal } from '@/domain/withdrawal';
import { DO_NOT_SHIP_TEXT, formatDeletedWithdrawal } from '@/domain/withdrawalText';
import { useCaseRecordQuery, useDeleteCaseMutation } from '@/hooks/cases';
import type { StackScreenProps } from '@/navigation/types';
import { useTimeFormat, useToday } from '@/services/NowContext';

import { CaseSummary } from './CaseSummary';
import { ExaminationTimeline } from './ExaminationTimeline';
import { ReminderBanner } from '../treatment/ReminderBanner';
import { TreatmentList } from '../treatment/TreatmentList';

type Props = StackScreenProps<'CaseDetail'>;

function CaseDetail({ navigation, record }: Props & { record: CaseRecord }): ReactNode {
  const { clinicalCase, animalRecord, examinations, treatments } = record;
  const { animal } = animalRecord;
  const caseId = clinicalCase.id;
  const format = useTimeFormat();
  const dayNumber = countDaysBetween(clinicalCase.presentedOn, useToday()) + 1;
  const { requestConfirmation, showSnackbar } = useFeedback();
  const deleteCase = useDeleteCaseMutation();
  const isHeld = getWithdrawal(animal, animalRecord.treatments, format.now).isActive;

  async function handleDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this case?',
      message: formatDeletionScope(record),
      warnings: formatDeletedWithdrawal(animal, treatments, format),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteCase(caseId);
    navigation.goBack();
    showSnackbar('Case deleted');
  }

  return (
    <ScrollScreen
      title={capitalizeText(clinicalCase.bodySystem)}
      subtitle={joinDetails([
        animal.tag,
        animal.name,
        isCaseOpen(clinicalCase) && `day ${dayNumber}`,
      ])}
      actions={
        <OverflowMenu
          actions={[
            {
              icon: 'cow',
              label: 'Open animal',
              onPress: () =>
                navigation.navigate('AnimalDetail', { animalId: animal.id }, { pop: true }),
            },
            {
              icon: 'pencil-outline',
              label: 'Edit case',
              onPress: () => navigation.navigate('CaseForm', { animalId: animal.id, caseId }),
            },
            { icon: 'trash-can-outline', label: 'Delete case', onPress: handleDelete },
          ]}
        />
      }
      footer={[
        <Button
          key="examine"
          label={examinations.length > 0 ? 'Re-examine' : 'Examine'}
          variant="secondary"
          onPress={() => navigation.navigate('ExaminationForm', { caseId })}
        />,
        <Button
          key="treat"
          label="Add treatment"
          onPress={() => navigation.navigate('TreatmentForm', { animalIds: [animal.id], caseId })}
        />,
      ]}
    >
      {isHeld && <Notice tone="error" title={DO_NOT_SHIP_TEXT} />}
      {isHeld && <ReminderBanner />}
      <CaseSummary record={record} />
      <TreatmentList
        title="Treatments"
        record={animalRecord}
        treatments={treatments}
        emptyMessage="Nothing given yet."
      />
      <ExaminationTimeline examinations={examinations} />
    </ScrollScreen>
  );
}

export function CaseDetailScreen(props: Props): ReactNode {
  const query = useCaseRecordQuery(props.route.params.caseId);
  return (
    <ScreenLoader title="Case" query={query}>
      {(record) => <CaseDetail {...props} record={record} />}
    </ScreenLoader>
  );
}
