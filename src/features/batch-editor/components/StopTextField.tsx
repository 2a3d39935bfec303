import type { ComponentProps, ReactElement } from 'react';

import { FormTextField, type TextField } from '@/components/ui';
import type { FieldRule } from '@/hooks/useFieldRules';
import type { StopFormValues } from '@/store/slices/drafts';

import type { StopFormApi } from '../hooks/useStopForm';

type TextFieldProps = ComponentProps<typeof TextField>;
type StopTextFieldName = Exclude<keyof StopFormValues, 'location'>;

interface StopTextFieldProps extends Omit<TextFieldProps, 'ref' | 'value' | 'error' | 'onBlur'> {
  form: StopFormApi;
  name: StopTextFieldName;
  rules: FieldRule;
  /** The field that the return key moves to. */
  nextName?: StopTextFieldName;
}

/**
 * Validates when it loses the focus with text in it, and on each change while it has an error.
 * An empty field is not flagged before Save, because vendors fill the form in any order.
 */
export function StopTextField({
  form,
  name,
  nextName,
  onChangeText,
  ...fieldProps
}: StopTextFieldProps): ReactElement {
  return (
    <FormTextField
      control={form.control}
      name={name}
      returnKeyType={nextName && 'next'}
      onSubmitEditing={nextName && (() => form.setFocus(nextName))}
      onBlur={() => {
        if (form.getValues(name).trim()) void form.trigger(name);
      }}
      onChangeText={(text) => {
        if (form.getFieldState(name).invalid) void form.trigger(name);
        onChangeText?.(text);
      }}
      {...fieldProps}
    />
  );
}
