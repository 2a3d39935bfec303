import type { Response } from 'express';
import type { z } from 'zod';
import type { ZodOpenApiContentObject } from 'zod-openapi';

/** How a handler's result is sent, and how the OpenAPI document describes it. */
export interface ResponseFormat<Result> {
  status: number;
  content?: ZodOpenApiContentObject;
  send(response: Response, result: Result): void | Promise<void>;
}

export function createJsonResponse<Result>(
  schema: z.ZodType<Result>,
  status = 200,
): ResponseFormat<Result> {
  return {
    status,
    content: { 'application/json': { schema } },
    send(response, result) {
      response.json(result);
    },
  };
}

/** A client may store this response and revalidate it with the ETag that Express adds. */
export function createCacheableJsonResponse<Result>(
  schema: z.ZodType<Result>,
): ResponseFormat<Result> {
  return {
    ...createJsonResponse(schema),
    send(response, result) {
      response.set('Cache-Control', 'private, no-cache').json(result);
    },
  };
}

export interface VersionedBody<Body> {
  /** Changes whenever the body does. It is read first, so it is never newer than the body. */
  version: string;
  loadBody: () => Promise<Body>;
}

/** Answers 304 without loading the body when `If-None-Match` names the current version. */
export function createVersionedJsonResponse<Body>(
  schema: z.ZodType<Body>,
  cacheControl: 'private, no-cache' | 'no-store',
): ResponseFormat<VersionedBody<Body>> {
  return {
    ...createJsonResponse(schema),
    async send(response, { version, loadBody }) {
      response.set({ 'Cache-Control': cacheControl, ETag: `W/"${version}"` });
      if (response.req.fresh) response.status(304).end();
      else response.json(await loadBody());
    },
  };
}

export const NO_CONTENT_RESPONSE: ResponseFormat<void> = {
  status: 204,
  send(response) {
    response.end();
  },
};
