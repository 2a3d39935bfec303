import { getFirstRow, type Queryable } from '../../db/pool.ts';
import type { BoundedTimeRange } from '../../time/periods.ts';
import { IS_FINISHED_STOP, IS_STOP_IN_RANGE } from './conditions.ts';
import type { CashTotals, HeroCash, PaymentDifference } from './schemas.ts';

export interface ReportScope extends BoundedTimeRange {
  vendorId: string;
  now: Date;
}

export function getScopeValues({ vendorId, start, end, now }: ReportScope): unknown[] {
  return [vendorId, start, end, now];
}

/** Returns the totals over all heroes first, then one row per hero. */
export async function selectCashTotals(
  database: Queryable,
  scope: ReportScope,
): Promise<{ totals: CashTotals; heroes: HeroCash[] }> {
  const result = await database.query<HeroCash>(
    `WITH sums AS (
       SELECT grouping(hero_id) = 1 AS is_overall, hero_id,
         count(*) FILTER (WHERE stops.status = 'delivered') AS "deliveredCount",
         count(*) FILTER (WHERE stops.status = 'failed') AS "failedCount",
         count(*) FILTER (WHERE NOT ${IS_FINISHED_STOP}) AS "openCount",
         coalesce(sum(cod_amount), 0) AS "codExpected",
         coalesce(sum(stops.cod_collected), 0) AS "codCollected",
         coalesce(sum(cod_amount) FILTER (WHERE NOT ${IS_FINISHED_STOP}), 0) AS "codOutstanding",
         coalesce(sum(cod_amount) FILTER (WHERE stops.status = 'failed'), 0) AS "codFailed",
         coalesce(sum(greatest(cod_amount - stops.cod_collected, 0)), 0) AS "codShort",
         coalesce(sum(greatest(stops.cod_collected - cod_amount, 0)), 0) AS "codOver",
         coalesce(sum(cost), 0) AS "deliveryCost"
       FROM batches JOIN stops ON stops.batch_id = batches.id
       WHERE ${IS_STOP_IN_RANGE}
       GROUP BY ROLLUP (hero_id)
     )
     SELECT hero_id AS "heroId", full_name AS "heroName", hero_code AS "heroCode",
       to_jsonb(sums) - 'is_overall' - 'hero_id' AS totals
     FROM sums LEFT JOIN heroes ON heroes.id = hero_id
     ORDER BY is_overall DESC, hero_id IS NULL, "codCollected" DESC, full_name, hero_id`,
    getScopeValues(scope),
  );
  return { totals: getFirstRow(result).totals, heroes: result.rows.slice(1) };
}

export async function selectPaymentDifferences(
  database: Queryable,
  scope: ReportScope,
): Promise<PaymentDifference[]> {
  const { rows } = await database.query<PaymentDifference>(
    `SELECT stops.id AS "stopId", batch_id AS "batchId", reference AS "batchReference", sequence,
       recipient_name AS "recipientName", hero_id AS "heroId", cod_amount AS "codAmount",
       stops.cod_collected AS "codCollected", status_updated_at AS "deliveredAt"
     FROM batches JOIN stops ON stops.batch_id = batches.id
     WHERE ${IS_STOP_IN_RANGE} AND stops.cod_collected <> cod_amount
     ORDER BY status_updated_at DESC, stops.id`,
    getScopeValues(scope),
  );
  return rows;
}

/** The cash collected in the range on batches that were created before it. */
export async function selectCodFromEarlierBatches(
  database: Queryable,
  scope: ReportScope,
): Promise<number> {
  const result = await database.query<{ amount: number }>(
    `SELECT coalesce(sum(stops.cod_collected), 0) AS amount
     FROM batches JOIN stops ON stops.batch_id = batches.id
     WHERE ${IS_STOP_IN_RANGE} AND batches.created_at < $2`,
    getScopeValues(scope),
  );
  return getFirstRow(result).amount;
}
