import { runInTransaction } from '../../db/transaction.ts';
import type { ServiceContext } from '../../dependencies.ts';
import { createZoneLocator } from '../../domain/zones.ts';
import { AppError } from '../../errors.ts';
import { selectActiveZonesOfAllCities } from '../cities/queries.ts';
import { replacePlaces } from './queries.ts';
import type { Place } from './schemas.ts';

export interface ImportedPlace extends Omit<Place, 'area'> {
  /** Null stands for the name of the place's zone. */
  area: string | null;
}

export interface PlaceImportSummary {
  importedPlaceCount: number;
  replacedPlaceCount: number;
  outsidePlaceCount: number;
}

/** Replaces the place list of each city that has a zone containing one of `places`. */
export function importPlaces(
  { pool }: ServiceContext,
  places: readonly ImportedPlace[],
  attribution: string | null,
): Promise<PlaceImportSummary> {
  return runInTransaction(pool, async (client) => {
    const locateZone = createZoneLocator(await selectActiveZonesOfAllCities(client));
    const placesByCityId = new Map<string, Place[]>();
    for (const place of places) {
      const zone = locateZone(place);
      if (!zone) continue;
      const cityPlaces = placesByCityId.get(zone.cityId) ?? [];
      cityPlaces.push({ ...place, area: place.area ?? zone.name });
      placesByCityId.set(zone.cityId, cityPlaces);
    }
    if (placesByCityId.size === 0) {
      throw new AppError(
        'validation_failed',
        `No named point is in an active zone (named points: ${places.length}); import zones first`,
      );
    }

    let importedPlaceCount = 0;
    let replacedPlaceCount = 0;
    for (const [cityId, items] of placesByCityId) {
      importedPlaceCount += items.length;
      replacedPlaceCount += await replacePlaces(client, cityId, { items, attribution });
    }
    const outsidePlaceCount = places.length - importedPlaceCount;
    return { importedPlaceCount, replacedPlaceCount, outsidePlaceCount };
  });
}
