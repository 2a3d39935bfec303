import type { Period } from '@/features/batches';
import { useGetDashboardQuery, type Batch, type Dashboard } from '@/store/api';
import { isOnDate } from '@/utils/dates';

export interface DashboardState {
  /** Undefined until there are figures that hold for the period. */
  figures: Dashboard | undefined;
  /** True when `figures` are all-time figures that were saved on an earlier day. */
  isFromEarlierDay: boolean;
  recentBatches: Batch[];
  /** The last request's error, until another request starts. */
  error: unknown;
  refetch: () => PromiseLike<unknown>;
}

function isUnfinished({ status }: Batch): boolean {
  return status !== 'completed' && status !== 'cancelled';
}

export function useDashboard(period: Period, today: string): DashboardState {
  // Only these fields are selected, so that a refetch that changes nothing renders nothing.
  const { data, currentData, isReceivedToday, error, refetch } = useGetDashboardQuery(
    { period },
    {
      selectFromResult: (result) => ({
        data: result.data,
        currentData: result.currentData,
        isReceivedToday: isOnDate(result.fulfilledTimeStamp ?? 0, today),
        error: result.isError ? result.error : undefined,
      }),
    },
  );

  // A response received today is current even if the phone's date differs from the server's.
  const isCurrent = currentData?.date === today || isReceivedToday;
  const figures = isCurrent || period === 'all' ? currentData : undefined;

  return {
    figures,
    isFromEarlierDay: figures !== undefined && !isCurrent,
    // Unfinished batches belong to every period, so any earlier response can supply them.
    recentBatches: figures?.recentBatches ?? data?.recentBatches.filter(isUnfinished) ?? [],
    error,
    refetch,
  };
}
