import { apiMock, getRequestBodies, respondWithProblem } from '@test/apiMock';
import { buildVendor } from '@test/fixtures';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { advanceTime } from '@test/timers';
import { fireEvent, screen } from '@testing-library/react-native';

const email = 'akosua@example.com';
const session = { token: 'new-token', vendorId: buildVendor().id };

async function openRequestStep() {
  const app = await renderApp({ url: '/sign-in', isSignedIn: false });
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  await pressButton('Forgot password?');
  return app;
}

async function openCodeStep() {
  apiMock.onPost('/auth/forgot').reply(204, '');
  const app = await openRequestStep();
  await pressButton('Send code');
  return app;
}

async function submitCode(code) {
  fireEvent.changeText(screen.getByLabelText('Code'), code);
  await pressButton('Continue');
}

async function submitReset() {
  const app = await openCodeStep();
  await submitCode('1234 5678');
  fireEvent.changeText(screen.getByLabelText('New password'), 'correct horse');
  await pressButton('Save password');
  return app;
}

it('requests a code for the email typed on Sign in', async () => {
  await openCodeStep();

  expect(getRequestBodies('post', '/auth/forgot')).toEqual([{ email }]);
});

it('stays on the first step when the request is refused', async () => {
  apiMock.onPost('/auth/forgot').reply(respondWithProblem(429, 'rate_limited'));
  await openRequestStep();

  await pressButton('Send code');

  expect(screen).toHavePathname('/forgot-password');
  expect(screen.getByText(/Too many tries/)).toBeOnTheScreen();
});

it('requires all digits of the code', async () => {
  await openCodeStep();

  await submitCode('1234');

  expect(screen.getByText('Enter the 8 digits from the email.')).toBeOnTheScreen();
});

it('sends a new code after the countdown', async () => {
  await openCodeStep();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
  await advanceTime(60_000);

  await pressButton('Send a new code');

  expect(getRequestBodies('post', '/auth/forgot')).toHaveLength(2);
});

it('sends the code without its spaces', async () => {
  apiMock.onPost('/auth/reset').reply(respondWithProblem(500, 'internal_error'));

  await submitReset();

  expect(getRequestBodies('post', '/auth/reset')).toEqual([
    { email, code: '12345678', password: 'correct horse' },
  ]);
});

it('signs in with the new password', async () => {
  apiMock.onPost('/auth/reset').reply(204, '');
  apiMock.onPost('/auth/login').reply(200, session);

  const { services } = await submitReset();

  expect(await services.tokenStorage.load()).toEqual(session);
});

it('returns to Sign in when only the sign-in after the reset fails', async () => {
  apiMock.onPost('/auth/reset').reply(204, '');
  apiMock.onPost('/auth/login').networkError();

  await submitReset();

  expect(screen).toHavePathname('/sign-in');
  expect(screen.getByText('Password changed')).toBeOnTheScreen();
});

it('returns to the code step when the server refuses the code', async () => {
  apiMock.onPost('/auth/reset').reply(respondWithProblem(400, 'invalid_reset_code'));

  await submitReset();

  expect(screen).toHavePathname('/forgot-password/code');
  expect(screen.getByText(/code is wrong or has expired/)).toBeOnTheScreen();
});

it('starts at the first step when a link opens a later one', async () => {
  await renderApp({ url: '/forgot-password/password', isSignedIn: false });

  expect(screen).toHavePathname('/forgot-password');
});
