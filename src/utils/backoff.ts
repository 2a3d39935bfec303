const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff up to 30 s. The jitter keeps phones from retrying in step after an outage. */
export function calculateBackoffMs(failureCount: number, jitter: number = Math.random()): number {
  const ceilingMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** failureCount);
  return (ceilingMs * (1 + jitter)) / 2;
}
