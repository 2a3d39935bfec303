import type { NetInfoState } from '@react-native-community/netinfo';

type Listener = (state: NetInfoState) => void;

const listeners = new Set<Listener>();
let isConnected = true;

function getState(): NetInfoState {
  const type = isConnected ? 'cellular' : 'none';
  return { type, isConnected, isInternetReachable: isConnected, details: null } as NetInfoState;
}

export function getIsConnected(): boolean {
  return isConnected;
}

export function setIsConnected(value: boolean): void {
  isConnected = value;
  listeners.forEach((listener) => listener(getState()));
}

export const netInfoMock = {
  configure: jest.fn(),
  fetch: async () => getState(),
  refresh: async () => getState(),
  addEventListener(listener: Listener): () => void {
    listeners.add(listener);
    // NetInfo reports the current state to a new listener.
    listener(getState());
    return () => listeners.delete(listener);
  },
};
