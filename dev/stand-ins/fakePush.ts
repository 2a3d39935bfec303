import { Platform } from 'react-native';

import type { PushMessage, PushService } from '@/services/types';

declare global {
  /** Fires a test message. Call it from the debugger's console. */
  var sendTestPush: ((message: PushMessage) => void) | undefined;
}

export function createFakePush(): PushService {
  const callbacks = new Set<(message: PushMessage) => void>();
  globalThis.sendTestPush = (message) => callbacks.forEach((callback) => callback(message));

  return {
    register: () =>
      Promise.resolve({
        token: `fake-push-token-${Platform.OS}`,
        platform: Platform.OS === 'ios' ? 'ios' : 'android',
      }),
    onMessage(callback) {
      callbacks.add(callback);
      return () => callbacks.delete(callback);
    },
  };
}
