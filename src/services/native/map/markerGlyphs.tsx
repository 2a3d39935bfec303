import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { fontFamilies, useTheme } from '@/design-system';
import type { MapMarker } from '@/services/map';

/** The size of a glyph, and the position in it that lies on the coordinate. In points. */
export interface GlyphFrame {
  width: number;
  height: number;
  anchorX: number;
  anchorY: number;
}

export const PIN_FRAME: GlyphFrame = { width: 44, height: 58, anchorX: 22, anchorY: 52 };
export const BADGE_FRAME: GlyphFrame = { width: 28, height: 28, anchorX: 14, anchorY: 14 };
export const PICKUP_FRAME: GlyphFrame = { width: 24, height: 24, anchorX: 12, anchorY: 12 };

const PIN_PATH = 'M22 51C18 43 5 31 5 19a17 17 0 0 1 34 0c0 12-13 24-17 32z';

export function PinGlyph(): ReactElement {
  const theme = useTheme();
  return (
    <Svg width={PIN_FRAME.width} height={PIN_FRAME.height}>
      <Ellipse cx={22} cy={52} rx={9} ry={3.5} fill={theme.map.label} opacity={0.35} />
      <Path
        d={PIN_PATH}
        fill={theme.colors.primary}
        stroke={theme.map.markerOutline}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={22} cy={19} r={6.5} fill={theme.colors.accent} />
    </Svg>
  );
}

export function PickupGlyph(): ReactElement {
  const theme = useTheme();
  return (
    <View
      style={[
        styles.pickup,
        { backgroundColor: theme.colors.accent, borderColor: theme.map.markerOutline },
      ]}
    />
  );
}

export function BadgeGlyph({ marker }: { marker: MapMarker }): ReactElement {
  const theme = useTheme();
  const fontSize = marker.label.length > 2 ? 9 : 12;
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: marker.color, borderColor: theme.map.markerOutline },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.label, { color: theme.colors.onPrimary, fontSize }]}
      >
        {marker.label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pickup: {
    width: PICKUP_FRAME.width,
    height: PICKUP_FRAME.height,
    borderRadius: 8,
    borderWidth: 2,
  },
  badge: {
    width: BADGE_FRAME.width,
    height: BADGE_FRAME.height,
    borderRadius: BADGE_FRAME.width / 2,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontFamily: fontFamilies.bold },
});
