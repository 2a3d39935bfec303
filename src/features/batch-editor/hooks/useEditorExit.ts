import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '@/hooks/useGoBack';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToast } from '@/hooks/useToast';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { draftActions, selectHasStorageError } from '@/store/slices/drafts';
import { discardDraftIfBlank, syncDraft } from '@/store/sync';

interface EditorExit {
  isLeaving: boolean;
  saveAndLeave: () => Promise<void>;
  deleteAndLeave: () => void;
}

/** The ways out of the editor other than Submit. Leaving in any way discards a blank draft. */
export function useEditorExit(draftId: string): EditorExit {
  const { t } = useTranslation('editor');
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const isOnline = useIsOnline();
  const hasStorageError = useAppSelector(selectHasStorageError);
  const { showToast } = useToast();
  const [isLeaving, setIsLeaving] = useState(false);

  useEffect(() => () => dispatch(discardDraftIfBlank(draftId)), [dispatch, draftId]);

  async function saveAndLeave(): Promise<void> {
    setIsLeaving(true);
    dispatch(draftActions.keepDraft({ draftId }));
    const outcome = dispatch(syncDraft(draftId));
    // The phone's copy is normally enough. Without it, only the server's answer means "saved".
    if (hasStorageError && (await outcome).status !== 'synced') {
      setIsLeaving(false);
      showToast({ message: t('saved.failed') });
      return;
    }
    showToast({ message: t(isOnline ? 'saved.online' : 'saved.offline') });
    goBack();
  }

  function deleteAndLeave(): void {
    setIsLeaving(true);
    dispatch(draftActions.deleteDraft({ draftId }));
    showToast({ message: t('deleteDraft.done') });
    goBack();
  }

  return { isLeaving, saveAndLeave, deleteAndLeave };
}
