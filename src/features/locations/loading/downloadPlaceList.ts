import { api, toApiError, type PlaceList } from '@/store/api';
import type { AppDispatch } from '@/store/types';

import type { VersionedPlaceList } from './placeListFile';

const NOT_MODIFIED_STATUS = 304;

interface PlaceListRequest {
  cityId: string;
  etag: string | null;
}

// An untracked mutation, because a query would keep thousands of places in the store.
const placesApi = api.injectEndpoints({
  endpoints: (build) => ({
    downloadPlaceList: build.mutation<VersionedPlaceList, PlaceListRequest>({
      query: ({ cityId, etag }) => ({
        url: '/places',
        params: { cityId },
        headers: { 'If-None-Match': etag ?? undefined },
      }),
      transformResponse: (placeList: PlaceList, meta) => ({
        ...placeList,
        etag: meta?.etag ?? null,
      }),
    }),
  }),
});

/** Resolves to null when the server's list still has `request.etag`. */
export async function downloadPlaceList(
  dispatch: AppDispatch,
  request: PlaceListRequest,
): Promise<VersionedPlaceList | null> {
  try {
    const { initiate } = placesApi.endpoints.downloadPlaceList;
    return await dispatch(initiate(request, { track: false })).unwrap();
  } catch (error) {
    if (toApiError(error).status === NOT_MODIFIED_STATUS) return null;
    throw error;
  }
}
