import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { RootProvider } from '@/providers/RootProvider';
import type { Services } from '@/services/types';
import { createStore } from '@/store/createStore';

/** Starts the app. Each entry point calls it once, with its own `services`. */
export function registerApp(services: Services): void {
  services.crashReporter.start();
  // The root navigator hides the splash screen once the fonts and the session are loaded.
  void preventAutoHideAsync();

  const store = createStore(services);
  const routes = require.context('../app');

  function App(): ReactElement {
    return (
      <RootProvider store={store} services={services}>
        <ExpoRoot context={routes} />
      </RootProvider>
    );
  }
  registerRootComponent(App);
}
