import { createSelector } from '@reduxjs/toolkit';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useAppStore } from '@/store/hooks';
import { selectListedDrafts, selectLocalBatchIds, type Draft } from '@/store/slices/drafts';

interface LocalDrafts {
  drafts: Draft[];
  localBatchIds: Set<string>;
}

const selectLocalDrafts = createSelector(
  [selectListedDrafts, selectLocalBatchIds],
  (drafts, localBatchIds): LocalDrafts => ({ drafts, localBatchIds }),
);

/**
 * Follows the store only while the screen is focused. The tabs stay mounted behind the editor,
 * where each edit and each step of its sync would reprice the draft and render their lists.
 */
export function useLocalDrafts(): LocalDrafts {
  const store = useAppStore();
  const [localDrafts, setLocalDrafts] = useState(() => selectLocalDrafts(store.getState()));

  useFocusEffect(
    useCallback(() => {
      const readDrafts = (): void => setLocalDrafts(selectLocalDrafts(store.getState()));
      readDrafts();
      return store.subscribe(readDrafts);
    }, [store]),
  );
  return localDrafts;
}
