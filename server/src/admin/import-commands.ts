import { resolve } from 'node:path';
import type { Command } from 'commander';
import { parseJson } from '../import-files/geojson.ts';
import { parsePlaceFile } from '../import-files/place-file.ts';
import { readTextFile } from '../import-files/text-file.ts';
import { parseZoneGeoJson } from '../import-files/zone-file.ts';
import { importZones } from '../modules/cities/import-service.ts';
import { importPlaces } from '../modules/places/service.ts';
import { addCommand, printResult, type AdminRuntime, type OutputOptions } from './command.ts';
import { formatTable } from './table.ts';

export function addImportCommands(program: Command, runtime: AdminRuntime): void {
  addCommand(program, 'import-zones', 'replace the active zones of the cities in a file')
    .argument('<file>', 'GeoJSON polygons with the properties city and name')
    .action(async (filePath: string, options: OutputOptions) => {
      const fileText = await readTextFile(resolve(runtime.workingDirectory, filePath));
      const zones = parseZoneGeoJson(parseJson(fileText));
      const cities = await importZones(runtime.getContext(), zones);
      const rows = cities.map((city) => [city.cityName, city.zoneCount, city.deactivatedZoneCount]);
      printResult(runtime, options, cities, formatTable(['CITY', 'ZONES', 'DEACTIVATED'], rows));
    });

  addCommand(program, 'import-places', 'replace the searchable places of the cities in a file')
    .argument('<file>', 'CSV with name, category, lat, lng and optionally area, or GeoJSON points')
    .option('--attribution <text>', "the credit that the data's licence requires")
    .action(async (filePath: string, options: OutputOptions & { attribution?: string }) => {
      const fileText = await readTextFile(resolve(runtime.workingDirectory, filePath));
      const { places, ignoredFeatureCount } = parsePlaceFile(fileText);
      const summary = await importPlaces(runtime.getContext(), places, options.attribution ?? null);
      const text = [
        `Imported places: ${summary.importedPlaceCount}`,
        `Earlier places replaced: ${summary.replacedPlaceCount}`,
        `Skipped, outside every zone: ${summary.outsidePlaceCount}`,
        `Skipped, unnamed or not a point: ${ignoredFeatureCount}`,
      ].join('\n');
      printResult(runtime, options, { ...summary, ignoredFeatureCount }, text);
    });
}
