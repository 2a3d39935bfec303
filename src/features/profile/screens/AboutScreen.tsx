import { removePhoneSeparators } from '@domain/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Header, Screen } from '@/components/layout';
import { ListItem, Logo, Text } from '@/components/ui';
import { config } from '@/config';
import { spacing } from '@/design-system';
import { useOpenLink } from '@/hooks/useOpenLink';
import { formatInternationalPhoneNumber } from '@/utils/format';

import { ListSection } from '../components/ListSection';
import { PlaceAttribution } from '../components/PlaceAttribution';
import { PrivacyPolicyItem } from '../components/PrivacyPolicyItem';
import { SettingsPage } from '../components/SettingsPage';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const openLink = useOpenLink();
  const { version, supportEmail, supportPhone, privacyPolicyUrl } = config;

  return (
    <Screen>
      <Header title={t('about.title')} />
      <SettingsPage>
        <View style={styles.brand}>
          <Logo size={72} />
          <Text variant="headline" style={styles.name}>
            {t('common:appName')}
          </Text>
          {version ? <Text color="textSecondary">{t('about.version', { version })}</Text> : null}
        </View>
        <ListSection title={t('about.support')}>
          {supportEmail ? (
            <ListItem
              icon="mail-outline"
              title={t('about.supportEmail')}
              subtitle={supportEmail}
              onPress={() => openLink(`mailto:${supportEmail}`)}
            />
          ) : null}
          {supportPhone ? (
            <ListItem
              icon="call-outline"
              title={t('about.supportPhone')}
              subtitle={formatInternationalPhoneNumber(supportPhone)}
              onPress={() => openLink(`tel:${removePhoneSeparators(supportPhone)}`)}
            />
          ) : null}
        </ListSection>
        <ListSection title={t('about.legal')}>
          {privacyPolicyUrl ? <PrivacyPolicyItem url={privacyPolicyUrl} /> : null}
        </ListSection>
        <PlaceAttribution />
      </SettingsPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingVertical: spacing.lg },
  name: { marginTop: spacing.md },
});
