import { toApiError } from '@/store/api';

export interface Resource<Data> {
  /** Also set while `error` is, when an earlier response is saved. */
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  /** When the last response arrived. */
  fulfilledTimeStamp?: number;
  refetch: () => PromiseLike<unknown>;
}

export function isNotFound(error: unknown): boolean {
  return toApiError(error).code === 'not_found';
}

export function toResource<Data>(
  query: Omit<Resource<Data>, 'data' | 'error'> & { currentData?: Data; error?: unknown },
): Resource<Data> {
  const { currentData, error, isFetching, fulfilledTimeStamp, refetch } = query;
  const data = isNotFound(error) ? undefined : currentData;
  return { data, error, isFetching, fulfilledTimeStamp, refetch };
}
