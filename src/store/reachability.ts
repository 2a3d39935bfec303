import { calculateBackoffMs } from '@/utils/backoff';

import { api } from './api';
import { sendRequest } from './api/sendRequest';
import { selectIsOnline, setServerReachable } from './slices/connectivitySlice';
import type { AppStore } from './types';

/**
 * After a request without a response, polls `/health` until the server answers, and has the open
 * screens refetch once the app is online again. Returns a stop function.
 */
export function startReachabilityMonitor(store: AppStore, apiUrl: string): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isChecking = false;
  let isStopped = false;
  let failureCount = 0;
  let previousState = store.getState();

  async function checkServer(): Promise<void> {
    if (isChecking) return;
    clearTimeout(timer);
    isChecking = true;
    const { error } = await sendRequest({ apiUrl, token: null }, { url: '/health' });
    isChecking = false;
    if (isStopped) return;

    const isReachable = error?.status !== null;
    store.dispatch(setServerReachable(isReachable));
    if (isReachable) failureCount = 0;
    else timer = setTimeout(() => void checkServer(), calculateBackoffMs(failureCount++));
  }

  const unsubscribe = store.subscribe(() => {
    const state = store.getState();
    const [current, previous] = [state.connectivity, previousState.connectivity];
    const hasReconnected = selectIsOnline(state) && !selectIsOnline(previousState);
    previousState = state;

    const hasNewError = current.networkErrorCount !== previous.networkErrorCount;
    const mayHaveRecovered =
      current.hasNetwork !== previous.hasNetwork ||
      current.foregroundCount !== previous.foregroundCount;
    if (hasNewError || (mayHaveRecovered && !current.isServerReachable)) void checkServer();
    if (hasReconnected) store.dispatch(api.internalActions.onOnline());
  });

  return () => {
    isStopped = true;
    unsubscribe();
    clearTimeout(timer);
  };
}
