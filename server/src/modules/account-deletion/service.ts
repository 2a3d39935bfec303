import { runInTransaction } from '../../db/transaction.ts';
import type { AppDependencies } from '../../dependencies.ts';
import { AppError } from '../../errors.ts';
import { verifyPassword } from '../auth/passwords.ts';
import { endSessions } from '../auth/service.ts';
import {
  deleteDiscardedPhotoKeys,
  discardPhotos,
  erasePersonalData,
  hasActiveBatch,
  lockAccount,
  selectDiscardedPhotoKeys,
  selectPasswordHash,
} from './queries.ts';

const PHOTO_PAGE_LENGTH = 500;

/** Removes one page of deleted accounts' photos, and returns their number. */
export async function removeDiscardedPhotos({
  pool,
  mediaStore,
}: AppDependencies): Promise<number> {
  const keys = await selectDiscardedPhotoKeys(pool, PHOTO_PAGE_LENGTH);
  for (const key of keys) await mediaStore.remove(key);
  await deleteDiscardedPhotoKeys(pool, keys);
  return keys.length;
}

export async function deleteAccount(
  dependencies: AppDependencies,
  accountId: string,
  password: string,
): Promise<void> {
  const { pool, clock, logger } = dependencies;
  const isPasswordCorrect = await verifyPassword(
    password,
    await selectPasswordHash(pool, accountId),
  );
  if (!isPasswordCorrect) throw new AppError('wrong_password');

  await runInTransaction(pool, async (client) => {
    await lockAccount(client, accountId);
    if (await hasActiveBatch(client, accountId)) throw new AppError('active_batches');

    await discardPhotos(client, accountId);
    await erasePersonalData(client, accountId, clock.now());
    await endSessions(client, accountId);
  });

  // The periodic cleanup removes the photos beyond this page, and those that fail here.
  await removeDiscardedPhotos(dependencies).catch((error: unknown) => {
    logger.error({ err: error }, 'discarded photos not removed');
  });
}
