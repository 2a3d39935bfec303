import type { Point } from '@domain/geo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useOpenLink } from '@/hooks/useOpenLink';
import { formatCoordinates } from '@/utils/format';

import type { ParsedLocation } from '../parsing';
import { SuggestionRow } from './SuggestionRow';

const URL_SCHEME = /^(?:https?|geo):/i;

interface ParsedLocationResultProps {
  location: ParsedLocation;
  locationText: string;
  onSelectPoint: (point: Point) => void;
  onChooseOnMap: () => void;
}

/** Offers typed coordinates, or says why a link or a code cannot become a pin. */
export function ParsedLocationResult(props: ParsedLocationResultProps): ReactElement {
  const { location, locationText, onSelectPoint, onChooseOnMap } = props;
  const { t } = useTranslation('locations');
  const openLink = useOpenLink();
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
        <>
          <Notice
            tone="warning"
            icon="link"
            title={t('search.shortLinkTitle')}
            message={t('search.shortLinkMessage')}
            action={action}
          />
          <SuggestionRow
            icon="open-outline"
            tone="success"
            title={t('search.openLink')}
            subtitle={t('search.openLinkHint')}
            onPress={() =>
              openLink(URL_SCHEME.test(locationText) ? locationText : `https://${locationText}`)
            }
          />
        </>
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
