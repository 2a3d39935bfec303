import { CommanderError } from 'commander';
import { readDatabaseUrl } from '../config.ts';
import { isDatabaseUnavailableError, isMissingTableError } from '../db/errors.ts';
import { createPool } from '../db/pool.ts';
import type { ServiceContext } from '../dependencies.ts';
import { createLogger } from '../logger.ts';
import type { Mailer } from '../mail/mailer.ts';
import { systemClock } from '../time/clock.ts';
import { createProgram } from './program.ts';

function describeError(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  if (isMissingTableError(error)) return `${message}; run "npm run migrate" first`;
  if (isDatabaseUnavailableError(error)) {
    return `The database at DATABASE_URL is unavailable: ${message || code}`;
  }
  return message;
}

/** Runs the command in `process.argv`, and sets the exit code. */
export async function runAdminProgram(
  environment: NodeJS.ProcessEnv,
  getMailer: () => Mailer,
): Promise<void> {
  let context: ServiceContext | undefined;

  function getContext(): ServiceContext {
    context ??= {
      pool: createPool(readDatabaseUrl(environment), createLogger('warn', process.stderr)),
      clock: systemClock,
    };
    return context;
  }

  const program = createProgram({
    getContext,
    getMailer,
    // npm runs a script in the package's directory, and sets INIT_CWD to where it was called.
    workingDirectory: environment.INIT_CWD ?? process.cwd(),
    writeOutput: (text) => process.stdout.write(text),
    writeWarning: (text) => process.stderr.write(text),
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
}
