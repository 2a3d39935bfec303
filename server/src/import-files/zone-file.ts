import { z } from 'zod';
import { isInsideGhana, type Point } from '../domain/geo.ts';
import { AppError } from '../errors.ts';
import type { ImportedZone } from '../modules/cities/import-service.ts';
import { parseInput } from '../validation.ts';
import { importedNameSchema } from './entries.ts';
import { parseFeatures } from './geojson.ts';

const MIN_VERTEX_COUNT = 3;

const ringSchema = z.array(
  z.tuple([z.number(), z.number()], z.number()).transform(([lng, lat]): Point => ({ lat, lng })),
);

const zoneFeatureSchema = z.object({
  properties: z.object({ city: importedNameSchema, name: importedNameSchema }),
  // GIS tools often export a single polygon as a MultiPolygon with one part.
  geometry: z.discriminatedUnion(
    'type',
    [
      z.object({ type: z.literal('Polygon'), coordinates: z.array(ringSchema) }),
      z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(z.array(ringSchema)) }),
    ],
    'expected a Polygon',
  ),
});

function createZoneError(message: string): AppError {
  return new AppError('validation_failed', message);
}

function extractPolygon(geometry: z.infer<typeof zoneFeatureSchema>['geometry']): Point[] {
  const rings = geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
  const [polygon = []] = rings;
  if (rings.length > 1) {
    throw createZoneError(
      `The geometry has ${rings.length} rings; split it into zones of one part without holes`,
    );
  }
  if (new Set(polygon.map(({ lat, lng }) => `${lat},${lng}`)).size < MIN_VERTEX_COUNT) {
    throw createZoneError(`The polygon has fewer than ${MIN_VERTEX_COUNT} distinct vertices`);
  }
  const outsideVertex = polygon.find((vertex) => !isInsideGhana(vertex));
  if (outsideVertex) {
    const position = `[${outsideVertex.lng}, ${outsideVertex.lat}]`;
    throw createZoneError(`${position} is outside Ghana; expected [longitude, latitude] in WGS 84`);
  }
  return polygon;
}

export function parseZoneGeoJson(geoJson: unknown): ImportedZone[] {
  const seenZoneKeys = new Set<string>();
  return parseFeatures(geoJson, (feature) => {
    const { properties, geometry } = parseInput(zoneFeatureSchema, feature);
    const zoneKey = `${properties.city}\n${properties.name}`.toLowerCase();
    if (seenZoneKeys.has(zoneKey)) {
      throw createZoneError(`An earlier zone of ${properties.city} has the same name`);
    }
    seenZoneKeys.add(zoneKey);
    return { cityName: properties.city, name: properties.name, polygon: extractPolygon(geometry) };
  });
}
