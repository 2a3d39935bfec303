import type { PoolClient } from 'pg';
import { getFirstRow, type Queryable } from '../../db/pool.ts';
import { BATCH_COLUMNS } from '../batches/queries.ts';
import type { Batch } from '../batches/schemas.ts';
import type { RiderVendor } from './schemas.ts';

const IS_ACTIVE = `batches.status IN ('assigned', 'in_progress')`;

export async function selectActiveBatches(
  database: Queryable,
  heroId: string,
): Promise<(Batch & { vendor: RiderVendor })[]> {
  const { rows } = await database.query<Batch & { vendor: RiderVendor }>(
    `SELECT ${BATCH_COLUMNS},
       json_build_object(
         'businessName', business_name, 'contactName', contact_name,
         'contactPhone', contact_phone, 'photoKey', photo_key
       ) AS vendor
     FROM batches JOIN vendors ON vendors.id = vendor_id
     WHERE hero_id = $1 AND ${IS_ACTIVE}
     ORDER BY assigned_at, reference`,
    [heroId],
  );
  return rows;
}

export async function selectShopfrontPhotoKey(
  database: Queryable,
  heroId: string,
  batchId: string,
): Promise<string | null> {
  const { rows } = await database.query<{ photoKey: string | null }>(
    `SELECT photo_key AS "photoKey" FROM batches JOIN vendors ON vendors.id = vendor_id
     WHERE batches.id = $1 AND hero_id = $2 AND ${IS_ACTIVE}`,
    [batchId, heroId],
  );
  return rows[0]?.photoKey ?? null;
}

/** PostgreSQL rechecks `hero_id` after waiting for the lock, so a replaced hero gets null. */
export async function selectHeroBatchForUpdate(
  client: PoolClient,
  heroId: string,
  batchId: string,
): Promise<Batch | null> {
  const { rows } = await client.query<Batch>({
    name: 'select-hero-batch-for-update',
    text: `SELECT ${BATCH_COLUMNS} FROM batches
           WHERE id = $1 AND hero_id = $2 AND erased_at IS NULL
           FOR UPDATE`,
    values: [batchId, heroId],
  });
  return rows[0] ?? null;
}

export async function markBatchAccepted(
  client: PoolClient,
  batchId: string,
  now: Date,
): Promise<Batch> {
  const result = await client.query<Batch>(
    `UPDATE batches SET accepted_at = $2, updated_at = $2, version = version + 1
     WHERE id = $1
     RETURNING ${BATCH_COLUMNS}`,
    [batchId, now],
  );
  return getFirstRow(result);
}

export type BatchCounters = Pick<
  Batch,
  'inTransitCount' | 'deliveredCount' | 'failedCount' | 'codCollected'
>;

/** Starting a batch also accepts it, if the hero has not done so. */
export async function updateBatchProgress(
  client: PoolClient,
  batchId: string,
  progress: BatchCounters & { status: 'in_progress' | 'completed' },
  now: Date,
): Promise<Batch> {
  const { status, inTransitCount, deliveredCount, failedCount, codCollected } = progress;
  const result = await client.query<Batch>({
    name: 'update-batch-progress',
    text: `UPDATE batches
           SET status = $3, in_transit_count = $4, delivered_count = $5, failed_count = $6,
               cod_collected = $7, version = version + 1, updated_at = $2,
               accepted_at = coalesce(accepted_at, $2), started_at = coalesce(started_at, $2),
               completed_at = CASE WHEN $3 = 'completed' THEN $2 END
           WHERE id = $1
           RETURNING ${BATCH_COLUMNS}`,
    values: [batchId, now, status, inTransitCount, deliveredCount, failedCount, codCollected],
  });
  return getFirstRow(result);
}
