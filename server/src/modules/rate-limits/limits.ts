export interface RateLimit {
  windowSeconds: number;
  /** Strict, because it is what stops the guessing of one account's password or code. */
  attemptsPerAccount: number;
  /** Generous, because a mobile carrier puts many customers behind one address. */
  attemptsPerIpAddress: number;
  /** Whether a successful attempt counts towards `attemptsPerAccount`. */
  countsSuccesses: boolean;
}

const QUARTER_HOUR_SECONDS = 900;
const HOUR_SECONDS = 3600;

export const RATE_LIMITS = {
  signUp: {
    windowSeconds: HOUR_SECONDS,
    attemptsPerAccount: 10,
    attemptsPerIpAddress: 200,
    countsSuccesses: true,
  },
  signIn: {
    windowSeconds: QUARTER_HOUR_SECONDS,
    attemptsPerAccount: 10,
    attemptsPerIpAddress: 500,
    countsSuccesses: false,
  },
  requestPasswordReset: {
    windowSeconds: HOUR_SECONDS,
    attemptsPerAccount: 5,
    attemptsPerIpAddress: 200,
    countsSuccesses: true,
  },
  resetPassword: {
    windowSeconds: QUARTER_HOUR_SECONDS,
    attemptsPerAccount: 15,
    attemptsPerIpAddress: 200,
    countsSuccesses: false,
  },
  deleteAccount: {
    windowSeconds: QUARTER_HOUR_SECONDS,
    attemptsPerAccount: 5,
    attemptsPerIpAddress: 200,
    countsSuccesses: false,
  },
} satisfies Record<string, RateLimit>;

export type RateLimitedAction = keyof typeof RATE_LIMITS;

export type RateLimits = Record<RateLimitedAction, RateLimit>;

/** For an entry whose clients all have one address, such as a test suite's. */
export function overrideIpAddressLimits(attemptsPerIpAddress: number): RateLimits {
  const entries = Object.entries(RATE_LIMITS).map(([action, limit]) => [
    action,
    { ...limit, attemptsPerIpAddress },
  ]);
  return Object.fromEntries(entries) as RateLimits;
}
