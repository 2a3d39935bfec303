import type { Pool } from 'pg';
import { runInSnapshot } from '../../db/transaction.ts';
import type { ServiceContext } from '../../dependencies.ts';
import { subtractAmounts, sumAmounts } from '../../domain/money.ts';
import { getDateRange } from '../../time/periods.ts';
import { selectTotals } from '../dashboard/queries.ts';
import { selectExportPage, type ExportedStop } from './export-queries.ts';
import type { CashStatement, DateRangeQuery } from './schemas.ts';
import {
  selectCashTotals,
  selectCodFromEarlierBatches,
  selectPaymentDifferences,
  type ReportScope,
} from './statement-queries.ts';
import { formatCsvHeader, formatCsvRows } from './stops-csv.ts';

export const EXPORT_PAGE_LENGTH = 1000;

export interface CsvExport {
  fileName: string;
  chunks: AsyncIterable<string>;
}

export function getCashStatement(
  { pool, clock }: ServiceContext,
  vendorId: string,
  { from, to }: DateRangeQuery,
): Promise<CashStatement> {
  const scope = { vendorId, ...getDateRange(from, to), now: clock.now() };

  return runInSnapshot(pool, async (client) => {
    const { totals, heroes } = await selectCashTotals(client, scope);
    const differences = await selectPaymentDifferences(client, scope);
    const { codCollected } = await selectTotals(client, vendorId, scope);
    const codFromEarlierBatches = await selectCodFromEarlierBatches(client, scope);
    const codCollectedLater = subtractAmounts(
      sumAmounts([codCollected, codFromEarlierBatches]),
      totals.codCollected,
    );
    const dashboard = { codCollected, codFromEarlierBatches, codCollectedLater };
    return { from, to, totals, heroes, differences, dashboard };
  });
}

/** Each page is a query of its own, so that a slow download holds no database connection. */
async function* generateCsvChunks(
  pool: Pool,
  scope: ReportScope,
  firstPage: ExportedStop[],
): AsyncGenerator<string> {
  let page = firstPage;
  yield formatCsvHeader() + formatCsvRows(page);
  while (page.length === EXPORT_PAGE_LENGTH) {
    page = await selectExportPage(pool, scope, page.at(-1), EXPORT_PAGE_LENGTH);
    yield formatCsvRows(page);
  }
}

export async function exportStops(
  { pool, clock }: ServiceContext,
  vendorId: string,
  { from, to }: DateRangeQuery,
): Promise<CsvExport> {
  const scope = { vendorId, ...getDateRange(from, to), now: clock.now() };
  // Read before the response starts, while a failure can still become an error status.
  const firstPage = await selectExportPage(pool, scope, undefined, EXPORT_PAGE_LENGTH);
  return {
    fileName: `soma-stops-${from}-to-${to}.csv`,
    chunks: generateCsvChunks(pool, scope, firstPage),
  };
}
