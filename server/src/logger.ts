import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

/** SQLSTATE class 22, data exception. Its messages quote the value that was refused. */
const DATA_EXCEPTION_CLASS = '22';

function hasInputInMessage(error: Error): boolean {
  if (error instanceof pg.DatabaseError)
    return error.code?.startsWith(DATA_EXCEPTION_CLASS) ?? true;
  // JSON.parse quotes the text around the error.
  return error instanceof SyntaxError;
}

/** An allow-list: driver and parser errors carry row values and request bodies in other fields. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { name: type, message, stack } = error;
  const code = 'code' in error ? error.code : undefined;
  if (!hasInputInMessage(error)) return { type, code, message, stack };
  return { type, code, stack: stack?.replace(message, '[redacted]') };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Replaces Node's crash output, which prints every field of the error, row values included. */
export function logUncaughtErrors(logger: Logger): void {
  process.on('uncaughtException', (error) => {
    logger.fatal({ err: error }, 'server failed');
    process.exit(1);
  });
}
