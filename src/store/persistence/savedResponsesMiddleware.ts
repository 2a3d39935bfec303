import { isPending, type Middleware } from '@reduxjs/toolkit';

import { restoreQueries, type ApiState } from '../api/apiClient';
import { toApiError } from '../api/apiError';
import type { Persistor } from './persistor';
import type { ResponseStorage } from './responseStorage';

const ESSENTIAL_ENDPOINTS = new Set([
  'getVendor',
  'listCities',
  'listZones',
  'getTariff',
  'listRecipients',
]);

const SAVED_ENDPOINTS = new Set([
  ...ESSENTIAL_ENDPOINTS,
  'listBatches',
  'listBatchPages',
  'getBatch',
  'listStops',
  'getStop',
  'getDashboard',
  'getCashStatement',
]);

interface QueryStart {
  queryCacheKey?: string;
  endpointName: string;
  originalArgs: unknown;
}

function isSearch(queryArguments: unknown): boolean {
  return Boolean((queryArguments as { q?: string } | undefined)?.q);
}

function createStaleEntry(query: QueryStart, data: unknown): ApiState['queries'][string] {
  const { endpointName, originalArgs } = query;
  // A timestamp at the start of the epoch marks the entry as due for a full refetch.
  const timestamps = { startedTimeStamp: 1, fulfilledTimeStamp: 1 };
  const entry = { status: 'fulfilled', requestId: 'saved', endpointName, originalArgs, data };
  return { ...entry, ...timestamps } as ApiState['queries'][string];
}

/** Returns true when a saved response changed. */
function copyChangedResponses(
  queries: ApiState['queries'],
  previousQueries: ApiState['queries'],
  responses: ResponseStorage,
): boolean {
  let hasChanges = false;
  for (const [cacheKey, entry] of Object.entries(queries)) {
    if (!entry?.endpointName || entry === previousQueries[cacheKey]) continue;
    if (!SAVED_ENDPOINTS.has(entry.endpointName) || isSearch(entry.originalArgs)) continue;
    if (toApiError(entry.error).status === 404) {
      responses.removeResponse(cacheKey);
      hasChanges = true;
    } else if (entry.data !== undefined && entry.data !== responses.getData(cacheKey)) {
      const isEssential = ESSENTIAL_ENDPOINTS.has(entry.endpointName);
      responses.setResponse(cacheKey, { data: entry.data, savedAt: Date.now(), isEssential });
      hasChanges = true;
    }
  }
  return hasChanges;
}

/**
 * Saves responses, and gives a query that starts with an empty cache entry its saved response.
 * The screen shows that at once, and keeps it if the request fails.
 */
export function createSavedResponsesMiddleware(
  persistor: Persistor,
): Middleware<object, { api: ApiState }> {
  return (store) => (next) => (action) => {
    const responses = persistor.getResponses();
    if (!responses) return next(action);

    if (isPending(action)) {
      const query = action.meta.arg as QueryStart;
      const cacheKey = query.queryCacheKey ?? '';
      const data = responses.getData(cacheKey);
      if (data !== undefined && store.getState().api.queries[cacheKey]?.data === undefined) {
        store.dispatch(restoreQueries({ [cacheKey]: createStaleEntry(query, data) }));
      }
    }

    const previousQueries = store.getState().api.queries;
    const result = next(action);
    const { queries } = store.getState().api;
    if (queries !== previousQueries && copyChangedResponses(queries, previousQueries, responses)) {
      // A response that is not saved is fetched again, so a storage error needs no message.
      persistor.saveResponses().catch(() => undefined);
    }
    return result;
  };
}
