import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { Notice } from '@/components/ui';
import { shadows, sizes } from '@/design-system';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import type { LocationFailure } from '../hooks/useCurrentLocation';

export function LocationFailureNotice({ failure }: { failure: LocationFailure }): ReactElement {
  const { t } = useTranslation('locations');
  const message = t(`currentLocation.${failure}`);
  const settingsAction = {
    label: t('currentLocation.openSettings'),
    onPress: () => void Linking.openSettings(),
  };
  useAnnouncement(message);

  return (
    <Notice
      tone="warning"
      message={message}
      action={failure === 'blocked' ? settingsAction : undefined}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: sizes.screenPadding, boxShadow: shadows.floating },
});
