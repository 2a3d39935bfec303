import { randomInt } from 'node:crypto';
import { runInTransaction } from '../../db/transaction.ts';
import type { AppDependencies } from '../../dependencies.ts';
import { RESET_CODE_LENGTH } from '../../domain/text.ts';
import { AppError } from '../../errors.ts';
import { createResetCodeMail } from '../../mail/messages.ts';
import { hashPassword, verifyPassword } from '../auth/passwords.ts';
import { endSessions } from '../auth/service.ts';
import { clearAccountAttempts } from '../rate-limits/service.ts';
import { claimResetAttempt, redeemPasswordReset, upsertPasswordReset } from './queries.ts';
import type { ResetPasswordInput } from './schemas.ts';

const CODE_LIFETIME_MINUTES = 15;
const MAX_ATTEMPT_COUNT = 5;

function generateResetCode(): string {
  return String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
}

/** Does the same work for an unknown email, and never waits for the mail server. */
export async function requestPasswordReset(
  { pool, clock, mailer, logger }: AppDependencies,
  email: string,
): Promise<void> {
  const code = generateResetCode();
  // A code has too few digits for a fast hash, so it is hashed as a password is.
  const codeHash = await hashPassword(code);
  const expiresAt = new Date(clock.now().getTime() + CODE_LIFETIME_MINUTES * 60_000);
  const hasAccount = await upsertPasswordReset(pool, email, codeHash, expiresAt);
  if (!hasAccount) return;

  mailer.send(createResetCodeMail(email, code, CODE_LIFETIME_MINUTES)).catch((error: unknown) => {
    // The error's message can quote the address, so only its codes are logged.
    const { code: errorCode, responseCode } = error as { code?: string; responseCode?: number };
    logger.error({ errorCode, responseCode }, 'password reset mail not sent');
  });
}

export async function resetPassword(
  dependencies: AppDependencies,
  { email, code, password }: ResetPasswordInput,
): Promise<void> {
  const { pool, clock } = dependencies;
  const reset = await claimResetAttempt(pool, email, MAX_ATTEMPT_COUNT, clock.now());
  const isCodeCorrect = await verifyPassword(code, reset?.codeHash);
  if (!reset || !isCodeCorrect) throw new AppError('invalid_reset_code');

  // Someone who resets a password has usually just used up their sign-in attempts.
  await clearAccountAttempts(dependencies, 'signIn', email);
  const passwordHash = await hashPassword(password);
  await runInTransaction(pool, async (client) => {
    const isRedeemed = await redeemPasswordReset(client, reset, passwordHash);
    if (!isRedeemed) throw new AppError('invalid_reset_code');
    await endSessions(client, reset.accountId);
  });
}
