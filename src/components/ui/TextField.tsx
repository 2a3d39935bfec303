import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type TextStyle } from 'react-native';

import { BaseInput, type BaseInputProps } from './BaseInput';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { useInputStyles } from './inputStyles';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, Omit<BaseInputProps, 'style'> {
  /** Fixed text before the value, such as a currency symbol. */
  prefix?: string;
  inputStyle?: StyleProp<TextStyle>;
}

/** A labelled input. `secureTextEntry` adds a button that reveals the text. */
export function TextField({
  label,
  error,
  hint,
  prefix,
  style,
  inputStyle,
  secureTextEntry = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          inputProps.editable === false && styles.readOnly,
        ]}
      >
        {prefix ? (
          <Text variant="bodyLarge" color="textSecondary">
            {prefix}
          </Text>
        ) : null}
        <BaseInput
          accessibilityLabel={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={secureTextEntry && !isRevealed}
          style={inputStyle}
          // The keyboard stays open while "Next" moves the focus.
          submitBehavior={inputProps.returnKeyType === 'next' ? 'submit' : undefined}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            iconSize={20}
            color="textSecondary"
            label={t(isRevealed ? 'hideText' : 'showText')}
            style={styles.trailingButton}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}
