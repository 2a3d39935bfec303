import type { PoolClient } from 'pg';
import type { Queryable } from '../../db/pool.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { ServiceContext } from '../../dependencies.ts';
import { AppError } from '../../errors.ts';
import { publishSessionsEnded } from '../../realtime/publish.ts';
import { addDays } from '../../time/clock.ts';
import { generateToken, hashToken } from '../../tokens.ts';
import { hashPassword, verifyPassword } from './passwords.ts';
import {
  deleteSessions,
  insertAccount,
  insertSession,
  selectAccountByEmail,
  selectSession,
  updateSessionLastUsedAt,
  type Account,
} from './queries.ts';
import type { Credentials, Session } from './schemas.ts';

export const SESSION_IDLE_TIMEOUT_DAYS = 90;

/** Recording every use would turn each read into a write. */
const LAST_USED_RESOLUTION_MS = 3_600_000;

export interface VendorSession {
  sessionId: string;
  /** The account's id. The vendor profile, once it is saved, has the same id. */
  vendorId: string;
}

async function createSession(database: Queryable, account: Account, now: Date): Promise<Session> {
  const token = generateToken();
  const isInserted = await insertSession(database, account, hashToken(token), now);
  if (!isInserted) throw new AppError('invalid_credentials');
  return { token, vendorId: account.id };
}

export async function signUp(
  { pool, clock }: ServiceContext,
  { email, password }: Credentials,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  return runInTransaction(pool, async (client) => {
    const id = await insertAccount(client, { email, passwordHash }, clock.now());
    if (!id) throw new AppError('email_taken');
    return createSession(client, { id, email, passwordHash }, clock.now());
  });
}

export async function signIn(
  { pool, clock }: ServiceContext,
  { email, password }: Credentials,
): Promise<Session> {
  const account = await selectAccountByEmail(pool, email);
  const isPasswordCorrect = await verifyPassword(password, account?.passwordHash);
  if (!account || !isPasswordCorrect) throw new AppError('invalid_credentials');
  return createSession(pool, account, clock.now());
}

/** Ends one session, or all of the account's without `sessionId`, and closes their sockets. */
export async function endSessions(
  client: PoolClient,
  vendorId: string,
  sessionId?: string,
): Promise<void> {
  await publishSessionsEnded(client, vendorId, await deleteSessions(client, vendorId, sessionId));
}

export function signOut({ pool }: ServiceContext, session: VendorSession): Promise<void> {
  return runInTransaction(pool, (client) =>
    endSessions(client, session.vendorId, session.sessionId),
  );
}

export async function authenticateSession(
  { pool, clock }: ServiceContext,
  token: string,
): Promise<VendorSession> {
  const now = clock.now();
  const usedAfter = addDays(now, -SESSION_IDLE_TIMEOUT_DAYS);
  const session = await selectSession(pool, hashToken(token), usedAfter);
  if (!session) throw new AppError('unauthorized');

  const { sessionId, vendorId, lastUsedAt } = session;
  if (now.getTime() - Date.parse(lastUsedAt) > LAST_USED_RESOLUTION_MS) {
    await updateSessionLastUsedAt(pool, sessionId, now);
  }
  return { sessionId, vendorId };
}
