import { z } from 'zod';
import { AppError } from '../errors.ts';
import { parseImportEntries } from './entries.ts';

const featureCollectionSchema = z.object({ features: z.array(z.unknown()) });

const namedFeatureSchema = z.object({ properties: z.object({ name: z.string() }) });

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new AppError('validation_failed', `The file is not valid JSON: ${String(error)}`);
  }
}

/** Calls `parseFeature` for each feature, and reports the invalid ones by number and name. */
export function parseFeatures<Entry>(
  geoJson: unknown,
  parseFeature: (feature: unknown) => Entry,
): Entry[] {
  const collection = featureCollectionSchema.safeParse(geoJson);
  if (!collection.success) {
    throw new AppError('validation_failed', 'The file is not a GeoJSON FeatureCollection');
  }
  return parseImportEntries(collection.data.features, parseFeature, (feature, index) => {
    const name = namedFeatureSchema.safeParse(feature).data?.properties.name;
    return `Feature ${index + 1}${name ? ` (${JSON.stringify(name)})` : ''}`;
  });
}
