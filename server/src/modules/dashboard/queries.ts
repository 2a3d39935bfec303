import type { PoolClient } from 'pg';
import { getFirstRow, type Queryable } from '../../db/pool.ts';
import { formatAccraDate, type TimeRange } from '../../time/periods.ts';
import { BATCH_COLUMNS } from '../batches/queries.ts';
import type { Batch } from '../batches/schemas.ts';
import { IS_BILLED_BATCH, IS_STOP_IN_RANGE } from '../reports/conditions.ts';
import type { DailyStopCounts, Dashboard, FailureReasonCount } from './schemas.ts';

const RECENT_FINISHED_BATCH_COUNT = 5;

/** `$1` is the vendor's id, and `$2` and `$3` are the bounds of the period. */
const IS_CREATED_IN_PERIOD = `
  batches.vendor_id = $1
  AND ($2::timestamptz IS NULL OR batches.created_at >= $2)
  AND ($3::timestamptz IS NULL OR batches.created_at < $3)`;

type Totals = Pick<
  Dashboard,
  'deliveredCount' | 'failedCount' | 'codExpected' | 'codCollected' | 'deliveryCost'
> & { batchCount: number };

export async function selectTotals(
  database: Queryable,
  vendorId: string,
  { start, end }: TimeRange,
): Promise<Totals> {
  const result = await database.query<Totals>(
    `SELECT count(*) AS "batchCount",
       coalesce(sum(delivered_count), 0) AS "deliveredCount",
       coalesce(sum(failed_count), 0) AS "failedCount",
       coalesce(sum(total_cod), 0) AS "codExpected",
       coalesce(sum(cod_collected), 0) AS "codCollected",
       coalesce(sum(total_cost), 0) AS "deliveryCost"
     FROM batches WHERE ${IS_CREATED_IN_PERIOD} AND ${IS_BILLED_BATCH}`,
    [vendorId, start, end],
  );
  return getFirstRow(result);
}

/** Call it in the transaction that fails `count` of the batch's stops. */
export async function addFailureCount(
  client: PoolClient,
  batch: Batch,
  { reason, count }: FailureReasonCount,
): Promise<void> {
  await client.query(
    `INSERT INTO daily_failure_counts AS counts (vendor_id, accra_date, failure_reason, stop_count)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (vendor_id, accra_date, failure_reason)
       DO UPDATE SET stop_count = counts.stop_count + excluded.stop_count`,
    [batch.vendorId, formatAccraDate(new Date(batch.createdAt)), reason, count],
  );
}

/** The range's bounds are midnights in Accra. */
export async function selectFailureReasons(
  database: Queryable,
  vendorId: string,
  { start, end }: TimeRange,
): Promise<FailureReasonCount[]> {
  const { rows } = await database.query<FailureReasonCount>(
    `SELECT failure_reason AS reason, sum(stop_count) AS count FROM daily_failure_counts
     WHERE vendor_id = $1
       AND ($2::date IS NULL OR accra_date >= $2) AND ($3::date IS NULL OR accra_date < $3)
     GROUP BY reason
     ORDER BY count DESC, reason`,
    [vendorId, start && formatAccraDate(start), end && formatAccraDate(end)],
  );
  return rows;
}

/** Returns only the days on which the vendor has stops. */
export async function selectDailyStopCounts(
  database: Queryable,
  vendorId: string,
  { start, end }: TimeRange,
  now: Date,
): Promise<DailyStopCounts[]> {
  const { rows } = await database.query<DailyStopCounts>(
    `SELECT (status_updated_at AT TIME ZONE 'UTC')::date AS date,
       count(*) FILTER (WHERE stops.status = 'delivered') AS "deliveredCount",
       count(*) FILTER (WHERE stops.status = 'failed') AS "failedCount"
     FROM batches JOIN stops ON stops.batch_id = batches.id
     WHERE ${IS_STOP_IN_RANGE}
     GROUP BY date`,
    [vendorId, start, end, now],
  );
  return rows;
}

export async function selectRecentBatches(
  database: Queryable,
  vendorId: string,
  { start, end }: TimeRange,
): Promise<Batch[]> {
  const { rows } = await database.query<Batch>(
    `SELECT ${BATCH_COLUMNS} FROM batches
     WHERE id IN (
       SELECT id FROM batches
       WHERE vendor_id = $1 AND status IN ('draft', 'submitted', 'assigned', 'in_progress')
       UNION ALL (
         SELECT id FROM batches
         WHERE ${IS_CREATED_IN_PERIOD} AND status IN ('completed', 'cancelled')
         ORDER BY created_at DESC, id DESC
         LIMIT $4
       )
     )
     ORDER BY created_at DESC, id DESC`,
    [vendorId, start, end, RECENT_FINISHED_BATCH_COUNT],
  );
  return rows;
}
