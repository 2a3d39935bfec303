import { VENDOR_TYPES } from '@domain/statuses';
import { TEXT_LIMITS } from '@domain/text';
import type { ReactElement } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, SelectField } from '@/components/ui';
import { useFieldRules } from '@/hooks/useFieldRules';
import type { City } from '@/store/api';

import type { ProfileValues } from '../profileValues';
import { PickupFields } from './PickupFields';

interface ProfileFieldsProps {
  form: UseFormReturn<ProfileValues>;
  cities: readonly Pick<City, 'id' | 'name'>[];
  /** The field to start in. `pickup` opens the Map Picker. */
  initialField?: keyof ProfileValues;
}

export function ProfileFields({ form, cities, initialField }: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation('profile');
  const rules = useFieldRules();

  function clearPickup(): void {
    form.setValue('pickup', null, { shouldDirty: true });
    form.setValue('pickupAddressText', '', { shouldDirty: true });
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="businessName"
        rules={rules.createTextRule(TEXT_LIMITS.businessName, t('form.businessNameRequired'))}
        label={t('form.businessName')}
        autoCapitalize="words"
        autoCorrect={false}
        textContentType="organizationName"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('contactName')}
      />
      <Controller
        control={form.control}
        name="vendorType"
        rules={{ required: t('form.vendorTypeRequired') }}
        render={({ field, fieldState }) => (
          <SelectField
            label={t('form.vendorType')}
            placeholder={t('form.vendorTypePlaceholder')}
            options={VENDOR_TYPES.map((value) => ({ value, label: t(`vendorType.${value}`) }))}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="contactName"
        rules={rules.createTextRule(TEXT_LIMITS.contactName, t('form.contactNameRequired'))}
        label={t('form.contactName')}
        autoFocus={initialField === 'contactName'}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('contactPhone')}
      />
      <FormTextField
        control={form.control}
        name="contactPhone"
        rules={rules.phone}
        label={t('form.contactPhone')}
        placeholder={t('form.contactPhonePlaceholder')}
        hint={t('form.contactPhoneHint')}
        autoFocus={initialField === 'contactPhone'}
        autoComplete="tel"
        keyboardType="phone-pad"
        returnKeyType="done"
      />
      <Controller
        control={form.control}
        name="cityId"
        rules={{ required: t('form.cityRequired') }}
        render={({ field, fieldState }) => (
          <SelectField
            label={t('form.city')}
            placeholder={t('form.cityPlaceholder')}
            options={cities.map(({ id, name }) => ({ value: id, label: name }))}
            value={field.value}
            error={fieldState.error?.message}
            onChange={(cityId) => {
              field.onChange(cityId);
              form.clearErrors('cityId');
              clearPickup();
            }}
          />
        )}
      />
      <PickupFields form={form} startsOpen={initialField === 'pickup'} />
    </>
  );
}
