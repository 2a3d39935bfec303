import { createAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn, type CombinedState } from '@reduxjs/toolkit/query/react';

import type { Services } from '@/services/types';

import { recordNetworkError } from '../slices/connectivitySlice';
import { endSession, selectToken, type SessionState } from '../slices/sessionSlice';
import { createLocalError, type ApiError } from './apiError';
import {
  sendConditionalRequest,
  sendRequest,
  type ApiRequest,
  type ResponseMeta,
} from './sendRequest';

/** How long a response is reused by a newly mounted screen before it is fetched again. */
const FRESH_SECONDS = 60;

/** Large, requested at every launch, and marked `no-store`, so no HTTP cache revalidates it. */
const CONDITIONAL_ENDPOINT = 'listRecipients';

const TAG_TYPES = [
  'Vendor',
  'ServiceArea',
  'Recipients',
  'BatchList',
  'Batch',
  'StopList',
  'Stop',
  'Heroes',
  'Metrics',
] as const;

export type ApiState = CombinedState<Record<never, never>, (typeof TAG_TYPES)[number], 'api'>;

/** Puts saved responses into the cache. */
export const restoreQueries = createAction<ApiState['queries']>('api/restoreQueries');

const sendAuthenticatedRequest: BaseQueryFn<
  ApiRequest,
  unknown,
  ApiError,
  object,
  ResponseMeta
> = async (request, { dispatch, getState, extra, endpoint, queryCacheKey = '' }) => {
  const { services } = extra as { services: Services };
  const getToken = (): string | null => selectToken(getState() as { session: SessionState });
  const token = getToken();
  const connection = { apiUrl: services.apiUrl, token };
  const cachedData = (getState() as { api: ApiState }).api.queries[queryCacheKey]?.data;

  const result = await (endpoint === CONDITIONAL_ENDPOINT
    ? sendConditionalRequest(connection, request, cachedData)
    : sendRequest(connection, request));

  // A response to an earlier session must neither fill the cache nor end the present session.
  if (getToken() !== token) return { error: createLocalError('cancelled') };
  if (result.error?.status === 401 && token) dispatch(endSession('expired'));
  if (result.error?.code === 'network_error') dispatch(recordNetworkError());
  return result;
};

export const apiClient = createApi({
  baseQuery: sendAuthenticatedRequest,
  tagTypes: TAG_TYPES,
  refetchOnMountOrArgChange: FRESH_SECONDS,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  extractRehydrationInfo: (action) =>
    restoreQueries.match(action)
      ? ({ queries: action.payload, mutations: {}, provided: { tags: {}, keys: {} } } as ApiState)
      : undefined,
  endpoints: () => ({}),
});
