import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 30_000;

export async function waitUntil(isMet: () => boolean): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!isMet()) {
    if (Date.now() > deadline) throw new Error(`The condition was not met in ${TIMEOUT_MS} ms`);
    await setTimeout(20);
  }
}
