import { defineRoute } from '../../http/define-route.ts';
import { createJsonResponse } from '../../http/response-formats.ts';
import { dashboardQuerySchema, dashboardSchema } from './schemas.ts';
import { getDashboard } from './service.ts';

export const dashboardRoutes = [
  defineRoute({
    operationId: 'getDashboard',
    summary: 'Get the metrics of the batches created in a period, the chart and recent batches',
    method: 'get',
    path: '/dashboard',
    auth: 'vendor',
    query: dashboardQuerySchema,
    response: createJsonResponse(dashboardSchema),
    handle: (context, { caller, query }) => getDashboard(context, caller.vendorId, query.period),
  }),
];
