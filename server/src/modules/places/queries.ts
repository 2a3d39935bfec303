import type { PoolClient } from 'pg';
import type { Queryable } from '../../db/pool.ts';
import type { Place, PlaceList } from './schemas.ts';

export async function selectPlaceList(database: Queryable, cityId: string): Promise<PlaceList> {
  const places = await database.query<Place>(
    'SELECT name, category, area, lat, lng FROM places WHERE city_id = $1 ORDER BY id',
    [cityId],
  );
  const cities = await database.query<Pick<PlaceList, 'attribution'>>(
    'SELECT places_attribution AS attribution FROM cities WHERE id = $1',
    [cityId],
  );
  return { items: places.rows, attribution: cities.rows[0]?.attribution ?? null };
}

/** An import replaces all of a city's rows, so their highest id identifies the list. */
export async function selectPlaceListVersion(database: Queryable, cityId: string): Promise<string> {
  const { rows } = await database.query<{ id: number }>(
    'SELECT id FROM places WHERE city_id = $1 ORDER BY id DESC LIMIT 1',
    [cityId],
  );
  return `${cityId}-${rows[0]?.id ?? 'empty'}`;
}

/** Returns the number of places that the city had before. A null attribution keeps the old one. */
export async function replacePlaces(
  client: PoolClient,
  cityId: string,
  { items, attribution }: PlaceList,
): Promise<number> {
  await client.query(
    'UPDATE cities SET places_attribution = coalesce($2, places_attribution) WHERE id = $1',
    [cityId, attribution],
  );
  const { rowCount } = await client.query('DELETE FROM places WHERE city_id = $1', [cityId]);
  await client.query(
    `INSERT INTO places (city_id, name, category, area, lat, lng)
     SELECT $1, name, category, area, lat, lng
     FROM json_to_recordset($2)
       AS place (name text, category text, area text, lat float8, lng float8)`,
    [cityId, JSON.stringify(items)],
  );
  return rowCount ?? 0;
}
