import pg, {
  type Pool,
  type PoolClient,
  type PoolConfig,
  type QueryResult,
  type QueryResultRow,
} from 'pg';
import type { Logger } from 'pino';

/** A pool, or the client of an open transaction. */
export type Queryable = Pool | PoolClient;

const CONNECTION_TIMEOUT_MS = 5000;
const STATEMENT_TIMEOUT_MS = 30_000;

/** For a connection that drops silently, on which PostgreSQL's own timeout cannot be reported. */
const RESPONSE_TIMEOUT_MS = STATEMENT_TIMEOUT_MS + 5000;

/** Releases the locks of an instance whose host stops without closing its connections. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

/**
 * Every query reads one vendor's rows through an index. Compiling it or starting parallel workers
 * takes longer than running it, and the default page cost, meant for spinning disks, leads to
 * scans of every vendor's stops.
 */
const PLANNER_OPTIONS = '-c jit=off -c max_parallel_workers_per_gather=0 -c random_page_cost=1.1';

/** Makes rows match the API's types: numbers for amounts and counts, ISO 8601 text for times. */
function createTypeParsers(): pg.TypeOverrides {
  const { NUMERIC, INT8, DATE, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(NUMERIC, Number);
  parsers.setTypeParser(INT8, Number);
  parsers.setTypeParser(DATE, String);
  parsers.setTypeParser(TIMESTAMPTZ, (text: string) => parseTimestamp(text).toISOString());
  return parsers;
}

export function createPool(databaseUrl: string, logger: Logger, overrides: PoolConfig = {}): Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: RESPONSE_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    options: PLANNER_OPTIONS,
    types: createTypeParsers(),
    ...overrides,
  });
  // An 'error' event without a listener ends the process. A client emits one when its connection
  // drops; the pool repeats it for an idle client, which the client's listener has already logged.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'database connection lost'));
  });
  pool.on('error', () => {});
  return pool;
}

/** For statements that always return a row, such as an INSERT with RETURNING. */
export function getFirstRow<Row extends QueryResultRow>(result: QueryResult<Row>): Row {
  const [row] = result.rows;
  if (!row) throw new Error(`Expected a row from ${result.command}, received none`);
  return row;
}
