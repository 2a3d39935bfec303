import { fileURLToPath } from 'node:url';
import { createApp } from '../../server/src/app.ts';
import { readConfig } from '../../server/src/config.ts';
import { ensureDatabase, LOCAL_DATABASE_URL } from '../../server/src/db/databases.ts';
import { runMigrations } from '../../server/src/db/migrations.ts';
import { createPool } from '../../server/src/db/pool.ts';
import { runInstance } from '../../server/src/instance.ts';
import { createLogger } from '../../server/src/logger.ts';
import { createFileMediaStore } from '../../server/src/media/media-store.ts';
import { overrideIpAddressLimits } from '../../server/src/modules/rate-limits/limits.ts';
import { systemClock } from '../../server/src/time/clock.ts';
import { formatConnectionHelp } from './connection-help.ts';
import { addCors } from './cors.ts';
import { runRestartableSeed } from './restartable-seed.ts';
import { printingMailer } from './printing-mailer.ts';
import { logOutput } from './log-output.ts';
import { SAMPLE_PASSWORD, SAMPLE_VENDORS } from './sample-vendors.ts';
import { seedHistory } from './seed-history.ts';
import { seedDatabase } from './seed.ts';

/** The end-to-end and sync tests create all of their accounts from one address. */
const ATTEMPTS_PER_IP_ADDRESS = 1_000_000;

const config = readConfig({
  DATABASE_URL: LOCAL_DATABASE_URL,
  MEDIA_DIRECTORY: fileURLToPath(new URL('media', import.meta.url)),
  ...process.env,
});

try {
  await ensureDatabase(config.databaseUrl);
} catch (error) {
  console.error(formatConnectionHelp(config.databaseUrl, error));
  process.exit(1);
}
await runMigrations(config.databaseUrl);

const logger = createLogger(config.logLevel, logOutput);
const dependencies = {
  pool: createPool(config.databaseUrl, logger),
  clock: systemClock,
  logger,
  mailer: printingMailer,
  mediaStore: createFileMediaStore(config.mediaDirectory),
  rateLimits: overrideIpAddressLimits(ATTEMPTS_PER_IP_ADDRESS),
};
await runRestartableSeed(dependencies.pool, async () => {
  await seedDatabase(dependencies);
  if (process.argv.includes('--sample-history')) await seedHistory(dependencies);
});
const sampleEmails = SAMPLE_VENDORS.map(({ email }) => email).join(', ');
console.log(`Sample logins (password ${SAMPLE_PASSWORD}): ${sampleEmails}`);

await runInstance(addCors(createApp(dependencies, config)), dependencies, config);
