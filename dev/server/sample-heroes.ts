import type { HeroAvailability } from '../../server/src/domain/statuses.ts';
import type { HeroInput } from '../../server/src/modules/heroes/operator-service.ts';

export interface SampleHero extends HeroInput {
  /** Without an active batch. The simulator leaves an offline hero alone. */
  availability: HeroAvailability;
  /** The simulator changes this hero's availability at random. */
  hasVariableAvailability?: boolean;
}

/** Fixed, so that the simulator, Playwright and curl can act as a sample hero. */
export function getSampleHeroToken(heroCode: string): string {
  return `sample-${heroCode}`;
}

export const SAMPLE_HEROES: readonly SampleHero[] = [
  {
    heroCode: 'H-102',
    fullName: 'Kofi Asante',
    phone: '+233240000102',
    cityName: 'Accra',
    zoneNames: ['Cantonments', 'Airport', 'East Legon'],
    availability: 'available',
  },
  {
    heroCode: 'H-205',
    fullName: 'Esi Quaye',
    phone: '+233240000205',
    cityName: 'Accra',
    zoneNames: ['East Legon', 'Lapaz'],
    availability: 'busy',
  },
  {
    heroCode: 'H-118',
    fullName: 'Musa Ibrahim',
    phone: '+233240000118',
    cityName: 'Accra',
    zoneNames: ['Dansoman', 'Kaneshie'],
    availability: 'available',
    hasVariableAvailability: true,
  },
  {
    heroCode: 'H-131',
    fullName: 'Nii Tetteh',
    phone: '+233240000131',
    cityName: 'Accra',
    zoneNames: ['Tema', 'Spintex'],
    availability: 'busy',
    hasVariableAvailability: true,
  },
  {
    heroCode: 'H-140',
    fullName: 'Selorm Agbo',
    phone: '+233240000140',
    cityName: 'Accra',
    zoneNames: ['Madina', 'Adenta'],
    availability: 'offline',
  },
  {
    heroCode: 'H-157',
    fullName: 'Adwoa Nyarko',
    phone: '+233240000157',
    cityName: 'Accra',
    zoneNames: ['Osu', 'La', 'Ridge', 'Adabraka'],
    availability: 'available',
    hasVariableAvailability: true,
  },
  {
    heroCode: 'H-311',
    fullName: 'Kwabena Osei',
    phone: '+233240000611',
    cityName: 'Kumasi',
    zoneNames: ['Adum', 'Asafo', 'Bantama'],
    availability: 'available',
  },
  {
    heroCode: 'H-324',
    fullName: 'Yaa Frimpong',
    phone: '+233240000624',
    cityName: 'Kumasi',
    zoneNames: ['KNUST', 'Oforikrom'],
    availability: 'busy',
    hasVariableAvailability: true,
  },
];
