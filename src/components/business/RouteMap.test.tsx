import { screen } from '@testing-library/react-native';

import { buildStop, PICKUP_POINT } from '@test/fixtures';
import { renderComponent } from '@test/renderComponent';

import { RouteMap } from './RouteMap';
import { MAX_MARKER_COUNT } from './routeMapModel';

const stops = Array.from({ length: 1000 }, (_, index) =>
  buildStop({ sequence: index + 1, lat: 5.56 + index * 0.0001, lng: -0.3 + (index % 30) * 0.01 }),
);

async function countRendersAfterEdit(changes) {
  const MapView = jest.fn(() => null);
  await renderComponent(<RouteMap pickup={PICKUP_POINT} stops={stops} />, {
    services: { MapView },
  });
  MapView.mockClear();
  const editedStops = [{ ...stops[0], ...changes }, ...stops.slice(1)];
  screen.rerender(<RouteMap pickup={{ ...PICKUP_POINT }} stops={editedStops} />);
  return MapView.mock.calls.length;
}

it('describes the route to a screen reader', async () => {
  await renderComponent(<RouteMap pickup={PICKUP_POINT} stops={stops.slice(0, 2)} />);

  expect(screen.getByLabelText('Map of the pickup and 2 stops')).toBeOnTheScreen();
});

it('mounts a bounded number of markers for 1,000 stops', async () => {
  await renderComponent(<RouteMap pickup={PICKUP_POINT} stops={stops} />);

  expect(screen.getAllByTestId('map-marker').length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
});

it('says so when it shows only some stops', async () => {
  await renderComponent(<RouteMap pickup={PICKUP_POINT} stops={stops} />);

  expect(screen.getByText(/^Showing \d+ of 1,000 stops$/)).toBeOnTheScreen();
});

it("does not render the map again when a stop's amount changes", async () => {
  expect(await countRendersAfterEdit({ codAmount: 5 })).toBe(0);
});

it("renders the map again when a stop's pin moves", async () => {
  expect(await countRendersAfterEdit({ lat: 5.7 })).toBe(1);
});
