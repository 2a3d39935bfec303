import { setTimeout as delay } from 'node:timers/promises';
import type { AppDependencies } from '../../dependencies.ts';
import { removeUnusedPhotos } from '../../media/unused-photos.ts';
import { addDays } from '../../time/clock.ts';
import { SESSION_IDLE_TIMEOUT_DAYS } from '../auth/service.ts';
import { deleteExpiredRows, type ExpiringTable } from './queries.ts';

const CLEANUP_INTERVAL_MS = 15 * 60_000;

/** A phone resends an unanswered write whenever it returns, even after its session has expired. */
export const IDEMPOTENCY_KEY_LIFETIME_DAYS = 2 * SESSION_IDLE_TIMEOUT_DAYS;

export interface CleanupJob {
  /** Resolves when the page in progress is done. */
  stop(): Promise<void>;
}

export async function removeExpiredData(
  dependencies: AppDependencies,
  signal?: AbortSignal,
): Promise<void> {
  const { pool, clock, logger } = dependencies;
  const now = clock.now();

  async function removeAllPages(kind: string, removePage: () => Promise<number>): Promise<void> {
    while (!signal?.aborted) {
      const count = await removePage();
      if (count === 0) return;
      logger.info({ kind, count }, 'expired data removed');
    }
  }

  function removeRows(table: ExpiringTable, cutoff: Date): Promise<void> {
    return removeAllPages(table, () => deleteExpiredRows(pool, table, cutoff));
  }

  await removeRows('sessions', addDays(now, -SESSION_IDLE_TIMEOUT_DAYS));
  await removeRows('password_resets', now);
  await removeRows('rate_limits', now);
  await removeRows('idempotency_keys', addDays(now, -IDEMPOTENCY_KEY_LIFETIME_DAYS));
  await removeAllPages('unused_photos', () => removeUnusedPhotos(dependencies));
}

/** Runs at once and then periodically. A run that fails is logged, and the next one continues. */
export function startCleanupJob(
  dependencies: AppDependencies,
  intervalMs = CLEANUP_INTERVAL_MS,
): CleanupJob {
  const stopController = new AbortController();
  const { signal } = stopController;

  async function runUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      await removeExpiredData(dependencies, signal).catch((error: unknown) => {
        dependencies.logger.error({ err: error }, 'cleanup failed');
      });
      // The delay rejects when the job is stopped.
      await delay(intervalMs, undefined, { signal }).catch(() => {});
    }
  }

  const completion = runUntilStopped();
  return {
    stop() {
      stopController.abort();
      return completion;
    },
  };
}
