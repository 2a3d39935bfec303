/** Places by category. The coordinates are model-labelled and accurate to about 1 km. */
export type PlaceTable = Record<string, [name: string, lat: number, lng: number][]>;
