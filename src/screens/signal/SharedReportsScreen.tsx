import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { ListScreen } from '@/components/ListScreen';
import { ScreenLoader } from '@/components/ScreenLoader';
import type { StoredReport } from '@/domain/signal';
import { capitalizeText, joinDetails } from '@/domain/text';
import { useRemoveReportMutation, useReportsQuery } from '@/hooks/signal';

const TITLE = 'What I’ve shared';

const STATUS_TITLES: Record<StoredReport['status'], string> = {
  queued: 'Waiting to send',
  sent: 'Sent',
  restored: 'From a backup, not sent again',
};

export function SharedReportsScreen(): ReactNode {
  const query = useReportsQuery();
  const removeReport = useRemoveReportMutation();

  function renderReport({
    caseId,
    district,
    diagnosis,
    isoWeek,
    severity,
    status,
  }: StoredReport): ReactElement {
    return (
      <ListRow
        title={diagnosis}
        subtitle={joinDetails([district, isoWeek, capitalizeText(severity)])}
        trailing={
          status === 'queued' && (
            <IconButton
              icon="trash-can-outline"
              label={`Remove the report of ${diagnosis}`}
              onPress={() => removeReport(caseId)}
            />
          )
        }
      />
    );
  }

  return (
    <ScreenLoader title={TITLE} query={query}>
      {(reports) => (
        <ListScreen
          title={TITLE}
          sections={Object.entries(STATUS_TITLES).map(([status, title]) => ({
            title,
            data: reports.filter((report) => report.status === status),
          }))}
          getKey={({ caseId }) => caseId}
          renderItem={renderReport}
          emptyState={
            <EmptyState
              icon="shield-lock-outline"
              title="Nothing shared"
              message="While you contribute, each case that you close is listed here exactly as it is sent."
            />
          }
        />
      )}
    </ScreenLoader>
  );
}
