import type { RequestListener } from 'node:http';
import type { Config } from './config.ts';
import type { AppDependencies } from './dependencies.ts';
import { startHttpServer, stopHttpServer, waitForShutdownSignal } from './http/server.ts';
import { startCleanupJob } from './modules/cleanup/service.ts';
import { startRealtimeServer } from './realtime/server.ts';

/** Serves `listener` and `/ws` until SIGTERM or SIGINT, then finishes its work and ends the pool. */
export async function runInstance(
  listener: RequestListener,
  dependencies: AppDependencies,
  config: Config,
): Promise<void> {
  const { pool, logger } = dependencies;
  const shutdownSignal = waitForShutdownSignal();
  const httpServer = await startHttpServer(listener, config);
  const realtimeServer = await startRealtimeServer(httpServer, dependencies, config);
  const cleanupJob = startCleanupJob(dependencies);
  logger.info({ address: httpServer.address() }, 'server started');

  await shutdownSignal;
  logger.info('server stopping');
  await Promise.all([realtimeServer.stop(), stopHttpServer(httpServer), cleanupJob.stop()]);
  await pool.end();
  logger.info('server stopped');
}
