import { type Board, getDistrictKey } from '@penside/contract';

import type { CachedBoard } from '@/domain/signal';

import type { SqlExecutor } from './database';

/** A null district is the view of all districts. */
export async function findCachedBoard(
  executor: SqlExecutor,
  district: string | null,
): Promise<CachedBoard | null> {
  const [row] = await executor.getAll<{ json: string; fetchedAt: number }>(
    'SELECT json, fetchedAt FROM boardCache WHERE districtKey = ?',
    [getDistrictKey(district ?? '')],
  );
  return row ? { board: JSON.parse(row.json) as Board, fetchedAt: row.fetchedAt } : null;
}

export async function saveCachedBoard(
  executor: SqlExecutor,
  district: string | null,
  { board, fetchedAt }: CachedBoard,
): Promise<void> {
  await executor.run('REPLACE INTO boardCache (districtKey, json, fetchedAt) VALUES (?, ?, ?)', [
    getDistrictKey(district ?? ''),
    JSON.stringify(board),
    fetchedAt,
  ]);
}
