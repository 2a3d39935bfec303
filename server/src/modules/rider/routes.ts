import type { ErrorCode } from '../../errors.ts';
import { defineRoute } from '../../http/define-route.ts';
import { PHOTO_BODY_FORMAT, PHOTO_RESPONSE } from '../../http/photo-formats.ts';
import { createJsonResponse } from '../../http/response-formats.ts';
import { readPhoto } from '../../media/photos.ts';
import { idParamsSchema } from '../../validation.ts';
import { heroSchema } from '../heroes/schemas.ts';
import { setAvailability } from '../heroes/service.ts';
import { selectShopfrontPhotoKey } from './batch-queries.ts';
import { acceptBatch, listRiderBatches } from './batch-service.ts';
import {
  availabilityInputSchema,
  deliverStopInputSchema,
  failStopInputSchema,
  riderBatchListSchema,
  riderBatchSummarySchema,
  riderStopResultSchema,
} from './schemas.ts';
import { deliverStop, failStop, startStop } from './stop-service.ts';

const STOP_WRITE_ERRORS: ErrorCode[] = ['not_found', 'batch_changed', 'stop_conflict'];

export const riderRoutes = [
  defineRoute({
    operationId: 'setAvailability',
    summary: "Set the hero's availability",
    method: 'put',
    path: '/rider/availability',
    auth: 'hero',
    body: availabilityInputSchema,
    response: createJsonResponse(heroSchema),
    handle: (context, { caller, body }) =>
      setAvailability(context, caller.heroId, body.availability),
  }),
  defineRoute({
    operationId: 'listRiderBatches',
    summary: "List the hero's active batches, oldest assignment first",
    method: 'get',
    path: '/rider/batches',
    auth: 'hero',
    response: createJsonResponse(riderBatchListSchema),
    handle: (context, { caller }) => listRiderBatches(context, caller.heroId),
  }),
  defineRoute({
    operationId: 'getRiderShopfrontPhoto',
    summary: "Get the shopfront photo of an active batch's vendor",
    method: 'get',
    path: '/rider/batches/:id/shopfront-photo',
    auth: 'hero',
    params: idParamsSchema,
    response: PHOTO_RESPONSE,
    errors: ['not_found'],
    handle: async ({ pool, mediaStore }, { caller, params }) =>
      readPhoto(mediaStore, await selectShopfrontPhotoKey(pool, caller.heroId, params.id)),
  }),
  defineRoute({
    operationId: 'acceptBatch',
    summary: 'Accept an assigned batch',
    method: 'post',
    path: '/rider/batches/:id/accept',
    auth: 'hero',
    params: idParamsSchema,
    response: createJsonResponse(riderBatchSummarySchema),
    errors: ['not_found', 'batch_changed'],
    handle: (context, { caller, params }) => acceptBatch(context, caller.heroId, params.id),
  }),
  defineRoute({
    operationId: 'startStop',
    summary: 'Mark a pending stop as in transit',
    method: 'post',
    path: '/rider/stops/:id/start',
    auth: 'hero',
    params: idParamsSchema,
    response: createJsonResponse(riderStopResultSchema),
    errors: STOP_WRITE_ERRORS,
    handle: (context, { caller, params }) => startStop(context, { ...caller, stopId: params.id }),
  }),
  defineRoute({
    operationId: 'deliverStop',
    summary: 'Mark a stop in transit as delivered, with its photo and the cash collected',
    method: 'post',
    path: '/rider/stops/:id/deliver',
    auth: 'hero',
    params: idParamsSchema,
    body: deliverStopInputSchema,
    bodyFormat: PHOTO_BODY_FORMAT,
    response: createJsonResponse(riderStopResultSchema),
    errors: STOP_WRITE_ERRORS,
    handle: (context, { caller, params, body }) =>
      deliverStop(context, { ...caller, stopId: params.id, ...body }),
  }),
  defineRoute({
    operationId: 'failStop',
    summary: 'Mark a stop in transit as failed, with the reason',
    method: 'post',
    path: '/rider/stops/:id/fail',
    auth: 'hero',
    params: idParamsSchema,
    body: failStopInputSchema,
    response: createJsonResponse(riderStopResultSchema),
    errors: STOP_WRITE_ERRORS,
    handle: (context, { caller, params, body }) =>
      failStop(context, { ...caller, stopId: params.id, ...body }),
  }),
];
