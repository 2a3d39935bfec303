import { runInTransaction } from '../../db/transaction.ts';
import type { AppDependencies } from '../../dependencies.ts';
import { AppError } from '../../errors.ts';
import { markPhotosUnused, removeUnusedPhotos } from '../../media/unused-photos.ts';
import { verifyPassword } from '../auth/passwords.ts';
import { endSessions } from '../auth/service.ts';
import {
  erasePersonalData,
  hasActiveBatch,
  lockAccount,
  selectPasswordHash,
  selectPhotoKeys,
} from './queries.ts';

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

    await markPhotosUnused(client, await selectPhotoKeys(client, accountId), clock.now());
    await erasePersonalData(client, accountId, clock.now());
    await endSessions(client, accountId);
  });

  // The periodic cleanup removes the photos beyond this page, and those that fail here.
  await removeUnusedPhotos(dependencies).catch((error: unknown) => {
    logger.error({ err: error }, 'unused photos not removed');
  });
}
