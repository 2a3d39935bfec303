import type { StopInput } from '../../server/src/modules/stops/schemas.ts';

type RecipientRow = [
  name: string,
  addressText: string,
  lat: number,
  lng: number,
  instructions?: string,
];

const RECIPIENT_ROWS: RecipientRow[] = [
  ['Ama Owusu', 'Cantonments, near the post office', 5.579, -0.173, 'Call at the gate'],
  ['Kwame Boateng', 'Accra Mall, main entrance', 5.6222, -0.1733],
  ['Efua Mensah', 'East Legon, blue gate by A&C Mall', 5.6393, -0.1625],
  ['Yaw Darko', 'Dzorwulu, behind the junction', 5.612, -0.2, 'Leave it with the security man'],
  ['Abena Sarpong', 'Lapaz, opposite the lorry station', 5.607, -0.249],
  ['Nii Lamptey', 'Dansoman, near the roundabout', 5.548, -0.266],
  ['Adwoa Frimpong', 'Labone, 2nd house after the school', 5.567, -0.17],
  ['Kojo Antwi', 'Ridge, 4th floor reception', 5.564, -0.199, 'Ask for Accounts'],
  ['Hawa Iddrisu', 'Nima, by the police station', 5.58, -0.198],
  ['Selasi Dzokoto', 'Airport Residential, white building', 5.603, -0.183],
  ['Maame Esi Arthur', 'Adabraka, near the market', 5.561, -0.212],
  ['Kwabena Ofori', 'Spintex, Baatsona junction', 5.632, -0.093],
  ['Naa Dedei Quartey', 'La, behind the polyclinic', 5.558, -0.162],
  ['Fuseini Alhassan', 'Kaneshie, by the sports complex', 5.574, -0.233],
  ['Akua Asantewaa', 'Legon, Volta Hall', 5.651, -0.188, 'Call when you reach the main gate'],
  ['Edem Kpodo', 'Tesano, green gate', 5.601, -0.229],
  ['Gifty Amoah', 'Osu, Papaye down', 5.557, -0.179],
  ['Paa Kwesi Eshun', 'Roman Ridge, apartment 6B', 5.602, -0.198],
];

export type SampleRecipient = Omit<StopInput, 'id' | 'codAmount' | 'itemDescription'>;

export const SAMPLE_RECIPIENTS: readonly SampleRecipient[] = RECIPIENT_ROWS.map(
  ([recipientName, addressText, lat, lng, instructions = null], index) => ({
    recipientName,
    recipientPhone: `+233240000${301 + index}`,
    addressText,
    lat,
    lng,
    instructions,
    isLocationApproximate: false,
  }),
);

export const SAMPLE_ORDERS: readonly Pick<StopInput, 'itemDescription' | 'codAmount'>[] = [
  { itemDescription: '2 jollof packs', codAmount: 120 },
  { itemDescription: 'Waakye special', codAmount: 60 },
  { itemDescription: '3 banku and tilapia', codAmount: 245.5 },
  { itemDescription: 'Red red and plantain', codAmount: 55 },
  { itemDescription: 'Office lunch for 6, paid by MoMo', codAmount: 0 },
  { itemDescription: 'Fufu and light soup', codAmount: 80 },
  { itemDescription: 'Kelewele and 2 sobolo', codAmount: 47.5 },
];
