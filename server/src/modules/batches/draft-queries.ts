import type { PoolClient } from 'pg';
import { getFirstRow, type Queryable } from '../../db/pool.ts';
import type { BatchPricing } from './pricing.ts';
import { BATCH_COLUMNS } from './queries.ts';
import type { Batch, DraftContent } from './schemas.ts';

/** The values that each save of a draft writes to its row. */
export interface DraftValues extends Omit<DraftContent, 'stops'>, BatchPricing {
  stopCount: number;
  totalCod: number;
  searchText: string;
}

const DRAFT_COLUMNS = `
  updated_at, pickup_lat, pickup_lng, pickup_address_text, note, city_id, city_name, base_fee,
  per_km_fee, min_fee, stop_count, total_cost, total_cod, search_text`;

const DRAFT_PLACEHOLDERS = '$1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14';

function listDraftParameters(draft: DraftValues, now: Date): unknown[] {
  return [
    now,
    draft.pickupLat,
    draft.pickupLng,
    draft.pickupAddressText,
    draft.note,
    draft.city.id,
    draft.city.name,
    draft.tariff.baseFee,
    draft.tariff.perKmFee,
    draft.tariff.minFee,
    draft.stopCount,
    draft.totalCost,
    draft.totalCod,
    draft.searchText,
  ];
}

/** Returns null when a batch with this id exists. */
export async function insertDraft(
  client: PoolClient,
  { id, reference, vendorId }: Pick<Batch, 'id' | 'reference' | 'vendorId'>,
  draft: DraftValues,
  now: Date,
): Promise<Batch | null> {
  const { rows } = await client.query<Batch>(
    `INSERT INTO batches (${DRAFT_COLUMNS}, id, reference, vendor_id, created_at)
     VALUES (${DRAFT_PLACEHOLDERS}, $15, $16, $17, $1)
     ON CONFLICT (id) DO NOTHING
     RETURNING ${BATCH_COLUMNS}`,
    [...listDraftParameters(draft, now), id, reference, vendorId],
  );
  return rows[0] ?? null;
}

export async function updateDraft(
  client: PoolClient,
  batchId: string,
  draft: DraftValues,
  now: Date,
): Promise<Batch> {
  const result = await client.query<Batch>(
    `UPDATE batches SET (${DRAFT_COLUMNS}) = (${DRAFT_PLACEHOLDERS}), version = version + 1
     WHERE id = $15
     RETURNING ${BATCH_COLUMNS}`,
    [...listDraftParameters(draft, now), batchId],
  );
  return getFirstRow(result);
}

/** Deletes the batch and its stops, and leaves a tombstone for each of their ids. */
export async function deleteDraft(client: PoolClient, batchId: string, now: Date): Promise<void> {
  await client.query(
    `INSERT INTO tombstones (id, deleted_at)
     SELECT $1::uuid, $2::timestamptz UNION ALL SELECT id, $2 FROM stops WHERE batch_id = $1
     ON CONFLICT DO NOTHING`,
    [batchId, now],
  );
  await client.query('DELETE FROM batches WHERE id = $1', [batchId]);
}

export async function hasTombstone(client: PoolClient, ids: readonly string[]): Promise<boolean> {
  const { rowCount } = await client.query('SELECT FROM tombstones WHERE id = ANY($1) LIMIT 1', [
    ids,
  ]);
  return rowCount === 1;
}

export async function incrementReferenceCounter(
  database: Queryable,
  accraDate: string,
): Promise<number> {
  const result = await database.query<{ lastNumber: number }>(
    `INSERT INTO batch_reference_counters AS counters (accra_date, last_number) VALUES ($1, 1)
     ON CONFLICT (accra_date) DO UPDATE SET last_number = counters.last_number + 1
     RETURNING last_number AS "lastNumber"`,
    [accraDate],
  );
  return getFirstRow(result).lastNumber;
}
