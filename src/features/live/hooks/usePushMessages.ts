import { useEffect, useEffectEvent, useRef } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/providers/ServicesProvider';
import type { PushMessage } from '@/services/types';
import { useRegisterDeviceTokenMutation } from '@/store/api';

/** Registers the phone for this session's push messages, and passes them to `onMessage`. */
export function usePushMessages(onMessage: (message: PushMessage) => void): void {
  const { push } = useServices();
  const isOnline = useIsOnline();
  const [registerDeviceToken] = useRegisterDeviceTokenMutation();
  const isRegistered = useRef(false);
  const handleMessage = useEffectEvent(onMessage);

  useEffect(() => push.onMessage((message) => handleMessage(message)), [push]);

  useEffect(() => {
    async function registerDevice(): Promise<void> {
      const registration = await push.register();
      if (registration) await registerDeviceToken({ deviceTokenInput: registration }).unwrap();
      isRegistered.current = true;
    }
    // The app works without push messages. A failure is retried at the next reconnect or launch.
    if (isOnline && !isRegistered.current) registerDevice().catch(() => undefined);
  }, [isOnline, push, registerDeviceToken]);
}
