import { renderApp } from '@test/renderApp';
import { flushRequests } from '@test/timers';
import { fireEvent, screen } from '@testing-library/react-native';

import { themes } from '@/design-system';

const url = '/account/appearance';

it('follows the system by default', async () => {
  await renderApp({ url, colorScheme: 'dark' });

  expect(screen.getByText('Appearance')).toHaveStyle({ color: themes.dark.colors.textPrimary });
});

it('overrides the system with the chosen theme', async () => {
  await renderApp({ url, colorScheme: 'dark' });

  fireEvent.press(screen.getByRole('radio', { name: 'Light' }));

  expect(screen.getByText('Appearance')).toHaveStyle({ color: themes.light.colors.textPrimary });
});

it('keeps the choice after a relaunch', async () => {
  const firstLaunch = await renderApp({ url });
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  await flushRequests();
  firstLaunch.unmount();

  await renderApp({ url });

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});
