import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useToast } from '@/hooks/useToast';
import { useServices } from '@/providers/ServicesProvider';
import { api } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';

import type { DateRange } from '../dateRanges';

const { downloadStopsCsv } = api.injectEndpoints({
  endpoints: (build) => ({
    downloadStopsCsv: build.mutation<ArrayBuffer, DateRange>({
      // Decoding the response as text would drop the byte order mark that Excel needs.
      query: (range) => ({ url: '/reports/stops.csv', params: range, responseType: 'arraybuffer' }),
    }),
  }),
}).endpoints;

interface StopExport {
  isExporting: boolean;
  exportStops: (range: DateRange) => Promise<void>;
}

export function useStopExport(): StopExport {
  const { t } = useTranslation('reports');
  const dispatch = useAppDispatch();
  const { sharing } = useServices();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const [isExporting, setIsExporting] = useState(false);
  const abortDownload = useRef<() => void>(undefined);

  // The share sheet must not open over a later screen.
  useEffect(() => () => abortDownload.current?.(), []);

  async function shareCsv({ from, to }: DateRange, csv: ArrayBuffer): Promise<void> {
    const name = from === to ? `soma-stops-${from}.csv` : `soma-stops-${from}-to-${to}.csv`;
    try {
      await sharing.shareFile({ name, mimeType: 'text/csv', bytes: new Uint8Array(csv) });
    } catch {
      showToast({ message: t('export.shareFailed') });
    }
  }

  async function exportStops(range: DateRange): Promise<void> {
    let isAborted = false;
    // An untracked mutation leaves its response out of the store.
    const download = dispatch(downloadStopsCsv.initiate(range, { track: false }));
    abortDownload.current = () => {
      isAborted = true;
      download.abort();
    };

    setIsExporting(true);
    const { data, error } = await download;
    if (isAborted) return;
    if (data) await shareCsv(range, data);
    else showToast({ message: getErrorMessage(error) });
    setIsExporting(false);
  }

  return { isExporting, exportStops };
}
