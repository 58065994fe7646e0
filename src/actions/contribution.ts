import { saveSettings } from '@/db/settings';
import { deleteReportQueue } from '@/db/signalReports';

import type { ActionContext } from './context';

/** Resolves to the number of unsent reports that were deleted. */
export function stopContributing({ database }: ActionContext): Promise<number> {
  return database.runTransaction(async (transaction) => {
    await saveSettings(transaction, { isContributing: false });
    return deleteReportQueue(transaction);
  });
}
