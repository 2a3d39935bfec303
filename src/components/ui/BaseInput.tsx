import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, useTheme } from '@/design-system';

import { useInputStyles } from './inputStyles';

export interface BaseInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** The themed, borderless input inside `TextField` and `SearchField`. */
export function BaseInput({ style, ...inputProps }: BaseInputProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const styles = useInputStyles();
  return (
    <TextInput
      cursorColor={colors.primary}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      style={[styles.input, inputProps.multiline && styles.multiline, style]}
      {...inputProps}
    />
  );
}
