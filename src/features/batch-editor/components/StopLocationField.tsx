import type { Point } from '@domain/geo';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { LocationCard } from '@/components/business/LocationCard';
import { isSamePoint } from '@/components/business/routeMapModel';
import { LocationPicker, mergeAddressText, type PickedLocation } from '@/features/locations';
import type { ServiceArea } from '@/hooks/useServiceArea';
import { formatCoordinates } from '@/utils/format';

import type { StopFormApi } from '../hooks/useStopForm';

interface StopLocationFieldProps {
  form: StopFormApi;
  cityId: string;
  pickup: Point;
  locateZone: ServiceArea['locateZone'];
}

export function StopLocationField({
  form,
  cityId,
  pickup,
  locateZone,
}: StopLocationFieldProps): ReactElement {
  const { t } = useTranslation('editor');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [suggestedAddress, setSuggestedAddress] = useState<string | null>(null);

  function validateLocation(point: Point | null): true | string {
    if (!point) return t('form.locationRequired');
    return locateZone?.(point) !== null || t('form.locationOutsideArea');
  }

  const { field, fieldState } = useController({
    control: form.control,
    name: 'location',
    rules: { validate: validateLocation },
  });
  const location = field.value;
  const zone = location && locateZone?.(location);
  const isOutsideArea = location !== null && zone === null;

  function setLocation(picked: PickedLocation): void {
    const { lat, lng, isApproximate } = picked;
    const addressText = form.getValues('addressText');
    // An address that only described the previous pin follows the pin.
    const isPinMoved = !location || !isSamePoint(location, picked);
    const ownText = isPinMoved && addressText === suggestedAddress ? '' : addressText;
    const mergedText = mergeAddressText(ownText, picked);
    form.setValue('location', { lat, lng, isApproximate }, { shouldValidate: true });
    form.setValue('addressText', mergedText, { shouldValidate: true });
    if (!ownText.trim() && !picked.digitalAddress) setSuggestedAddress(mergedText);
    setIsPickerOpen(false);
  }

  function getTitle(): string {
    if (zone) return t('form.zone', { zone: zone.name });
    return t(isOutsideArea ? 'problems.outsideArea' : 'form.pin');
  }

  return (
    <>
      <LocationCard
        testID="stop-location"
        point={location}
        title={getTitle()}
        subtitle={location ? formatCoordinates(location) : undefined}
        warning={location?.isApproximate ? t('stop.approximate') : undefined}
        actionLabel={t('form.movePin')}
        error={isOutsideArea ? t('form.locationOutsideArea') : fieldState.error?.message}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
      />
      <LocationPicker
        visible={isPickerOpen}
        cityId={cityId}
        value={location}
        pickup={pickup}
        initialQuery={location ? undefined : form.getValues('addressText')}
        onConfirm={setLocation}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
