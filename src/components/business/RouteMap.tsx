import type { Point } from '@domain/geo';
import { memo, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Badge } from '@/components/ui';
import { radii, spacing, useTheme } from '@/design-system';
import { useServices } from '@/providers/ServicesProvider';
import { formatCount } from '@/utils/format';

import {
  areGroupsEqual,
  calculateRoutePadding,
  createRouteMapModel,
  isSamePoint,
  type OverlaySize,
  type RouteMapStop,
  type StopGroups,
} from './routeMapModel';

const DEFAULT_HEIGHT = 164;

interface RouteLayerProps {
  pickup: Point;
  groups: StopGroups;
  overlaySize: OverlaySize | null;
}

function areLayerPropsEqual(previous: RouteLayerProps, next: RouteLayerProps): boolean {
  return (
    previous.overlaySize === next.overlaySize &&
    isSamePoint(previous.pickup, next.pickup) &&
    areGroupsEqual(previous.groups, next.groups)
  );
}

const RouteLayer = memo(function RouteLayer(props: RouteLayerProps): ReactElement {
  const { pickup, groups, overlaySize } = props;
  const { t } = useTranslation('locations');
  const { MapView } = useServices();
  const theme = useTheme();
  const { bounds, markers, routes, stopCount } = useMemo(
    () => createRouteMapModel(pickup, groups, theme),
    [pickup, groups, theme],
  );

  return (
    <>
      <MapView
        bounds={bounds}
        padding={calculateRoutePadding({ bounds, stopCount }, overlaySize)}
        pickup={pickup}
        markers={markers}
        routes={routes}
        accessibilityLabel={t('routeMap.label', { count: stopCount })}
        testID="route-map"
      />
      {markers.length < stopCount && (
        <Badge
          tone="neutral"
          label={t('routeMap.sample', { shown: markers.length, total: formatCount(stopCount) })}
          style={styles.sampleBadge}
        />
      )}
    </>
  );
}, areLayerPropsEqual);

type RouteMapProps = {
  pickup: Point;
  height?: number;
  style?: StyleProp<ViewStyle>;
  /** Shown at the bottom left. The route is fitted clear of it. */
  children?: ReactNode;
} & ({ stops: readonly RouteMapStop[] } | { groups: StopGroups });

/** A static map of one route, or of several groups of stops in the colours of `getGroupColor`. */
export function RouteMap(props: RouteMapProps): ReactElement {
  const { pickup, height = DEFAULT_HEIGHT, style, children } = props;
  const [overlaySize, setOverlaySize] = useState<OverlaySize | null>(null);

  return (
    <View style={[styles.container, { height }, style]}>
      <RouteLayer
        pickup={pickup}
        groups={'groups' in props ? props.groups : [props.stops]}
        overlaySize={children ? overlaySize : null}
      />
      {children ? (
        <View style={styles.overlay} onLayout={(event) => setOverlaySize(event.nativeEvent.layout)}>
          {children}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radii.card, overflow: 'hidden' },
  overlay: { position: 'absolute', left: 10, bottom: 10 },
  sampleBadge: { position: 'absolute', top: spacing.sm, left: spacing.sm },
});
