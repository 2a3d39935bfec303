import { Command } from 'commander';
import { addBatchCommands } from './batch-commands.ts';
import { addCityCommands } from './city-commands.ts';
import type { AdminRuntime } from './command.ts';
import { addHeroCommands } from './hero-commands.ts';
import { addImportCommands } from './import-commands.ts';
import { addVendorCommands } from './vendor-commands.ts';

/** The program throws instead of exiting, and leaves printing the error to its caller. */
export function createProgram(runtime: AdminRuntime): Command {
  const program = new Command('admin')
    .description('Operator commands for the Soma database that DATABASE_URL names.')
    .configureOutput({ writeOut: (text) => runtime.writeOutput(text), outputError: () => {} })
    .exitOverride();

  addVendorCommands(program, runtime);
  addImportCommands(program, runtime);
  addCityCommands(program, runtime);
  addHeroCommands(program, runtime);
  addBatchCommands(program, runtime);
  return program;
}
