import type { PoolClient } from 'pg';
import { getFirstRow, type Queryable } from '../../db/pool.ts';
import { SELECT_HEROES } from './queries.ts';
import type { HeroRecord } from './schemas.ts';

export type HeroProfile = Pick<HeroRecord, 'fullName' | 'heroCode' | 'phone' | 'cityId'>;

export async function selectHeroByCode(
  database: Queryable,
  heroCode: string,
): Promise<HeroRecord | null> {
  const { rows } = await database.query<HeroRecord>(
    `${SELECT_HEROES} WHERE lower(hero_code) = lower($1)`,
    [heroCode],
  );
  return rows[0] ?? null;
}

/** Returns the new hero's id. */
export async function insertHero(
  client: PoolClient,
  { fullName, heroCode, phone, cityId }: HeroProfile,
  tokenHash: Buffer,
): Promise<string> {
  const result = await client.query<{ id: string }>(
    `INSERT INTO heroes (full_name, hero_code, phone, city_id, token_hash)
     VALUES ($1, $2, $3, $4, $5)
     RETURNING id`,
    [fullName, heroCode, phone, cityId, tokenHash],
  );
  return getFirstRow(result).id;
}

/** Writes the fields that `changes` has. Deactivation also makes the hero offline. */
export async function updateHeroProfile(
  client: PoolClient,
  heroId: string,
  changes: Partial<HeroProfile> & { active?: boolean },
): Promise<void> {
  await client.query(
    `UPDATE heroes
     SET full_name = coalesce($2, full_name), hero_code = coalesce($3, hero_code),
         phone = coalesce($4, phone), city_id = coalesce($5, city_id),
         active = coalesce($6, active),
         availability = CASE WHEN $6 IS FALSE THEN 'offline' ELSE availability END
     WHERE id = $1`,
    [heroId, changes.fullName, changes.heroCode, changes.phone, changes.cityId, changes.active],
  );
}

export async function replaceHeroZones(
  client: PoolClient,
  heroId: string,
  zoneIds: string[],
): Promise<void> {
  await client.query('DELETE FROM hero_zones WHERE hero_id = $1', [heroId]);
  await client.query(
    'INSERT INTO hero_zones (hero_id, zone_id) SELECT DISTINCT $1::uuid, unnest($2::uuid[])',
    [heroId, zoneIds],
  );
}

export async function updateHeroToken(
  database: Queryable,
  heroId: string,
  tokenHash: Buffer,
): Promise<void> {
  await database.query('UPDATE heroes SET token_hash = $2 WHERE id = $1', [heroId, tokenHash]);
}
