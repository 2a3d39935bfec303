import type { Pool, PoolClient } from 'pg';
import { getFirstRow, type Queryable } from '../../db/pool.ts';
import type { HeroAvailability } from '../../domain/statuses.ts';
import { BATCH_COLUMNS } from '../batches/queries.ts';
import type { Batch } from '../batches/schemas.ts';
import type { HeroRecord } from './schemas.ts';

export const SELECT_HEROES = `
  SELECT heroes.id, full_name AS "fullName", hero_code AS "heroCode", phone,
    city_id AS "cityId", cities.name AS "cityName", availability, last_seen_at AS "lastSeenAt",
    heroes.active, coalesce(zones.ids, '{}') AS "zoneIds",
    coalesce(zones.names, '{}') AS "zoneNames",
    (
      SELECT count(*) FROM batches
      WHERE hero_id = heroes.id AND status IN ('assigned', 'in_progress')
    ) AS "activeBatchCount"
  FROM heroes
  JOIN cities ON cities.id = heroes.city_id
  CROSS JOIN LATERAL (
    SELECT array_agg(id ORDER BY name) AS ids, array_agg(name ORDER BY name) AS names
    FROM hero_zones JOIN zones ON zones.id = zone_id
    WHERE hero_id = heroes.id AND zones.active
  ) AS zones`;

export interface HeroFilter {
  cityId?: string;
  zoneId?: string;
  availability?: HeroAvailability;
  active?: boolean;
}

export async function selectHeroes(database: Queryable, filter: HeroFilter): Promise<HeroRecord[]> {
  const { rows } = await database.query<HeroRecord>(
    `${SELECT_HEROES}
     WHERE ($1::uuid IS NULL OR city_id = $1)
       AND ($2::uuid IS NULL OR $2 = ANY(zones.ids))
       AND ($3::text IS NULL OR availability = $3)
       AND ($4::boolean IS NULL OR heroes.active = $4)
     ORDER BY full_name, hero_code`,
    [filter.cityId, filter.zoneId, filter.availability, filter.active],
  );
  return rows;
}

/**
 * Locks the heroes, then reads them. A transaction that changes a hero's active batches holds this
 * lock while it counts them, so the last count that is published is the true one. Locking in id
 * order, and after the batch, keeps opposite reassignments from deadlocking.
 */
export async function lockHeroes(client: PoolClient, heroIds: string[]): Promise<HeroRecord[]> {
  await client.query('SELECT FROM heroes WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE', [
    heroIds,
  ]);
  // A statement that waited for the lock would still count with its earlier snapshot.
  const { rows } = await client.query<HeroRecord>({
    name: 'select-heroes-by-id',
    text: `${SELECT_HEROES} WHERE heroes.id = ANY($1)`,
    values: [heroIds],
  });
  return rows;
}

export async function updateAvailability(
  client: PoolClient,
  heroId: string,
  availability: HeroAvailability,
): Promise<void> {
  await client.query('UPDATE heroes SET availability = $2 WHERE id = $1', [heroId, availability]);
}

/**
 * Returns null when no active hero has the token. Every rider request runs this, so its commit
 * does not wait for the disk: a crash can lose only a timestamp.
 */
export async function updateLastSeenAt(
  pool: Pool,
  tokenHash: Buffer,
  now: Date,
): Promise<{ heroId: string; previousLastSeenAt: string | null } | null> {
  const { rows } = await pool.query<{ heroId: string; previousLastSeenAt: string | null }>({
    name: 'update-hero-last-seen-at',
    text: `UPDATE heroes SET last_seen_at = $2
           FROM heroes AS previous, set_config('synchronous_commit', 'off', true)
           WHERE heroes.token_hash = $1 AND heroes.active AND previous.id = heroes.id
           RETURNING heroes.id AS "heroId", previous.last_seen_at AS "previousLastSeenAt"`,
    values: [tokenHash, now],
  });
  return rows[0] ?? null;
}

export async function markBatchAssigned(
  client: PoolClient,
  batchId: string,
  heroId: string,
  now: Date,
): Promise<Batch> {
  const result = await client.query<Batch>(
    `UPDATE batches
     SET status = 'assigned', version = version + 1, hero_id = $2, assigned_at = $3,
         accepted_at = NULL, updated_at = $3
     WHERE id = $1
     RETURNING ${BATCH_COLUMNS}`,
    [batchId, heroId, now],
  );
  return getFirstRow(result);
}
