import type { Point } from '../../server/src/domain/geo.ts';

type LatLng = readonly [lat: number, lng: number];

interface SampleCity {
  name: string;
  /** The service area's border, counterclockwise. */
  outline: readonly LatLng[];
  /** Each zone is the part of the outline that is nearer to its centre than to any other. */
  zoneCenters: Readonly<Record<string, LatLng>>;
}

interface ZoneFeature {
  type: 'Feature';
  properties: { city: string; name: string };
  geometry: { type: 'Polygon'; coordinates: [lng: number, lat: number][][] };
}

interface ZoneFeatureCollection {
  type: 'FeatureCollection';
  features: ZoneFeature[];
}

const ACCRA: SampleCity = {
  name: 'Accra',
  outline: [
    // The coast, from west to east.
    [5.462, -0.42],
    [5.49, -0.37],
    [5.502, -0.33],
    [5.514, -0.285],
    [5.522, -0.245],
    [5.528, -0.21],
    [5.543, -0.183],
    [5.551, -0.16],
    [5.56, -0.138],
    [5.572, -0.103],
    [5.591, -0.068],
    [5.609, -0.04],
    [5.617, 0.015],
    [5.648, 0.04],
    [5.68, 0.08],
    // The inland border, from east to west.
    [5.76, 0.07],
    [5.81, -0.02],
    [5.83, -0.12],
    [5.8, -0.2],
    [5.76, -0.32],
    [5.66, -0.38],
    [5.56, -0.47],
    [5.5, -0.46],
  ],
  zoneCenters: {
    'Accra Central': [5.546, -0.208],
    Abeka: [5.592, -0.243],
    Ablekuma: [5.622, -0.31],
    Achimota: [5.625, -0.226],
    Adabraka: [5.564, -0.211],
    Adenta: [5.712, -0.16],
    Airport: [5.608, -0.177],
    Amasaman: [5.705, -0.305],
    Ashaiman: [5.698, -0.035],
    'Ashaley Botwe': [5.682, -0.13],
    'Burma Camp': [5.595, -0.148],
    Cantonments: [5.58, -0.174],
    Dansoman: [5.55, -0.268],
    Dome: [5.655, -0.238],
    Dzorwulu: [5.609, -0.202],
    'East Legon': [5.638, -0.154],
    Haatso: [5.669, -0.204],
    Kaneshie: [5.571, -0.238],
    Kasoa: [5.53, -0.42],
    Kokomlemle: [5.582, -0.214],
    'Korle Bu': [5.538, -0.233],
    Kpone: [5.705, 0.04],
    Kwabenya: [5.7, -0.225],
    La: [5.567, -0.152],
    Lapaz: [5.61, -0.253],
    Lashibi: [5.65, -0.068],
    Legon: [5.647, -0.188],
    Madina: [5.676, -0.166],
    Mallam: [5.578, -0.293],
    Nima: [5.585, -0.195],
    Nungua: [5.603, -0.078],
    Odorkor: [5.582, -0.265],
    Ofankor: [5.655, -0.272],
    Osu: [5.558, -0.18],
    Oyarifa: [5.765, -0.18],
    Oyibi: [5.78, -0.11],
    Ridge: [5.565, -0.198],
    Sakumono: [5.622, -0.055],
    Spintex: [5.632, -0.115],
    Tema: [5.655, -0.005],
    Tesano: [5.603, -0.228],
    Teshie: [5.588, -0.108],
    Weija: [5.555, -0.338],
  },
};

const KUMASI: SampleCity = {
  name: 'Kumasi',
  outline: [
    [6.6, -1.66],
    [6.595, -1.59],
    [6.63, -1.52],
    [6.7, -1.45],
    [6.75, -1.46],
    [6.8, -1.55],
    [6.8, -1.64],
    [6.75, -1.72],
    [6.69, -1.745],
    [6.63, -1.71],
  ],
  zoneCenters: {
    Abuakwa: [6.7, -1.715],
    Adum: [6.693, -1.623],
    Ahodwo: [6.665, -1.622],
    Asafo: [6.686, -1.608],
    Asokwa: [6.669, -1.6],
    Atonsu: [6.648, -1.588],
    Bantama: [6.706, -1.636],
    Buokrom: [6.73, -1.585],
    Ejisu: [6.718, -1.485],
    KNUST: [6.677, -1.568],
    Kwadaso: [6.692, -1.657],
    Manhyia: [6.706, -1.61],
    Oduom: [6.692, -1.535],
    Oforikrom: [6.692, -1.588],
    Santasi: [6.657, -1.65],
    Suame: [6.725, -1.633],
    Tafo: [6.74, -1.612],
    Tanoso: [6.697, -1.687],
  },
};

function convertToPoint([lat, lng]: LatLng): Point {
  return { lat, lng };
}

function calculateSquaredDistance(from: Point, to: Point): number {
  return (from.lat - to.lat) ** 2 + (from.lng - to.lng) ** 2;
}

/** Sutherland-Hodgman clipping: keeps the part of `ring` nearer to `center` than to `other`. */
function clipToNearerSide(ring: readonly Point[], center: Point, other: Point): Point[] {
  const getOffset = (point: Point): number =>
    calculateSquaredDistance(point, center) - calculateSquaredDistance(point, other);

  return ring.flatMap((start, index) => {
    const end = ring[(index + 1) % ring.length] ?? start;
    const isStartKept = getOffset(start) <= 0;
    const isEndKept = getOffset(end) <= 0;
    if (isStartKept === isEndKept) return isStartKept ? [start] : [];

    const fraction = getOffset(start) / (getOffset(start) - getOffset(end));
    const crossing = {
      lat: start.lat + fraction * (end.lat - start.lat),
      lng: start.lng + fraction * (end.lng - start.lng),
    };
    return isStartKept ? [start, crossing] : [crossing];
  });
}

function createCityZones(city: SampleCity): ZoneFeature[] {
  const centers = Object.values(city.zoneCenters);
  return Object.entries(city.zoneCenters).map(([name, center]) => {
    let ring = city.outline.map(convertToPoint);
    for (const other of centers.filter((candidate) => candidate !== center)) {
      ring = clipToNearerSide(ring, convertToPoint(center), convertToPoint(other));
    }
    const closedRing = [...ring, ...ring.slice(0, 1)];
    return {
      type: 'Feature',
      properties: { city: city.name, name },
      geometry: { type: 'Polygon', coordinates: [closedRing.map(({ lat, lng }) => [lng, lat])] },
    };
  });
}

/** Returns approximate zones for Accra (with Tema) and Kumasi, in the format of `import-zones`. */
export function createSampleZones(): ZoneFeatureCollection {
  return { type: 'FeatureCollection', features: [ACCRA, KUMASI].flatMap(createCityZones) };
}
