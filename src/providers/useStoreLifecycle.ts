import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { api } from '@/store/api';
import { startReachabilityMonitor } from '@/store/reachability';
import { restoreSession } from '@/store/session';
import { recordForeground, setHasNetwork } from '@/store/slices/connectivitySlice';
import { startBackgroundSync } from '@/store/sync/backgroundSync';
import type { AppStore } from '@/store/types';

function watchNetwork(store: AppStore): () => void {
  // The reachability monitor asks Soma's own server, so NetInfo need not poll a third party's.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => {
    store.dispatch(setHasNetwork(isConnected !== false));
  });
}

function watchForeground(store: AppStore): () => void {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') return;
    store.dispatch(recordForeground());
    store.dispatch(api.internalActions.onFocus());
  });
  return () => subscription.remove();
}

/** Restores the session, and runs the store's background work while the app is mounted. */
export function useStoreLifecycle(store: AppStore, apiUrl: string): void {
  useEffect(() => {
    const stopFunctions = [
      startReachabilityMonitor(store, apiUrl),
      startBackgroundSync(store),
      watchNetwork(store),
      watchForeground(store),
    ];
    void store.dispatch(restoreSession());
    return () => stopFunctions.forEach((stop) => stop());
  }, [store, apiUrl]);
}
