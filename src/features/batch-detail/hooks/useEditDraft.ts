import { router } from 'expo-router';
import { useState } from 'react';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useToast } from '@/hooks/useToast';
import { api, type Batch } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import { openServerDraft } from '@/store/sync';

/** Downloads the draft if this phone does not have it, and opens the editor. */
export function useEditDraft(batch: Batch): { editDraft: () => Promise<void>; isOpening: boolean } {
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const { showToast } = useToast();
  const [isOpening, setIsOpening] = useState(false);

  async function editDraft(): Promise<void> {
    setIsOpening(true);
    try {
      router.replace(`/drafts/${await dispatch(openServerDraft(batch))}`);
    } catch (error) {
      showToast({ message: getErrorMessage(error) });
      dispatch(api.util.invalidateTags([{ type: 'Batch', id: batch.id }]));
    }
    setIsOpening(false);
  }

  return { editDraft, isOpening };
}
