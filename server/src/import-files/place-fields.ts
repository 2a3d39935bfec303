import { z } from 'zod';
import { isInsideGhana } from '../domain/geo.ts';
import { AppError } from '../errors.ts';
import type { ImportedPlace } from '../modules/places/service.ts';
import { createOptionalTextSchema, parseInput } from '../validation.ts';
import { importedNameSchema } from './entries.ts';

const placeFieldsSchema = z.object({
  name: importedNameSchema,
  category: importedNameSchema.overwrite((text) => text.toLowerCase().replaceAll(' ', '_')),
  area: createOptionalTextSchema({ min: 0, max: 200 }),
  lat: z.number(),
  lng: z.number(),
});

/** The checks that a CSV row and a GeoJSON feature share. */
export function parsePlaceFields(fields: Record<keyof ImportedPlace, unknown>): ImportedPlace {
  const place = parseInput(placeFieldsSchema, fields);
  if (!isInsideGhana(place)) {
    throw new AppError('validation_failed', `lat ${place.lat}, lng ${place.lng} is outside Ghana`);
  }
  return place;
}
