import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { useTheme } from '@/design-system';

import { Button } from './Button';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { useInputStyles } from './inputStyles';
import { ModalSheet } from './ModalSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SelectOption<Value extends string> {
  value: Value;
  label: string;
}

interface SelectFieldProps<Value extends string> extends FieldProps {
  placeholder: string;
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** Opens the platform's own picker: a wheel in a sheet on iOS, a dialog on Android. */
export function SelectField<Value extends string>(props: SelectFieldProps<Value>): ReactElement {
  return (
    <Field label={props.label} error={props.error} hint={props.hint} style={props.style}>
      {Platform.OS === 'ios' ? <WheelSelect {...props} /> : <DialogSelect {...props} />}
    </Field>
  );
}

function getSelectedLabel<Value extends string>(props: SelectFieldProps<Value>): string | null {
  return props.options.find((option) => option.value === props.value)?.label ?? null;
}

function SelectBox<Value extends string>(props: SelectFieldProps<Value>): ReactElement {
  const inputStyles = useInputStyles();
  const selectedLabel = getSelectedLabel(props);
  return (
    <View aria-hidden style={[inputStyles.box, Boolean(props.error) && inputStyles.invalid]}>
      <Text
        variant="bodyLarge"
        color={selectedLabel === null ? 'textSecondary' : 'textPrimary'}
        numberOfLines={1}
        style={styles.value}
      >
        {selectedLabel ?? props.placeholder}
      </Text>
      <Icon name="chevron-down" size={18} color="textSecondary" />
    </View>
  );
}

function DialogSelect<Value extends string>(props: SelectFieldProps<Value>): ReactElement {
  const { label, placeholder, options, value, onChange } = props;
  return (
    <View>
      <SelectBox {...props} />
      <Picker<Value | ''>
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value ?? ''}
        style={styles.transparentPicker}
        onFocus={Keyboard.dismiss}
        onValueChange={(nextValue) => {
          if (nextValue !== '' && nextValue !== value) onChange(nextValue);
        }}
      >
        <Picker.Item value="" label={placeholder} enabled={false} />
        {options.map((option) => (
          <Picker.Item key={option.value} value={option.value} label={option.label} />
        ))}
      </Picker>
    </View>
  );
}

function WheelSelect<Value extends string>(props: SelectFieldProps<Value>): ReactElement {
  const { label, placeholder, options, value, onChange } = props;
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const [wheelValue, setWheelValue] = useState<Value>();

  function openWheel(): void {
    // The wheel reports no change for the row that it starts on.
    setWheelValue(value ?? options[0]?.value);
    setIsOpen(true);
  }

  function confirmWheelValue(): void {
    setIsOpen(false);
    if (wheelValue !== undefined && wheelValue !== value) onChange(wheelValue);
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={getSelectedLabel(props) ?? placeholder}
        onPress={openWheel}
      >
        <SelectBox {...props} />
      </Touchable>
      <ModalSheet
        visible={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}
        footer={<Button label={t('done')} onPress={confirmWheelValue} />}
      >
        <Picker
          selectedValue={wheelValue}
          itemStyle={{ color: colors.textPrimary }}
          onValueChange={(nextValue) => setWheelValue(nextValue)}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} value={option.value} label={option.label} />
          ))}
        </Picker>
      </ModalSheet>
    </>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
  // Covers the styled box and takes its touches. TalkBack skips views whose opacity is 0.
  transparentPicker: { position: 'absolute', width: '100%', height: '100%', opacity: 0.01 },
});
