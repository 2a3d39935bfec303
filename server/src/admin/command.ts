import type { Command } from 'commander';
import type { ServiceContext } from '../dependencies.ts';
import type { Mailer } from '../mail/mailer.ts';

/** What the commands need from the process that runs them. */
export interface AdminRuntime {
  /** A function, so that `--help` works without DATABASE_URL. */
  getContext(): ServiceContext;
  /** A function, so that commands that send no mail work without SMTP_URL. */
  getMailer(): Mailer;
  /** The directory against which file arguments are resolved. */
  workingDirectory: string;
  writeOutput(text: string): void;
  writeWarning(text: string): void;
}

export interface OutputOptions {
  json?: boolean;
}

/** Adds a subcommand with the options that all of them have. */
export function addCommand(program: Command, signature: string, description: string): Command {
  return program.command(signature).description(description).option('--json', 'print JSON');
}

/** Prints `result` as JSON with `--json`, and `text` otherwise. */
export function printResult(
  runtime: AdminRuntime,
  options: OutputOptions,
  result: unknown,
  text: string,
): void {
  runtime.writeOutput(`${options.json ? JSON.stringify(result, null, 2) : text}\n`);
}
