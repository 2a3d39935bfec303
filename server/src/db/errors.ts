import pg from 'pg';

/**
 * The classes connection, transaction rollback, resources and operator intervention, a write to a
 * primary that a failover has made read-only, and the idle transaction timeout.
 */
const TRANSIENT_SQLSTATE = /^(08|40|53|57|25006|25P03)/;

const UNDEFINED_TABLE_SQLSTATE = '42P01';

const NETWORK_ERROR_CODE = /^(ECONN\w+|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)$/;

/** pg gives its own connection errors no code. */
const CONNECTION_ERROR_MESSAGE =
  /^Connection terminated|when trying to connect|is not queryable|^Query read timeout/;

export function isDatabaseUnavailableError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return TRANSIENT_SQLSTATE.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  if ('code' in error) return NETWORK_ERROR_CODE.test(String(error.code));
  return CONNECTION_ERROR_MESSAGE.test(error.message);
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}

export function isMissingTableError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE_SQLSTATE;
}
