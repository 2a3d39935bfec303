import type { IconName } from '@/components/ui';
import type { locations } from '@/i18n/en/locations';

export type KnownCategory = keyof typeof locations.categories;

export const CATEGORY_ICONS: Record<KnownCategory, IconName> = {
  neighbourhood: 'map-outline',
  airport: 'airplane-outline',
  mall: 'bag-handle-outline',
  market: 'basket-outline',
  university: 'school-outline',
  hospital: 'medkit-outline',
  landmark: 'flag-outline',
  station: 'bus-outline',
  junction: 'git-merge-outline',
  supermarket: 'cart-outline',
  public_service: 'business-outline',
  school: 'school-outline',
  hotel: 'bed-outline',
  hostel: 'bed-outline',
  bank: 'card-outline',
  fuel: 'car-outline',
  clinic: 'medkit-outline',
  pharmacy: 'bandage-outline',
  restaurant: 'restaurant-outline',
  worship: 'people-outline',
  bus_stop: 'bus-outline',
  street: 'trail-sign-outline',
};

/** The operator may import places of any category. */
export function isKnownCategory(category: string): category is KnownCategory {
  return Object.keys(CATEGORY_ICONS).includes(category);
}
