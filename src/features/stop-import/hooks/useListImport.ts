import * as Clipboard from 'expo-clipboard';
import { useEffect, useEffectEvent, useState } from 'react';

import { waitForModalDismissal } from '@/components/ui';
import { useServices } from '@/providers/ServicesProvider';
import type { ImportRow } from '@/store/slices/drafts';
import { createId } from '@/utils/createId';

import { LIST_FILE_MIME_TYPES, readListFile, type ListSheet } from '../files/readListFile';
import { ImportError, type ImportErrorCode } from '../importLimits';
import { createTextReader, importList } from '../importList';
import type { RecordReader } from '../parsing/parseStopList';
import type { ImportContext } from './useImportContext';

export type ListOrigin = 'clipboard' | 'typed' | 'file';

interface ImportJob {
  origin: ListOrigin;
  /** Resolves to null when the vendor has to choose a sheet first. */
  loadReader: () => Promise<RecordReader | null>;
}

interface ListImportOptions {
  /** A job waits while this is null. */
  context: ImportContext | null;
  nextListNumber: number;
  startsWithClipboard: boolean;
  onStart: () => void;
  onImport: (rows: ImportRow[], origin: ListOrigin) => void;
  onRefuse: (code: ImportErrorCode) => void;
}

export interface ListImport {
  /** From 0 to 1, or null when no import is running. */
  progress: number | null;
  /** The sheets of a workbook that has several, until one is chosen. */
  sheets: ListSheet[];
  importClipboard: () => void;
  importText: (text: string) => void;
  importFile: () => Promise<void>;
  importSheet: (sheet: ListSheet) => void;
  cancelImport: () => void;
}

async function readClipboard(): Promise<RecordReader> {
  // iOS refuses when the vendor answers "Don't Allow Paste". The text box still works then.
  const text = await Clipboard.getStringAsync().catch(() => '');
  if (text.trim() === '') throw new ImportError('empty_clipboard', 'clipboard text is empty');
  return createTextReader(text);
}

/** The clipboard holds whatever was copied last, which should not turn into rows to remove. */
function assertHasOrder(rows: readonly ImportRow[]): void {
  const hasOrder = rows.some(
    (row) => row.recipientPhone !== '' || (row.recipientName !== '' && typeof row.pin !== 'string'),
  );
  if (!hasOrder) throw new ImportError('no_rows', 'no row has a phone number, or a name and a pin');
}

export function useListImport(options: ListImportOptions): ListImport {
  const { context, nextListNumber, startsWithClipboard, onStart, onImport, onRefuse } = options;
  const { files } = useServices();
  const [job, setJob] = useState<ImportJob | null>(
    startsWithClipboard ? { origin: 'clipboard', loadReader: readClipboard } : null,
  );
  const [progress, setProgress] = useState(0);
  const [sheets, setSheets] = useState<ListSheet[]>([]);

  const runJob = useEffectEvent(async ({ origin, loadReader }: ImportJob, signal: AbortSignal) => {
    if (!context) return;
    try {
      const reader = await loadReader();
      const listOptions = {
        ...context,
        listId: createId(),
        listNumber: nextListNumber,
        signal,
        onProgress: setProgress,
      };
      const rows = reader && (await importList(reader, listOptions));
      if (signal.aborted) return;
      if (rows && origin === 'clipboard') assertHasOrder(rows);
      if (rows) onImport(rows, origin);
    } catch (error) {
      if (signal.aborted) return;
      onRefuse(error instanceof ImportError ? error.code : 'unreadable_file');
    }
    setJob(null);
  });

  const hasContext = context !== null;
  useEffect(() => {
    if (!job || !hasContext) return undefined;
    const controller = new AbortController();
    // The timer lets the progress view draw before a file is unpacked.
    const timer = setTimeout(() => void runJob(job, controller.signal));
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [job, hasContext]);

  function startJob(origin: ListOrigin, loadReader: ImportJob['loadReader']): void {
    onStart();
    setProgress(0);
    setJob({ origin, loadReader });
  }

  async function importFile(): Promise<void> {
    await waitForModalDismissal();
    const document = await files
      .pickDocument(LIST_FILE_MIME_TYPES)
      .catch(() => onRefuse('unreadable_file'));
    if (!document) return;
    startJob('file', async () => {
      const fileSheets = await readListFile(document);
      const [firstSheet, secondSheet] = fileSheets;
      if (!firstSheet) throw new ImportError('no_rows', `${document.name} has no filled sheet`);
      if (secondSheet) setSheets(fileSheets);
      return secondSheet ? null : firstSheet.reader;
    });
  }

  return {
    progress: job && progress,
    sheets,
    importClipboard: () => startJob('clipboard', readClipboard),
    importText: (text) => startJob('typed', () => Promise.resolve(text).then(createTextReader)),
    importFile,
    importSheet: ({ reader }) => startJob('file', () => Promise.resolve(reader)),
    cancelImport: () => {
      setJob(null);
      setSheets([]);
    },
  };
}
