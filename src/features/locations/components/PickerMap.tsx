import type { Point } from '@domain/geo';
import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/ui';
import { useServices } from '@/providers/ServicesProvider';

import { useLocationSearch } from '../hooks/useLocationSearch';
import { usePinSelection } from '../hooks/usePinSelection';
import { usePlaceIndex } from '../hooks/usePlaceIndex';
import { useSuggestions } from '../hooks/useSuggestions';
import type { PickerArea } from '../pickerArea';
import { selectPoint, type PickedLocation, type PinSelection } from '../pinSelection';
import { selectFirstSuggestion } from '../suggestions';
import { LocationFailureNotice } from './LocationFailureNotice';
import { MapControls } from './MapControls';
import { PickerTopBar } from './PickerTopBar';
import { SelectionPanel } from './SelectionPanel';
import { SuggestionList } from './SuggestionList';
import { useOutlineStyles } from './useOutlineStyles';

/** Used for the first frame, before the bar and the panel are measured. */
const ESTIMATED_BAR_HEIGHT = 96;
const ESTIMATED_PANEL_HEIGHT = 200;

export interface PickerOptions {
  value: (Point & { isApproximate?: boolean }) | null;
  /** Set when choosing a stop: adds the distance, the cost and recent addresses. */
  pickup?: Point | null;
  /** Opens the search with this text when `value` is null. */
  initialQuery?: string;
  /** The heading until there is a pin. */
  title?: string;
  /** The caller hides the picker. */
  onConfirm: (location: PickedLocation) => void;
  onClose: () => void;
}

export interface PickerMapHandle {
  /** Closes the search if it is open, and otherwise the picker. */
  goBack: () => void;
}

type PickerMapProps = PickerOptions & { area: PickerArea; ref: Ref<PickerMapHandle> };

export function PickerMap({ area, ref, ...options }: PickerMapProps): ReactElement {
  const { value, pickup, initialQuery = '', title, onConfirm, onClose } = options;
  const { city, cityCenter, zones, locateZone } = area;
  const { t } = useTranslation('locations');
  const { outline } = useOutlineStyles();
  const { MapView } = useServices();
  const [barHeight, setBarHeight] = useState(ESTIMATED_BAR_HEIGHT);
  const [panelHeight, setPanelHeight] = useState(ESTIMATED_PANEL_HEIGHT);
  const places = usePlaceIndex(city.id);
  const pin = usePinSelection({
    initialSelection: value && selectPoint(value, value.isApproximate),
    cityCenter,
    isInServiceArea: (point) => locateZone(point) !== null,
  });
  const search = useLocationSearch({
    initialQuery: value ? '' : initialQuery.trim(),
    cityCenter,
    onPastePoint: (point) => pin.showSelection(selectPoint(point)),
  });
  const suggestions = useSuggestions({
    query: search.query,
    cityCenter,
    index: places.index,
    offersRecentAddresses: Boolean(pickup),
  });
  const zone = pin.selection && locateZone(pin.selection.point);
  const goBack = search.isOpen ? search.closeSearch : onClose;
  useImperativeHandle(ref, () => ({ goBack }));

  function chooseSuggestion(selection: PinSelection | null): void {
    if (!selection) return;
    pin.showSelection(selection);
    search.closeSearch();
  }

  function chooseCurrentLocation(): void {
    search.closeSearch();
    void pin.dropPinAtCurrentLocation();
  }

  return (
    <>
      <PickerTopBar
        onBack={goBack}
        onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)}
      >
        <SearchField
          floating
          value={search.query}
          placeholder={t('search.placeholder')}
          style={[styles.searchField, outline]}
          onChangeText={search.changeQuery}
          onFocus={search.openSearch}
          onSubmitEditing={() => chooseSuggestion(selectFirstSuggestion(suggestions))}
        />
      </PickerTopBar>
      <View style={styles.mapLayer} aria-hidden={search.isOpen}>
        <View style={StyleSheet.absoluteFill} onTouchStart={pin.recordMapTouch}>
          <MapView
            isInteractive
            bounds={pin.cameraBounds}
            padding={{ top: barHeight, right: 0, bottom: panelHeight, left: 0 }}
            zones={zones}
            highlightedZoneId={zone?.id}
            pin={pin.selection?.point}
            pickup={pickup}
            accessibilityLabel={t('picker.mapLabel')}
            onPress={pin.dropPin}
            onPinDragEnd={pin.dropPin}
            testID="picker-map"
          />
        </View>
        <MapControls
          isLocating={pin.isLocating}
          attribution={places.attribution}
          cityName={city.name}
          onLocate={chooseCurrentLocation}
          onShowCity={pin.selection && !zone ? pin.showCity : undefined}
        />
        <SelectionPanel
          area={area}
          index={places.index}
          selection={pin.selection}
          zone={zone}
          pickup={pickup}
          title={title}
          digitalAddress={search.digitalAddress}
          onRemoveDigitalAddress={search.removeDigitalAddress}
          onConfirm={onConfirm}
          onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height)}
        />
      </View>
      {pin.locationFailure && !search.isOpen && (
        <LocationFailureNotice failure={pin.locationFailure} />
      )}
      {search.isOpen && (
        <SuggestionList
          suggestions={suggestions}
          places={places}
          pickup={pickup}
          topOffset={barHeight}
          onSelect={chooseSuggestion}
          onPaste={search.changeQuery}
          onLocate={chooseCurrentLocation}
          onChooseOnMap={search.closeSearch}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searchField: { flex: 1 },
  mapLayer: { position: 'absolute', inset: 0, justifyContent: 'flex-end' },
});
