import { stringify } from 'csv-stringify/sync';
import { formatPhoneNumber } from '../../domain/phone.ts';
import type { FailureReason, StopStatus } from '../../domain/statuses.ts';
import type { ExportedStop } from './export-queries.ts';

const STATUS_LABELS: Record<StopStatus, string> = {
  pending: 'Pending',
  in_transit: 'In transit',
  delivered: 'Delivered',
  failed: 'Failed',
};

const FAILURE_LABELS: Record<FailureReason, string> = {
  recipient_absent: 'Recipient absent',
  wrong_address: 'Wrong address',
  refused: 'Refused',
  unreachable: 'Unreachable',
  other: 'Other',
};

/** "2027-01-10 11:20", which spreadsheets read as a time in every locale. Accra is at UTC. */
function formatTimestamp(timestamp: string): string {
  return timestamp.slice(0, 16).replace('T', ' ');
}

const COLUMNS: Record<string, (stop: ExportedStop) => string | number | null> = {
  Batch: (stop) => stop.batchReference,
  'Batch created': (stop) => formatTimestamp(stop.batchCreatedAt),
  Stop: (stop) => stop.sequence,
  Status: (stop) => STATUS_LABELS[stop.status],
  Finished: (stop) => stop.finishedAt && formatTimestamp(stop.finishedAt),
  Recipient: (stop) => stop.recipientName,
  // The spaces keep a spreadsheet from reading a number and dropping the leading zero.
  Phone: (stop) => formatPhoneNumber(stop.recipientPhone),
  Address: (stop) => stop.addressText,
  Zone: (stop) => stop.zoneName,
  Item: (stop) => stop.itemDescription,
  Hero: (stop) => stop.heroName,
  'Hero code': (stop) => stop.heroCode,
  'Distance (km)': (stop) => stop.distanceKm,
  'Delivery cost (GH₵)': (stop) => stop.cost,
  'COD expected (GH₵)': (stop) => stop.codAmount,
  'COD collected (GH₵)': (stop) => stop.codCollected,
  // Two columns, since a negative number would be escaped as a formula.
  'Short (GH₵)': ({ codDifference }) => codDifference && Math.max(0, -codDifference),
  'Over (GH₵)': ({ codDifference }) => codDifference && Math.max(0, codDifference),
  'Failure reason': (stop) => stop.failureReason && FAILURE_LABELS[stop.failureReason],
  'Failure note': (stop) => stop.failureNote,
};

const CSV_OPTIONS = {
  record_delimiter: 'windows',
  escape_formulas: true,
  // Quoted text stays one cell in a spreadsheet that splits on semicolons or tabs.
  quoted_string: true,
} as const;

/** Starts with a byte order mark, without which Excel misreads ₵, ɛ and ɔ. */
export function formatCsvHeader(): string {
  return stringify([Object.keys(COLUMNS)], { ...CSV_OPTIONS, bom: true });
}

export function formatCsvRows(stops: ExportedStop[]): string {
  const cellReaders = Object.values(COLUMNS);
  const rows = stops.map((stop) => cellReaders.map((readCell) => readCell(stop)));
  return stringify(rows, CSV_OPTIONS);
}
