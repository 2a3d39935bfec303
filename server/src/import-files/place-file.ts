import { parseJson } from './geojson.ts';
import { parsePlaceCsv } from './place-csv.ts';
import { parsePlaceGeoJson, type ParsedPlaces } from './place-geojson.ts';

export function parsePlaceFile(text: string): ParsedPlaces {
  const isJson = text.trimStart().startsWith('{');
  return isJson
    ? parsePlaceGeoJson(parseJson(text))
    : { places: parsePlaceCsv(text), ignoredFeatureCount: 0 };
}
