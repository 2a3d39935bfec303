import { useStartDraft } from '@/hooks/useStartDraft';
import { useVendor } from '@/hooks/useVendor';
import type { Batch, Stop } from '@/store/api';
import { getPickup } from '@/store/slices/drafts';

import { copyStops } from '../stopCopies';

/** Returns a function that opens a new draft with the pickup and note of `batch`. */
export function useCopyBatch(batch: Batch): (stops: readonly Stop[], keepsCod: boolean) => void {
  const startDraft = useStartDraft();
  // After a move to another city the old pickup is invalid, so the profile's is used.
  const isSameCity = useVendor()?.cityId === batch.cityId;
  return (stops, keepsCod) =>
    startDraft({
      ...(isSameCity && { pickup: getPickup(batch) }),
      note: batch.note ?? '',
      stops: copyStops(stops, keepsCod),
    });
}
