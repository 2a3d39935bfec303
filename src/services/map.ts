import type { Bounds, Point } from '@domain/geo';
import type { ZoneShape } from '@domain/zones';

/** In points. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapMarker {
  id: string;
  point: Point;
  label: string;
  color: string;
}

/** Drawn as a dotted line. */
export interface MapRoute {
  id: string;
  points: readonly Point[];
  color: string;
}

/** A map fills its parent and follows the app's theme. */
export interface MapViewProps {
  /** The camera fits these whenever they are a new object, and otherwise stays where it is. */
  bounds: Bounds;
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
  /** Also called for a tap on a zone or on a point of interest. */
  onPress?: (point: Point) => void;
  /** The pin is draggable when this is set. */
  onPinDragEnd?: (point: Point) => void;
  testID?: string;
}
