import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';

export interface BodyFormat {
  contentType: string;
  /** Consumes the request stream and returns the value that the route's `body` schema validates. */
  read(request: Request, response: Response): Promise<unknown>;
}

/** `sizeLimit` is a size such as '10mb'. A larger body gets a 413. */
export function createJsonBodyFormat(sizeLimit: string): BodyFormat {
  const parseJson = promisify(express.json({ limit: sizeLimit }));
  return {
    contentType: 'application/json',
    async read(request, response) {
      await parseJson(request, response);
      return request.body as unknown;
    },
  };
}

export const DEFAULT_BODY_FORMAT = createJsonBodyFormat('100kb');
