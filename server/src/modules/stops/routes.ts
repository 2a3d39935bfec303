import { AppError } from '../../errors.ts';
import { defineRoute } from '../../http/define-route.ts';
import { PHOTO_RESPONSE } from '../../http/photo-formats.ts';
import { createJsonResponse } from '../../http/response-formats.ts';
import { readPhoto } from '../../media/photos.ts';
import { idParamsSchema } from '../../validation.ts';
import { selectStopDetail, selectStopList } from './queries.ts';
import { stopDetailSchema, stopListSchema } from './schemas.ts';

export const stopRoutes = [
  defineRoute({
    operationId: 'listStops',
    summary: "List a batch's stops in sequence",
    method: 'get',
    path: '/batches/:id/stops',
    auth: 'vendor',
    params: idParamsSchema,
    response: createJsonResponse(stopListSchema),
    errors: ['not_found'],
    async handle({ pool }, { caller, params }) {
      const stopList = await selectStopList(pool, caller.vendorId, params.id);
      if (!stopList) throw new AppError('not_found', `Batch ${params.id} does not exist`);
      return stopList;
    },
  }),
  defineRoute({
    operationId: 'getStop',
    summary: 'Get a stop with its status history',
    method: 'get',
    path: '/stops/:id',
    auth: 'vendor',
    params: idParamsSchema,
    response: createJsonResponse(stopDetailSchema),
    errors: ['not_found'],
    async handle({ pool }, { caller, params }) {
      const stop = await selectStopDetail(pool, caller.vendorId, params.id);
      if (!stop) throw new AppError('not_found', `Stop ${params.id} does not exist`);
      return stop;
    },
  }),
  defineRoute({
    operationId: 'getProofPhoto',
    summary: "Get a delivered stop's proof photo",
    method: 'get',
    path: '/stops/:id/proof',
    auth: 'vendor',
    params: idParamsSchema,
    response: PHOTO_RESPONSE,
    errors: ['not_found'],
    async handle({ pool, mediaStore }, { caller, params }) {
      const stop = await selectStopDetail(pool, caller.vendorId, params.id);
      return readPhoto(mediaStore, stop?.proofPhotoKey);
    },
  }),
];
