import { defineRoute } from '../../http/define-route.ts';
import { createCacheableJsonResponse } from '../../http/response-formats.ts';
import { cityQuerySchema } from '../cities/schemas.ts';
import { selectPlaceList } from './queries.ts';
import { placeListSchema } from './schemas.ts';

export const placeRoutes = [
  defineRoute({
    operationId: 'listPlaces',
    summary: "List all of a city's places, for search on the phone",
    method: 'get',
    path: '/places',
    auth: 'vendor',
    query: cityQuerySchema,
    response: createCacheableJsonResponse(placeListSchema),
    handle: ({ pool }, { query }) => selectPlaceList(pool, query.cityId),
  }),
];
