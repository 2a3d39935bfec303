import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs an allow-list of fields: headers, query strings and bodies hold tokens and personal data. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    const { method, path } = request;
    response.on('close', () => {
      const durationMs = Math.round(performance.now() - startTime);
      const message = response.writableFinished ? 'request completed' : 'request aborted';
      logger.info({ method, path, status: response.statusCode, durationMs }, message);
    });
    next();
  };
}
