import { act } from '@testing-library/react-native';

import type { RealtimeEvent } from '@/store/api';

import { apiMock } from './apiMock';
import type { TestServices } from './services';
import { flushRequests } from './timers';

/** Sends `events` through the newest socket, and resolves when the requests that follow are answered. */
export async function emitEvents(
  services: TestServices,
  ...events: RealtimeEvent[]
): Promise<void> {
  for (const event of events) act(() => services.sockets.at(-1)?.emitMessage(event));
  await flushRequests();
}

export function countGetRequests(url: string): number {
  return apiMock.history.get.filter((request) => request.url === url).length;
}

/** Holds the responses to `GET url`, and returns a function that releases them with `body`. */
export function holdResponse(url: string, body: object): () => Promise<void> {
  let release = (): void => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  apiMock.onGet(url).reply(() => released.then(() => [200, body]));
  return async () => {
    release();
    await flushRequests();
  };
}
