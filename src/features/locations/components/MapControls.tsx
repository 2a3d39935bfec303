import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { Button, IconButton, Notice, Text } from '@/components/ui';
import { shadows, sizes, spacing } from '@/design-system';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import type { LocationFailure } from '../hooks/useCurrentLocation';

interface MapControlsProps {
  isLocating: boolean;
  locationFailure: LocationFailure | null;
  attribution: string | null;
  cityName: string;
  onLocate: () => void;
  /** Set while the pin is outside the service area. */
  onShowCity?: () => void;
}

/** Floats above the panel, clear of the map provider's logo at the left. */
export function MapControls(props: MapControlsProps): ReactElement {
  const { isLocating, locationFailure, attribution, cityName, onLocate, onShowCity } = props;
  const { t } = useTranslation('locations');
  const failureMessage = locationFailure ? t(`currentLocation.${locationFailure}`) : undefined;
  const settingsAction = {
    label: t('currentLocation.openSettings'),
    onPress: () => void Linking.openSettings(),
  };
  useAnnouncement(failureMessage);

  return (
    <View style={styles.container}>
      {failureMessage && (
        <Notice
          tone="warning"
          message={failureMessage}
          action={locationFailure === 'blocked' ? settingsAction : undefined}
          style={styles.notice}
        />
      )}
      <View style={styles.buttons}>
        {onShowCity && (
          <Button
            floating
            size="small"
            variant="secondary"
            icon="return-up-back"
            label={t('outside.showCity', { city: cityName })}
            style={styles.showCity}
            onPress={onShowCity}
          />
        )}
        <IconButton
          icon="locate"
          variant="floating"
          color="primary"
          label={t('currentLocation.action')}
          loading={isLocating}
          onPress={onLocate}
        />
      </View>
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.attribution}
      >
        {attribution}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'flex-end',
    paddingHorizontal: sizes.screenPadding,
    pointerEvents: 'box-none',
  },
  notice: { width: '84%', marginBottom: spacing.md, boxShadow: shadows.floating },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '84%' },
  showCity: { flexShrink: 1 },
  attribution: { maxWidth: '72%', height: 20, fontSize: 10, lineHeight: 20 },
});
