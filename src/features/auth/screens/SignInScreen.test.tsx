import { apiMock, getRequestBodies, respondWithProblem, withholdResponse } from '@test/apiMock';
import { buildVendor } from '@test/fixtures';
import { renderApp } from '@test/renderApp';
import { advanceTime, flushRequests } from '@test/timers';
import { fireEvent, screen } from '@testing-library/react-native';

const session = { token: 'new-token', vendorId: buildVendor().id };

function renderSignIn() {
  return renderApp({ url: '/sign-in', isSignedIn: false });
}

async function submitCredentials(email = 'akosua@example.com', password = 'correct horse') {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await flushRequests();
}

it('stores the session', async () => {
  apiMock.onPost('/auth/login').reply(200, session);
  const { services } = await renderSignIn();

  await submitCredentials();

  expect(await services.tokenStorage.load()).toEqual(session);
});

it('leads to the Dashboard', async () => {
  apiMock.onPost('/auth/login').reply(200, session);
  await renderSignIn();

  await submitCredentials();

  expect(screen).toHavePathname('/');
});

it('normalizes the email and sends the password as typed', async () => {
  apiMock.onPost('/auth/login').reply(200, session);
  await renderSignIn();

  await submitCredentials(' Akosua@Example.com ', ' two spaces ');

  expect(getRequestBodies('post', '/auth/login')).toEqual([
    { email: 'akosua@example.com', password: ' two spaces ' },
  ]);
});

it('marks empty fields without sending a request', async () => {
  await renderSignIn();

  await submitCredentials('', '');

  expect(screen.getByText('Enter your email.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  expect(getRequestBodies('post', '/auth/login')).toEqual([]);
});

it('shows refused credentials inline', async () => {
  apiMock.onPost('/auth/login').reply(respondWithProblem(401, 'invalid_credentials'));
  await renderSignIn();

  await submitCredentials();

  expect(screen.getByText('That email and password don’t match.')).toBeOnTheScreen();
});

it('reports a timeout after 15 seconds', async () => {
  apiMock.onPost('/auth/login').reply(withholdResponse);
  await renderSignIn();

  await submitCredentials();
  await advanceTime(15_000);

  expect(screen.getByText(/network is too slow/)).toBeOnTheScreen();
});

it('accepts another attempt after a server error', async () => {
  apiMock.onPost('/auth/login').replyOnce(respondWithProblem(500, 'internal_error'));
  apiMock.onPost('/auth/login').replyOnce(200, session);
  const { services } = await renderSignIn();

  await submitCredentials();
  await submitCredentials();

  expect(await services.tokenStorage.load()).toEqual(session);
});

it('ignores the return key while a request is pending', async () => {
  apiMock.onPost('/auth/login').reply(withholdResponse);
  await renderSignIn();
  await submitCredentials();

  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await flushRequests();

  expect(getRequestBodies('post', '/auth/login')).toHaveLength(1);
});

it('explains a sign-out that a 401 caused', async () => {
  apiMock.onGet('/vendor').reply(respondWithProblem(401, 'unauthorized'));

  await renderApp();

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});
