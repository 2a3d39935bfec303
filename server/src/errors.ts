import type { Tariff } from './modules/cities/schemas.ts';

export const ERROR_CATALOGUE = {
  validation_failed: { status: 400, title: 'The request is invalid' },
  invalid_reset_code: { status: 400, title: 'The reset code is wrong, used or expired' },
  wrong_password: { status: 400, title: 'The password is incorrect' },
  invalid_credentials: { status: 401, title: 'The email or password is incorrect' },
  unauthorized: { status: 401, title: 'The bearer token is missing, invalid or expired' },
  vendor_not_approved: { status: 403, title: 'The vendor is not approved' },
  profile_missing: { status: 404, title: 'The account has no vendor profile' },
  not_found: { status: 404, title: 'The resource does not exist' },
  email_taken: { status: 409, title: 'The email belongs to an existing account' },
  batch_changed: { status: 409, title: 'The batch version or status does not allow this write' },
  batch_empty: { status: 409, title: 'The batch has no stops' },
  id_conflict: { status: 409, title: 'An id is in use or belonged to a deleted draft' },
  idempotency_key_reused: { status: 409, title: 'The key was used for a different request' },
  price_changed: { status: 409, title: 'The total cost differs from expectedTotalCost' },
  city_unavailable: { status: 409, title: 'The city is inactive or has no zones or tariff' },
  hero_offline: { status: 409, title: 'The hero is offline' },
  hero_unavailable: { status: 409, title: 'The hero is deactivated, unknown or in another city' },
  stop_conflict: { status: 409, title: 'The stop status does not allow this change' },
  active_batches: { status: 409, title: 'A batch is submitted, assigned or in progress' },
  payload_too_large: { status: 413, title: 'The request body is too large' },
  rate_limited: { status: 429, title: 'The rate limit is exceeded' },
  internal_error: { status: 500, title: 'The server failed unexpectedly' },
  database_unavailable: { status: 503, title: 'The database is unavailable' },
} as const satisfies Record<string, { status: number; title: string }>;

export type ErrorCode = keyof typeof ERROR_CATALOGUE;

export interface FieldError {
  /** Dot-separated, such as `stops.3.recipientPhone`. */
  path: string;
  code: string;
}

/** The extension members of a problem response. */
export interface ErrorExtensions {
  errors?: FieldError[];
  totalCost?: number;
  tariff?: Tariff;
}

/** An expected failure. Its message is shown to API clients and to the operator. */
export class AppError extends Error {
  override readonly name = 'AppError';
  readonly code: ErrorCode;
  readonly extensions: ErrorExtensions;

  constructor(code: ErrorCode, detail?: string, extensions: ErrorExtensions = {}) {
    super(detail ?? ERROR_CATALOGUE[code].title);
    this.code = code;
    this.extensions = extensions;
  }
}

export class RateLimitError extends AppError {
  readonly retryAfterSeconds: number;

  constructor(retryAfterSeconds: number) {
    super('rate_limited', `Too many attempts; retry after ${retryAfterSeconds} seconds`);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

const MAX_FIELDS_IN_DETAIL = 5;

export function createValidationError(errors: FieldError[]): AppError {
  const fields = errors
    .slice(0, MAX_FIELDS_IN_DETAIL)
    .map(({ path, code }) => `${path || 'body'} (${code})`);
  return new AppError('validation_failed', `Invalid input: ${fields.join(', ')}`, { errors });
}
