import { fireEvent, screen } from '@testing-library/react-native';

import { flushRequests } from './timers';

/** Waits for the button, presses it, and resolves when the requests that follow are answered. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
  await flushRequests();
}
