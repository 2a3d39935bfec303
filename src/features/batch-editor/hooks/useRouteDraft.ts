import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useAppSelector } from '@/store/hooks';
import { selectDraft, type Draft } from '@/store/slices/drafts';

interface RouteDraft {
  /** Undefined once the draft is submitted or deleted. */
  draft: Draft | undefined;
  /** The draft as this screen last saw it. */
  lastDraft: Draft | undefined;
}

export function useRouteDraft(): RouteDraft {
  const { draftId } = useLocalSearchParams<{ draftId: string }>();
  const draft = useAppSelector((state) => selectDraft(state, draftId));
  const [lastDraft, setLastDraft] = useState(draft);
  if (draft && draft !== lastDraft) setLastDraft(draft);
  return { draft, lastDraft: draft ?? lastDraft };
}
