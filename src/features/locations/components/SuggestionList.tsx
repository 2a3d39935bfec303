import type { Point } from '@domain/geo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyView, Text } from '@/components/ui';
import { createThemedStyles, sizes, spacing } from '@/design-system';
import { useIsOnline } from '@/hooks/useIsOnline';

import type { PlaceIndexState } from '../loading/placeIndexLoader';
import { selectPlace, selectPoint, selectRecentAddress, type PinSelection } from '../pinSelection';
import type { Suggestions } from '../suggestions';
import { ParsedLocationResult } from './ParsedLocationResult';
import { SearchShortcuts, type SearchShortcutsProps } from './SearchShortcuts';
import { PlaceRow, SuggestionRow } from './SuggestionRow';

function ListHeading({ title }: { title: string }): ReactElement {
  const styles = useStyles();
  return (
    <Text role="heading" variant="captionStrong" color="textSecondary" style={styles.heading}>
      {title}
    </Text>
  );
}

/** Credits the place list, or says why it is incomplete. */
function ListFooter({ places }: { places: PlaceIndexState }): ReactElement {
  const { t } = useTranslation('locations');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const offlineNote = isOnline || places.hasCityList ? null : t('search.bundledOnly');
  return (
    <Text variant="caption" color="textSecondary" align="center" style={styles.footer}>
      {places.isLoading ? t('search.loadingPlaces') : (offlineNote ?? places.attribution)}
    </Text>
  );
}

interface SuggestionListProps extends SearchShortcutsProps {
  suggestions: Suggestions;
  places: PlaceIndexState;
  pickup?: Point | null;
  /** The height of the bar that holds the search box. */
  topOffset: number;
  onSelect: (selection: PinSelection) => void;
}

/** Covers the map while the search is open. It has about 25 rows at most, so it is not virtualized. */
export function SuggestionList(props: SuggestionListProps): ReactElement {
  const { suggestions, places, pickup, topOffset, onSelect, ...shortcutProps } = props;
  const { location, recentAddresses, hasQuery } = suggestions;
  const { t } = useTranslation('locations');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The list mounts while the keyboard opens, and a KeyboardAvoidingView would miss its final height.
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const paddingBottom = Math.max(insets.bottom, keyboardHeight) + spacing.lg;
  const hasResults = location !== null || recentAddresses.length + suggestions.places.length > 0;

  return (
    <View style={[styles.container, { paddingTop: topOffset }]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {!hasQuery && <SearchShortcuts {...shortcutProps} />}
        {location && (
          <ParsedLocationResult
            location={location}
            locationText={suggestions.locationText}
            onSelectPoint={(point) => onSelect(selectPoint(point))}
            onChooseOnMap={props.onChooseOnMap}
          />
        )}
        {recentAddresses.length > 0 && <ListHeading title={t('search.recent')} />}
        {recentAddresses.map((address) => (
          <SuggestionRow
            key={`${address.addressText}|${address.lat}|${address.lng}`}
            icon="time-outline"
            title={address.addressText}
            subtitle={address.recipientName}
            point={address}
            pickup={pickup}
            onPress={() => onSelect(selectRecentAddress(address))}
          />
        ))}
        {suggestions.places.length > 0 && <ListHeading title={t('search.places')} />}
        {suggestions.places.map((place) => (
          <PlaceRow
            key={`${place.name}|${place.lat}|${place.lng}`}
            place={place}
            pickup={pickup}
            onPress={() => onSelect(selectPlace(place))}
          />
        ))}
        {hasQuery && !hasResults && (
          <EmptyView
            icon="search-outline"
            title={t('search.emptyTitle')}
            message={t('search.emptyMessage')}
            style={styles.empty}
            action={{
              label: t('search.chooseOnMap'),
              variant: 'secondary',
              icon: 'map-outline',
              onPress: props.onChooseOnMap,
            }}
          />
        )}
        {hasQuery && !location && <ListFooter places={places} />}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  content: { paddingHorizontal: sizes.screenPadding, paddingTop: spacing.xs },
  heading: { paddingTop: spacing.md, paddingBottom: spacing.xxs },
  empty: { flexGrow: 0 },
  footer: { paddingTop: spacing.lg },
}));
