import type { ServiceContext } from '../../src/dependencies.ts';
import type { Bounds, Point } from '../../src/domain/geo.ts';
import { importZones, type ImportedZone } from '../../src/modules/cities/import-service.ts';
import { setTariff } from '../../src/modules/cities/service.ts';

export const TARIFF_FEES = { baseFee: 10, perKmFee: 3, minFee: 15 };

/** In the zone Osu. */
export const ACCRA_PICKUP: Point = { lat: 5.56, lng: -0.18 };
/** In the zone Legon, 5 km north of the pickup: 6.5 billable km, costing 29.50. */
export const LEGON_POINT: Point = { lat: 5.604966, lng: -0.18 };
export const TEMA_POINT: Point = { lat: 5.65, lng: 0 };
export const KUMASI_PICKUP: Point = { lat: 6.69, lng: -1.62 };
/** Inside Ghana and outside every zone. */
export const UNSERVED_POINT: Point = { lat: 9.4, lng: -0.85 };

export function buildZone(cityName: string, name: string, bounds: Bounds): ImportedZone {
  const { minLat, maxLat, minLng, maxLng } = bounds;
  const polygon = [
    { lat: minLat, lng: minLng },
    { lat: minLat, lng: maxLng },
    { lat: maxLat, lng: maxLng },
    { lat: maxLat, lng: minLng },
  ];
  return { cityName, name, polygon };
}

export const ZONES = {
  osu: buildZone('Accra', 'Osu', { minLat: 5.5, maxLat: 5.6, minLng: -0.3, maxLng: -0.1 }),
  legon: buildZone('Accra', 'Legon', { minLat: 5.6, maxLat: 5.7, minLng: -0.3, maxLng: -0.1 }),
  tema: buildZone('Accra', 'Tema', { minLat: 5.5, maxLat: 5.7, minLng: -0.1, maxLng: 0.1 }),
  adum: buildZone('Kumasi', 'Adum', { minLat: 6.6, maxLat: 6.8, minLng: -1.7, maxLng: -1.5 }),
};

export async function seedCities(context: ServiceContext): Promise<void> {
  await importZones(context, Object.values(ZONES));
  await setTariff(context, 'Accra', TARIFF_FEES);
  await setTariff(context, 'Kumasi', TARIFF_FEES);
}
