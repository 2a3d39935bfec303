import type { Bounds, Point } from '@domain/geo';
import type { ZoneShape } from '@domain/zones';

/** `zoom` is a Web Mercator level: the world is 256 × 2^zoom points wide. */
export type MapCamera = { center: Point; zoom: number } | { bounds: Bounds };

/** In points. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** Colours are `#RRGGBB`, so that an adapter can append an alpha channel. */
export interface MapTheme {
  colorScheme: 'light' | 'dark';
  land: string;
  water: string;
  road: string;
  label: string;
  /** The pin and the zones. */
  primary: string;
  /** The pickup marker and the centre of the pin. */
  accent: string;
  /** The ring that separates a marker from the map. */
  markerOutline: string;
}

export interface MapMarker {
  id: string;
  point: Point;
  label: string;
  color: string;
  labelColor: string;
}

/** Drawn as a dotted line. */
export interface MapRoute {
  id: string;
  points: readonly Point[];
  color: string;
}

/** A map fills its parent. */
export interface MapViewProps {
  /** The map moves whenever this is a new object, and otherwise stays where the user left it. */
  camera: MapCamera;
  theme: MapTheme;
  accessibilityLabel: string;
  /** A static map, the default, ignores touches, so that its parent can scroll or be pressed. */
  isInteractive?: boolean;
  /** The edges that other views cover. The camera and the provider's logo stay inside them. */
  padding?: MapPadding;
  zones?: readonly ZoneShape[];
  highlightedZoneId?: string | null;
  pin?: Point | null;
  pickup?: Point | null;
  markers?: readonly MapMarker[];
  routes?: readonly MapRoute[];
  /** Also called for a tap on a zone, on the pickup marker or on a point of interest. */
  onPress?: (point: Point) => void;
  /** The pin is draggable when this is set. */
  onPinDragEnd?: (point: Point) => void;
  testID?: string;
}
