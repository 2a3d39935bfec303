import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { fontAssets } from '@/design-system';
import { useAppSelector } from '@/store/hooks';
import { selectIsSessionRestored } from '@/store/slices/sessionSlice';

import { useAccessLevel } from '../hooks/useAccessLevel';
import { useStackOptions } from '../hooks/useStackOptions';
import { LaunchScreen } from '../screens/LaunchScreen';

export function RootNavigator(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isSessionRestored = useAppSelector(selectIsSessionRestored);
  const accessLevel = useAccessLevel();
  const screenOptions = useStackOptions();
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (accessLevel === 'unknown') return <LaunchScreen />;

  return (
    <Stack screenOptions={screenOptions}>
      <Stack.Protected guard={accessLevel === 'vendor'}>
        <Stack.Screen name="(vendor)" />
      </Stack.Protected>
      <Stack.Protected guard={accessLevel === 'profile_missing'}>
        <Stack.Screen name="profile-setup" />
      </Stack.Protected>
      <Stack.Protected guard={accessLevel === 'signed_out'}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}
