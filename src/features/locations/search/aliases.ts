import { createNameKey } from './normalization';

/**
 * Short names and other spellings, by the full name of the place. They are kept apart from the
 * bundled list so that they also apply to the server's places.
 */
const ALIASES_BY_NAME: Record<string, string[]> = {
  '37 Military Hospital': ['37', '37 Hospital', 'Military Hospital'],
  'A&C Mall': ['ANC Mall', 'A&C'],
  Abelemkpe: ['Abelenkpe'],
  'Accra International Conference Centre': ['AICC'],
  'Accra New Town': ['New Town'],
  'Accra Sports Stadium': ['Ohene Djan Stadium'],
  'Accra Technical University': ['ATU', 'Accra Poly'],
  'Achimota Mall': ['Achimota Retail Centre'],
  'Achimota School': ['Achimota Senior High School', 'Motown'],
  Adenta: ['Adentan'],
  Ahinsan: ['Ahensan'],
  'Airport Hills': ['Airport Hills Residential Area'],
  'Airport Residential Area': ['Airport Residential', 'Airport'],
  'Ako Adjei Interchange': ['Sankara'],
  Asawase: ['Asawasi'],
  Ashaiman: ['Ashiaman'],
  'Ashaley Botwe': ['Botwe'],
  'Ashanti New Town': ['Ashtown'],
  Asuoyeboah: ['Asuoyeboa'],
  Baatsona: ['Baatsonaa', 'Batsonaa'],
  'Baba Yara Stadium': ['Kumasi Sports Stadium'],
  Bubuashie: ['Bubiashie'],
  Cantonments: ['Cantonment'],
  Chirapatre: ['Kyirapatere'],
  Dzorwulu: ['Jowulu', 'Djorwulu'],
  'Ghana Institute of Management and Public Administration': ['GIMPA'],
  'Ghana International School': ['GIS'],
  Gyinyase: ['Gyenyasi'],
  'Independence Square': ['Black Star Square'],
  'Jubilee House': ['Flagstaff House'],
  'Kaneshie Station': ['Kaneshie Market Station'],
  'Kantamanto Market': ['Kantamanto'],
  'Kejetia Market': ['Kejetia'],
  'Kempinski Hotel': ['Kempinski', 'Kempinski Hotel Gold Coast City'],
  Kentinkrono: ['Kantinkronu'],
  'KNUST Hospital': ['Tech Hospital'],
  'Komfo Anokye Teaching Hospital': ['KATH', 'Komfo Anokye Hospital', 'Komfo Anokye'],
  'Korle Bu Teaching Hospital': ['KBTH', 'Korle Bu Hospital'],
  'Kotoka International Airport': ['Kotoka', 'Kotoka Airport', 'Accra Airport', 'Airport'],
  Krofrom: ['Krofuom'],
  Kronum: ['Kronom'],
  'Kumasi Airport': ['Prempeh I International Airport'],
  'Kwame Nkrumah Circle': ['Circle', 'Nkrumah Circle', 'Kwame Nkrumah Interchange'],
  'Kwame Nkrumah Memorial Park': ['Nkrumah Mausoleum'],
  'Kwame Nkrumah University of Science and Technology': ['KNUST', 'Tech'],
  Kwashieman: ['Kwasiman'],
  La: ['Labadi'],
  'Lakeside Estate': ['Lakeside'],
  Lapaz: ['Abeka Lapaz'],
  'Legon Botanical Gardens': ['University of Ghana Botanical Gardens'],
  Maamobi: ['Mamobi'],
  'Makola Market': ['Makola'],
  'Mallam Atta Market': ['Malata Market'],
  'Manhyia Hospital': ['Manhyia District Hospital'],
  'Manhyia Palace': ['Manhyia Palace Museum'],
  'Methodist University': ['Methodist University College'],
  'Mövenpick Ambassador Hotel': ['Mövenpick', 'Mövenpick Hotel'],
  'National Mosque': ['Ghana National Mosque'],
  'Osu Castle': ['Christiansborg Castle'],
  'Oxford Street': ['Osu Oxford Street'],
  "Presbyterian Boys' Senior High School": [
    'Presec',
    "Presbyterian Boys' Secondary School (PRESEC)",
  ],
  'Ridge Hospital': ['Greater Accra Regional Hospital'],
  Santasi: ['Santase'],
  'South La': ['South La Estate'],
  'Spanner Junction': ['Spanner'],
  Spintex: ['Spintex Road'],
  'St Thomas Aquinas Senior High School': ['Aquinas', 'Aquinas Secondary School'],
  'Tema Senior High School': ['Temasco', 'Tema Secondary School'],
  'Tetteh Quarshie Interchange': ['Tetteh Quarshie'],
  'Trade Fair Centre': ['Trade Fair'],
  'Trasacco Valley': ['Trasacco', 'Trassaco'],
  'University of Ghana': ['UG', 'Legon', 'Legon Campus', 'Legon University'],
  'University of Ghana Medical Centre': ['UGMC', 'University of Ghana Medical Centre Limited'],
  'University of Professional Studies': ['UPSA', 'University of Professional Studies, Accra'],
  'University of Professional Studies, Accra': ['UPSA', 'University of Professional Studies'],
  'West Legon': ['Westlands', 'West Legon Residential'],
};

const ALIASES_BY_KEY = new Map(
  Object.entries(ALIASES_BY_NAME).map(([name, aliases]) => [createNameKey(name), aliases]),
);

const TEMA_COMMUNITY_KEY = /^(?:tema)?community(\d+)$/;

export function getAliases(nameKey: string): readonly string[] {
  const communityNumber = TEMA_COMMUNITY_KEY.exec(nameKey)?.[1];
  if (communityNumber) {
    return ['Community', 'Tema Community', 'Tema C', 'C'].map(
      (name) => `${name} ${communityNumber}`,
    );
  }
  return ALIASES_BY_KEY.get(nameKey) ?? [];
}
