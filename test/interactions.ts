import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { flushRequests } from './timers';

/** Waits for the button, presses it, and resolves when the requests that follow are answered. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
  await flushRequests();
}

/** Replaces the text of the input named `label`, and resolves when the form has validated it. */
export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushRequests();
}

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
