import { StatusBar } from 'expo-status-bar';
import { useMemo, useRef, type ReactElement, type Ref } from 'react';
import { Modal, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useModalPresentation } from '@/components/ui';
import { createThemedStyles, useTheme } from '@/design-system';
import { useServiceArea } from '@/hooks/useServiceArea';

import { PickerFallback } from './PickerFallback';
import { PickerMap, type PickerMapHandle, type PickerOptions } from './PickerMap';

interface LocationPickerProps extends PickerOptions {
  visible: boolean;
  cityId: string;
}

type PickerContentProps = PickerOptions & { cityId: string; mapRef: Ref<PickerMapHandle> };

function PickerContent({ cityId, mapRef, ...options }: PickerContentProps): ReactElement {
  const { city, zones, tariff, locateZone, isLoading, error, refetch } = useServiceArea(cityId);
  const cityCenter = useMemo(() => city && { lat: city.centerLat, lng: city.centerLng }, [city]);

  if (!city || !cityCenter || !zones || !tariff || !locateZone) {
    return (
      <PickerFallback
        isLoading={isLoading}
        error={error}
        onRetry={refetch}
        onClose={options.onClose}
      />
    );
  }
  const area = { city, cityCenter, zones, tariff, locateZone };
  return <PickerMap ref={mapRef} area={area} {...options} />;
}

/** The Map Picker. It starts afresh from `value` each time it is shown. */
export function LocationPicker({ visible, ...props }: LocationPickerProps): ReactElement {
  const { colorScheme } = useTheme();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const isPresented = useModalPresentation(visible);
  const mapRef = useRef<PickerMapHandle>(null);

  function goBack(): void {
    if (mapRef.current) mapRef.current.goBack();
    else props.onClose();
  }

  return (
    <Modal
      visible={isPresented}
      animationType={isMotionReduced ? 'none' : 'slide'}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={goBack}
    >
      <View style={styles.container} onAccessibilityEscape={goBack} testID="location-picker">
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        <PickerContent mapRef={mapRef} {...props} />
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, backgroundColor: colors.background },
}));
