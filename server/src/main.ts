import { createApp } from './app.ts';
import { readConfig, readSmtpConfig } from './config.ts';
import { createPool } from './db/pool.ts';
import { startHttpServer, stopHttpServer, waitForShutdownSignal } from './http/server.ts';
import { createLogger } from './logger.ts';
import { createSmtpMailer } from './mail/mailer.ts';
import { createFileMediaStore } from './media/media-store.ts';
import { startRealtimeServer } from './realtime/server.ts';
import { systemClock } from './time/clock.ts';

const config = readConfig(process.env);
const mailer = createSmtpMailer(readSmtpConfig(process.env));
const logger = createLogger(config.logLevel);
const pool = createPool(config.databaseUrl, logger);
const mediaStore = createFileMediaStore(config.mediaDirectory);
const dependencies = { pool, clock: systemClock, logger, mailer, mediaStore };

const server = await startHttpServer(createApp(dependencies, config), config);
const realtimeServer = await startRealtimeServer(server, dependencies, config);
logger.info({ address: server.address() }, 'server started');

await waitForShutdownSignal();
await realtimeServer.stop();
await stopHttpServer(server);
await pool.end();
logger.info('server stopped');
