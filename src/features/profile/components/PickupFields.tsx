import { calculateHaversineKm } from '@domain/geo';
import { TEXT_LIMITS } from '@domain/text';
import { useState, type ReactElement } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LocationCard } from '@/components/business/LocationCard';
import { Field, FormTextField } from '@/components/ui';
import { LocationPicker, mergeAddressText, type PickedLocation } from '@/features/locations';
import { useFieldRules } from '@/hooks/useFieldRules';
import { useServiceArea } from '@/hooks/useServiceArea';
import { formatCoordinates } from '@/utils/format';

import type { ProfileValues } from '../profileValues';

/** A pin moved further than this is another place, which the old address no longer describes. */
const PIN_ADJUSTMENT_KM = 0.5;

interface PickupFieldsProps {
  form: UseFormReturn<ProfileValues>;
  startsOpen: boolean;
}

export function PickupFields({ form, startsOpen }: PickupFieldsProps): ReactElement {
  const { t } = useTranslation('profile');
  const rules = useFieldRules();
  const [isPickerOpen, setIsPickerOpen] = useState(startsOpen);
  const cityId = useWatch({ control: form.control, name: 'cityId' });
  const {
    field: { value: pickup, onChange: setPickup },
    fieldState,
  } = useController({
    control: form.control,
    name: 'pickup',
    rules: { validate: (point) => point !== null || t('form.pickupRequired') },
  });
  const { locateZone } = useServiceArea(cityId);
  const zone = pickup && locateZone?.(pickup);

  async function openPicker(): Promise<void> {
    // The map shows the zones of the chosen city.
    if (await form.trigger('cityId')) setIsPickerOpen(true);
  }

  function applyLocation(location: PickedLocation): void {
    setIsPickerOpen(false);
    setPickup({ lat: location.lat, lng: location.lng });
    const isSamePlace = !pickup || calculateHaversineKm(pickup, location) <= PIN_ADJUSTMENT_KM;
    const keptText = isSamePlace ? form.getValues('pickupAddressText') : '';
    form.setValue('pickupAddressText', mergeAddressText(keptText, location), { shouldDirty: true });
  }

  return (
    <>
      <Field label={t('form.pickup')}>
        <LocationCard
          point={pickup}
          title={zone ? t('form.pickupZone', { zone: zone.name }) : t('form.pickupPin')}
          subtitle={pickup ? formatCoordinates(pickup) : undefined}
          actionLabel={t('form.changePickup')}
          error={fieldState.error?.message}
          onPress={() => void openPicker()}
        />
      </Field>
      {pickup && (
        <FormTextField
          control={form.control}
          name="pickupAddressText"
          rules={rules.createTextRule({ ...TEXT_LIMITS.addressText, min: 0 })}
          label={t('form.pickupAddress')}
          placeholder={t('form.pickupAddressPlaceholder')}
          returnKeyType="done"
        />
      )}
      {cityId && (
        <LocationPicker
          visible={isPickerOpen}
          title={t('form.pickup')}
          cityId={cityId}
          value={pickup}
          onClose={() => setIsPickerOpen(false)}
          onConfirm={applyLocation}
        />
      )}
    </>
  );
}
