import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionBar, Header, Screen } from '@/components/layout';
import { Button, Card, ConfirmSheet, Notice, Photo, Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useProtectedImageSource } from '@/hooks/useProtectedImageSource';
import { useVendor } from '@/hooks/useVendor';

import { SettingsPage } from '../components/SettingsPage';
import { ShopfrontIllustration } from '../components/ShopfrontIllustration';
import { useShopfrontPhoto } from '../hooks/useShopfrontPhoto';

export function ShopfrontPhotoScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const isOnline = useIsOnline();
  const source = useProtectedImageSource('/vendor/photo', useVendor()?.photoKey ?? null);
  const { choosePhoto, removePhoto, pendingAction, errorMessage } = useShopfrontPhoto();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const isDisabled = !isOnline || pendingAction !== null;

  return (
    <Screen>
      <Header title={t('photo.title')} />
      <SettingsPage>
        {source ? (
          <Photo source={source} label={t('photo.label')} />
        ) : (
          <Card variant="tinted" style={styles.illustration}>
            <ShopfrontIllustration />
          </Card>
        )}
        <Text color="textSecondary">{t('photo.purpose')}</Text>
      </SettingsPage>
      <ActionBar hint={isOnline ? undefined : t('photo.offline')}>
        {errorMessage && <Notice tone="danger" message={errorMessage} />}
        <Button
          icon="image-outline"
          label={t(source ? 'photo.replace' : 'photo.choose')}
          disabled={isDisabled}
          loading={pendingAction === 'choose'}
          onPress={() => void choosePhoto()}
        />
        {source && (
          <Button
            variant="secondary"
            label={t('photo.remove')}
            disabled={isDisabled}
            loading={pendingAction === 'remove'}
            onPress={() => setIsConfirmingRemoval(true)}
          />
        )}
      </ActionBar>
      <ConfirmSheet
        visible={isConfirmingRemoval}
        icon="trash"
        tone="danger"
        title={t('photo.removeTitle')}
        message={t('photo.removeMessage')}
        confirmLabel={t('photo.removeConfirm')}
        cancelLabel={t('photo.keep')}
        onCancel={() => setIsConfirmingRemoval(false)}
        onConfirm={() => {
          setIsConfirmingRemoval(false);
          void removePhoto();
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { aspectRatio: 4 / 3, alignItems: 'center', justifyContent: 'center' },
});
