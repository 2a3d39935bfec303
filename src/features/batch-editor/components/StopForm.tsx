import * as Haptics from 'expo-haptics';
import { useState, type ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { ActionBar, FormScrollView, Header, Screen } from '@/components/layout';
import { ButtonRow, IconButton, Notice } from '@/components/ui';
import { spacing } from '@/design-system';
import { useGoBack } from '@/hooks/useGoBack';
import { useServiceArea } from '@/hooks/useServiceArea';
import { useToast } from '@/hooks/useToast';
import { useAppDispatch } from '@/store/hooks';
import {
  draftActions,
  NEW_STOP_FORM_KEY,
  type Draft,
  type StopFormValues,
} from '@/store/slices/drafts';

import { useDraftLock } from '../hooks/useDraftLock';
import { useStopActions } from '../hooks/useStopActions';
import { useStopForm } from '../hooks/useStopForm';
import { convertFormToStop } from '../stopFormValues';
import { OrderFields } from './OrderFields';
import { RecipientFields, type SuggestingField } from './RecipientFields';
import { StopLocationField } from './StopLocationField';
import { StopPriceSummary } from './StopPriceSummary';

/** Keeps two suggestions visible between the field and the keyboard. */
const SUGGESTIONS_CLEARANCE = 120;

interface StopFormProps {
  draft: Draft;
  cityId: string;
  /** An id that the draft does not have is saved as a new stop. */
  stopId: string | undefined;
  /** Asks for a fresh form: for the same stop, or without `stopId` for a new one. */
  onRestart: (stopId?: string) => void;
}

export function StopForm({ draft, cityId, stopId, onRestart }: StopFormProps): ReactElement {
  const { t } = useTranslation('editor');
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const { showToast } = useToast();
  const { removeStop } = useStopActions(draft.id);
  const { tariff, locateZone } = useServiceArea(cityId);
  const lock = useDraftLock(draft);

  const formKey = stopId ?? NEW_STOP_FORM_KEY;
  const stopIndex = draft.stops.findIndex(({ id }) => id === stopId);
  const stop = draft.stops[stopIndex];
  const { form, isRestored, closeForm } = useStopForm(draft.id, formKey, stop);
  // Saving appends the stop, which must not renumber the form while it slides away.
  const [stopNumber] = useState(stop ? stopIndex + 1 : draft.stops.length + 1);
  const isBlank = !stop && !isRestored;
  const [suggestingField, setSuggestingField] = useState<SuggestingField | null>(
    isBlank ? 'phone' : null,
  );

  function saveStop(values: StopFormValues, next: 'leave' | 'addAnother'): void {
    if (!closeForm()) return;
    const fields = convertFormToStop(values);
    dispatch(draftActions.saveStop({ draftId: draft.id, stopId, fields }));
    // A new stop's row is at the end of the list, which is often out of view.
    if (!stop || next === 'addAnother') {
      showToast({ message: t(stop ? 'form.updated' : 'form.added', { number: stopNumber }) });
    }
    if (next === 'leave') goBack();
    else onRestart();
  }

  function showErrors(errors: FieldErrors<StopFormValues>): void {
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
    setSuggestingField(null);
    // The location has no input to focus, and the keyboard may be covering it.
    if (Object.keys(errors).join() === 'location') Keyboard.dismiss();
  }

  function submitForm(next: 'leave' | 'addAnother'): void {
    void form.handleSubmit((values) => saveStop(values, next), showErrors)();
  }

  function discardInput(): void {
    closeForm();
    dispatch(draftActions.discardStopForm({ draftId: draft.id, formKey }));
    onRestart(stop?.id);
  }

  function removeAndLeave(id: string): void {
    if (!closeForm()) return;
    removeStop(id);
    goBack();
  }

  return (
    <Screen testID="stop-form">
      <Header
        title={t('form.title', { number: stopNumber })}
        trailing={
          stop && (
            <IconButton
              icon="trash-outline"
              label={t('stop.remove')}
              disabled={lock !== null}
              style={styles.removeButton}
              onPress={() => removeAndLeave(stop.id)}
            />
          )
        }
      />
      <FormScrollView clearance={suggestingField ? SUGGESTIONS_CLEARANCE : undefined}>
        {isRestored && (
          <Notice
            tone="neutral"
            icon="create-outline"
            message={t('form.restored')}
            action={{
              label: t(stop ? 'form.discard.editedStop' : 'form.discard.newStop'),
              onPress: discardInput,
            }}
          />
        )}
        <RecipientFields
          form={form}
          stops={draft.stops}
          stopId={stopId}
          autoFocus={isBlank}
          suggestingField={suggestingField}
          onSuggestingFieldChange={setSuggestingField}
        />
        <StopLocationField
          form={form}
          cityId={cityId}
          pickup={draft.pickup}
          locateZone={locateZone}
        />
        <OrderFields form={form} onFocus={() => setSuggestingField(null)} />
      </FormScrollView>
      <ActionBar hint={lock ? t(`lock.${lock}`) : undefined}>
        <StopPriceSummary form={form} pickup={draft.pickup} tariff={tariff} />
        <ButtonRow
          buttons={[
            {
              variant: 'secondary',
              label: t('form.saveAndAdd'),
              disabled: lock !== null,
              onPress: () => submitForm('addAnother'),
            },
            {
              label: t('form.save'),
              disabled: lock !== null,
              onPress: () => submitForm('leave'),
            },
          ]}
        />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  removeButton: { marginRight: -spacing.md },
});
