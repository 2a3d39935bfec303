import { apiMock, getRequestBodies, respondWithProblem } from '@test/apiMock';
import { buildVendor, CITY } from '@test/fixtures';
import { pressButton, selectOption } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

async function openEditor(vendor = buildVendor()) {
  await renderApp({ url: '/profile', vendor });
  await pressButton('Edit');
}

it('shows a saved contact change on the Profile without a question', async () => {
  apiMock.onPut('/vendor').reply(200, buildVendor({ contactName: 'Ama Owusu' }));
  await openEditor();
  fireEvent.changeText(screen.getByLabelText('Contact name'), 'Ama Owusu');

  await pressButton('Save changes');

  expect(screen).toHavePathname('/profile');
  expect(screen.getByText('Ama Owusu')).toBeOnTheScreen();
});

it('sends nothing before a name change is confirmed', async () => {
  await openEditor();
  fireEvent.changeText(screen.getByLabelText('Business name'), 'Osu Grill');

  await pressButton('Save changes');

  expect(await screen.findByText('This change needs approval')).toBeOnTheScreen();
  expect(getRequestBodies('put', '/vendor')).toEqual([]);
});

it('shows the vendor as pending after a confirmed name change', async () => {
  apiMock.onPut('/vendor').reply(200, buildVendor({ approvalStatus: 'pending' }));
  await openEditor();
  fireEvent.changeText(screen.getByLabelText('Business name'), 'Osu Grill');
  await pressButton('Save changes');

  await pressButton('Save and send for review');

  expect(screen.getByText('Awaiting approval')).toBeOnTheScreen();
});

it('lets a rejected vendor send an unchanged profile for review', async () => {
  apiMock.onPut('/vendor').reply(200, buildVendor({ approvalStatus: 'pending' }));
  await openEditor(buildVendor({ approvalStatus: 'rejected' }));

  await pressButton('Save and send for review');

  expect(screen.getByText('Profile saved and sent for review')).toBeOnTheScreen();
});

it('clears the pickup when the city changes', async () => {
  const kumasi = { ...CITY, id: 'city-kumasi', name: 'Kumasi' };
  apiMock.onGet('/cities').reply(200, { items: [CITY, kumasi] });
  await openEditor();

  await selectOption('City', kumasi.id);

  expect(screen.getByText('Choose on map')).toBeOnTheScreen();
});

it('replaces the address when the pin moves to another area', async () => {
  await openEditor();
  await pressButton(/Osu zone/);
  const searchField = await screen.findByPlaceholderText('Search or paste a map link');

  fireEvent.changeText(searchField, '5.6393, -0.1625');
  await pressButton('Confirm');

  expect(screen.getByLabelText('Pickup address or landmark')).toHaveDisplayValue(/Legon/);
});

it('marks a pickup that the server finds outside the zones', async () => {
  const errors = [{ path: 'pickupLat', code: 'outside_service_area' }];
  apiMock.onPut('/vendor').reply(respondWithProblem(400, 'validation_failed', { errors }));
  await openEditor();

  await pressButton('Save changes');

  expect(screen.getByText(/pin is outside the delivery area/)).toBeOnTheScreen();
});

it('leaves without a question when nothing has changed', async () => {
  await openEditor();

  await pressButton('Back');

  expect(screen).toHavePathname('/profile');
});

it.each([
  ['Keep editing', '/profile/edit'],
  ['Discard changes', '/profile'],
])('asks before typed changes are lost, and "%s" leads to %s', async (answer, pathname) => {
  await openEditor();
  fireEvent.changeText(screen.getByLabelText('Contact name'), 'Ama Owusu');
  await pressButton('Back');

  await pressButton(answer);

  expect(screen).toHavePathname(pathname);
});
