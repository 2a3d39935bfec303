import { getFirstRow, type Queryable } from '../../db/pool.ts';
import type { Point } from '../../domain/geo.ts';
import type { City, Tariff, TariffFees, Zone } from './schemas.ts';

const CITY_COLUMNS = 'id, name, active, center_lat AS "centerLat", center_lng AS "centerLng"';

const ZONE_COLUMNS = 'id, city_id AS "cityId", name, polygon';

const TARIFF_COLUMNS = `
  city_id AS "cityId", base_fee AS "baseFee", per_km_fee AS "perKmFee", min_fee AS "minFee",
  updated_at AS "updatedAt"`;

export interface CityChanges {
  active?: boolean;
  center?: Point;
}

/** Returns the cities in which a batch can be priced. */
export async function selectServiceCities(database: Queryable): Promise<City[]> {
  const { rows } = await database.query<City>(
    `SELECT ${CITY_COLUMNS} FROM cities
     WHERE active
       AND EXISTS (SELECT FROM tariffs WHERE city_id = cities.id)
       AND EXISTS (SELECT FROM zones WHERE city_id = cities.id AND zones.active)
     ORDER BY name`,
  );
  return rows;
}

export async function selectCity(database: Queryable, cityId: string): Promise<City | null> {
  const { rows } = await database.query<City>(`SELECT ${CITY_COLUMNS} FROM cities WHERE id = $1`, [
    cityId,
  ]);
  return rows[0] ?? null;
}

export async function selectCityByName(database: Queryable, name: string): Promise<City | null> {
  const { rows } = await database.query<City>(
    `SELECT ${CITY_COLUMNS} FROM cities WHERE lower(name) = lower($1)`,
    [name],
  );
  return rows[0] ?? null;
}

export async function insertCity(database: Queryable, name: string, center: Point): Promise<City> {
  const result = await database.query<City>(
    `INSERT INTO cities (name, center_lat, center_lng) VALUES ($1, $2, $3)
     RETURNING ${CITY_COLUMNS}`,
    [name, center.lat, center.lng],
  );
  return getFirstRow(result);
}

export async function updateCity(
  database: Queryable,
  cityId: string,
  { active, center }: CityChanges,
): Promise<City> {
  const result = await database.query<City>(
    `UPDATE cities
     SET active = coalesce($2, active),
         center_lat = coalesce($3, center_lat),
         center_lng = coalesce($4, center_lng)
     WHERE id = $1
     RETURNING ${CITY_COLUMNS}`,
    [cityId, active, center?.lat, center?.lng],
  );
  return getFirstRow(result);
}

export async function selectActiveZones(database: Queryable, cityId: string): Promise<Zone[]> {
  const { rows } = await database.query<Zone>(
    `SELECT ${ZONE_COLUMNS} FROM zones WHERE city_id = $1 AND active ORDER BY name`,
    [cityId],
  );
  return rows;
}

export async function selectActiveZonesOfAllCities(database: Queryable): Promise<Zone[]> {
  const { rows } = await database.query<Zone>(`SELECT ${ZONE_COLUMNS} FROM zones WHERE active`);
  return rows;
}

/** Returns the zone's id, which an update keeps. */
export async function upsertZone(database: Queryable, zone: Omit<Zone, 'id'>): Promise<string> {
  const result = await database.query<{ id: string }>(
    `INSERT INTO zones (city_id, name, polygon) VALUES ($1, $2, $3)
     ON CONFLICT (city_id, lower(name))
       DO UPDATE SET name = excluded.name, polygon = excluded.polygon, active = true
     RETURNING id`,
    [zone.cityId, zone.name, JSON.stringify(zone.polygon)],
  );
  return getFirstRow(result).id;
}

/** Returns the number of zones that were deactivated. */
export async function deactivateOtherZones(
  database: Queryable,
  cityId: string,
  activeZoneIds: string[],
): Promise<number> {
  const { rowCount } = await database.query(
    'UPDATE zones SET active = false WHERE city_id = $1 AND active AND id <> ALL($2)',
    [cityId, activeZoneIds],
  );
  return rowCount ?? 0;
}

export async function selectTariff(database: Queryable, cityId: string): Promise<Tariff | null> {
  const { rows } = await database.query<Tariff>(
    `SELECT ${TARIFF_COLUMNS} FROM tariffs WHERE city_id = $1`,
    [cityId],
  );
  return rows[0] ?? null;
}

export async function upsertTariff(
  database: Queryable,
  cityId: string,
  fees: TariffFees,
  now: Date,
): Promise<Tariff> {
  const result = await database.query<Tariff>(
    `INSERT INTO tariffs (city_id, base_fee, per_km_fee, min_fee, updated_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (city_id)
       DO UPDATE SET base_fee = $2, per_km_fee = $3, min_fee = $4, updated_at = $5
     RETURNING ${TARIFF_COLUMNS}`,
    [cityId, fees.baseFee, fees.perKmFee, fees.minFee, now],
  );
  return getFirstRow(result);
}
