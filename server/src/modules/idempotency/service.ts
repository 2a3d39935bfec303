import { createHash } from 'node:crypto';
import type { PoolClient } from 'pg';
import { runInTransaction } from '../../db/transaction.ts';
import type { ServiceContext } from '../../dependencies.ts';
import { AppError } from '../../errors.ts';
import { lockIdempotencyKey, storeResponse } from './queries.ts';

export interface IdempotentCommand {
  vendorId: string;
  idempotencyKey?: string;
}

/**
 * Runs `operation` in a transaction that also stores its result under the command's key, and
 * returns the stored result for a repeat. A failed operation stores nothing, so it can be retried.
 */
export function runIdempotently<Result>(
  { pool, clock }: ServiceContext,
  operationName: string,
  command: IdempotentCommand,
  operation: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  if (command.idempotencyKey === undefined) return runInTransaction(pool, operation);

  const key = { vendorId: command.vendorId, key: command.idempotencyKey };
  const requestHash = createHash('sha256')
    .update(JSON.stringify([operationName, command]))
    .digest();

  return runInTransaction(pool, async (client) => {
    const storedRequest = await lockIdempotencyKey(client, key, requestHash, clock.now());
    if (!storedRequest.requestHash.equals(requestHash)) {
      throw new AppError('idempotency_key_reused');
    }
    if (storedRequest.response) return storedRequest.response.result as Result;

    const result = await operation(client);
    await storeResponse(client, key, result);
    return result;
  });
}
