import { apiMock, respondWithProblem } from '@test/apiMock';
import { buildVendor, PICKUP_POINT } from '@test/fixtures';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { advanceTime } from '@test/timers';
import { act, screen } from '@testing-library/react-native';

import { draftActions } from '@/store/slices/drafts';

const url = '/profile';

it('shows the business, its pickup and its contact', async () => {
  await renderApp({ url });

  expect(screen.getByText('Restaurant · Accra')).toBeOnTheScreen();
  expect(screen.getByText('Oxford Street, Osu')).toBeOnTheScreen();
  expect(screen.getByText('+233 24 000 0100')).toBeOnTheScreen();
});

it.each([
  ['pending', 'Awaiting approval'],
  ['approved', 'Approved'],
  ['rejected', 'Not approved'],
  ['suspended', 'Suspended'],
] as const)('labels a %s vendor "%s"', async (approvalStatus, label) => {
  await renderApp({ url, vendor: buildVendor({ approvalStatus }) });

  expect(screen.getByText(label)).toBeOnTheScreen();
});

it('shows a rejected vendor the rejection note', async () => {
  const rejectionNote = 'The phone number does not connect.';
  await renderApp({ url, vendor: buildVendor({ approvalStatus: 'rejected', rejectionNote }) });

  expect(screen.getByText(rejectionNote)).toBeOnTheScreen();
});

it('shows a suspended vendor the reason', async () => {
  const rejectionNote = 'Two invoices are unpaid.';
  await renderApp({ url, vendor: buildVendor({ approvalStatus: 'suspended', rejectionNote }) });

  expect(screen.getByText(rejectionNote)).toBeOnTheScreen();
});

it('shows the saved profile under the banner after an offline launch', async () => {
  (await renderApp({ url })).unmount();

  await renderApp({ url, isOnline: false });

  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByText('Restaurant · Accra')).toBeOnTheScreen();
});

it('offers a retry above the saved profile when it cannot be refreshed', async () => {
  (await renderApp({ url })).unmount();
  apiMock.onGet('/vendor').reply(respondWithProblem(500, 'internal_error'));

  await renderApp({ url });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByText('Restaurant · Accra')).toBeOnTheScreen();
});

it('deletes the stored token after a confirmed sign-out', async () => {
  const { services } = await renderApp({ url });

  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await advanceTime(1000);

  expect(screen).toHavePathname('/sign-in');
  expect(await services.tokenStorage.load()).toBeNull();
});

it('warns that signing out deletes an unsynced draft', async () => {
  const { store } = await renderApp({ url });
  const pickup = { ...PICKUP_POINT, addressText: 'Osu' };
  act(() => void store.dispatch(draftActions.createDraft({ pickup, note: 'Ring twice' })));

  await pressButton('Sign out');

  expect(await screen.findByText('1 draft is only on this phone')).toBeOnTheScreen();
});
