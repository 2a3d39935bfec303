import type { FileService } from '@/services/types';
import type { PlaceList } from '@/store/api';

export interface VersionedPlaceList extends PlaceList {
  etag: string | null;
}

/** Part of the file name, so that a release with another format ignores older files. */
const SCHEMA_VERSION = 1;

function getFileName(cityId: string): string {
  return `places-v${SCHEMA_VERSION}-${cityId}.json`;
}

/** Returns null when the file is missing or unreadable, as after an interrupted write. */
export async function readPlaceListFile(
  files: FileService,
  cityId: string,
): Promise<VersionedPlaceList | null> {
  try {
    const text = await files.readCacheFile(getFileName(cityId));
    return text === null ? null : (JSON.parse(text) as VersionedPlaceList);
  } catch {
    return null;
  }
}

export async function writePlaceListFile(
  files: FileService,
  cityId: string,
  placeList: VersionedPlaceList,
): Promise<void> {
  await files.writeCacheFile(getFileName(cityId), JSON.stringify(placeList));
}
