import { promisify } from 'node:util';
import multer from 'multer';
import { z } from 'zod';
import { AppError, createValidationError } from '../errors.ts';
import { KILOBYTE, MEGABYTE, type BodyFormat } from './body-formats.ts';
import type { ResponseFormat } from './response-formats.ts';

const MAX_PHOTO_BYTE_COUNT = 10 * MEGABYTE;
const MAX_FORM_OVERHEAD_BYTE_COUNT = 64 * KILOBYTE;

export const photoSchema = z
  .custom<Buffer>((value) => Buffer.isBuffer(value), 'required')
  .meta({
    type: 'string',
    format: 'binary',
    description: 'JPEG, PNG or WebP, of at most 10 MB and 50 megapixels.',
  });

const parseForm = promisify(
  multer({
    limits: { fileSize: MAX_PHOTO_BYTE_COUNT, files: 1, fields: 10, fieldSize: KILOBYTE },
  }).single('photo'),
);

function convertUploadError(error: unknown): AppError {
  return error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE'
    ? new AppError('payload_too_large', `photo exceeds ${MAX_PHOTO_BYTE_COUNT} bytes`)
    : createValidationError([{ path: '', code: 'malformed' }]);
}

/** A multipart form with one file named `photo`. Its other fields arrive as strings. */
export const PHOTO_BODY_FORMAT: BodyFormat = {
  contentType: 'multipart/form-data',
  maxByteCount: MAX_PHOTO_BYTE_COUNT + MAX_FORM_OVERHEAD_BYTE_COUNT,
  async read(request, response) {
    try {
      await parseForm(request, response);
    } catch (error) {
      throw convertUploadError(error);
    }
    return { ...(request.body as object), photo: request.file?.buffer };
  },
};

export const PHOTO_RESPONSE: ResponseFormat<Buffer> = {
  status: 200,
  content: { 'image/jpeg': { schema: { type: 'string', format: 'binary' } } },
  send(response, photo) {
    response.set('Cache-Control', 'private, no-cache').type('image/jpeg').send(photo);
  },
};
