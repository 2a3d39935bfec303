import { act } from '@testing-library/react-native';

import type { RealtimeEvent } from '@/store/api';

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
