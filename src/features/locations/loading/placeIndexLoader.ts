import type { FileService } from '@/services/types';

import { createPlaceIndex, createPlaceIndexAsync, type Place, type PlaceIndex } from '../search';
import { readPlaceListFile, writePlaceListFile, type VersionedPlaceList } from './placeListFile';

export const PLACE_LIST_FRESH_MS = 60 * 60 * 1000;

export interface PlaceIndexState {
  index: PlaceIndex;
  /** True until the city's list is indexed, or is known to be unavailable. */
  isLoading: boolean;
  /** False while only the bundled places are indexed. */
  hasCityList: boolean;
  /** The credit that the city's list requires. */
  attribution: string | null;
}

export interface PlaceIndexSources {
  cityId: string;
  bundledPlaces: readonly Place[];
  files: FileService;
  /** Resolves to null when the server's list still has `etag`, and rejects on a failure. */
  downloadPlaceList: (etag: string | null) => Promise<VersionedPlaceList | null>;
}

export interface PlaceIndexLoader {
  getState: () => PlaceIndexState;
  subscribe: (listener: () => void) => () => void;
  /** Indexes the saved list, then revalidates it if `isOnline`. Calls run one after another. */
  loadIndex: (isOnline: boolean) => Promise<void>;
}

export function createPlaceIndexLoader(sources: PlaceIndexSources): PlaceIndexLoader {
  const { cityId, bundledPlaces, files, downloadPlaceList } = sources;
  const listeners = new Set<() => void>();
  let state: PlaceIndexState = {
    index: createPlaceIndex(bundledPlaces),
    isLoading: true,
    hasCityList: false,
    attribution: null,
  };
  let etag: string | null = null;
  let validatedAtMs = -Infinity;
  let queue: Promise<void> | undefined;

  function setState(nextState: PlaceIndexState): void {
    state = nextState;
    listeners.forEach((listener) => listener());
  }

  async function indexPlaceList(placeList: VersionedPlaceList | null): Promise<void> {
    if (!placeList) return;
    const index = await createPlaceIndexAsync([...bundledPlaces, ...placeList.items]);
    etag = placeList.etag;
    setState({ index, isLoading: false, hasCityList: true, attribution: placeList.attribution });
  }

  async function revalidatePlaceList(): Promise<void> {
    if (Date.now() - validatedAtMs < PLACE_LIST_FRESH_MS) return;
    try {
      const placeList = await downloadPlaceList(etag);
      await indexPlaceList(placeList);
      validatedAtMs = Date.now();
      if (placeList) await writePlaceListFile(files, cityId, placeList);
    } catch {
      // After a failed download or write, search works with the places that are indexed.
    }
  }

  function loadIndex(isOnline: boolean): Promise<void> {
    queue ??= readPlaceListFile(files, cityId).then(indexPlaceList);
    queue = queue.then(async () => {
      if (isOnline) await revalidatePlaceList();
      if (state.isLoading) setState({ ...state, isLoading: false });
    });
    return queue;
  }

  return {
    getState: () => state,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    loadIndex,
  };
}
