import { pressButton } from '@test/interactions';
import { screen } from '@testing-library/react-native';
import * as Location from 'expo-location';

import { CITY, OUTSIDE_POINT, PICKUP_POINT, STOP_POINT } from '@test/fixtures';
import { renderPicker, tapMapAt } from '@test/locationPicker';
import { animateToRegion } from '@test/mocks/reactNativeMaps';
import { advanceTime } from '@test/timers';

import { LOCATION_TIMEOUT_MS } from '../hooks/useCurrentLocation';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: true };

function mockPermission(current, afterRequest = current) {
  Location.getForegroundPermissionsAsync.mockResolvedValue(current);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(afterRequest);
}

function mockPosition({ lat, lng, accuracy = 10 }, delayMs = 0) {
  const position = { coords: { latitude: lat, longitude: lng, accuracy } };
  Location.getCurrentPositionAsync.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, delayMs, position)),
  );
}

const getCameraLatitude = () => animateToRegion.mock.lastCall[0].latitude;

beforeEach(() => mockPermission(UNDETERMINED, GRANTED));

describe('on opening', () => {
  it('centres on the phone', async () => {
    mockPosition(PICKUP_POINT);

    await renderPicker();

    expect(getCameraLatitude()).toBeCloseTo(PICKUP_POINT.lat, 5);
  });

  it('centres on the city when the phone is outside the service area', async () => {
    mockPosition(OUTSIDE_POINT);

    await renderPicker();

    expect(getCameraLatitude()).toBeCloseTo(CITY.centerLat, 5);
  });

  it('centres on the city when the permission is denied', async () => {
    mockPermission(UNDETERMINED, DENIED);

    await renderPicker();

    expect(getCameraLatitude()).toBeCloseTo(CITY.centerLat, 5);
  });

  it('does not ask again after a denial', async () => {
    mockPermission(DENIED);

    await renderPicker();

    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it('does not ask when there is a pin already', async () => {
    await renderPicker({ value: STOP_POINT });

    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it('ignores a position that arrives after a tap', async () => {
    mockPosition(PICKUP_POINT, 5000);
    await renderPicker();
    tapMapAt(STOP_POINT);

    await advanceTime(5000);

    expect(getCameraLatitude()).toBeCloseTo(CITY.centerLat, 5);
  });
});

describe('the location button', () => {
  it("drops the pin at the phone's position", async () => {
    mockPosition(PICKUP_POINT);
    await renderPicker();

    await pressButton('Use my current location');

    expect(screen.getByText('5.55600, -0.18200')).toBeOnTheScreen();
  });

  it.each([
    [10, false],
    [2000, true],
  ])('with an accuracy of %i m, marks the pin as approximate: %s', async (accuracy, expected) => {
    mockPosition({ ...PICKUP_POINT, accuracy });
    await renderPicker();

    await pressButton('Use my current location');

    expect(screen.queryByText(/^Approximate pin/) !== null).toBe(expected);
  });

  it('leaves a pin that was dropped while it waited', async () => {
    mockPosition(PICKUP_POINT, 5000);
    await renderPicker();
    await pressButton('Use my current location');
    tapMapAt(STOP_POINT);

    await advanceTime(5000);

    expect(screen.getByText('5.60100, -0.18200')).toBeOnTheScreen();
  });

  it('explains a denial', async () => {
    mockPermission(DENIED);
    await renderPicker();

    await pressButton('Use my current location');

    expect(screen.getByText(/can’t see your location/)).toBeOnTheScreen();
  });

  it('offers the system settings after a permanent denial', async () => {
    mockPermission({ ...DENIED, canAskAgain: false });
    await renderPicker();

    await pressButton('Use my current location');

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  it('gives up after LOCATION_TIMEOUT_MS', async () => {
    mockPosition(PICKUP_POINT, LOCATION_TIMEOUT_MS * 2);
    await renderPicker();
    await pressButton('Use my current location');

    await advanceTime(LOCATION_TIMEOUT_MS);

    expect(screen.getByText(/We couldn’t find you/)).toBeOnTheScreen();
  });
});
