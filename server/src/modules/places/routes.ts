import { defineRoute } from '../../http/define-route.ts';
import { createVersionedJsonResponse } from '../../http/response-formats.ts';
import { cityQuerySchema } from '../cities/schemas.ts';
import { selectPlaceList, selectPlaceListVersion } from './queries.ts';
import { placeListSchema } from './schemas.ts';

export const placeRoutes = [
  defineRoute({
    operationId: 'listPlaces',
    summary: "List all of a city's places, for search on the phone",
    method: 'get',
    path: '/places',
    auth: 'vendor',
    query: cityQuerySchema,
    response: createVersionedJsonResponse(placeListSchema, 'private, no-cache'),
    handle: async ({ pool }, { query }) => ({
      version: await selectPlaceListVersion(pool, query.cityId),
      loadBody: () => selectPlaceList(pool, query.cityId),
    }),
  }),
];
