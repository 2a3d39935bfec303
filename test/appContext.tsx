import { act } from '@testing-library/react-native';
import type { ComponentType, PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { RootProvider } from '@/providers/RootProvider';
import type { Services } from '@/services/types';
import type { Vendor } from '@/store/api';
import { createStore } from '@/store/createStore';
import type { AppStore } from '@/store/types';

import { mockDefaultResponses } from './apiMock';
import { buildVendor } from './fixtures';
import { setIsConnected } from './mocks/netInfo';
import { createTestServices, type TestServices } from './services';
import { flushRequests } from './timers';

export interface AppOptions {
  /** The response to `GET /vendor`. Null is an account without a profile. Default: approved. */
  vendor?: Vendor | null;
  isSignedIn?: boolean;
  /** Offline, only what an earlier render in the same test stored is available. */
  isOnline?: boolean;
  /** The system's setting. */
  colorScheme?: 'light' | 'dark';
  services?: Partial<Services>;
}

export interface AppContext {
  store: AppStore;
  services: TestServices;
  wrapper: ComponentType<PropsWithChildren>;
}

export function createAppContext({
  vendor = buildVendor(),
  isSignedIn = true,
  isOnline = true,
  colorScheme = 'light',
  services: serviceOverrides,
}: AppOptions): AppContext {
  mockDefaultResponses(vendor);
  setIsConnected(isOnline);
  jest.mocked(useColorScheme).mockReturnValue(colorScheme);

  const credentials = { token: 'test-token', vendorId: (vendor ?? buildVendor()).id };
  const services = { ...createTestServices(isSignedIn ? credentials : null), ...serviceOverrides };
  const store = createStore(services);
  return {
    store,
    services,
    wrapper: ({ children }) => (
      <RootProvider store={store} services={services}>
        {children}
      </RootProvider>
    ),
  };
}

/** Offline, every request fails with a network error. */
export async function setIsOnline(isOnline: boolean): Promise<void> {
  act(() => setIsConnected(isOnline));
  await flushRequests();
}
