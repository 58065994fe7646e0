import { type StoredReport, storedReportSchema } from '@/domain/signal';

import { getScalar, type SqlExecutor } from './database';
import { insertRecords, selectRecords, type Table } from './table';

export const SIGNAL_REPORTS: Table<StoredReport> = {
  name: 'signalReports',
  schema: storedReportSchema,
  // A case has at most one report, so one that was sent before is not replaced.
  conflictClause: 'ON CONFLICT (caseId) DO NOTHING',
};

/** Newest first. */
export function listReports(executor: SqlExecutor): Promise<StoredReport[]> {
  return selectRecords(executor, SIGNAL_REPORTS, 'ORDER BY queuedAt DESC');
}

export async function findNextQueuedReport(executor: SqlExecutor): Promise<StoredReport | null> {
  const [report] = await selectRecords(
    executor,
    SIGNAL_REPORTS,
    "WHERE status = 'queued' ORDER BY queuedAt LIMIT 1",
  );
  return report ?? null;
}

export async function hasReport(executor: SqlExecutor, caseId: string): Promise<boolean> {
  return (await selectRecords(executor, SIGNAL_REPORTS, 'WHERE caseId = ?', [caseId])).length > 0;
}

export function countQueuedReports(executor: SqlExecutor): Promise<number> {
  return getScalar(executor, "SELECT count(*) AS value FROM signalReports WHERE status = 'queued'");
}

/**
 * While the request was in flight, reopening the case may have deleted the row, and closing it
 * again may have queued another. Either way the row becomes the report that was sent.
 */
export function markReportSent(executor: SqlExecutor, report: StoredReport): Promise<void> {
  return insertRecords(
    executor,
    SIGNAL_REPORTS,
    [{ ...report, status: 'sent' }],
    `ON CONFLICT (caseId) DO UPDATE SET status = 'sent', district = excluded.district,
       diagnosis = excluded.diagnosis, isoWeek = excluded.isoWeek, severity = excluded.severity`,
  );
}

export async function deleteQueuedReport(executor: SqlExecutor, caseId: string): Promise<void> {
  await executor.run("DELETE FROM signalReports WHERE caseId = ? AND status = 'queued'", [caseId]);
}

/** Resolves to the number of deleted reports. */
export function deleteReportQueue(executor: SqlExecutor): Promise<number> {
  return executor.run("DELETE FROM signalReports WHERE status = 'queued'");
}
