import type { CounterKey, SignalCount, SignalStore } from '../stores';
import { createBatchWriter } from './batchWriter';
import type { Database } from './database';

const MAX_CONCURRENT_BATCHES = 4;

// ORDER BY makes every batch lock rows in the same order, which rules out a deadlock.
const INCREMENT_COUNTERS_SQL = `
  INSERT INTO signal_counts (district_key, iso_week, diagnosis, severity, report_count)
  SELECT "districtKey", "isoWeek", diagnosis, severity, count(*)
  FROM json_to_recordset($1) AS report ("districtKey" text, "isoWeek" text, diagnosis text, severity text)
  GROUP BY 1, 2, 3, 4
  ORDER BY 1, 2, 3, 4
  ON CONFLICT (iso_week, district_key, diagnosis, severity)
  DO UPDATE SET report_count = signal_counts.report_count + excluded.report_count`;

const LIST_COUNTS_SQL = `
  SELECT diagnosis, iso_week AS "isoWeek", severity, sum(report_count)::integer AS "reportCount"
  FROM signal_counts
  WHERE iso_week = ANY ($1) AND ($2::text IS NULL OR district_key = $2)
  GROUP BY diagnosis, iso_week, severity`;

export function createSignalStore(database: Database): SignalStore {
  return {
    // Without batches, reports of one outbreak would queue on one row lock, a commit at a time.
    incrementCounter: createBatchWriter<CounterKey>(MAX_CONCURRENT_BATCHES, async (keys) => {
      await database.query(INCREMENT_COUNTERS_SQL, [JSON.stringify(keys)]);
    }),

    async listCounts(isoWeeks, districtKey) {
      const { rows } = await database.query<SignalCount>(LIST_COUNTS_SQL, [isoWeeks, districtKey]);
      return rows;
    },
  };
}
