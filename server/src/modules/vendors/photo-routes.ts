import { z } from 'zod';
import { defineRoute } from '../../http/define-route.ts';
import { PHOTO_BODY_FORMAT, PHOTO_RESPONSE, photoSchema } from '../../http/photo-formats.ts';
import { createJsonResponse } from '../../http/response-formats.ts';
import { deleteVendorPhoto, getVendorPhoto, saveVendorPhoto } from './photo-service.ts';
import { vendorSchema } from './schemas.ts';

export const vendorPhotoRoutes = [
  defineRoute({
    operationId: 'saveVendorPhoto',
    summary: 'Set or replace the shopfront photo',
    method: 'put',
    path: '/vendor/photo',
    auth: 'vendor',
    body: z.object({ photo: photoSchema }),
    bodyFormat: PHOTO_BODY_FORMAT,
    response: createJsonResponse(vendorSchema),
    errors: ['profile_missing'],
    handle: (dependencies, { caller, body }) =>
      saveVendorPhoto(dependencies, caller.vendorId, body.photo),
  }),
  defineRoute({
    operationId: 'getVendorPhoto',
    summary: 'Get the shopfront photo',
    method: 'get',
    path: '/vendor/photo',
    auth: 'vendor',
    response: PHOTO_RESPONSE,
    errors: ['profile_missing', 'not_found'],
    handle: (dependencies, { caller }) => getVendorPhoto(dependencies, caller.vendorId),
  }),
  defineRoute({
    operationId: 'deleteVendorPhoto',
    summary: 'Remove the shopfront photo',
    method: 'delete',
    path: '/vendor/photo',
    auth: 'vendor',
    response: createJsonResponse(vendorSchema),
    errors: ['profile_missing'],
    handle: (dependencies, { caller }) => deleteVendorPhoto(dependencies, caller.vendorId),
  }),
];
