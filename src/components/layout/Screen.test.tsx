import { setIsOnline } from '@test/appContext';
import { renderApp } from '@test/renderApp';
import { advanceTime } from '@test/timers';
import { fireEvent, screen } from '@testing-library/react-native';

import { Button } from '@/components/ui';
import { useToast } from '@/hooks/useToast';

import { Screen } from '.';

const undoRemoval = jest.fn();

function ToastRoute() {
  const { showToast } = useToast();
  const toast = { message: 'Stop removed', action: { label: 'Undo', onPress: undoRemoval } };
  return (
    <Screen>
      <Button label="Remove" onPress={() => showToast(toast)} />
    </Screen>
  );
}

async function renderToast() {
  await renderApp({ url: '/toast', routes: { toast: ToastRoute } });
  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));
}

it('runs the action of a toast', async () => {
  await renderToast();

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(undoRemoval).toHaveBeenCalledTimes(1);
});

it('hides a toast once its action is pressed', async () => {
  await renderToast();

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(screen.queryByText('Stop removed')).toBeNull();
});

it('hides a toast after its timeout', async () => {
  await renderToast();

  await advanceTime(8000);

  expect(screen.queryByText('Stop removed')).toBeNull();
});

it('shows the banner when the connection drops', async () => {
  await renderApp({ url: '/profile' });

  await setIsOnline(false);

  expect(screen.getByText('You’re offline. Drafts are saved on this phone.')).toBeOnTheScreen();
});

it('offers a way into the app from an unknown link', async () => {
  await renderApp({ url: '/no-such-route' });

  fireEvent.press(screen.getByRole('button', { name: 'Go to Soma' }));

  expect(screen).toHavePathname('/');
});
