import { apiMock, respondWithProblem } from '@test/apiMock';
import { renderApp } from '@test/renderApp';
import { flushRequests } from '@test/timers';
import { fireEvent, screen } from '@testing-library/react-native';

async function submitSignUp(password = 'correct horse') {
  await renderApp({ url: '/sign-up', isSignedIn: false, vendor: null });
  fireEvent.changeText(screen.getByLabelText('Email'), 'akosua@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Create account' }));
  await flushRequests();
}

it('leads a new account to Profile Setup', async () => {
  apiMock.onPost('/auth/signup').reply(201, { token: 'new-token', vendorId: 'vendor-2' });

  await submitSignUp();

  expect(await screen.findByText('Your business')).toBeOnTheScreen();
});

it('requires a password of 8 characters', async () => {
  await submitSignUp('1234567');

  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
});

it('says when the email already has an account', async () => {
  apiMock.onPost('/auth/signup').reply(respondWithProblem(409, 'email_taken'));

  await submitSignUp();

  expect(screen.getByText(/already has an account/)).toBeOnTheScreen();
});
