import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DetailLine } from '@/components/DetailLine';
import { Row } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { MetaText, Text } from '@/components/Text';
import { useFeedback } from '@/components/feedback/FeedbackContext';
import type { CaseRecord } from '@/domain/animalRecord';
import { findDiagnosisMonograph } from '@/domain/reference';
import { capitalizeText, joinDetails } from '@/domain/text';
import { formatDateTime, formatWeekdayDate } from '@/domain/timeFormat';
import { useReopenCaseMutation } from '@/hooks/cases';
import { useReference } from '@/hooks/reference';
import type { Navigation } from '@/navigation/types';
import { useTimeFormat } from '@/services/NowContext';

import { MonographButton } from '../reference/MonographButton';

const SEVERITY_TONES = { mild: 'neutral', moderate: 'warning', severe: 'error' } as const;

export function CaseSummary({
  record: { animalRecord, clinicalCase, recheckOn },
}: {
  record: CaseRecord;
}): ReactNode {
  const { id, severity, signs, presentedOn, finalDiagnosis, outcome, closedAt } = clinicalCase;
  const { animal } = animalRecord;
  const navigation = useNavigation<Navigation>();
  const format = useTimeFormat();
  const reference = useReference();
  const { requestConfirmation, showSnackbar } = useFeedback();
  const reopenCase = useReopenCaseMutation();

  async function handleReopen(): Promise<void> {
    const isConfirmed =
      animal.disposition !== outcome ||
      (await requestConfirmation({
        title: 'Reopen this case?',
        message: `It was closed as ${outcome}. Reopening undoes that for ${animal.tag} until you close it again.`,
        confirmLabel: 'Reopen the case',
      }));
    if (!isConfirmed) return;
    await reopenCase(id);
    showSnackbar('Case reopened');
  }

  return (
    <>
      <Row wrap justify="space-between">
        <Row gap="xs">
          {closedAt === null ? <Pill tone="solid" label="Open" /> : <Pill label="Closed" />}
          <Pill tone={SEVERITY_TONES[severity]} label={capitalizeText(severity)} />
        </Row>
        {closedAt === null ? (
          <Button
            label="Close case"
            icon="check"
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('CloseCase', { caseId: id })}
          />
        ) : (
          <Button label="Reopen" icon="undo" variant="secondary" isCompact onPress={handleReopen} />
        )}
      </Row>
      {signs.length > 0 && <Text>{signs.join(', ')}</Text>}
      <MetaText>
        {joinDetails([
          `Presented ${formatWeekdayDate(presentedOn, format)}`,
          recheckOn && `Recheck ${formatWeekdayDate(recheckOn, format)}`,
        ])}
      </MetaText>
      {finalDiagnosis && (
        <Card tone="neutral">
          <DetailLine
            label={closedAt === null ? 'Draft diagnosis' : 'Diagnosis'}
            value={finalDiagnosis}
          />
          {closedAt !== null && outcome && (
            <DetailLine label="Outcome" value={capitalizeText(outcome)} />
          )}
          {closedAt !== null && (
            <DetailLine label="Closed on" value={formatDateTime(closedAt, format)} />
          )}
          <MonographButton
            monograph={findDiagnosisMonograph(reference, finalDiagnosis)}
            isCompact
          />
        </Card>
      )}
    </>
  );
}
