import type { Point } from '@domain/geo';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/design-system';
import type { MapViewProps } from '@/services/map';
import {
  BADGE_FRAME,
  BadgeGlyph,
  PICKUP_FRAME,
  PickupGlyph,
  PIN_FRAME,
  PinGlyph,
  type GlyphFrame,
} from '@/services/native/map/markerGlyphs';
import { getZoneStyle } from '@/services/native/map/zoneStyle';

import { BaseLayer } from './BaseLayer';
import { LabelLayer } from './LabelLayer';
import { createPathData, projectPoint, type Viewport } from './viewport';

interface PositionedGlyphProps {
  viewport: Viewport;
  point: Point;
  frame: GlyphFrame;
  testID: string;
  children: ReactNode;
}

function PositionedGlyph(props: PositionedGlyphProps): ReactElement {
  const { viewport, point, frame, testID, children } = props;
  const { x, y } = projectPoint(viewport, point);
  return (
    <View
      style={[styles.glyph, { left: x - frame.anchorX, top: y - frame.anchorY }]}
      testID={testID}
    >
      {children}
    </View>
  );
}

export function MapScene(props: MapViewProps & { viewport: Viewport }): ReactElement {
  const { viewport, zones, highlightedZoneId, routes, pickup, markers, pin } = props;
  const theme = useTheme();
  return (
    <View style={styles.scene} aria-hidden>
      <Svg width={viewport.width} height={viewport.height}>
        <BaseLayer viewport={viewport} />
        {zones?.map((zone) => {
          const zoneStyle = getZoneStyle(theme.map, zone.id === highlightedZoneId);
          return (
            <Path
              key={zone.id}
              d={`${createPathData(viewport, [zone.polygon])}Z`}
              fill={zoneStyle.fillColor}
              stroke={zoneStyle.strokeColor}
              strokeWidth={zoneStyle.strokeWidth}
            />
          );
        })}
        {props.isInteractive && <LabelLayer viewport={viewport} />}
        {routes?.map((route) => (
          <Path
            key={route.id}
            d={createPathData(viewport, [route.points])}
            fill="none"
            stroke={route.color}
            strokeWidth={2.5}
            strokeDasharray="1 5"
            strokeLinecap="round"
          />
        ))}
      </Svg>
      {markers?.map((marker) => (
        <PositionedGlyph
          key={marker.id}
          viewport={viewport}
          point={marker.point}
          frame={BADGE_FRAME}
          testID="map-marker"
        >
          <BadgeGlyph marker={marker} />
        </PositionedGlyph>
      ))}
      {pickup && (
        <PositionedGlyph
          viewport={viewport}
          point={pickup}
          frame={PICKUP_FRAME}
          testID="map-pickup"
        >
          <PickupGlyph />
        </PositionedGlyph>
      )}
      {pin && (
        <PositionedGlyph viewport={viewport} point={pin} frame={PIN_FRAME} testID="map-pin">
          <PinGlyph />
        </PositionedGlyph>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { position: 'absolute', inset: 0, pointerEvents: 'none', userSelect: 'none' },
  glyph: { position: 'absolute' },
});
