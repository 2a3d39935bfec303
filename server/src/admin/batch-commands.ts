import { InvalidArgumentError, Option, type Command } from 'commander';
import { BATCH_STATUSES, type BatchStatus } from '../domain/statuses.ts';
import { selectAllBatches, type OperatorBatch } from '../modules/rider/operator-queries.ts';
import { closeBatch } from '../modules/rider/operator-service.ts';
import { addCommand, printResult, type AdminRuntime, type OutputOptions } from './command.ts';
import { parseNoteOption } from './option-parsers.ts';
import { formatTable } from './table.ts';

const DEFAULT_BATCH_LIMIT = 200;

function parseLimitOption(text: string): number {
  if (!/^[1-9]\d{0,8}$/.test(text)) throw new InvalidArgumentError('Expected a positive integer.');
  return Number(text);
}

function formatBatches(batches: OperatorBatch[]): string {
  return formatTable(
    ['REFERENCE', 'STATUS', 'VENDOR', 'HERO', 'STOPS', 'DELIVERED', 'FAILED', 'LAST CHANGE'],
    batches.map((batch) => [
      batch.reference,
      batch.status,
      batch.businessName,
      batch.hero?.heroCode ?? null,
      batch.stopCount,
      batch.deliveredCount,
      batch.failedCount,
      batch.updatedAt,
    ]),
  );
}

export function addBatchCommands(program: Command, runtime: AdminRuntime): void {
  addCommand(program, 'list-batches', "list every vendor's batches, newest first")
    .addOption(new Option('--status <status>', 'only this status').choices(BATCH_STATUSES))
    .option('--limit <count>', 'the most batches to list', parseLimitOption, DEFAULT_BATCH_LIMIT)
    .action(async (options: OutputOptions & { status?: BatchStatus; limit: number }) => {
      const batches = await selectAllBatches(runtime.getContext().pool, options);
      const footer = batches.length === options.limit ? '\nRaise --limit for older batches.' : '';
      printResult(runtime, options, batches, formatBatches(batches) + footer);
    });

  addCommand(program, 'close-batch <reference>', 'fail the open stops of an abandoned batch')
    .requiredOption('--note <text>', 'the reason shown on each of those stops', parseNoteOption)
    .action(async (reference: string, options: OutputOptions & { note: string }) => {
      const batch = await closeBatch(runtime.getContext(), reference, options.note);
      printResult(runtime, options, batch, formatBatches([batch]));
    });
}
