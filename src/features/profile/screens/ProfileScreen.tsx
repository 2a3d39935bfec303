import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { Header, Screen } from '@/components/layout';
import { Button, ErrorView, ListItem } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useGetVendorQuery } from '@/store/api';
import { useAppSelector } from '@/store/hooks';
import { selectAppearance } from '@/store/slices/preferencesSlice';

import { ListSection } from '../components/ListSection';
import { ProfileSummarySkeleton } from '../components/ProfileSkeletons';
import { ProfileSummary } from '../components/ProfileSummary';
import { SettingsPage } from '../components/SettingsPage';
import { SignOutButton } from '../components/SignOutButton';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const router = useRouter();
  const getErrorMessage = useErrorMessage();
  const appearance = useAppSelector(selectAppearance);
  const { data: vendor, isError, error, refetch } = useGetVendorQuery();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshVendor(): Promise<void> {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return (
    <Screen hasTabBar>
      <Header
        variant="root"
        title={t('title')}
        trailing={
          vendor && (
            <Button variant="link" label={t('edit')} onPress={() => router.push('/profile/edit')} />
          )
        }
      />
      <SettingsPage
        refreshControl={
          <RefreshControl refreshing={isRefreshing} onRefresh={() => void refreshVendor()} />
        }
      >
        {vendor && <ProfileSummary vendor={vendor} />}
        {!vendor && !isError && <ProfileSummarySkeleton />}
        {!vendor && isError && (
          <ErrorView message={getErrorMessage(error)} onRetry={() => void refetch()} />
        )}
        <ListSection title={t('sections.app')}>
          <ListItem
            icon="moon-outline"
            title={t('appearance.title')}
            value={t(`appearance.${appearance}`)}
            onPress={() => router.push('/account/appearance')}
          />
          <ListItem
            icon="lock-closed-outline"
            title={t('privacy.title')}
            onPress={() => router.push('/account/privacy')}
          />
          <ListItem
            icon="information-circle-outline"
            title={t('about.title')}
            onPress={() => router.push('/account/about')}
          />
        </ListSection>
        <SignOutButton variant="secondary" />
      </SettingsPage>
    </Screen>
  );
}
