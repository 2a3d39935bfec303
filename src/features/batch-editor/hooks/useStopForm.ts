import { useEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useAppStore } from '@/store/hooks';
import {
  draftActions,
  selectStopForms,
  type DraftStop,
  type StopFormValues,
} from '@/store/slices/drafts';

import { areFormsEqual, convertStopToForm, EMPTY_STOP_FORM } from '../stopFormValues';

export type StopFormApi = UseFormReturn<StopFormValues>;

interface StoredStopForm {
  form: StopFormApi;
  /** True when the form opened with unsaved input from earlier. */
  isRestored: boolean;
  /** Stops storing the form. Returns false if it was closed already, as on a double tap. */
  closeForm: () => boolean;
}

/** A form that is written to the draft on each change, and removed from it while it has none. */
export function useStopForm(
  draftId: string,
  formKey: string,
  stop: DraftStop | undefined,
): StoredStopForm {
  const store = useAppStore();
  const [savedValues] = useState(() => (stop ? convertStopToForm(stop) : EMPTY_STOP_FORM));
  const [restoredValues] = useState(() => selectStopForms(store.getState(), draftId)[formKey]);
  const form = useForm({ defaultValues: restoredValues ?? savedValues });
  const isOpen = useRef(true);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values }) {
          if (!isOpen.current) return;
          // The store freezes what it is given, and react-hook-form mutates its own values.
          const copy = { ...values, location: values.location && { ...values.location } };
          store.dispatch(
            areFormsEqual(values, savedValues)
              ? draftActions.discardStopForm({ draftId, formKey })
              : draftActions.setStopForm({ draftId, formKey, values: copy }),
          );
        },
      }),
    [draftId, form, formKey, savedValues, store],
  );

  function closeForm(): boolean {
    const wasOpen = isOpen.current;
    isOpen.current = false;
    return wasOpen;
  }

  return { form, isRestored: restoredValues !== undefined, closeForm };
}
