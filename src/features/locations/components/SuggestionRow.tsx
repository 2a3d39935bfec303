import type { Point } from '@domain/geo';
import { calculateBillableDistanceKm } from '@domain/pricing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListItem, type IconName } from '@/components/ui';
import type { Tone } from '@/design-system';
import { formatDistance, joinDetails } from '@/utils/format';

import { CATEGORY_ICONS, isKnownCategory } from '../categoryIcons';
import type { Place } from '../search';

interface SuggestionRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  /** With `pickup`, shows the distance, which tells places of the same name apart. */
  point?: Point;
  pickup?: Point | null;
  onPress: () => void;
}

export function SuggestionRow(props: SuggestionRowProps): ReactElement {
  const { icon, tone = 'neutral', point, pickup, ...itemProps } = props;
  return (
    <ListItem
      leading={<IconTile icon={icon} tone={tone} size={36} />}
      value={
        point && pickup ? formatDistance(calculateBillableDistanceKm(pickup, point)) : undefined
      }
      trailing={null}
      {...itemProps}
    />
  );
}

type PlaceRowProps = Pick<SuggestionRowProps, 'pickup' | 'onPress'> & { place: Place };

export function PlaceRow({ place, ...rowProps }: PlaceRowProps): ReactElement {
  const { t } = useTranslation('locations');
  const category = isKnownCategory(place.category) ? place.category : null;
  const details = [category && t(`categories.${category}`), place.area];
  return (
    <SuggestionRow
      icon={category ? CATEGORY_ICONS[category] : 'location-outline'}
      title={place.name}
      subtitle={joinDetails(details)}
      point={place}
      {...rowProps}
    />
  );
}
