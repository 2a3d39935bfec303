import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { AppDependencies } from './dependencies.ts';
import { AppError } from './errors.ts';
import { createErrorHandler } from './http/problem.ts';
import { createRequestLogger } from './http/request-logger.ts';
import { routes } from './routes.ts';

export interface AppOptions {
  /** The number of reverse proxies between a client and this server. */
  trustedProxyCount?: number;
}

export function createApp(dependencies: AppDependencies, options: AppOptions = {}): Express {
  const app = express();
  app.set('trust proxy', options.trustedProxyCount ?? 0);
  app.use(createRequestLogger(dependencies.logger), helmet(), compression());

  for (const route of routes) {
    const { method, path } = route.contract;
    app[method](path, (request, response) => route.handleRequest(dependencies, request, response));
  }

  app.use((request) => {
    throw new AppError('not_found', `No route matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
