import { z } from 'zod';
import { AppError } from '../../errors.ts';
import { defineRoute } from '../../http/define-route.ts';
import { createJsonResponse } from '../../http/response-formats.ts';

export const healthRoutes = [
  defineRoute({
    operationId: 'getHealth',
    summary: 'Check that the server and its database answer',
    method: 'get',
    path: '/health',
    auth: 'none',
    response: createJsonResponse(z.object({ status: z.literal('ok') }).meta({ id: 'Health' })),
    async handle({ pool, logger }) {
      try {
        await pool.query('SELECT 1');
      } catch (error) {
        logger.warn({ err: error }, 'health check failed');
        throw new AppError('database_unavailable');
      }
      return { status: 'ok' as const };
    },
  }),
];
