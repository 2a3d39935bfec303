import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { useTheme } from '@/design-system';

import { MAIN_ROADS, NATIONAL_BORDER, SEA } from './geography';
import { generateStreets, STREET_CLASSES } from './streetTexture';
import { createPathData, type Viewport } from './viewport';

const MAIN_ROAD_WIDTH_DEGREES = 0.00045;

/** What tiles show on a phone: streets, main roads, the sea and the border. */
export const BaseLayer = memo(function BaseLayer({
  viewport,
}: {
  viewport: Viewport;
}): ReactElement {
  const theme = useTheme();
  const getStrokeWidth = (widthDegrees: number, minWidth: number): number =>
    Math.max(minWidth, widthDegrees * viewport.pixelsPerDegree);

  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {STREET_CLASSES.map((streetClass) => (
        <Path
          key={streetClass.blockCount}
          d={createPathData(viewport, generateStreets(viewport, streetClass))}
          stroke={theme.map.road}
          strokeWidth={getStrokeWidth(streetClass.widthDegrees, 0.9)}
          opacity={0.85}
        />
      ))}
      <Path
        d={createPathData(viewport, MAIN_ROADS)}
        stroke={theme.map.road}
        strokeWidth={getStrokeWidth(MAIN_ROAD_WIDTH_DEGREES, 2.4)}
      />
      <Path d={createPathData(viewport, [SEA])} fill={theme.map.water} />
      <Path
        d={createPathData(viewport, [NATIONAL_BORDER])}
        stroke={theme.map.label}
        opacity={0.5}
      />
    </G>
  );
});
