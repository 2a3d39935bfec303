import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { RefreshFailureNotice } from '@/components/business/RefreshFailureNotice';
import { Header, Screen } from '@/components/layout';
import { Button, ListItem } from '@/components/ui';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useGetVendorQuery } from '@/store/api';
import { useAppSelector } from '@/store/hooks';
import { selectAppearance } from '@/store/slices/preferencesSlice';

import { ListSection } from '../components/ListSection';
import { ProfileSummary } from '../components/ProfileSummary';
import { SettingsPage } from '../components/SettingsPage';
import { SignOutButton } from '../components/SignOutButton';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const router = useRouter();
  const appearance = useAppSelector(selectAppearance);
  const { data: vendor, isError, refetch } = useGetVendorQuery();
  const refreshProps = usePullToRefresh(refetch);

  return (
    <Screen hasTabBar>
      <Header
        variant="root"
        title={t('title')}
        trailing={
          vendor && (
            <Button
              variant="link"
              label={t('edit')}
              onPress={() => router.navigate('/profile/edit')}
            />
          )
        }
      />
      <SettingsPage refreshControl={<RefreshControl {...refreshProps} />}>
        {isError && <RefreshFailureNotice onRetry={() => void refetch()} />}
        {vendor && <ProfileSummary vendor={vendor} />}
        <ListSection title={t('sections.app')}>
          <ListItem
            icon="moon-outline"
            title={t('appearance.title')}
            value={t(`appearance.${appearance}`)}
            onPress={() => router.navigate('/account/appearance')}
          />
          <ListItem
            icon="lock-closed-outline"
            title={t('privacy.title')}
            onPress={() => router.navigate('/account/privacy')}
          />
          <ListItem
            icon="information-circle-outline"
            title={t('about.title')}
            onPress={() => router.navigate('/account/about')}
          />
        </ListSection>
        <SignOutButton variant="secondary" />
      </SettingsPage>
    </Screen>
  );
}
