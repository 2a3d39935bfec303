import { apiMock, getRequestBodies, respondWithProblem } from '@test/apiMock';
import { setIsOnline } from '@test/appContext';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

const url = '/account/delete';

async function requestDeletion() {
  fireEvent.changeText(screen.getByLabelText('Your password'), 'correct horse');
  await pressButton('Delete my account');
}

async function confirmDeletion() {
  await requestDeletion();
  await pressButton('Delete for good');
}

it('sends nothing when the vendor keeps the account', async () => {
  await renderApp({ url });
  await requestDeletion();

  await pressButton('Keep my account');

  expect(getRequestBodies('post', '/auth/delete-account')).toEqual([]);
});

it('deletes the vendor’s data from the phone', async () => {
  apiMock.onPost('/auth/delete-account').reply(204, '');
  const { services } = await renderApp({ url });

  await confirmDeletion();

  expect(await services.tokenStorage.load()).toBeNull();
  expect(await services.keyValueStorage.getAllKeys()).not.toContainEqual(
    expect.stringContaining('vendor-1'),
  );
});

it('stays signed in after a wrong password', async () => {
  apiMock.onPost('/auth/delete-account').reply(respondWithProblem(400, 'wrong_password'));
  await renderApp({ url });

  await confirmDeletion();

  expect(screen.getByText('That password isn’t right.')).toBeOnTheScreen();
  expect(screen).toHavePathname(url);
});

it('leads to the batches that prevent the deletion', async () => {
  apiMock.onPost('/auth/delete-account').reply(respondWithProblem(409, 'active_batches'));
  await renderApp({ url });
  await confirmDeletion();

  await pressButton('View batches');

  expect(screen).toHavePathname('/batches');
});

it('is disabled offline', async () => {
  await renderApp({ url });

  await setIsOnline(false);

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

it('is available before the profile exists', async () => {
  apiMock.onPost('/auth/delete-account').reply(204, '');
  await renderApp({ url: '/profile-setup', vendor: null });
  await pressButton(/Delete account/);

  await confirmDeletion();

  expect(screen.getByText('Account deleted')).toBeOnTheScreen();
});
