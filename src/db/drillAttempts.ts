import { type AttemptSummary, type DrillAttempt, drillAttemptSchema } from '@/domain/drill';

import type { SqlExecutor } from './database';
import { selectRecords, type Table } from './table';

export const DRILL_ATTEMPTS: Table<DrillAttempt> = {
  name: 'drillAttempts',
  schema: drillAttemptSchema,
  jsonFields: ['questions', 'answers'],
};

/** Newest first. */
export function listAttempts(executor: SqlExecutor): Promise<AttemptSummary[]> {
  return executor.getAll(
    `SELECT id, date, mode, score, durationMs, nickname, status, startedAt
     FROM drillAttempts ORDER BY startedAt DESC, rowid DESC`,
  );
}

export async function findNextUnsentAttempt(executor: SqlExecutor): Promise<DrillAttempt | null> {
  const [attempt] = await selectRecords(
    executor,
    DRILL_ATTEMPTS,
    "WHERE status = 'unsent' ORDER BY startedAt LIMIT 1",
  );
  return attempt ?? null;
}

/** Ends any attempt that is being played, with the answers that it has. */
export async function finishOpenAttempts(executor: SqlExecutor): Promise<void> {
  await executor.run(
    `UPDATE drillAttempts SET status = iif(mode = 'ranked', 'unsent', 'finished')
     WHERE status = 'playing'`,
  );
}

export async function markAttemptFinished(executor: SqlExecutor, id: string): Promise<void> {
  await executor.run("UPDATE drillAttempts SET status = 'finished' WHERE id = ?", [id]);
}
