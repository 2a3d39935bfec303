import { randomUUID } from 'node:crypto';

import type { StopInput } from '@/store/api';

export const PICKUP = {
  pickupLat: 5.556,
  pickupLng: -0.182,
  pickupAddressText: 'Oxford Street, Osu',
};

const SAMPLE_STOPS = [
  ['Ama Owusu', 'Lagos Avenue, East Legon', 5.635, -0.161, 120],
  ['Kofi Boateng', 'Near Marina Mall, Airport City', 5.603, -0.178, 85.5],
  ['Efua Asante', 'Madina Market, gate 2', 5.678, -0.169, 0],
  ['Yaw Darko', 'Coastal junction, Spintex Road', 5.633, -0.098, 240],
  ['Abena Sarpong', 'Roundabout, Dansoman', 5.548, -0.265, 60],
  ['Nii Armah', 'Ndabaningi Sithole Road, Labone', 5.567, -0.17, 45],
  ['Fuseini Alhassan', 'Behind Achimota Mall', 5.64, -0.24, 310],
  ['Esi Quaye', 'Community 5, Tema', 5.652, -0.012, 150],
] as const;

/** Returns one stop in Accra for each entry of `overridesByStop`, cycling through the samples. */
export function buildStopInputs(overridesByStop: Partial<StopInput>[]): StopInput[] {
  return overridesByStop.map((overrides, index) => {
    const [recipientName, addressText, lat, lng, codAmount] =
      SAMPLE_STOPS[index % SAMPLE_STOPS.length] ?? SAMPLE_STOPS[0];
    return {
      id: randomUUID(),
      recipientName,
      recipientPhone: `0${240_000_301 + index}`,
      addressText,
      lat,
      lng,
      codAmount,
      ...overrides,
    };
  });
}
