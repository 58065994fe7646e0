import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { BodySystemIcon } from '@/components/BodySystemIcon';
import { Circle } from '@/components/Circle';
import { NavigationRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { PagedSection } from '@/components/Section';
import { type Case, getCaseTitle, isCaseOpen } from '@/domain/case';
import { capitalizeText } from '@/domain/text';
import { formatDate } from '@/domain/timeFormat';
import type { Navigation } from '@/navigation/types';
import { useTimeFormat } from '@/services/NowContext';

export function CaseList({ cases }: { cases: Case[] }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const format = useTimeFormat();

  function renderCase(clinicalCase: Case): ReactNode {
    const { id, bodySystem, severity, presentedOn, outcome } = clinicalCase;
    const isOpen = isCaseOpen(clinicalCase);
    const date = formatDate(presentedOn, format);
    return (
      <NavigationRow
        key={id}
        leading={
          <Circle>
            <BodySystemIcon system={bodySystem} />
          </Circle>
        }
        title={getCaseTitle(clinicalCase)}
        subtitle={capitalizeText(isOpen ? `${severity} · since ${date}` : `${outcome} · ${date}`)}
        trailing={isOpen && <Pill tone="solid" label="Open" />}
        onPress={() => navigation.navigate('CaseDetail', { caseId: id })}
      />
    );
  }

  return (
    <PagedSection
      title="Cases"
      gap="none"
      items={cases}
      renderItem={renderCase}
      emptyMessage="No cases yet. New case starts one."
    />
  );
}
