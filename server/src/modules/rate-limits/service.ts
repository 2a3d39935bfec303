import { createHash } from 'node:crypto';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { AppDependencies } from '../../dependencies.ts';
import { RateLimitError } from '../../errors.ts';
import type { RateLimitedAction } from './limits.ts';

type RateLimitContext = Pick<AppDependencies, 'pool' | 'rateLimits'>;

export interface Attempt {
  action: RateLimitedAction;
  ipAddress: string | undefined;
  /** An email or an account's id. An unknown email is limited too, so a 429 reveals nothing. */
  account: string;
}

/** One IPv6 subscriber has a whole /64 network. */
const IPV6_NETWORK_GROUP_COUNT = 4;

function getNetworkName(ipAddress = ''): string {
  if (!ipaddr.isValid(ipAddress)) return 'unknown';
  const address = ipaddr.process(ipAddress);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, IPV6_NETWORK_GROUP_COUNT).join(':')
    : address.toString();
}

/** Keeps emails and addresses out of the table, and keys within its length limit. */
function hashKey(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

/** The counters are in PostgreSQL, so every instance shares them. */
function createLimiter(
  { pool, rateLimits }: RateLimitContext,
  action: RateLimitedAction,
  scope: 'attemptsPerAccount' | 'attemptsPerIpAddress',
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: `${action}:${scope}`,
    points: rateLimits[action][scope],
    duration: rateLimits[action].windowSeconds,
  });
}

async function consumeAttempt(limiter: RateLimiterPostgres, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new RateLimitError(Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)));
  }
}

/** Counts the attempt before `operation` runs, so that parallel guesses are limited too. */
export async function runRateLimited<Result>(
  context: RateLimitContext,
  { action, ipAddress, account }: Attempt,
  operation: () => Promise<Result>,
): Promise<Result> {
  const ipAddressLimiter = createLimiter(context, action, 'attemptsPerIpAddress');
  const accountLimiter = createLimiter(context, action, 'attemptsPerAccount');
  await consumeAttempt(ipAddressLimiter, hashKey(getNetworkName(ipAddress)));
  await consumeAttempt(accountLimiter, hashKey(account));

  const result = await operation();
  if (!context.rateLimits[action].countsSuccesses) await accountLimiter.reward(hashKey(account));
  return result;
}

export async function clearAccountAttempts(
  context: RateLimitContext,
  action: RateLimitedAction,
  account: string,
): Promise<void> {
  await createLimiter(context, action, 'attemptsPerAccount').delete(hashKey(account));
}
