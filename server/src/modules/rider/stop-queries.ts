import type { PoolClient } from 'pg';
import { getFirstRow, type Queryable } from '../../db/pool.ts';
import type { FailureReason } from '../../domain/statuses.ts';
import { STOP_COLUMNS } from '../stops/queries.ts';
import type { Stop } from '../stops/schemas.ts';

export type StopChange =
  | { status: 'in_transit' }
  | { status: 'delivered'; codCollected: number; proofPhotoKey: string }
  | { status: 'failed'; failureReason: FailureReason; failureNote: string | null };

export interface HeroStop extends Stop {
  /** False for a pending stop, and for one that the operator failed while it was pending. */
  wasStarted: boolean;
}

/** Returns null unless the stop's batch is assigned to the hero. */
export async function selectHeroStop(
  database: Queryable,
  heroId: string,
  stopId: string,
): Promise<HeroStop | null> {
  const { rows } = await database.query<HeroStop>({
    name: 'select-hero-stop',
    text: `SELECT ${STOP_COLUMNS},
             EXISTS (
               SELECT FROM stop_status_history WHERE stop_id = stops.id AND status = 'in_transit'
             ) AS "wasStarted"
           FROM stops JOIN batches ON batches.id = stops.batch_id
           WHERE stops.id = $1 AND hero_id = $2`,
    values: [stopId, heroId],
  });
  return rows[0] ?? null;
}

/** Updates the stop and adds its history row. */
export async function updateStopStatus(
  client: PoolClient,
  stopId: string,
  change: StopChange,
  now: Date,
): Promise<Stop> {
  const fields: Partial<Stop> = change;
  const result = await client.query<Stop>({
    name: 'update-stop-status',
    text: `WITH history AS (
             INSERT INTO stop_status_history (stop_id, changed_at, status) VALUES ($1, $2, $3)
           )
           UPDATE stops
           SET status_updated_at = $2, status = $3, cod_collected = $4, proof_photo_key = $5,
               failure_reason = $6, failure_note = $7
           WHERE id = $1
           RETURNING ${STOP_COLUMNS}`,
    values: [
      stopId,
      now,
      change.status,
      fields.codCollected,
      fields.proofPhotoKey,
      fields.failureReason,
      fields.failureNote,
    ],
  });
  return getFirstRow(result);
}

/** Fails the batch's pending and in-transit stops as `other`, and returns their number. */
export async function failOpenStops(
  client: PoolClient,
  batchId: string,
  failureNote: string,
  now: Date,
): Promise<number> {
  const { rowCount } = await client.query(
    `WITH failed_stops AS (
       UPDATE stops
       SET status = 'failed', failure_reason = 'other', failure_note = $2, status_updated_at = $3
       WHERE batch_id = $1 AND status IN ('pending', 'in_transit')
       RETURNING id
     )
     INSERT INTO stop_status_history (stop_id, status, changed_at)
     SELECT id, 'failed', $3 FROM failed_stops`,
    [batchId, failureNote, now],
  );
  return rowCount ?? 0;
}
