import { createApp } from './app.ts';
import { readConfig, readSmtpConfig } from './config.ts';
import { assertMigrated } from './db/migrations.ts';
import { createPool } from './db/pool.ts';
import { runInstance } from './instance.ts';
import { createLogger, logUncaughtErrors } from './logger.ts';
import { createSmtpMailer } from './mail/mailer.ts';
import { assertWritable, createFileMediaStore } from './media/media-store.ts';
import { RATE_LIMITS } from './modules/rate-limits/limits.ts';
import { systemClock } from './time/clock.ts';

const config = readConfig(process.env);
const mailer = createSmtpMailer(readSmtpConfig(process.env));
const logger = createLogger(config.logLevel);
logUncaughtErrors(logger);

const dependencies = {
  pool: createPool(config.databaseUrl, logger),
  clock: systemClock,
  logger,
  mailer,
  mediaStore: createFileMediaStore(config.mediaDirectory),
  rateLimits: RATE_LIMITS,
};

// Without these checks an instance would report good health and fail the users' requests.
await assertMigrated(dependencies.pool);
await assertWritable(dependencies.mediaStore);

await runInstance(createApp(dependencies, config), dependencies, config);
