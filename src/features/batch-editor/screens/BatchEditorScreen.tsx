import type { ReactElement } from 'react';

import { usePlaceIndex } from '@/features/locations';
import { useVendor } from '@/hooks/useVendor';

import { BatchEditor } from '../components/BatchEditor';
import { DraftGoneView } from '../components/DraftGoneView';
import { useRouteDraft } from '../hooks/useRouteDraft';

/** Puts the city's places on the phone before they are needed, without re-rendering the editor. */
function PlaceIndexLoader({ cityId }: { cityId: string }): null {
  usePlaceIndex(cityId);
  return null;
}

export function BatchEditorScreen(): ReactElement | null {
  const { draft, lastDraft } = useRouteDraft();
  const vendor = useVendor();
  if (!vendor) return null;
  if (!lastDraft) return <DraftGoneView batchId={undefined} />;

  return (
    <>
      <BatchEditor key={lastDraft.id} draft={lastDraft} isGone={!draft} vendor={vendor} />
      <PlaceIndexLoader cityId={vendor.cityId} />
    </>
  );
}
