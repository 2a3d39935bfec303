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

const SAMPLING_GRID_SIZE = Math.floor(Math.sqrt(MAX_MARKER_COUNT));
const MIN_SPAN_KM = 1.5;
const EDGE_PADDING = 24;

function getGridIndex(value: number, min: number, max: number): number {
  const gridIndex = Math.floor(((value - min) / (max - min)) * SAMPLING_GRID_SIZE);
  return Math.min(SAMPLING_GRID_SIZE - 1, gridIndex);
}

/** Keeps one stop per grid cell, so that no area disappears: a failed stop, or else the first. */
function sampleStops(stops: IndexedStop[], bounds: Bounds): IndexedStop[] {
  if (stops.length <= MAX_MARKER_COUNT) return stops;
  const stopsByCell = new Map<number, IndexedStop>();
  for (const candidate of stops) {
    const row = getGridIndex(candidate.stop.lat, bounds.minLat, bounds.maxLat);
    const column = getGridIndex(candidate.stop.lng, bounds.minLng, bounds.maxLng);
    const cell = row * SAMPLING_GRID_SIZE + column;
    if (!stopsByCell.has(cell) || candidate.stop.tone === 'danger')
      stopsByCell.set(cell, candidate);
  }
  return [...stopsByCell.values()];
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
  const routes = groups
    .map((group, groupIndex) => ({
      id: String(groupIndex),
      points: [pickup, ...group],
      color: groups.length > 1 ? getGroupColor(theme.colorScheme, groupIndex) : theme.map.route,
    }))
    .filter(({ points }) => points.length > 1 && stops.length <= MAX_ROUTE_STOP_COUNT);
  return { bounds, markers, routes, stopCount: stops.length };
}

/** Fits a tall route beside the overlay, which is at the bottom left, and a wide route above it. */
export function calculateRoutePadding(bounds: Bounds, overlay: OverlaySize | null): MapPadding {
  const isTall = (bounds.maxLat - bounds.minLat) * 2 > bounds.maxLng - bounds.minLng;
  return {
    top: EDGE_PADDING,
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
