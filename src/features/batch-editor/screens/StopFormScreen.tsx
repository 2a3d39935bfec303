import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useVendor } from '@/hooks/useVendor';

import { DraftGoneView } from '../components/DraftGoneView';
import { StopForm } from '../components/StopForm';
import { useRouteDraft } from '../hooks/useRouteDraft';

export function StopFormScreen(): ReactElement | null {
  const params = useLocalSearchParams<{ stopId?: string }>();
  const { draft, lastDraft } = useRouteDraft();
  const vendor = useVendor();
  // A new `key` remounts the form, which resets its values, its focus and its scroll position.
  const [instance, setInstance] = useState({ key: 0, stopId: params.stopId });
  if (!vendor) return null;
  if (!draft) return <DraftGoneView batchId={lastDraft?.batchId} />;

  function restartForm(stopId?: string): void {
    setInstance({ key: instance.key + 1, stopId });
    router.setParams({ stopId });
  }

  return (
    <StopForm
      key={instance.key}
      draft={draft}
      cityId={vendor.cityId}
      stopId={instance.stopId}
      onRestart={restartForm}
    />
  );
}
