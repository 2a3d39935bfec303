import type { PoolClient } from 'pg';
import { runInTransaction } from '../../db/transaction.ts';
import type { ServiceContext } from '../../dependencies.ts';
import type { Point } from '../../domain/geo.ts';
import { deactivateOtherZones, insertCity, selectCityByName, upsertZone } from './queries.ts';

export interface ImportedZone {
  cityName: string;
  name: string;
  polygon: Point[];
}

export interface ZoneImportSummary {
  cityId: string;
  cityName: string;
  zoneCount: number;
  deactivatedZoneCount: number;
}

function calculateMedian(values: number[]): number {
  return values.toSorted((first, second) => first - second)[Math.floor(values.length / 2)] ?? NaN;
}

function calculateMedianPoint(points: Point[]): Point {
  return {
    lat: calculateMedian(points.map((point) => point.lat)),
    lng: calculateMedian(points.map((point) => point.lng)),
  };
}

async function replaceCityZones(
  client: PoolClient,
  cityName: string,
  zones: ImportedZone[],
): Promise<ZoneImportSummary> {
  // Zones are smaller downtown, so their median lies nearer to it than the middle of their area.
  const center = calculateMedianPoint(zones.map((zone) => calculateMedianPoint(zone.polygon)));
  const city =
    (await selectCityByName(client, cityName)) ?? (await insertCity(client, cityName, center));

  const zoneIds: string[] = [];
  for (const { name, polygon } of zones) {
    zoneIds.push(await upsertZone(client, { cityId: city.id, name, polygon }));
  }
  const deactivatedZoneCount = await deactivateOtherZones(client, city.id, zoneIds);
  return { cityId: city.id, cityName: city.name, zoneCount: zones.length, deactivatedZoneCount };
}

/** Makes `zones` the active zones of the cities that they name, and creates missing cities. */
export function importZones(
  { pool }: ServiceContext,
  zones: readonly ImportedZone[],
): Promise<ZoneImportSummary[]> {
  const groups = new Map<string, { cityName: string; cityZones: ImportedZone[] }>();
  for (const zone of zones) {
    const cityKey = zone.cityName.toLowerCase();
    const group = groups.get(cityKey) ?? { cityName: zone.cityName, cityZones: [] };
    group.cityZones.push(zone);
    groups.set(cityKey, group);
  }

  return runInTransaction(pool, async (client) => {
    const summaries: ZoneImportSummary[] = [];
    for (const { cityName, cityZones } of groups.values()) {
      summaries.push(await replaceCityZones(client, cityName, cityZones));
    }
    return summaries;
  });
}
