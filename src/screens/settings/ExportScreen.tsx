import type { ReactNode } from 'react';

import { NavigationRow } from '@/components/ListRow';
import { ProgressBanner } from '@/components/ProgressBanner';
import { ScrollScreen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { MetaText } from '@/components/Text';
import { useGuardedHandler } from '@/components/feedback/useGuardedHandler';
import { useJobProgress } from '@/components/useJobProgress';
import { CSV_EXPORTS, type CsvExport } from '@/domain/export/csvColumns';
import { capitalizeText, formatCount } from '@/domain/text';
import { useExportCsvMutation, useRecordCountsQuery } from '@/hooks/files';
import type { StackScreenProps } from '@/navigation/types';

const CSV_ROWS = {
  animals: { icon: 'cow', recordType: 'animal' },
  cases: { icon: 'stethoscope', recordType: 'case' },
  examinations: { icon: 'thermometer', recordType: 'examination' },
  treatments: { icon: 'needle', recordType: 'treatment' },
} as const;

export function ExportScreen({ navigation }: StackScreenProps<'Export'>): ReactNode {
  const counts = useRecordCountsQuery().data;
  const exportCsv = useExportCsvMutation();
  const [progress, runJob] = useJobProgress();
  const handleExport = useGuardedHandler((csvExport: CsvExport) =>
    runJob(`Exporting ${csvExport}`, (onProgress) => exportCsv(csvExport, onProgress)),
  );

  return (
    <ScrollScreen title="Data export" banner={<ProgressBanner progress={progress} />}>
      <Section title="Spreadsheets (CSV)" gap="none">
        {CSV_EXPORTS.map((csvExport) => {
          const { icon, recordType } = CSV_ROWS[csvExport];
          return (
            <NavigationRow
              key={csvExport}
              icon={icon}
              title={capitalizeText(csvExport)}
              subtitle={counts && formatCount(counts[recordType], 'row')}
              onPress={() => handleExport(csvExport)}
            />
          );
        })}
      </Section>
      <Section title="Printed records (PDF)" gap="none">
        <NavigationRow
          icon="alert-octagon-outline"
          title="Do-not-ship list"
          subtitle="For the parlor wall"
          onPress={() => navigation.navigate('PrintDoNotShip')}
        />
        <NavigationRow
          icon="file-document-outline"
          title="Treatment record"
          subtitle="For a range of dates"
          onPress={() => navigation.navigate('PrintTreatmentRecord')}
        />
      </Section>
      <MetaText>For one animal’s history, open the animal and tap the share button.</MetaText>
    </ScrollScreen>
  );
}
