import type { ReactElement } from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
> = Pick<UseControllerProps<Values, Name>, 'control' | 'name' | 'rules'> &
  Omit<TextFieldProps, 'ref' | 'value' | 'error'>;

/** A `TextField` bound to react-hook-form. The form's `setFocus(name)` focuses it. */
export function FormTextField<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
>({
  control,
  name,
  rules,
  onChangeText,
  onBlur,
  ...fieldProps
}: FormTextFieldProps<Values, Name>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState,
  } = useController({ control, name, rules });

  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        markTouched();
        onBlur?.(event);
      }}
      {...fieldProps}
    />
  );
}
