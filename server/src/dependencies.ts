import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Mailer } from './mail/mailer.ts';
import type { MediaStore } from './media/media-store.ts';
import type { RateLimits } from './modules/rate-limits/limits.ts';
import type { Clock } from './time/clock.ts';

/** What most services need. The HTTP server and the operator commands both provide it. */
export interface ServiceContext {
  pool: Pool;
  clock: Clock;
}

export interface AppDependencies extends ServiceContext {
  logger: Logger;
  mailer: Mailer;
  mediaStore: MediaStore;
  rateLimits: RateLimits;
}
