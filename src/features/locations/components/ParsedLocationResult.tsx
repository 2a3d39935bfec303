import type { Point } from '@domain/geo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { formatCoordinates } from '@/utils/format';

import type { ParsedLocation } from '../parsing';
import { SuggestionRow } from './SuggestionRow';

interface ParsedLocationResultProps {
  location: ParsedLocation;
  onSelectPoint: (point: Point) => void;
  onChooseOnMap: () => void;
}

/** Offers typed coordinates, or says why a link or a code cannot become a pin. */
export function ParsedLocationResult(props: ParsedLocationResultProps): ReactElement {
  const { location, onSelectPoint, onChooseOnMap } = props;
  const { t } = useTranslation('locations');
  const action = { label: t('search.chooseOnMap'), onPress: onChooseOnMap };

  switch (location.kind) {
    case 'coordinates':
      return (
        <SuggestionRow
          icon="location"
          tone="success"
          title={t('search.dropPin')}
          subtitle={formatCoordinates(location)}
          onPress={() => onSelectPoint(location)}
        />
      );
    case 'link_without_coordinates':
      return (
        <Notice
          tone="warning"
          icon="link"
          title={t('search.shortLinkTitle')}
          message={t('search.shortLinkMessage')}
          action={action}
        />
      );
    case 'digital_address':
      return (
        <Notice
          tone="info"
          title={t('search.digitalAddressTitle')}
          message={t('search.digitalAddressMessage', { code: location.code })}
          action={action}
        />
      );
  }
}
