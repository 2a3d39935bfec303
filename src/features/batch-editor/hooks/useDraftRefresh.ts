import { useEffect } from 'react';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToast } from '@/hooks/useToast';
import { api } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import { refreshDraft } from '@/store/sync';

/**
 * Takes over another phone's edits when the editor opens. The returned function does so again,
 * reloads the zones and the tariff, and shows a failure as a toast.
 */
export function useDraftRefresh(draftId: string): () => Promise<void> {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const { showToast } = useToast();

  useEffect(() => {
    if (isOnline) void dispatch(refreshDraft(draftId));
  }, [dispatch, draftId, isOnline]);

  return async () => {
    dispatch(api.util.invalidateTags(['ServiceArea']));
    const outcome = await dispatch(refreshDraft(draftId));
    if (outcome.status === 'failed') showToast({ message: getErrorMessage(outcome.error) });
  };
}
