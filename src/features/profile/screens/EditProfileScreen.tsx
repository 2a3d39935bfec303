import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApprovalNotice } from '@/components/business/ApprovalNotice';
import { FormScrollView, Header, Screen } from '@/components/layout';
import { ConfirmSheet, DiscardSheet, Notice } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useGoBack } from '@/hooks/useGoBack';
import { useToast } from '@/hooks/useToast';
import { useVendor } from '@/hooks/useVendor';
import { useListCitiesQuery, type Vendor } from '@/store/api';

import { ProfileFields } from '../components/ProfileFields';
import { SaveProfileBar } from '../components/SaveProfileBar';
import { useSaveProfile } from '../hooks/useSaveProfile';
import {
  requiresReview,
  toProfileValues,
  toVendorInput,
  type ProfileValues,
} from '../profileValues';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const vendor = useVendor();

  return (
    <Screen>
      <Header title={t('editing.title')} />
      {vendor && <EditForm vendor={vendor} />}
    </Screen>
  );
}

function EditForm({ vendor }: { vendor: Vendor }): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { field } = useLocalSearchParams<{ field?: keyof ProfileValues }>();
  const goBack = useGoBack();
  const { showToast } = useToast();
  const citiesQuery = useListCitiesQuery();
  const form = useForm<ProfileValues>({ defaultValues: toProfileValues(vendor) });
  const { saveProfile, isSaving, isSaved } = useSaveProfile(form);
  const discardGuard = useDiscardGuard(form.formState.isDirty && !isSaved);
  const [isConfirmingReview, setIsConfirmingReview] = useState(false);
  const isRejected = vendor.approvalStatus === 'rejected';

  // The vendor's own city stays selectable when it is no longer listed, or the list has not loaded.
  const otherCities = citiesQuery.data?.items.filter(({ id }) => id !== vendor.cityId) ?? [];
  const cities = [{ id: vendor.cityId, name: vendor.cityName }, ...otherCities];

  // Leaving waits for the render in which the discard guard is off.
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved, goBack]);

  async function saveChanges(): Promise<void> {
    setIsConfirmingReview(false);
    const savedVendor = await saveProfile();
    if (!savedVendor) return;
    const isSentForReview =
      vendor.approvalStatus !== 'pending' && savedVendor.approvalStatus === 'pending';
    showToast({ message: t(isSentForReview ? 'editing.sentForReview' : 'editing.saved') });
  }

  async function submitValues(values: ProfileValues): Promise<void> {
    if (requiresReview(vendor, toVendorInput(values))) setIsConfirmingReview(true);
    else await saveChanges();
  }

  return (
    <>
      <FormScrollView>
        {isRejected && <ApprovalNotice vendor={vendor} hasAction={false} />}
        <ProfileFields form={form} cities={cities} initialField={field} />
        {citiesQuery.isError && !citiesQuery.data && (
          <Notice
            tone="neutral"
            message={t('editing.citiesFailed')}
            action={{ label: t('common:retry'), onPress: () => void citiesQuery.refetch() }}
          />
        )}
      </FormScrollView>
      <SaveProfileBar
        control={form.control}
        label={t(isRejected ? 'editing.resubmitAction' : 'editing.action')}
        isSaving={isSaving || isSaved}
        onPress={() => void form.handleSubmit(submitValues)()}
      />
      <ConfirmSheet
        visible={isConfirmingReview}
        icon="hourglass"
        title={t('editing.reviewTitle')}
        message={t('editing.reviewMessage')}
        confirmLabel={t('editing.resubmitAction')}
        cancelLabel={t('editing.keepEditing')}
        onConfirm={() => void saveChanges()}
        onCancel={() => setIsConfirmingReview(false)}
      />
      <DiscardSheet
        visible={discardGuard.isAsking}
        onConfirm={discardGuard.confirmDiscard}
        onCancel={discardGuard.cancelDiscard}
      />
    </>
  );
}
