import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';

import { i18n } from '@/i18n';
import type { Services } from '@/services/types';
import { useAppSelector } from '@/store/hooks';
import { selectAppearance } from '@/store/slices/preferencesSlice';
import type { AppStore } from '@/store/types';

import { ServicesProvider, useServices } from './ServicesProvider';
import { ThemeProvider } from './ThemeProvider';
import { ToastProvider } from './ToastProvider';
import { useStoreLifecycle } from './useStoreLifecycle';

interface RootProviderProps extends PropsWithChildren {
  store: AppStore;
  services: Services;
}

function PreferredThemeProvider({ children }: PropsWithChildren): ReactElement {
  const appearance = useAppSelector(selectAppearance);
  const { setSystemAppearance } = useServices();
  useEffect(() => setSystemAppearance(appearance), [setSystemAppearance, appearance]);
  return <ThemeProvider appearance={appearance}>{children}</ThemeProvider>;
}

export function RootProvider({ store, services, children }: RootProviderProps): ReactElement {
  useStoreLifecycle(store, services.apiUrl);

  return (
    <ServicesProvider services={services}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView style={styles.root}>
            <KeyboardProvider>
              <PreferredThemeProvider>
                <ToastProvider>{children}</ToastProvider>
              </PreferredThemeProvider>
            </KeyboardProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </StoreProvider>
    </ServicesProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
