import type { Problem } from './endpoints.generated';

export interface ApiError {
  /** The HTTP status, or null when there was no response. */
  status: number | null;
  /** The problem's `code`, or `network_error`, `timeout`, `cancelled` or `unknown`. */
  code: string;
  problem: Problem | null;
}

export function createLocalError(code: string): ApiError {
  return { status: null, code, problem: null };
}

/** Narrows a hook's `error` or a rejection from `unwrap()`. Anything else becomes `unknown`. */
export function toApiError(error: unknown): ApiError {
  const isApiError = typeof error === 'object' && error !== null && 'problem' in error;
  return isApiError ? (error as ApiError) : createLocalError('unknown');
}

/** True when the request may have been applied, or may succeed unchanged later. */
export function isTransientError({ status, code }: ApiError): boolean {
  // An `unknown` response is not a problem document, so it came from a proxy.
  if (status === null || code === 'unknown') return true;
  return status >= 500 || status === 401 || status === 408 || status === 429;
}
