import type { PoolClient } from 'pg';
import { getFirstRow, type Queryable } from '../../db/pool.ts';
import type { SearchTerms } from '../../domain/batch-search.ts';
import type { BatchStatus } from '../../domain/statuses.ts';
import type { TimeRange } from '../../time/periods.ts';
import type { BatchCursor } from './cursor.ts';
import type { BatchPricing } from './pricing.ts';
import type { Batch } from './schemas.ts';

/** The hero is a subquery, not a join, so that these columns also work after RETURNING. */
export const BATCH_COLUMNS = `
  batches.id, reference, vendor_id AS "vendorId", batches.status, version, hero_id AS "heroId",
  (
    SELECT json_build_object('id', id, 'fullName', full_name, 'heroCode', hero_code, 'phone', phone)
    FROM heroes WHERE heroes.id = batches.hero_id
  ) AS hero,
  batches.city_id AS "cityId", city_name AS "cityName", batches.pickup_lat AS "pickupLat",
  batches.pickup_lng AS "pickupLng", batches.pickup_address_text AS "pickupAddressText", note,
  json_build_object('baseFee', base_fee, 'perKmFee', per_km_fee, 'minFee', min_fee) AS tariff,
  stop_count AS "stopCount", in_transit_count AS "inTransitCount",
  delivered_count AS "deliveredCount", failed_count AS "failedCount", total_cost AS "totalCost",
  total_cod AS "totalCod", batches.cod_collected AS "codCollected",
  batches.created_at AS "createdAt", submitted_at AS "submittedAt", assigned_at AS "assignedAt",
  accepted_at AS "acceptedAt", started_at AS "startedAt", completed_at AS "completedAt",
  cancelled_at AS "cancelledAt", updated_at AS "updatedAt"`;

const SELECT_BATCH = `SELECT ${BATCH_COLUMNS} FROM batches WHERE id = $1 AND vendor_id = $2`;

export interface BatchFilter {
  vendorId: string;
  createdRange: TimeRange;
  status?: BatchStatus;
  search?: SearchTerms;
  cursor?: BatchCursor;
  limit: number;
}

export async function selectBatch(
  database: Queryable,
  vendorId: string,
  batchId: string,
): Promise<Batch | null> {
  const { rows } = await database.query<Batch>({
    name: 'select-batch',
    text: SELECT_BATCH,
    values: [batchId, vendorId],
  });
  return rows[0] ?? null;
}

export async function selectBatchForUpdate(
  client: PoolClient,
  vendorId: string,
  batchId: string,
): Promise<Batch | null> {
  const { rows } = await client.query<Batch>(`${SELECT_BATCH} FOR UPDATE`, [batchId, vendorId]);
  return rows[0] ?? null;
}

export async function selectBatches(database: Queryable, filter: BatchFilter): Promise<Batch[]> {
  const { rows } = await database.query<Batch>(
    `SELECT ${BATCH_COLUMNS} FROM batches
     WHERE vendor_id = $1
       AND ($2::timestamptz IS NULL OR created_at >= $2)
       AND ($3::timestamptz IS NULL OR created_at < $3)
       AND ($4::text IS NULL OR status = $4)
       AND ($5::text IS NULL OR strpos(reference, $5) > 0 OR strpos(search_text, $6) > 0)
       AND ($7::timestamptz IS NULL OR (created_at, id) < ($7, $8::uuid))
     ORDER BY created_at DESC, id DESC
     LIMIT $9`,
    [
      filter.vendorId,
      filter.createdRange.start,
      filter.createdRange.end,
      filter.status,
      filter.search?.referenceTerm,
      filter.search?.recipientTerm,
      filter.cursor?.createdAt,
      filter.cursor?.id,
      filter.limit,
    ],
  );
  return rows;
}

export async function markBatchSubmitted(
  client: PoolClient,
  batchId: string,
  { city, tariff, totalCost }: BatchPricing,
  now: Date,
): Promise<Batch> {
  const result = await client.query<Batch>(
    `UPDATE batches
     SET status = 'submitted', version = version + 1, submitted_at = $2, updated_at = $2,
         city_id = $3, city_name = $4, base_fee = $5, per_km_fee = $6, min_fee = $7, total_cost = $8
     WHERE id = $1
     RETURNING ${BATCH_COLUMNS}`,
    [batchId, now, city.id, city.name, tariff.baseFee, tariff.perKmFee, tariff.minFee, totalCost],
  );
  return getFirstRow(result);
}

export async function markBatchCancelled(
  client: PoolClient,
  batchId: string,
  now: Date,
): Promise<Batch> {
  const result = await client.query<Batch>(
    `UPDATE batches
     SET status = 'cancelled', version = version + 1, cancelled_at = $2, updated_at = $2
     WHERE id = $1
     RETURNING ${BATCH_COLUMNS}`,
    [batchId, now],
  );
  return getFirstRow(result);
}
