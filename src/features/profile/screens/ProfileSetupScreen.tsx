import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScrollView, Header, Screen } from '@/components/layout';
import { Button, Card, EmptyView, ErrorView, Stepper, Text } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useListCitiesQuery, type City } from '@/store/api';

import { ProfileFields } from '../components/ProfileFields';
import { ProfileFormSkeleton } from '../components/ProfileFormSkeleton';
import { SaveProfileBar } from '../components/SaveProfileBar';
import { SignOutButton } from '../components/SignOutButton';
import { useSaveProfile } from '../hooks/useSaveProfile';
import { EMPTY_PROFILE_VALUES, type ProfileValues } from '../profileValues';

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const getErrorMessage = useErrorMessage();
  const { data, isError, error, isFetching, refetch } = useListCitiesQuery();

  function renderContent(): ReactElement {
    if (data?.items.length) return <SetupForm cities={data.items} />;
    const onRetry = (): void => void refetch();
    if (data) {
      return (
        <EmptyView
          title={t('form.noCitiesTitle')}
          message={t('form.noCitiesMessage')}
          action={{ label: t('form.noCitiesAction'), loading: isFetching, onPress: onRetry }}
        />
      );
    }
    if (!isError) return <ProfileFormSkeleton />;
    return <ErrorView message={getErrorMessage(error)} retrying={isFetching} onRetry={onRetry} />;
  }

  return (
    <Screen>
      <Header variant="root" title={t('setup.title')} trailing={<SignOutButton variant="link" />} />
      {renderContent()}
    </Screen>
  );
}

/** The root layout leaves this screen once the vendor exists. */
function SetupForm({ cities }: { cities: City[] }): ReactElement {
  const { t } = useTranslation('profile');
  const router = useRouter();
  const form = useForm<ProfileValues>({ defaultValues: EMPTY_PROFILE_VALUES });
  const { saveProfile, isSaving, isSaved } = useSaveProfile(form);

  return (
    <>
      <FormScrollView>
        <Text color="textSecondary">{t('setup.message')}</Text>
        <Card variant="tinted">
          <Stepper
            steps={[
              { label: t('setup.steps.account'), state: 'done' },
              { label: t('setup.steps.profile'), state: 'current' },
              { label: t('setup.steps.review'), state: 'upcoming' },
              { label: t('setup.steps.approved'), state: 'upcoming' },
            ]}
          />
        </Card>
        <ProfileFields form={form} cities={cities} />
        <Button
          variant="link"
          label={t('setup.deleteAccount')}
          onPress={() => router.navigate('/profile-setup/delete-account')}
        />
      </FormScrollView>
      <SaveProfileBar
        control={form.control}
        label={t('setup.action')}
        isSaving={isSaving || isSaved}
        onPress={() => void form.handleSubmit(saveProfile)()}
      />
    </>
  );
}
