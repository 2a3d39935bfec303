import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { toApiError, useSaveVendorMutation, type Vendor } from '@/store/api';

import { toVendorInput, type ProfileValues } from '../profileValues';

interface ProfileSaver {
  /** Resolves to null after a failure, which it shows in the form. */
  saveProfile: () => Promise<Vendor | null>;
  isSaving: boolean;
  isSaved: boolean;
}

export function useSaveProfile(form: UseFormReturn<ProfileValues>): ProfileSaver {
  const { t } = useTranslation('profile');
  const getErrorMessage = useErrorMessage();
  const [saveVendor, { isLoading, isSuccess }] = useSaveVendorMutation();

  async function saveProfile(): Promise<Vendor | null> {
    const { data, error } = await saveVendor({ vendorInput: toVendorInput(form.getValues()) });
    if (data) return data;

    const fieldErrors = toApiError(error).problem?.errors ?? [];
    if (fieldErrors.some(({ code }) => code === 'outside_service_area')) {
      form.setError('pickup', { message: t('form.pickupOutsideArea') });
    }
    form.setError('root', { message: getErrorMessage(error) });
    return null;
  }

  return { saveProfile, isSaving: isLoading, isSaved: isSuccess };
}
