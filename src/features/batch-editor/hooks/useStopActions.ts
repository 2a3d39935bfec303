import * as Haptics from 'expo-haptics';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useToast } from '@/hooks/useToast';
import { useAppStore } from '@/store/hooks';
import { draftActions, selectDraft, type DraftStop } from '@/store/slices/drafts';

import { listStopMoves } from '../stopMoves';

export interface StopActions {
  /** Removes the stop and offers Undo. */
  removeStop: (stopId: string) => void;
  moveStop: (fromIndex: number, toIndex: number) => void;
  /** Applies the move of that name among the stop's `listStopMoves`, if it has one. */
  applyMove: (index: number, moveName: string) => void;
}

/** The functions read the store when called, so their identity survives edits of the draft. */
export function useStopActions(draftId: string): StopActions {
  const { t } = useTranslation(['editor', 'common']);
  const store = useAppStore();
  const { showToast } = useToast();

  return useMemo(() => {
    function getEditableStops(): DraftStop[] {
      const draft = selectDraft(store.getState(), draftId);
      // A drop or a swipe ends after its animation, by when Submit may have locked the draft.
      return draft && !draft.pendingSubmit ? draft.stops : [];
    }

    const actions: StopActions = {
      removeStop(stopId) {
        const index = getEditableStops().findIndex(({ id }) => id === stopId);
        const stop = getEditableStops()[index];
        if (!stop) return;
        store.dispatch(draftActions.removeStops({ draftId, stopIds: [stopId] }));
        showToast({
          message: t('stop.removed', { name: stop.recipientName }),
          action: {
            label: t('common:undo'),
            onPress: () => store.dispatch(draftActions.restoreStop({ draftId, stop, index })),
          },
        });
      },

      moveStop(fromIndex, toIndex) {
        const stop = getEditableStops()[fromIndex];
        if (!stop) return;
        store.dispatch(draftActions.moveStop({ draftId, fromIndex, toIndex }));
        void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
        AccessibilityInfo.announceForAccessibility(
          t('stop.moved', { name: stop.recipientName, number: toIndex + 1 }),
        );
      },
      applyMove(index, moveName) {
        const moves = listStopMoves(index, getEditableStops().length);
        const move = moves.find(({ name }) => name === moveName);
        if (move) actions.moveStop(index, move.toIndex);
      },
    };
    return actions;
  }, [draftId, showToast, store, t]);
}
