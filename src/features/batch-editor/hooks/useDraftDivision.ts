import * as Haptics from 'expo-haptics';
import { useRef, useState } from 'react';

import { useGoBack } from '@/hooks/useGoBack';
import { useAppDispatch } from '@/store/hooks';
import { draftActions, type Draft, type DraftStop } from '@/store/slices/drafts';

interface DraftDivision {
  /** The draft to show. It stays undivided while the screen slides away. */
  draft: Draft;
  /** Moves each group to a new draft and goes back. Returns the new drafts, or null on a repeat. */
  moveGroups: (groups: readonly (readonly DraftStop[])[]) => Draft[] | null;
}

export function useDraftDivision(source: Draft): DraftDivision {
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const [undividedDraft, setUndividedDraft] = useState<Draft | null>(null);
  const isDivided = useRef(false);

  return {
    draft: undividedDraft ?? source,
    moveGroups(groups) {
      if (isDivided.current) return null;
      isDivided.current = true;
      setUndividedDraft(source);
      const { payload } = dispatch(draftActions.moveStopsToNewDrafts({ source, groups }));
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      goBack();
      return payload.newDrafts;
    },
  };
}
