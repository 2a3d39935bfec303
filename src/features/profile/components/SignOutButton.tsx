import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, waitForModalDismissal } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { signOut } from '@/store/session';
import { selectUnsyncedDraftCount } from '@/store/slices/drafts';

export function SignOutButton({ variant }: { variant: 'secondary' | 'link' }): ReactElement {
  const { t } = useTranslation('profile');
  const dispatch = useAppDispatch();
  const unsyncedCount = useAppSelector(selectUnsyncedDraftCount);
  const [isAsking, setIsAsking] = useState(false);
  const losesDrafts = unsyncedCount > 0;

  async function confirmSignOut(): Promise<void> {
    setIsAsking(false);
    await waitForModalDismissal();
    dispatch(signOut());
  }

  return (
    <>
      <Button
        variant={variant}
        size="small"
        icon={variant === 'link' ? undefined : 'log-out-outline'}
        label={t('signOut.action')}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmSheet
        visible={isAsking}
        icon={losesDrafts ? 'cloud-offline' : 'log-out'}
        tone={losesDrafts ? 'danger' : 'neutral'}
        title={
          losesDrafts ? t('signOut.unsyncedTitle', { count: unsyncedCount }) : t('signOut.title')
        }
        message={t(losesDrafts ? 'signOut.unsyncedMessage' : 'signOut.message')}
        confirmLabel={t(losesDrafts ? 'signOut.unsyncedConfirm' : 'signOut.confirm')}
        cancelLabel={t('signOut.cancel')}
        onConfirm={() => void confirmSignOut()}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
