import type { Queryable } from '../../db/pool.ts';
import type { Stop, StopDetail, StopList } from './schemas.ts';

export const STOP_COLUMNS = `
  stops.id, stops.batch_id AS "batchId", stops.sequence, stops.recipient_name AS "recipientName",
  stops.recipient_phone AS "recipientPhone", stops.address_text AS "addressText",
  stops.lat, stops.lng, stops.is_location_approximate AS "isLocationApproximate",
  stops.zone_id AS "zoneId", stops.zone_name AS "zoneName", stops.distance_km AS "distanceKm",
  stops.cost, stops.cod_amount AS "codAmount", stops.cod_collected AS "codCollected",
  stops.item_description AS "itemDescription", stops.instructions, stops.status,
  stops.failure_reason AS "failureReason", stops.failure_note AS "failureNote",
  stops.proof_photo_key AS "proofPhotoKey", stops.status_updated_at AS "statusUpdatedAt"`;

export async function selectStops(database: Queryable, batchId: string): Promise<Stop[]> {
  const { rows } = await database.query<Stop>(
    `SELECT ${STOP_COLUMNS} FROM stops WHERE batch_id = $1 ORDER BY sequence`,
    [batchId],
  );
  return rows;
}

/** One statement, so that `batchVersion` is the version of exactly these stops. */
export async function selectStopList(
  database: Queryable,
  vendorId: string,
  batchId: string,
): Promise<StopList | null> {
  const { rows } = await database.query<Stop & { batchVersion: number }>(
    `SELECT batches.version AS "batchVersion", ${STOP_COLUMNS}
     FROM batches LEFT JOIN stops ON stops.batch_id = batches.id
     WHERE batches.id = $1 AND batches.vendor_id = $2
     ORDER BY stops.sequence`,
    [batchId, vendorId],
  );
  const [firstRow] = rows;
  if (!firstRow) return null;
  // For a batch without stops, the outer join returns one row whose stop columns are null.
  const items = firstRow.id ? rows.map(({ batchVersion, ...stop }) => stop) : [];
  return { items, batchVersion: firstRow.batchVersion };
}

export async function selectStopDetail(
  database: Queryable,
  vendorId: string,
  stopId: string,
): Promise<StopDetail | null> {
  const { rows } = await database.query<StopDetail>(
    `SELECT ${STOP_COLUMNS}, batches.reference AS "batchReference",
       batches.status AS "batchStatus", batches.version AS "batchVersion",
       (
         SELECT json_agg(
           json_build_object(
             'status', status,
             'changedAt', to_char(changed_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
           )
           ORDER BY array_position(ARRAY['pending', 'in_transit', 'delivered', 'failed'], status)
         )
         FROM (
           SELECT 'pending' AS status, coalesce(submitted_at, created_at) AS changed_at
           UNION ALL
           SELECT status, changed_at FROM stop_status_history WHERE stop_id = stops.id
         ) AS history
       ) AS "statusHistory"
     FROM stops JOIN batches ON batches.id = stops.batch_id
     WHERE stops.id = $1 AND batches.vendor_id = $2`,
    [stopId, vendorId],
  );
  return rows[0] ?? null;
}
