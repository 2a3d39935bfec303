import { fireEvent, screen } from '@testing-library/react-native';

import { STOP_POINT } from '@test/fixtures';
import { renderComponent } from '@test/renderComponent';

import { LocationCard } from './LocationCard';

it('shows the pin at its point', async () => {
  await renderComponent(<LocationCard point={STOP_POINT} title="East Legon zone" />);

  expect(screen.getByTestId('map-pin').props.coordinate).toEqual({
    latitude: STOP_POINT.lat,
    longitude: STOP_POINT.lng,
  });
});

it('offers to choose on the map when there is no point', async () => {
  const onPress = jest.fn();
  await renderComponent(<LocationCard point={null} onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: /Choose on map/ }));

  expect(onPress).toHaveBeenCalled();
});

it('shows its error as an alert', async () => {
  await renderComponent(<LocationCard point={null} error="Choose a location" />);

  expect(screen.getByRole('alert')).toHaveTextContent(/Choose a location/);
});
