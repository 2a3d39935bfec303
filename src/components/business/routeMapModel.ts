import type { Bounds, Point } from '@domain/geo';

import type { Theme, Tone } from '@/design-system';
import { getGroupColor } from '@/design-system/groupColors';
import type { MapMarker, MapPadding, MapRoute } from '@/services/map';

import { calculateMapBounds } from './mapBounds';

export interface RouteMapStop extends Point {
  id: string;
  /** The marker's colour. The default is the group's colour. */
  tone?: Tone;
}

export type StopGroups = readonly (readonly RouteMapStop[])[];

export interface RouteMapModel {
  bounds: Bounds;
  markers: MapMarker[];
  routes: MapRoute[];
  stopCount: number;
}

export interface OverlaySize {
  width: number;
  height: number;
}

interface IndexedStop {
  stop: RouteMapStop;
  stopIndex: number;
  groupIndex: number;
}

export const MAX_MARKER_COUNT = 50;
/** With more stops the dotted line covers the map and is slow to draw. */
export const MAX_ROUTE_STOP_COUNT = 200;

/** How many marker widths fit in the map's padded area, on a phone at the default height. */
const MARKER_CAPACITY = { rowCount: 3.5, columnCount: 10 };
const MIN_SPAN_KM = 1.5;
const EDGE_PADDING = 24;
/** Room for the note that only some stops are shown. */
const SAMPLE_NOTE_PADDING = 20;

/** Keeps stops that are a marker's width apart, so that no area disappears. Failed ones go first. */
function sampleStops(stops: IndexedStop[], bounds: Bounds): IndexedStop[] {
  if (stops.length <= MAX_MARKER_COUNT) return stops;
  const minSpacing = Math.max(
    (bounds.maxLat - bounds.minLat) / MARKER_CAPACITY.rowCount,
    (bounds.maxLng - bounds.minLng) / MARKER_CAPACITY.columnCount,
  );
  const failedStops = stops.filter(({ stop }) => stop.tone === 'danger');
  const sample: IndexedStop[] = [];
  for (const candidate of [...failedStops, ...stops]) {
    const { lat, lng } = candidate.stop;
    const isCovered = sample.some(
      ({ stop }) => Math.hypot(stop.lat - lat, stop.lng - lng) < minSpacing,
    );
    if (!isCovered) sample.push(candidate);
  }
  return sample.slice(0, MAX_MARKER_COUNT);
}

/** One group's markers show the stops' sequence numbers; several groups' show the group number. */
export function createRouteMapModel(
  pickup: Point,
  groups: StopGroups,
  theme: Theme,
): RouteMapModel {
  const stops = groups.flatMap((group, groupIndex) =>
    group.map((stop, stopIndex) => ({ stop, stopIndex, groupIndex })),
  );
  const bounds = calculateMapBounds([pickup, ...groups.flat()], MIN_SPAN_KM);
  const markers = sampleStops(stops, bounds).map(({ stop, stopIndex, groupIndex }) => ({
    id: stop.id,
    point: stop,
    label: String((groups.length > 1 ? groupIndex : stopIndex) + 1),
    color: stop.tone
      ? theme.tones[stop.tone].foreground
      : getGroupColor(theme.colorScheme, groupIndex),
  }));
  // Groups are not in delivery order, so lines through them would only hide their areas.
  const hasRoute = groups.length === 1 && stops.length > 0 && stops.length <= MAX_ROUTE_STOP_COUNT;
  const routes = hasRoute
    ? [{ id: 'route', points: [pickup, ...groups.flat()], color: theme.map.route }]
    : [];
  return { bounds, markers, routes, stopCount: stops.length };
}

/** Fits a tall route beside the overlay, which is at the bottom left, and a wide route above it. */
export function calculateRoutePadding(
  { bounds, stopCount }: Pick<RouteMapModel, 'bounds' | 'stopCount'>,
  overlay: OverlaySize | null,
): MapPadding {
  const isTall = (bounds.maxLat - bounds.minLat) * 2 > bounds.maxLng - bounds.minLng;
  return {
    top: EDGE_PADDING + (stopCount > MAX_MARKER_COUNT ? SAMPLE_NOTE_PADDING : 0),
    right: EDGE_PADDING,
    bottom: EDGE_PADDING + (overlay && !isTall ? overlay.height : 0),
    left: EDGE_PADDING + (overlay && isTall ? overlay.width : 0),
  };
}

export function isSamePoint(first: Point, second: Point): boolean {
  return first.lat === second.lat && first.lng === second.lng;
}

function isSameStop(first: RouteMapStop, second: RouteMapStop | undefined): boolean {
  return first.id === second?.id && first.tone === second.tone && isSamePoint(first, second);
}

/** Compares only what the map draws, so that editing a recipient or an amount does not redraw it. */
export function areGroupsEqual(first: StopGroups, second: StopGroups): boolean {
  return (
    first.length === second.length &&
    first.every((group, groupIndex) => {
      const otherGroup = second[groupIndex];
      return (
        group.length === otherGroup?.length &&
        group.every((stop, stopIndex) => isSameStop(stop, otherGroup[stopIndex]))
      );
    })
  );
}
