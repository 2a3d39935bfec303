import { defineRoute } from '../../http/define-route.ts';
import { createJsonResponse } from '../../http/response-formats.ts';
import { vendorInputSchema, vendorSchema } from './schemas.ts';
import { getVendor, saveVendor } from './service.ts';

export const vendorRoutes = [
  defineRoute({
    operationId: 'getVendor',
    summary: "Get the signed-in vendor's profile",
    method: 'get',
    path: '/vendor',
    auth: 'vendor',
    response: createJsonResponse(vendorSchema),
    errors: ['profile_missing'],
    handle: (context, { caller }) => getVendor(context, caller.vendorId),
  }),
  defineRoute({
    operationId: 'saveVendor',
    summary: 'Create or update the profile; a new business name or city needs approval again',
    method: 'put',
    path: '/vendor',
    auth: 'vendor',
    body: vendorInputSchema,
    response: createJsonResponse(vendorSchema),
    errors: ['city_unavailable'],
    handle: (context, { caller, body }) => saveVendor(context, caller.vendorId, body),
  }),
];
