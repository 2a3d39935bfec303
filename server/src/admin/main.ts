import { CommanderError } from 'commander';
import { readDatabaseUrl } from '../config.ts';
import { isDatabaseUnavailableError, isMissingTableError } from '../db/errors.ts';
import { createPool } from '../db/pool.ts';
import type { ServiceContext } from '../dependencies.ts';
import { createLogger } from '../logger.ts';
import { systemClock } from '../time/clock.ts';
import { createProgram } from './program.ts';

let context: ServiceContext | undefined;

function getContext(): ServiceContext {
  context ??= {
    pool: createPool(readDatabaseUrl(process.env), createLogger('warn', process.stderr)),
    clock: systemClock,
  };
  return context;
}

function describeError(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  if (isMissingTableError(error)) return `${message}; run "npm run migrate" first`;
  if (isDatabaseUnavailableError(error)) {
    return `The database at DATABASE_URL is unavailable: ${message || code}`;
  }
  return message;
}

const program = createProgram({
  getContext,
  // npm runs a script in the package's directory, and sets INIT_CWD to where it was called.
  workingDirectory: process.env.INIT_CWD ?? process.cwd(),
  writeOutput: (text) => process.stdout.write(text),
});

try {
  await program.parseAsync();
} catch (error) {
  const isHelpOutput = error instanceof CommanderError && error.code.startsWith('commander.help');
  if (!isHelpOutput) console.error(describeError(error));
  process.exitCode = error instanceof CommanderError ? error.exitCode : 1;
} finally {
  await context?.pool.end();
}
