import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/providers/ServicesProvider';
import type { RealtimeEvent } from '@/store/api';
import { useAppStore } from '@/store/hooks';
import { startLiveUpdates } from '@/store/live';

/** Opens the app's one socket. `onEvent` is called after the cache has taken the event. */
export function useRealtimeEvents(onEvent: (event: RealtimeEvent) => void): void {
  const store = useAppStore();
  const services = useServices();
  const handleEvent = useEffectEvent(onEvent);

  useEffect(() => {
    const liveUpdates = startLiveUpdates(store, services, (event) => handleEvent(event));
    // iOS is `inactive` under a share sheet or a call banner, where the screen is still visible.
    liveUpdates.setIsForeground(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (appState) =>
      liveUpdates.setIsForeground(appState !== 'background'),
    );
    return () => {
      subscription.remove();
      liveUpdates.stop();
    };
  }, [store, services]);
}
