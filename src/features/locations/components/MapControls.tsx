import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, Text } from '@/components/ui';
import { sizes, spacing } from '@/design-system';

import { useOutlineStyles } from './useOutlineStyles';

interface MapControlsProps {
  isLocating: boolean;
  attribution: string | null;
  cityName: string;
  onLocate: () => void;
  /** Set while the pin is outside the service area. */
  onShowCity?: () => void;
}

/** Floats above the panel, clear of the map provider's logo at the left. */
export function MapControls(props: MapControlsProps): ReactElement {
  const { isLocating, attribution, cityName, onLocate, onShowCity } = props;
  const { t } = useTranslation('locations');
  const { outline } = useOutlineStyles();

  return (
    <View style={styles.container}>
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
          style={outline}
          onPress={onLocate}
        />
      </View>
      <Text
        variant="caption"
        color="textSecondary"
        align="right"
        numberOfLines={2}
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
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '84%' },
  showCity: { flexShrink: 1 },
  attribution: {
    maxWidth: '72%',
    minHeight: 20,
    paddingVertical: spacing.xs,
    fontSize: 10,
    lineHeight: 12,
  },
});
