import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { isDatabaseUnavailableError } from '../db/errors.ts';
import {
  AppError,
  createValidationError,
  ERROR_CATALOGUE,
  RateLimitError,
  type ErrorCode,
} from '../errors.ts';
import { tariffSchema } from '../modules/cities/schemas.ts';
import { createBodySizeError } from './body-formats.ts';

export const PROBLEM_CONTENT_TYPE = 'application/problem+json';

export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z.enum(Object.keys(ERROR_CATALOGUE) as ErrorCode[]).meta({ id: 'ProblemCode' }),
    detail: z.string(),
    errors: z
      .array(z.object({ path: z.string(), code: z.string() }).meta({ id: 'FieldError' }))
      .optional(),
    totalCost: z.number().optional(),
    tariff: tariffSchema.optional(),
  })
  .meta({ id: 'Problem', description: 'RFC 9457 problem details.' });

type Problem = z.infer<typeof problemSchema>;

export function convertToAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;

  // Express and its body parser put a 4xx `status` on a request that they cannot read.
  const { status, limit } = Object(error) as { status?: number; limit?: number };
  if (status === 413) return createBodySizeError(limit);
  if (status !== undefined && status < 500) {
    return createValidationError([{ path: '', code: 'malformed' }]);
  }
  return new AppError(
    isDatabaseUnavailableError(error) ? 'database_unavailable' : 'internal_error',
  );
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognizes an error handler by its four parameters.
  return (error: unknown, _request, response, _next) => {
    const { code, message, extensions } = convertToAppError(error);
    const { status, title } = ERROR_CATALOGUE[code];
    if (status >= 500) logger.error({ err: error }, 'request failed');

    if (response.headersSent) {
      // A reset connection tells the client that a streamed response is incomplete.
      response.destroy();
      return;
    }
    if (status === 401) response.set('WWW-Authenticate', 'Bearer');
    if (error instanceof RateLimitError) response.set('Retry-After', `${error.retryAfterSeconds}`);
    const problem: Problem = { title, status, code, detail: message, ...extensions };
    response.status(status).set('Cache-Control', 'no-store');
    response.type(PROBLEM_CONTENT_TYPE).json(problem);
  };
}
