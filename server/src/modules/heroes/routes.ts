import { defineRoute } from '../../http/define-route.ts';
import { createJsonResponse } from '../../http/response-formats.ts';
import { idParamsSchema } from '../../validation.ts';
import { BATCH_WRITE_ERRORS, createBatchCommand } from '../batches/routes.ts';
import { batchSchema } from '../batches/schemas.ts';
import { idempotencyHeadersSchema } from '../idempotency/schemas.ts';
import { assignBatch } from './assignment-service.ts';
import { assignBatchInputSchema, heroListSchema, listHeroesQuerySchema } from './schemas.ts';
import { listHeroes } from './service.ts';

export const heroRoutes = [
  defineRoute({
    operationId: 'listHeroes',
    summary: 'List the active heroes by name',
    method: 'get',
    path: '/heroes',
    auth: 'vendor',
    query: listHeroesQuerySchema,
    response: createJsonResponse(heroListSchema),
    errors: ['vendor_not_approved'],
    handle: (context, { caller, query }) => listHeroes(context, caller.vendorId, query),
  }),
  defineRoute({
    operationId: 'assignBatch',
    summary: 'Assign a hero to a batch, or replace its hero',
    method: 'post',
    path: '/batches/:id/assign',
    auth: 'vendor',
    params: idParamsSchema,
    headers: idempotencyHeadersSchema,
    body: assignBatchInputSchema,
    response: createJsonResponse(batchSchema),
    errors: [...BATCH_WRITE_ERRORS, 'vendor_not_approved', 'hero_offline', 'hero_unavailable'],
    handle: (context, input) =>
      assignBatch(context, { ...createBatchCommand(input), ...input.body }),
  }),
];
