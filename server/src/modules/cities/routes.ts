import { defineRoute } from '../../http/define-route.ts';
import { createCacheableJsonResponse } from '../../http/response-formats.ts';
import { selectActiveZones, selectServiceCities } from './queries.ts';
import { cityListSchema, cityQuerySchema, tariffSchema, zoneListSchema } from './schemas.ts';
import { getTariff } from './service.ts';

export const cityRoutes = [
  defineRoute({
    operationId: 'listCities',
    summary: 'List the active cities that have zones and a tariff',
    method: 'get',
    path: '/cities',
    auth: 'vendor',
    response: createCacheableJsonResponse(cityListSchema),
    handle: async ({ pool }) => ({ items: await selectServiceCities(pool) }),
  }),
  defineRoute({
    operationId: 'listZones',
    summary: "List a city's active zones",
    method: 'get',
    path: '/zones',
    auth: 'vendor',
    query: cityQuerySchema,
    response: createCacheableJsonResponse(zoneListSchema),
    handle: async ({ pool }, { query }) => ({ items: await selectActiveZones(pool, query.cityId) }),
  }),
  defineRoute({
    operationId: 'getTariff',
    summary: "Get a city's current tariff",
    method: 'get',
    path: '/tariff',
    auth: 'vendor',
    query: cityQuerySchema,
    response: createCacheableJsonResponse(tariffSchema),
    errors: ['not_found'],
    handle: (context, { query }) => getTariff(context, query.cityId),
  }),
];
