import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Header, Screen } from '@/components/layout';
import { Card, ListItem } from '@/components/ui';
import { config } from '@/config';
import { spacing } from '@/design-system';
import { useVendor } from '@/hooks/useVendor';
import { formatDate } from '@/utils/dates';

import { ListSection } from '../components/ListSection';
import { PrivacyPolicyItem } from '../components/PrivacyPolicyItem';
import { SettingsPage } from '../components/SettingsPage';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const router = useRouter();
  const vendor = useVendor();
  const { privacyPolicyUrl } = config;

  return (
    <Screen>
      <Header title={t('privacy.title')} />
      <SettingsPage>
        {vendor && (
          <ListSection title={t('privacy.account')}>
            <ListItem icon="mail-outline" title={t('privacy.email')} subtitle={vendor.email} />
            <ListItem
              icon="calendar-outline"
              title={t('privacy.memberSince')}
              subtitle={formatDate(vendor.createdAt)}
            />
          </ListSection>
        )}
        <ListSection title={t('privacy.dataTitle')}>
          <ListItem
            icon="location-outline"
            title={t('privacy.locationTitle')}
            subtitle={t('privacy.locationDetail')}
          />
          <ListItem
            icon="bicycle-outline"
            title={t('privacy.sharingTitle')}
            subtitle={t('privacy.sharingDetail')}
          />
          <ListItem
            icon="phone-portrait-outline"
            title={t('privacy.draftsTitle')}
            subtitle={t('privacy.draftsDetail')}
          />
          {privacyPolicyUrl ? <PrivacyPolicyItem url={privacyPolicyUrl} /> : null}
        </ListSection>
        <Card style={styles.deletion}>
          <ListItem
            destructive
            icon="trash-outline"
            title={t('deletion.title')}
            subtitle={t('deletion.summary')}
            onPress={() => router.navigate('/account/delete')}
          />
        </Card>
      </SettingsPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  deletion: { paddingVertical: spacing.xs },
});
