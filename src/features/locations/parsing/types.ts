export type ParsedLocation =
  | { kind: 'coordinates'; lat: number; lng: number }
  | { kind: 'link_without_coordinates' }
  /** A GhanaPostGPS address, with `code` in the form GA-183-8164. */
  | { kind: 'digital_address'; code: string };

export interface LocationSpan {
  location: ParsedLocation;
  start: number;
  /** Exclusive. */
  end: number;
}
