import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useToast } from '@/hooks/useToast';
import { useServices } from '@/providers/ServicesProvider';
import { useDeleteVendorPhotoMutation, useSaveVendorPhotoMutation } from '@/store/api';

import { pickPhoto } from '../pickPhoto';

interface ShopfrontPhotoActions {
  choosePhoto: () => Promise<void>;
  removePhoto: () => Promise<void>;
  pendingAction: 'choose' | 'remove' | null;
  errorMessage: string | null;
}

export function useShopfrontPhoto(): ShopfrontPhotoActions {
  const { t } = useTranslation('profile');
  const { files } = useServices();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const [saveVendorPhoto] = useSaveVendorPhotoMutation();
  const [deleteVendorPhoto] = useDeleteVendorPhotoMutation();
  const [pendingAction, setPendingAction] = useState<ShopfrontPhotoActions['pendingAction']>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function reportResult({ error }: { error?: unknown }, successMessage: string): void {
    if (error) setErrorMessage(getErrorMessage(error));
    else showToast({ message: successMessage });
  }

  async function choosePhoto(): Promise<void> {
    setErrorMessage(null);
    setPendingAction('choose');
    try {
      const file = await pickPhoto();
      if (!file) return;
      const photo = await files.toUploadPart(file);
      reportResult(await saveVendorPhoto({ body: { photo } }), t('photo.saved'));
    } catch {
      setErrorMessage(t('photo.unreadable'));
    } finally {
      setPendingAction(null);
    }
  }

  async function removePhoto(): Promise<void> {
    setErrorMessage(null);
    setPendingAction('remove');
    reportResult(await deleteVendorPhoto(), t('photo.removed'));
    setPendingAction(null);
  }

  return { choosePhoto, removePhoto, pendingAction, errorMessage };
}
