import { ROAD_DISTANCE_FACTOR } from '@domain/pricing';
import * as Haptics from 'expo-haptics';
import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/hooks/useToast';
import { useAppStore } from '@/store/hooks';
import { draftActions, selectDraft, type Draft, type DraftStop } from '@/store/slices/drafts';
import { formatDistance } from '@/utils/format';

import { calculatePathDistanceKm, optimizeStopOrder } from '../routing';

/** A smaller saving would be shown as "0.0 km". */
const MIN_SHOWN_SAVING_KM = 0.05;

interface BestOrder {
  isOptimizing: boolean;
  applyBestOrder: () => Promise<void>;
}

export function useBestOrder({ id: draftId, pickup, stops }: Draft): BestOrder {
  const { t } = useTranslation(['editor', 'common']);
  const store = useAppStore();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const [isOptimizing, setIsOptimizing] = useState(false);

  function setOrder(orderedStops: readonly DraftStop[]): void {
    const stopIds = orderedStops.map(({ id }) => id);
    store.dispatch(draftActions.reorderStops({ draftId, stopIds }));
  }

  function describeSaving(orderedStops: readonly DraftStop[]): string {
    const straightLineSavingKm =
      calculatePathDistanceKm(pickup, stops) - calculatePathDistanceKm(pickup, orderedStops);
    const savingKm = straightLineSavingKm * ROAD_DISTANCE_FACTOR;
    return savingKm < MIN_SHOWN_SAVING_KM
      ? t('bestOrder.savedSlightly')
      : t('bestOrder.saved', { distance: formatDistance(savingKm) });
  }

  async function applyBestOrder(): Promise<void> {
    setIsOptimizing(true);
    const orderedStops = await optimizeStopOrder(pickup, stops);
    setIsOptimizing(false);
    if (!navigation.isFocused()) return;

    // The editor stays usable during the search, and its result fits only the searched route.
    const latestDraft = selectDraft(store.getState(), draftId);
    if (latestDraft?.stops !== stops || latestDraft.pickup !== pickup) {
      showToast({ message: t('bestOrder.outdated') });
    } else if (orderedStops.every((stop, index) => stop === stops[index])) {
      showToast({ message: t('bestOrder.unchanged') });
    } else {
      setOrder(orderedStops);
      void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
      showToast({
        message: describeSaving(orderedStops),
        action: { label: t('common:undo'), onPress: () => setOrder(stops) },
      });
    }
  }

  return { isOptimizing, applyBestOrder };
}
