import { z } from 'zod';
import type { ImportedPlace } from '../modules/places/service.ts';
import { parseInput } from '../validation.ts';
import { parseFeatures } from './geojson.ts';
import { parsePlaceFields } from './place-fields.ts';

/** The OpenStreetMap keys that classify a place, in order of precedence. */
const OSM_CATEGORY_KEYS = ['place', 'amenity', 'shop', 'tourism', 'highway', 'aeroway', 'leisure'];

/** Where the app's name for a category differs. Any other tag value is kept as the category. */
const CATEGORY_BY_OSM_TAG = new Map([
  ['amenity=place_of_worship', 'worship'],
  ['amenity=marketplace', 'market'],
  ['amenity=bus_station', 'station'],
  ['amenity=college', 'university'],
  ['amenity=fast_food', 'restaurant'],
  ['amenity=cafe', 'restaurant'],
  ['tourism=guest_house', 'hotel'],
  ['tourism=attraction', 'landmark'],
  ['aeroway=aerodrome', 'airport'],
]);

const placeFeatureSchema = z.object({
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.object({ type: z.string(), coordinates: z.array(z.unknown()).optional() }).nullish(),
});

export interface ParsedPlaces {
  places: ImportedPlace[];
  /** Features that have no name or are not points. An OpenStreetMap export has many. */
  ignoredFeatureCount: number;
}

function getOsmCategory(properties: Record<string, unknown>): string {
  for (const key of OSM_CATEGORY_KEYS) {
    const value = properties[key];
    if (typeof value !== 'string' || value === '') continue;
    return key === 'place'
      ? 'neighbourhood'
      : (CATEGORY_BY_OSM_TAG.get(`${key}=${value}`) ?? value);
  }
  return 'other';
}

function parsePlaceFeature(feature: unknown): ImportedPlace | null {
  const { properties, geometry } = parseInput(placeFeatureSchema, feature);
  const name = properties?.name || properties?.['name:en'];
  if (!properties || !name || geometry?.type !== 'Point') return null;

  const [lng, lat] = geometry.coordinates ?? [];
  const category = properties.category ?? getOsmCategory(properties);
  // In OpenStreetMap, `area=yes` describes the shape and is not the name of an area.
  const area = properties.category ? properties.area : properties['addr:suburb'];
  return parsePlaceFields({ name, category, area, lat, lng });
}

export function parsePlaceGeoJson(geoJson: unknown): ParsedPlaces {
  const entries = parseFeatures(geoJson, parsePlaceFeature);
  const places = entries.filter((place) => place !== null);
  return { places, ignoredFeatureCount: entries.length - places.length };
}
