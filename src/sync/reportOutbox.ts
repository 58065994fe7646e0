import type { ActionContext } from '@/actions/context';
import { deleteQueuedReport, findNextQueuedReport, markReportSent } from '@/db/signalReports';
import type { StoredReport } from '@/domain/signal';

import { createOutbox, type Outbox, type OutboxListeners, type OutboxQueue } from './outbox';

export function createReportOutbox(
  { database, api, clock }: ActionContext,
  listeners: OutboxListeners,
): Outbox {
  const queue: OutboxQueue<StoredReport> = {
    findNextItem: () => findNextQueuedReport(database),
    sendItem: api.sendReport,
    markSent: (report) => markReportSent(database, report),
    dropItem: ({ caseId }) => deleteQueuedReport(database, caseId),
  };
  return createOutbox(queue, clock, listeners);
}
