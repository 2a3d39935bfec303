import type { Point } from '@domain/geo';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Badge, Card, FieldError, Icon, IconTile, Text } from '@/components/ui';
import { createThemedStyles, spacing } from '@/design-system';
import { useServices } from '@/providers/ServicesProvider';
import type { MapPadding } from '@/services/map';

import { calculateMapBounds } from './mapBounds';

const MAP_HEIGHT = 108;
const MAP_SPAN_KM = 0.5;
/** The pin stands above its point, so the point is drawn below the centre. */
const MAP_PADDING: MapPadding = { top: 44, right: 0, bottom: 0, left: 0 };

const PinMap = memo(function PinMap({ lat, lng }: Point): ReactElement {
  const { t } = useTranslation('locations');
  const { MapView } = useServices();
  return (
    <MapView
      bounds={calculateMapBounds([{ lat, lng }], MAP_SPAN_KM)}
      padding={MAP_PADDING}
      pin={{ lat, lng }}
      accessibilityLabel={t('card.mapLabel')}
    />
  );
});

interface LocationCardProps {
  /** Null shows "Choose on map" instead of the map and the texts. */
  point: Point | null;
  /** A small line above the title. */
  caption?: string;
  title?: string;
  subtitle?: string;
  /** A badge over the map, such as "Approximate pin". */
  warning?: string;
  /** Names what `onPress` does. The whole card is the button. */
  actionLabel?: string;
  onPress?: () => void;
  error?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function LocationCard({
  point,
  caption,
  title,
  subtitle,
  warning,
  actionLabel,
  onPress,
  error,
  style,
  testID,
}: LocationCardProps): ReactElement {
  const { t } = useTranslation('locations');
  const styles = useStyles();
  const labels = point
    ? { caption, title, subtitle }
    : { title: t('card.choose'), subtitle: t('card.chooseHint') };

  return (
    <View style={[styles.container, style]}>
      <Card padded={false} onPress={onPress} style={error ? styles.invalid : null} testID={testID}>
        {point && (
          <View style={styles.map}>
            <PinMap lat={point.lat} lng={point.lng} />
            {warning ? (
              <Badge tone="warning" icon="locate-outline" label={warning} style={styles.warning} />
            ) : null}
          </View>
        )}
        <View style={styles.footer}>
          {!point && <IconTile icon="location" tone={error ? 'danger' : 'success'} size={44} />}
          <View style={styles.labels}>
            {labels.caption ? (
              <Text variant="caption" color="textSecondary">
                {labels.caption}
              </Text>
            ) : null}
            <Text variant="bodyStrong">{labels.title}</Text>
            {labels.subtitle ? (
              <Text variant="caption" color="textSecondary">
                {labels.subtitle}
              </Text>
            ) : null}
          </View>
          {point && actionLabel ? (
            <Text variant="bodyStrong" color="primary" align="right" style={styles.action}>
              {actionLabel}
            </Text>
          ) : null}
          {!point && <Icon name="chevron-forward" size={16} color="textSecondary" />}
        </View>
      </Card>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  container: { gap: 6 },
  invalid: { borderColor: tones.danger.foreground },
  map: { height: MAP_HEIGHT },
  warning: { position: 'absolute', top: spacing.sm, left: spacing.sm, right: spacing.sm },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  labels: { flex: 1, gap: spacing.xxs },
  action: { maxWidth: '40%' },
}));
