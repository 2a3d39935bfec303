import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { flushRequests } from './timers';

/** Chooses `value` in the `SelectField` named `label`, through the platform's own picker. */
export async function selectOption(label: string, value: string): Promise<void> {
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByRole('button', { name: label }));
    const doneButton = await screen.findByRole('button', { name: 'Done' });
    fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', value);
    fireEvent.press(doneButton);
  } else {
    fireEvent(screen.UNSAFE_getByProps({ prompt: label }), 'valueChange', value);
  }
  await flushRequests();
}
