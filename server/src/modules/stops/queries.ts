import type { PoolClient } from 'pg';
import type { Queryable } from '../../db/pool.ts';
import type { Stop, StopDetail, StopInput, StopList, StopPricing } from './schemas.ts';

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

/** A stop's index in `stops` determines its sequence. */
export async function insertStops(
  client: PoolClient,
  batchId: string,
  stops: readonly (StopInput & StopPricing)[],
  now: Date,
): Promise<void> {
  await client.query(
    `INSERT INTO stops (
       batch_id, status_updated_at, id, recipient_name, recipient_phone, address_text, lat, lng,
       is_location_approximate, zone_id, zone_name, distance_km, cost, cod_amount,
       item_description, instructions, sequence
     )
     SELECT $1, $2, * FROM unnest(
       $3::uuid[], $4::text[], $5::text[], $6::text[], $7::float8[], $8::float8[],
       $9::boolean[], $10::uuid[], $11::text[], $12::numeric[], $13::numeric[], $14::numeric[],
       $15::text[], $16::text[]
     ) WITH ORDINALITY`,
    [
      batchId,
      now,
      stops.map((stop) => stop.id),
      stops.map((stop) => stop.recipientName),
      stops.map((stop) => stop.recipientPhone),
      stops.map((stop) => stop.addressText),
      stops.map((stop) => stop.lat),
      stops.map((stop) => stop.lng),
      stops.map((stop) => stop.isLocationApproximate),
      stops.map((stop) => stop.zoneId),
      stops.map((stop) => stop.zoneName),
      stops.map((stop) => stop.distanceKm),
      stops.map((stop) => stop.cost),
      stops.map((stop) => stop.codAmount),
      stops.map((stop) => stop.itemDescription),
      stops.map((stop) => stop.instructions),
    ],
  );
}

/** Writes only the stops whose pricing differs from the stored one. */
export async function updateStopPricing(
  client: PoolClient,
  stops: readonly (Pick<Stop, 'id'> & StopPricing)[],
): Promise<void> {
  await client.query(
    `UPDATE stops
     SET zone_id = pricing.zone_id, zone_name = pricing.zone_name,
         distance_km = pricing.distance_km, cost = pricing.cost
     FROM unnest($1::uuid[], $2::uuid[], $3::text[], $4::numeric[], $5::numeric[])
       AS pricing (id, zone_id, zone_name, distance_km, cost)
     WHERE stops.id = pricing.id
       AND (stops.zone_id, stops.zone_name, stops.distance_km, stops.cost)
        <> (pricing.zone_id, pricing.zone_name, pricing.distance_km, pricing.cost)`,
    [
      stops.map((stop) => stop.id),
      stops.map((stop) => stop.zoneId),
      stops.map((stop) => stop.zoneName),
      stops.map((stop) => stop.distanceKm),
      stops.map((stop) => stop.cost),
    ],
  );
}

export async function deleteStops(client: PoolClient, batchId: string): Promise<void> {
  await client.query('DELETE FROM stops WHERE batch_id = $1', [batchId]);
}
