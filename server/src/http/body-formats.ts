import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import { AppError } from '../errors.ts';

export const KILOBYTE = 1024;
export const MEGABYTE = 1024 * KILOBYTE;

export interface BodyFormat {
  contentType: string;
  /** A larger body gets a 413. */
  maxByteCount: number;
  /** Consumes the request stream and returns the value that the route's `body` schema validates. */
  read(request: Request, response: Response): Promise<unknown>;
}

export function createJsonBodyFormat(maxByteCount: number): BodyFormat {
  const parseJson = promisify(express.json({ limit: maxByteCount }));
  return {
    contentType: 'application/json',
    maxByteCount,
    async read(request, response) {
      await parseJson(request, response);
      return request.body as unknown;
    },
  };
}

export const DEFAULT_BODY_FORMAT = createJsonBodyFormat(100 * KILOBYTE);

export function createBodySizeError(maxByteCount: number | undefined): AppError {
  return new AppError('payload_too_large', `The request body exceeds ${maxByteCount} bytes`);
}

/**
 * Rejects as soon as the body is known to be too large. The parsers also discard what is over
 * their limit, but report it only after the whole upload, which can take minutes on a phone.
 */
export function readBody(
  format: BodyFormat,
  request: Request,
  response: Response,
): Promise<unknown> {
  const { maxByteCount } = format;
  return new Promise((resolve, reject) => {
    if (Number(request.get('Content-Length')) > maxByteCount) {
      reject(createBodySizeError(maxByteCount));
      return;
    }
    format.read(request, response).then(resolve, reject);

    // A chunked body declares no length.
    let byteCount = 0;
    request.on('data', function countBytes(chunk: Buffer) {
      byteCount += chunk.length;
      if (byteCount <= maxByteCount) return;
      request.off('data', countBytes);
      reject(createBodySizeError(maxByteCount));
    });
  });
}
