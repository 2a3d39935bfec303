import { useEffect, useState } from 'react';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToast } from '@/hooks/useToast';
import { api } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import { refreshDraft } from '@/store/sync';

export interface DraftRefresh {
  isRefreshing: boolean;
  /** Syncs the draft and reloads the zones and the tariff. A failure shows as a toast. */
  refresh: () => Promise<void>;
}

/** Also takes over another phone's edits when the editor opens. */
export function useDraftRefresh(draftId: string): DraftRefresh {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const { showToast } = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  useEffect(() => {
    if (isOnline) void dispatch(refreshDraft(draftId));
  }, [dispatch, draftId, isOnline]);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    dispatch(api.util.invalidateTags(['ServiceArea']));
    const outcome = await dispatch(refreshDraft(draftId));
    setIsRefreshing(false);
    if (outcome.status === 'failed') showToast({ message: getErrorMessage(outcome.error) });
  }

  return { isRefreshing, refresh };
}
