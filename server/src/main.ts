import { createApp } from './app.ts';
import { readConfig } from './config.ts';
import { createPool } from './db/pool.ts';
import { startHttpServer, stopHttpServer, waitForShutdownSignal } from './http/server.ts';
import { createLogger } from './logger.ts';
import { systemClock } from './time/clock.ts';

const config = readConfig(process.env);
const logger = createLogger(config.logLevel);
const pool = createPool(config.databaseUrl, logger);

const app = createApp({ pool, clock: systemClock, logger }, config);
const server = await startHttpServer(app, config);
logger.info({ address: server.address() }, 'server started');

await waitForShutdownSignal();
await stopHttpServer(server);
await pool.end();
logger.info('server stopped');
