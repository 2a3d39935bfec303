import type { Services } from '@/services/types';

import { api, type RealtimeEvent } from '../api';
import { selectIsOnline } from '../slices/connectivitySlice';
import { endSession, selectToken } from '../slices/sessionSlice';
import type { AppStore, AppThunk } from '../types';
import { startCacheUpdater } from './cacheUpdater';
import { connectSocket } from './socketClient';

/**
 * From this many failures in a row, each one also refetches. That keeps screens current where a
 * proxy blocks WebSockets, and reveals an expired token, since a refused handshake has no status.
 */
const POLLING_FAILURE_COUNT = 3;

export interface LiveUpdates {
  setIsForeground(isForeground: boolean): void;
  stop(): void;
}

function expireSession(token: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // Deleting the account closes the socket before it responds, and then ends the session itself.
    await Promise.all(dispatch(api.util.getRunningMutationsThunk()));
    if (selectToken(getState()) === token) dispatch(endSession('expired'));
  };
}

/** Keeps a socket open while the app is signed in, online and in the foreground. */
export function startLiveUpdates(
  store: AppStore,
  { apiUrl, createSocket }: Pick<Services, 'apiUrl' | 'createSocket'>,
  onEvent: (event: RealtimeEvent) => void,
): LiveUpdates {
  const url = `${apiUrl.replace(/^http/, 'ws')}/ws`;
  const cacheUpdater = startCacheUpdater(store);
  let isForeground = false;
  let connection: { token: string; close: () => void } | null = null;

  function openConnection(token: string): () => void {
    return connectSocket({
      createSocket: () => createSocket(url, token),
      // On the first open too, since events can fall between the first fetch and it.
      onOpen: () => cacheUpdater.refetchLiveData(),
      onEvent: (event) => {
        cacheUpdater.handleEvent(event);
        onEvent(event);
      },
      onClose: (failureCount) => {
        if (failureCount >= POLLING_FAILURE_COUNT) cacheUpdater.refetchLiveData();
      },
      onSessionEnd: () => void store.dispatch(expireSession(token)),
    });
  }

  function updateConnection(): void {
    const state = store.getState();
    const token = isForeground && selectIsOnline(state) ? selectToken(state) : null;
    if (token === (connection?.token ?? null)) return;
    connection?.close();
    connection = token ? { token, close: openConnection(token) } : null;
  }

  const unsubscribe = store.subscribe(updateConnection);

  return {
    setIsForeground(value) {
      isForeground = value;
      updateConnection();
    },
    stop() {
      unsubscribe();
      connection?.close();
      cacheUpdater.stop();
    },
  };
}
