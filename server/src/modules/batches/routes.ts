import type { ErrorCode } from '../../errors.ts';
import { createJsonBodyFormat, MEGABYTE } from '../../http/body-formats.ts';
import { defineRoute } from '../../http/define-route.ts';
import { createJsonResponse, NO_CONTENT_RESPONSE } from '../../http/response-formats.ts';
import { idParamsSchema } from '../../validation.ts';
import { idempotencyHeadersSchema, type IdempotencyHeaders } from '../idempotency/schemas.ts';
import { createBatch, deleteBatch, updateBatch } from './draft-service.ts';
import type { BatchCommand } from './guards.ts';
import {
  batchPageSchema,
  batchSchema,
  cancelBatchInputSchema,
  createBatchInputSchema,
  listBatchesQuerySchema,
  submitBatchInputSchema,
  updateBatchInputSchema,
} from './schemas.ts';
import { cancelBatch, getBatch, listBatches, submitBatch } from './service.ts';

const DRAFT_BODY_FORMAT = createJsonBodyFormat(10 * MEGABYTE);

export const BATCH_WRITE_ERRORS: ErrorCode[] = [
  'not_found',
  'batch_changed',
  'idempotency_key_reused',
];

const PRICING_ERRORS: ErrorCode[] = ['vendor_not_approved', 'city_unavailable'];

interface BatchWriteInput {
  caller: { vendorId: string };
  params: { id: string };
  headers: IdempotencyHeaders;
}

export function createBatchCommand({ caller, params, headers }: BatchWriteInput): BatchCommand {
  return {
    vendorId: caller.vendorId,
    batchId: params.id,
    idempotencyKey: headers['Idempotency-Key'],
  };
}

export const batchRoutes = [
  defineRoute({
    operationId: 'listBatches',
    summary: "List the vendor's batches, newest first",
    method: 'get',
    path: '/batches',
    auth: 'vendor',
    query: listBatchesQuerySchema,
    response: createJsonResponse(batchPageSchema),
    handle: (context, { caller, query }) => listBatches(context, caller.vendorId, query),
  }),
  defineRoute({
    operationId: 'createBatch',
    summary: 'Create a draft',
    method: 'post',
    path: '/batches',
    auth: 'vendor',
    headers: idempotencyHeadersSchema,
    body: createBatchInputSchema,
    bodyFormat: DRAFT_BODY_FORMAT,
    response: createJsonResponse(batchSchema, 201),
    errors: [...PRICING_ERRORS, 'id_conflict', 'idempotency_key_reused'],
    handle: (context, { caller, headers, body }) =>
      createBatch(context, {
        vendorId: caller.vendorId,
        idempotencyKey: headers['Idempotency-Key'],
        ...body,
      }),
  }),
  defineRoute({
    operationId: 'getBatch',
    summary: 'Get a batch with its hero and timeline',
    method: 'get',
    path: '/batches/:id',
    auth: 'vendor',
    params: idParamsSchema,
    response: createJsonResponse(batchSchema),
    errors: ['not_found'],
    handle: (context, { caller, params }) => getBatch(context, caller.vendorId, params.id),
  }),
  defineRoute({
    operationId: 'updateBatch',
    summary: "Replace a draft's pickup, note and stops",
    method: 'put',
    path: '/batches/:id',
    auth: 'vendor',
    params: idParamsSchema,
    headers: idempotencyHeadersSchema,
    body: updateBatchInputSchema,
    bodyFormat: DRAFT_BODY_FORMAT,
    response: createJsonResponse(batchSchema),
    errors: [...BATCH_WRITE_ERRORS, ...PRICING_ERRORS, 'id_conflict'],
    handle: (context, input) =>
      updateBatch(context, { ...createBatchCommand(input), ...input.body }),
  }),
  defineRoute({
    operationId: 'deleteBatch',
    summary: 'Delete a draft',
    method: 'delete',
    path: '/batches/:id',
    auth: 'vendor',
    params: idParamsSchema,
    headers: idempotencyHeadersSchema,
    response: NO_CONTENT_RESPONSE,
    errors: BATCH_WRITE_ERRORS,
    handle: (context, input) => deleteBatch(context, createBatchCommand(input)),
  }),
  defineRoute({
    operationId: 'submitBatch',
    summary: 'Submit a draft and freeze its prices',
    method: 'post',
    path: '/batches/:id/submit',
    auth: 'vendor',
    params: idParamsSchema,
    headers: idempotencyHeadersSchema,
    body: submitBatchInputSchema,
    response: createJsonResponse(batchSchema),
    errors: [...BATCH_WRITE_ERRORS, ...PRICING_ERRORS, 'batch_empty', 'price_changed'],
    handle: (context, input) =>
      submitBatch(context, { ...createBatchCommand(input), ...input.body }),
  }),
  defineRoute({
    operationId: 'cancelBatch',
    summary: 'Cancel a batch that is not yet in progress',
    method: 'post',
    path: '/batches/:id/cancel',
    auth: 'vendor',
    params: idParamsSchema,
    headers: idempotencyHeadersSchema,
    body: cancelBatchInputSchema,
    response: createJsonResponse(batchSchema),
    errors: BATCH_WRITE_ERRORS,
    handle: (context, input) =>
      cancelBatch(context, { ...createBatchCommand(input), ...input.body }),
  }),
];
