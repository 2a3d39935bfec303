import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, shadows } from '@/design-system';

import { BaseInput, type BaseInputProps } from './BaseInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useInputStyles } from './inputStyles';

interface SearchFieldProps extends Omit<BaseInputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
  /** A pill with a shadow, for use over a map. */
  floating?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  floating = false,
  style,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation('common');
  const inputStyles = useInputStyles();
  return (
    <View style={[inputStyles.box, floating && styles.floating, style]}>
      <Icon name="search-outline" color="textSecondary" />
      <BaseInput
        role="searchbox"
        accessibilityLabel={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={18}
          color="textSecondary"
          label={t('clear')}
          style={inputStyles.trailingButton}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  floating: { borderWidth: 0, borderRadius: radii.full, boxShadow: shadows.floating },
});
