import * as Haptics from 'expo-haptics';
import { useNavigation } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useToast } from '@/hooks/useToast';
import type { Batch } from '@/store/api';
import { useAppStore } from '@/store/hooks';
import { hasLocalOnlyWork, selectStopForms, type Draft } from '@/store/slices/drafts';
import { submitDraft } from '@/store/sync';

import { findStopsWithProblem, type DraftProblems } from '../draftProblems';
import { replaceWithHeroPicker } from '../draftRoutes';

export type SubmitConfirmation =
  | { kind: 'unfinishedWork'; totalCost: number }
  | { kind: 'priceChanged'; totalCost: number; previousTotalCost: number };

export interface SubmitFlow {
  /** Stays true after a success, until the next screen replaces the editor. */
  isSubmitting: boolean;
  /** Cleared by the next edit or attempt. */
  error: string | undefined;
  confirmation: SubmitConfirmation | null;
  /** Validates, asks if unfinished work would stay behind, then submits at `totalCost`. */
  requestSubmit: (totalCost: number) => void;
  /** Submits at the total that `confirmation` shows. */
  confirmSubmit: () => void;
  cancelSubmit: () => void;
}

export function useSubmitFlow(draft: Draft, problems: DraftProblems): SubmitFlow {
  const { t } = useTranslation('editor');
  const store = useAppStore();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { showToast, hideToast } = useToast();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [confirmation, setConfirmation] = useState<SubmitConfirmation | null>(null);
  const [failure, setFailure] = useState<{ message: string; revision: number } | null>(null);
  // A second tap can arrive before the render that disables the button.
  const isRequestRunning = useRef(false);

  function showFailure(message: string): void {
    setFailure({ message, revision: draft.revision });
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
  }

  function getValidationError(): string | null {
    if (draft.stops.length === 0) return t('submit.errors.empty');
    if (problems.pickup === 'outsideArea') return t('submit.errors.pickupOutsideArea');
    const [stop] = findStopsWithProblem(draft.stops, problems, 'outsideArea');
    return stop ? t('submit.errors.stopOutsideArea', { number: stop.number }) : null;
  }

  function finishSubmit(batch: Batch, hasRemainder: boolean): void {
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    const isEditorOpen = navigation.isFocused();
    if (hasRemainder) showToast({ message: t('submit.doneWithRemainder') });
    else if (!isEditorOpen)
      showToast({ message: t('submit.done', { reference: batch.reference }) });
    if (isEditorOpen) replaceWithHeroPicker(batch.id);
  }

  async function submitAtTotal(totalCost: number): Promise<void> {
    if (isRequestRunning.current) return;
    isRequestRunning.current = true;
    // An Undo that is still on offer would edit the draft during the request.
    hideToast();
    setConfirmation(null);
    setFailure(null);
    setIsSubmitting(true);

    const outcome = await store.dispatch(submitDraft(draft.id, totalCost));
    if (outcome.status === 'submitted') {
      finishSubmit(outcome.batch, outcome.remainderDraftId !== null);
      return;
    }

    isRequestRunning.current = false;
    setIsSubmitting(false);
    if (!navigation.isFocused()) {
      showToast({ message: t('submit.unconfirmed') });
    } else if (outcome.status === 'price_changed') {
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
      setConfirmation({
        kind: 'priceChanged',
        totalCost: outcome.totalCost,
        previousTotalCost: totalCost,
      });
    } else if (outcome.status === 'failed' || outcome.status === 'rejected') {
      showFailure(getErrorMessage(outcome.error));
    }
  }

  return {
    isSubmitting,
    error: failure?.revision === draft.revision ? failure.message : undefined,
    confirmation,
    requestSubmit(totalCost) {
      const validationError = getValidationError();
      if (validationError) showFailure(validationError);
      else if (hasLocalOnlyWork(draft, selectStopForms(store.getState(), draft.id))) {
        setConfirmation({ kind: 'unfinishedWork', totalCost });
      } else void submitAtTotal(totalCost);
    },
    confirmSubmit() {
      if (confirmation) void submitAtTotal(confirmation.totalCost);
    },
    cancelSubmit: () => setConfirmation(null),
  };
}
