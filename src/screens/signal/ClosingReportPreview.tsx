import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import type { Case } from '@/domain/case';
import { createSignalReport } from '@/domain/signal';
import { useSettings } from '@/hooks/settings';
import { useHasReportQuery } from '@/hooks/signal';
import { useNow } from '@/services/NowContext';

import { ReportCard } from './ReportCard';

/** The exact report that closing the case will queue. */
export function ClosingReportPreview({
  clinicalCase,
  finalDiagnosis,
}: {
  clinicalCase: Case;
  finalDiagnosis: string;
}): ReactNode {
  const report = createSignalReport(clinicalCase, finalDiagnosis, useSettings(), useNow());
  const hasReport = useHasReportQuery(clinicalCase.id).data;
  if (!report || finalDiagnosis === '') return null;
  if (hasReport)
    return (
      <Notice
        tone="neutral"
        icon="shield-lock-outline"
        message="This case has been reported before. Nothing more goes to the signal board."
      />
    );
  return <ReportCard title="Goes to the signal board" report={report} />;
}
