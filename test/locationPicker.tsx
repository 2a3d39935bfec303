import type { Point } from '@domain/geo';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { LocationPicker } from '@/features/locations';

import type { AppOptions } from './appContext';
import { CITY, PICKUP_POINT } from './fixtures';
import { renderComponent } from './renderComponent';
import { flushRequests } from './timers';

type PickerProps = Parameters<typeof LocationPicker>[0];

/** Renders an open picker for a new stop. */
export async function renderPicker(
  overrides: Partial<PickerProps> = {},
  options?: AppOptions,
): Promise<{ onConfirm: jest.Mock; onClose: jest.Mock }> {
  const handlers = { onConfirm: jest.fn(), onClose: jest.fn() };
  const props = { cityId: CITY.id, value: null, pickup: PICKUP_POINT, ...handlers, ...overrides };
  await renderComponent(<LocationPicker visible {...props} />, options);
  // On iOS a modal waits for the dismissal of the previous one.
  await screen.findByTestId('location-picker');
  await flushRequests();
  return handlers;
}

export function createMapEvent({ lat, lng }: Point): object {
  return { nativeEvent: { coordinate: { latitude: lat, longitude: lng } } };
}

export function tapMapAt(point: Point): void {
  const nativeMap = within(screen.getByTestId('picker-map')).getByTestId('native-map');
  fireEvent.press(nativeMap, createMapEvent(point));
}
