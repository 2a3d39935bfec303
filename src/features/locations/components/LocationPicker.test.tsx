import { pressButton } from '@test/interactions';
import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { apiMock, respondWithProblem, withholdResponse } from '@test/apiMock';
import { OUTSIDE_POINT, STOP_POINT, ZONES } from '@test/fixtures';
import { createMapEvent, renderPicker, tapMapAt } from '@test/locationPicker';

const getConfirmButton = () => screen.getByRole('button', { name: 'Confirm' });

describe('dropping the pin', () => {
  it('disables Confirm until there is a pin', async () => {
    await renderPicker();

    expect(getConfirmButton()).toBeDisabled();
  });

  it('shows the coordinates and the zone of a tap', async () => {
    await renderPicker();

    tapMapAt(STOP_POINT);

    expect(screen.getByText('5.60100, -0.18200')).toBeOnTheScreen();
    expect(screen.getByText('East Legon zone')).toBeOnTheScreen();
  });

  it('shows the distance and the cost from the pickup', async () => {
    await renderPicker();

    tapMapAt(STOP_POINT);

    expect(screen.getByText('6.5 km')).toBeOnTheScreen();
    expect(screen.getByText('GH₵29.50')).toBeOnTheScreen();
  });

  it('shows no cost without a pickup', async () => {
    await renderPicker({ pickup: undefined, value: STOP_POINT });

    expect(screen.queryByText('Delivery cost')).toBeNull();
  });

  it('gives haptic feedback', async () => {
    await renderPicker();

    tapMapAt(STOP_POINT);

    expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
  });

  it('confirms the point with the nearest place as its address', async () => {
    const place = { name: 'Adjoa Bakery', category: 'restaurant', area: 'Airport', ...STOP_POINT };
    apiMock.onGet('/places').reply(200, { items: [place], attribution: null });
    const { onConfirm } = await renderPicker();
    tapMapAt(STOP_POINT);

    await pressButton('Confirm');

    expect(onConfirm).toHaveBeenCalledWith({
      ...STOP_POINT,
      suggestedAddress: 'Near Adjoa Bakery, Airport',
      isApproximate: false,
      digitalAddress: null,
    });
  });

  it("suggests the zone's name when no place is near", async () => {
    const { onConfirm } = await renderPicker({ value: { lat: 5.799, lng: -0.349 } });

    await pressButton('Confirm');

    expect(onConfirm.mock.lastCall[0].suggestedAddress).toBe('East Legon');
  });

  it('keeps an unmoved approximate pin approximate', async () => {
    const { onConfirm } = await renderPicker({ value: { ...STOP_POINT, isApproximate: true } });

    await pressButton('Confirm');

    expect(onConfirm.mock.lastCall[0].isApproximate).toBe(true);
  });

  it('makes an approximate pin exact when it is dragged', async () => {
    const { onConfirm } = await renderPicker({ value: { ...STOP_POINT, isApproximate: true } });
    fireEvent(screen.getByTestId('map-pin'), 'dragEnd', createMapEvent({ lat: 5.61, lng: 0 }));

    await pressButton('Confirm');

    expect(onConfirm.mock.lastCall[0]).toMatchObject({ lat: 5.61, lng: 0, isApproximate: false });
  });
});

describe('outside the service area', () => {
  it.each([
    ['Ghana', OUTSIDE_POINT, /This pin isn’t in Ghana/],
    ['every zone', { lat: 6.6, lng: 0.47 }, /Soma doesn’t deliver here/],
  ])('disables Confirm outside %s and says why', async (_area, point, expectedMessage) => {
    await renderPicker();

    tapMapAt(point);

    expect(getConfirmButton()).toBeDisabled();
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('enables Confirm when the pin returns to a zone', async () => {
    await renderPicker({ value: OUTSIDE_POINT });

    tapMapAt(STOP_POINT);

    expect(getConfirmButton()).toBeEnabled();
  });
});

describe('loading the service area', () => {
  it('shows a skeleton while the zones load', async () => {
    apiMock.onGet('/zones').reply(withholdResponse);

    await renderPicker();

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('shows a skeleton while only the cities are still loading', async () => {
    apiMock.onGet('/cities').reply(withholdResponse);

    await renderPicker();

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('shows the map after a failed load is retried', async () => {
    apiMock.onGet('/zones').reply(respondWithProblem(500, 'internal_error'));
    await renderPicker();
    apiMock.onGet('/zones').reply(200, { items: ZONES });

    await pressButton('Try again');

    expect(screen.getByTestId('picker-map')).toBeOnTheScreen();
  });

  it('prices a pin offline with the saved zones and tariff', async () => {
    await renderPicker();
    screen.unmount();

    await renderPicker({ value: STOP_POINT }, { isOnline: false });

    expect(screen.getByText('GH₵29.50')).toBeOnTheScreen();
  });
});
