import { runInTransaction } from '../../db/transaction.ts';
import type { AppDependencies } from '../../dependencies.ts';
import { AppError } from '../../errors.ts';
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
  { pool, clock, mediaStore }: AppDependencies,
  accountId: string,
  password: string,
): Promise<void> {
  const isPasswordCorrect = await verifyPassword(
    password,
    await selectPasswordHash(pool, accountId),
  );
  if (!isPasswordCorrect) throw new AppError('wrong_password');

  await runInTransaction(pool, async (client) => {
    await lockAccount(client, accountId);
    if (await hasActiveBatch(client, accountId)) throw new AppError('active_batches');

    const photoKeys = await selectPhotoKeys(client, accountId);
    await erasePersonalData(client, accountId, clock.now());
    await endSessions(client, accountId);
    // Before the commit: after a failure here the keys still exist, so a retry finishes the job.
    for (const key of photoKeys) await mediaStore.remove(key);
  });
}
