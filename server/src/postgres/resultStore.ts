import type { Leaderboard } from '@penside/contract';

import type { ResultStore } from '../stores';
import type { Database } from './database';

type LeaderboardRow = Leaderboard['entries'][number] & { playerCount: number };

const LEADERBOARD_SQL = `
  WITH totals AS (
    SELECT device_key, sum(score) AS score, sum(duration_ms) AS duration_ms,
      count(*) AS play_count, max(deck_date) AS deck_date
    FROM drill_results WHERE iso_week = $1 GROUP BY device_key
  ), leaders AS (
    SELECT * FROM totals ORDER BY score DESC, duration_ms, device_key LIMIT $2
  )
  SELECT
    row_number() OVER (ORDER BY leaders.score DESC, leaders.duration_ms, device_key)::integer AS rank,
    latest_result.nickname,
    leaders.score::integer,
    leaders.duration_ms::integer AS "durationMs",
    leaders.play_count::integer AS "playCount",
    (SELECT count(*) FROM totals)::integer AS "playerCount"
  FROM leaders JOIN drill_results AS latest_result USING (device_key, deck_date)
  ORDER BY rank`;

export function createResultStore(database: Database): ResultStore {
  return {
    async insertResult({ deviceKey, date, score, durationMs, nickname }, isoWeek) {
      const { rowCount } = await database.query(
        `INSERT INTO drill_results (device_key, deck_date, iso_week, score, duration_ms, nickname)
         VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (device_key, deck_date) DO NOTHING`,
        [deviceKey, date, isoWeek, score, durationMs, nickname],
      );
      return rowCount === 1;
    },

    async getLeaderboard(isoWeek, maxEntryCount) {
      const { rows } = await database.query<LeaderboardRow>(LEADERBOARD_SQL, [
        isoWeek,
        maxEntryCount,
      ]);
      return {
        week: isoWeek,
        playerCount: rows[0]?.playerCount ?? 0,
        entries: rows.map(({ rank, nickname, score, durationMs, playCount }) => ({
          rank,
          nickname,
          score,
          durationMs,
          playCount,
        })),
      };
    },
  };
}
