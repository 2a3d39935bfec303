import { apiMock, getRequestBodies, respondWithProblem, withholdResponse } from '@test/apiMock';
import { setIsOnline } from '@test/appContext';
import { buildVendor, CITY, PICKUP_POINT } from '@test/fixtures';
import { pressButton, selectOption } from '@test/interactions';
import { tapMapAt } from '@test/locationPicker';
import { renderApp } from '@test/renderApp';
import { flushRequests } from '@test/timers';
import { fireEvent, screen } from '@testing-library/react-native';

async function renderSetup() {
  await renderApp({ url: '/profile-setup', vendor: null });
  await flushRequests();
}

async function fillProfile() {
  fireEvent.changeText(screen.getByLabelText('Business name'), ' Osu Corner Pharmacy ');
  await selectOption('Business type', 'pharmacy');
  fireEvent.changeText(screen.getByLabelText('Contact name'), 'Ama Owusu');
  fireEvent.changeText(screen.getByLabelText('Contact phone'), '024 000 0200');
  await selectOption('City', CITY.id);
  await pressButton(/Choose on map/);
  await screen.findByTestId('picker-map');
  tapMapAt(PICKUP_POINT);
  await pressButton('Confirm');
}

it('saves the normalized profile', async () => {
  apiMock.onPut('/vendor').reply(200, buildVendor({ approvalStatus: 'pending' }));
  await renderSetup();
  await fillProfile();

  await pressButton('Save profile');

  expect(getRequestBodies('put', '/vendor')).toEqual([
    {
      businessName: 'Osu Corner Pharmacy',
      vendorType: 'pharmacy',
      contactName: 'Ama Owusu',
      contactPhone: '+233240000200',
      cityId: CITY.id,
      pickupLat: PICKUP_POINT.lat,
      pickupLng: PICKUP_POINT.lng,
      pickupAddressText: expect.stringContaining('Osu'),
    },
  ]);
});

it('marks every missing field', async () => {
  await renderSetup();

  await pressButton('Save profile');

  expect(screen.getByText('6 details above need a look.')).toBeOnTheScreen();
});

it('asks for the city before it opens the map', async () => {
  await renderSetup();

  await pressButton(/Choose on map/);

  expect(screen.getByText('Choose your city.')).toBeOnTheScreen();
  expect(screen.queryByTestId('location-picker')).toBeNull();
});

it('keeps the typed values when the save fails', async () => {
  apiMock.onPut('/vendor').reply(respondWithProblem(500, 'internal_error'));
  await renderSetup();
  await fillProfile();

  await pressButton('Save profile');

  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Contact name')).toHaveDisplayValue('Ama Owusu');
});

it('says why saving is disabled offline', async () => {
  await renderSetup();

  await setIsOnline(false);

  expect(screen.getByRole('button', { name: 'Save profile' })).toBeDisabled();
  expect(screen.getByText('Connect to the internet to save.')).toBeOnTheScreen();
});

it('shows a skeleton while the cities load', async () => {
  apiMock.onGet('/cities').reply(withholdResponse);

  await renderSetup();

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('shows the form after a retry of the cities', async () => {
  apiMock.onGet('/cities').replyOnce(respondWithProblem(500, 'internal_error'));
  await renderSetup();

  await pressButton('Try again');

  expect(screen.getByLabelText('Business name')).toBeOnTheScreen();
});

it('explains an empty list of cities', async () => {
  apiMock.onGet('/cities').reply(200, { items: [] });

  await renderSetup();

  expect(screen.getByText('Soma isn’t in any city yet')).toBeOnTheScreen();
});
