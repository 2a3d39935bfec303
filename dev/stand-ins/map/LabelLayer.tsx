import type { Point } from '@domain/geo';
import { memo, type ReactElement } from 'react';
import { G, Text } from 'react-native-svg';

import { fontFamilies, useTheme } from '@/design-system';
import { getBundledPlaces } from '@/features/locations/data';

import { TOWNS } from './geography';
import { projectPoint, type Pixel, type Viewport } from './viewport';

type NamedPoint = Point & { name: string };
type Label = Pixel & { name: string; halfWidth: number };

const PLACES = ['Accra', 'Kumasi'].flatMap(getBundledPlaces);
const NEIGHBOURHOODS = PLACES.filter((place) => place.category === 'neighbourhood');
const LANDMARKS = PLACES.filter((place) => place.category !== 'neighbourhood');

const NEIGHBOURHOOD_PIXELS_PER_DEGREE = 900;
const LANDMARK_PIXELS_PER_DEGREE = 12_000;
const FONT_SIZE = 11;
/** Keeps a place's name readable under a pin at that place. */
const PIN_CLEARANCE = 18;
const CHARACTER_WIDTH = 6;
const MIN_GAP: Pixel = { x: 28, y: 44 };

/** In the order of priority. */
function getCandidates({ pixelsPerDegree }: Viewport): NamedPoint[] {
  if (pixelsPerDegree < NEIGHBOURHOOD_PIXELS_PER_DEGREE) return TOWNS;
  const landmarks = pixelsPerDegree < LANDMARK_PIXELS_PER_DEGREE ? [] : LANDMARKS;
  return [...NEIGHBOURHOODS, ...landmarks, ...TOWNS.filter(({ name }) => name !== 'Accra')];
}

function areOverlapping(first: Label, second: Label): boolean {
  return (
    Math.abs(first.x - second.x) < first.halfWidth + second.halfWidth + MIN_GAP.x &&
    Math.abs(first.y - second.y) < MIN_GAP.y
  );
}

function layOutLabels(viewport: Viewport): Label[] {
  const labels: Label[] = [];
  for (const { name, ...point } of getCandidates(viewport)) {
    const halfWidth = (name.length * CHARACTER_WIDTH) / 2;
    const label = { ...projectPoint(viewport, point), name, halfWidth };
    if (!labels.some((other) => areOverlapping(label, other))) labels.push(label);
  }
  // Filtered last, so that panning does not change which labels win.
  return labels.filter(
    ({ x, y, halfWidth }) =>
      x > halfWidth && x < viewport.width - halfWidth && y > 0 && y < viewport.height,
  );
}

export const LabelLayer = memo(function LabelLayer(props: { viewport: Viewport }): ReactElement {
  const { map } = useTheme();
  return (
    <G>
      {layOutLabels(props.viewport).map(({ name, x, y }) => (
        <Text
          key={`${name}:${x}`}
          x={x}
          y={y + PIN_CLEARANCE}
          fill={map.label}
          fontFamily={fontFamilies.medium}
          fontSize={FONT_SIZE}
          textAnchor="middle"
        >
          {name}
        </Text>
      ))}
    </G>
  );
});
