import type { Queryable } from '../../db/pool.ts';
import type { ServiceContext } from '../../dependencies.ts';
import { createZoneLocator, type ZoneLocator } from '../../domain/zones.ts';
import { AppError } from '../../errors.ts';
import {
  selectActiveZones,
  selectCity,
  selectCityByName,
  selectTariff,
  updateCity,
  upsertTariff,
  type CityChanges,
} from './queries.ts';
import type { City, Tariff, TariffFees, Zone } from './schemas.ts';

/** Everything needed to validate and price a location in one city. */
export interface ServiceArea {
  city: City;
  tariff: Tariff;
  locateZone: ZoneLocator<Zone>;
}

export async function loadServiceArea(database: Queryable, cityId: string): Promise<ServiceArea> {
  const city = await selectCity(database, cityId);
  const tariff = await selectTariff(database, cityId);
  const zones = await selectActiveZones(database, cityId);
  if (!city?.active || !tariff || zones.length === 0) throw new AppError('city_unavailable');
  return { city, tariff, locateZone: createZoneLocator(zones) };
}

export async function getTariff({ pool }: ServiceContext, cityId: string): Promise<Tariff> {
  const tariff = await selectTariff(pool, cityId);
  if (!tariff) throw new AppError('not_found', `City ${cityId} has no tariff`);
  return tariff;
}

export async function getCityByName(database: Queryable, name: string): Promise<City> {
  const city = await selectCityByName(database, name.trim());
  if (!city) {
    throw new AppError('not_found', `City "${name}" does not exist; import-zones creates cities`);
  }
  return city;
}

export async function setTariff(
  { pool, clock }: ServiceContext,
  cityName: string,
  fees: TariffFees,
): Promise<Tariff> {
  const city = await getCityByName(pool, cityName);
  return upsertTariff(pool, city.id, fees, clock.now());
}

export async function setCity(
  { pool }: ServiceContext,
  cityName: string,
  changes: CityChanges,
): Promise<City> {
  const city = await getCityByName(pool, cityName);
  return updateCity(pool, city.id, changes);
}
