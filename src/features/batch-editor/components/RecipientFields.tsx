import { normalizePhoneNumber } from '@domain/phone';
import { TEXT_LIMITS } from '@domain/text';
import { useMemo, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '@/design-system';
import { useFieldRules } from '@/hooks/useFieldRules';
import { api, type Recipient } from '@/store/api';
import type { DraftStop } from '@/store/slices/drafts';

import type { StopFormApi } from '../hooks/useStopForm';
import {
  createRecipientIndex,
  listRecentRecipients,
  searchRecipientsByName,
  searchRecipientsByPhone,
} from '../recipientSearch';
import { fillFormFromRecipient } from '../stopFormValues';
import { FilledRecipientNote, RecipientSuggestions } from './RecipientSuggestions';
import { StopTextField } from './StopTextField';

export type SuggestingField = 'phone' | 'name';

interface RecipientFieldsProps {
  form: StopFormApi;
  stops: readonly DraftStop[];
  stopId: string | undefined;
  autoFocus: boolean;
  /** The field whose suggestions show. */
  suggestingField: SuggestingField | null;
  onSuggestingFieldChange: (field: SuggestingField | null) => void;
}

/** The phone and the name, each with the past recipients that match it. */
export function RecipientFields({
  form,
  stops,
  stopId,
  autoFocus,
  suggestingField,
  onSuggestingFieldChange,
}: RecipientFieldsProps): ReactElement {
  const { t } = useTranslation('editor');
  const rules = useFieldRules();
  // The vendor's navigator keeps the list loaded, and the store keeps it for offline use.
  const { currentData: recipientList } = api.endpoints.listRecipients.useQueryState();
  const index = useMemo(() => createRecipientIndex(recipientList?.items ?? []), [recipientList]);
  const [filledRecipient, setFilledRecipient] = useState<Recipient | null>(null);
  const [phoneText, nameText] = useWatch({
    control: form.control,
    name: ['recipientPhone', 'recipientName'],
  });

  const phoneNumber = normalizePhoneNumber(phoneText);
  const samePhoneIndex = stops.findIndex(
    ({ id, recipientPhone }) => recipientPhone === phoneNumber && id !== stopId,
  );

  function findPhoneSuggestions(): Recipient[] {
    if (phoneText) return searchRecipientsByPhone(index, phoneText);
    return listRecentRecipients(index, new Set(stops.map((stop) => stop.recipientPhone)));
  }

  function fillFromRecipient(recipient: Recipient): void {
    form.reset(fillFormFromRecipient(form.getValues(), recipient));
    setFilledRecipient(recipient);
    onSuggestingFieldChange(null);
    // Uncovers the filled fields and the price, for a look before saving.
    Keyboard.dismiss();
  }

  return (
    <>
      <View style={styles.field}>
        <StopTextField
          form={form}
          name="recipientPhone"
          nextName="recipientName"
          rules={rules.phone}
          label={t('form.phone')}
          hint={
            samePhoneIndex < 0 ? undefined : t('form.samePhone', { number: samePhoneIndex + 1 })
          }
          autoFocus={autoFocus}
          inputMode="tel"
          // The system would offer the vendor's own number.
          autoComplete="off"
          onChangeText={() => onSuggestingFieldChange('phone')}
        />
        {suggestingField === 'phone' && (
          <RecipientSuggestions
            recipients={findPhoneSuggestions()}
            heading={phoneText ? undefined : t('recipients.recent')}
            onSelect={fillFromRecipient}
          />
        )}
        {suggestingField !== 'phone' && filledRecipient?.recipientPhone === phoneNumber && (
          <FilledRecipientNote recipient={filledRecipient} />
        )}
      </View>
      <View style={styles.field}>
        <StopTextField
          form={form}
          name="recipientName"
          nextName="addressText"
          rules={rules.createTextRule(TEXT_LIMITS.recipientName, t('form.nameRequired'))}
          label={t('form.name')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          onFocus={() => onSuggestingFieldChange(null)}
          // With a complete number, a namesake's details would replace the right ones.
          onChangeText={() => onSuggestingFieldChange(phoneNumber ? null : 'name')}
        />
        {suggestingField === 'name' && (
          <RecipientSuggestions
            recipients={searchRecipientsByName(index, nameText)}
            onSelect={fillFromRecipient}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
