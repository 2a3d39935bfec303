import type { Dispatch } from '@reduxjs/toolkit';

import {
  generatedApi,
  type BatchPage,
  type ListBatchesApiArg,
  type Vendor,
} from './endpoints.generated';
import { createPhotoUploadRequest } from './photoUpload';

export type * from './endpoints.generated';
export { toApiError, type ApiError } from './apiError';

export type BatchFilter = Omit<ListBatchesApiArg, 'cursor'>;

/** Live events keep a cached stop list current, which spares a download on the next visit. */
const STOP_LIST_RETENTION_SECONDS = 15 * 60;

async function storeReturnedVendor(
  _input: unknown,
  { dispatch, queryFulfilled }: { dispatch: Dispatch; queryFulfilled: Promise<{ data: Vendor }> },
): Promise<void> {
  const response = await queryFulfilled.catch(() => null);
  if (!response) return;
  const entry = { endpointName: 'getVendor', arg: undefined, value: response.data } as const;
  dispatch(generatedApi.util.upsertQueryEntries([entry]));
}

/** The generated endpoints, with their cache tags. */
export const api = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getVendor: { providesTags: ['Vendor'] },
      saveVendor: { onQueryStarted: storeReturnedVendor },
      saveVendorPhoto: { query: createPhotoUploadRequest, onQueryStarted: storeReturnedVendor },
      deleteVendorPhoto: { onQueryStarted: storeReturnedVendor },
      listCities: { providesTags: ['ServiceArea'] },
      listZones: { providesTags: ['ServiceArea'] },
      getTariff: { providesTags: ['ServiceArea'] },
      listRecipients: { providesTags: ['Recipients'] },
      // The picker ranks heroes once, so it must not start from an earlier visit's list.
      listHeroes: { providesTags: ['Heroes'], keepUnusedDataFor: 0 },
      getDashboard: { providesTags: ['Metrics', 'BatchList'] },
      getCashStatement: { providesTags: ['Metrics'] },
      listBatches: { providesTags: ['BatchList'] },
      getBatch: { providesTags: (_batch, _error, { id }) => [{ type: 'Batch', id }] },
      listStops: {
        providesTags: (_stops, _error, { id }) => [{ type: 'StopList', id }],
        keepUnusedDataFor: STOP_LIST_RETENTION_SECONDS,
      },
      getStop: { providesTags: (_stop, _error, { id }) => [{ type: 'Stop', id }] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listBatchPages: build.infiniteQuery<BatchPage, BatchFilter, string | null>({
        query: ({ queryArg, pageParam }) => ({
          url: '/batches',
          params: { ...queryArg, cursor: pageParam ?? undefined },
        }),
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: (lastPage) => lastPage.nextCursor,
        },
        providesTags: ['BatchList'],
      }),
    }),
  });

export const {
  useDeleteAccountMutation,
  useDeleteBatchMutation,
  useDeleteVendorPhotoMutation,
  useGetBatchQuery,
  useGetCashStatementQuery,
  useGetDashboardQuery,
  useGetStopQuery,
  useGetTariffQuery,
  useGetVendorQuery,
  useListBatchesQuery,
  useListBatchPagesInfiniteQuery,
  useListCitiesQuery,
  useListHeroesQuery,
  useListRecipientsQuery,
  useListStopsQuery,
  useListZonesQuery,
  useRegisterDeviceTokenMutation,
  useRequestPasswordResetMutation,
  useResetPasswordMutation,
  useSaveVendorMutation,
  useSaveVendorPhotoMutation,
  useSignInMutation,
  useSignUpMutation,
} = api;
