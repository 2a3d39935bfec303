import { useEffect, useSyncExternalStore } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/providers/ServicesProvider';
import type { FileService } from '@/services/types';
import { useListCitiesQuery, type City } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import type { AppDispatch } from '@/store/types';

import { getBundledPlaces } from '../data';
import { downloadPlaceList } from '../loading/downloadPlaceList';
import {
  createPlaceIndexLoader,
  type PlaceIndexLoader,
  type PlaceIndexState,
} from '../loading/placeIndexLoader';
import { createPlaceIndex } from '../search';

const EMPTY_INDEX = createPlaceIndex([]);

/** By store and city id, so that every screen shares one index for as long as the app runs. */
const loadersByStore = new WeakMap<AppDispatch, Map<string, PlaceIndexLoader>>();

function getLoader(dispatch: AppDispatch, files: FileService, city: City): PlaceIndexLoader {
  const loaders = loadersByStore.get(dispatch) ?? new Map<string, PlaceIndexLoader>();
  const loader =
    loaders.get(city.id) ??
    createPlaceIndexLoader({
      cityId: city.id,
      bundledPlaces: getBundledPlaces(city.name),
      files,
      downloadPlaceList: (etag) => downloadPlaceList(dispatch, { cityId: city.id, etag }),
    });
  loadersByStore.set(dispatch, loaders.set(city.id, loader));
  return loader;
}

function subscribeToNothing(): () => void {
  return () => undefined;
}

/** Returns the city's bundled places at once, and an index with its full list when that loads. */
export function usePlaceIndex(cityId: string | null | undefined): PlaceIndexState {
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const isOnline = useIsOnline();
  const { data: cities, isLoading } = useListCitiesQuery();
  const city = cities?.items.find(({ id }) => id === cityId);
  const loader = city && getLoader(dispatch, files, city);

  useEffect(() => {
    void loader?.loadIndex(isOnline);
  }, [loader, isOnline]);

  const state = useSyncExternalStore(loader?.subscribe ?? subscribeToNothing, () =>
    loader?.getState(),
  );
  return state ?? { index: EMPTY_INDEX, isLoading, hasCityList: false, attribution: null };
}
