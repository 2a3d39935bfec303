import type { Place } from '../search';
import { ACCRA_LANDMARKS } from './accraLandmarks';
import { ACCRA_NEIGHBOURHOODS } from './accraNeighbourhoods';
import { KUMASI_PLACES } from './kumasiPlaces';
import type { PlaceTable } from './types';

const TABLES_BY_CITY = new Map<string, PlaceTable>([
  ['accra', { ...ACCRA_NEIGHBOURHOODS, ...ACCRA_LANDMARKS }],
  ['kumasi', KUMASI_PLACES],
]);

/** Returns the well-known places of a service city; none for a city without a bundled list. */
export function getBundledPlaces(cityName: string): Place[] {
  const table = TABLES_BY_CITY.get(cityName.trim().toLowerCase()) ?? {};
  return Object.entries(table).flatMap(([category, rows]) =>
    rows.map(([name, lat, lng]) => ({ name, category, area: null, lat, lng, isBundled: true })),
  );
}
